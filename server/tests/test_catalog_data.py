"""Checks on the committed output of tools/catalog."""

import re
from collections import Counter

import pytest

from seaward.catalog import load_beaches, load_stations
from seaward.geo import Point, measure_distance_mi

BEACHES = list(load_beaches().values())
STATIONS = load_stations()
INLAND_STATES = {"IL", "IN", "MI", "MN", "OH", "PA", "WI"}


def find_beach(name, state):
    [beach] = [beach for beach in BEACHES if (beach.name, beach.state) == (name, state)]
    return beach


def test_catalog_has_over_4500_beaches():
    assert len(BEACHES) > 4500


def test_ids_are_short_and_url_safe():
    assert [beach.id for beach in BEACHES if not re.fullmatch(r"[a-z0-9]{1,16}", beach.id)] == []


def test_no_two_beaches_share_name_town_and_state():
    counts = Counter((beach.name, beach.town, beach.state) for beach in BEACHES)

    assert [key for key, count in counts.items() if count > 1] == []


def test_names_have_no_upper_case_words_or_site_codes():
    junk = re.compile(r"[A-Z]{5}|[#()@]|\bTwp\b|\bDrain|\bUnknown\b|\d{4}|^\s|\s$|  ")

    assert [beach.name for beach in BEACHES if junk.search(beach.name)] == []


def test_time_zones_are_named_iana_zones():
    assert {beach.zone.key.split("/")[0] for beach in BEACHES} == {"America", "Pacific"}


@pytest.mark.parametrize(
    ("name", "state", "expected"),
    [
        ("Pensacola Beach", "FL", "America/Chicago"),
        ("St. George Island Beach", "FL", "America/New_York"),
        ("Indiana Dunes State Park", "IN", "America/Chicago"),
        ("Warren Dunes State Park", "MI", "America/Detroit"),
        ("Ypao Beach", "GU", "Pacific/Guam"),
    ],
)
def test_time_zone_is_the_local_one(name, state, expected):
    assert find_beach(name, state).time_zone == expected


def test_inland_states_have_only_great_lakes_beaches():
    assert {beach.kind for beach in BEACHES if beach.state in INLAND_STATES} == {"great_lake"}


def test_great_lakes_beaches_have_no_tide_station():
    assert {beach.tide_station_id for beach in BEACHES if beach.kind == "great_lake"} == {None}


def test_every_tide_station_id_has_a_station():
    assert {beach.tide_station_id for beach in BEACHES} - {None} == set(STATIONS.tide_stations)


def test_tide_stations_are_within_25_miles():
    distances_mi = [
        measure_distance_mi(Point(beach.lat, beach.lon), Point(station.lat, station.lon))
        for beach in BEACHES
        if (station := STATIONS.tide_stations.get(beach.tide_station_id))
    ]

    assert max(distances_mi) <= 25


@pytest.mark.parametrize(
    ("name", "state", "expected"),
    [
        ("Myrtle Beach", "SC", "Springmaid Pier"),
        ("Stewart Beach", "TX", "Pleasure Pier"),
        ("Seaside Heights Beach", "NJ", "Seaside Heights, Ocean"),
    ],
)
def test_ocean_beach_has_a_station_on_the_ocean(name, state, expected):
    assert expected in STATIONS.tide_stations[find_beach(name, state).tide_station_id].name


def test_every_buoy_id_has_a_station():
    assert {buoy_id for beach in BEACHES for buoy_id in beach.nearest_buoy_ids} == set(STATIONS.buoys)


@pytest.mark.parametrize("name", ["Brigantine Beach", "Seaside Heights Beach", "Atlantic City Beach"])
def test_barrier_island_beach_faces_the_ocean(name):
    beaches = [beach for beach in BEACHES if (beach.name, beach.state) == (name, "NJ")]

    assert {80 <= beach.shore_normal_deg <= 170 for beach in beaches} == {True}
