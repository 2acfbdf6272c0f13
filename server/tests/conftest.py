"""Fixtures for every test. Override `settings` or `provider_transport` in a module to change the app."""

from datetime import UTC, datetime, timedelta

import httpx
import hypothesis
import psycopg
import pytest
from asgi_lifespan import LifespanManager
from psycopg import sql
from sqlmodel import SQLModel

from dev.database import create_temporary_database
from dev.mailbox import Mailbox
from dev.providers.transport import STAND_IN_URLS, StandInTransport
from dev.settings import DevSettings
from seaward.database import create_database_engine, migrate_database
from seaward.main import create_app
from seaward.providers.client import ProviderClient
from seaward.providers.gateway import open_provider_gateway
from seaward.services import Services
from seaward.settings import DatabaseSettings
from tests.api import sign_in
from tests.live_server import run_server

TEST_TIMEOUT_SECONDS = 120
EXTENDED_TIMEOUTS = [
    "seaward.beach_summaries.service.TIMEOUT_SECONDS",
    "seaward.database.POOL_TIMEOUT_SECONDS",
    "seaward.database.REQUEST_SESSION_TIMEOUT_SECONDS",
    "seaward.mail.SMTP_TIMEOUT_SECONDS",
    "seaward.morning_alerts.job.OUTLOOK_TIMEOUT_SECONDS",
    "seaward.notices.service.UV_TIMEOUT_SECONDS",
    "seaward.providers.client.REQUEST_TIMEOUT_SECONDS",
    "seaward.providers.optional_database.TRANSACTION_TIMEOUT_SECONDS",
]

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[hypothesis.HealthCheck.too_slow]
)
hypothesis.settings.load_profile("seeded")


class DatabaseServerSettings(DatabaseSettings):
    model_config = DevSettings.model_config

    database_url: str = "postgresql://postgres@127.0.0.1:5432/postgres"


class FakeClock:
    """Stands still until a test assigns `now` or calls `advance`."""

    def __init__(self):
        self.now = datetime(2026, 7, 15, 16, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """A slow machine must not turn a reply into a timeout. A test of a timeout sets its own value."""
    for name in EXTENDED_TIMEOUTS:
        monkeypatch.setattr(name, TEST_TIMEOUT_SECONDS)


@pytest.fixture(scope="session")
def database_server_url():
    return DatabaseServerSettings().database_url


@pytest.fixture(scope="session")
def migrated_database_url(database_server_url):
    with create_temporary_database(database_server_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    """The test run's own database, with every table empty."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table.name)))
    return migrated_database_url


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def settings(database_url):
    return DevSettings(_env_file=None, database_url=database_url, **STAND_IN_URLS)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def provider_transport(clock):
    return StandInTransport(clock)


@pytest.fixture
async def gateway(settings, engine, provider_transport, clock):
    async with open_provider_gateway(settings, engine, provider_transport, clock) as gateway:
        yield gateway


@pytest.fixture
def provider_client(gateway):
    return ProviderClient.create_for_job(gateway, TEST_TIMEOUT_SECONDS)


@pytest.fixture
def services(provider_transport, clock, mailbox):
    return Services(transport=provider_transport, clock=clock, mail_sender=mailbox)


@pytest.fixture
async def app(settings, services):
    """The ASGI app with its lifespan running."""
    async with LifespanManager(create_app(settings, services), None, None) as manager:
        yield manager.app


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
async def server_url(settings, services):
    """A second instance of the app on a loopback port. It shares only the database with `client`."""
    async with run_server(create_app(settings, services)) as url:
        yield url


@pytest.fixture
async def member_headers(client, mailbox):
    return await sign_in(client, mailbox, "member@example.com", first_name="Ana")


@pytest.fixture
async def other_member_headers(client, mailbox):
    return await sign_in(client, mailbox, "other@example.com", first_name="Ben")
