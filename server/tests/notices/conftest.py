import httpx
import pytest

from tests.notices.builders import BEACH_ID, OverridableProviders


@pytest.fixture
def providers(clock):
    return OverridableProviders(clock)


@pytest.fixture
def provider_transport(providers):
    return httpx.MockTransport(providers)


@pytest.fixture
def get_notices(client):
    async def get_notices_of_type(notice_type):
        """Return the notices of `notice_type` and its check."""
        response = await client.get(f"/beaches/{BEACH_ID}/notices")
        body = response.raise_for_status().json()
        notices = [notice for notice in body["notices"] if notice["type"] == notice_type]
        return notices, body["checks"][notice_type.replace("rip_current", "ripCurrent")]

    return get_notices_of_type
