"""The bundled beaches, with the tide stations and buoys that they refer to."""

from functools import cache
from importlib.resources import files
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import ConfigDict, TypeAdapter

from seaward.schemas import ApiModel


class Beach(ApiModel):
    model_config = ConfigDict(frozen=True)

    id: str
    name: str
    town: str
    state: str
    lat: float
    lon: float
    kind: Literal["ocean", "great_lake"]
    time_zone: str
    shore_normal_deg: float
    tide_station_id: str | None
    nearest_buoy_ids: tuple[str, ...]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class Station(ApiModel):
    model_config = ConfigDict(frozen=True)

    name: str
    lat: float
    lon: float


class Buoy(Station):
    type: str


class Stations(ApiModel):
    tide_stations: dict[str, Station]
    buoys: dict[str, Buoy]


@cache
def load_beaches() -> dict[str, Beach]:
    """Return every beach by id."""
    content = files(__name__).joinpath("beaches.json").read_bytes()
    return {beach.id: beach for beach in TypeAdapter(list[Beach]).validate_json(content)}


@cache
def load_stations() -> Stations:
    return Stations.model_validate_json(files(__name__).joinpath("stations.json").read_bytes())
