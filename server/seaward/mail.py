"""Outgoing mail."""

import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from seaward.errors import ApiError

SMTP_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "The mail server did not accept the message."


class MailSender(Protocol):
    async def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailUnavailableError."""


class SmtpMailSender:
    """The scheme of `url` selects implicit TLS (smtps), required STARTTLS (smtp+starttls) or none (smtp)."""

    def __init__(self, url: AnyUrl, sender: str) -> None:
        self._url = url
        self._sender = sender

    async def send(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    recipients=[recipient],
                    hostname=self._url.host,
                    port=self._url.port,
                    username=self._url.username and unquote(self._url.username),
                    password=self._url.password and unquote(self._url.password),
                    use_tls=self._url.scheme == "smtps",
                    start_tls=self._url.scheme == "smtp+starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # SMTP replies quote the recipient, so only the exception type is logged.
            logger.error("SMTP delivery failed", extra={"error_type": type(error).__name__})
            raise MailUnavailableError from None
