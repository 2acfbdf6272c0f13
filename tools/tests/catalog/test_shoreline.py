from hypothesis import given
from hypothesis import strategies as st
from shapely import affinity, box

from catalog.geo import Position, get_angle_between
from catalog.shoreline import Shoreline

BAY_SIDE_OF_ISLAND = Position(-74.0045, 40.0)


@given(st.integers(0, 359))
def test_normal_points_to_the_water_on_a_coast_of_any_orientation(bearing_deg):
    water = affinity.rotate(box(-0.5, 0, 0.5, 0.5), -bearing_deg, origin=(0, 0))

    shore = Shoreline([water]).find_shore(Position(0, 0), prefer_open_water=False)

    assert get_angle_between(shore.normal_deg, bearing_deg) <= 1


def test_point_inside_a_barrier_island_faces_the_ocean(shoreline):
    assert shoreline.find_shore(BAY_SIDE_OF_ISLAND, prefer_open_water=True).normal_deg == 90


def test_beach_named_for_the_bay_faces_the_bay(create_test_site):
    assert create_test_site("Alder Bayside Beach", lon=BAY_SIDE_OF_ISLAND.lon).shore.normal_deg == 270


def test_inland_point_has_no_shore(shoreline):
    assert shoreline.find_shore(Position(-74.1, 40.0), prefer_open_water=True) is None
