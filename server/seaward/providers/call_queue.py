"""Decides when each call to one provider may start, so that no backlog starves other callers."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from aiolimiter import AsyncLimiter
from cachetools import TTLCache

from seaward.providers.caller import Caller
from seaward.providers.request import Provider

PRIORITY_SHARE = 0.1
"""The share of `calls_per_period` after which a client's calls have low priority."""
PRIORITY_RESET_SECONDS = 60
"""A client regains priority after this long without a call."""
LOW_PRIORITY_RATE_SHARE = 0.6
MAX_TRACKED_CALLERS = 10_000


class CallQueue:
    def __init__(self, provider: Provider) -> None:
        self._provider = provider
        self._recent_costs: TTLCache[Caller, int] = TTLCache(MAX_TRACKED_CALLERS, PRIORITY_RESET_SECONDS)
        self._caller_semaphores: WeakValueDictionary[Caller, asyncio.Semaphore] = WeakValueDictionary()
        self._semaphore = asyncio.Semaphore(provider.max_concurrency)
        self._low_priority_semaphore = asyncio.Semaphore(provider.max_concurrency)
        self._low_priority_rate_limiter = AsyncLimiter(
            math.ceil(provider.calls_per_period * LOW_PRIORITY_RATE_SHARE), provider.period_seconds
        )

    def has_priority(self, caller: Caller, cost: int) -> bool:
        """Whether the next call of `caller` would have priority. A background job always has it."""
        total_cost = self._recent_costs.get(caller, 0) + cost
        return caller.client_address is None or total_cost <= self._provider.calls_per_period * PRIORITY_SHARE

    def record_call(self, caller: Caller, cost: int) -> None:
        self._recent_costs[caller] = self._recent_costs.get(caller, 0) + cost

    def get_caller_semaphore(self, caller: Caller) -> asyncio.Semaphore:
        """Limits `caller` to `max_concurrency` queue positions, so other callers' calls go between."""
        return self._caller_semaphores.setdefault(caller, asyncio.Semaphore(self._provider.max_concurrency))

    @asynccontextmanager
    async def acquire_slot(self, cost: int, has_priority: bool) -> AsyncIterator[None]:
        """All low-priority calls together get the queue positions of one caller and part of the rate."""
        if has_priority:
            async with self._semaphore:
                yield
        else:
            async with self._low_priority_semaphore:
                await self._low_priority_rate_limiter.acquire(cost)
                async with self._semaphore:
                    yield
