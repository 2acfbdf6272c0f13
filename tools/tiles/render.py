"""Draws one tile as palette indexes."""

from collections.abc import Sequence

import numpy as np
import shapely
from PIL import Image, ImageDraw, ImageFont
from shapely.geometry.base import BaseGeometry

from tiles import palette
from tiles.grid import TILE_SIZE, Tile, project_to_pixels
from tiles.labels import Label
from tiles.png import Pixels

SUPERSAMPLING_FACTOR = 3
BORDER_WIDTH = 4


def project_to_canvas(geometry: BaseGeometry, tile: Tile) -> list[float]:
    pixels = project_to_pixels(shapely.get_coordinates(geometry), tile.zoom)
    pixels = (pixels - np.array([tile.x, tile.y]) * TILE_SIZE) * SUPERSAMPLING_FACTOR
    return list(shapely.get_coordinates(shapely.LineString(pixels).simplify(0.7)).ravel().tolist())


def create_canvas() -> Image.Image:
    return Image.new("L", (TILE_SIZE * SUPERSAMPLING_FACTOR,) * 2)


def draw_land(land: Sequence[shapely.Polygon], tile: Tile) -> Pixels:
    """Each pixel is sea or land, by the majority of its samples."""
    canvas = create_canvas()
    draw = ImageDraw.Draw(canvas)
    # Outer polygons come first, so that an island is drawn after the lake that contains it.
    for polygon in sorted(land, key=lambda polygon: -polygon.envelope.area):
        for ring in (polygon.exterior, *polygon.interiors):
            points = project_to_canvas(ring, tile)
            draw.polygon(points, fill=palette.LAND_INDEX if ring == polygon.exterior else palette.SEA_INDEX)
    return np.array(canvas.reduce(SUPERSAMPLING_FACTOR))


def draw_borders(pixels: Pixels, borders: Sequence[BaseGeometry], tile: Tile) -> None:
    canvas = create_canvas()
    draw = ImageDraw.Draw(canvas)
    for border in borders:
        draw.line(project_to_canvas(border, tile), fill=1, width=BORDER_WIDTH)
    is_border = np.array(canvas.reduce(SUPERSAMPLING_FACTOR), bool)
    pixels[is_border & (pixels == palette.LAND_INDEX)] = palette.BORDER_INDEX


def draw_labels(pixels: Pixels, labels: Sequence[Label], tile: Tile, font: ImageFont.FreeTypeFont) -> None:
    canvas = Image.new("L", (TILE_SIZE, TILE_SIZE))
    draw = ImageDraw.Draw(canvas)
    for text, (left, top, right, bottom) in labels:
        center = ((left + right) / 2 - tile.x * TILE_SIZE, (top + bottom) / 2 - tile.y * TILE_SIZE)
        draw.text(center, text, fill=255, font=font, anchor="mm")
    coverage = np.array(canvas) / 255
    pixels[coverage > 0.25] = palette.BORDER_INDEX
    pixels[coverage > 0.7] = palette.TEXT_INDEX
