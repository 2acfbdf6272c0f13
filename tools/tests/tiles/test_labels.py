import numpy as np
from PIL import ImageFont
from shapely import Point, box

from tiles.coverage import COAST_MAX_ZOOM, plan_coast_tiles
from tiles.grid import Bounds, Tile, project_to_pixels
from tiles.labels import FONT_SIZE, MARKER_RADIUS, Label, Town, layout_labels

FONT = ImageFont.load_default(FONT_SIZE)
CITY = Town("City", 0.05, -0.05, 500_000)
SUBURB = Town("Suburb", 0.06, -0.05, 20_000)


def get_labels(towns, zoom, beach=(90, 0)):
    tile_with_towns = Tile(zoom, 2 ** (zoom - 1), 2 ** (zoom - 1))
    return layout_labels(towns, np.array([beach]), zoom, {tile_with_towns}, FONT)


def list_label_texts(towns, zoom):
    return [label.text for label in get_labels(towns, zoom)]


def test_label_moves_clear_of_a_beach_marker():
    beach = (CITY.longitude, CITY.latitude)
    [beach_pixel] = project_to_pixels(np.array([beach]), 10)

    [label] = get_labels([CITY], 10, beach)

    assert box(*label.pixel_bounds).distance(Point(beach_pixel)) > MARKER_RADIUS


def test_label_moves_to_the_side_that_faces_away_from_the_beach():
    [(city_x, _)] = project_to_pixels(np.array([(CITY.longitude, CITY.latitude)]), 10)

    [label] = get_labels([CITY], 10, beach=(CITY.longitude - 0.005, CITY.latitude))

    assert label.pixel_bounds.min_x > city_x


def test_larger_town_wins_a_collision():
    assert list_label_texts([SUBURB, CITY], 10) == ["City"]


def test_small_town_is_labeled_only_at_a_close_zoom():
    assert list_label_texts([SUBURB], 5) == []
    assert list_label_texts([SUBURB], 10) == ["Suburb"]


def test_town_outside_the_tiles_is_not_labeled():
    assert list_label_texts([CITY._replace(longitude=40)], 10) == []


def test_label_across_a_tile_edge_is_drawn_on_both_tiles():
    label = Label("City", Bounds(480, 100, 540, 140))

    tile_labels = plan_coast_tiles(set(), {COAST_MAX_ZOOM: [label]})

    assert tile_labels == {Tile(COAST_MAX_ZOOM, 0, 0): [label], Tile(COAST_MAX_ZOOM, 1, 0): [label]}


def test_label_gets_a_child_tile_so_that_it_is_never_magnified():
    label = Label("City", Bounds(300, 100, 360, 140))

    assert plan_coast_tiles(set(), {8: [label]}) == {Tile(8, 0, 0): [label], Tile(9, 1, 0): []}
