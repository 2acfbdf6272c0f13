"""The metrics that the API reports, and the conversion of provider values into their units."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import StrEnum

METERS_PER_FOOT = 0.3048
METERS_PER_SECOND_PER_MPH = 0.44704
KM_PER_MILE = 1.609344


class Metric(StrEnum):
    WATER_TEMP = "water_temp"
    WAVE_HEIGHT = "wave_height"
    WAVE_PERIOD = "wave_period"
    SWELL_DIR = "swell_dir"
    WIND_SPEED = "wind_speed"
    WIND_GUST = "wind_gust"
    WIND_DIR = "wind_dir"
    AIR_TEMP = "air_temp"
    RAIN_CHANCE = "rain_chance"
    THUNDER = "thunder"


@dataclass(frozen=True)
class Quantity:
    unit: str
    decimals: int
    minimum: float
    maximum: float
    converters: Mapping[str, Callable[[float], float]]
    """From each provider's name for a unit to `unit`."""

    def convert(self, value: float | None, source_unit: str | None) -> float | None:
        """Convert and round `value`. Return None for an unknown unit or a physically implausible value."""
        converter = self.converters.get(source_unit or "")
        if value is None or converter is None:
            return None
        converted = round(converter(value), self.decimals) + 0.0  # Adding 0.0 turns -0.0 into 0.0.
        return converted if self.minimum <= converted <= self.maximum else None


def _convert_celsius(celsius: float) -> float:
    return celsius * 1.8 + 32


_TEMPERATURE_CONVERTERS: dict[str, Callable[[float], float]] = {
    "°F": float,
    **dict.fromkeys(("°C", "degC", "degree_C", "wmoUnit:degC"), _convert_celsius),
}
_HEIGHT_CONVERTERS: dict[str, Callable[[float], float]] = {
    "ft": float,
    **dict.fromkeys(("m", "wmoUnit:m"), lambda meters: meters / METERS_PER_FOOT),
}
_SPEED_CONVERTERS: dict[str, Callable[[float], float]] = {
    "mp/h": float,
    "m/s": lambda speed: speed / METERS_PER_SECOND_PER_MPH,
    **dict.fromkeys(("km/h", "wmoUnit:km_h-1"), lambda speed: speed / KM_PER_MILE),
}

WATER_TEMPERATURE = Quantity("°F", 1, 25, 110, _TEMPERATURE_CONVERTERS)
AIR_TEMPERATURE = Quantity("°F", 1, -80, 135, _TEMPERATURE_CONVERTERS)
HEIGHT = Quantity("ft", 1, 0, 100, _HEIGHT_CONVERTERS)
PERIOD = Quantity("s", 1, 0.1, 40, dict.fromkeys(("s", "nwsUnit:s"), float))
SPEED = Quantity("mph", 0, 0, 250, _SPEED_CONVERTERS)
DIRECTION = Quantity("deg", 0, 0, 360, dict.fromkeys(("°", "wmoUnit:degree_(angle)"), float))
PERCENTAGE = Quantity("%", 0, 0, 100, dict.fromkeys(("%", "wmoUnit:percent"), float))

METRIC_UNITS = {
    Metric.WATER_TEMP: WATER_TEMPERATURE.unit,
    Metric.WAVE_HEIGHT: HEIGHT.unit,
    Metric.WAVE_PERIOD: PERIOD.unit,
    Metric.SWELL_DIR: DIRECTION.unit,
    Metric.WIND_SPEED: SPEED.unit,
    Metric.WIND_GUST: SPEED.unit,
    Metric.WIND_DIR: DIRECTION.unit,
    Metric.AIR_TEMP: AIR_TEMPERATURE.unit,
    Metric.RAIN_CHANCE: PERCENTAGE.unit,
    Metric.THUNDER: "boolean",
}
