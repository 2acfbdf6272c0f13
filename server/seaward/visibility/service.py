"""Today's underwater visibility reports."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import SecretStr
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.models import Member
from seaward.accounts.rate_limits import RateLimit, enforce_rate_limit
from seaward.catalog import Beach
from seaward.errors import ApiError, NotFoundError
from seaward.events import VisibilityChanged, build_topic, publish_event
from seaward.visibility.models import HiddenAuthor, VisibilityFlag, VisibilityReportRow
from seaward.visibility.schemas import VisibilityReport, VisibilityReportCreate

HIDING_FLAG_COUNT = 3
MAX_LISTED_REPORTS = 200
BEACH_RATE_LIMIT = RateLimit("report_beach", max_request_count=1, window=timedelta(minutes=30))
MEMBER_RATE_LIMIT = RateLimit("report_member", max_request_count=30, window=timedelta(hours=1))


class FirstNameRequiredError(ApiError):
    status_code = 409
    code = "first_name_required"
    message = "Set firstName with PATCH /me before posting a report."


class ReportNotFoundError(NotFoundError):
    code = "report_not_found"
    message = "The report does not exist or has expired."


class NotReportAuthorError(ApiError):
    status_code = 403
    code = "not_report_author"
    message = "Only its author can delete a report."


class OwnReportError(ApiError):
    status_code = 403
    code = "own_report"
    message = "A member cannot flag their own report."


def get_next_midnight(now: datetime, zone: ZoneInfo) -> datetime:
    tomorrow = now.astimezone(zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, zone).astimezone(UTC)


def build_report(row: VisibilityReportRow, first_name: str, viewer_id: UUID | None) -> VisibilityReport:
    return VisibilityReport(
        id=row.id,
        beach_id=row.beach_id,
        first_name=first_name,
        visibility_ft=row.visibility_ft,
        note=row.note,
        created_at=row.created_at,
        expires_at=row.expires_at,
        is_own=row.member_id == viewer_id,
    )


async def list_reports(
    session: AsyncSession, beach: Beach, viewer_id: UUID | None, now: datetime
) -> list[VisibilityReport]:
    flag_count = select(func.count()).where(VisibilityFlag.report_id == VisibilityReportRow.id)
    hidden_author_ids = select(HiddenAuthor.author_id).where(HiddenAuthor.member_id == viewer_id)
    statement = (
        select(VisibilityReportRow, Member.first_name)
        .join(Member)
        .where(
            VisibilityReportRow.beach_id == beach.id,
            VisibilityReportRow.expires_at > now,
            flag_count.scalar_subquery() < HIDING_FLAG_COUNT,
            col(VisibilityReportRow.member_id).not_in(hidden_author_ids),
        )
        .order_by(col(VisibilityReportRow.created_at).desc())
        .limit(MAX_LISTED_REPORTS)
    )
    rows = await session.exec(statement)
    return [build_report(row, first_name, viewer_id) for row, first_name in rows if first_name is not None]


async def create_report(
    session: AsyncSession,
    secret: SecretStr,
    beach: Beach,
    member: Member,
    content: VisibilityReportCreate,
    now: datetime,
) -> VisibilityReport:
    if member.first_name is None:
        raise FirstNameRequiredError
    await enforce_rate_limit(session, secret, BEACH_RATE_LIMIT, f"{member.id}:{beach.id}", now)
    await enforce_rate_limit(session, secret, MEMBER_RATE_LIMIT, str(member.id), now)
    row = VisibilityReportRow(
        beach_id=beach.id,
        member_id=member.id,
        visibility_ft=content.visibility_ft,
        note=content.note,
        created_at=now,
        expires_at=get_next_midnight(now, beach.zone),
    )
    session.add(row)
    await publish_beach_change(session, beach.id)
    await session.commit()
    return build_report(row, member.first_name, member.id)


async def delete_report(session: AsyncSession, report_id: UUID, member_id: UUID, now: datetime) -> None:
    row = await lock_report(session, report_id, now)
    if row.member_id != member_id:
        raise NotReportAuthorError
    await session.delete(row)
    await publish_beach_change(session, row.beach_id)
    await session.commit()


async def flag_report(session: AsyncSession, report_id: UUID, member_id: UUID, now: datetime) -> None:
    row = await lock_report(session, report_id, now)
    if row.member_id == member_id:
        raise OwnReportError
    await session.merge(VisibilityFlag(report_id=row.id, member_id=member_id))
    await session.merge(HiddenAuthor(member_id=member_id, author_id=row.member_id))
    await publish_beach_change(session, row.beach_id)
    await session.commit()


async def lock_report(session: AsyncSession, report_id: UUID, now: datetime) -> VisibilityReportRow:
    row = await session.get(VisibilityReportRow, report_id, with_for_update=True)
    if row is None or row.expires_at <= now:
        raise ReportNotFoundError
    return row


async def publish_beach_change(session: AsyncSession, beach_id: str) -> None:
    await publish_event(session, build_topic("beach", beach_id), VisibilityChanged(beach_id=beach_id))


async def publish_author_change(session: AsyncSession, member_id: UUID) -> None:
    """Publish a change at each beach that lists a report by `member_id`. The caller commits."""
    statement = select(VisibilityReportRow.beach_id).where(VisibilityReportRow.member_id == member_id)
    for beach_id in await session.exec(statement.distinct()):
        await publish_beach_change(session, beach_id)
