"""Daily call budgets, counted in PostgreSQL so that they hold across processes."""

import hashlib
import hmac
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete

from seaward.providers.errors import BudgetExceededError
from seaward.providers.models import ProviderCallCount
from seaward.providers.optional_database import OptionalDatabase
from seaward.providers.request import Provider

TOTAL_SCOPE = "total"
ALL_CLIENTS_SHARE = 0.8
"""The remainder is reserved for background jobs."""
ONE_CLIENT_SHARE = 0.15


class CallBudget:
    def __init__(self, database: OptionalDatabase, hash_key: bytes) -> None:
        self._database = database
        self._hash_key = hash_key

    async def spend(self, provider: Provider, cost: int, client_address: str | None, day: date) -> None:
        """Count `cost` calls, or raise `BudgetExceededError`. A background job has no `client_address`.

        Calls made while the database is unavailable are not counted.
        """
        budget = provider.daily_call_budget
        limits_by_scope: dict[str, float] = {TOTAL_SCOPE: budget}
        if client_address is not None:
            limits_by_scope = {
                self._hash_address(client_address, day): budget * ONE_CLIENT_SHARE,
                TOTAL_SCOPE: budget * ALL_CLIENTS_SHARE,
            }

        async def add_calls(connection: AsyncConnection) -> None:
            rows = [
                {"day": day, "provider": provider.name, "scope": scope, "call_count": cost}
                for scope in limits_by_scope
            ]
            upsert = (
                insert(ProviderCallCount)
                .values(rows)
                .on_conflict_do_update(
                    index_elements=["day", "provider", "scope"],
                    set_={"call_count": ProviderCallCount.call_count + cost},
                )
                .returning(col(ProviderCallCount.scope), col(ProviderCallCount.call_count))
            )
            for scope, call_count in await connection.execute(upsert):
                if call_count > limits_by_scope[scope]:
                    # Raising rolls the transaction back, so a refused call is not counted.
                    raise BudgetExceededError(f"{provider.name}: daily budget of scope {scope} is spent")

        await self._database.run_transaction(add_calls)

    async def clear(self) -> None:
        statement = delete(ProviderCallCount)
        await self._database.run_transaction(lambda connection: connection.execute(statement))

    def _hash_address(self, client_address: str, day: date) -> str:
        return hmac.new(self._hash_key, f"{day} {client_address}".encode(), hashlib.sha256).hexdigest()[:16]
