"""PostgreSQL connections and schema migration."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
import sqlalchemy.exc
from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 2
LOCK_TIMEOUT_SECONDS = 2
REQUEST_SESSION_TIMEOUT_SECONDS = 4.5
# With the pool timeout, these libpq parameters bound the wait for an unreachable server.
CONNECTION_PARAMETERS = {
    "connect_timeout": "2",
    "tcp_user_timeout": "2000",
    "keepalives_idle": "10",
    "keepalives_interval": "1",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS | {"options": f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s"},
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    """Use as an async context manager. Uncommitted changes are rolled back on exit."""
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_request_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """A session with a total timeout, since a frozen server that acknowledges packets trips no other one."""
    # Unlike asyncio.timeout, AnyIO also cancels the driver's cleanup, which would wait 10 s for that server.
    with anyio.move_on_after(REQUEST_SESSION_TIMEOUT_SECONDS) as scope:
        async with create_session(engine) as session:
            yield session
    if scope.cancelled_caught:
        raise sqlalchemy.exc.TimeoutError(f"The session exceeded {REQUEST_SESSION_TIMEOUT_SECONDS} s.")


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "seaward:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
