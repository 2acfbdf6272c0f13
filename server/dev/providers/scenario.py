"""What the controls have changed about the simulated world."""

from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta

from pydantic import AwareDatetime, ConfigDict

from dev.providers.simulation import SimulatedHour, simulate_hour
from seaward.catalog import Beach
from seaward.conditions.primary_model import get_forecast_point
from seaward.geo import Point
from seaward.providers.hourly import get_hour_index
from seaward.schemas import ApiModel


class ForecastOverride(ApiModel):
    """Values for the hours in `[start, end)`. An omitted value stays simulated; null makes it unknown."""

    model_config = ConfigDict(extra="forbid")

    start: AwareDatetime | None = None
    end: AwareDatetime | None = None
    wave_height_ft: float | None = None
    wave_period_s: float | None = None
    swell_direction_deg: float | None = None
    wind_mph: float | None = None
    gust_mph: float | None = None
    wind_direction_deg: float | None = None
    water_temp_f: float | None = None
    air_temp_f: float | None = None
    rain_chance_pct: float | None = None
    thunder: bool | None = None

    def covers_hour(self, hour: int) -> bool:
        has_started = self.start is None or get_hour_index(self.start) <= hour
        return has_started and (self.end is None or hour < get_hour_index(self.end))


class BuoyOverride(ApiModel):
    model_config = ConfigDict(extra="forbid")

    age_minutes: float | None
    """Null makes the station silent."""
    water_temp_c: float | None = 18
    wave_height_m: float | None = 0.8


@dataclass(frozen=True)
class StationRow:
    time: datetime
    water_temp_c: float | None
    wave_height_m: float | None


@dataclass
class Scenario:
    forecast_overrides: dict[Point, list[ForecastOverride]] = field(default_factory=dict)
    station_rows: dict[str, list[StationRow]] = field(default_factory=dict)
    failed_tide_days: dict[str, dict[date, Beach]] = field(default_factory=dict)
    model_age: timedelta | None = None

    def override_forecast(self, beach: Beach, overrides: list[ForecastOverride]) -> None:
        """Where `overrides` overlap, the later one wins."""
        self.forecast_overrides[get_forecast_point(beach)] = overrides

    def override_station(self, station_id: str, override: BuoyOverride, now: datetime) -> None:
        self.station_rows[station_id] = []
        if override.age_minutes is not None:
            time = now - timedelta(minutes=override.age_minutes)
            self.station_rows[station_id] = [StationRow(time, override.water_temp_c, override.wave_height_m)]

    def fail_tide_day(self, beach: Beach, day: date) -> None:
        self.failed_tide_days.setdefault(str(beach.tide_station_id), {})[day] = beach

    def restore_tides(self, beach: Beach) -> None:
        self.failed_tide_days.pop(str(beach.tide_station_id), None)

    def list_hours(self, beach: Beach, hours: range) -> list[SimulatedHour]:
        values = [simulate_hour(beach, hour) for hour in hours]
        for override in self.forecast_overrides.get(get_forecast_point(beach), []):
            changes = override.model_dump(by_alias=False, exclude_unset=True, exclude={"start", "end"})
            values = [
                replace(value, **changes) if override.covers_hour(hour) else value
                for hour, value in zip(hours, values, strict=True)
            ]
        return values
