"""Change events, and their distribution to every server process through LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Annotated, Literal
from uuid import UUID

import psycopg
from pydantic import Field, ValidationError
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.database import CONNECTION_PARAMETERS
from seaward.schemas import ApiModel

CHANNEL = "seaward_events"
RECONNECT_DELAY_SECONDS = 1.0
MAX_QUEUED_EVENTS = 100

DocumentName = Literal["saved-beaches", "limits", "settings"]

logger = logging.getLogger(__name__)


class VisibilityChanged(ApiModel):
    type: Literal["visibility_changed"] = "visibility_changed"
    beach_id: str


class DocumentChanged(ApiModel):
    type: Literal["document_changed"] = "document_changed"
    document: DocumentName
    revision: int


class MemberChanged(ApiModel):
    type: Literal["member_changed"] = "member_changed"


class SessionRevoked(ApiModel):
    type: Literal["session_revoked"] = "session_revoked"


Event = VisibilityChanged | DocumentChanged | MemberChanged | SessionRevoked


class Notification(ApiModel):
    topic: str
    event: Annotated[Event, Field(discriminator="type")]


def build_topic(kind: Literal["beach", "member", "session"], identifier: str | UUID) -> str:
    return f"{kind}:{identifier}"


async def publish_event(session: AsyncSession, topic: str, event: Event) -> None:
    """PostgreSQL delivers `event` when the transaction of `session` commits, and never if it rolls back."""
    payload = Notification(topic=topic, event=event).model_dump_json()
    await session.exec(select(func.pg_notify(CHANNEL, payload)))


class EventsInterruptedError(Exception):
    """The subscription may have missed events."""


class Subscription:
    def __init__(self) -> None:
        self._queue: asyncio.Queue[Event | None] = asyncio.Queue()
        self._is_interrupted = False

    def enqueue_event(self, event: Event) -> None:
        if self._is_interrupted or self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.interrupt()
        else:
            self._queue.put_nowait(event)

    def interrupt(self) -> None:
        if not self._is_interrupted:
            self._is_interrupted = True
            self._queue.put_nowait(None)

    async def receive_event(self) -> Event:
        event = await self._queue.get()
        if event is None:
            raise EventsInterruptedError
        return event


class EventHub:
    """Passes the notifications of one LISTEN connection to this process's subscriptions."""

    def __init__(self) -> None:
        self._is_listening = False
        self._topics_by_subscription: dict[Subscription, set[str]] = {}
        self._subscriptions_by_topic: dict[str, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        if not self._is_listening:
            raise EventsInterruptedError
        subscription = Subscription()
        self._topics_by_subscription[subscription] = set()
        try:
            yield subscription
        finally:
            self.set_topics(subscription, set())
            del self._topics_by_subscription[subscription]

    def set_topics(self, subscription: Subscription, topics: set[str]) -> None:
        for topic in self._topics_by_subscription[subscription] - topics:
            self._subscriptions_by_topic[topic].remove(subscription)
            if not self._subscriptions_by_topic[topic]:
                del self._subscriptions_by_topic[topic]
        for topic in topics:
            self._subscriptions_by_topic.setdefault(topic, set()).add(subscription)
        self._topics_by_subscription[subscription] = topics

    async def listen(self, database_url: str, first_attempt_finished: asyncio.Event) -> None:
        """Run until cancelled, reconnecting whenever the connection fails."""
        conninfo = psycopg.conninfo.make_conninfo(database_url, **CONNECTION_PARAMETERS)
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    self._is_listening = True
                    first_attempt_finished.set()
                    async for notification in connection.notifies():
                        self._dispatch_payload(notification.payload)
            except psycopg.Error:
                logger.warning("LISTEN connection failed", exc_info=True)
            self._is_listening = False
            first_attempt_finished.set()
            for subscription in self._topics_by_subscription:
                subscription.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _dispatch_payload(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer release can publish event types that this one lacks.
            logger.warning("Ignored a notification with an unknown format")
            return
        for subscription in self._subscriptions_by_topic.get(notification.topic, ()):
            subscription.enqueue_event(notification.event)


@asynccontextmanager
async def open_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    hub = EventHub()
    first_attempt_finished = asyncio.Event()
    listener = asyncio.create_task(hub.listen(database_url, first_attempt_finished))
    try:
        await first_attempt_finished.wait()
        yield hub
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
