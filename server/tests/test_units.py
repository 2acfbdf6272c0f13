import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward import units
from seaward.geo import Point, measure_distance_mi, move_seaward
from tests.stand_ins import OCEAN_BEACH


@pytest.mark.parametrize(
    ("quantity", "value", "unit", "expected"),
    [
        (units.HEIGHT, 0.9144, "wmoUnit:m", 3.0),
        (units.HEIGHT, 0, "m", 0),
        (units.HEIGHT, None, "m", None),
        (units.HEIGHT, -1, "m", None),
        (units.SPEED, 10, "m/s", 22),
        (units.SPEED, 10, "furlongs", None),
        (units.WATER_TEMPERATURE, -1.8, "°C", 28.8),
        (units.WATER_TEMPERATURE, 290, "°C", None),
    ],
)
def test_a_value_is_converted_or_unknown(quantity, value, unit, expected):
    assert quantity.convert(value, unit) == expected


@given(st.floats())
def test_any_number_converts_to_a_finite_value_or_to_unknown(value):
    converted = units.SPEED.convert(value, "m/s")

    assert converted is None or math.isfinite(converted)


@given(st.integers(0, 359))
def test_a_seaward_point_lies_at_the_requested_distance(shore_normal_deg):
    beach = OCEAN_BEACH.model_copy(update={"shore_normal_deg": shore_normal_deg})

    point = move_seaward(beach, units.KM_PER_MILE)

    assert measure_distance_mi(Point(beach.lat, beach.lon), point) == pytest.approx(1, abs=0.001)


def test_the_seaward_point_of_a_south_facing_beach_lies_to_the_south():
    assert move_seaward(OCEAN_BEACH.model_copy(update={"shore_normal_deg": 180}), 3).lat < OCEAN_BEACH.lat
