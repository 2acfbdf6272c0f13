"""Reads the tide stations and buoys, with names fit for display."""

import re
from dataclasses import dataclass
from pathlib import Path

from catalog.geo import Position
from catalog.sources import parse_position, read_csv
from catalog.spelling import normalize_spelling

# These buoys are near the coast but on an estuary that the shoreline lacks.
EXCLUDED_BUOY_IDS = frozenset({"44074"})
MAX_NAME_LENGTH = 40
NAME_NOISE_PATTERNS = (
    r"^\d{7} ?- ?",
    r"\s*\([^)]*\)?",
    r"(?i)\s*-?\s*\b\d+(\.\d+)? ?(NM|n\.mi\.|miles?|mi\.)\s.*",
    r"\s*-\s+.*",
    r"(,? [A-Z]{2}|, [A-Z][a-z])\.?\s*$",
    r"(?i)\s+(Buoy|MXAK|WX|Met|Met Station|Visibility|Waves)$",
    r"^(Buoy )?[A-Za-z-]{1,5}\d+$",
)


@dataclass(frozen=True)
class Station:
    id: str
    name: str
    position: Position
    type: str
    # The publisher's full name, which often says what water the station is on.
    label: str


def normalize_station_name(label: str, station_id: str) -> str:
    """Drop ids, states and range-and-bearing text: "8449130 - Nantucket Island, MA" is "Nantucket Island"."""
    name = label.strip()
    for pattern in NAME_NOISE_PATTERNS:
        name = re.sub(pattern, "", name)
    parts = normalize_spelling(name).split(", ")
    while len(parts) > 1 and (len(parts) > 2 or len(", ".join(parts)) > MAX_NAME_LENGTH):
        parts.pop()
    return ", ".join(parts) or f"Station {station_id}"


def create_station(row: dict[str, str]) -> Station:
    name = normalize_station_name(row["name"], row["station_id"])
    return Station(row["station_id"], name, parse_position(row), row["type"], row["name"])


def read_tide_stations(directory: Path) -> list[Station]:
    return [
        create_station(row)
        for row in read_csv(directory / "coops_tide_stations.csv")
        if row["in_june_2026_list"] == "true" and row["quality_issue"] not in ("datum", "constituents")
    ]


def read_buoys(directory: Path) -> list[Station]:
    """Return moored buoys and fixed stations. Great Lakes buoys are seasonal, so either report counts."""
    return [
        create_station(row)
        for row in read_csv(directory / "ndbc_stations.csv")
        if row["type"] in ("buoy", "fixed")
        and "true" in (row["in_latest_obs"], row["had_realtime_file"])
        and row["station_id"] not in EXCLUDED_BUOY_IDS
    ]
