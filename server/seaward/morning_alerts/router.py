from fastapi import APIRouter

from seaward.accounts.dependencies import LockedMemberDep, MemberSessionDep
from seaward.dependencies import ClockDep, ServicesDep, SessionDep
from seaward.errors import describe_errors
from seaward.morning_alerts import push_tokens
from seaward.morning_alerts.schemas import AlertAvailability, PushTokenRegistration

router = APIRouter(tags=["morning alerts"])


@router.get("/morning-alerts")
async def get_alert_availability(services: ServicesDep) -> AlertAvailability:
    return AlertAvailability(is_available=services.push_sender is not None)


@router.put("/me/push-tokens", status_code=204, responses=describe_errors(401))
async def put_push_token(
    body: PushTokenRegistration,
    member_session: MemberSessionDep,
    _member: LockedMemberDep,
    session: SessionDep,
    clock: ClockDep,
) -> None:
    """Set this session's device, replacing its earlier token. The token leaves any other session."""
    await push_tokens.register_token(session, member_session.id, body, clock())


@router.delete("/me/push-tokens", status_code=204, responses=describe_errors(401))
async def delete_push_token(member_session: MemberSessionDep, session: SessionDep) -> None:
    """Stop sending alerts to this session's device."""
    await push_tokens.unregister_token(session, member_session.id)
