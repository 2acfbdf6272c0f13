"""An httpx transport that answers in each provider's wire format and can be told to fail."""

import asyncio
import math
from collections import Counter
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus

import httpx

from dev.providers import coops, erddap, ndbc, nws_gridpoints, open_meteo
from dev.providers.notices import NoticeStandIns
from dev.providers.scenario import Scenario
from seaward.catalog import Beach
from seaward.conditions.primary_model import get_forecast_point
from seaward.services import Clock

STAND_IN_URLS = {
    "open_meteo_url": "https://open-meteo.invalid",
    "open_meteo_marine_url": "https://open-meteo-marine.invalid",
    "nws_url": "https://nws.invalid",
    "coops_url": "https://coops.invalid",
    "ndbc_url": "https://ndbc.invalid",
    "epa_url": "https://epa.invalid",
    "inaturalist_url": "https://inaturalist.invalid",
    "erddap_mur_url": "https://erddap-mur.invalid/erddap",
    "erddap_glsea_url": "https://erddap-glsea.invalid/erddap",
}
"""Settings for the stand-ins. Cache keys include the host, so simulated and real values never mix."""

MAX_GRID_CELL_OFFSET_DEG = 0.06


class StandIn(StrEnum):
    OPEN_METEO_MARINE = "open-meteo-marine"
    OPEN_METEO_WEATHER = "open-meteo-weather"
    OPEN_METEO_METADATA = "open-meteo-metadata"
    NWS_POINTS = "nws-points"
    NWS_GRIDPOINTS = "nws-gridpoints"
    NWS_ALERTS = "nws-alerts"
    NWS_PRODUCTS = "nws-products"
    COOPS = "coops"
    NDBC = "ndbc"
    EPA = "epa"
    INATURALIST = "inaturalist"
    ERDDAP_MUR = "erddap-mur"
    ERDDAP_GLSEA = "erddap-glsea"


class FaultMode(StrEnum):
    HANG = "hang"
    TIMEOUT = "timeout"
    RATE_LIMITED = "429"
    SERVER_ERROR = "500"
    HTML = "html"
    EMPTY = "empty"
    CUT_OFF = "cut-off"


REPLY_BUILDERS: dict[StandIn, Callable[[httpx.URL, datetime, Scenario], httpx.Response]] = {
    StandIn.OPEN_METEO_MARINE: open_meteo.build_forecast_reply,
    StandIn.OPEN_METEO_WEATHER: open_meteo.build_forecast_reply,
    StandIn.OPEN_METEO_METADATA: open_meteo.build_metadata_reply,
    StandIn.NWS_GRIDPOINTS: nws_gridpoints.build_grid_reply,
    StandIn.COOPS: coops.build_predictions_reply,
    StandIn.NDBC: ndbc.build_station_reply,
    StandIn.ERDDAP_MUR: erddap.build_tile_reply,
    StandIn.ERDDAP_GLSEA: erddap.build_tile_reply,
}


class StandInTransport(httpx.AsyncBaseTransport):
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.notices = NoticeStandIns()
        self.reset()

    def reset(self) -> None:
        self.scenario = Scenario()
        self.notices.reset()
        self.faults: dict[StandIn, FaultMode] = {}
        self.beach_faults: dict[tuple[StandIn, Beach], FaultMode] = {}
        self.delay_seconds = 0.0
        self.call_counts: dict[StandIn, Counter[str]] = {stand_in: Counter() for stand_in in StandIn}
        """The number of calls per URL."""

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        stand_in = _identify_stand_in(request.url)
        self.call_counts[stand_in][str(request.url)] += 1
        await asyncio.sleep(self.delay_seconds)
        match self._find_fault(stand_in, request.url):
            case None:
                return self._build_reply(stand_in, request)
            case FaultMode.HANG:
                return await asyncio.Future[httpx.Response]()
            case FaultMode.TIMEOUT:
                raise httpx.ReadTimeout("simulated timeout", request=request)
            case FaultMode.RATE_LIMITED | FaultMode.SERVER_ERROR as status:
                return httpx.Response(int(status), text=HTTPStatus(int(status)).phrase)
            case FaultMode.HTML:
                return httpx.Response(HTTPStatus.OK, html="<!doctype html>\n<h1>Down for maintenance</h1>\n")
            case FaultMode.EMPTY:
                return httpx.Response(HTTPStatus.OK)
            case FaultMode.CUT_OFF:
                content = self._build_reply(stand_in, request).content
                return httpx.Response(HTTPStatus.OK, content=content[: min(len(content) // 2, 120)])

    def _find_fault(self, stand_in: StandIn, url: httpx.URL) -> FaultMode | None:
        for (faulty_stand_in, beach), mode in self.beach_faults.items():
            if faulty_stand_in == stand_in and BEACH_MATCHERS[stand_in](url, beach):
                return mode
        return self.faults.get(stand_in)

    def _build_reply(self, stand_in: StandIn, request: httpx.Request) -> httpx.Response:
        if stand_in in REPLY_BUILDERS:
            return REPLY_BUILDERS[stand_in](request.url, self._clock(), self.scenario)
        return self.notices.handle_request(request, self._clock())


def _identify_stand_in(url: httpx.URL) -> StandIn:
    host = url.host.removesuffix(".invalid")
    if url.path.endswith("/meta.json"):
        return StandIn.OPEN_METEO_METADATA
    if host == "open-meteo":
        return StandIn.OPEN_METEO_WEATHER
    return StandIn(f"nws-{url.path.split('/')[1]}" if host == "nws" else host)


def _has_forecast_point(url: httpx.URL, beach: Beach) -> bool:
    return get_forecast_point(beach) in open_meteo.list_requested_points(url)


def _has_grid_cell(url: httpx.URL, beach: Beach) -> bool:
    return (
        math.dist(nws_gridpoints.get_cell_position(url), get_forecast_point(beach)) < MAX_GRID_CELL_OFFSET_DEG
    )


BEACH_MATCHERS: dict[StandIn, Callable[[httpx.URL, Beach], bool]] = {
    StandIn.OPEN_METEO_MARINE: _has_forecast_point,
    StandIn.OPEN_METEO_WEATHER: _has_forecast_point,
    StandIn.NWS_GRIDPOINTS: _has_grid_cell,
    StandIn.COOPS: lambda url, beach: url.params["station"] == beach.tide_station_id,
}
"""The stand-ins that can fail for one beach only."""
