"""The production sender, against a local HTTP server that answers as gorush does."""

import asyncio
import socket

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse, JSONResponse

from dev.settings import DevSettings
from seaward.push import GatewayPushSender, PushOutcome, PushPlatform, PushToken
from tests.live_server import run_server

IOS_TOKEN = PushToken("apns-token", PushPlatform.IOS)
ANDROID_TOKEN = PushToken("fcm-token", PushPlatform.ANDROID)


def build_reply(counts=1, error=None):
    logs = [{"type": "failed-push", "token": "*****", "error": error}] if error else []
    return JSONResponse({"counts": counts, "logs": logs, "success": "ok"})


def create_sender(url, **fields):
    settings = DevSettings(_env_file=None, database_url="postgresql://unused", push_gateway_url=url, **fields)
    return GatewayPushSender(settings)


class LocalGateway:
    def __init__(self):
        self.reply = build_reply()
        self.may_reply = asyncio.Event()
        self.may_reply.set()

    async def handle_push(self, request: Request):
        self.headers = request.headers
        [self.notification] = (await request.json())["notifications"]
        await self.may_reply.wait()
        return self.reply


@pytest.fixture
async def gateway():
    gateway = LocalGateway()
    app = FastAPI()
    app.post("/api/push")(gateway.handle_push)
    async with run_server(app) as gateway.url:
        yield gateway
        gateway.may_reply.set()


async def send_push(gateway, token=IOS_TOKEN, **settings):
    return await create_sender(gateway.url, **settings).send(token, "Waikīkī Beach", "7–11 AM")


async def test_an_ios_push_names_the_bundle_id_as_its_topic(gateway):
    await send_push(gateway)

    assert gateway.notification == {
        "platform": 1,
        "tokens": ["apns-token"],
        "topic": "app.seaward.mobile",
        "title": "Waikīkī Beach",
        "message": "7–11 AM",
        "priority": "high",
        "sound": "default",
    }


async def test_an_android_push_has_no_topic(gateway):
    await send_push(gateway, ANDROID_TOKEN)

    assert gateway.notification["platform"] == 2
    assert "topic" not in gateway.notification


async def test_a_configured_gateway_token_is_sent(gateway):
    await send_push(gateway, push_gateway_token="gateway-secret")

    assert gateway.headers["Authorization"] == "Bearer gateway-secret"


@pytest.mark.parametrize(("counts", "expected_outcome"), [(1, PushOutcome.ACCEPTED), (0, PushOutcome.FAILED)])
async def test_a_reply_without_logs_is_a_success_only_if_a_target_was_attempted(
    gateway, counts, expected_outcome
):
    gateway.reply = build_reply(counts)

    assert await send_push(gateway) == expected_outcome


@pytest.mark.parametrize(
    ("token", "error", "expected_outcome"),
    [
        (IOS_TOKEN, "Unregistered", PushOutcome.DEAD_TOKEN),
        (IOS_TOKEN, "ExpiredToken", PushOutcome.DEAD_TOKEN),
        (IOS_TOKEN, "BadDeviceToken", PushOutcome.REJECTED),
        (IOS_TOKEN, "DeviceTokenNotForTopic", PushOutcome.REJECTED),
        (IOS_TOKEN, "max capacity reached", PushOutcome.FAILED),
        (ANDROID_TOKEN, "Requested entity was not found.", PushOutcome.DEAD_TOKEN),
        (ANDROID_TOKEN, "NotRegistered", PushOutcome.DEAD_TOKEN),
        (ANDROID_TOKEN, "device UNREGISTERED", PushOutcome.DEAD_TOKEN),
        (ANDROID_TOKEN, "The token is not a valid FCM registration token", PushOutcome.DEAD_TOKEN),
        (ANDROID_TOKEN, "dial tcp: connection refused", PushOutcome.FAILED),
    ],
)
async def test_an_ok_reply_with_a_log_is_classified_by_its_error(gateway, token, error, expected_outcome):
    gateway.reply = build_reply(error=error)

    assert await send_push(gateway, token) == expected_outcome


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [
        (400, PushOutcome.REJECTED),
        (401, PushOutcome.REJECTED),
        (503, PushOutcome.FAILED),
        (504, PushOutcome.UNKNOWN),
    ],
)
async def test_of_the_error_statuses_only_503_is_retried(gateway, status, expected_outcome):
    gateway.reply = JSONResponse({"code": status, "message": "refused"}, status)

    assert await send_push(gateway) == expected_outcome


async def test_an_unreadable_reply_is_an_unknown_outcome(gateway):
    gateway.reply = HTMLResponse("<p>Welcome</p>")

    assert await send_push(gateway) == PushOutcome.UNKNOWN


async def test_a_timeout_after_the_request_left_is_an_unknown_outcome(monkeypatch, gateway):
    monkeypatch.setattr("seaward.push.REPLY_TIMEOUT_SECONDS", 0.05)
    gateway.may_reply.clear()

    assert await send_push(gateway) == PushOutcome.UNKNOWN


async def test_a_refused_connection_is_a_definite_failure():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        sender = create_sender(f"http://127.0.0.1:{closed_socket.getsockname()[1]}")

        assert await sender.send(IOS_TOKEN, "Title", "Body") == PushOutcome.FAILED


async def test_the_log_omits_the_device_token(gateway, caplog):
    gateway.reply = build_reply(error='Post "/3/device/apns-token": i/o timeout')

    await send_push(gateway)

    assert caplog.records[-1].reason == 'Post "/3/device/<token>": i/o timeout'
