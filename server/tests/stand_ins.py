"""Fixtures that run the app and its services against the development stand-ins."""

import pytest

from dev.providers.transport import STAND_IN_URLS, StandInTransport
from seaward.catalog import load_beaches
from seaward.providers.client import ProviderClient
from seaward.providers.gateway import open_provider_gateway

OCEAN_BEACH = load_beaches()["ny556753"]
LAKE_BEACH = load_beaches()["il296528"]
HAWAII_BEACH = load_beaches()["hi244505"]
GUAM_BEACH = load_beaches()["gu425480"]

GENEROUS_TIMEOUT_SECONDS = 120


@pytest.fixture
def settings(settings):
    return settings.model_copy(update=STAND_IN_URLS)


@pytest.fixture
def provider_transport(clock):
    return StandInTransport(clock)


@pytest.fixture
async def gateway(monkeypatch, settings, engine, provider_transport, clock):
    monkeypatch.setattr(
        "seaward.providers.optional_database.TRANSACTION_TIMEOUT_SECONDS", GENEROUS_TIMEOUT_SECONDS
    )
    async with open_provider_gateway(settings, engine, provider_transport, clock) as gateway:
        yield gateway


@pytest.fixture
def provider_client(gateway):
    return ProviderClient.create_for_job(gateway, GENEROUS_TIMEOUT_SECONDS)


@pytest.fixture(autouse=True)
def extend_request_timeouts(monkeypatch):
    """A slow test machine must not turn a reply into a timeout."""
    monkeypatch.setattr("seaward.providers.client.REQUEST_TIMEOUT_SECONDS", GENEROUS_TIMEOUT_SECONDS)
    monkeypatch.setattr("seaward.beach_summaries.service.TIMEOUT_SECONDS", GENEROUS_TIMEOUT_SECONDS)


def count_calls(transport, stand_in):
    return transport.call_counts[stand_in].total()
