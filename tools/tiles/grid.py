"""The Web Mercator tile grid."""

import math
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

# Pixels. The map draws a tile 256 pt wide, so these are 2x images.
TILE_SIZE = 512
MAX_LATITUDE = 85.06

Coordinates = NDArray[np.float64]


class Bounds(NamedTuple):
    """West, south, east and north in degrees, or left, top, right and bottom in pixels."""

    min_x: float
    min_y: float
    max_x: float
    max_y: float

    def expand(self, margin: float) -> "Bounds":
        return Bounds(self.min_x - margin, self.min_y - margin, self.max_x + margin, self.max_y + margin)

    def scale(self, factor: float) -> "Bounds":
        return Bounds(*(edge * factor for edge in self))


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    def get_ancestor(self, zoom: int) -> "Tile":
        level_count = self.zoom - zoom
        return Tile(zoom, self.x >> level_count, self.y >> level_count)

    def get_bounds(self) -> Bounds:
        tile_count = 2**self.zoom
        west, east = (x / tile_count * 360 - 180 for x in (self.x, self.x + 1))
        north, south = (
            math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * y / tile_count))))
            for y in (self.y, self.y + 1)
        )
        return Bounds(west, south, east, north)


def project_to_pixels(coordinates: Coordinates, zoom: int) -> Coordinates:
    """Converts (longitude, latitude) rows to (x, y) pixels from the world's top left corner."""
    latitudes = np.radians(coordinates[:, 1].clip(-MAX_LATITUDE, MAX_LATITUDE))
    x = (coordinates[:, 0] + 180) / 360
    y = (1 - np.arcsinh(np.tan(latitudes)) / math.pi) / 2
    return np.column_stack([x, y]) * (TILE_SIZE << zoom)


def list_intersecting_tiles(pixel_bounds: Bounds, zoom: int) -> Iterator[Tile]:
    """Columns wrap at the antimeridian; rows end at the poles."""
    tile_count = 2**zoom
    left, top, right, bottom = (math.floor(edge / TILE_SIZE) for edge in pixel_bounds)
    for x in range(left, right + 1):
        for y in range(max(top, 0), min(bottom, tile_count - 1) + 1):
            yield Tile(zoom, x % tile_count, y)
