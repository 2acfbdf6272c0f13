import httpx
import pytest

from tests.api import JONES_BEACH_ID, WAIKIKI_BEACH_ID, get_error

UNCACHED_PATH = f"/beaches/{WAIKIKI_BEACH_ID}/forecast"


@pytest.fixture
def settings(settings):
    """One client's share is the two calls that one beach needs."""
    return settings.model_copy(update={"open_meteo_daily_call_budget": 15})


@pytest.fixture
async def limited_client(client):
    await client.get(f"/beaches/{JONES_BEACH_ID}/forecast")
    return client


async def test_a_miss_past_the_share_answers_429(limited_client):
    assert get_error(await limited_client.get(UNCACHED_PATH)) == (429, "rate_limited")


async def test_a_cached_beach_is_still_served(limited_client):
    await limited_client.get(UNCACHED_PATH)

    assert (await limited_client.get(f"/beaches/{JONES_BEACH_ID}/conditions")).status_code == 200


async def test_one_miss_does_not_fail_a_list_of_summaries(limited_client):
    params = {"beachIds": [JONES_BEACH_ID, WAIKIKI_BEACH_ID]}

    response = await limited_client.get("/beach-summaries", params=params)

    sources = [each["summary"]["series"]["windSpeed"]["sourceId"] for each in response.json()["beaches"]]
    assert sources == ["open_meteo", "nws"]


async def test_another_client_gets_the_beach_that_was_refused(app, limited_client):
    await limited_client.get(UNCACHED_PATH)

    transport = httpx.ASGITransport(app, client=("192.0.2.2", 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as other_client:
        response = await other_client.get(UNCACHED_PATH)

    assert response.json()["series"]["windSpeed"]["sourceId"] == "open_meteo"
