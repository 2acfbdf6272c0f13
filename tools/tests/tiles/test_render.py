import io

import numpy as np
import pytest
from PIL import Image, ImageColor
from shapely import LineString, box

from tiles.grid import TILE_SIZE, Tile
from tiles.palette import BORDER_INDEX, COLOR_SCHEMES, LAND_INDEX, SEA_INDEX, build_palette
from tiles.png import decode_body, encode_body, encode_header
from tiles.render import draw_borders, draw_land

WORLD_TILE = Tile(0, 0, 0)
WESTERN_HEMISPHERE = box(-180, -85, 0, 85)
EQUATOR_ROW = TILE_SIZE // 2


def test_island_in_a_lake_is_drawn_as_land():
    land_with_lake = box(-90, -60, 90, 60).difference(box(-45, -30, 45, 30))

    pixels = draw_land([box(-10, -10, 10, 10), land_with_lake], WORLD_TILE)

    assert pixels[EQUATOR_ROW, [256, 296, 356]].tolist() == [LAND_INDEX, SEA_INDEX, LAND_INDEX]


def test_border_is_drawn_on_land_only():
    pixels = draw_land([WESTERN_HEMISPHERE], WORLD_TILE)

    draw_borders(pixels, [LineString([(-170, 0), (170, 0)])], WORLD_TILE)

    assert pixels[EQUATOR_ROW, 100] == BORDER_INDEX
    assert pixels[EQUATOR_ROW, 400] == SEA_INDEX


@pytest.mark.parametrize("colors", COLOR_SCHEMES.values())
def test_one_body_decodes_in_the_colors_of_each_header(colors):
    body = encode_body(draw_land([WESTERN_HEMISPHERE], WORLD_TILE))

    image = Image.open(io.BytesIO(encode_header(build_palette(colors)) + body)).convert("RGB")

    assert image.getpixel((100, EQUATOR_ROW)) == ImageColor.getrgb(colors.land)
    assert image.getpixel((400, EQUATOR_ROW)) == ImageColor.getrgb(colors.sea)


def test_encoding_keeps_every_pixel():
    pixels = np.random.default_rng(1).integers(0, 4, (TILE_SIZE, TILE_SIZE), np.uint8)

    assert (decode_body(encode_body(pixels)) == pixels).all()
