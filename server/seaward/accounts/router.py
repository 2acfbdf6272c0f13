from fastapi import APIRouter, Request

from seaward.accounts import sessions, sign_in
from seaward.accounts.dependencies import LockedMemberDep, MemberSessionDep
from seaward.accounts.schemas import AuthSession, CodeRequest, CodeVerification, IssuedCode
from seaward.client_address import get_client_key
from seaward.dependencies import ClockDep, ServicesDep, SessionDep, SettingsDep
from seaward.errors import describe_errors

router = APIRouter(tags=["accounts"])


@router.post("/auth/request-code")
async def request_code(
    body: CodeRequest, request: Request, session: SessionDep, settings: SettingsDep, services: ServicesDep
) -> IssuedCode:
    """Email a sign-in code. Error codes: `rate_limited`, `mail_unavailable`."""
    client_key = get_client_key(request)
    return await sign_in.send_code(session, settings.session_secret, services, body.email, client_key)


@router.post("/auth/verify", responses=describe_errors(400))
async def verify_code(
    body: CodeVerification, session: SessionDep, settings: SettingsDep, clock: ClockDep
) -> AuthSession:
    """Exchange a code for a token, creating the account at the first sign-in.

    Error codes: `code_incorrect`, `code_expired`, `code_attempts_exhausted`.
    """
    return await sign_in.redeem_code(session, settings.session_secret, body, clock())


@router.post("/auth/refresh", responses=describe_errors(401))
async def refresh_token(
    member_session: MemberSessionDep,
    member: LockedMemberDep,
    session: SessionDep,
    settings: SettingsDep,
    clock: ClockDep,
) -> AuthSession:
    """Return a token for the same session with a later expiry."""
    return await sessions.renew_session(session, settings.session_secret, member_session.id, member, clock())


@router.post("/auth/sign-out", status_code=204, responses=describe_errors(401))
async def sign_out(member_session: MemberSessionDep, session: SessionDep) -> None:
    """Revoke every token of this session. The member's other devices stay signed in."""
    await sessions.revoke_session(session, member_session.id)
