"""The model-labelled tables in `data/`. They describe source records and add no beach."""

from dataclasses import dataclass

from shapely import Point, Polygon, box

from catalog.geo import Position
from catalog.sources import DATA_DIRECTORY, read_csv


@dataclass(frozen=True)
class WellKnownBeach:
    name: str
    town: str
    prominence: int
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Region:
    name: str
    state: str
    bounds: Polygon

    def contains(self, state: str, position: Position) -> bool:
        return state == self.state and self.bounds.contains(Point(position))


def read_well_known_beaches() -> dict[str, WellKnownBeach]:
    return {
        row["id"]: WellKnownBeach(
            row["name"], row["town"], int(row["prominence"]), tuple(filter(None, row["aliases"].split(";")))
        )
        for row in read_csv(DATA_DIRECTORY / "well_known_beaches.csv")
    }


def read_shore_normal_overrides() -> dict[str, int]:
    rows = read_csv(DATA_DIRECTORY / "shore_normal_overrides.csv")
    return {row["id"]: int(row["shore_normal_deg"]) for row in rows}


def read_name_corrections() -> dict[str, str]:
    """An empty name excludes the record."""
    return {row["id"]: row["name"] for row in read_csv(DATA_DIRECTORY / "name_corrections.csv")}


def read_regions() -> list[Region]:
    return [
        Region(
            row["name"],
            row["state"],
            box(float(row["west"]), float(row["south"]), float(row["east"]), float(row["north"])),
        )
        for row in read_csv(DATA_DIRECTORY / "regions.csv")
    ]
