"""Converts simulated values into the providers' metric units."""

from seaward.units import KM_PER_MILE, METERS_PER_FOOT, METERS_PER_SECOND_PER_MPH


def convert_to_meters(feet: float | None) -> float | None:
    return None if feet is None else round(feet * METERS_PER_FOOT, 2)


def convert_to_meters_per_second(mph: float | None) -> float | None:
    return None if mph is None else round(mph * METERS_PER_SECOND_PER_MPH, 2)


def convert_to_km_per_hour(mph: float | None) -> float | None:
    return None if mph is None else round(mph * KM_PER_MILE, 2)


def convert_to_celsius(fahrenheit: float | None) -> float | None:
    return None if fahrenheit is None else round((fahrenheit - 32) / 1.8, 2)


def round_optional(value: float | None, decimals: int | None = None) -> float | None:
    return None if value is None else round(value, decimals)
