"""Matches each beach with the tide station and buoys on its own water."""

import re
from collections.abc import Sequence

import numpy as np
from shapely import contains_xy

from catalog.geo import METERS_PER_MILE, get_distances_m, to_array
from catalog.shoreline import Shore, Shoreline
from catalog.stations import Station
from catalog.water_graph import WaterGraph

# Slightly under 25 mi, because the flat projection differs from the great-circle distance.
MAX_TIDE_STATION_DISTANCE_M = 24.8 * METERS_PER_MILE
MAX_TIDE_PATH_M = 2 * MAX_TIDE_STATION_DISTANCE_M
# A station farther than this from mapped water is on a creek or lagoon of its own.
MAX_STATION_GAP_M = 700
# An open beach takes a station on the open coast unless a sheltered one is this much nearer by water.
SHELTERED_STATION_PENALTY_M = 12_000
OPEN_COAST_FETCH_M = 8_000
# The shoreline is simplified by about this much, so a station on a pier can appear to be on land.
MAX_SHORE_OFFSET_M = 200
OPEN_COAST_WORDS = re.compile(
    r"\(ocean\)|(ocean|pleasure|fishing) pier|atlantic ocean|outer coast|\boutside\b", re.IGNORECASE
)
INLAND_WATER_WORDS = re.compile(
    r"\b(inside|icww|intracoastal|waterway|creek|river|canal|bridge|lagoon|slough|thorofare|causeway|bayou"
    r"|marina|yacht|basin|lake)\b",
    re.IGNORECASE,
)

WATER_TEMPERATURE_DISTANCE_M = 15.1 * METERS_PER_MILE
MAX_WATER_TEMPERATURE_PATH_M = 2 * WATER_TEMPERATURE_DISTANCE_M
# The mapped water ends at the limit of the coastal zones and at the border. Buoys are moored beyond both.
MAX_BUOY_GAP_M = 60_000
MAX_BUOY_PATH_M = 150 * METERS_PER_MILE
NEAREST_BUOY_COUNT = 4


def is_on_open_coast(station: Station, shoreline: Shoreline) -> bool:
    if OPEN_COAST_WORDS.search(station.label):
        return True
    if INLAND_WATER_WORDS.search(station.label):
        return False
    shore = shoreline.find_shore(station.position, prefer_open_water=False, max_distance_m=MAX_STATION_GAP_M)
    is_in_water = bool(contains_xy(shoreline.water, *station.position))
    if shore is None:
        return is_in_water
    return shore.fetch_m >= OPEN_COAST_FETCH_M and (is_in_water or shore.distance_m <= MAX_SHORE_OFFSET_M)


def match_tide_stations(
    shores: Sequence[Shore], stations: Sequence[Station], shoreline: Shoreline, graph: WaterGraph
) -> list[Station | None]:
    """Return, per shore, the nearest station by water within 25 mi, or else the nearest within 25 mi."""
    positions = [station.position for station in stations]
    path_lengths_m = graph.get_path_lengths_m(
        [shore.position for shore in shores], positions, MAX_TIDE_PATH_M
    )
    path_lengths_m[:, graph.get_gaps_m(positions) > MAX_STATION_GAP_M] = np.inf
    is_sheltered = np.array([not is_on_open_coast(station, shoreline) for station in stations])
    position_array = to_array(positions)

    matches: list[Station | None] = []
    for shore, paths_m in zip(shores, path_lengths_m, strict=True):
        distances_m = get_distances_m(position_array, shore.position)
        is_open_beach = shore.fetch_m >= OPEN_COAST_FETCH_M
        costs_m = paths_m + SHELTERED_STATION_PENALTY_M * (is_sheltered & is_open_beach)
        costs_m[distances_m > MAX_TIDE_STATION_DISTANCE_M] = np.inf
        index = int(costs_m.argmin() if np.isfinite(costs_m.min()) else distances_m.argmin())
        matches.append(stations[index] if distances_m[index] <= MAX_TIDE_STATION_DISTANCE_M else None)
    return matches


def match_buoys(
    shores: Sequence[Shore], stations: Sequence[Station], graph: WaterGraph
) -> list[list[Station]]:
    """Return, per shore and nearest first, the stations within 15 mi and the nearest buoys, all by water."""
    positions = [station.position for station in stations]
    is_buoy = np.array([station.type == "buoy" for station in stations])
    path_lengths_m = graph.get_path_lengths_m(
        [shore.position for shore in shores], positions, MAX_BUOY_PATH_M
    )
    max_gaps_m = np.where(is_buoy, MAX_BUOY_GAP_M, MAX_STATION_GAP_M)
    path_lengths_m[:, graph.get_gaps_m(positions) > max_gaps_m] = np.inf
    position_array = to_array(positions)

    matches = []
    for shore, water_paths_m in zip(shores, path_lengths_m, strict=True):
        distances_m = get_distances_m(position_array, shore.position)
        # The shoreline lacks the inlets of some ponds and lagoons, which leaves them with no path at all.
        paths_m = water_paths_m if np.isfinite(water_paths_m).any() else distances_m
        is_selected = (distances_m <= WATER_TEMPERATURE_DISTANCE_M) & (
            paths_m <= MAX_WATER_TEMPERATURE_PATH_M
        )
        reachable_buoys = np.flatnonzero(is_buoy & (paths_m <= MAX_BUOY_PATH_M))
        is_selected[reachable_buoys[paths_m[reachable_buoys].argsort()[:NEAREST_BUOY_COUNT]]] = True
        selected = np.flatnonzero(is_selected)
        matches.append([stations[index] for index in selected[distances_m[selected].argsort()]])
    return matches
