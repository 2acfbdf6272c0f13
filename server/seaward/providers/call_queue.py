"""Decides when each call to one provider may start, so that no backlog starves other callers."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from aiolimiter import AsyncLimiter
from cachetools import TTLCache

from seaward.providers.caller import Caller
from seaward.providers.request import Provider

PRIORITY_CALL_COUNT = 12
"""The calls after which a client has low priority: enough to open a few uncached beaches."""
MAX_PRIORITY_SHARE = 0.05
"""Caps PRIORITY_CALL_COUNT at this share of `calls_per_period`."""
PRIORITY_RESET_SECONDS = 60
"""A client regains priority after this long without a call."""
RESERVED_SHARE = 0.5
"""The share of `calls_per_period` that low-priority calls leave available at all times."""
POLL_INTERVAL_SECONDS = 0.1
MAX_TRACKED_CALLERS = 10_000


class CallQueue:
    def __init__(self, provider: Provider) -> None:
        self._provider = provider
        self._max_priority_cost = min(PRIORITY_CALL_COUNT, provider.calls_per_period * MAX_PRIORITY_SHARE)
        self._recent_costs: TTLCache[Caller, int] = TTLCache(MAX_TRACKED_CALLERS, PRIORITY_RESET_SECONDS)
        self._caller_semaphores: WeakValueDictionary[Caller, asyncio.Semaphore] = WeakValueDictionary()
        self._semaphore = asyncio.Semaphore(provider.max_concurrency)
        self._low_priority_semaphore = asyncio.Semaphore(provider.max_concurrency)
        self.rate_limiter = AsyncLimiter(provider.calls_per_period, provider.period_seconds)

    def has_priority(self, caller: Caller, cost: int) -> bool:
        """Whether the next call of `caller` would have priority. A background job always has it."""
        total_cost = self._recent_costs.get(caller, 0) + cost
        return caller.client_address is None or total_cost <= self._max_priority_cost

    def record_call(self, caller: Caller, cost: int) -> None:
        self._recent_costs[caller] = self._recent_costs.get(caller, 0) + cost

    def get_caller_semaphore(self, caller: Caller) -> asyncio.Semaphore:
        """Limits `caller` to `max_concurrency` queue positions, so other callers' calls go between."""
        return self._caller_semaphores.setdefault(caller, asyncio.Semaphore(self._provider.max_concurrency))

    @asynccontextmanager
    async def acquire_slot(self, cost: int, has_priority: bool) -> AsyncIterator[None]:
        """All low-priority calls together get the queue positions of one caller."""
        if has_priority:
            async with self._semaphore:
                yield
        else:
            async with self._low_priority_semaphore:
                await self._wait_for_unreserved_capacity(cost)
                async with self._semaphore:
                    yield

    async def _wait_for_unreserved_capacity(self, cost: int) -> None:
        reserved_cost = int(self._provider.calls_per_period * RESERVED_SHARE)
        while not self.rate_limiter.has_capacity(cost + reserved_cost):  # noqa: ASYNC110 (time frees capacity)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
