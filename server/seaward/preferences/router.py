from typing import Annotated

from fastapi import APIRouter, Query

from seaward.accounts.dependencies import LockedMemberDep
from seaward.dependencies import ClockDep, SessionDep
from seaward.errors import describe_errors
from seaward.preferences import service
from seaward.preferences.schemas import (
    Identifier,
    LimitsDocument,
    LimitsWrite,
    SavedBeachesDocument,
    SavedBeachesWrite,
    SettingsDocument,
    SettingsWrite,
)

router = APIRouter(prefix="/me", tags=["preferences"], responses=describe_errors(401))

DeviceIdQuery = Annotated[
    Identifier | None,
    Query(alias="deviceId", description="The device whose lastAppliedChangeNumber to return."),
]


@router.get("/saved-beaches")
async def get_saved_beaches(
    member: LockedMemberDep, session: SessionDep, device_id: DeviceIdQuery = None
) -> SavedBeachesDocument:
    return await service.read_saved_beaches(session, member.id, device_id)


@router.put("/saved-beaches", responses=describe_errors(409))
async def put_saved_beaches(
    body: SavedBeachesWrite, member: LockedMemberDep, session: SessionDep, clock: ClockDep
) -> SavedBeachesDocument:
    return await service.write_saved_beaches(session, member.id, body, clock())


@router.get("/limits")
async def get_limits(
    member: LockedMemberDep, session: SessionDep, device_id: DeviceIdQuery = None
) -> LimitsDocument:
    return await service.read_limits(session, member.id, device_id)


@router.put("/limits", responses=describe_errors(409))
async def put_limits(
    body: LimitsWrite, member: LockedMemberDep, session: SessionDep, clock: ClockDep
) -> LimitsDocument:
    return await service.write_limits(session, member.id, body, clock())


@router.get("/settings")
async def get_settings(
    member: LockedMemberDep, session: SessionDep, device_id: DeviceIdQuery = None
) -> SettingsDocument:
    return await service.read_settings(session, member.id, device_id)


@router.put("/settings", responses=describe_errors(409))
async def put_settings(
    body: SettingsWrite, member: LockedMemberDep, session: SessionDep, clock: ClockDep
) -> SettingsDocument:
    return await service.write_settings(session, member.id, body, clock())
