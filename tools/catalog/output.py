"""Writes the server's catalog and the app's compact copy, and reads back the published ids."""

import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from catalog.geo import Position
from catalog.listings import Listing
from catalog.sources import Source, SourceRecord
from catalog.stations import Station

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
BEACHES_PATH = REPOSITORY_DIRECTORY / "server/seaward/catalog/beaches.json"
STATIONS_PATH = REPOSITORY_DIRECTORY / "server/seaward/catalog/stations.json"
APP_ROWS_PATH = REPOSITORY_DIRECTORY / "src/catalog/beachRows.json"
COORDINATE_DECIMALS = 4
# The order in which src/catalog/beaches.ts reads a row. Prominence, aliases and areas follow.
APP_FIELDS = ("id", "name", "town", "state", "lat", "lon", "kind", "timeZone", "shoreNormalDeg")


@dataclass(frozen=True)
class Beach:
    listing: Listing
    is_great_lake: bool
    time_zone: str
    shore_normal_deg: int
    tide_station: Station | None
    buoys: Sequence[Station]
    # The postal city, regions, lake and streets, which search treats like the town.
    areas: Sequence[str]


def read_published_records(path: Path) -> list[SourceRecord]:
    return [
        SourceRecord(
            beach["id"],
            Source.PREVIOUS_CATALOG,
            beach["name"],
            beach["state"],
            (Position(beach["lon"], beach["lat"]),),
        )
        for beach in json.loads(path.read_text(encoding="utf-8"))
    ]


def serialize_position(position: Position) -> dict[str, float]:
    return {"lat": round(position.lat, COORDINATE_DECIMALS), "lon": round(position.lon, COORDINATE_DECIMALS)}


def serialize_beach(beach: Beach) -> dict[str, object]:
    site = beach.listing.site
    return {
        "id": site.record.id,
        "name": beach.listing.name,
        "town": beach.listing.town,
        "state": site.record.state,
        **serialize_position(site.position),
        "kind": "great_lake" if beach.is_great_lake else "ocean",
        "timeZone": beach.time_zone,
        "shoreNormalDeg": beach.shore_normal_deg,
        "tideStationId": beach.tide_station.id if beach.tide_station else None,
        "nearestBuoyIds": [buoy.id for buoy in beach.buoys],
    }


def format_app_row(beach: Beach) -> str:
    fields = serialize_beach(beach)
    search_fields = (beach.listing.prominence, ";".join(beach.listing.aliases), ";".join(beach.areas))
    return "|".join(str(value) for value in (*(fields[name] for name in APP_FIELDS), *search_fields))


def format_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def format_array(values: Iterable[object]) -> str:
    """One element a line keeps the diff of a rebuild readable."""
    return "[\n" + ",\n".join(f"  {format_json(value)}" for value in values) + "\n]\n"


def format_stations(stations: Iterable[Station], *, include_type: bool) -> str:
    lines = []
    for station in sorted(set(stations), key=lambda station: station.id):
        fields = {"name": station.name, **serialize_position(station.position)}
        if include_type:
            fields["type"] = station.type
        lines.append(f"  {format_json(station.id)}:{format_json(fields)}")
    return "{\n" + ",\n".join(lines) + "\n}"


def write_catalog(beaches: Iterable[Beach]) -> None:
    ordered = sorted(beaches, key=lambda beach: beach.listing.site.record.id)
    tide_stations = format_stations(
        (beach.tide_station for beach in ordered if beach.tide_station), include_type=False
    )
    buoys = format_stations((buoy for beach in ordered for buoy in beach.buoys), include_type=True)
    BEACHES_PATH.write_text(format_array(map(serialize_beach, ordered)), encoding="utf-8")
    STATIONS_PATH.write_text(f'{{"tideStations":{tide_stations},"buoys":{buoys}}}\n', encoding="utf-8")
    APP_ROWS_PATH.write_text(format_array(map(format_app_row, ordered)), encoding="utf-8")
