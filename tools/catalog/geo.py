"""Distances and bearings on a local flat projection, accurate to about 1% over 200 km."""

import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

METERS_PER_DEGREE = 111_195.0
METERS_PER_MILE = 1_609.344

FloatArray = NDArray[np.float64]


class Position(NamedTuple):
    """Longitude comes first, as in GeoJSON and Shapely."""

    lon: float
    lat: float


def to_array(positions: Sequence[Position]) -> FloatArray:
    return np.array(positions, dtype=np.float64).reshape(-1, 2)


def get_meters_per_degree(origin: Position) -> FloatArray:
    return np.array([METERS_PER_DEGREE * math.cos(math.radians(origin.lat)), METERS_PER_DEGREE])


def project(coordinates: FloatArray, origin: Position) -> FloatArray:
    """Convert (lon, lat) pairs to meters east and north of `origin`."""
    offsets_deg: FloatArray = coordinates - np.array(origin)
    return offsets_deg * get_meters_per_degree(origin)


def unproject(offset_m: FloatArray, origin: Position) -> Position:
    lon, lat = np.array(origin) + offset_m / get_meters_per_degree(origin)
    return Position(float(lon), float(lat))


def get_distances_m(starts: FloatArray | Position, ends: FloatArray | Position) -> FloatArray:
    """Return pairwise distances. Either argument can be a single position."""
    start_array, end_array = np.asarray(starts), np.asarray(ends)
    lon_delta = (end_array[..., 0] - start_array[..., 0] + 180) % 360 - 180
    lat_delta = end_array[..., 1] - start_array[..., 1]
    mean_lat = np.radians((end_array[..., 1] + start_array[..., 1]) / 2)
    distances: FloatArray = np.hypot(lon_delta * np.cos(mean_lat), lat_delta) * METERS_PER_DEGREE
    return distances


def get_distance_m(start: Position, end: Position) -> float:
    return float(get_distances_m(start, end))


def get_angle_between(first_deg: float, second_deg: float) -> float:
    return abs((first_deg - second_deg + 180) % 360 - 180)
