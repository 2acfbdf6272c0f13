"""Assembles the application."""

import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC
from typing import Any

import httpx
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from seaward import health
from seaward.accounts.router import router as accounts_router
from seaward.beach_summaries.router import router as beach_summaries_router
from seaward.catalog import load_beaches
from seaward.conditions.router import router as conditions_router
from seaward.database import create_database_engine
from seaward.errors import add_error_handlers, describe_errors
from seaward.events import open_event_hub
from seaward.mail import SmtpMailSender
from seaward.marine_life.router import router as marine_life_router
from seaward.members.router import router as members_router
from seaward.middleware import BodySizeLimitMiddleware, PrivateByDefaultMiddleware
from seaward.morning_alerts.job import AlertJob
from seaward.morning_alerts.prefetch import PREFETCH_INTERVAL_MINUTES, prefetch_upcoming_alerts
from seaward.morning_alerts.router import router as morning_alerts_router
from seaward.notices.router import router as notices_router
from seaward.preferences.router import router as preferences_router
from seaward.providers.gateway import open_provider_gateway
from seaward.purge import PURGE_INTERVAL_MINUTES, purge_expired_rows
from seaward.push import GatewayPushSender
from seaward.reply_cache import ReplyCacheMiddleware, ReplyStore
from seaward.services import Services, get_system_time
from seaward.settings import Settings
from seaward.tides.router import router as tides_router
from seaward.visibility.router import router as visibility_router
from seaward.websocket.router import router as websocket_router
from seaward.websocket.schemas import build_message_schemas

logger = logging.getLogger(__name__)

ROUTERS = [
    health.router,
    conditions_router,
    tides_router,
    beach_summaries_router,
    notices_router,
    marine_life_router,
    accounts_router,
    members_router,
    preferences_router,
    visibility_router,
    morning_alerts_router,
    websocket_router,
]


class SeawardApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        document["components"]["schemas"].update(build_message_schemas())
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and error handlers, which need no settings."""
    app = SeawardApi(
        title="Seaward API",
        version="1.0.0",
        lifespan=lifespan,
        responses=describe_errors(404, 405, 413, 422, 429, 500, 503),
        generate_unique_id_function=lambda route: to_camel(route.name),
        redirect_slashes=False,
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Any]]:
        beaches = load_beaches()
        async with AsyncExitStack() as stack:
            engine = create_database_engine(settings.database_url)
            stack.push_async_callback(engine.dispose)
            provider_gateway = await stack.enter_async_context(
                open_provider_gateway(settings, engine, services.transport, services.clock)
            )
            event_hub = await stack.enter_async_context(open_event_hub(settings.database_url))

            scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
            scheduler.add_job(
                purge_expired_rows, "interval", minutes=PURGE_INTERVAL_MINUTES, args=[engine, services.clock]
            )
            scheduler.start()
            stack.callback(scheduler.shutdown)

            alert_job = None
            if services.push_sender:
                alert_job = AlertJob(engine, provider_gateway, services.push_sender, services.clock)
                stack.push_async_callback(alert_job.stop)
                scheduler.add_job(alert_job.send_due_alerts, "cron", minute="*")
                scheduler.add_job(
                    prefetch_upcoming_alerts,
                    "interval",
                    minutes=PREFETCH_INTERVAL_MINUTES,
                    args=[engine, provider_gateway, services.clock],
                )

            logger.info("Server process started", extra={"beach_count": len(beaches)})
            yield {
                "settings": settings,
                "services": services,
                "engine": engine,
                "provider_gateway": provider_gateway,
                "event_hub": event_hub,
                "alert_job": alert_job,
            }

    app = create_api(run_lifespan)
    app.state.reply_store = ReplyStore()
    # The middleware added last is the outermost.
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(ReplyCacheMiddleware, clock=services.clock, store=app.state.reply_store)
    app.add_middleware(PrivateByDefaultMiddleware)
    app.add_middleware(GZipMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    services = Services(
        transport=httpx.AsyncHTTPTransport(),
        clock=get_system_time,
        mail_sender=SmtpMailSender(settings.smtp_url.get_secret_value(), settings.mail_from),
        push_sender=GatewayPushSender(settings) if settings.push_gateway_url else None,
    )
    return create_app(settings, services)
