"""What all api.weather.gov requests share: the provider's limits and the `/points` lookup."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

import httpx
from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter

from seaward.providers.request import Provider, ProviderRequest
from seaward.settings import Settings

NWS = Provider(
    name="nws",
    timeout_seconds=10,
    max_concurrency=8,
    calls_per_period=600,
    period_seconds=60,
    daily_call_budget=200_000,
    retries_server_error=True,
    throttle_delay_seconds=5,
)

POINT_LIFETIME = timedelta(days=1)
MARINE_ZONE_PREFIXES = frozenset(
    {"AM", "AN", "GM", "LC", "LE", "LH", "LM", "LO", "LS", "PH", "PK", "PM", "PS", "PZ", "SL"}
)

OfficeId = Annotated[str, Field(pattern=r"^[A-Z]{3,4}$")]
ZoneId = Annotated[
    str, Field(pattern=r"^[A-Z]{2}[CZ][0-9]{3}$"), BeforeValidator(lambda url: str(url).rpartition("/")[2])
]


class NwsPoint(BaseModel):
    office: str | None
    forecast_zone_id: str | None
    county_id: str | None
    is_marine: bool
    grid_cell: str | None
    """The path below `/gridpoints/`, such as "CLE/82,67"; None far offshore."""


class _PointProperties(BaseModel):
    cwa: OfficeId | None
    type: str | None = None
    forecast_zone: ZoneId | None = Field(default=None, alias="forecastZone")
    county: ZoneId | None = None
    grid_id: OfficeId | None = Field(alias="gridId")
    grid_x: int | None = Field(alias="gridX")
    grid_y: int | None = Field(alias="gridY")


class _PointReply(BaseModel):
    properties: _PointProperties


class _Problem(BaseModel):
    type: str = Field(pattern=r"/InvalidPoint$")


_POINT_ADAPTER: TypeAdapter[NwsPoint | None] = TypeAdapter(NwsPoint | None)


def build_point_request(settings: Settings, lat: float, lon: float) -> ProviderRequest[NwsPoint | None]:
    """The value is None for a point outside the service's coverage."""
    return ProviderRequest(
        provider=NWS,
        url=f"{settings.nws_url}/points/{_format_degrees(lat)},{_format_degrees(lon)}",
        parse=parse_point,
        value_adapter=_POINT_ADAPTER,
        lifetime=POINT_LIFETIME,
        extra_statuses=frozenset({HTTPStatus.NOT_FOUND}),
    )


def parse_point(response: httpx.Response) -> NwsPoint | None:
    if response.status_code == HTTPStatus.NOT_FOUND:
        _Problem.model_validate_json(response.content)  # Any other 404 is a failure, not a lack of coverage.
        return None
    point = _PointReply.model_validate_json(response.content).properties
    has_marine_zone = point.forecast_zone is not None and point.forecast_zone[:2] in MARINE_ZONE_PREFIXES
    has_grid = None not in (point.grid_id, point.grid_x, point.grid_y)
    return NwsPoint(
        office=point.cwa,
        forecast_zone_id=point.forecast_zone,
        county_id=point.county,
        is_marine=point.type == "marine" if point.type else has_marine_zone,
        grid_cell=f"{point.grid_id}/{point.grid_x},{point.grid_y}" if has_grid else None,
    )


def _format_degrees(degrees: float) -> str:
    """At most four decimals and no trailing zero; any other form is answered with a redirect."""
    return f"{degrees:.4f}".rstrip("0").rstrip(".")
