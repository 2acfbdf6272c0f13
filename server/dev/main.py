"""The production application with development stand-ins and controls."""

import httpx
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.clock import OffsetClock
from dev.controls import create_dev_router
from dev.mailbox import ConsoleMailbox
from dev.providers.controls import create_controls_router
from dev.providers.inaturalist_photos import add_photo_stand_ins
from dev.providers.transport import STAND_IN_URLS, StandInTransport
from dev.push_log import PushLog, create_push_router
from seaward.main import create_app
from seaward.services import Services
from seaward.settings import Settings


def create_dev_app(settings: Settings, use_real_providers: bool) -> FastAPI:
    clock = OffsetClock()
    mailbox = ConsoleMailbox()
    push_log = PushLog()
    if use_real_providers:
        app = create_app(settings, Services(httpx.AsyncHTTPTransport(), clock, mailbox, push_log))
    else:
        transport = StandInTransport(clock)
        services = Services(transport, clock, mailbox, push_log)
        app = create_app(settings.model_copy(update=STAND_IN_URLS), services)
        app.include_router(create_controls_router(transport))
        add_photo_stand_ins(app)
    app.include_router(create_dev_router(clock, mailbox))
    app.include_router(create_push_router(push_log))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
