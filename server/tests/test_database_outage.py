"""An outage is simulated on the test's own database: it refuses connections and loses the open ones."""

from contextlib import contextmanager

import psycopg
import pytest
from psycopg import sql
from sqlalchemy import make_url
from websockets import ConnectionClosed

from dev.database import execute_for_database
from seaward.main import create_app
from tests.api import JONES_BEACH_ID, LIMITS, get_document, get_error, post_report, put_document
from tests.live_server import run_server, wait_until
from tests.websocket.sockets import connect_events, receive_close_code, receive_message, subscribe_beaches


@pytest.fixture
def stop_database(database_server_url, database_url):
    name = make_url(database_url).database

    @contextmanager
    def stop_database():
        execute_for_database(database_server_url, sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false"), name)
        try:
            with psycopg.connect(database_server_url) as connection:
                query = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s"
                connection.execute(query + " AND backend_type = 'client backend'", [name])
            yield
        finally:
            execute_for_database(
                database_server_url, sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true"), name
            )

    return stop_database


@pytest.mark.parametrize("path", ["/health/ready", "/me", f"/beaches/{JONES_BEACH_ID}/visibility"])
async def test_routes_that_need_the_database_answer_503(client, member_headers, stop_database, path):
    with stop_database():
        response = await client.get(path, headers=member_headers)

    assert get_error(response) == (503, "database_unavailable")


async def test_the_liveness_probe_needs_no_database(client, stop_database):
    with stop_database():
        assert (await client.get("/health")).status_code == 200


async def test_the_first_request_after_an_outage_succeeds(client, member_headers, stop_database):
    stored = (await put_document(client, member_headers, "limits", LIMITS)).json()

    with stop_database():
        pass

    assert await get_document(client, member_headers, "limits") == stored


async def test_an_outage_tells_open_sockets_to_reconnect(server_url, stop_database):
    async with connect_events(server_url) as socket:
        await subscribe_beaches(socket, JONES_BEACH_ID)

        with stop_database():
            assert await receive_close_code(socket) == 1013


async def test_a_server_started_during_an_outage_tells_sockets_to_reconnect(
    settings, services, stop_database
):
    with stop_database():
        async with run_server(create_app(settings, services)) as url, connect_events(url) as socket:
            assert await receive_close_code(socket) == 1013


async def test_events_resume_after_an_outage(client, server_url, member_headers, stop_database):
    async def accepts_subscriptions():
        try:
            async with connect_events(server_url) as socket:
                await subscribe_beaches(socket)
        except ConnectionClosed:
            return False
        return True

    with stop_database():
        async with connect_events(server_url) as socket:
            await receive_close_code(socket)
    await wait_until(accepts_subscriptions)

    async with connect_events(server_url) as socket:
        await subscribe_beaches(socket, JONES_BEACH_ID)
        await post_report(client, member_headers)

        assert (await receive_message(socket))["type"] == "visibility_changed"


async def test_a_lock_that_is_never_released_gives_503(client, member_headers, database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM member FOR UPDATE")

        response = await client.get("/me", headers=member_headers)

    assert get_error(response) == (503, "database_unavailable")
