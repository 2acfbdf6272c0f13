import gzip
import random

import pytest

from dev.providers.notices_bulletins import AlertSpec
from dev.providers.transport import FaultMode, StandIn
from seaward.beach_summaries.service import get_beach_summaries
from seaward.catalog import load_beaches
from seaward.conditions.service import get_forecast
from tests.api import get_error
from tests.stand_ins import HAWAII_BEACH, LAKE_BEACH, OCEAN_BEACH, count_calls

RANDOM_BEACH_IDS = random.Random(1).sample(sorted(load_beaches()), 20)


async def request_summaries(client, *beach_ids):
    return await client.get("/beach-summaries", params={"beachIds": beach_ids})


async def get_results(client, *beach_ids):
    return (await request_summaries(client, *beach_ids)).json()["beaches"]


async def get_summary(client):
    [result] = await get_results(client, OCEAN_BEACH.id)
    return result["summary"]


async def test_an_unknown_id_does_not_fail_the_batch(client):
    results = await get_results(client, "missing", OCEAN_BEACH.id)

    assert [(each["beachId"], each["status"]) for each in results] == [
        ("missing", "unknown"),
        (OCEAN_BEACH.id, "ready"),
    ]


async def test_a_repeated_id_is_answered_once(client):
    assert len(await get_results(client, OCEAN_BEACH.id, OCEAN_BEACH.id)) == 1


@pytest.mark.parametrize("id_count", [0, 51])
async def test_no_id_or_more_than_fifty_are_rejected(client, id_count):
    response = await request_summaries(client, *map(str, range(id_count)))

    assert get_error(response) == (422, "invalid_request")


async def test_the_readings_are_those_of_the_conditions(client):
    conditions = (await client.get(f"/beaches/{OCEAN_BEACH.id}/conditions")).json()

    assert (await get_summary(client))["readings"] == conditions["readings"]


async def test_the_hours_are_the_next_48_of_the_forecast_with_fewer_fields(client):
    forecast_hours = (await client.get(f"/beaches/{OCEAN_BEACH.id}/forecast")).json()["hours"]

    hours = (await get_summary(client))["hours"]

    assert all(hour.items() < full.items() for hour, full in zip(hours, forecast_hours[12:60], strict=True))


async def test_alerts_are_listed_without_their_text(client, provider_transport, clock):
    provider_transport.notices.add_alert(OCEAN_BEACH, AlertSpec(event="High Surf Advisory"), clock())

    notice = (await get_summary(client))["notices"]["notices"][0]

    assert notice["event"] == "High Surf Advisory"
    assert "text" not in notice


async def test_the_forecasts_of_all_beaches_take_one_call_per_endpoint(client, provider_transport):
    await get_results(client, OCEAN_BEACH.id, LAKE_BEACH.id, HAWAII_BEACH.id)

    assert count_calls(provider_transport, StandIn.OPEN_METEO_MARINE) == 1
    assert count_calls(provider_transport, StandIn.OPEN_METEO_WEATHER) == 1


async def test_twenty_beaches_compress_to_under_20_kb(client):
    response = await request_summaries(client, *RANDOM_BEACH_IDS)

    assert len(gzip.compress(response.content, 6)) <= 20_000


async def test_a_slow_beach_is_pending_while_a_cached_one_is_ready(provider_client, provider_transport):
    await get_beach_summaries(provider_client, [OCEAN_BEACH.id])
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode.HANG)

    summaries = await get_beach_summaries(
        provider_client.with_timeout(0.2), [HAWAII_BEACH.id, OCEAN_BEACH.id]
    )

    assert [(each.status, each.summary is None) for each in summaries.beaches] == [
        ("pending", True),
        ("ready", False),
    ]


async def test_a_beach_that_waits_only_for_tides_already_has_its_summary(provider_client, provider_transport):
    provider_transport.faults[StandIn.COOPS] = FaultMode.HANG
    await get_forecast(provider_client, OCEAN_BEACH)

    [result] = (await get_beach_summaries(provider_client.with_timeout(0.2), [OCEAN_BEACH.id])).beaches

    assert (result.status, len(result.summary.hours)) == ("pending", 48)


async def test_a_summary_says_what_failed(client, provider_transport):
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode.SERVER_ERROR)

    summary = await get_summary(client)

    assert summary["series"]["waveHeight"]["status"] == "failed"
    assert summary["notices"]["checks"]["alert"]["status"] == "failed"
