from datetime import UTC, datetime

import httpx

from seaward.geo import Point
from seaward.providers.erddap import GLSEA, MUR, build_tile_request, parse_tile

BASE_URL = "https://erddap.invalid/erddap"
POINT = Point(40.5, -73.5)
SEA, LAND = 1, 2


def parse_cells(*cells, unit="degree_C"):
    """Each cell is a latitude, a temperature and a mask."""
    table = {
        "columnNames": ["mask", "analysed_sst", "time", "latitude", "longitude"],
        "columnUnits": [None, unit, "UTC", "degrees_north", "degrees_east"],
        "rows": [[mask, value, "2026-07-14T09:00:00Z", lat, POINT.lon] for lat, value, mask in cells],
    }
    return parse_tile(httpx.Response(200, json={"table": table}), MUR)


def test_the_nearest_cell_with_a_value_is_used():
    tile = parse_cells((40.5, None, SEA), (40.45, 20, SEA), (40.42, 25, SEA))

    assert tile.find_temperature_f(POINT) == 68


def test_a_land_cell_with_a_temperature_is_skipped():
    assert parse_cells((40.5, 25, LAND), (40.45, 20, SEA)).find_temperature_f(POINT) == 68


def test_a_cell_over_ten_kilometers_away_is_not_used():
    assert parse_cells((40.405, 20, SEA)).find_temperature_f(POINT) is None


def test_a_temperature_in_another_unit_is_unknown():
    assert parse_cells((40.5, 293.15, SEA), unit="kelvin").cells == []


def test_the_time_of_a_tile_is_that_of_its_rows():
    assert parse_cells((40.5, 20, SEA)).observed_at == datetime(2026, 7, 14, 9, tzinfo=UTC)


def test_the_query_asks_for_the_last_day_with_encoded_brackets():
    url = httpx.URL(build_tile_request(BASE_URL, GLSEA, Point(41.9, -87.6)).url)

    assert url.query == b"sst%5B(last)%5D%5B(39.90):3:(42.10)%5D%5B(-88.10):3:(-85.90)%5D"


def test_a_tile_is_clamped_to_the_extent_of_the_dataset():
    assert "(-92.40):3:(-91.90)" in build_tile_request(BASE_URL, GLSEA, Point(46.7, -92.05)).url
