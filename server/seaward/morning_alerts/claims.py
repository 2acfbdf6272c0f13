"""Finds due alerts and claims their mornings. A claim is committed before anything is sent."""

import logging
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.models import Member
from seaward.catalog import Beach, load_beaches
from seaward.morning_alerts.decision import AlertKey, Decision, Recipient, decide_alert, is_alert_period
from seaward.morning_alerts.models import AlertClaim, ClaimStatus
from seaward.morning_alerts.outlook import Outlook
from seaward.morning_alerts.push_tokens import list_tokens_by_member
from seaward.preferences.alert_times import get_next_alert_time
from seaward.preferences.models import LimitsRow, SavedBeachRow, UnitSettingsRow

logger = logging.getLogger(__name__)

CLAIM_LIFETIME = timedelta(days=2)


async def list_due_alerts(session: AsyncSession, now: datetime) -> list[AlertKey]:
    """Sorted by beach, so that a batch needs few forecasts."""
    rows = await session.exec(
        select(SavedBeachRow.member_id, SavedBeachRow.beach_id)
        .where(col(SavedBeachRow.alert_due_at) <= now)
        .order_by(col(SavedBeachRow.beach_id))
    )
    return [AlertKey(*row) for row in rows]


async def lock_members(session: AsyncSession, keys: Sequence[AlertKey]) -> set[UUID]:
    """Return the members that still exist, and block their deletion until the transaction ends."""
    statement = select(Member.id).where(col(Member.id).in_({key.member_id for key in keys}))
    return set(await session.exec(statement.with_for_update(read=True, key_share=True)))


async def claim_alerts(
    session: AsyncSession, keys: Sequence[AlertKey], outlooks: Mapping[str, Outlook], now: datetime
) -> list[Decision]:
    """Decide the alerts of `keys` that are still due, commit, and return the newly claimed decisions.

    An alert that cannot be decided yet stays due, so the next run tries it again.
    """
    tokens_by_member = await list_tokens_by_member(session, await lock_members(session, keys), now)
    decisions = []
    for row, limits_row, units_row in await _lock_due_rows(session, keys, now):
        beach = load_beaches().get(row.beach_id)
        tokens = tokens_by_member.get(row.member_id)
        if beach and tokens and is_alert_period(beach, row.alert_local_time, now):
            recipient = Recipient(row.member_id, tokens, limits_row, units_row)
            decision = _try_to_decide(recipient, beach, outlooks.get(beach.id), now)
            if decision is None:
                continue
            decisions.append(decision)
        row.alert_due_at = get_next_alert_time(row.beach_id, row.alert_local_time, now)
    claimed_keys = await _insert_claims(session, decisions, now) if decisions else set()
    await session.commit()
    return [decision for decision in decisions if decision.key in claimed_keys]


async def _lock_due_rows(
    session: AsyncSession, keys: Sequence[AlertKey], now: datetime
) -> Sequence[tuple[SavedBeachRow, LimitsRow | None, UnitSettingsRow | None]]:
    rows = await session.exec(
        select(SavedBeachRow, LimitsRow, UnitSettingsRow)
        .outerjoin(LimitsRow, col(LimitsRow.member_id) == SavedBeachRow.member_id)
        .outerjoin(UnitSettingsRow, col(UnitSettingsRow.member_id) == SavedBeachRow.member_id)
        .where(tuple_(col(SavedBeachRow.member_id), col(SavedBeachRow.beach_id)).in_(keys))
        .with_for_update(of=SavedBeachRow, skip_locked=True)
    )
    # In the query, this condition would tempt the planner to scan the index of all due rows for each batch.
    return [each for each in rows if each[0].alert_due_at and each[0].alert_due_at <= now]


def _try_to_decide(
    recipient: Recipient, beach: Beach, outlook: Outlook | None, now: datetime
) -> Decision | None:
    try:
        return decide_alert(recipient, beach, outlook, now) if outlook else None
    except Exception:
        logger.exception("Deciding an alert failed", extra=AlertKey(recipient.member_id, beach.id)._asdict())
        return None


async def _insert_claims(session: AsyncSession, decisions: list[Decision], now: datetime) -> set[AlertKey]:
    """Return the keys whose morning had no claim yet."""
    claims = [
        {
            **decision.key._asdict(),
            "local_date": decision.local_date,
            "status": ClaimStatus.NO_WINDOW if decision.body is None else ClaimStatus.SENDING,
            "claimed_at": now,
            "expires_at": now + CLAIM_LIFETIME,
        }
        for decision in decisions
    ]
    statement = (
        insert(AlertClaim)
        .on_conflict_do_nothing()
        .returning(col(AlertClaim.member_id), col(AlertClaim.beach_id))
    )
    connection = await session.connection()
    return {AlertKey(*row) for row in await connection.execute(statement, claims)}
