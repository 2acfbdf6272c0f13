"""The devices that receive a member's alerts."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.errors import UnauthorizedError
from seaward.accounts.models import MemberSession
from seaward.morning_alerts.models import PushTokenRow
from seaward.morning_alerts.schemas import PushTokenRegistration
from seaward.push import PushPlatform, PushToken


async def register_token(
    session: AsyncSession, session_id: UUID, registration: PushTokenRegistration, now: datetime
) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    # The lock orders this write with a sign-out, and with other registrations of the session.
    member_session = await session.get(MemberSession, session_id, with_for_update=True)
    if member_session is None:
        raise UnauthorizedError
    await session.exec(delete(PushTokenRow).where(col(PushTokenRow.session_id) == session_id))
    values = {
        "session_id": session_id,
        "member_id": member_session.member_id,
        "platform": registration.platform.value,
        "updated_at": now,
    }
    await session.exec(
        insert(PushTokenRow)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    await session.commit()


async def unregister_token(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(PushTokenRow).where(col(PushTokenRow.session_id) == session_id))
    await session.commit()


async def list_tokens_by_member(
    session: AsyncSession, member_ids: Collection[UUID], now: datetime
) -> dict[UUID, list[PushToken]]:
    """Omits the members without a device, and the devices of sessions that expired and await the purge."""
    # A subquery is always a key lookup. For a join, the planner scans all sessions for each batch.
    expires_at = select(MemberSession.expires_at).where(MemberSession.id == PushTokenRow.session_id)
    rows = await session.exec(
        select(PushTokenRow.member_id, PushTokenRow.token, PushTokenRow.platform).where(
            col(PushTokenRow.member_id).in_(member_ids), expires_at.scalar_subquery() > now
        )
    )
    tokens_by_member = defaultdict(list)
    for member_id, token, platform in rows:
        tokens_by_member[member_id].append(PushToken(token, PushPlatform(platform)))
    return dict(tokens_by_member)
