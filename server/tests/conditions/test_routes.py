import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from seaward.units import Metric
from tests.api import get_error
from tests.stand_ins import GUAM_BEACH, HAWAII_BEACH, OCEAN_BEACH, SAMOA_BEACH

CONDITIONS_PATH = f"/beaches/{OCEAN_BEACH.id}/conditions"


async def get_hours(client, beach=OCEAN_BEACH):
    return (await client.get(f"/beaches/{beach.id}/forecast")).json()["hours"]


@pytest.mark.parametrize("resource", ["conditions", "forecast", "tides"])
async def test_an_unknown_beach_is_not_found(client, resource):
    assert get_error(await client.get(f"/beaches/missing/{resource}")) == (404, "beach_not_found")


async def test_conditions_have_one_reading_per_metric(client):
    readings = (await client.get(CONDITIONS_PATH)).json()["readings"]

    assert [reading["metric"] for reading in readings] == list(Metric)


async def test_wind_along_the_shore_normal_is_onshore(client, provider_transport):
    override = ForecastOverride(wind_direction_deg=OCEAN_BEACH.shore_normal_deg)
    provider_transport.scenario.override_forecast(OCEAN_BEACH, [override])

    assert (await client.get(CONDITIONS_PATH)).json()["windRelation"] == "onshore"


async def test_an_hour_holds_the_values_of_that_hour(client, provider_transport, clock):
    values = {"waveHeightFt": 7.5, "windMph": 31, "gustMph": 44, "rainChancePct": 90, "thunder": True}
    override = ForecastOverride(start=clock(), end=clock() + timedelta(hours=1), **values)
    provider_transport.scenario.override_forecast(OCEAN_BEACH, [override])

    matching_times = [hour["time"] for hour in await get_hours(client) if values.items() <= hour.items()]

    assert matching_times == ["2026-07-15T16:00:00Z"]


@pytest.mark.parametrize(
    ("beach", "now", "expected_start", "expected_hour_count"),
    [
        (OCEAN_BEACH, "2026-07-16T03:59", "2026-07-15T04:00:00Z", 168),
        (OCEAN_BEACH, "2026-03-07T12:00", "2026-03-07T05:00:00Z", 167),
        (OCEAN_BEACH, "2026-10-31T12:00", "2026-10-31T04:00:00Z", 169),
        (HAWAII_BEACH, "2026-07-16T09:59", "2026-07-15T10:00:00Z", 168),
        (GUAM_BEACH, "2026-07-15T14:00", "2026-07-15T14:00:00Z", 168),
        (SAMOA_BEACH, "2026-07-16T10:59", "2026-07-15T11:00:00Z", 168),
    ],
)
async def test_the_forecast_covers_seven_whole_local_days(
    client, clock, beach, now, expected_start, expected_hour_count
):
    clock.now = datetime.fromisoformat(now).replace(tzinfo=UTC)

    hours = await get_hours(client, beach)

    assert (hours[0]["time"], len(hours)) == (expected_start, expected_hour_count)
    assert not any(None in hour.values() for hour in hours)


async def test_a_burst_of_requests_repeats_no_provider_call(client, provider_transport):
    paths = [CONDITIONS_PATH, f"/beaches/{OCEAN_BEACH.id}/forecast"] * 100

    await asyncio.gather(*map(client.get, paths))

    assert {count for counts in provider_transport.call_counts.values() for count in counts.values()} == {1}


async def test_a_retry_after_a_recovery_is_not_answered_from_the_reply_cache(
    client, provider_transport, clock
):
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode.HTML)
    await client.get(CONDITIONS_PATH)
    provider_transport.faults = {}
    clock.advance(seconds=1)

    readings = (await client.get(CONDITIONS_PATH)).json()["readings"]

    assert {reading["status"] for reading in readings} == {"available"}
