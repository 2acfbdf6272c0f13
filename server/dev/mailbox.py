"""A mail sender that keeps messages in memory."""

import re
from collections import deque

from seaward.schemas import ApiModel

MAX_MESSAGE_COUNT = 200


class MailboxMessage(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class Mailbox:
    def __init__(self) -> None:
        self.messages: deque[MailboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)
        """Newest first."""

    async def send(self, recipient: str, subject: str, body: str) -> None:
        match = re.search(r"\b\d{8}\b", body)
        code = match.group() if match else None
        self.messages.appendleft(MailboxMessage(recipient=recipient, subject=subject, body=body, code=code))


class ConsoleMailbox(Mailbox):
    async def send(self, recipient: str, subject: str, body: str) -> None:
        await super().send(recipient, subject, body)
        print(f"Sign-in code for {recipient}: {self.messages[0].code}", flush=True)
