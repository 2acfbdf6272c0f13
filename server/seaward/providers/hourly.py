"""Hourly model values in the API's units. An hour is identified by its index since the Unix epoch."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Self

from pydantic import BaseModel

from seaward.providers.errors import ProviderError
from seaward.units import Metric

SECONDS_PER_HOUR = 3600
MAX_HOUR_COUNT = 24 * 32


def get_hour_index(time: datetime) -> int:
    return int(time.timestamp() // SECONDS_PER_HOUR)


def get_hour_start(hour_index: int) -> datetime:
    return datetime.fromtimestamp(hour_index * SECONDS_PER_HOUR, UTC)


class HourlySeries(BaseModel):
    first_hour_index: int = 0
    values: list[float | None] = []

    @classmethod
    def from_mapping(cls, values_by_hour: Mapping[int, float | None]) -> Self:
        known_hours = [hour for hour, value in values_by_hour.items() if value is not None]
        if not known_hours:
            return cls()
        hours = range(min(known_hours), max(known_hours) + 1)
        if len(hours) > MAX_HOUR_COUNT:
            raise ProviderError(f"series spans {len(hours)} hours; the limit is {MAX_HOUR_COUNT}")
        return cls(first_hour_index=hours.start, values=[values_by_hour.get(hour) for hour in hours])

    def get_value(self, hour_index: int) -> float | None:
        offset = hour_index - self.first_hour_index
        return self.values[offset] if 0 <= offset < len(self.values) else None

    def drop_if_zero_filled(self) -> Self:
        """Providers fill the cells that they do not forecast with zeros, which must not read as calm."""
        return self if any(self.values) else type(self)()


class ModelForecast(BaseModel):
    series: dict[Metric, HourlySeries]
    wave_direction: HourlySeries = HourlySeries()
    """The direction of the combined sea, for hours without a swell direction."""
