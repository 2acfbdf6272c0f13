"""The routes under /dev/providers, which change what the stand-ins answer."""

from collections.abc import AsyncIterator
from datetime import date, timedelta
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from dev.providers.scenario import BuoyOverride, ForecastOverride
from dev.providers.transport import BEACH_MATCHERS, FaultMode, StandIn, StandInTransport
from seaward.dependencies import BeachDep, ClockDep
from seaward.errors import InvalidRequestError
from seaward.schemas import ApiModel

NO_CONTENT = HTTPStatus.NO_CONTENT


class Fault(ApiModel):
    mode: FaultMode


class Delay(ApiModel):
    milliseconds: float


class ModelAge(ApiModel):
    hours: float


async def clear_failures(request: Request) -> None:
    await request.state.provider_gateway.clear_failures()
    request.app.state.reply_store.clear()


async def clear_caches_afterwards(request: Request) -> AsyncIterator[None]:
    yield
    await request.state.provider_gateway.clear()
    request.app.state.reply_store.clear()


def create_controls_router(transport: StandInTransport) -> APIRouter:
    router = APIRouter(prefix="/dev/providers", include_in_schema=False)
    for child in (_create_scenario_router(transport), transport.notices.create_router()):
        router.include_router(child, dependencies=[Depends(clear_caches_afterwards, scope="function")])

    # The routes below keep cached provider values, as a recovery of a real provider would.

    @router.delete("/faults", status_code=NO_CONTENT)
    async def clear_faults(request: Request) -> None:
        transport.faults.clear()
        transport.beach_faults.clear()
        await clear_failures(request)

    @router.delete("/beaches/{beach_id}/failed-tide-days", status_code=NO_CONTENT)
    async def restore_tides(beach: BeachDep, request: Request) -> None:
        transport.scenario.restore_tides(beach)
        await clear_failures(request)

    @router.get("/calls")
    async def get_call_counts() -> dict[StandIn, dict[str, int]]:
        return {stand_in: dict(counts) for stand_in, counts in transport.call_counts.items()}

    return router


def _create_scenario_router(transport: StandInTransport) -> APIRouter:
    router = APIRouter()

    @router.post("/reset", status_code=NO_CONTENT)
    async def reset_stand_ins() -> None:
        transport.reset()

    @router.put("/faults/{stand_in}", status_code=NO_CONTENT)
    async def set_fault(stand_in: StandIn, fault: Fault) -> None:
        transport.faults[stand_in] = fault.mode

    @router.put("/delay", status_code=NO_CONTENT)
    async def set_delay(delay: Delay) -> None:
        transport.delay_seconds = delay.milliseconds / 1000

    @router.put("/model-age", status_code=NO_CONTENT)
    async def set_model_age(age: ModelAge) -> None:
        transport.scenario.model_age = timedelta(hours=age.hours)

    @router.put("/beaches/{beach_id}/faults/{stand_in}", status_code=NO_CONTENT)
    async def set_beach_fault(beach: BeachDep, stand_in: StandIn, fault: Fault) -> None:
        if stand_in not in BEACH_MATCHERS:
            raise InvalidRequestError(f"stand_in must be one of: {', '.join(BEACH_MATCHERS)}")
        transport.beach_faults[stand_in, beach] = fault.mode

    @router.put("/beaches/{beach_id}/forecast", status_code=NO_CONTENT)
    async def override_forecast(beach: BeachDep, overrides: list[ForecastOverride]) -> None:
        transport.scenario.override_forecast(beach, overrides)

    @router.put("/beaches/{beach_id}/buoys", status_code=NO_CONTENT)
    async def override_buoys(beach: BeachDep, override: BuoyOverride, clock: ClockDep) -> None:
        for station_id in beach.nearest_buoy_ids:
            transport.scenario.override_station(station_id, override, clock())

    @router.put("/beaches/{beach_id}/failed-tide-days/{day}", status_code=NO_CONTENT)
    async def fail_tide_day(beach: BeachDep, day: date) -> None:
        transport.scenario.fail_tide_day(beach, day)

    return router
