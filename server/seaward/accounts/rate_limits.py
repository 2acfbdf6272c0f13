"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.keyed_hash import compute_keyed_hash
from seaward.accounts.models import RateLimitCounter
from seaward.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta
    """Starts at the first request for a key."""


async def enforce_rate_limit(
    session: AsyncSession, secret: SecretStr, limit: RateLimit, key: str, now: datetime
) -> None:
    """Count one request for `key`, or raise RateLimitedError. It counts only if the caller commits."""
    window_end = now + limit.window
    has_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            name=limit.name,
            key_hash=compute_keyed_hash(secret, limit.name, key),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=["name", "key_hash"],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((has_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at))
    )
    request_count, expires_at = (await session.exec(statement)).one()
    if request_count > limit.max_request_count:
        raise RateLimitedError((expires_at - now).total_seconds())
