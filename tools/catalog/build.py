"""The steps from source records to catalog entries."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from pathlib import Path
from typing import cast

from shapely.geometry import Polygon, shape
from timezonefinder import TimezoneFinder

from catalog import curated, towns
from catalog.geo import get_distance_m
from catalog.lakes import LakeIndex
from catalog.listings import (
    SAME_AREA_DISTANCE_M,
    Listing,
    create_listing,
    disambiguate_listings,
    select_new_terms,
)
from catalog.merge import merge_sites
from catalog.output import Beach
from catalog.shoreline import Shoreline
from catalog.sites import Site, create_site
from catalog.sources import SourceRecord, read_features, read_source_records
from catalog.station_matching import match_buoys, match_tide_stations
from catalog.stations import read_buoys, read_tide_stations
from catalog.water_graph import WaterGraph


def create_sites(
    source_records: Iterable[SourceRecord],
    published_records: Sequence[SourceRecord],
    well_known_beaches: Mapping[str, curated.WellKnownBeach],
    shoreline: Shoreline,
) -> list[Site]:
    """A published beach stays even if its record has left the source, because users have saved its id."""
    published_names = {record.id: record.name for record in published_records}
    records = {record.id: record for record in (*published_records, *source_records)}
    sites = [
        site
        for record in records.values()
        if (
            site := create_site(
                record, shoreline, well_known_beaches.get(record.id), published_names.get(record.id)
            )
        )
    ]
    missing_ids = {*published_names, *well_known_beaches} - {site.record.id for site in sites}
    if missing_ids:
        raise ValueError(f"No record on the shoreline for published or well-known ids {sorted(missing_ids)}")
    return sites


def list_well_known_towns(sites: Iterable[Site]) -> list[towns.Town]:
    """Return each well-known beach's town at the beach, which can be far from the town's center."""
    return [
        towns.Town(site.well_known.town, site.record.state, site.position, towns.WELL_KNOWN_BEACH_POPULATION)
        for site in sites
        if site.well_known
    ]


def find_parent_beach(site: Site, well_known_sites: Iterable[Site]) -> curated.WellKnownBeach | None:
    """Return the nearby beach whose name starts the site's: Jones Beach for "Jones Beach State Park"."""
    for other in well_known_sites:
        starts_name = f"{site.name.base} ".startswith(f"{other.name.base} ")
        if (
            starts_name
            and other.record.state == site.record.state
            and get_distance_m(site.position, other.position) <= SAME_AREA_DISTANCE_M
        ):
            return other.well_known
    return None


def build_listings(
    sites: Sequence[Site], town_index: towns.TownIndex, postal_index: towns.TownIndex, shoreline: Shoreline
) -> list[Listing]:
    well_known_sites = [site for site in sites if site.well_known]

    def find_town_name(site: Site) -> str:
        if well_known := site.well_known or find_parent_beach(site, well_known_sites):
            return well_known.town
        candidates = town_index.find_nearest(site.record.state, site.position, towns.CANDIDATE_COUNT)
        [postal_city] = postal_index.find_nearest(site.record.state, site.position, 1)
        return towns.choose_town(
            candidates, site.record.name, site.position, postal_city.name, shoreline
        ).name

    return disambiguate_listings(
        [create_listing(group, find_town_name(group.primary)) for group in merge_sites(sites)]
    )


def build_catalog(directory: Path, published_records: Sequence[SourceRecord]) -> list[Beach]:
    water_features = read_features(directory / "nws_coastal_water.geojson.gz")
    shoreline = Shoreline([cast(Polygon, shape(feature["geometry"])) for feature in water_features])

    corrections = curated.read_name_corrections()
    source_records = (
        replace(record, name=corrections.get(record.id, record.name))
        for record in read_source_records(directory)
    )
    sites = create_sites(source_records, published_records, curated.read_well_known_beaches(), shoreline)
    postal_cities = list(towns.read_postal_cities())
    postal_index = towns.TownIndex(postal_cities)
    gazetteer_towns = towns.combine_towns(
        list(towns.read_populated_places()), list(towns.read_census_places(directory)), postal_cities
    )
    town_index = towns.TownIndex(gazetteer_towns + list_well_known_towns(sites))
    listings = build_listings(sites, town_index, postal_index, shoreline)

    shores = [listing.site.shore for listing in listings]
    tide_stations, buoys = read_tide_stations(directory), read_buoys(directory)
    station_positions = [station.position for station in tide_stations + buoys]
    graph = WaterGraph(shoreline, [shore.position for shore in shores] + station_positions)
    tide_matches = match_tide_stations(shores, tide_stations, shoreline, graph)
    buoy_matches = match_buoys(shores, buoys, graph)

    lake_index, time_zone_finder = LakeIndex(directory), TimezoneFinder()
    regions, normal_overrides = curated.read_regions(), curated.read_shore_normal_overrides()
    beaches = []
    for listing, tide_station, nearest_buoys in zip(listings, tide_matches, buoy_matches, strict=True):
        record, position = listing.site.record, listing.site.position
        lake_name = lake_index.find_lake_name(position)
        time_zone = time_zone_finder.timezone_at_land(lng=position.lon, lat=position.lat)
        if time_zone is None:
            raise ValueError(f"No time zone for beach {record.id} at {position}")
        areas = [
            *(city.name for city in postal_index.find_nearest(record.state, position, 1)),
            *(region.name for region in regions if region.contains(record.state, position)),
            *([lake_name] if lake_name else []),
            *listing.areas,
        ]
        beaches.append(
            Beach(
                listing,
                is_great_lake=lake_name is not None,
                time_zone=time_zone,
                shore_normal_deg=normal_overrides.get(record.id, listing.site.shore.normal_deg),
                tide_station=None if lake_name else tide_station,
                buoys=nearest_buoys,
                areas=select_new_terms(areas, [listing.town]),
            )
        )
    return beaches
