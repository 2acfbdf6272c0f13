from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from seaward.accounts.dependencies import LockedMemberDep, OptionalMemberSessionDep
from seaward.dependencies import BeachDep, ClockDep, SessionDep, SettingsDep
from seaward.errors import describe_errors
from seaward.visibility import service
from seaward.visibility.schemas import VisibilityReport, VisibilityReportCreate, VisibilityReports

router = APIRouter(tags=["visibility"], responses=describe_errors(401))


# The empty security requirement is how OpenAPI marks the token as optional.
@router.get("/beaches/{beach_id}/visibility", openapi_extra={"security": [{}]})
async def list_visibility_reports(
    beach: BeachDep,
    member_session: OptionalMemberSessionDep,
    session: SessionDep,
    clock: ClockDep,
    day: Literal["today"] = "today",
) -> VisibilityReports:
    """A token is optional. It sets `isOwn` and removes the reports of authors that the member flagged."""
    viewer_id = member_session.member_id if member_session else None
    return VisibilityReports(reports=await service.list_reports(session, beach, viewer_id, clock()))


@router.post("/beaches/{beach_id}/visibility", status_code=201, responses=describe_errors(409))
async def create_visibility_report(
    body: VisibilityReportCreate,
    beach: BeachDep,
    member: LockedMemberDep,
    session: SessionDep,
    settings: SettingsDep,
    clock: ClockDep,
) -> VisibilityReport:
    """Error codes: `first_name_required`, and `rate_limited` within 30 minutes of the last report here."""
    return await service.create_report(session, settings.session_secret, beach, member, body, clock())


@router.delete("/visibility/{report_id}", status_code=204, responses=describe_errors(403))
async def delete_visibility_report(
    report_id: UUID, member: LockedMemberDep, session: SessionDep, clock: ClockDep
) -> None:
    await service.delete_report(session, report_id, member.id, clock())


@router.post("/visibility/{report_id}/flags", status_code=204, responses=describe_errors(403))
async def flag_visibility_report(
    report_id: UUID, member: LockedMemberDep, session: SessionDep, clock: ClockDep
) -> None:
    """Hide the author's reports from this member. Flags from three members hide the report from everyone."""
    await service.flag_report(session, report_id, member.id, clock())
