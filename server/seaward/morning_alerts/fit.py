"""The fit and window rules. The app has the same rules, and tests/fit_cases.json tests both."""

from collections.abc import Sequence
from enum import StrEnum
from itertools import groupby

from seaward.conditions.schemas import PlanningHour, WindRelation
from seaward.preferences.schemas import Limits

MIN_WINDOW_HOUR_COUNT = 2


class Fit(StrEnum):
    FIT = "fit"
    NO_FIT = "no_fit"
    UNKNOWN = "unknown"


def evaluate_fit(hour: PlanningHour, limits: Limits) -> Fit:
    if hour.wave_height_ft is None or hour.wind_mph is None or hour.gust_mph is None:
        return Fit.UNKNOWN
    if hour.wind_relation is None and (limits.avoid_onshore or limits.avoid_offshore):
        return Fit.UNKNOWN
    exceeds_limit = (
        hour.wave_height_ft > limits.max_wave_ft
        or hour.wind_mph > limits.max_wind_mph
        or hour.gust_mph > limits.max_gust_mph
        or (limits.avoid_onshore and hour.wind_relation == WindRelation.ONSHORE)
        or (limits.avoid_offshore and hour.wind_relation == WindRelation.OFFSHORE)
    )
    return Fit.NO_FIT if exceeds_limit else Fit.FIT


def find_windows(fits: Sequence[Fit]) -> list[slice]:
    """The index ranges of every maximal run of at least two fit hours. `fits` is of consecutive hours."""
    windows = []
    start = 0
    for fit, run in groupby(fits):
        hour_count = len(list(run))
        if fit == Fit.FIT and hour_count >= MIN_WINDOW_HOUR_COUNT:
            windows.append(slice(start, start + hour_count))
        start += hour_count
    return windows
