"""Sends claimed alerts and records what became of them."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.morning_alerts.claims import lock_members
from seaward.morning_alerts.decision import Decision
from seaward.morning_alerts.models import AlertClaim, AlertSend, ClaimStatus, PushTokenRow
from seaward.preferences.models import SavedBeachRow
from seaward.push import PushOutcome, PushSender, PushToken

logger = logging.getLogger(__name__)

SEND_RECORD_LIFETIME = timedelta(days=30)
ABANDONED_CLAIM_AGE = timedelta(minutes=10)


@dataclass(frozen=True)
class Delivery:
    decision: Decision
    outcomes: dict[PushToken, PushOutcome]

    @property
    def claim_status(self) -> ClaimStatus | None:
        """None releases the claim: no device can have the alert, and a retry may reach one."""
        outcomes = set(self.outcomes.values())
        if PushOutcome.ACCEPTED in outcomes:
            return ClaimStatus.SENT
        if PushOutcome.UNKNOWN in outcomes:
            return ClaimStatus.UNKNOWN
        return None if PushOutcome.FAILED in outcomes else ClaimStatus.REJECTED


async def deliver_alert(sender: PushSender, decision: Decision, body: str) -> Delivery:
    async def send_push(token: PushToken) -> PushOutcome:
        try:
            return await sender.send(token, decision.title, body)
        except Exception:
            logger.exception("The push sender raised", extra=decision.key._asdict())
            return PushOutcome.UNKNOWN

    outcomes = await asyncio.gather(*map(send_push, decision.tokens))
    delivery = Delivery(decision, dict(zip(decision.tokens, outcomes, strict=True)))
    if delivery.claim_status == ClaimStatus.UNKNOWN:
        logger.warning("Alert has an unknown outcome and is not retried", extra=decision.key._asdict())
    return delivery


async def record_deliveries(session: AsyncSession, deliveries: Sequence[Delivery], now: datetime) -> None:
    member_ids = await lock_members(session, [delivery.decision.key for delivery in deliveries])
    decisions_by_status: dict[ClaimStatus | None, list[Decision]] = defaultdict(list)
    for delivery in deliveries:
        if delivery.decision.key.member_id in member_ids:
            decisions_by_status[delivery.claim_status].append(delivery.decision)

    for status, decisions in decisions_by_status.items():
        if status is None:
            await _release_claims(session, decisions, now)
        else:
            await session.exec(update(AlertClaim).where(_match_claims(decisions)).values(status=status))
    session.add_all(
        AlertSend(
            **decision.key._asdict(),
            local_date=decision.local_date,
            sent_at=now,
            expires_at=now + SEND_RECORD_LIFETIME,
        )
        for decision in decisions_by_status[ClaimStatus.SENT]
    )
    await _delete_dead_tokens(session, deliveries)
    await session.commit()


async def close_abandoned_claims(session: AsyncSession, now: datetime) -> None:
    """Log, once, the claims of a process that stopped between claiming and recording."""
    result = await session.exec(
        update(AlertClaim)
        .where(col(AlertClaim.status) == ClaimStatus.SENDING)
        .where(col(AlertClaim.claimed_at) <= now - ABANDONED_CLAIM_AGE)
        .values(status=ClaimStatus.UNKNOWN)
        .returning(col(AlertClaim.member_id), col(AlertClaim.beach_id))
    )
    for row in result:
        logger.warning("Alert was claimed but never recorded, and is not retried", extra=row._asdict())
    await session.commit()


def _match_claims(decisions: list[Decision]) -> ColumnElement[bool]:
    columns = tuple_(col(AlertClaim.member_id), col(AlertClaim.beach_id), col(AlertClaim.local_date))
    return columns.in_([(*decision.key, decision.local_date) for decision in decisions])


async def _release_claims(session: AsyncSession, decisions: list[Decision], now: datetime) -> None:
    await session.exec(delete(AlertClaim).where(_match_claims(decisions)))
    keys = [decision.key for decision in decisions]
    await session.exec(
        update(SavedBeachRow)
        .where(tuple_(col(SavedBeachRow.member_id), col(SavedBeachRow.beach_id)).in_(keys))
        .where(col(SavedBeachRow.alert_enabled))
        .values(alert_due_at=now.replace(second=0, microsecond=0) + timedelta(minutes=1))
    )


async def _delete_dead_tokens(session: AsyncSession, deliveries: Sequence[Delivery]) -> None:
    dead_tokens = [
        token.token
        for delivery in deliveries
        for token, outcome in delivery.outcomes.items()
        if outcome == PushOutcome.DEAD_TOKEN
    ]
    if dead_tokens:
        await session.exec(delete(PushTokenRow).where(col(PushTokenRow.token).in_(dead_tokens)))
