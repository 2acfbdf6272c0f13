"""Daily call budgets, counted in PostgreSQL so that they hold across processes."""

import hashlib
import hmac
from datetime import date

from cachetools import LRUCache
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete

from seaward.providers.errors import BudgetExceededError
from seaward.providers.models import ProviderCallCount
from seaward.providers.optional_database import OptionalDatabase
from seaward.providers.request import Provider

TOTAL_SCOPE = "total"
HEAVY_CLIENTS_SCOPE = "heavy"
ALL_CLIENTS_SHARE = 0.8
"""The remainder is reserved for background jobs."""
ONE_CLIENT_SHARE = 0.15
HEAVY_CLIENT_THRESHOLD = 0.02
"""The share after which a client's calls also count against HEAVY_CLIENTS_SHARE."""
HEAVY_CLIENTS_SHARE = 0.4
MAX_LIMITED_CLIENTS = 10_000


class CallBudget:
    def __init__(self, database: OptionalDatabase, hash_key: bytes) -> None:
        self._database = database
        self._hash_key = hash_key
        self._limited_days: LRUCache[tuple[Provider, str | None], date] = LRUCache(MAX_LIMITED_CLIENTS)

    def is_client_limited(self, provider: Provider, client_address: str | None, day: date) -> bool:
        """Whether this process has refused a call on `day` because of the client's own usage."""
        return self._limited_days.get((provider, client_address)) == day

    async def spend(self, provider: Provider, cost: int, client_address: str | None, day: date) -> None:
        """Count `cost` calls, or raise `BudgetExceededError`. A background job has no `client_address`.

        Calls made while the database is unavailable are not counted.
        """
        budget = provider.daily_call_budget

        async def add_calls(connection: AsyncConnection, scope: str, share: float) -> int:
            upsert = (
                insert(ProviderCallCount)
                .values(day=day, provider=provider.name, scope=scope, call_count=cost)
                .on_conflict_do_update(
                    index_elements=["day", "provider", "scope"],
                    set_={"call_count": ProviderCallCount.call_count + cost},
                )
                .returning(col(ProviderCallCount.call_count))
            )
            call_count = (await connection.execute(upsert)).scalar_one()
            if call_count > budget * share:
                if scope != TOTAL_SCOPE:
                    self._limited_days[provider, client_address] = day
                # Raising rolls the transaction back, so a refused call is not counted.
                raise BudgetExceededError(f"{provider.name}: daily budget of scope {scope} is spent")
            return call_count

        async def add_calls_to_scopes(connection: AsyncConnection) -> None:
            if client_address is None:
                await add_calls(connection, TOTAL_SCOPE, 1)
                return
            call_count = await add_calls(
                connection, self._hash_address(client_address, day), ONE_CLIENT_SHARE
            )
            if call_count - cost >= budget * HEAVY_CLIENT_THRESHOLD:
                await add_calls(connection, HEAVY_CLIENTS_SCOPE, HEAVY_CLIENTS_SHARE)
            await add_calls(connection, TOTAL_SCOPE, ALL_CLIENTS_SHARE)

        await self._database.run_transaction(add_calls_to_scopes)

    async def clear(self) -> None:
        self._limited_days.clear()
        statement = delete(ProviderCallCount)
        await self._database.run_transaction(lambda connection: connection.execute(statement))

    def _hash_address(self, client_address: str, day: date) -> str:
        return hmac.new(self._hash_key, f"{day} {client_address}".encode(), hashlib.sha256).hexdigest()[:16]
