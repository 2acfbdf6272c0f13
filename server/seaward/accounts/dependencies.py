"""Authentication dependencies."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from seaward.accounts.errors import UnauthorizedError
from seaward.accounts.models import Member, MemberSession
from seaward.accounts.sessions import get_member_session
from seaward.accounts.tokens import decode_token
from seaward.dependencies import ClockDep, SessionDep, SettingsDep

CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def find_member_session(
    credentials: CredentialsDep, session: SessionDep, settings: SettingsDep, clock: ClockDep
) -> MemberSession | None:
    if credentials is None:
        return None
    claims = decode_token(settings.session_secret, credentials.credentials, clock())
    return await get_member_session(session, claims.session_id)


OptionalMemberSessionDep = Annotated[MemberSession | None, Depends(find_member_session)]
"""None without a token. A token that is present must be valid."""


async def require_member_session(member_session: OptionalMemberSessionDep) -> MemberSession:
    if member_session is None:
        raise UnauthorizedError
    return member_session


MemberSessionDep = Annotated[MemberSession, Depends(require_member_session)]


async def lock_member(member_session: MemberSessionDep, session: SessionDep) -> Member:
    # FOR NO KEY UPDATE: other members' rows can still reference this one while it is locked.
    member = await session.get(Member, member_session.member_id, with_for_update={"key_share": True})
    if member is None:
        raise UnauthorizedError
    return member


LockedMemberDep = Annotated[Member, Depends(lock_member)]
"""The signed-in member, locked until the transaction ends, so that one member's requests never interleave."""
