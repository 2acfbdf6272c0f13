"""Stand-in for `/points`. A catalog beach's own point is land, and every other point is marine."""

import string
import zlib
from functools import cache
from typing import Any

from seaward.catalog import Beach, load_beaches


def hash_text(text: str) -> int:
    return zlib.crc32(text.encode())


def get_land_zone_id(beach: Beach) -> str:
    return f"{beach.state}Z{hash_text(f'{beach.lat:.4f},{beach.lon:.4f}') % 1000:03}"


def get_office(beach: Beach) -> str:
    """Each land zone has an office of its own, which keeps a product to one segment."""
    zone_hash = hash_text(get_land_zone_id(beach))
    return "".join(string.ascii_uppercase[zone_hash // 26**power % 26] for power in range(4))


@cache
def index_beaches_by_land_zone() -> dict[str, Beach]:
    return {get_land_zone_id(beach): beach for beach in load_beaches().values()}


@cache
def index_beaches_by_office() -> dict[str, Beach]:
    return {get_office(beach): beach for beach in load_beaches().values()}


def find_nearest_beach(lat: float, lon: float) -> Beach:
    return min(load_beaches().values(), key=lambda beach: abs(beach.lat - lat) + abs(beach.lon - lon))


def build_point_reply(lat: float, lon: float) -> dict[str, Any]:
    beach = find_nearest_beach(lat, lon)
    land_zone_id = get_land_zone_id(beach)
    zone_number = land_zone_id[-3:]
    if (round(beach.lat, 4), round(beach.lon, 4)) == (lat, lon):
        zones = {
            "type": "land",
            "forecastZone": f"https://api.weather.gov/zones/forecast/{land_zone_id}",
            "county": f"https://api.weather.gov/zones/county/{beach.state}C{zone_number}",
        }
    else:
        prefix = "LMZ" if beach.kind == "great_lake" else "ANZ"
        zones = {
            "type": "marine",
            "forecastZone": f"https://api.weather.gov/zones/forecast/{prefix}{zone_number}",
        }
    office = get_office(beach)
    grid = {"gridId": office, "gridX": round((lon + 180) * 100), "gridY": round((lat + 90) * 100)}
    return {"properties": {"cwa": office, **grid, **zones}}
