"""The state and message handling of one WebSocket."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime

from aiolimiter import AsyncLimiter
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import SecretStr, ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from seaward.accounts.errors import UnauthorizedError
from seaward.accounts.sessions import get_member_session
from seaward.accounts.tokens import decode_token
from seaward.database import open_request_session
from seaward.events import EventHub, SessionRevoked, Subscription, build_topic
from seaward.services import Clock
from seaward.websocket.schemas import (
    MAX_MESSAGE_BYTES,
    Authenticate,
    Authenticated,
    ClientMessage,
    OutgoingMessage,
    Subscribe,
    Subscribed,
)

MAX_MESSAGES_PER_MINUTE = 60


@dataclass
class EventConnection:
    websocket: WebSocket
    hub: EventHub
    subscription: Subscription
    engine: AsyncEngine
    secret: SecretStr
    clock: Clock
    _beach_topics: set[str] = field(default_factory=set)
    _account_topics: set[str] = field(default_factory=set)
    _token_expires_at: datetime | None = None

    async def run(self) -> None:
        """Run until either direction fails, and raise the first exception."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._handle_messages())
                tasks.create_task(self._forward_events())
        except ExceptionGroup as group:
            raise group.exceptions[0] from None

    async def _handle_messages(self) -> None:
        limiter = AsyncLimiter(MAX_MESSAGES_PER_MINUTE)
        while True:
            message = await self._receive_message()
            if not limiter.has_capacity():
                raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Message rate limit exceeded")
            await limiter.acquire()
            if isinstance(message, Authenticate):
                await self._authenticate(message.token)
            else:
                await self._subscribe(message.beach_ids)

    async def _forward_events(self) -> None:
        while True:
            event = await self.subscription.receive_event()
            has_token_expired = self._token_expires_at is not None and self._token_expires_at <= self.clock()
            if isinstance(event, SessionRevoked) or has_token_expired:
                raise UnauthorizedError
            await self._send_message(event)

    async def _authenticate(self, token: str) -> None:
        claims = decode_token(self.secret, token, self.clock())
        # Subscribing before the lookup ensures that a concurrent revocation is seen by one or the other.
        self._account_topics = {build_topic("session", claims.session_id)}
        self._update_topics()
        async with open_request_session(self.engine) as session:
            member_session = await get_member_session(session, claims.session_id)
        self._token_expires_at = claims.expires_at
        self._account_topics.add(build_topic("member", member_session.member_id))
        self._update_topics()
        await self._send_message(Authenticated())

    async def _subscribe(self, beach_ids: list[str]) -> None:
        self._beach_topics = {build_topic("beach", beach_id) for beach_id in beach_ids}
        self._update_topics()
        await self._send_message(Subscribed(beach_ids=beach_ids))

    def _update_topics(self) -> None:
        self.hub.set_topics(self.subscription, self._beach_topics | self._account_topics)

    async def _receive_message(self) -> Authenticate | Subscribe:
        frame = await self.websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        text = frame.get("text")
        if text is None:
            raise WebSocketException(status.WS_1003_UNSUPPORTED_DATA, "Only text messages are accepted")
        if len(text.encode()) > MAX_MESSAGE_BYTES:
            raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG, "Message size limit exceeded")
        try:
            return ClientMessage.model_validate_json(text).root
        except ValidationError:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid message") from None

    async def _send_message(self, message: OutgoingMessage) -> None:
        await self.websocket.send_text(message.model_dump_json())
