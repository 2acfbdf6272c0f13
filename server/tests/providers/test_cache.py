import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from pydantic import TypeAdapter
from sqlalchemy import event
from sqlmodel import func, select, update

from seaward.database import create_database_engine
from seaward.providers.cache import purge_provider_data
from seaward.providers.errors import ProviderError, ProviderPendingError
from seaward.providers.gateway import open_provider_gateway
from seaward.providers.models import ProviderCacheEntry
from seaward.providers.optional_database import OptionalDatabase
from seaward.providers.request import ProviderBatch
from tests.providers.counting_provider import build_request, create_client

REQUEST = build_request()


async def fetch(gateway, request=REQUEST, **options):
    return await create_client(gateway).fetch(request, **options)


async def test_a_thousand_concurrent_fetches_make_one_call(gateway, provider_transport):
    await asyncio.gather(*(fetch(gateway) for _ in range(1000)))

    assert len(provider_transport.requests) == 1


async def test_a_cached_value_keeps_its_fetch_time(gateway, clock):
    first = await fetch(gateway)
    clock.advance(minutes=59)

    assert await fetch(gateway) == first


async def test_processes_share_cached_values(gateway, other_gateway):
    assert await fetch(gateway) == await fetch(other_gateway)


async def test_an_expired_value_is_returned_while_it_is_refreshed(gateway, clock):
    await fetch(gateway)
    clock.advance(minutes=61)

    during_refresh = await fetch(gateway)
    after_refresh = await fetch(gateway, max_age=timedelta(minutes=1))

    assert (during_refresh.value, during_refresh.refresh_failed, after_refresh.value) == (1, False, 2)


async def test_a_value_past_two_lifetimes_waits_for_the_refresh(gateway, clock):
    await fetch(gateway)
    clock.advance(hours=2)

    assert (await fetch(gateway)).value == 2


@pytest.mark.parametrize(("age_minutes", "expected_value"), [(59, 1), (60, 2)])
async def test_a_maximum_age_of_zero_waits_for_a_refresh_only_after_the_lifetime(
    gateway, clock, age_minutes, expected_value
):
    await fetch(gateway)
    clock.advance(minutes=age_minutes)

    assert (await fetch(gateway, max_age=timedelta(0))).value == expected_value


async def test_a_failed_refresh_returns_the_last_value_with_its_true_age(gateway, provider_transport, clock):
    first = await fetch(gateway)
    clock.advance(hours=5)
    provider_transport.responses = [httpx.Response(503)]

    assert await fetch(gateway) == replace(first, refresh_failed=True)


async def test_a_refresh_that_misses_the_deadline_counts_as_failed(gateway, provider_transport, clock):
    await fetch(gateway)
    clock.advance(hours=5)
    provider_transport.is_released.clear()

    assert (await create_client(gateway, timeout_seconds=0.05).fetch(REQUEST)).refresh_failed


async def test_a_call_outlives_the_deadline_of_its_caller(gateway, provider_transport):
    provider_transport.is_released.clear()
    with pytest.raises(ProviderPendingError):
        await fetch(gateway, wait=False)
    provider_transport.is_released.set()

    assert (await fetch(gateway)).value == 1


async def test_a_value_past_its_retention_is_not_served(gateway, provider_transport, clock):
    await fetch(gateway)
    clock.advance(days=8)
    provider_transport.responses = [httpx.Response(503)]

    with pytest.raises(ProviderError):
        await fetch(gateway)


async def test_an_entry_with_another_shape_is_a_miss(gateway):
    await fetch(gateway)
    request = replace(REQUEST, parse=lambda response: response.text, value_adapter=TypeAdapter(str))

    assert (await fetch(gateway, request)).value == "2"


async def test_a_corrupt_entry_is_a_miss(gateway, other_gateway, engine):
    await fetch(gateway)
    async with engine.begin() as connection:
        await connection.execute(update(ProviderCacheEntry).values(value_json="{"))

    assert (await fetch(other_gateway)).value == 2


async def test_values_are_fetched_and_cached_without_a_database(settings, provider_transport, clock):
    engine = create_database_engine(f"{settings.database_url}_missing")
    async with open_provider_gateway(settings, engine, provider_transport, clock) as gateway:
        assert [(await fetch(gateway)).value for _ in range(2)] == [1, 1]


async def test_memory_holds_only_the_most_recent_values(
    monkeypatch, settings, engine, provider_transport, clock
):
    monkeypatch.setattr("seaward.providers.cache.MAX_MEMORY_JSON_BYTES", 500)
    async with open_provider_gateway(settings, engine, provider_transport, clock) as gateway:
        for path in "abc":
            await fetch(gateway, build_request(path))

        assert gateway.cache.get_from_memory(build_request("a"), clock()) is None


async def test_a_batch_requests_only_the_uncached_items(gateway, provider_transport):
    def build_batch(paths):
        return ProviderBatch(f"https://counting.invalid/{''.join(paths)}", lambda _: [20, 30], cost=2)

    await fetch(gateway, build_request("a"))
    await create_client(gateway).prefetch(["a", "b", "c"], build_request, build_batch)

    assert [(await fetch(gateway, build_request(path))).value for path in "abc"] == [1, 20, 30]
    assert [request.url.path for request in provider_transport.requests] == ["/a", "/bc"]


@pytest.mark.parametrize(("age", "expected_row_count"), [(timedelta(days=7), 1), (timedelta(days=8), 0)])
async def test_the_purge_deletes_entries_past_their_retention(
    gateway, engine, clock, age, expected_row_count
):
    await fetch(gateway)

    await purge_provider_data(engine, clock() + age)

    async with engine.connect() as connection:
        assert await connection.scalar(select(func.count(ProviderCacheEntry.key))) == expected_row_count


async def test_a_transaction_that_never_ends_is_abandoned(monkeypatch, engine):
    monkeypatch.setattr("seaward.providers.optional_database.TRANSACTION_TIMEOUT_SECONDS", 0.05)

    assert await OptionalDatabase(engine).run_transaction(lambda _connection: asyncio.Future()) is None


async def test_concurrent_reads_share_one_query(gateway, other_gateway, engine):
    requests = [build_request(path) for path in "abcde"]
    for request in requests:
        await create_client(gateway).fetch(request)
    statements = []
    event.listen(engine.sync_engine, "before_execute", lambda *arguments: statements.append(arguments))

    results = await asyncio.gather(*map(create_client(other_gateway).fetch, requests))

    assert ([result.value for result in results], len(statements)) == ([1, 2, 3, 4, 5], 1)
