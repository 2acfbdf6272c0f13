"""Sends the calls to one provider within its concurrency, rate and budget limits."""

import asyncio
from collections.abc import Mapping
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx

from seaward.providers.budget import CallBudget
from seaward.providers.call_queue import CallQueue
from seaward.providers.caller import Caller
from seaward.providers.errors import BudgetExceededError, ProviderError
from seaward.providers.request import Provider
from seaward.services import Clock

QUEUE_TIMEOUT_SECONDS = 60
MAX_THROTTLE_DELAY_SECONDS = 3600
MAX_REPLY_BYTES = 8_000_000
THROTTLE_STATUSES = {HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS}


class ProviderChannel:
    def __init__(
        self, provider: Provider, http_client: httpx.AsyncClient, budget: CallBudget, clock: Clock
    ) -> None:
        self._provider = provider
        self._http_client = http_client
        self._budget = budget
        self._clock = clock
        self.queue = CallQueue(provider)
        self._throttled_until: datetime | None = None

    async def send(
        self, url: str, headers: Mapping[str, str], cost: int, caller: Caller, has_priority: bool
    ) -> httpx.Response:
        response = await self._send_once(url, headers, cost, caller, has_priority)
        if response.status_code == HTTPStatus.INTERNAL_SERVER_ERROR and self._provider.retries_server_error:
            return await self._send_once(url, headers, cost, caller, has_priority)
        return response

    async def _send_once(
        self, url: str, headers: Mapping[str, str], cost: int, caller: Caller, has_priority: bool
    ) -> httpx.Response:
        try:
            async with (
                asyncio.timeout(QUEUE_TIMEOUT_SECONDS + self._provider.timeout_seconds),
                self.queue.get_caller_semaphore(caller),
            ):
                if self._budget.is_client_limited(
                    self._provider, caller.client_address, self._clock().date()
                ):
                    raise BudgetExceededError("the client's daily share was spent while the call was queued")
                async with self.queue.acquire_slot(cost, has_priority):
                    if self._throttled_until and self._clock() < self._throttled_until:
                        raise ProviderError(f"calls are suspended until {self._throttled_until.isoformat()}")
                    await self._budget.spend(
                        self._provider, cost, caller.client_address, self._clock().date()
                    )
                    await self.queue.rate_limiter.acquire(cost)
                    async with asyncio.timeout(self._provider.timeout_seconds):
                        response = await self._download(url, headers)
        except (httpx.HTTPError, httpx.InvalidURL, TimeoutError) as error:
            raise ProviderError(f"call failed with {type(error).__name__}") from error
        if response.status_code in THROTTLE_STATUSES:
            self._throttled_until = self._clock() + self._get_throttle_delay(response)
        return response

    async def _download(self, url: str, headers: Mapping[str, str]) -> httpx.Response:
        content = bytearray()
        async with self._http_client.stream("GET", url, headers=headers) as response:
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_REPLY_BYTES:
                    raise ProviderError(f"reply exceeds {MAX_REPLY_BYTES} bytes")
        response.headers.pop("Content-Encoding", None)  # `content` is already decoded.
        return httpx.Response(response.status_code, headers=response.headers, content=bytes(content))

    def _get_throttle_delay(self, response: httpx.Response) -> timedelta:
        retry_after = response.headers.get("Retry-After", "")
        seconds = float(retry_after) if retry_after.isdecimal() else self._provider.throttle_delay_seconds
        return timedelta(seconds=min(seconds, MAX_THROTTLE_DELAY_SECONDS))
