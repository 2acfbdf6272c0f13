"""ERDDAP's griddap tables of satellite water temperature."""

import re
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import unquote

import httpx

from dev.providers.conversions import convert_to_celsius
from dev.providers.scenario import Scenario
from dev.providers.simulation import simulate_water_temp_f
from seaward.geo import Point
from seaward.providers.hourly import get_hour_index

AXIS_RANGE = re.compile(r"\[\((-?[\d.]+)\):\d+:\((-?[\d.]+)\)\]")
CELL_SIZE_DEG = 0.1
SEA_MASK = 1


def build_tile_reply(url: httpx.URL, now: datetime, _scenario: Scenario) -> httpx.Response:
    query = unquote(url.query.decode())
    variables = [constraint.partition("[")[0] for constraint in query.split(",")]
    latitudes, longitudes = (_list_axis(*map(float, bounds)) for bounds in AXIS_RANGE.findall(query)[:2])
    time = (now - timedelta(days=1)).replace(hour=12, minute=0, second=0)
    names = ["time", "latitude", "longitude", *variables]
    rows = [
        [
            f"{time:%Y-%m-%dT%H:%M:%SZ}",
            lat,
            lon,
            convert_to_celsius(simulate_water_temp_f(Point(lat, lon), get_hour_index(time))),
            SEA_MASK,
        ][: len(names)]
        for lat in latitudes
        for lon in longitudes
    ]
    column_units = ["UTC", "degrees_north", "degrees_east", "degree_C", None][: len(names)]
    table = {"columnNames": names, "columnUnits": column_units, "rows": rows}
    return httpx.Response(HTTPStatus.OK, json={"table": table})


def _list_axis(start: float, stop: float) -> list[float]:
    step_count = round((stop - start) / CELL_SIZE_DEG)
    return [round(start + index * CELL_SIZE_DEG, 2) for index in range(step_count + 1)]
