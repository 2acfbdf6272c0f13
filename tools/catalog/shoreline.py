"""Finds the shore that a point belongs to and the direction that it faces."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from shapely import MultiPolygon, Polygon

from catalog.geo import FloatArray, Position, get_meters_per_degree, project, unproject

MAX_SHORE_DISTANCE_M = 500
# A point on a barrier island is moved to the open side if that side is at most this much farther.
OPEN_SIDE_MARGIN_M = 300
MAX_FETCH_M = 10_000
OPEN_WATER_FETCH_M = 5_000
RAY_START_M = 30
RAY_ANGLES_DEG = np.linspace(-60, 60, 9)
CHORD_HALF_LENGTH_M = 400


@dataclass(frozen=True)
class Shore:
    position: Position
    distance_m: float
    normal_deg: int
    # Mean distance over water to the next land, within 60 degrees of the seaward direction.
    fetch_m: float

    @property
    def faces_open_water(self) -> bool:
        return self.fetch_m >= OPEN_WATER_FETCH_M


def get_seaward_bearing(direction: FloatArray) -> float:
    """Water is on the left of `direction`, which is in meters east and north."""
    return (math.degrees(math.atan2(direction[0], direction[1])) - 90) % 360


def get_mean_fetch_m(start: FloatArray, bearing_deg: float, segments: FloatArray) -> float:
    angles = np.radians(bearing_deg + RAY_ANGLES_DEG)
    ray_x, ray_y = np.sin(angles)[:, None], np.cos(angles)[:, None]
    bearing = math.radians(bearing_deg)
    origin = start + RAY_START_M * np.array([math.sin(bearing), math.cos(bearing)])
    offset_x, offset_y = (segments[:, 0] - origin).T
    edge_x, edge_y = (segments[:, 1] - segments[:, 0]).T
    with np.errstate(divide="ignore", invalid="ignore"):
        determinant = ray_x * edge_y - ray_y * edge_x
        along_ray = (offset_x * edge_y - offset_y * edge_x) / determinant
        along_edge = (offset_x * ray_y - offset_y * ray_x) / determinant
    is_hit = (along_ray > 0) & (along_edge >= 0) & (along_edge <= 1)
    return float(np.where(is_hit, along_ray, MAX_FETCH_M).min(axis=1).clip(max=MAX_FETCH_M).mean())


class Shoreline:
    def __init__(self, water_polygons: Sequence[Polygon]) -> None:
        # Counterclockwise shells and clockwise holes put the water on the left of every ring.
        self.water = shapely.orient_polygons(MultiPolygon(water_polygons))
        shapely.prepare(self.water)
        self.rings = [
            shapely.get_coordinates(ring) for ring in shapely.get_rings(shapely.get_parts(self.water))
        ]
        self._segments = np.concatenate([np.stack([ring[:-1], ring[1:]], axis=1) for ring in self.rings])
        self._ring_and_vertex_indexes = [
            (ring_index, vertex_index)
            for ring_index, ring in enumerate(self.rings)
            for vertex_index in range(len(ring) - 1)
        ]
        self._tree = shapely.STRtree(np.asarray(shapely.linestrings(self._segments)))

    def get_distance_m(self, point: Position) -> float:
        segment = self._segments[self._tree.nearest(shapely.Point(point))]
        return float(shapely.LineString(project(segment, point)).distance(shapely.Point(0, 0)))

    def find_shore(
        self, point: Position, *, prefer_open_water: bool, max_distance_m: float = MAX_SHORE_DISTANCE_M
    ) -> Shore | None:
        """Return None if no shore is within `max_distance_m` of `point`."""
        search_radius = (max_distance_m + MAX_FETCH_M) / get_meters_per_degree(point)
        indexes = np.sort(self._tree.query(shapely.box(*(point - search_radius), *(point + search_radius))))
        segments = project(self._segments[indexes], point)
        directions = segments[:, 1] - segments[:, 0]
        fractions = -(segments[:, 0] * directions).sum(axis=1) / (directions**2).sum(axis=1)
        # The margin keeps a ray's origin off the corner that two segments share.
        closest_points = segments[:, 0] + fractions.clip(0.01, 0.99)[:, None] * directions
        distances = np.hypot(*closest_points.T)
        if len(distances) == 0 or distances.min() > max_distance_m:
            return None

        def get_fetch_m(index: int) -> float:
            return get_mean_fetch_m(closest_points[index], get_seaward_bearing(directions[index]), segments)

        chosen = int(distances.argmin())
        fetch_m = get_fetch_m(chosen)
        if prefer_open_water:
            candidate_count = int((distances <= distances.min() + OPEN_SIDE_MARGIN_M).sum())
            for index in distances.argsort()[1:candidate_count]:
                candidate_fetch_m = get_fetch_m(index)
                if candidate_fetch_m >= max(OPEN_WATER_FETCH_M, 2 * fetch_m):
                    chosen, fetch_m = int(index), candidate_fetch_m

        position = unproject(closest_points[chosen], point)
        normal_deg = self._get_chord_normal(int(indexes[chosen]), position)
        return Shore(position, float(distances[chosen]), normal_deg, fetch_m)

    def _get_chord_normal(self, segment_index: int, position: Position) -> int:
        """Smooth over jetties and groins by using a chord of the ring, centered on `position`."""
        ring_index, vertex_index = self._ring_and_vertex_indexes[segment_index]
        ring = project(self.rings[ring_index], position)
        arc_lengths = np.concatenate([[0], np.hypot(*np.diff(ring, axis=0).T).cumsum()])
        center = arc_lengths[vertex_index] + np.hypot(*ring[vertex_index])
        half_length = min(CHORD_HALF_LENGTH_M, arc_lengths[-1] / 8)
        ends = (center + np.array([-half_length, half_length])) % arc_lengths[-1]
        chord = np.array([np.diff(np.interp(ends, arc_lengths, axis))[0] for axis in ring.T])
        return round(get_seaward_bearing(chord)) % 360
