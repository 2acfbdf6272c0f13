from datetime import datetime
from enum import StrEnum

from seaward.schemas import ApiModel
from seaward.units import Metric


class ReadingKind(StrEnum):
    MODELED = "modeled"
    PREDICTED = "predicted"
    OBSERVED = "observed"


class ReadingStatus(StrEnum):
    """`unavailable`: no source has a value. `failed`: a retry may help. `pending`: ask again shortly."""

    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"
    FAILED = "failed"
    PENDING = "pending"


class SourceId(StrEnum):
    OPEN_METEO = "open_meteo"
    NWS = "nws"
    NDBC = "ndbc"
    GLSEA = "glsea"
    MUR = "mur"


class DirectionType(StrEnum):
    SWELL = "swell"
    WAVE = "wave"


class WindRelation(StrEnum):
    ONSHORE = "onshore"
    CROSS = "cross"
    OFFSHORE = "offshore"


class BuoyStatus(StrEnum):
    REPORTED = "reported"
    NONE_TODAY = "none_today"
    FAILED = "failed"


class Provenance(ApiModel):
    status: ReadingStatus
    kind: ReadingKind
    source: str
    """A name to display. Without a value it names the source that was expected to have one."""
    source_id: SourceId
    is_satellite_estimate: bool
    observed_at: datetime | None
    """When the value was measured, or when its model run became available. Null without a value."""
    fetched_at: datetime | None


class ReadingStation(ApiModel):
    id: str
    name: str
    distance_mi: float


class Reading(Provenance):
    beach_id: str
    metric: Metric
    value: float | None
    """Null unless `status` is `available`. For `thunder`, 1 means that a thunderstorm is forecast."""
    unit: str
    station: ReadingStation | None
    """Set for an observed value."""
    direction_type: DirectionType | None
    """Set for a `swell_dir` value: `wave` is the direction of the combined sea."""


class BuoyReport(ApiModel):
    buoy_id: str
    name: str
    distance_mi: float
    time: datetime
    water_temp_c: float | None
    wave_height_m: float | None
    source: str


class Conditions(ApiModel):
    beach_id: str
    readings: list[Reading]
    """One per metric."""
    wind_relation: WindRelation | None
    buoy: BuoyReport | None
    buoy_status: BuoyStatus


class PlanningHour(ApiModel):
    """The hour from `time` to one hour later, with the values that decide whether it fits."""

    time: datetime
    wave_height_ft: float | None
    wind_mph: float | None
    gust_mph: float | None
    wind_relation: WindRelation | None
    thunder: bool | None


class ForecastHour(PlanningHour):
    wave_period_s: float | None
    wind_direction_deg: float | None
    water_temp_f: float | None
    air_temp_f: float | None
    rain_chance_pct: float | None


class PlanningSeries(ApiModel):
    wave_height: Provenance
    wind_speed: Provenance
    wind_gust: Provenance
    wind_direction: Provenance
    thunder: Provenance


class ForecastSeries(PlanningSeries):
    wave_period: Provenance
    water_temp: Provenance
    air_temp: Provenance
    rain_chance: Provenance


class Forecast(ApiModel):
    beach_id: str
    hours: list[ForecastHour]
    """Every hour of seven local days, from today's midnight."""
    series: ForecastSeries
