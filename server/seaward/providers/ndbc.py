"""Water temperature and wave height measured by NDBC buoys and shore stations."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx
from pydantic import BaseModel, TypeAdapter

from seaward import units
from seaward.providers.errors import ProviderError
from seaward.providers.request import Provider, ProviderRequest
from seaward.settings import Settings
from seaward.units import Quantity

NDBC = Provider(
    name="ndbc",
    timeout_seconds=10,
    max_concurrency=8,
    calls_per_period=600,
    period_seconds=60,
    daily_call_budget=100_000,
)

LATEST_LIFETIME = timedelta(minutes=10)
HISTORY_LIFETIME = timedelta(minutes=20)
MISSING_HISTORY_LIFETIME = timedelta(hours=6)
# The first 32 KB hold more than a day of rows. A range of a compressed body could not be decoded.
HISTORY_HEADERS = {"Range": "bytes=0-32767", "Accept-Encoding": "identity"}
REQUIRED_COLUMNS = {"YYYY", "MM", "DD", "hh", "mm", "WVHT", "WTMP"}


class Measurement(BaseModel):
    value: float
    time: datetime


class StationReport(BaseModel):
    water_temp_c: Measurement | None = None
    wave_height_m: Measurement | None = None


_LATEST_ADAPTER = TypeAdapter(dict[str, StationReport])
_HISTORY_ADAPTER: TypeAdapter[StationReport | None] = TypeAdapter(StationReport | None)


def build_latest_request(settings: Settings) -> ProviderRequest[dict[str, StationReport]]:
    """The newest row of every station that reported within about three hours."""
    return ProviderRequest(
        provider=NDBC,
        url=f"{settings.ndbc_url}/data/latest_obs/latest_obs.txt",
        parse=parse_latest,
        value_adapter=_LATEST_ADAPTER,
        lifetime=LATEST_LIFETIME,
    )


def build_history_request(settings: Settings, station_id: str) -> ProviderRequest[StationReport | None]:
    """One station's newest value of each metric. The value is None if the station has no file."""
    return ProviderRequest(
        provider=NDBC,
        url=f"{settings.ndbc_url}/data/realtime2/{station_id.upper()}.txt",
        parse=parse_history,
        value_adapter=_HISTORY_ADAPTER,
        lifetime=lambda report: HISTORY_LIFETIME if report else MISSING_HISTORY_LIFETIME,
        extra_statuses=frozenset({HTTPStatus.PARTIAL_CONTENT, HTTPStatus.NOT_FOUND}),
        headers=HISTORY_HEADERS,
    )


def parse_latest(response: httpx.Response) -> dict[str, StationReport]:
    rows = _read_rows(response.text, {"STN", *REQUIRED_COLUMNS})
    return {row["STN"].upper(): report for row, report in rows}


def parse_history(response: httpx.Response) -> StationReport | None:
    if response.status_code == HTTPStatus.NOT_FOUND:
        return None
    return merge_reports([report for _, report in _read_rows(response.text, REQUIRED_COLUMNS)])


def merge_reports(reports: list[StationReport]) -> StationReport:
    """Waves and temperature arrive in different rows, so each metric takes the newest row that has it."""
    return StationReport(
        water_temp_c=_find_newest(report.water_temp_c for report in reports),
        wave_height_m=_find_newest(report.wave_height_m for report in reports),
    )


def _find_newest(measurements: Iterable[Measurement | None]) -> Measurement | None:
    return max(filter(None, measurements), key=lambda measurement: measurement.time, default=None)


def _read_rows(text: str, required_columns: set[str]) -> list[tuple[dict[str, str], StationReport]]:
    header, _, body = text.partition("\n")
    names = ["YYYY" if name == "YY" else name for name in header.removeprefix("#").split()]
    if not required_columns.issubset(names):
        raise ProviderError(f"header lacks one of the columns {sorted(required_columns)}")
    rows = list(_iterate_complete_rows(names, body))
    if not rows:
        raise ProviderError("reply has no complete row")
    return rows


def _iterate_complete_rows(names: list[str], body: str) -> Iterator[tuple[dict[str, str], StationReport]]:
    for line in body.splitlines():
        with suppress(ValueError, OverflowError):  # The units line, a truncated line or an invalid date.
            row = dict(zip(names, line.split(), strict=True))
            year, month, day, hour, minute = (int(row[name]) for name in ("YYYY", "MM", "DD", "hh", "mm"))
            time = datetime(year, month, day, hour, minute, tzinfo=UTC)
            report = StationReport(
                water_temp_c=_read_measurement(row["WTMP"], time, units.WATER_TEMPERATURE, "degC"),
                wave_height_m=_read_measurement(row["WVHT"], time, units.HEIGHT, "m"),
            )
            yield row, report


def _read_measurement(text: str, time: datetime, quantity: Quantity, unit: str) -> Measurement | None:
    if text == "MM" or quantity.convert(float(text), unit) is None:
        return None
    return Measurement(value=float(text), time=time)
