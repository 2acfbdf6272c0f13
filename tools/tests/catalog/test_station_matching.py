import pytest

from catalog.geo import Position
from catalog.station_matching import match_buoys, match_tide_stations
from catalog.stations import Station
from catalog.water_graph import WaterGraph


def create_station(id, lon, lat, type="fixed"):
    return Station(id, id, Position(lon, lat), type, id)


BEHIND_THE_ISLAND = create_station("bay", -74.008, 40.1)
OCEAN_PIER = create_station("pier", -73.999, 40.25)
DISTANT_PIER = create_station("distant", -73.999, 39.6)
OFFSHORE_BUOY = create_station("offshore", -73.6, 40.1, "buoy")
STATIONS = [BEHIND_THE_ISLAND, OCEAN_PIER, DISTANT_PIER, OFFSHORE_BUOY]


@pytest.fixture
def shore(shoreline):
    return shoreline.find_shore(Position(-74.001, 40.1), prefer_open_water=True)


@pytest.fixture
def graph(shoreline, shore):
    return WaterGraph(shoreline, [item.position for item in (shore, *STATIONS)])


def test_ocean_beach_takes_the_ocean_station_over_a_nearer_one_in_the_bay(shore, shoreline, graph):
    assert match_tide_stations([shore], [BEHIND_THE_ISLAND, OCEAN_PIER], shoreline, graph) == [OCEAN_PIER]


def test_bay_station_is_used_when_no_other_is_within_25_miles(shore, shoreline, graph):
    stations = [BEHIND_THE_ISLAND, DISTANT_PIER]

    assert match_tide_stations([shore], stations, shoreline, graph) == [BEHIND_THE_ISLAND]


def test_no_tide_station_beyond_25_miles(shore, shoreline, graph):
    assert match_tide_stations([shore], [DISTANT_PIER], shoreline, graph) == [None]


def test_buoys_are_the_nearby_stations_on_the_same_water_and_the_nearest_moorings(shore, graph):
    assert match_buoys([shore], STATIONS, graph) == [[OCEAN_PIER, OFFSHORE_BUOY]]
