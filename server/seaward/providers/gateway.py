"""The process-wide state behind every provider call. Features use it through `ProviderClient`."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus
from typing import TypeVar

import httpx
from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncEngine

from seaward.providers.budget import CallBudget
from seaward.providers.cache import ProviderCache
from seaward.providers.cache_loader import CacheLoader
from seaward.providers.caller import Caller
from seaward.providers.channel import ProviderChannel
from seaward.providers.errors import BudgetExceededError, ProviderError
from seaward.providers.optional_database import OptionalDatabase
from seaward.providers.request import Provider, ProviderBatch, ProviderRequest
from seaward.providers.task_registry import TaskRegistry
from seaward.services import Clock
from seaward.settings import Settings

logger = logging.getLogger(__name__)

T = TypeVar("T")

MAX_FAILURE_RECORDS = 20_000
MAX_BACKOFF_EXPONENT = 5


@dataclass(frozen=True)
class Failure:
    message: str
    count: int
    retry_at: datetime


class ProviderGateway:
    def __init__(
        self, settings: Settings, engine: AsyncEngine, http_client: httpx.AsyncClient, clock: Clock
    ) -> None:
        database = OptionalDatabase(engine)
        self.settings = settings
        self.clock = clock
        self.cache = ProviderCache(database)
        self.cache_loader = CacheLoader(self.cache, clock)
        self._budget = CallBudget(database, settings.session_secret.get_secret_value().encode())
        self._http_client = http_client
        self._channels: dict[Provider, ProviderChannel] = {}
        self._failures: LRUCache[str, Failure] = LRUCache(MAX_FAILURE_RECORDS)
        self._refreshes = TaskRegistry()
        self._low_priority_refreshes = TaskRegistry()

    def get_failure(self, request: ProviderRequest[T]) -> Failure | None:
        """The failure of the latest call for `request`, or None if it succeeded."""
        return self._failures.get(request.cache_key)

    def is_client_limited(self, provider: Provider, caller: Caller) -> bool:
        return self._budget.is_client_limited(provider, caller.client_address, self.clock().date())

    def can_start_refresh(self, request: ProviderRequest[T], caller: Caller) -> bool:
        failure = self.get_failure(request)
        is_backing_off = failure is not None and self.clock() < failure.retry_at
        return not (
            is_backing_off
            or self.is_client_limited(request.provider, caller)
            or self._find_refresh(request, caller)
        )

    def start_refresh(self, request: ProviderRequest[T], caller: Caller) -> asyncio.Task[None] | None:
        """Return the running call for `request`, or None during a backoff or for a limited client."""
        if self.can_start_refresh(request, caller):
            self._start_call([request], request.url, 1, lambda response: {0: request.parse(response)}, caller)
        return self._find_refresh(request, caller)

    def start_batch_refresh(
        self, requests: Sequence[ProviderRequest[T]], batch: ProviderBatch[T], caller: Caller
    ) -> None:
        def parse(response: httpx.Response) -> dict[int, T]:
            return {index: value for index, value in enumerate(batch.parse(response)) if value is not None}

        self._start_call(requests, batch.url, batch.cost, parse, caller)

    async def cancel_calls(self) -> None:
        await self.cache_loader.cancel_loads()
        await self._refreshes.cancel_all()
        await self._low_priority_refreshes.cancel_all()

    async def clear_failures(self) -> None:
        """Cancel running calls and lift every backoff, suspension and rate limit."""
        await self.cancel_calls()
        self._failures.clear()
        self._channels.clear()

    async def clear(self) -> None:
        await self.clear_failures()
        await self._budget.clear()
        await self.cache.clear()

    def _find_refresh(self, request: ProviderRequest[T], caller: Caller) -> asyncio.Task[None] | None:
        """A caller with priority joins no low-priority call, which can be queued behind a long backlog."""
        refresh = self._refreshes.get(request.cache_key)
        if refresh or self._get_channel(request.provider).queue.has_priority(caller, 1):
            return refresh
        return self._low_priority_refreshes.get(request.cache_key)

    def _start_call(
        self,
        requests: Sequence[ProviderRequest[T]],
        url: str,
        cost: int,
        parse: Callable[[httpx.Response], dict[int, T]],
        caller: Caller,
    ) -> None:
        channel = self._get_channel(requests[0].provider)
        has_priority = channel.queue.has_priority(caller, cost)
        channel.queue.record_call(caller, cost)
        send = partial(channel.send, url, requests[0].headers, cost, caller, has_priority)
        refreshes = self._refreshes if has_priority else self._low_priority_refreshes
        task = asyncio.create_task(self._refresh(requests, send, parse))
        refreshes.add([request.cache_key for request in requests], task)

    async def _refresh(
        self,
        requests: Sequence[ProviderRequest[T]],
        send: Callable[[], Awaitable[httpx.Response]],
        parse: Callable[[httpx.Response], dict[int, T]],
    ) -> None:
        first = requests[0]
        try:
            response = await send()
            if response.status_code not in {HTTPStatus.OK, *first.extra_statuses}:
                raise ProviderError(f"reply has status {response.status_code}")
            values_by_index = parse(response)
        except BudgetExceededError as error:
            # No backoff: the budget of the next caller may not be spent.
            self._record_failure(requests, str(error), timedelta(0))
            return
        except Exception as error:  # No caller may be waiting, so this task has to report every error.
            message = (
                str(error) if isinstance(error, ProviderError) else f"reply raised {type(error).__name__}"
            )
            self._record_failure(requests, message, timedelta(seconds=first.provider.retry_delay_seconds))
            return

        if missing := [request for index, request in enumerate(requests) if index not in values_by_index]:
            delay = timedelta(seconds=first.provider.retry_delay_seconds)
            self._record_failure(missing, "batch reply has no value for a request", delay)
        if values := [(requests[index], value) for index, value in values_by_index.items()]:
            for request, _ in values:
                self._failures.pop(request.cache_key, None)
            await self.cache.store(values, self.clock())

    def _record_failure(self, requests: Sequence[ProviderRequest[T]], message: str, delay: timedelta) -> None:
        name = requests[0].provider.name
        logger.warning("Provider call failed", extra={"provider": name, "reason": message})
        for request in requests:
            previous = self.get_failure(request)
            count = previous.count + 1 if previous else 1
            retry_at = self.clock() + delay * 2 ** min(count - 1, MAX_BACKOFF_EXPONENT)
            self._failures[request.cache_key] = Failure(f"{name}: {message}", count, retry_at)

    def _get_channel(self, provider: Provider) -> ProviderChannel:
        if provider not in self._channels:
            self._channels[provider] = ProviderChannel(provider, self._http_client, self._budget, self.clock)
        return self._channels[provider]


@asynccontextmanager
async def open_provider_gateway(
    settings: Settings, engine: AsyncEngine, transport: httpx.AsyncBaseTransport, clock: Clock
) -> AsyncIterator[ProviderGateway]:
    async with httpx.AsyncClient(
        transport=transport,
        headers={"User-Agent": f"Seaward ({settings.contact_email})"},
        follow_redirects=True,
        timeout=None,  # Each channel applies its provider's timeout to the whole call.
    ) as http_client:
        gateway = ProviderGateway(settings, engine, http_client, clock)
        try:
            yield gateway
        finally:
            await gateway.cancel_calls()
