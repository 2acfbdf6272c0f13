"""Looking up, renewing and revoking sessions."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.errors import UnauthorizedError
from seaward.accounts.models import Member, MemberSession
from seaward.accounts.schemas import AuthSession, MemberProfile
from seaward.accounts.tokens import TokenClaims, encode_token
from seaward.events import SessionRevoked, build_topic, publish_event

SESSION_LIFETIME = timedelta(days=90)


def build_auth_session(secret: SecretStr, member_session: MemberSession, member: Member) -> AuthSession:
    return AuthSession(
        token=encode_token(secret, TokenClaims(member_session.id, member_session.expires_at)),
        expires_at=member_session.expires_at,
        member=MemberProfile.model_validate(member, from_attributes=True),
    )


async def get_member_session(session: AsyncSession, session_id: UUID) -> MemberSession:
    member_session = await session.get(MemberSession, session_id)
    if member_session is None:
        raise UnauthorizedError
    return member_session


async def renew_session(
    session: AsyncSession, secret: SecretStr, session_id: UUID, member: Member, now: datetime
) -> AuthSession:
    """Earlier tokens stay valid until their own expiry, so a lost reply does not sign the device out."""
    statement = (
        update(MemberSession)
        .where(col(MemberSession.id) == session_id)
        .values(expires_at=now + SESSION_LIFETIME)
        .returning(MemberSession)
    )
    member_session = (await session.exec(statement)).scalar_one_or_none()
    if member_session is None:
        raise UnauthorizedError
    await session.commit()
    return build_auth_session(secret, member_session, member)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(MemberSession).where(col(MemberSession.id) == session_id))
    await publish_event(session, build_topic("session", session_id), SessionRevoked())
    await session.commit()
