"""The server's interfaces to the outside. An entry point chooses the implementations."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from seaward.mail import MailSender
from seaward.push import PushSender

Clock = Callable[[], datetime]
"""Returns the current time as an aware UTC datetime. All business time comes from a Clock."""


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Services:
    transport: httpx.AsyncBaseTransport
    clock: Clock
    mail_sender: MailSender
    push_sender: PushSender | None = None
    """Without one, the alert job does not run."""
