"""A client for WS /events."""

import asyncio
import json

import pytest
from websockets import ConnectionClosed, connect

from tests.api import get_token
from tests.live_server import WAIT_TIMEOUT_SECONDS


def connect_events(server_url):
    return connect(f"{server_url.replace('http', 'ws')}/events", proxy=None)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def subscribe_beaches(socket, *beach_ids):
    await socket.send(json.dumps({"type": "subscribe", "beachIds": beach_ids}))
    assert await receive_message(socket) == {"type": "subscribed", "beachIds": list(beach_ids)}


async def send_token(socket, headers):
    await socket.send(json.dumps({"type": "authenticate", "token": get_token(headers)}))


async def authenticate_socket(socket, headers):
    await send_token(socket, headers)
    assert await receive_message(socket) == {"type": "authenticated"}
