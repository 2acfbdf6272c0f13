"""The National Weather Service's raw grid forecast."""

from collections.abc import Callable
from datetime import datetime, timedelta
from http import HTTPStatus
from itertools import groupby
from typing import Any

import httpx

from dev.providers.conversions import (
    convert_to_celsius,
    convert_to_km_per_hour,
    convert_to_meters,
    round_optional,
)
from dev.providers.scenario import Scenario
from dev.providers.simulation import SimulatedHour, find_nearest_beach
from seaward.geo import Point
from seaward.providers.hourly import get_hour_index, get_hour_start

PAST_HOUR_COUNT = 6
FUTURE_HOUR_COUNT = 7 * 24
UPDATE_AGE = timedelta(hours=2)

LAYERS: dict[str, tuple[str | None, Callable[[SimulatedHour], object]]] = {
    "waveHeight": ("wmoUnit:m", lambda hour: convert_to_meters(round_optional(hour.wave_height_ft))),
    "wavePeriod": ("nwsUnit:s", lambda hour: round_optional(hour.wave_period_s)),
    "waveDirection": ("wmoUnit:degree_(angle)", lambda hour: round_optional(hour.swell_direction_deg, -1)),
    "windSpeed": ("wmoUnit:km_h-1", lambda hour: convert_to_km_per_hour(round_optional(hour.wind_mph))),
    "windGust": ("wmoUnit:km_h-1", lambda hour: convert_to_km_per_hour(round_optional(hour.gust_mph))),
    "windDirection": ("wmoUnit:degree_(angle)", lambda hour: round_optional(hour.wind_direction_deg, -1)),
    "temperature": ("wmoUnit:degC", lambda hour: convert_to_celsius(round_optional(hour.air_temp_f))),
    "probabilityOfPrecipitation": ("wmoUnit:percent", lambda hour: round_optional(hour.rain_chance_pct, -1)),
    "weather": (None, lambda hour: [{"weather": "thunderstorms" if hour.thunder else None}]),
}


def get_cell_position(url: httpx.URL) -> Point:
    """The inverse of the grid that the `/points` stand-in assigns."""
    x, y = map(int, url.path.rpartition("/")[2].split(","))
    return Point(y / 100 - 90, x / 100 - 180)


def build_grid_reply(url: httpx.URL, now: datetime, scenario: Scenario) -> httpx.Response:
    hours = range(get_hour_index(now) - PAST_HOUR_COUNT, get_hour_index(now) + FUTURE_HOUR_COUNT)
    values = scenario.list_hours(find_nearest_beach(get_cell_position(url)), hours)
    properties: dict[str, Any] = {"updateTime": (now - (scenario.model_age or UPDATE_AGE)).isoformat()}
    for name, (unit, read_value) in LAYERS.items():
        intervals = _merge_equal_hours(hours.start, list(map(read_value, values)))
        properties[name] = {"uom": unit, "values": intervals} if unit else {"values": intervals}
    return httpx.Response(HTTPStatus.OK, json={"properties": properties})


def _merge_equal_hours(first_hour: int, values: list[object]) -> list[dict[str, object]]:
    intervals = []
    for value, group in groupby(values):
        hour_count = len(list(group))
        valid_time = f"{get_hour_start(first_hour).isoformat()}/PT{hour_count}H"
        intervals.append({"validTime": valid_time, "value": value})
        first_hour += hour_count
    return intervals
