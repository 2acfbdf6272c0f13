"""Combines concurrent cache reads, since 50 summaries would otherwise take hundreds of transactions."""

import asyncio
from collections.abc import Sequence
from typing import Any

from seaward.providers.cache import ProviderCache
from seaward.providers.request import ProviderRequest
from seaward.providers.task_registry import TaskRegistry
from seaward.services import Clock


class CacheLoader:
    """Runs one query at a time. The requests that arrive meanwhile share the next one."""

    def __init__(self, cache: ProviderCache, clock: Clock) -> None:
        self._cache = cache
        self._clock = clock
        self._loads = TaskRegistry()
        self._lock = asyncio.Lock()
        self._next_load: asyncio.Task[None] | None = None
        self._next_requests: list[ProviderRequest[Any]] = []

    def start_load(self, requests: Sequence[ProviderRequest[Any]]) -> set[asyncio.Task[None]]:
        """Read `requests` from PostgreSQL into memory, sharing any read that is already running."""
        if unread := [request for request in requests if not self._loads.get(request.cache_key)]:
            if self._next_load is None or self._next_load.done():
                self._next_requests = []
                self._next_load = asyncio.create_task(self._load(self._next_requests))
            self._next_requests.extend(unread)
            self._loads.add([request.cache_key for request in unread], self._next_load)
        return {task for request in requests if (task := self._loads.get(request.cache_key))}

    async def cancel_loads(self) -> None:
        await self._loads.cancel_all()

    async def _load(self, requests: list[ProviderRequest[Any]]) -> None:
        async with self._lock:
            self._next_load = None
            await self._cache.load_into_memory(requests, self._clock())
