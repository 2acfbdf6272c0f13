"""Assembles the application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Any

import httpx
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from seaward import health
from seaward.catalog import load_beaches
from seaward.database import create_database_engine
from seaward.errors import add_error_handlers, describe_errors
from seaward.mail import SmtpMailSender
from seaward.providers.gateway import open_provider_gateway
from seaward.reply_cache import ReplyCacheMiddleware, ReplyStore
from seaward.services import Services, get_system_time
from seaward.settings import Settings

ROUTERS = [
    health.router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Seaward API",
        version="1.0.0",
        lifespan=lifespan,
        responses=describe_errors(404, 405, 413, 422, 429, 500, 503),
        generate_unique_id_function=lambda route: to_camel(route.name),
        redirect_slashes=False,
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Any]]:
        load_beaches()
        async with AsyncExitStack() as stack:
            engine = create_database_engine(settings.database_url)
            stack.push_async_callback(engine.dispose)
            provider_gateway = await stack.enter_async_context(
                open_provider_gateway(settings, engine, services.transport, services.clock)
            )
            yield {
                "settings": settings,
                "services": services,
                "engine": engine,
                "provider_gateway": provider_gateway,
            }

    app = create_api(run_lifespan)
    app.state.reply_store = ReplyStore()
    # The middleware added last is the outermost.
    app.add_middleware(ReplyCacheMiddleware, clock=services.clock, store=app.state.reply_store)
    app.add_middleware(GZipMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    services = Services(
        transport=httpx.AsyncHTTPTransport(),
        clock=get_system_time,
        mail_sender=SmtpMailSender(settings.smtp_url.get_secret_value(), settings.mail_from),
    )
    return create_app(settings, services)
