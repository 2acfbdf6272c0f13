"""Chooses and corrects the land geometry for a tile.

GSHHG covers the world but is displaced by up to a kilometer on US coasts. The NWS coastal water polygons
are the shoreline that the catalog's beaches lie on, so they take precedence at close zoom levels.
"""

import gzip
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import numpy as np
import shapely
from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from tiles.basemap import Resolution, clip_area, clip_geometries, clip_land, index_borders
from tiles.coverage import COAST_MAX_ZOOM
from tiles.grid import TILE_SIZE, Bounds, Coordinates, Tile

# Land is corrected once per tile of this zoom level, and reused by that tile's descendants.
CORRECTION_ZOOM = 8
CORRECTION_MARGIN_DEG = 0.08
# Half the width of the widest strip of water that counts as GSHHG displacement.
OCEAN_DISPLACEMENT_RADIUS_DEG = 0.004
LAKE_DISPLACEMENT_RADIUS_DEG = 0.01
MAX_SMALL_ISLAND_AREA_DEG2 = 0.015
GREAT_LAKES_BOUNDS = Bounds(-93, 41, -75.5, 49.5)
SMOOTHING_SEGMENT_DEG = 0.006
SMOOTHING_ITERATION_COUNT = 3
# Smaller islands and ponds are specks that only add bytes.
MIN_RING_AREA_PIXELS = 16


@dataclass(frozen=True)
class Sources:
    basemap_directory: Path
    coastal_water_path: Path


def get_resolution(zoom: int) -> Resolution:
    if zoom <= 2:
        return "c"
    if zoom <= 5:
        return "l"
    return "i" if zoom < CORRECTION_ZOOM else "h"


def get_clip_bounds(tile: Tile) -> Bounds:
    """The margin keeps the edges that clipping creates outside the image."""
    return tile.get_bounds().expand(0.02 * 360 / 2**tile.zoom)


@cache
def index_coastal_water(path: Path) -> STRtree:
    return STRtree(shapely.get_parts(shapely.from_geojson(gzip.decompress(path.read_bytes()))))


def buffer_area(area: BaseGeometry, distance_deg: float) -> BaseGeometry:
    return area.buffer(distance_deg, quad_segs=2)


def correct_land(land: BaseGeometry, coastal_water: BaseGeometry, bounds: Bounds) -> BaseGeometry:
    """Moves the edge of land to the edge of coastal_water, and keeps what coastal_water omits.

    Water that only GSHHG has stays water when it is wide (a lagoon, the open sea) or far from coastal_water
    (a lake). An island that only GSHHG has stays land.
    """
    if land.is_empty or coastal_water.is_empty:
        return land
    is_lake = shapely.box(*GREAT_LAKES_BOUNDS).intersects(shapely.box(*bounds))
    radius = LAKE_DISPLACEMENT_RADIUS_DEG if is_lake else OCEAN_DISPLACEMENT_RADIUS_DEG
    dry_area = shapely.box(*bounds).difference(coastal_water)
    unmatched_water = dry_area.difference(land)
    wide_water = buffer_area(buffer_area(unmatched_water, -radius), 1.5 * radius)
    narrow_water = shapely.get_parts(unmatched_water.difference(wide_water))
    shapely.prepare([land, coastal_water])
    # A narrow strip far from land is a gap between two NWS zones.
    is_displaced = shapely.dwithin(coastal_water, narrow_water, 1e-7) & shapely.dwithin(
        land, narrow_water, 3 * radius
    )
    displaced_water = shapely.union_all(narrow_water[is_displaced])
    displaced_water = displaced_water.intersection(
        buffer_area(coastal_water.simplify(radius / 5), 3 * radius)
    )

    shapely.prepare(dry_area)
    islands = shapely.get_parts(land)
    omitted_islands = islands[~shapely.dwithin(dry_area, islands, radius)]
    # GSHHG displaces some small islands, such as those of American Samoa, by more than radius.
    small_islands = [
        part
        for part in list_polygons(dry_area)
        if part.area < MAX_SMALL_ISLAND_AREA_DEG2
        and shapely.box(*bounds).contains_properly(part)
        and land.dwithin(part, 3 * radius)
    ]
    # The buffer closes the hairline gaps that floating point leaves between adjacent parts.
    return shapely.union_all(
        [
            land.difference(coastal_water),
            displaced_water.buffer(1e-6, quad_segs=1),
            *omitted_islands,
            *small_islands,
        ]
    )


def smooth_ring(ring: shapely.LinearRing) -> Coordinates:
    """Rounds the corners that simplification left, by Chaikin's algorithm."""
    points = shapely.get_coordinates(ring.simplify(1e-4).segmentize(SMOOTHING_SEGMENT_DEG))[:-1]
    for _ in range(SMOOTHING_ITERATION_COUNT):
        step = (np.roll(points, -1, axis=0) - points) / 4
        points = np.stack([points + step, points + 3 * step], axis=1).reshape(-1, 2)
    return points


def list_polygons(geometry: BaseGeometry) -> list[shapely.Polygon]:
    parts = shapely.get_parts(geometry)
    return [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]


def remove_specks(land: Sequence[shapely.Polygon], zoom: int) -> list[shapely.Polygon]:
    min_area_deg2 = MIN_RING_AREA_PIXELS * (360 / (TILE_SIZE << zoom)) ** 2
    return [
        shapely.Polygon(
            polygon.exterior,
            [ring for ring in polygon.interiors if shapely.Polygon(ring).area > min_area_deg2],
        )
        for polygon in land
        if polygon.area > min_area_deg2
    ]


@lru_cache(maxsize=2)
def index_corrected_land(sources: Sources, tile: Tile) -> STRtree:
    bounds = tile.get_bounds().expand(CORRECTION_MARGIN_DEG)
    land = clip_land(sources.basemap_directory, "h", bounds)
    coastal_water = clip_area(index_coastal_water(sources.coastal_water_path), bounds)
    corrected_land = list_polygons(correct_land(land, coastal_water, bounds))
    return STRtree(
        [
            shapely.Polygon(smooth_ring(polygon.exterior), [smooth_ring(ring) for ring in polygon.interiors])
            for polygon in remove_specks(corrected_land, COAST_MAX_ZOOM)
        ]
    )


def get_land(sources: Sources, tile: Tile) -> list[shapely.Polygon]:
    bounds = get_clip_bounds(tile)
    if tile.zoom < CORRECTION_ZOOM:
        return list_polygons(clip_land(sources.basemap_directory, get_resolution(tile.zoom), bounds))
    land = clip_area(index_corrected_land(sources, tile.get_ancestor(CORRECTION_ZOOM)), bounds)
    return remove_specks(list_polygons(land), tile.zoom)


def get_borders(sources: Sources, tile: Tile) -> list[BaseGeometry]:
    index = index_borders(sources.basemap_directory, get_resolution(tile.zoom))
    return list(shapely.get_parts(clip_geometries(index, get_clip_bounds(tile))))
