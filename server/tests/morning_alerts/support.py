from collections import namedtuple
from datetime import UTC, datetime

from sqlmodel import select

from seaward.database import create_session
from seaward.push import PushOutcome
from tests.api import WAIKIKI_BEACH_ID, build_saved_beach, get_document, put_document

CALM = {"wave_height_ft": 2, "wind_mph": 6, "gust_mph": 10, "water_temp_f": 77, "thunder": False}

Push = namedtuple("Push", ["token", "title", "body"])


class RecordingPushSender:
    """Records every attempt. `outcomes` maps a token to its outcome, or to an exception to raise."""

    def __init__(self):
        self.pushes = []
        self.outcomes = {}
        self.on_send = None

    @property
    def tokens(self):
        return sorted(push.token for push in self.pushes)

    async def send(self, token, title, body):
        self.pushes.append(Push(token.token, title, body))
        if self.on_send:
            await self.on_send()
        outcome = self.outcomes.get(token.token, PushOutcome.ACCEPTED)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


def parse_time(text):
    """Read an ISO 8601 time, or HH:MM as Hawaii time on Wednesday, 15 July 2026."""
    return datetime.fromisoformat(text if "T" in text else f"2026-07-15T{text}-10:00").astimezone(UTC)


def build_alert(beach_id=WAIKIKI_BEACH_ID, time="06:00", **fields):
    return build_saved_beach(beach_id, **{"alertEnabled": True, "alertLocalTime": time} | fields)


async def replace_saved_beaches(client, headers, saved_beaches):
    revision = (await get_document(client, headers, "saved-beaches"))["revision"]
    (await put_document(client, headers, "saved-beaches", saved_beaches, revision)).raise_for_status()


async def enable_alert(client, headers, beach_id=WAIKIKI_BEACH_ID, time="06:00"):
    await replace_saved_beaches(client, headers, [build_alert(beach_id, time)])


async def register_token(client, headers, token, platform="ios"):
    body = {"token": token, "platform": platform}
    (await client.put("/me/push-tokens", headers=headers, json=body)).raise_for_status()


async def list_rows(engine, model):
    async with create_session(engine) as session:
        return list(await session.exec(select(model)))
