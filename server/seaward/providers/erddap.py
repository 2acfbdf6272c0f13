"""Daily satellite water temperature from ERDDAP servers, fetched in tiles of two degrees."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, BaseModel, FiniteFloat, StrictFloat, TypeAdapter
from pydantic.alias_generators import to_camel

from seaward import units
from seaward.geo import Point, measure_distance_mi
from seaward.providers.errors import ProviderError
from seaward.providers.request import Provider, ProviderRequest

TILE_LIFETIME = timedelta(hours=6)
TILE_SIZE_DEG = 2
TILE_MARGIN_DEG = 0.1
MAX_CELL_DISTANCE_MI = 6.2
LAND_MASK_BIT = 2


def _describe_provider(name: str) -> Provider:
    return Provider(
        name=name,
        timeout_seconds=30,
        max_concurrency=1,
        calls_per_period=1,
        period_seconds=7,
        daily_call_budget=2_000,
        retry_delay_seconds=30,
    )


@dataclass(frozen=True)
class Dataset:
    provider: Provider
    id: str
    variables: tuple[str, ...]
    """The temperature comes first."""
    stride: int
    south_west: Point
    north_east: Point


GLSEA = Dataset(
    _describe_provider("erddap-glsea"), "GLSEA_ACSPO_GCS", ("sst",), 3, Point(38.9, -92.4), Point(50.5, -75.9)
)
MUR = Dataset(
    _describe_provider("erddap-mur"),
    "jplMURSST41",
    ("analysed_sst", "mask"),
    5,
    Point(-89.9, -179.99),
    Point(89.9, 180),
)


class SatelliteTile(BaseModel):
    observed_at: datetime
    cells: list[tuple[float, float, float]]
    """Latitude, longitude and °F of the water cells that have a value."""

    def find_temperature_f(self, point: Point) -> float | None:
        candidates = [
            (measure_distance_mi(point, Point(lat, lon)), temperature_f)
            for lat, lon, temperature_f in self.cells
            if abs(lat - point.lat) <= TILE_MARGIN_DEG
        ]
        distance_mi, temperature_f = min(candidates, default=(math.inf, 0))
        return temperature_f if distance_mi <= MAX_CELL_DISTANCE_MI else None


class _Table(BaseModel, alias_generator=to_camel):
    column_names: list[str]
    column_units: list[str | None]
    rows: list[list[str | float | None]]


class _Reply(BaseModel):
    table: _Table


class _Cell(BaseModel):
    time: AwareDatetime
    latitude: FiniteFloat
    longitude: FiniteFloat
    temperature: StrictFloat | None
    mask: int | None = 0


_TILE_ADAPTER = TypeAdapter(SatelliteTile)


def build_tile_request(base_url: str, dataset: Dataset, point: Point) -> ProviderRequest[SatelliteTile]:
    axes = "[(last)]" + "".join(
        _format_axis(coordinate, minimum, maximum, dataset.stride)
        for coordinate, minimum, maximum in zip(point, dataset.south_west, dataset.north_east, strict=True)
    )
    query = ",".join(f"{variable}{axes}" for variable in dataset.variables)
    return ProviderRequest(
        provider=dataset.provider,
        url=f"{base_url}/griddap/{dataset.id}.json?{quote(query, safe='():,')}",
        parse=lambda response: parse_tile(response, dataset),
        value_adapter=_TILE_ADAPTER,
        lifetime=TILE_LIFETIME,
    )


def parse_tile(response: httpx.Response, dataset: Dataset) -> SatelliteTile:
    table = _Reply.model_validate_json(response.content).table
    if not table.rows or not set(dataset.variables).issubset(table.column_names):
        raise ProviderError(f"table has no rows or lacks one of the columns {dataset.variables}")
    names = ["temperature" if name == dataset.variables[0] else name for name in table.column_names]
    unit = dict(zip(names, table.column_units, strict=True))["temperature"]
    cells = [_Cell.model_validate(dict(zip(names, row, strict=True))) for row in table.rows]
    return SatelliteTile(
        observed_at=min(cell.time for cell in cells),
        cells=[
            (round(cell.latitude, 3), round(cell.longitude, 3), temperature_f)
            for cell in cells
            if cell.mask is not None
            and not cell.mask & LAND_MASK_BIT  # MUR land cells can hold a temperature.
            and (temperature_f := units.WATER_TEMPERATURE.convert(cell.temperature, unit)) is not None
        ],
    )


def _format_axis(coordinate: float, minimum: float, maximum: float, stride: int) -> str:
    """A constraint outside the dataset's extent is answered with 404, so both ends are clamped."""
    tile_start = coordinate // TILE_SIZE_DEG * TILE_SIZE_DEG
    edges = (tile_start - TILE_MARGIN_DEG, tile_start + TILE_SIZE_DEG + TILE_MARGIN_DEG)
    start, stop = (min(max(edge, minimum), maximum) for edge in edges)
    return f"[({start:.2f}):{stride}:({stop:.2f})]"
