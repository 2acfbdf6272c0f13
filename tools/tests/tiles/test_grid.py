import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from tiles.grid import TILE_SIZE, Bounds, Tile, list_intersecting_tiles, project_to_pixels


@settings(derandomize=True, deadline=None)
@given(st.floats(-179.9, 179.9), st.floats(-85, 85), st.integers(0, 12))
def test_coordinate_lies_in_the_tile_that_it_projects_to(longitude, latitude, zoom):
    [(x, y)] = project_to_pixels(np.array([(longitude, latitude)]), zoom)
    [tile] = list_intersecting_tiles(Bounds(x, y, x, y), zoom)

    west, south, east, north = tile.get_bounds().expand(1e-9)

    assert west <= longitude <= east
    assert south <= latitude <= north


def test_tile_columns_wrap_at_the_antimeridian():
    assert set(list_intersecting_tiles(Bounds(-10, 0, 10, 10), 3)) == {Tile(3, 7, 0), Tile(3, 0, 0)}


def test_tile_rows_end_at_the_poles():
    assert list(list_intersecting_tiles(Bounds(0, -TILE_SIZE, 10, 3 * TILE_SIZE), 0)) == [Tile(0, 0, 0)]
