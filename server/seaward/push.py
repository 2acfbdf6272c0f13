"""Push delivery through the operator's gorush gateway."""

import asyncio
import logging
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from seaward.settings import Settings

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
REPLY_TIMEOUT_SECONDS = 30
MAX_CONCURRENT_REQUESTS = 50


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushToken:
    token: str
    platform: PushPlatform


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    FAILED = "failed"
    """Certainly not delivered, and a retry may succeed."""
    REJECTED = "rejected"
    """Certainly not delivered, and a retry would fail in the same way. The token may still be valid."""
    DEAD_TOKEN = "dead_token"
    UNKNOWN = "unknown"
    """Possibly delivered, so a retry could duplicate the notification."""


class PushSender(Protocol):
    async def send(self, token: PushToken, title: str, body: str) -> PushOutcome: ...


PLATFORM_NUMBERS = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
APNS_OUTCOMES = {
    "Unregistered": PushOutcome.DEAD_TOKEN,
    "ExpiredToken": PushOutcome.DEAD_TOKEN,
    # A wrong APNs environment or bundle id gives these for every token, so they must not delete any.
    "BadDeviceToken": PushOutcome.REJECTED,
    "DeviceTokenNotForTopic": PushOutcome.REJECTED,
}
FCM_DEAD_TOKEN_PHRASES = (
    "requested entity was not found",
    "notregistered",
    "unregistered",
    "not a valid fcm registration token",
)


class GatewayFailure(BaseModel):
    error: str


class GatewayReply(BaseModel):
    """`success` is "ok" even when nothing was delivered, so it is not read."""

    counts: int
    logs: list[GatewayFailure]


def classify_error(platform: PushPlatform, error: str) -> PushOutcome:
    if platform == PushPlatform.IOS:
        return APNS_OUTCOMES.get(error, PushOutcome.FAILED)
    is_dead = any(phrase in error.lower() for phrase in FCM_DEAD_TOKEN_PHRASES)
    return PushOutcome.DEAD_TOKEN if is_dead else PushOutcome.FAILED


def classify_response(platform: PushPlatform, response: httpx.Response) -> tuple[PushOutcome, str]:
    """Return the outcome and its reason."""
    if response.status_code != HTTPStatus.OK:
        reason = f"reply has status {response.status_code}"
        if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
            return PushOutcome.FAILED, reason
        # Any other 5xx comes from a proxy or a crash, possibly after the push left.
        return PushOutcome.UNKNOWN if response.is_server_error else PushOutcome.REJECTED, reason
    try:
        reply = GatewayReply.model_validate_json(response.content)
    except ValidationError:
        return PushOutcome.UNKNOWN, "reply lacks counts or logs"
    if reply.logs:
        return classify_error(platform, reply.logs[0].error), reply.logs[0].error
    if reply.counts == 0:
        return PushOutcome.FAILED, f"platform {platform} is disabled in the gateway's configuration"
    return PushOutcome.ACCEPTED, ""


class GatewayPushSender:
    """Sends one token per request, since the gateway masks the tokens in its reply."""

    def __init__(self, settings: Settings) -> None:
        self._url = f"{settings.push_gateway_url}/api/push"
        self._ios_bundle_id = settings.ios_bundle_id
        gateway_token = settings.push_gateway_token
        self._headers = (
            {"Authorization": f"Bearer {gateway_token.get_secret_value()}"} if gateway_token else {}
        )
        self._ssl_context = httpx.create_ssl_context()
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def send(self, token: PushToken, title: str, body: str) -> PushOutcome:
        try:
            response = await self._post_notification(self._build_notification(token, title, body))
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            outcome, reason = PushOutcome.FAILED, type(error).__name__
        except httpx.HTTPError as error:
            outcome, reason = PushOutcome.UNKNOWN, type(error).__name__
        else:
            outcome, reason = classify_response(token.platform, response)
        if outcome != PushOutcome.ACCEPTED:
            # A network error from APNs quotes the request URL, which contains the token.
            details = {"outcome": outcome, "reason": reason.replace(token.token, "<token>")}
            logger.warning("Push was not accepted", extra={"platform": token.platform, **details})
        return outcome

    def _build_notification(self, token: PushToken, title: str, body: str) -> dict[str, object]:
        notification = {
            "platform": PLATFORM_NUMBERS[token.platform],
            "tokens": [token.token],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
        }
        # On Android, `topic` would broadcast the notification to an FCM topic of that name.
        if token.platform == PushPlatform.IOS:
            notification["topic"] = self._ios_bundle_id
        return notification

    async def _post_notification(self, notification: dict[str, object]) -> httpx.Response:
        # Each request has its own connection: a reused one that the gateway had just closed would turn a
        # push that never left into an unknown outcome.
        timeout = httpx.Timeout(REPLY_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS)
        async with (
            self._semaphore,
            httpx.AsyncClient(verify=self._ssl_context, timeout=timeout, trust_env=False) as client,
        ):
            return await client.post(self._url, headers=self._headers, json={"notifications": [notification]})
