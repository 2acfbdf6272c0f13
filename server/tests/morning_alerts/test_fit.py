import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward.conditions.schemas import PlanningHour
from seaward.morning_alerts.fit import Fit, evaluate_fit, find_windows
from seaward.preferences.schemas import Limits

CASES = json.loads((Path(__file__).parents[1] / "fit_cases.json").read_text())


def evaluate_case(hour, limits):
    return evaluate_fit(
        PlanningHour.model_validate(CASES["baseHour"] | hour | {"time": "2026-07-15T16:00:00Z"}),
        Limits.model_validate(CASES["baseLimits"] | limits),
    )


@pytest.mark.parametrize("case", CASES["fitCases"], ids=lambda case: case["name"])
def test_an_hour_fits_as_in_the_app(case):
    assert evaluate_case(case["hour"], case["limits"]) == case["expectedFit"]


@pytest.mark.parametrize("case", CASES["windowCases"], ids=lambda case: case["name"])
def test_windows_are_found_as_in_the_app(case):
    fits = [evaluate_case({"waveHeightFt": height}, {}) for height in case["waveHeightsFt"]]

    assert [[window.start, window.stop] for window in find_windows(fits)] == case["expectedWindows"]


@given(st.lists(st.sampled_from(Fit), max_size=12))
def test_windows_cover_exactly_the_fit_hours_with_a_fit_neighbor(fits):
    fit_indexes = {index for index, fit in enumerate(fits) if fit == Fit.FIT}

    covered_indexes = {index for window in find_windows(fits) for index in range(window.start, window.stop)}

    assert covered_indexes == {index for index in fit_indexes if {index - 1, index + 1} & fit_indexes}
