"""Gives each group of sites the name, aliases and rank under which search lists it."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from catalog.geo import get_distance_m
from catalog.merge import SiteGroup
from catalog.names import BEACH_WORDS, get_name_key, is_distinctive, names_feature
from catalog.sites import Site
from catalog.sources import Source
from catalog.spelling import fold_text

MAX_NAME_LENGTH = 48
# Within this distance, users cannot tell two beaches of one name apart by their towns.
SAME_AREA_DISTANCE_M = 8_000


@dataclass(frozen=True)
class Listing:
    site: Site
    name: str
    town: str
    aliases: tuple[str, ...]
    # Streets and places that the source labels mention.
    areas: tuple[str, ...]
    prominence: int


ListingsByName = dict[tuple[str, str], list[Listing]]


def get_prominence(group: SiteGroup) -> int:
    """Return 5 to 9 for a well-known beach. Others get one point for each sign of use, up to 4."""
    if group.primary.well_known:
        return group.primary.well_known.prominence
    records = [site.record for site in group.sites]
    return (
        any(record.source == Source.EPA and BEACH_WORDS.search(record.name) for record in records)
        + (len({record.source for record in records}) > 1)
        + any(record.has_wikipedia_article for record in records)
        + group.primary.shore.faces_open_water
    )


def select_new_terms(terms: Iterable[str], known_terms: Iterable[str]) -> tuple[str, ...]:
    """Drop each term whose words are all in a known or earlier term."""
    known_word_sets = [set(fold_text(term).split()) for term in known_terms]
    selected = []
    for term in terms:
        words = set(fold_text(term).split())
        if not any(words <= known_words for known_words in known_word_sets):
            known_word_sets.append(words)
            selected.append(term)
    return tuple(selected)


def get_lookup_key(site: Site, name: str) -> tuple[str, str]:
    return site.record.state, get_name_key(name)


def is_same_area(first: Listing, second: Listing) -> bool:
    distance_m = get_distance_m(first.site.position, second.site.position)
    return first.town == second.town or distance_m <= SAME_AREA_DISTANCE_M


def index_by_name(listings: Iterable[Listing]) -> ListingsByName:
    index = defaultdict(list)
    for listing in listings:
        index[get_lookup_key(listing.site, listing.name)].append(listing)
    return index


def is_name_taken(name: str, listing: Listing, index: ListingsByName) -> bool:
    return any(
        other.site is not listing.site and is_same_area(other, listing)
        for other in index.get(get_lookup_key(listing.site, name), [])
    )


def get_curated_aliases(site: Site) -> tuple[str, ...]:
    return site.well_known.aliases if site.well_known else ()


def create_listing(group: SiteGroup, town: str) -> Listing:
    name, curated = group.primary.name.base, get_curated_aliases(group.primary)
    merged = (term for site in group.sites for term in (site.name.base, *site.name.aliases))
    terms = select_new_terms(filter(is_distinctive, merged), [name, town, *curated])
    return Listing(
        group.primary,
        name,
        town,
        aliases=curated + tuple(filter(names_feature, terms)),
        areas=tuple(term for term in terms if not names_feature(term)),
        prominence=get_prominence(group),
    )


def remove_neighbor_aliases(listing: Listing, index: ListingsByName) -> Listing:
    """A misplaced record can bring along the name of a neighboring beach."""
    aliases = tuple(
        alias
        for alias in listing.aliases
        if alias in get_curated_aliases(listing.site) or not is_name_taken(alias, listing, index)
    )
    return replace(listing, aliases=aliases)


def disambiguate_listings(candidates: Sequence[Listing]) -> list[Listing]:
    """Show a section only where it tells beaches apart, and drop a listing that repeats an earlier name."""
    candidates_by_name = index_by_name(candidates)
    accepted_by_name: ListingsByName = defaultdict(list)
    accepted = []
    for listing in candidates:
        if is_name_taken(listing.name, listing, candidates_by_name):
            listing = replace(listing, name=listing.site.name.full)
        is_usable = len(listing.name) <= MAX_NAME_LENGTH and not is_name_taken(
            listing.name, listing, accepted_by_name
        )
        if is_usable or listing.site.is_required:
            accepted.append(listing)
            accepted_by_name[get_lookup_key(listing.site, listing.name)].append(listing)
    return [remove_neighbor_aliases(listing, accepted_by_name) for listing in accepted]
