"""Development-only routes that move the clock, show sent mail and reset the sign-in rate limits."""

from html import escape
from typing import Annotated

from fastapi import APIRouter, Depends, Header
from fastapi.responses import HTMLResponse
from pydantic import AwareDatetime
from sqlmodel import col, delete

from dev.clock import OffsetClock
from dev.mailbox import Mailbox, MailboxMessage
from dev.providers.controls import clear_caches_afterwards
from seaward.accounts.models import RateLimitCounter
from seaward.accounts.sign_in import CLIENT_RATE_LIMIT, EMAIL_AND_CLIENT_RATE_LIMITS, EMAIL_RATE_LIMIT
from seaward.dependencies import SessionDep
from seaward.schemas import ApiModel


class ClockState(ApiModel):
    now: AwareDatetime


def render_mailbox(messages: list[MailboxMessage]) -> str:
    articles = "".join(
        f"<article><h2>{escape(message.recipient)}</h2><pre>{escape(message.body)}</pre></article>"
        for message in messages
    )
    return (
        '<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">'
        "<title>Seaward development mailbox</title>"
        "<style>body{font:16px system-ui;max-width:40em;margin:auto;padding:1em}"
        "pre{font:inherit;white-space:pre-wrap}article{border-top:1px solid gray}</style>"
        f"<h1>Development mailbox</h1>{articles or '<p>No mail yet. Request a code, then reload.</p>'}"
    )


def create_dev_router(clock: OffsetClock, mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    # Values cached at the previous time would otherwise have negative or inflated ages.
    clear_caches = Depends(clear_caches_afterwards, scope="function")

    @router.get("/clock")
    async def get_time() -> ClockState:
        return ClockState(now=clock())

    @router.put("/clock", status_code=204, dependencies=[clear_caches])
    async def set_time(state: ClockState) -> None:
        clock.set_time(state.now)

    @router.delete("/clock", status_code=204, dependencies=[clear_caches])
    async def reset_time() -> None:
        clock.reset()

    @router.get("/mailbox", response_model=None)
    async def list_mail(
        recipient: str | None = None, accept: Annotated[str, Header()] = ""
    ) -> list[MailboxMessage] | HTMLResponse:
        messages = [message for message in mailbox.messages if recipient in (None, message.recipient)]
        return HTMLResponse(render_mailbox(messages)) if "text/html" in accept else messages

    @router.delete("/rate-limits", status_code=204)
    async def reset_rate_limits(session: SessionDep) -> None:
        names = [limit.name for limit in (CLIENT_RATE_LIMIT, EMAIL_RATE_LIMIT, *EMAIL_AND_CLIENT_RATE_LIMITS)]
        await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.name).in_(names)))
        await session.commit()

    return router
