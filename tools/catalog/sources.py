"""Readers for the input files."""

import csv
import gzip
import hashlib
import json
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum
from pathlib import Path
from typing import Any

from catalog.geo import Position

DATA_DIRECTORY = Path(__file__).parent / "data"
# The EPA files Swinomish tribal land under its own code.
EPA_STATE_CORRECTIONS = {"ST": "WA"}


class Source(IntEnum):
    """A lower value takes precedence in a merge."""

    EPA = 0
    GNIS = 1
    WIKIDATA = 2
    CALIFORNIA = 3
    EPA_HISTORICAL = 4
    PREVIOUS_CATALOG = 5


@dataclass(frozen=True)
class SourceRecord:
    id: str
    source: Source
    name: str
    state: str
    # One point, or the two ends of the beach.
    points: tuple[Position, ...]
    length_mi: float = 0
    is_private: bool = False
    has_wikipedia_article: bool = False


def read_csv(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_features(path: Path) -> list[dict[str, Any]]:
    with gzip.open(path) as file:
        features: list[dict[str, Any]] = json.load(file)["features"]
    return features


def parse_position(row: dict[str, str], prefix: str = "") -> Position:
    return Position(float(row[f"{prefix}lon"]), float(row[f"{prefix}lat"]))


def derive_gnis_id(row: dict[str, str]) -> str:
    """The GNIS extract has no id column, so the id is a digest of the row."""
    identity = "|".join(row[column] for column in ("state", "name", "lat", "lon"))
    return "gn" + hashlib.sha256(identity.encode()).hexdigest()[:8]


def read_epa_records(directory: Path) -> Iterator[SourceRecord]:
    name_overrides = {row["beach_id"]: row["name"] for row in read_csv(directory / "epa_name_overrides.csv")}
    for row in read_csv(directory / "epa_beaches.csv"):
        points = tuple(
            parse_position(row, end) for end in ("start_", "end_") if row[f"{end}lat"] and row[f"{end}lon"]
        )
        if points:
            yield SourceRecord(
                id=row["beach_id"].lower(),
                source=Source.EPA_HISTORICAL if row["historical"] == "Y" else Source.EPA,
                name=name_overrides.get(row["beach_id"], row["name"]),
                state=EPA_STATE_CORRECTIONS.get(row["state"], row["state"]),
                points=points,
                length_mi=float(row["length_mi"] or 0),
                is_private=row["access"] == "Private",
            )


def read_source_records(directory: Path) -> Iterator[SourceRecord]:
    yield from read_epa_records(directory)
    for row in read_csv(directory / "gnis_beaches.csv"):
        yield SourceRecord(
            derive_gnis_id(row), Source.GNIS, row["name"], row["state"], (parse_position(row),)
        )
    for row in read_csv(directory / "wikidata_beaches.csv"):
        yield SourceRecord(
            row["wikidata_id"].lower(),
            Source.WIKIDATA,
            row["name"],
            row["state"],
            (parse_position(row),),
            has_wikipedia_article=row["has_wikipedia_article"] == "true",
        )
    for row in read_csv(directory / "california_coastal_access.csv"):
        if row["sandy_beach"] == "Yes":
            yield SourceRecord(
                f"ccc{row['access_id']}", Source.CALIFORNIA, row["name"], "CA", (parse_position(row),)
            )
