"""Distances and offsets on a spherical Earth."""

import math
from typing import NamedTuple

from seaward.catalog import Beach
from seaward.units import KM_PER_MILE

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lon: float


def measure_distance_mi(start: Point, end: Point) -> float:
    start_lat, start_lon, end_lat, end_lon = map(math.radians, (*start, *end))
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lon - start_lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine))) / KM_PER_MILE


def move_seaward(beach: Beach, distance_km: float) -> Point:
    """The point `distance_km` along the shore normal; negative is landward. Accurate for a few km."""
    bearing = math.radians(beach.shore_normal_deg)
    arc_deg = math.degrees(distance_km / EARTH_RADIUS_KM)
    lon = beach.lon + arc_deg * math.sin(bearing) / math.cos(math.radians(beach.lat))
    return Point(beach.lat + arc_deg * math.cos(bearing), (lon + 180) % 360 - 180)
