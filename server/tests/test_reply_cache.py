import asyncio
import itertools

import httpx
import pytest
from fastapi import FastAPI, Request, Response

from seaward.reply_cache import ReplyCacheMiddleware, ReplyStore, get_wait_seconds, set_public_cache


@pytest.fixture
def store(monkeypatch):
    monkeypatch.setattr("seaward.reply_cache.MAX_STORE_BYTES", 10_000)
    return ReplyStore()


@pytest.fixture
def app(clock, store):
    """Its route answers with the number of times that it has run."""
    app = FastAPI()
    app.add_middleware(ReplyCacheMiddleware, clock=clock, store=store)
    run_numbers = itertools.count(1)

    @app.get("/beaches/{name}")
    async def count_runs(name: str, response: Response, lifetime: int | None = 60, status: int = 200):
        run_number = next(run_numbers)
        await asyncio.sleep(0)
        if name != "private":
            set_public_cache(response, lifetime)
        response.status_code = status
        return run_number

    @app.get("/beaches/a/{resource}")
    async def report_wait(resource: str, request: Request):
        await asyncio.sleep(0)
        return get_wait_seconds(request.scope) > 0

    return app


async def get_run_number(client, path="/beaches/a"):
    return (await client.get(path)).json()


@pytest.mark.parametrize(
    ("lifetime", "elapsed_seconds", "expected_run_number"),
    [(30, 29, 1), (30, 30, 2), (600, 60, 2), (0, 0, 2)],
)
async def test_a_reply_is_reused_for_its_lifetime_and_at_most_a_minute(
    client, clock, lifetime, elapsed_seconds, expected_run_number
):
    path = f"/beaches/a?lifetime={lifetime}"
    await client.get(path)
    clock.advance(seconds=elapsed_seconds)

    assert await get_run_number(client, path) == expected_run_number


async def test_the_query_is_part_of_the_key(client):
    await client.get("/beaches/a?day=1")

    assert await get_run_number(client, "/beaches/a?day=2") == 2


@pytest.mark.parametrize("path", ["/beaches/private", "/beaches/a?status=503"])
async def test_a_private_or_failed_reply_is_never_shared(client, path):
    run_numbers = await asyncio.gather(*(get_run_number(client, path) for _ in range(3)))

    assert sorted(run_numbers) == [1, 2, 3]


async def test_a_route_can_deduct_the_wait_for_an_unshared_reply_from_its_timeout(client):
    responses = await asyncio.gather(*(client.get("/beaches/a/marine-life") for _ in range(2)))

    assert [response.json() for response in responses] == [False, True]


async def test_requests_for_visibility_reports_do_not_wait_for_each_other(client):
    responses = await asyncio.gather(*(client.get("/beaches/a/visibility") for _ in range(2)))

    assert [response.json() for response in responses] == [False, False]


async def test_concurrent_misses_run_the_route_once(client):
    run_numbers = await asyncio.gather(*(get_run_number(client, "/beaches/a?lifetime=0") for _ in range(50)))

    assert set(run_numbers) == {1}


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
async def test_the_body_is_compressed_only_for_a_client_that_accepts_it(client, accepted, expected_encoding):
    response = await client.get("/beaches/a", headers={"Accept-Encoding": accepted})

    assert (response.json(), response.headers.get("Content-Encoding")) == (1, expected_encoding)
    assert response.headers["Vary"] == "Accept-Encoding"


async def test_a_matching_etag_is_answered_without_a_body(client):
    etag = (await client.get("/beaches/a")).headers["ETag"]

    response = await client.get("/beaches/a", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (httpx.codes.NOT_MODIFIED, b"")


async def test_a_changed_reply_does_not_match_the_old_etag(client, clock):
    etag = (await client.get("/beaches/a")).headers["ETag"]
    clock.advance(minutes=1)

    assert (await client.get("/beaches/a", headers={"If-None-Match": etag})).json() == 2


async def test_a_cached_reply_states_its_age(client, clock):
    await client.get("/beaches/a")
    clock.advance(seconds=42)

    assert (await client.get("/beaches/a")).headers["Age"] == "42"


async def test_the_store_evicts_replies_to_stay_within_its_size(client, store):
    for index in range(30):
        await client.get(f"/beaches/{index}")

    assert 0 < len(store) < 10
