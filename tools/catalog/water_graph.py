"""Distances over water, so that a station behind a barrier island or across a peninsula counts as far."""

from collections.abc import Sequence

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import Delaunay, KDTree

from catalog.geo import FloatArray, Position, get_distances_m, to_array
from catalog.shoreline import Shoreline

MAX_VERTEX_SPACING_DEG = 0.006
# Keeps an edge along the shore from being classified as land by rounding.
WATER_TOLERANCE_DEG = 1e-5
EDGE_SAMPLE_FRACTIONS = (0.1, 0.3, 0.5, 0.7, 0.9)
STATION_BATCH_SIZE = 50


class WaterGraph:
    """The edges of a triangulation of the shoreline's vertices that lie on water."""

    def __init__(self, shoreline: Shoreline, extra_vertices: Sequence[Position]) -> None:
        """`extra_vertices` are the positions that distances are measured between."""
        shore_vertices = shapely.get_coordinates(shapely.segmentize(shoreline.water, MAX_VERTEX_SPACING_DEG))
        water = shoreline.water.buffer(WATER_TOLERANCE_DEG, join_style="mitre")
        shapely.prepare(water)
        extra_array = to_array(extra_vertices)
        all_vertices = np.concatenate([shore_vertices, extra_array[shapely.contains_xy(water, extra_array)]])
        self._vertices = np.unique(all_vertices, axis=0)
        self._tree = KDTree(self._vertices)

        offsets, ends = Delaunay(self._vertices).vertex_neighbor_vertices
        starts = np.repeat(np.arange(len(self._vertices), dtype=ends.dtype), np.diff(offsets))
        edges = np.column_stack([starts, ends])[starts < ends]
        for fraction in EDGE_SAMPLE_FRACTIONS:
            samples = self._vertices[edges[:, 0]] * (1 - fraction) + self._vertices[edges[:, 1]] * fraction
            edges = edges[shapely.contains_xy(water, samples)]
        edges = np.concatenate([edges, edges[:, ::-1]])
        lengths_m = get_distances_m(self._vertices[edges[:, 0]], self._vertices[edges[:, 1]])
        self._graph = csr_array((lengths_m, (edges[:, 0], edges[:, 1])), shape=(len(self._vertices),) * 2)

    def get_gaps_m(self, positions: Sequence[Position]) -> FloatArray:
        """Return each position's distance from the graph, which is 0 on mapped water."""
        _, indexes = self._tree.query(to_array(positions))
        return get_distances_m(self._vertices[indexes], to_array(positions))

    def get_path_lengths_m(
        self, beaches: Sequence[Position], stations: Sequence[Position], limit_m: float
    ) -> FloatArray:
        """Return a beaches x stations matrix, with infinity where no path is within `limit_m`."""
        _, beach_indexes = self._tree.query(to_array(beaches))
        _, station_indexes = self._tree.query(to_array(stations))
        batches = np.array_split(station_indexes, len(stations) // STATION_BATCH_SIZE + 1)
        lengths_m = [
            dijkstra(self._graph, indices=batch, limit=limit_m)[:, beach_indexes] for batch in batches
        ]
        return np.concatenate(lengths_m).T + self.get_gaps_m(stations)
