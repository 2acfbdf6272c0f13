"""Turns source records into named sites on the shore, and drops the rest."""

import re
from dataclasses import dataclass

import numpy as np

from catalog.curated import WellKnownBeach
from catalog.geo import METERS_PER_MILE, Position, get_distance_m
from catalog.names import SHELTERED_WORDS, BeachName, names_beach_or_park, parse_name
from catalog.shoreline import MAX_SHORE_DISTANCE_M, Shore, Shoreline
from catalog.sources import Source, SourceRecord

# A required record is kept even where the shoreline lacks detail.
REQUIRED_MAX_SHORE_DISTANCE_M = 5_000
# Beyond this distance from open water, a site with a sheltered name is on a lagoon that the shoreline lacks.
MISSING_LAGOON_DISTANCE_M = 250
# These states report every public parcel on the shore, so the name has to say that it is a beach or a park.
STATES_THAT_LIST_ANY_SHORE_ACCESS = frozenset({"MI", "WA"})


@dataclass(frozen=True)
class Site:
    record: SourceRecord
    name: BeachName
    position: Position
    shore: Shore
    well_known: WellKnownBeach | None = None
    is_published: bool = False

    @property
    def is_required(self) -> bool:
        return self.is_published or self.well_known is not None


def is_public_beach(record: SourceRecord) -> bool:
    lists_any_shore_access = record.source in (Source.CALIFORNIA, Source.EPA_HISTORICAL) or (
        record.source == Source.EPA and record.state in STATES_THAT_LIST_ANY_SHORE_ACCESS
    )
    # These words are in the name of a Michigan category and of New Jersey municipalities, not of the site.
    label = re.sub(r"Public Shoreline Beach|.+ (City|Borough|Boro|Township) at ", "", record.name)
    return not record.is_private and (names_beach_or_park(label) or not lists_any_shore_access)


def has_plausible_ends(record: SourceRecord) -> bool:
    span_m = get_distance_m(record.points[0], record.points[-1])
    return span_m <= max(2_000, 3 * record.length_mi * METERS_PER_MILE)


def locate_record(
    record: SourceRecord, shoreline: Shoreline, *, prefer_open_water: bool, max_distance_m: float
) -> tuple[Position, Shore] | None:
    def find_shore(point: Position, distance_m: float) -> Shore | None:
        return shoreline.find_shore(point, prefer_open_water=prefer_open_water, max_distance_m=distance_m)

    midpoint = Position(*np.mean(record.points, axis=0).tolist())
    if has_plausible_ends(record) and (shore := find_shore(midpoint, MAX_SHORE_DISTANCE_M)):
        return midpoint, shore
    located_points = [
        (point, shore) for point in record.points if (shore := find_shore(point, max_distance_m))
    ]
    if len(located_points) == 2 and has_plausible_ends(record):
        # The midpoint of a long, curved beach is at sea or inland.
        shore = find_shore(midpoint, get_distance_m(*record.points) / 2)
        if shore:
            return shore.position, shore
    return min(located_points, key=lambda located: located[1].distance_m, default=None)


def create_site(
    record: SourceRecord, shoreline: Shoreline, well_known: WellKnownBeach | None, published_name: str | None
) -> Site | None:
    """Return None for a private, inland or non-beach record, unless it is well known or already published."""
    is_required = well_known is not None or published_name is not None
    name = parse_name(record.name, record.state)
    if well_known:
        name = BeachName(well_known.name, aliases=(*well_known.aliases, *([name.base] if name else [])))
    elif name is None and published_name:
        name = BeachName(published_name)
    if name is None or not (is_required or is_public_beach(record)):
        return None

    is_sheltered = SHELTERED_WORDS.search(well_known.name if well_known else record.name) is not None
    located = locate_record(
        record, shoreline, prefer_open_water=not is_sheltered, max_distance_m=MAX_SHORE_DISTANCE_M
    )
    if located is None and is_required:
        located = locate_record(
            record,
            shoreline,
            prefer_open_water=not is_sheltered,
            max_distance_m=REQUIRED_MAX_SHORE_DISTANCE_M,
        )
    if located is None:
        return None
    position, shore = located
    is_on_missing_lagoon = (
        is_sheltered and shore.faces_open_water and shore.distance_m > MISSING_LAGOON_DISTANCE_M
    )
    if is_on_missing_lagoon and not is_required:
        return None
    return Site(record, name, position, shore, well_known, is_published=published_name is not None)
