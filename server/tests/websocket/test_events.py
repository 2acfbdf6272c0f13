"""The socket and the HTTP client use different app instances, so every event passes through PostgreSQL."""

import json

import pytest
from sqlmodel import func, select

from seaward.events import CHANNEL
from tests.api import (
    JONES_BEACH_ID,
    LIMITS,
    VALUES_BY_DOCUMENT,
    WAIKIKI_BEACH_ID,
    post_report,
    put_document,
    sign_in,
)
from tests.websocket.sockets import (
    authenticate_socket,
    connect_events,
    receive_close_code,
    receive_message,
    send_token,
    subscribe_beaches,
)

JONES_BEACH_EVENT = {"type": "visibility_changed", "beachId": JONES_BEACH_ID}


@pytest.fixture
async def socket(server_url):
    async with connect_events(server_url) as socket:
        yield socket


async def test_a_visitor_is_told_of_a_new_report(socket, client, member_headers):
    await subscribe_beaches(socket, JONES_BEACH_ID)

    await post_report(client, member_headers)

    assert await receive_message(socket) == JONES_BEACH_EVENT


async def test_a_visitor_is_told_of_a_deleted_report(socket, client, member_headers):
    await subscribe_beaches(socket, JONES_BEACH_ID)
    report = (await post_report(client, member_headers)).json()
    await receive_message(socket)

    await client.delete(f"/visibility/{report['id']}", headers=member_headers)

    assert await receive_message(socket) == JONES_BEACH_EVENT


async def test_a_subscription_replaces_the_previous_one(socket, client, member_headers):
    await subscribe_beaches(socket, WAIKIKI_BEACH_ID)
    await subscribe_beaches(socket, JONES_BEACH_ID)

    await post_report(client, member_headers, WAIKIKI_BEACH_ID)
    await post_report(client, member_headers, JONES_BEACH_ID)

    assert await receive_message(socket) == JONES_BEACH_EVENT


@pytest.mark.parametrize(("document", "value"), VALUES_BY_DOCUMENT.items())
async def test_a_members_other_device_is_told_of_a_write(socket, client, mailbox, document, value):
    await authenticate_socket(socket, await sign_in(client, mailbox))

    await put_document(client, await sign_in(client, mailbox), document, value)

    assert await receive_message(socket) == {"type": "document_changed", "document": document, "revision": 1}


async def test_a_members_device_is_told_of_a_new_first_name(socket, client, mailbox):
    headers = await sign_in(client, mailbox)
    await authenticate_socket(socket, headers)

    await client.patch("/me", headers=headers, json={"firstName": "Anna"})

    assert await receive_message(socket) == {"type": "member_changed"}


async def test_another_members_writes_are_not_delivered(client, member_headers, other_member_headers, socket):
    await authenticate_socket(socket, member_headers)
    await subscribe_beaches(socket, JONES_BEACH_ID)

    await put_document(client, other_member_headers, "limits", LIMITS)
    await post_report(client, other_member_headers)

    assert await receive_message(socket) == JONES_BEACH_EVENT


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_revoking_a_session_closes_its_socket(client, member_headers, socket, method, path):
    await authenticate_socket(socket, member_headers)

    await client.request(method, path, headers=member_headers)

    assert await receive_close_code(socket) == 4401


async def test_another_devices_sign_out_leaves_the_socket_open(client, mailbox, member_headers, socket):
    await authenticate_socket(socket, member_headers)

    await client.post("/auth/sign-out", headers=await sign_in(client, mailbox))
    await put_document(client, member_headers, "limits", LIMITS)

    assert (await receive_message(socket))["type"] == "document_changed"


async def test_a_revoked_token_cannot_authenticate(client, member_headers, socket):
    await client.post("/auth/sign-out", headers=member_headers)

    await send_token(socket, member_headers)

    assert await receive_close_code(socket) == 4401


async def test_an_expired_token_receives_no_more_events(client, mailbox, clock, member_headers, socket):
    await authenticate_socket(socket, member_headers)
    clock.advance(days=90)

    await put_document(client, await sign_in(client, mailbox), "limits", LIMITS)

    assert await receive_close_code(socket) == 4401


async def test_a_notification_in_an_unknown_format_is_skipped(socket, client, engine, member_headers):
    await subscribe_beaches(socket, JONES_BEACH_ID)

    async with engine.begin() as connection:
        await connection.execute(select(func.pg_notify(CHANNEL, "{}")))
    await post_report(client, member_headers)

    assert await receive_message(socket) == JONES_BEACH_EVENT


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        pytest.param("not JSON", 1008, id="malformed"),
        pytest.param('{"type": "unknown"}', 1008, id="unknown type"),
        pytest.param(json.dumps({"type": "subscribe", "beachIds": ["a"] * 21}), 1008, id="21 beaches"),
        pytest.param(" " * 4097, 1009, id="oversized"),
        pytest.param(b"binary", 1003, id="binary"),
    ],
)
async def test_an_invalid_message_closes_the_socket(socket, message, expected_code):
    await socket.send(message)

    assert await receive_close_code(socket) == expected_code


async def test_exceeding_the_message_rate_closes_the_socket(monkeypatch, server_url):
    monkeypatch.setattr("seaward.websocket.connection.MAX_MESSAGES_PER_MINUTE", 1)

    async with connect_events(server_url) as socket:
        await subscribe_beaches(socket)
        await socket.send(json.dumps({"type": "subscribe", "beachIds": []}))

        assert await receive_close_code(socket) == 1008
