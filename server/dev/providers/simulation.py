"""Plausible, smooth and repeatable weather for any beach and hour. None of it is real data."""

import math
from dataclasses import dataclass
from functools import cache

from seaward.catalog import Beach, load_beaches
from seaward.conditions.primary_model import get_forecast_point
from seaward.geo import Point

HOURS_PER_YEAR = 8766
WARMEST_HOUR_OF_YEAR = 5300
TROPIC_LATITUDE = 23.5


@dataclass(frozen=True)
class SimulatedHour:
    wave_height_ft: float | None
    wave_period_s: float | None
    swell_direction_deg: float | None
    wind_mph: float | None
    gust_mph: float | None
    wind_direction_deg: float | None
    water_temp_f: float | None
    air_temp_f: float | None
    rain_chance_pct: float | None
    thunder: bool | None


@cache
def _index_beaches_by_forecast_point() -> dict[Point, Beach]:
    return {get_forecast_point(beach): beach for beach in load_beaches().values()}


def find_nearest_beach(point: Point) -> Beach:
    beaches = _index_beaches_by_forecast_point()
    return beaches.get(point) or beaches[min(beaches, key=lambda each: math.dist(each, point))]


def oscillate(hour: float, period_hours: float, phase: float = 0) -> float:
    return math.sin(math.tau * hour / period_hours + phase)


def simulate_water_temp_f(point: Point, hour: float) -> float:
    season = math.cos(math.tau * (hour - WARMEST_HOUR_OF_YEAR) / HOURS_PER_YEAR) * math.copysign(1, point.lat)
    degrees_north = abs(point.lat) - TROPIC_LATITUDE
    if degrees_north < 0:
        mean, amplitude = 79.0, 2.5
    elif point.lon < -110:
        mean, amplitude = 68 - 0.68 * degrees_north, 4.5
    else:
        mean, amplitude = 82 - 1.55 * degrees_north, min(18, 4 + 0.9 * degrees_north)
    return max(33, mean + amplitude * season) + 0.6 * oscillate(hour, 130, point.lon)


def simulate_hour(beach: Beach, hour: int) -> SimulatedHour:
    """Passing swells and fronts, plus a sea breeze that peaks in the afternoon."""
    phase = beach.lat * 1.7 + beach.lon * 0.9
    solar_hour = hour + beach.lon / 15
    afternoon = oscillate(solar_hour - 9, 24)
    front = max(0, oscillate(hour, 101, phase)) ** 2
    sea_breeze = max(0, afternoon) ** 2
    exposure = 1 + 0.2 * math.sin(beach.lat * 37 + beach.lon * 23)

    swell = (1 + oscillate(hour - 8, 101, phase)) / 2
    base_height_ft = 0.7 if beach.kind == "great_lake" else 1.4
    wave_height_ft = (base_height_ft + 2.1 * swell**2 + 0.3 * sea_breeze) * exposure
    wind_mph = 5 + 9 * sea_breeze + 6 * front + 1.2 * oscillate(hour, 17, phase)
    water_temp_f = simulate_water_temp_f(Point(beach.lat, beach.lon), hour)
    rain_chance_pct = 3 + 70 * front**3
    return SimulatedHour(
        wave_height_ft=wave_height_ft + 0.2 * oscillate(hour, 31, phase),
        wave_period_s=3 + 2 * swell if beach.kind == "great_lake" else 7 + 4 * swell,
        swell_direction_deg=(beach.shore_normal_deg + 25 * oscillate(hour, 150, phase)) % 360,
        wind_mph=wind_mph,
        gust_mph=wind_mph * 1.35 + 1.5,
        wind_direction_deg=(beach.shore_normal_deg + 85 - 80 * afternoon + 20 * front) % 360,
        water_temp_f=water_temp_f,
        air_temp_f=water_temp_f + (water_temp_f - 60) * 0.2 + 5 * afternoon - 3 * front,
        rain_chance_pct=rain_chance_pct,
        thunder=rain_chance_pct > 65 and afternoon > 0.7 and water_temp_f > 70,
    )
