"""Deletes expired rows. Reads already ignore them, and any number of processes may purge at once."""

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete

from seaward.accounts.models import MemberSession, RateLimitCounter, SignInRequest
from seaward.morning_alerts.models import AlertClaim, AlertSend
from seaward.providers.cache import purge_provider_data
from seaward.services import Clock
from seaward.visibility.models import VisibilityReportRow

PURGE_INTERVAL_MINUTES = 10
EXPIRING_TABLES = (SignInRequest, RateLimitCounter, MemberSession, VisibilityReportRow, AlertClaim, AlertSend)


async def purge_expired_rows(engine: AsyncEngine, clock: Clock) -> None:
    now = clock()
    for table in EXPIRING_TABLES:
        async with engine.begin() as connection:
            await connection.execute(delete(table).where(col(table.expires_at) <= now))
    await purge_provider_data(engine, now)
