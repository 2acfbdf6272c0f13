"""The National Weather Service's grid forecast, which is the backup for Open-Meteo."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Generic, TypeVar

import httpx
from pydantic import AwareDatetime, BaseModel, BeforeValidator, StrictFloat, TypeAdapter
from pydantic.alias_generators import to_camel

from seaward import units
from seaward.catalog import Beach
from seaward.geo import move_seaward
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.hourly import MAX_HOUR_COUNT, HourlySeries, ModelForecast, get_hour_index
from seaward.providers.nws import NWS, POINT_LIFETIME, build_point_request
from seaward.providers.request import ProviderRequest, ProviderResult
from seaward.settings import Settings
from seaward.units import Metric, Quantity

T = TypeVar("T")

SEAWARD_DISTANCES_KM = (3, 6)
FORECAST_LIFETIME = timedelta(hours=1)
MISSING_CELL_LIFETIME = timedelta(minutes=5)


class GridForecast(ModelForecast):
    updated_at: datetime


class _Interval(BaseModel, Generic[T], alias_generator=to_camel):
    valid_time: Annotated[tuple[AwareDatetime, timedelta], BeforeValidator(lambda text: str(text).split("/"))]
    value: T

    def iterate_hours(self) -> Iterator[int]:
        """The hours that start within the half-open interval."""
        start, duration = self.valid_time
        if duration > timedelta(hours=MAX_HOUR_COUNT):
            raise ProviderError(f"validTime lasts more than {MAX_HOUR_COUNT} hours")
        just_before = timedelta(microseconds=1)
        first, last = get_hour_index(start - just_before) + 1, get_hour_index(start + duration - just_before)
        yield from range(first, last + 1)


class _Layer(BaseModel):
    uom: str | None = None
    values: list[_Interval[StrictFloat | None]] = []

    def expand(self, quantity: Quantity) -> HourlySeries:
        return HourlySeries.from_mapping(
            {
                hour: quantity.convert(interval.value, self.uom)
                for interval in self.values
                for hour in interval.iterate_hours()
            }
        )


class _Phenomenon(BaseModel):
    weather: str | None


class _WeatherLayer(BaseModel):
    values: list[_Interval[list[_Phenomenon]]] = []

    def expand_thunder(self) -> HourlySeries:
        return HourlySeries.from_mapping(
            {
                hour: float(any(each.weather == "thunderstorms" for each in interval.value))
                for interval in self.values
                for hour in interval.iterate_hours()
            }
        )


class _Grid(BaseModel, alias_generator=to_camel):
    update_time: AwareDatetime
    wave_height: _Layer = _Layer()
    wave_period: _Layer = _Layer()
    wave_direction: _Layer = _Layer()
    primary_swell_direction: _Layer = _Layer()
    wind_speed: _Layer = _Layer()
    wind_gust: _Layer = _Layer()
    wind_direction: _Layer = _Layer()
    temperature: _Layer = _Layer()
    probability_of_precipitation: _Layer = _Layer()
    weather: _WeatherLayer = _WeatherLayer()


class _GridReply(BaseModel):
    properties: _Grid


_FORECAST_ADAPTER: TypeAdapter[GridForecast | None] = TypeAdapter(GridForecast | None)


def parse_grid_forecast(response: httpx.Response) -> GridForecast | None:
    """Return None if the cell does not exist."""
    if response.status_code == HTTPStatus.NOT_FOUND:
        return None
    grid = _GridReply.model_validate_json(response.content).properties
    return GridForecast(
        updated_at=grid.update_time,
        wave_direction=grid.wave_direction.expand(units.DIRECTION).drop_if_zero_filled(),
        series={
            Metric.WAVE_HEIGHT: grid.wave_height.expand(units.HEIGHT).drop_if_zero_filled(),
            Metric.WAVE_PERIOD: grid.wave_period.expand(units.PERIOD),
            Metric.SWELL_DIR: grid.primary_swell_direction.expand(units.DIRECTION).drop_if_zero_filled(),
            Metric.WIND_SPEED: grid.wind_speed.expand(units.SPEED).drop_if_zero_filled(),
            Metric.WIND_GUST: grid.wind_gust.expand(units.SPEED).drop_if_zero_filled(),
            Metric.WIND_DIR: grid.wind_direction.expand(units.DIRECTION),
            Metric.AIR_TEMP: grid.temperature.expand(units.AIR_TEMPERATURE),
            Metric.RAIN_CHANCE: grid.probability_of_precipitation.expand(units.PERCENTAGE),
            Metric.THUNDER: grid.weather.expand_thunder(),
        },
    )


def build_grid_request(settings: Settings, grid_cell: str) -> ProviderRequest[GridForecast | None]:
    return ProviderRequest(
        provider=NWS,
        url=f"{settings.nws_url}/gridpoints/{grid_cell}",
        parse=parse_grid_forecast,
        value_adapter=_FORECAST_ADAPTER,
        lifetime=lambda forecast: FORECAST_LIFETIME if forecast else MISSING_CELL_LIFETIME,
        extra_statuses=frozenset({HTTPStatus.NOT_FOUND}),
    )


async def fetch_grid_forecast(client: ProviderClient, beach: Beach) -> ProviderResult[GridForecast] | None:
    """Return None if no grid covers `beach`. Raise `ProviderError` if the service fails."""
    # Point-to-grid mappings change without notice, so a missing cell repeats the lookup once.
    for point_lifetime in (POINT_LIFETIME, MISSING_CELL_LIFETIME):
        grid_cell = await _find_grid_cell(client, beach, point_lifetime)
        if grid_cell is None:
            return None
        result = await client.fetch(build_grid_request(client.settings, grid_cell))
        if result.value:
            return ProviderResult(result.value, result.fetched_at, result.refresh_failed)
    raise ProviderError(f"nws: grid cell {grid_cell} does not exist")


async def _find_grid_cell(client: ProviderClient, beach: Beach, lifetime: timedelta) -> str | None:
    """Prefer a marine cell, because a land cell has wind but no waves."""
    land_cell = None
    for distance_km in SEAWARD_DISTANCES_KM:
        request = build_point_request(client.settings, *move_seaward(beach, distance_km))
        point = (await client.fetch(replace(request, lifetime=lifetime))).value
        if point and point.grid_cell:
            if point.is_marine:
                return point.grid_cell
            land_cell = land_cell or point.grid_cell
    return land_cell
