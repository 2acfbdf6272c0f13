"""Open-Meteo's forecast and metadata replies."""

from collections.abc import Callable
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any, NamedTuple

import httpx

from dev.providers.conversions import (
    convert_to_celsius,
    convert_to_meters,
    convert_to_meters_per_second,
    round_optional,
)
from dev.providers.scenario import Scenario
from dev.providers.simulation import SimulatedHour, find_nearest_beach
from seaward.geo import Point
from seaward.providers.hourly import SECONDS_PER_HOUR, get_hour_index

THUNDERSTORM_CODE = 95
PARTLY_CLOUDY_CODE = 2
RUN_INTERVAL_HOURS = {"ncep_hrrr_conus": 1, "ecmwf_ifs": 6}
DEFAULT_RUN_INTERVAL_HOURS = 12


class Column(NamedTuple):
    unit: str
    read_value: Callable[[SimulatedHour], float | None]
    describes_preceding_hour: bool = False


def _read_weather_code(hour: SimulatedHour) -> int | None:
    if hour.thunder is None:
        return None
    return THUNDERSTORM_CODE if hour.thunder else PARTLY_CLOUDY_CODE


COLUMNS = {
    "wave_height": Column("m", lambda hour: convert_to_meters(hour.wave_height_ft)),
    "wave_period": Column("s", lambda hour: round_optional(hour.wave_period_s, 2)),
    "wave_direction": Column("°", lambda hour: round_optional(hour.swell_direction_deg)),
    "swell_wave_height": Column("m", lambda hour: convert_to_meters(hour.wave_height_ft)),
    "swell_wave_direction": Column("°", lambda hour: round_optional(hour.swell_direction_deg)),
    "sea_surface_temperature": Column("°C", lambda hour: convert_to_celsius(hour.water_temp_f)),
    "wind_speed_10m": Column("m/s", lambda hour: convert_to_meters_per_second(hour.wind_mph)),
    "wind_gusts_10m": Column("m/s", lambda hour: convert_to_meters_per_second(hour.gust_mph), True),
    "wind_direction_10m": Column("°", lambda hour: round_optional(hour.wind_direction_deg)),
    "temperature_2m": Column("°C", lambda hour: convert_to_celsius(hour.air_temp_f)),
    "precipitation_probability": Column("%", lambda hour: round_optional(hour.rain_chance_pct), True),
    "weather_code": Column("wmo code", _read_weather_code),
}
NULL_ON_LAKES = {"sea_surface_temperature", "swell_wave_height", "swell_wave_direction"}


def list_requested_points(url: httpx.URL) -> list[Point]:
    pairs = zip(url.params["latitude"].split(","), url.params["longitude"].split(","), strict=True)
    return [Point(float(lat), float(lon)) for lat, lon in pairs]


def build_forecast_reply(url: httpx.URL, now: datetime, scenario: Scenario) -> httpx.Response:
    midnight = get_hour_index(now) // 24 * 24
    hours = range(
        midnight - 24 * int(url.params["past_days"]), midnight + 24 * int(url.params["forecast_days"])
    )
    names = url.params["hourly"].split(",")
    locations = [_build_location(point, hours, names, scenario) for point in list_requested_points(url)]
    return httpx.Response(HTTPStatus.OK, json=locations if len(locations) > 1 else locations[0])


def build_metadata_reply(url: httpx.URL, now: datetime, scenario: Scenario) -> httpx.Response:
    interval_hours = RUN_INTERVAL_HOURS.get(url.path.split("/")[2], DEFAULT_RUN_INTERVAL_HOURS)
    age = scenario.model_age or timedelta(minutes=25 * interval_hours)
    metadata = {
        "last_run_availability_time": int((now - age).timestamp()),
        "update_interval_seconds": interval_hours * SECONDS_PER_HOUR,
    }
    return httpx.Response(HTTPStatus.OK, json=metadata)


def _build_location(point: Point, hours: range, names: list[str], scenario: Scenario) -> dict[str, Any]:
    beach = find_nearest_beach(point)
    values = scenario.list_hours(beach, range(hours.start - 1, hours.stop))

    def build_column(name: str) -> list[float | None]:
        if beach.kind == "great_lake" and name in NULL_ON_LAKES:
            return [None] * len(hours)
        column = COLUMNS[name]
        return list(map(column.read_value, values[:-1] if column.describes_preceding_hour else values[1:]))

    return {
        "latitude": point.lat,
        "longitude": point.lon,
        "utc_offset_seconds": 0,
        "timezone": "GMT",
        "hourly_units": {"time": "unixtime", **{name: COLUMNS[name].unit for name in names}},
        "hourly": {
            "time": [hour * SECONDS_PER_HOUR for hour in hours],
            **{name: build_column(name) for name in names},
        },
    }
