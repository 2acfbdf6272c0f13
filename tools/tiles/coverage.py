"""Decides which tiles the two layers hold.

The world layer is complete and unlabeled, and the map magnifies it without limit, so no position is blank.
The coast layer lies over it and is sparse: the map magnifies the nearest ancestor of a missing tile.
"""

from collections.abc import Mapping, Sequence

import numpy as np

from tiles.grid import TILE_SIZE, Bounds, Coordinates, Tile, list_intersecting_tiles, project_to_pixels
from tiles.labels import Label

# src/platform/map/tileLayers.ts holds the same two values.
WORLD_MAX_ZOOM = 5
COAST_MAX_ZOOM = 12

# How far the coast layer extends from each beach, in tile widths.
BEACH_MARGIN_BY_ZOOM = {
    2: 0,
    3: 1,
    4: 1,
    5: 1.2,
    6: 0.8,
    7: 0.6,
    8: 0.4,
    9: 0.25,
    10: 0.12,
    11: 0.06,
    12: 0.02,
}

TileLabels = dict[Tile, list[Label]]


def list_world_tiles() -> list[Tile]:
    return [Tile(zoom, x, y) for zoom in range(WORLD_MAX_ZOOM + 1) for x, y in np.ndindex(2**zoom, 2**zoom)]


def find_tiles_near_beaches(beach_coordinates: Coordinates, zoom: int) -> set[Tile]:
    margin = BEACH_MARGIN_BY_ZOOM[zoom] * TILE_SIZE
    return {
        tile
        for x, y in project_to_pixels(beach_coordinates, zoom).tolist()
        for tile in list_intersecting_tiles(Bounds(x, y, x, y).expand(margin), zoom)
    }


def plan_coast_tiles(tiles: set[Tile], labels_by_zoom: Mapping[int, Sequence[Label]]) -> TileLabels:
    """Assigns labels to tiles, and adds the tiles that keep each label whole and at its own size."""
    tile_labels: TileLabels = {tile: [] for tile in tiles}
    for zoom, labels in labels_by_zoom.items():
        for label in labels:
            for tile in list_intersecting_tiles(label.pixel_bounds, zoom):
                tile_labels.setdefault(tile, []).append(label)
            if zoom < COAST_MAX_ZOOM:
                # Without these children the map would magnify the label.
                for child in list_intersecting_tiles(label.pixel_bounds.scale(2), zoom + 1):
                    tile_labels.setdefault(child, [])
    return tile_labels
