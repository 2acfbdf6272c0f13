"""Changing and deleting an account."""

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.models import Member, MemberSession, SignInRequest
from seaward.events import MemberChanged, SessionRevoked, build_topic, publish_event
from seaward.visibility.service import publish_author_change


async def set_first_name(session: AsyncSession, member: Member, first_name: str) -> None:
    member.first_name = first_name
    await publish_event(session, build_topic("member", member.id), MemberChanged())
    await publish_author_change(session, member.id)
    await session.commit()


async def delete_account(session: AsyncSession, member: Member) -> None:
    await session.exec(delete(SignInRequest).where(col(SignInRequest.email) == member.email))
    session_ids = await session.exec(select(MemberSession.id).where(MemberSession.member_id == member.id))
    for session_id in session_ids:
        await publish_event(session, build_topic("session", session_id), SessionRevoked())
    await publish_author_change(session, member.id)
    await session.delete(member)
    await session.commit()
