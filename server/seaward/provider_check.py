"""Calls every provider for one beach and reports what parsed, for verifying a deployment."""

from collections.abc import AsyncIterator
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Any

import httpx

from seaward.catalog import Beach
from seaward.conditions.primary_model import create_endpoints, get_forecast_point
from seaward.database import create_database_engine
from seaward.geo import Point
from seaward.providers import epa_uv, erddap, inaturalist, ndbc, nws_alerts, nws_surf_zone
from seaward.providers.client import ProviderClient
from seaward.providers.coops import TideEndpoint
from seaward.providers.errors import ProviderError
from seaward.providers.gateway import open_provider_gateway
from seaward.providers.nws import build_point_request
from seaward.providers.nws_gridpoints import build_grid_request
from seaward.providers.open_meteo_runs import WeatherModel, build_metadata_request, fetch_metadata
from seaward.providers.request import ProviderRequest
from seaward.services import Clock
from seaward.settings import Settings

TIMEOUT_SECONDS = 300
MAX_EXCERPT_LENGTH = 160
LAKE_ERIE = Point(41.6, -82.9)


@dataclass(frozen=True)
class ProviderCheck:
    url: str
    has_passed: bool
    detail: str
    """The start of the parsed value, or the cause of the failure."""


async def check_providers(
    settings: Settings, transport: httpx.AsyncBaseTransport, clock: Clock, beach: Beach
) -> list[ProviderCheck]:
    engine = create_database_engine(settings.database_url)
    try:
        async with open_provider_gateway(settings, engine, transport, clock) as gateway:
            client = ProviderClient.create_for_job(gateway, TIMEOUT_SECONDS)
            return [await _check(client, request) async for request in _iterate_requests(client, beach)]
    finally:
        await engine.dispose()


def format_check(check: ProviderCheck) -> str:
    return f"{'ok    ' if check.has_passed else 'FAILED'} {check.url}\n       {check.detail}"


async def _check(client: ProviderClient, request: ProviderRequest[Any]) -> ProviderCheck:
    try:
        result = await client.fetch(replace(request, lifetime=timedelta(0)))
    except ProviderError as error:
        return ProviderCheck(request.url, has_passed=False, detail=str(error))
    if failure := client.gateway.get_failure(request):
        return ProviderCheck(request.url, has_passed=False, detail=failure.message)
    excerpt = request.value_adapter.dump_json(result.value).decode()[:MAX_EXCERPT_LENGTH]
    return ProviderCheck(request.url, has_passed=True, detail=excerpt)


async def _iterate_requests(client: ProviderClient, beach: Beach) -> AsyncIterator[ProviderRequest[Any]]:
    settings = client.settings
    point = get_forecast_point(beach)
    today = client.get_current_time().astimezone(beach.zone).date()

    for model in WeatherModel:
        yield build_metadata_request(settings, model)
    for endpoint in create_endpoints(client, await fetch_metadata(client)):
        yield endpoint.build_request(point)
    yield ndbc.build_latest_request(settings)
    for station_id in beach.nearest_buoy_ids[:1]:
        yield ndbc.build_history_request(settings, station_id)
    if beach.tide_station_id:
        yield TideEndpoint(settings, beach.tide_station_id, beach.zone).build_request(today)
    yield erddap.build_tile_request(settings.erddap_mur_url, erddap.MUR, point)
    yield erddap.build_tile_request(settings.erddap_glsea_url, erddap.GLSEA, LAKE_ERIE)
    yield epa_uv.build_town_request(settings, beach, today)
    yield inaturalist.build_this_month_request(settings, beach, today)

    point_request = build_point_request(settings, *point)
    yield point_request
    result = await client.fetch_or_none(point_request)
    if result and (nws_point := result.value):
        if nws_point.grid_cell:
            yield build_grid_request(settings, nws_point.grid_cell)
        if nws_point.forecast_zone_id:
            yield nws_alerts.build_alerts_request(settings, [nws_point.forecast_zone_id])
        if nws_point.office:
            yield nws_surf_zone.build_product_list_request(settings, nws_point.office)
