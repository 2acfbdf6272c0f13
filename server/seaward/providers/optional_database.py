import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

logger = logging.getLogger(__name__)

T = TypeVar("T")

MAX_CONNECTIONS = 4
TRANSACTION_TIMEOUT_SECONDS = 1.5
"""Shorter than the time that a request gives the primary model."""
SUSPENSION_SECONDS = 5


class OptionalDatabase:
    """Runs transactions that a reply can do without, so that conditions outlive a PostgreSQL outage."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._semaphore = asyncio.Semaphore(MAX_CONNECTIONS)
        self._suspended_until = 0.0

    async def run_transaction(self, operation: Callable[[AsyncConnection], Awaitable[T]]) -> T | None:
        """Return the result of `operation`, or None if the database is unavailable."""
        loop = asyncio.get_running_loop()
        async with self._semaphore:
            if loop.time() < self._suspended_until:
                return None
            task = asyncio.create_task(self._execute(operation))
            try:
                # The shield ends the wait on time: cancelling a query on a frozen server takes seconds more.
                return await asyncio.wait_for(asyncio.shield(task), TRANSACTION_TIMEOUT_SECONDS)
            except (SQLAlchemyError, OSError) as error:
                logger.warning("Provider database unavailable", extra={"error": type(error).__name__})
                self._suspended_until = loop.time() + SUSPENSION_SECONDS
                return None
            finally:
                task.cancel()

    async def _execute(self, operation: Callable[[AsyncConnection], Awaitable[T]]) -> T:
        async with self._engine.begin() as connection:
            return await operation(connection)
