"""A frozen PostgreSQL keeps its connections open and answers nothing, like a proxy that stops relaying."""

import asyncio
import json
from contextlib import closing, contextmanager, suppress

import pytest
from sqlalchemy import make_url

from tests.api import JONES_BEACH_ID, LIMITS, get_document, get_error, get_token, put_document
from tests.websocket.sockets import connect_events, receive_close_code


class DatabaseProxy:
    def __init__(self, database_url):
        self._url = make_url(database_url)
        self._is_relaying = asyncio.Event()
        self._is_relaying.set()

    async def handle_connection(self, client_reader, client_writer):
        server_reader, server_writer = await asyncio.open_connection(self._url.host, self._url.port or 5432)
        await asyncio.gather(
            self._relay(client_reader, server_writer), self._relay(server_reader, client_writer)
        )

    async def _relay(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self._is_relaying.wait()
                writer.write(chunk)

    @contextmanager
    def freeze(self):
        self._is_relaying.clear()
        try:
            yield
        finally:
            self._is_relaying.set()


@pytest.fixture
def proxy(database_url):
    return DatabaseProxy(database_url)


@pytest.fixture
async def settings(settings, proxy):
    with closing(await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0)) as server:
        url = make_url(settings.database_url).set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
        yield settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})


@pytest.fixture
def freeze_database(proxy, monkeypatch):
    @contextmanager
    def freeze_database():
        with proxy.freeze(), monkeypatch.context() as patch:
            patch.setattr("seaward.database.REQUEST_SESSION_TIMEOUT_SECONDS", 0.2)
            patch.setattr("seaward.providers.optional_database.TRANSACTION_TIMEOUT_SECONDS", 0.2)
            yield

    return freeze_database


async def test_a_request_on_an_open_connection_answers_503(client, member_headers, freeze_database):
    with freeze_database():
        response = await client.get("/me", headers=member_headers)

    assert get_error(response) == (503, "database_unavailable")


async def test_an_acknowledged_write_is_readable_after_a_freeze(client, member_headers, freeze_database):
    stored = (await put_document(client, member_headers, "limits", LIMITS)).json()
    with freeze_database():
        await client.get("/me", headers=member_headers)

    assert await get_document(client, member_headers, "limits") == stored


async def test_a_socket_that_authenticates_is_told_to_reconnect(server_url, member_headers, freeze_database):
    async with connect_events(server_url) as socket:
        with freeze_database():
            await socket.send(json.dumps({"type": "authenticate", "token": get_token(member_headers)}))

            assert await receive_close_code(socket) == 1013


async def test_conditions_come_from_the_providers(client, member_headers, freeze_database):
    with freeze_database():
        response = await client.get(f"/beaches/{JONES_BEACH_ID}/conditions")

    assert {reading["status"] for reading in response.json()["readings"]} == {"available"}
