"""A backlog delays only the caller that created it."""

import asyncio

from seaward.providers.caller import Caller
from tests.live_server import wait_until
from tests.providers.counting_provider import build_request, create_client

SERIAL = {"max_concurrency": 1}
# A caller has priority for one call, and low-priority calls leave ten available.
TWENTY_CALLS_AN_HOUR = {"max_concurrency": 1, "calls_per_period": 20, "period_seconds": 3600}


def start_calls(gateway, caller, paths, limits):
    return [gateway.start_refresh(build_request(path, **limits), caller) for path in paths]


def start_sweeps(gateway, client_count):
    for index in range(client_count):
        paths = [f"{index}-{call_index}" for call_index in range(30)]
        start_calls(gateway, Caller(f"sweeper {index}"), paths, TWENTY_CALLS_AN_HOUR)


async def test_the_backlog_of_one_client_does_not_starve_another(gateway, provider_transport):
    tasks = start_calls(gateway, Caller("busy"), "abcde", SERIAL)
    tasks += start_calls(gateway, Caller("other"), ["other"], SERIAL)

    await asyncio.wait(tasks)

    assert provider_transport.requests[1].url.path == "/other"


async def test_a_bulk_backlog_does_not_starve_the_same_client(gateway, provider_transport):
    tasks = start_calls(gateway, Caller("phone", is_bulk=True), "abcde", SERIAL)
    tasks += start_calls(gateway, Caller("phone"), ["single"], SERIAL)

    await asyncio.wait(tasks)

    assert provider_transport.requests[1].url.path == "/single"


async def test_several_sweeps_leave_part_of_the_rate_for_others(gateway, provider_transport):
    async def has_sent_all_permitted_calls():
        return len(provider_transport.requests) >= 10

    start_sweeps(gateway, client_count=3)
    await wait_until(has_sent_all_permitted_calls)

    assert (await create_client(gateway).fetch(build_request("other", **TWENTY_CALLS_AN_HOUR))).value == 11


async def test_a_client_does_not_wait_for_a_call_that_a_sweep_has_queued(gateway):
    start_sweeps(gateway, client_count=1)

    assert await create_client(gateway).fetch_or_none(build_request("0-29", **TWENTY_CALLS_AN_HOUR))
