import gzip

import httpx
import pytest
from sqlmodel import select

from seaward.errors import RateLimitedError
from seaward.providers.caller import Caller
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.models import ProviderCallCount
from tests.live_server import wait_until
from tests.providers.counting_provider import build_request, create_client


async def count_successes(client, paths, daily_call_budget=20):
    requests = [build_request(path, daily_call_budget=daily_call_budget) for path in paths]
    results = [await client.for_bulk_request().fetch_or_none(request) for request in requests]
    return sum(result is not None for result in results)


async def spend_the_share_of_all_clients(gateway):
    clients = [create_client(gateway, f"192.0.2.{index}") for index in range(20)]
    return sum([await count_successes(client, [index]) for index, client in enumerate(clients)])


async def test_one_client_can_spend_only_its_share_of_the_budget(gateway):
    assert await count_successes(create_client(gateway), "abcdefgh") == 3


async def test_the_share_of_a_client_holds_across_processes(gateway, other_gateway):
    await count_successes(create_client(gateway), "abc")

    assert await count_successes(create_client(other_gateway), "d") == 0


async def test_a_limited_client_does_not_block_others(gateway):
    await count_successes(create_client(gateway), "abcd")

    assert await count_successes(create_client(gateway, "192.0.2.2"), "d") == 1


async def test_a_limited_client_still_reads_cached_values(gateway):
    await count_successes(create_client(gateway), "abcd")

    assert await count_successes(create_client(gateway), "abc") == 3


async def test_a_limited_client_is_told_to_retry_on_the_next_utc_day(gateway):
    client = create_client(gateway)
    await count_successes(client, "abc")

    with pytest.raises(RateLimitedError) as raised:
        await client.fetch(build_request("d", daily_call_budget=20))

    assert raised.value.headers == {"Retry-After": str(8 * 3600)}


async def test_a_limited_client_gets_an_expired_value_with_its_true_age(gateway, clock):
    client = create_client(gateway)
    fetched_at = clock.now
    await count_successes(client, "abcd")
    clock.advance(hours=3)

    result = await client.fetch(build_request("a", daily_call_budget=20))

    assert (result.fetched_at, result.refresh_failed) == (fetched_at, True)


async def test_ten_heavy_clients_leave_budget_for_others(gateway):
    for index in range(10):
        paths = [f"{index}-{call_index}" for call_index in range(8)]
        await count_successes(create_client(gateway, f"192.0.2.{index}"), paths, daily_call_budget=50)

    assert await count_successes(create_client(gateway, "192.0.2.99"), "a", daily_call_budget=50) == 1


async def test_jobs_can_spend_the_share_that_clients_cannot(gateway):
    client_call_count = await spend_the_share_of_all_clients(gateway)
    job_call_count = await count_successes(ProviderClient.create_for_job(gateway, 120), "abcdefgh")

    assert (client_call_count, job_call_count) == (16, 4)


async def test_the_budget_renews_on_the_next_day(gateway, clock):
    await count_successes(create_client(gateway), "abc")
    clock.advance(days=1)

    assert await count_successes(create_client(gateway), "d") == 1


async def test_client_addresses_are_not_stored(gateway, engine):
    await create_client(gateway, "192.0.2.1").fetch(build_request())

    async with engine.connect() as connection:
        scopes = (await connection.scalars(select(ProviderCallCount.scope))).all()
    assert len(scopes) == 2
    assert not any("192.0.2.1" in scope for scope in scopes)


async def test_calls_stay_within_the_concurrency_limit(gateway, provider_transport):
    async def has_two_calls():
        return len(provider_transport.requests) >= 2

    provider_transport.is_released.clear()
    for path in "abcde":
        gateway.start_refresh(build_request(path), Caller(f"client {path}"))
    await wait_until(has_two_calls)

    assert len(provider_transport.requests) == 2


async def test_a_call_ends_at_the_timeout_of_its_provider(gateway, provider_transport):
    provider_transport.is_released.clear()

    with pytest.raises(ProviderError, match="TimeoutError"):
        await create_client(gateway).fetch(build_request(timeout_seconds=0.01))


async def test_the_retry_delay_doubles_after_each_failure(gateway, provider_transport, clock):
    provider_transport.responses = [httpx.Response(503)] * 3
    call_counts = []
    for _ in range(5):
        await create_client(gateway).fetch_or_none(build_request())
        call_counts.append(len(provider_transport.requests))
        clock.advance(seconds=1)

    assert call_counts == [1, 2, 2, 3, 3]


@pytest.mark.parametrize(
    ("response", "delay_seconds"),
    [
        (httpx.Response(429, headers={"Retry-After": "300"}), 300),
        (httpx.Response(429), 60),
        (httpx.Response(403), 60),
    ],
)
async def test_a_throttled_provider_gets_no_call_until_the_delay_ends(
    gateway, provider_transport, clock, response, delay_seconds
):
    provider_transport.responses = [response]
    client = create_client(gateway)
    await client.fetch_or_none(build_request("a"))

    clock.advance(seconds=delay_seconds - 1)
    await client.fetch_or_none(build_request("b"))
    clock.advance(seconds=1)
    await client.fetch_or_none(build_request("c"))

    assert [request.url.path for request in provider_transport.requests] == ["/a", "/c"]


async def test_an_intermittent_server_error_is_retried_once(gateway, provider_transport):
    provider_transport.responses = [httpx.Response(500)]

    assert (await create_client(gateway).fetch(build_request(retries_server_error=True))).value == 2


async def test_an_endless_reply_is_abandoned(gateway, provider_transport):
    async def generate_chunks():
        while True:
            yield b" " * 1_000_000

    provider_transport.responses = [httpx.Response(200, content=generate_chunks())]

    with pytest.raises(ProviderError, match="exceeds"):
        await create_client(gateway).fetch(build_request())


async def test_a_compressed_reply_is_decoded(gateway, provider_transport):
    provider_transport.responses = [
        httpx.Response(200, content=gzip.compress(b"7"), headers={"Content-Encoding": "gzip"})
    ]

    assert (await create_client(gateway).fetch(build_request())).value == 7


async def test_a_redirect_is_followed(gateway, provider_transport):
    provider_transport.responses = [httpx.Response(301, headers={"Location": "/b"})]

    assert (await create_client(gateway).fetch(build_request())).value == 2


async def test_calls_name_the_app_and_its_operator(gateway, provider_transport, settings):
    await create_client(gateway).fetch(build_request())

    assert provider_transport.requests[0].headers["User-Agent"] == f"Seaward ({settings.contact_email})"
