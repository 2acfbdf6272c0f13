"""The daily maximum UV index from EPA Envirofacts."""

from collections.abc import Callable
from datetime import date, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote

import httpx
from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter

from seaward.catalog import Beach
from seaward.providers.request import Provider, ProviderRequest
from seaward.settings import Settings

EPA = Provider(
    name="epa",
    timeout_seconds=10,
    max_concurrency=4,
    calls_per_period=120,
    period_seconds=60,
    daily_call_budget=50_000,
)

CURRENT_FORECAST_LIFETIME = timedelta(hours=3)
MISSING_FORECAST_LIFETIME = timedelta(minutes=30)


class UvForecast(BaseModel):
    local_date: date
    uv_index: int


def _parse_local_date(stamp: object) -> date:
    """Read the date of "Nov/20/2026" or "Nov/20/2026 07 AM"."""
    return datetime.strptime(str(stamp).partition(" ")[0], "%b/%d/%Y").date()  # noqa: DTZ007


_LocalDate = Annotated[date, BeforeValidator(_parse_local_date)]
_UvIndex = Annotated[int, Field(ge=0, le=30)]


class _DailyRow(BaseModel):
    local_date: _LocalDate = Field(alias="DATE")
    uv_index: _UvIndex | None = Field(alias="UV_INDEX")


class _HourlyRow(BaseModel):
    order: int = Field(alias="ORDER")
    local_date: _LocalDate = Field(alias="DATE_TIME")
    uv_index: _UvIndex = Field(alias="UV_VALUE")


class _UnknownPlaceReply(BaseModel):
    error: str


_DAILY_ADAPTER = TypeAdapter(list[_DailyRow])
_HOURLY_ADAPTER = TypeAdapter(list[_HourlyRow])
_FORECAST_ADAPTER: TypeAdapter[UvForecast | None] = TypeAdapter(UvForecast | None)


def build_town_request(settings: Settings, beach: Beach, today: date) -> ProviderRequest[UvForecast | None]:
    """The value is None if the agency does not know the beach's town."""
    path = f"getEnvirofactsUVDAILY/CITY/{quote(beach.town, safe='')}/STATE/{beach.state}"
    return _build_request(settings, path, parse_daily_forecast, today)


def build_position_request(
    settings: Settings, beach: Beach, today: date
) -> ProviderRequest[UvForecast | None]:
    path = f"getEnvirofactsUVHOURLY/LATITUDE/{beach.lat}/LONGITUDE/{beach.lon}"
    return _build_request(settings, path, parse_hourly_forecast, today)


def parse_daily_forecast(response: httpx.Response) -> UvForecast | None:
    if _is_unknown_place(response):
        return None
    forecasts = [
        UvForecast(local_date=row.local_date, uv_index=row.uv_index)
        for row in _DAILY_ADAPTER.validate_json(response.content)
        if row.uv_index is not None
    ]
    return max(forecasts, key=lambda forecast: (forecast.local_date, forecast.uv_index), default=None)


def parse_hourly_forecast(response: httpx.Response) -> UvForecast | None:
    """The series covers one period of daylight. Only its first row's date is reliable."""
    if _is_unknown_place(response):
        return None
    rows = _HOURLY_ADAPTER.validate_json(response.content)
    if not rows:
        return None
    first_row = min(rows, key=lambda row: row.order)
    return UvForecast(local_date=first_row.local_date, uv_index=max(row.uv_index for row in rows))


def _is_unknown_place(response: httpx.Response) -> bool:
    if response.status_code != HTTPStatus.NOT_FOUND:
        return False
    _UnknownPlaceReply.model_validate_json(response.content)  # Any other 404 is a failure.
    return True


def _build_request(
    settings: Settings, path: str, parse: Callable[[httpx.Response], UvForecast | None], today: date
) -> ProviderRequest[UvForecast | None]:
    def get_lifetime(forecast: UvForecast | None) -> timedelta:
        is_current = forecast is not None and forecast.local_date == today
        return CURRENT_FORECAST_LIFETIME if is_current else MISSING_FORECAST_LIFETIME

    return ProviderRequest(
        provider=EPA,
        url=f"{settings.epa_url}/efservice/{path}/JSON",
        parse=parse,
        value_adapter=_FORECAST_ADAPTER,
        lifetime=get_lifetime,
        extra_statuses=frozenset({HTTPStatus.NOT_FOUND}),
    )
