"""Groups the sites that describe one beach."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from rapidfuzz import fuzz

from catalog.geo import get_angle_between, get_distance_m, get_distances_m, to_array
from catalog.names import BEACH_WORDS, get_name_key, is_distinctive
from catalog.sites import Site
from catalog.sources import Source

SAME_SPOT_DISTANCE_M = 100
# Lists other than the EPA's give one approximate point for a whole beach.
APPROXIMATE_SAME_SPOT_DISTANCE_M = 200
SAME_NAME_DISTANCE_M = 2_000
APPROXIMATE_SAME_NAME_DISTANCE_M = 5_000
MAX_SAME_WATER_ANGLE_DEG = 100
MIN_NAME_SIMILARITY = 88


@dataclass
class SiteGroup:
    """The primary site gives the beach its id, position and shore."""

    primary: Site
    duplicates: list[Site] = field(default_factory=list)

    @property
    def sites(self) -> list[Site]:
        return [self.primary, *self.duplicates]


def get_precedence(site: Site) -> tuple[bool, bool, bool, Source, bool, str]:
    return (
        site.well_known is None,
        not site.shore.faces_open_water,
        site.record.source >= Source.EPA_HISTORICAL,
        site.record.source,
        BEACH_WORDS.search(site.record.name) is None,
        site.record.id,
    )


def have_same_name(primary: Site, site: Site) -> bool:
    key = get_name_key(site.name.base)
    return any(
        fuzz.ratio(get_name_key(name), key) >= MIN_NAME_SIMILARITY
        for name in (primary.name.base, *filter(is_distinctive, primary.name.aliases))
    )


def is_duplicate(primary: Site, site: Site) -> bool:
    distance_m = get_distance_m(primary.position, site.position)
    is_precise = primary.record.source == site.record.source == Source.EPA
    if get_angle_between(primary.shore.normal_deg, site.shore.normal_deg) > MAX_SAME_WATER_ANGLE_DEG:
        return False
    if have_same_name(primary, site):
        is_section = is_precise or bool(site.name.section)
        return distance_m <= (SAME_NAME_DISTANCE_M if is_section else APPROXIMATE_SAME_NAME_DISTANCE_M)
    return distance_m <= (SAME_SPOT_DISTANCE_M if is_precise else APPROXIMATE_SAME_SPOT_DISTANCE_M)


def merge_sites(sites: Iterable[Site]) -> list[SiteGroup]:
    """Return groups in order of precedence. A well-known or published site always has its own group."""
    groups: list[SiteGroup] = []
    groups_by_state: dict[str, list[SiteGroup]] = defaultdict(list)
    for site in sorted(sites, key=get_precedence):
        state_groups = groups_by_state[site.record.state]
        distances = get_distances_m(
            to_array([group.primary.position for group in state_groups]), site.position
        )
        nearby_count = (distances <= APPROXIMATE_SAME_NAME_DISTANCE_M).sum()
        nearby_groups = (state_groups[index] for index in distances.argsort()[:nearby_count])
        match = next((group for group in nearby_groups if is_duplicate(group.primary, site)), None)
        if match and not site.is_required:
            match.duplicates.append(site)
        else:
            groups.append(SiteGroup(site))
            state_groups.append(groups[-1])
    return groups
