"""Parsed provider values in PostgreSQL, with the most recently used ones also held in memory."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar

from cachetools import LRUCache
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete, select

from seaward.providers.models import ProviderCacheEntry, ProviderCallCount
from seaward.providers.optional_database import OptionalDatabase
from seaward.providers.request import ProviderRequest

T = TypeVar("T")

MAX_MEMORY_JSON_BYTES = 12_000_000
ENTRY_OVERHEAD_BYTES = 200
RETENTION_AFTER_EXPIRY = timedelta(days=7)
MAX_CLOCK_SKEW = timedelta(minutes=1)


@dataclass(frozen=True)
class CachedValue(Generic[T]):
    value: T
    fetched_at: datetime
    json_size: int


class ProviderCache:
    def __init__(self, database: OptionalDatabase) -> None:
        self._database = database
        self._memory: LRUCache[str, CachedValue[Any]] = LRUCache(
            MAX_MEMORY_JSON_BYTES, getsizeof=lambda entry: entry.json_size + ENTRY_OVERHEAD_BYTES
        )

    def get_from_memory(self, request: ProviderRequest[T], now: datetime) -> CachedValue[T] | None:
        entry = self._memory.get(request.cache_key)
        return entry if entry and _is_usable(request, entry, now) else None

    async def load_into_memory(self, requests: Sequence[ProviderRequest[T]], now: datetime) -> None:
        """Copy the stored entries of `requests` that are newer than the ones in memory."""
        requests_by_key = {request.cache_key: request for request in requests}
        query = select(ProviderCacheEntry).where(col(ProviderCacheEntry.key).in_(requests_by_key))
        rows = await self._database.run_transaction(lambda connection: connection.execute(query))
        for row in rows or []:
            request = requests_by_key[row.key]
            current = self.get_from_memory(request, now)
            if current is None or current.fetched_at < row.fetched_at:
                with suppress(ValidationError):
                    value = request.value_adapter.validate_json(row.value_json)
                    self._memory[row.key] = CachedValue(value, row.fetched_at, len(row.value_json))

    async def store(self, values: Sequence[tuple[ProviderRequest[T], T]], fetched_at: datetime) -> None:
        rows = []
        for request, value in sorted(values, key=lambda pair: pair[0].cache_key):  # One row lock order.
            value_json = request.value_adapter.dump_json(value, by_alias=True).decode()
            self._memory[request.cache_key] = CachedValue(value, fetched_at, len(value_json))
            rows.append(
                {
                    "key": request.cache_key,
                    "value_json": value_json,
                    "fetched_at": fetched_at,
                    "purge_at": fetched_at + request.get_lifetime(value) + RETENTION_AFTER_EXPIRY,
                }
            )
        statement = insert(ProviderCacheEntry)
        upsert = statement.on_conflict_do_update(
            index_elements=["key"],
            set_={name: statement.excluded[name] for name in ("value_json", "fetched_at", "purge_at")},
        )
        await self._database.run_transaction(lambda connection: connection.execute(upsert, rows))

    async def clear(self) -> None:
        statement = delete(ProviderCacheEntry)
        await self._database.run_transaction(lambda connection: connection.execute(statement))
        self._memory.clear()


async def purge_provider_data(engine: AsyncEngine, now: datetime) -> None:
    """Delete cache entries past their retention and the call counts of earlier days."""
    async with engine.begin() as connection:
        await connection.execute(delete(ProviderCacheEntry).where(col(ProviderCacheEntry.purge_at) < now))
        await connection.execute(delete(ProviderCallCount).where(col(ProviderCallCount.day) < now.date()))


def _is_usable(request: ProviderRequest[T], entry: CachedValue[T], now: datetime) -> bool:
    age = now - entry.fetched_at
    return -MAX_CLOCK_SKEW <= age <= request.get_lifetime(entry.value) + RETENTION_AFTER_EXPIRY
