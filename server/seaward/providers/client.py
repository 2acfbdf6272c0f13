"""One caller's access to provider values: the cache first, then the provider, within a deadline."""

import asyncio
import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from typing import Annotated, Self, TypeVar
from zoneinfo import ZoneInfo

from fastapi import Depends, Request

from seaward.client_address import get_client_key
from seaward.errors import RateLimitedError
from seaward.local_days import get_day_bounds
from seaward.providers.caller import Caller
from seaward.providers.errors import BudgetExceededError, ProviderError, ProviderPendingError
from seaward.providers.gateway import ProviderGateway
from seaward.providers.request import ProviderBatch, ProviderRequest, ProviderResult
from seaward.reply_cache import get_wait_seconds
from seaward.settings import Settings

T = TypeVar("T")
Item = TypeVar("Item")

REQUEST_TIMEOUT_SECONDS = 4
DEFAULT_MAX_AGE_IN_LIFETIMES = 2


@dataclass(frozen=True)
class ProviderClient:
    gateway: ProviderGateway
    caller: Caller
    deadline: float
    """In `time.monotonic()` seconds. It is shared by all fetches, so sequential calls cannot add up."""
    pending_urls: set[str] = field(default_factory=set)
    """The awaited requests that had no reply by the deadline."""

    @classmethod
    def create_for_job(cls, gateway: ProviderGateway, timeout_seconds: float) -> Self:
        """A client that may also spend the share of each budget that is reserved for background jobs."""
        return cls(gateway, Caller(None), time.monotonic() + timeout_seconds)

    @property
    def settings(self) -> Settings:
        return self.gateway.settings

    @property
    def remaining_seconds(self) -> float:
        return max(0, self.deadline - time.monotonic())

    def get_current_time(self) -> datetime:
        return self.gateway.clock()

    def with_timeout(self, seconds: float) -> Self:
        """A client whose deadline is at most `seconds` from now."""
        return replace(self, deadline=min(self.deadline, time.monotonic() + seconds))

    def with_time_share(self, share: float) -> Self:
        """A client that may use `share` of the remaining time."""
        return self.with_timeout(self.remaining_seconds * share)

    def for_bulk_request(self) -> Self:
        return replace(self, caller=self.caller._replace(is_bulk=True))

    def fork(self) -> Self:
        """A client with the same deadline and its own `pending_urls`."""
        return replace(self, pending_urls=set())

    async def fetch(
        self, request: ProviderRequest[T], *, max_age: timedelta | None = None, wait: bool = True
    ) -> ProviderResult[T]:
        """Return the newest value for `request`, or raise `ProviderError` if there is none.

        A value within its lifetime is always returned from the cache.
        An expired value younger than `max_age` (default: two lifetimes) is returned at once and refreshed
        in the background. An older one is returned only if the refresh fails or times out.
        With `wait=False` the provider's reply is never awaited.
        A client past its daily share gets `RateLimitedError` for a miss, except in a bulk request.
        """
        has_timed_out = not await self._update_cache(request, max_age, wait)
        entry = self.gateway.cache.get_from_memory(request, self.get_current_time())
        failure = self.gateway.get_failure(request)
        is_limited = self.gateway.is_client_limited(request.provider, self.caller)
        if entry:
            refresh_failed = bool(has_timed_out or failure or is_limited) and self._is_expired(request)
            return ProviderResult(entry.value, entry.fetched_at, refresh_failed)
        if is_limited and wait and not self.caller.is_bulk:
            raise RateLimitedError(self._get_seconds_until_budget_reset())
        if is_limited:
            raise BudgetExceededError(f"{request.provider.name}: the client's daily share is spent")
        if failure:
            raise ProviderError(failure.message)
        if wait:
            self.pending_urls.add(request.url)
        raise ProviderPendingError(f"{request.provider.name}: no reply before the deadline")

    async def fetch_or_none(self, request: ProviderRequest[T]) -> ProviderResult[T] | None:
        try:
            return await self.fetch(request)
        except ProviderError:
            return None

    async def prefetch(
        self,
        items: Sequence[Item],
        build_request: Callable[[Item], ProviderRequest[T]],
        build_batch: Callable[[list[Item]], ProviderBatch[T]],
    ) -> None:
        """Start one call for the distinct `items` whose value is missing or expired. `fetch` joins it."""
        requests = {item: build_request(item) for item in items}
        expired_requests = list(filter(self._is_expired, requests.values()))
        await self._wait_for(self.gateway.cache_loader.start_load(expired_requests))
        due_requests = {
            item: request
            for item, request in requests.items()
            if self._is_expired(request) and self.gateway.can_start_refresh(request, self.caller)
        }
        if due_requests:
            batch = build_batch(list(due_requests))
            self.gateway.start_batch_refresh(list(due_requests.values()), batch, self.caller)

    async def _update_cache(self, request: ProviderRequest[T], max_age: timedelta | None, wait: bool) -> bool:
        """Try PostgreSQL, then the provider. Return False if the deadline passed first."""
        if not self._is_expired(request):
            return True
        if not await self._wait_for(self.gateway.cache_loader.start_load([request])):
            return False
        if not self._is_expired(request):
            return True
        refresh = self.gateway.start_refresh(request, self.caller)
        if refresh is None or not wait or self._can_skip_wait(request, max_age):
            return True
        return await self._wait_for({refresh})

    def _get_seconds_until_budget_reset(self) -> float:
        now = self.get_current_time()
        _, day_end = get_day_bounds(now.date(), ZoneInfo("UTC"))
        return (day_end - now).total_seconds()

    def _is_expired(self, request: ProviderRequest[T]) -> bool:
        now = self.get_current_time()
        entry = self.gateway.cache.get_from_memory(request, now)
        return entry is None or now - entry.fetched_at >= request.get_lifetime(entry.value)

    def _can_skip_wait(self, request: ProviderRequest[T], max_age: timedelta | None) -> bool:
        now = self.get_current_time()
        entry = self.gateway.cache.get_from_memory(request, now)
        if entry is None:
            return False
        if max_age is None:
            max_age = request.get_lifetime(entry.value) * DEFAULT_MAX_AGE_IN_LIFETIMES
        return now - entry.fetched_at < max_age

    async def _wait_for(self, tasks: set[asyncio.Task[None]]) -> bool:
        if tasks:
            await asyncio.wait(tasks, timeout=self.remaining_seconds)
        return all(task.done() for task in tasks)


async def create_provider_client(request: Request) -> ProviderClient:
    deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS - get_wait_seconds(request.scope)
    return ProviderClient(request.state.provider_gateway, Caller(get_client_key(request)), deadline)


ProviderClientDep = Annotated[ProviderClient, Depends(create_provider_client)]
