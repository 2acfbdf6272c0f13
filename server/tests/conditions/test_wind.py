import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward.conditions.wind import classify_wind

bearings = st.integers(0, 360)


@pytest.mark.parametrize(
    ("direction_deg", "normal_deg", "expected"),
    [
        (270, 270, "onshore"),
        (315, 270, "onshore"),
        (316, 270, "cross"),
        (44, 270, "cross"),
        (45, 270, "offshore"),
        (90, 270, "offshore"),
        (360, 10, "onshore"),
        (None, 270, None),
    ],
)
def test_wind_is_classified_by_its_angle_to_the_shore_normal(direction_deg, normal_deg, expected):
    assert classify_wind(direction_deg, normal_deg) == expected


@given(normal_deg=bearings, angle_deg=bearings)
def test_only_the_size_of_the_angle_matters(normal_deg, angle_deg):
    assert classify_wind((normal_deg - angle_deg) % 360, normal_deg) == classify_wind(angle_deg, 0)
