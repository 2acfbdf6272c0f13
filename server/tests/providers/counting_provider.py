"""A provider whose reply is the number of calls that it has received."""

import asyncio
import time
from dataclasses import replace
from datetime import timedelta

import httpx
from pydantic import TypeAdapter

from seaward.providers.caller import Caller
from seaward.providers.client import ProviderClient
from seaward.providers.request import Provider, ProviderRequest

PROVIDER = Provider(
    name="counting",
    timeout_seconds=120,
    max_concurrency=2,
    calls_per_period=1000,
    period_seconds=1,
    daily_call_budget=1000,
)
INT_ADAPTER = TypeAdapter(int)


class CountingTransport(httpx.AsyncBaseTransport):
    def __init__(self):
        self.requests = []
        self.responses = []
        """Sent in order, before the default reply."""
        self.is_released = asyncio.Event()
        self.is_released.set()

    async def handle_async_request(self, request):
        self.requests.append(request)
        call_count = len(self.requests)
        await self.is_released.wait()
        return self.responses.pop(0) if self.responses else httpx.Response(200, json=call_count)


def build_request(path="a", **provider_changes):
    return ProviderRequest(
        provider=replace(PROVIDER, **provider_changes),
        url=f"https://counting.invalid/{path}",
        parse=lambda response: INT_ADAPTER.validate_json(response.content),
        value_adapter=INT_ADAPTER,
        lifetime=timedelta(hours=1),
    )


def create_client(gateway, address="192.0.2.1", timeout_seconds=120):
    return ProviderClient(gateway, Caller(address), time.monotonic() + timeout_seconds)
