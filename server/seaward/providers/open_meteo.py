"""Open-Meteo's marine and weather forecasts."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta, timezone
from functools import cache
from typing import Annotated

import httpx
from pydantic import BaseModel, BeforeValidator, ConfigDict, StrictFloat, TypeAdapter

from seaward import units
from seaward.geo import Point
from seaward.providers.errors import ProviderError
from seaward.providers.hourly import HourlySeries, ModelForecast, get_hour_index
from seaward.providers.open_meteo_runs import RunTimes
from seaward.providers.request import Provider, ProviderBatch, ProviderRequest
from seaward.settings import Settings
from seaward.units import Metric, Quantity

MAX_BATCH_SIZE = 50
# Seven local days on Guam (UTC+10) can end on the eighth UTC day; the ninth covers an older cached reply.
COMMON_QUERY = "cell_selection=sea&timeformat=unixtime&timezone=GMT&past_days=1&forecast_days=9"
MARINE_QUERY = (
    "hourly=wave_height,wave_period,wave_direction,swell_wave_height,swell_wave_direction,"
    "sea_surface_temperature"
)
WEATHER_QUERY = (
    "hourly=wind_speed_10m,wind_gusts_10m,wind_direction_10m,temperature_2m,precipitation_probability,"
    "weather_code&wind_speed_unit=ms"
)
WEATHER_CODE = Quantity("boolean", 0, 0, 1, {"wmo code": lambda code: float(code in (95, 96, 97, 99))})


class OpenMeteoForecast(ModelForecast):
    run_times: RunTimes
    """The model runs that were current when the forecast was fetched."""


class _Hourly(BaseModel):
    model_config = ConfigDict(extra="allow")

    __pydantic_extra__: dict[str, list[StrictFloat | None]]
    time: list[datetime]


class _Location(BaseModel):
    utc_offset_seconds: int = 0
    hourly_units: dict[str, str]
    hourly: _Hourly


class _Columns:
    def __init__(self, location: _Location) -> None:
        self._units = location.hourly_units
        self._columns = location.hourly.model_extra or {}
        zone = timezone(timedelta(seconds=location.utc_offset_seconds))
        # Unix times are already UTC. Only ISO times, which have no offset, take the reply's offset.
        times = [time if time.tzinfo else time.replace(tzinfo=zone) for time in location.hourly.time]
        self._hours = [get_hour_index(time) for time in times]
        if not times or any(len(column) != len(times) for column in self._columns.values()):
            raise ProviderError("hourly.time is empty or differs in length from a column")

    def read_series(self, name: str, quantity: Quantity, hour_offset: int = 0) -> HourlySeries:
        unit = self._units.get(name)
        pairs = zip(self._hours, self._columns.get(name, []), strict=False)
        return HourlySeries.from_mapping(
            {hour + hour_offset: quantity.convert(value, unit) for hour, value in pairs}
        )

    def read_swell_direction(self) -> HourlySeries:
        heights = self.read_series("swell_wave_height", units.HEIGHT)
        directions = self.read_series("swell_wave_direction", units.DIRECTION)
        return HourlySeries.from_mapping(
            {hour: directions.get_value(hour) for hour in self._hours if heights.get_value(hour)}
        )


def _read_marine(columns: _Columns, run_times: RunTimes) -> OpenMeteoForecast:
    series = {Metric.WATER_TEMP: columns.read_series("sea_surface_temperature", units.WATER_TEMPERATURE)}
    heights = columns.read_series("wave_height", units.HEIGHT).drop_if_zero_filled()
    if not heights.values:
        return OpenMeteoForecast(series=series, run_times=run_times)
    series[Metric.WAVE_HEIGHT] = heights
    series[Metric.WAVE_PERIOD] = columns.read_series("wave_period", units.PERIOD)
    series[Metric.SWELL_DIR] = columns.read_swell_direction()
    wave_direction = columns.read_series("wave_direction", units.DIRECTION)
    return OpenMeteoForecast(series=series, wave_direction=wave_direction, run_times=run_times)


def _read_weather(columns: _Columns, run_times: RunTimes) -> OpenMeteoForecast:
    # Gusts and rain probability describe the hour that ends at their timestamp.
    series = {
        Metric.WIND_SPEED: columns.read_series("wind_speed_10m", units.SPEED),
        Metric.WIND_GUST: columns.read_series("wind_gusts_10m", units.SPEED, hour_offset=-1),
        Metric.WIND_DIR: columns.read_series("wind_direction_10m", units.DIRECTION),
        Metric.AIR_TEMP: columns.read_series("temperature_2m", units.AIR_TEMPERATURE),
        Metric.RAIN_CHANCE: columns.read_series(
            "precipitation_probability", units.PERCENTAGE, hour_offset=-1
        ),
        Metric.THUNDER: columns.read_series("weather_code", WEATHER_CODE),
    }
    return OpenMeteoForecast(series=series, run_times=run_times)


_REPLY_ADAPTER: TypeAdapter[list[_Location]] = TypeAdapter(
    Annotated[list[_Location], BeforeValidator(lambda reply: reply if isinstance(reply, list) else [reply])]
)
_FORECAST_ADAPTER = TypeAdapter(OpenMeteoForecast)


@dataclass(frozen=True)
class Endpoint:
    settings: Settings
    url: str
    query: str
    lifetime: timedelta
    read_columns: Callable[[_Columns, RunTimes], OpenMeteoForecast]
    run_times: RunTimes

    def build_request(self, point: Point) -> ProviderRequest[OpenMeteoForecast]:
        key = self.settings.open_meteo_api_key
        return ProviderRequest(
            provider=_describe_provider(key is not None, self.settings.open_meteo_daily_call_budget),
            url=self._build_url([point]),
            parse=lambda response: self.parse_reply(response, 1)[0],
            value_adapter=_FORECAST_ADAPTER,
            lifetime=self.lifetime,
            headers={"X-Api-Key": key.get_secret_value()} if key else {},
        )

    def build_batch(self, points: Sequence[Point]) -> ProviderBatch[OpenMeteoForecast]:
        return ProviderBatch(
            url=self._build_url(points),
            parse=lambda response: self.parse_reply(response, len(points)),
            cost=len(points),
        )

    def parse_reply(self, response: httpx.Response, location_count: int) -> list[OpenMeteoForecast]:
        """Return the forecasts in request order; the echoed coordinates are those of the grid cell."""
        locations = _REPLY_ADAPTER.validate_json(response.content)
        if len(locations) != location_count:
            raise ProviderError(f"reply has {len(locations)} locations; expected {location_count}")
        return [self.read_columns(_Columns(location), self.run_times) for location in locations]

    def _build_url(self, points: Sequence[Point]) -> str:
        latitudes = ",".join(str(point.lat) for point in points)
        longitudes = ",".join(str(point.lon) for point in points)
        return f"{self.url}?latitude={latitudes}&longitude={longitudes}&{self.query}&{COMMON_QUERY}"


def create_marine_endpoint(settings: Settings, run_times: RunTimes) -> Endpoint:
    url = f"{settings.open_meteo_marine_url}/v1/marine"
    return Endpoint(settings, url, MARINE_QUERY, timedelta(hours=6), _read_marine, run_times)


def create_weather_endpoint(settings: Settings, run_times: RunTimes) -> Endpoint:
    url = f"{settings.open_meteo_url}/v1/forecast"
    lifetime = timedelta(hours=1 if settings.open_meteo_api_key else 3)
    return Endpoint(settings, url, WEATHER_QUERY, lifetime, _read_weather, run_times)


@cache
def _describe_provider(has_api_key: bool, daily_call_budget: int) -> Provider:
    return Provider(
        name="open-meteo",
        timeout_seconds=8,
        max_concurrency=2 if has_api_key else 1,
        calls_per_period=6000 if has_api_key else 300,
        period_seconds=60,
        daily_call_budget=daily_call_budget,
    )
