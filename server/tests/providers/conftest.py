import pytest

from seaward.providers.gateway import open_provider_gateway
from tests.providers.counting_provider import CountingTransport


@pytest.fixture
def provider_transport():
    return CountingTransport()


@pytest.fixture
async def other_gateway(settings, engine, provider_transport, clock):
    """The gateway of a second process, which shares only the database."""
    async with open_provider_gateway(settings, engine, provider_transport, clock) as gateway:
        yield gateway
