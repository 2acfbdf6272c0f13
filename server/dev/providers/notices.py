"""Stand-ins for NWS points, alerts and products, the EPA UV index and iNaturalist, with their controls."""

from datetime import datetime
from http import HTTPStatus
from typing import Any

import httpx
from fastapi import APIRouter

from dev.providers.inaturalist import SpeciesSpec, build_species_counts_reply
from dev.providers.notices_bulletins import (
    AlertSpec,
    RiskSpec,
    build_alert_feature,
    build_surf_zone_text,
    build_uv_row,
    get_bulletin_time,
    get_default_risk,
)
from dev.providers.notices_zones import (
    build_point_reply,
    get_land_zone_id,
    index_beaches_by_land_zone,
    index_beaches_by_office,
)
from seaward.catalog import Beach, load_beaches
from seaward.dependencies import BeachDep, ClockDep


class NoticeStandIns:
    def __init__(self) -> None:
        self._alerts_by_zone: dict[str, list[dict[str, Any]]] = {}
        self._risks_by_zone: dict[str, RiskSpec] = {}
        self._species_by_beach: dict[str, SpeciesSpec] = {}

    def reset(self) -> None:
        self._alerts_by_zone.clear()
        self._risks_by_zone.clear()
        self._species_by_beach.clear()

    def add_alert(self, beach: Beach, spec: AlertSpec, now: datetime) -> None:
        feature = build_alert_feature(beach, spec, now)
        self._alerts_by_zone.setdefault(get_land_zone_id(beach), []).append(feature)

    def set_risk(self, beach: Beach, spec: RiskSpec) -> None:
        self._risks_by_zone[get_land_zone_id(beach)] = spec

    def handle_request(self, request: httpx.Request, now: datetime) -> httpx.Response:
        body: object
        match request.url.path.split("/")[1:]:
            case ["points", position]:
                body = build_point_reply(*map(float, position.split(",")))
            case ["alerts", "active"]:
                zone_ids = request.url.params["zone"].split(",")
                body = {
                    "features": [each for zone_id in zone_ids for each in self._list_alerts(zone_id, now)]
                }
            case ["products", "types", "SRF", "locations", office]:
                body = {"@graph": self._list_products(office, now)}
            case ["products", product_id]:
                body = self._build_product(product_id)
            case ["efservice", "getEnvirofactsUVDAILY", "CITY", town, "STATE", state, "JSON"]:
                beaches = [
                    each for each in load_beaches().values() if (each.town, each.state) == (town, state)
                ]
                body = [build_uv_row(beach, now) for beach in beaches[:1]]
            case ["v1", "observations", "species_counts"]:
                body = build_species_counts_reply(request.url.params, self._species_by_beach)
            case _:
                return httpx.Response(HTTPStatus.NOT_FOUND)
        return httpx.Response(HTTPStatus.OK, json=body)

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix="/beaches/{beach_id}")

        @router.post("/alerts", status_code=HTTPStatus.NO_CONTENT)
        async def add_alert(beach: BeachDep, spec: AlertSpec, clock: ClockDep) -> None:
            self.add_alert(beach, spec, clock())

        @router.delete("/alerts", status_code=HTTPStatus.NO_CONTENT)
        async def clear_alerts(beach: BeachDep) -> None:
            self._alerts_by_zone[get_land_zone_id(beach)] = []

        @router.put("/rip-risk", status_code=HTTPStatus.NO_CONTENT)
        async def set_risk(beach: BeachDep, spec: RiskSpec) -> None:
            self.set_risk(beach, spec)

        @router.put("/marine-life", status_code=HTTPStatus.NO_CONTENT)
        async def set_species(beach: BeachDep, spec: SpeciesSpec) -> None:
            self._species_by_beach[beach.id] = spec

        return router

    def _get_risk(self, beach: Beach) -> RiskSpec:
        return self._risks_by_zone.get(get_land_zone_id(beach), get_default_risk(beach))

    def _list_alerts(self, zone_id: str, now: datetime) -> list[dict[str, Any]]:
        """Until a control changes its alerts, a zone whose default risk is High has a matching statement."""
        if zone_id in self._alerts_by_zone:
            return self._alerts_by_zone[zone_id]
        beach = index_beaches_by_land_zone().get(zone_id)
        if beach is None or get_default_risk(beach).level != "High":
            return []
        return [build_alert_feature(beach, AlertSpec(duration_hours=38), get_bulletin_time(beach, now))]

    def _list_products(self, office: str, now: datetime) -> list[dict[str, str]]:
        beach = index_beaches_by_office()[office]
        if self._get_risk(beach).level is None:
            return []
        issued = get_bulletin_time(beach, now)
        return [{"id": f"{office}-{issued.timestamp():.0f}", "issuanceTime": issued.isoformat()}]

    def _build_product(self, product_id: str) -> dict[str, str]:
        office, timestamp = product_id.split("-")
        beach = index_beaches_by_office()[office]
        issued = datetime.fromtimestamp(int(timestamp), beach.zone)
        text = build_surf_zone_text(beach, self._get_risk(beach), issued)
        return {"issuanceTime": issued.isoformat(), "productText": text}
