"""Hourly values together with where they came from, and the choice between sources."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from seaward.conditions.schemas import DirectionType, Provenance, ReadingKind, ReadingStatus, SourceId
from seaward.providers.hourly import HourlySeries, ModelForecast, get_hour_index
from seaward.units import Metric

MODEL_STALE_AGE = timedelta(hours=24)
SOURCE_NAMES = {
    SourceId.OPEN_METEO: "Open-Meteo",
    SourceId.NWS: "National Weather Service (backup)",
    SourceId.NDBC: "NOAA NDBC",
    SourceId.GLSEA: "NOAA CoastWatch satellite",
    SourceId.MUR: "NASA JPL MUR satellite",
}
INCOMPLETE_STATUSES = (ReadingStatus.PENDING, ReadingStatus.FAILED)


@dataclass(frozen=True)
class SourcedSeries:
    source_id: SourceId
    hourly: HourlySeries
    observed_at: datetime | None = None
    fetched_at: datetime | None = None
    missing_status: ReadingStatus = ReadingStatus.UNAVAILABLE
    """The status of an hour without a value."""
    direction_type: DirectionType | None = None

    def has_value_at(self, now: datetime) -> bool:
        return self.hourly.get_value(get_hour_index(now)) is not None

    def is_recent(self, now: datetime) -> bool:
        return self.observed_at is not None and now - self.observed_at <= MODEL_STALE_AGE

    def is_current(self, now: datetime) -> bool:
        return self.is_recent(now) and self.has_value_at(now)

    def describe(self, hours: range) -> Provenance:
        has_value = any(self.hourly.get_value(hour) is not None for hour in hours)
        return Provenance(
            status=ReadingStatus.AVAILABLE if has_value else self.missing_status,
            kind=ReadingKind.MODELED,
            source=SOURCE_NAMES[self.source_id],
            source_id=self.source_id,
            is_satellite_estimate=self.source_id in (SourceId.GLSEA, SourceId.MUR),
            observed_at=self.observed_at if has_value else None,
            fetched_at=self.fetched_at if has_value else None,
        )


def create_empty_series(source_id: SourceId, status: ReadingStatus) -> SourcedSeries:
    return SourcedSeries(source_id, HourlySeries(), missing_status=status)


def list_model_series(
    forecast: ModelForecast, metric: Metric
) -> list[tuple[HourlySeries, DirectionType | None]]:
    """The series of `forecast` that can answer `metric`, in order of preference."""
    hourly = forecast.series.get(metric, HourlySeries())
    if metric == Metric.SWELL_DIR:
        return [(hourly, DirectionType.SWELL), (forecast.wave_direction, DirectionType.WAVE)]
    return [(hourly, None)]


def select_series(candidates: list[SourcedSeries], now: datetime) -> SourcedSeries:
    """Take the first of the most useful `candidates`. If any of them failed, so did its missing hours."""
    best = max(
        candidates, key=lambda each: (each.is_current(now), each.has_value_at(now), bool(each.hourly.values))
    )
    statuses = {candidate.missing_status for candidate in candidates}
    status = next((each for each in INCOMPLETE_STATUSES if each in statuses), ReadingStatus.UNAVAILABLE)
    return replace(best, missing_status=status)
