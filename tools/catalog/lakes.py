"""Tells the Great Lakes from the ocean by the nearest marine forecast zone."""

from pathlib import Path

from shapely import Point, STRtree, make_valid
from shapely.geometry import shape

from catalog.geo import Position
from catalog.sources import read_features

LAKE_NAMES_BY_ZONE_PREFIX = {
    "LC": "Lake St. Clair",
    "LE": "Lake Erie",
    "LH": "Lake Huron",
    "LM": "Lake Michigan",
    "LO": "Lake Ontario",
    "LS": "Lake Superior",
    "SL": "St. Lawrence River",
}


class LakeIndex:
    def __init__(self, directory: Path) -> None:
        zones = read_features(directory / "nws_marine_zones.geojson.gz")
        self._zone_ids: list[str] = [zone["properties"]["zone_id"] for zone in zones]
        self._tree = STRtree([make_valid(shape(zone["geometry"])) for zone in zones])

    def find_lake_name(self, position: Position) -> str | None:
        """Return None on an ocean coast."""
        return LAKE_NAMES_BY_ZONE_PREFIX.get(self._zone_ids[self._tree.nearest(Point(position))][:2])
