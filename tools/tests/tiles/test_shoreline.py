import shapely
from shapely import Point, box

from tiles.grid import Bounds
from tiles.shoreline import correct_land, remove_specks

BOUNDS = Bounds(0, 0, 1, 1)
COASTAL_WATER = box(0.5, 0, 0.9, 1)


def test_land_that_overlaps_coastal_water_becomes_water():
    assert not correct_land(box(0, 0, 0.505, 1), COASTAL_WATER, BOUNDS).contains(Point(0.502, 0.5))


def test_narrow_gap_between_land_and_coastal_water_becomes_land():
    assert correct_land(box(0, 0, 0.495, 1), COASTAL_WATER, BOUNDS).contains(Point(0.498, 0.5))


def test_open_sea_beyond_coastal_water_stays_water():
    assert not correct_land(box(0, 0, 0.5, 1), COASTAL_WATER, BOUNDS).contains(Point(0.901, 0.5))


def test_offshore_gap_in_coastal_water_stays_water():
    coastal_water = COASTAL_WATER.difference(box(0.7, 0.4, 0.702, 0.6))

    assert not correct_land(box(0, 0, 0.5, 1), coastal_water, BOUNDS).contains(Point(0.701, 0.5))


def test_narrow_inland_lake_stays_water():
    land = box(0, 0, 0.5, 1).difference(box(0.2, 0.2, 0.203, 0.8))

    assert not correct_land(land, COASTAL_WATER, BOUNDS).contains(Point(0.201, 0.5))


def test_island_that_coastal_water_omits_stays_land():
    land = shapely.union(box(0, 0, 0.5, 1), box(0.7, 0.5, 0.71, 0.51))

    assert correct_land(land, COASTAL_WATER, BOUNDS).contains(Point(0.705, 0.505))


def test_small_displaced_island_takes_its_outline_from_coastal_water():
    coastal_water = COASTAL_WATER.difference(box(0.7, 0.5, 0.75, 0.55))

    land = correct_land(box(0.67, 0.5, 0.72, 0.55), coastal_water, BOUNDS)

    assert land.contains(Point(0.745, 0.525))
    assert not land.contains(Point(0.68, 0.525))


def test_small_island_shows_only_at_a_close_zoom():
    island = box(0, 0, 0.002, 0.002)

    assert remove_specks([island], 8) == []
    assert remove_specks([island], 12) == [island]
