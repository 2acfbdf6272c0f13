"""The text of an alert. Numbers are rounded as the app rounds them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from seaward.conditions.schemas import ForecastHour
from seaward.notices.schemas import BeachNoticeSummaries
from seaward.notices.window_warnings import list_window_warnings
from seaward.preferences.schemas import UnitSettings
from seaward.units import KM_PER_MILE, METERS_PER_FOOT


def build_alert_body(
    window: Sequence[ForecastHour], notices: BeachNoticeSummaries, zone: ZoneInfo, units: UnitSettings
) -> str:
    """Warnings precede the conditions, because a lock screen truncates the end."""
    start, end = window[0].time, window[-1].time + timedelta(hours=1)
    sentences = [
        f"{_format_hour_range(start.astimezone(zone), end.astimezone(zone))} fits your limits",
        *list_window_warnings(notices, start, end),
    ]
    if any(hour.thunder for hour in window):
        sentences.append("Thunderstorms forecast")
    if not notices.checks.is_complete:
        sentences.append("Official notices could not be checked")
    sentences += [_format_conditions(window, units), "Check lifeguards, flags and official notices"]
    return " ".join(f"{sentence}." for sentence in sentences)


def _format_hour_range(start: datetime, end: datetime) -> str:
    """Such as "Saturday 6–11 AM HST". A phone that was off can receive the text on a later day."""
    start_hour, start_period = _split_clock_hour(start)
    end_hour, end_period = _split_clock_hour(end)
    start_label = start_hour if start_period == end_period else f"{start_hour} {start_period}"
    return f"{start:%A} {start_label}–{end_hour} {end_period} {start:%Z}"


def _split_clock_hour(time: datetime) -> tuple[str, str]:
    return str(time.hour % 12 or 12), "AM" if time.hour < 12 else "PM"


def _format_conditions(window: Sequence[ForecastHour], units: UnitSettings) -> str:
    wave_ft = max(hour.wave_height_ft for hour in window if hour.wave_height_ft is not None)
    wind_mph = max(hour.wind_mph for hour in window if hour.wind_mph is not None)
    if units.length_unit == "feet":
        wave, wind = f"{_round_half_up(wave_ft, 1)} ft", f"{_round_half_up(wind_mph, 0)} mph"
    else:
        wave = f"{_round_half_up(wave_ft * METERS_PER_FOOT, 1)} m"
        wind = f"{_round_half_up(wind_mph * KM_PER_MILE, 0)} km/h"
    text = f"Forecast: offshore waves up to {wave}, wind up to {wind}"
    water_temp_f = window[0].water_temp_f
    return text if water_temp_f is None else f"{text}, water {_format_temperature(water_temp_f, units)}"


def _format_temperature(fahrenheit: float, units: UnitSettings) -> str:
    if units.temperature_unit == "fahrenheit":
        return f"{_round_half_up(fahrenheit, 0)}°F"
    # int() drops the sign of a negative zero.
    return f"{int(_round_half_up((fahrenheit - 32) * 5 / 9, 0))}°C"


def _round_half_up(value: float, decimals: int) -> Decimal:
    """Equals JavaScript's toFixed. Python's own formatting rounds 72.5 to 72."""
    return Decimal(value).quantize(Decimal(10) ** -decimals, ROUND_HALF_UP)
