from datetime import UTC, date, datetime

import pytest

from dev.providers.transport import FaultMode, StandIn
from seaward.tides.service import find_tide_station
from tests.api import get_error
from tests.stand_ins import GUAM_BEACH, LAKE_BEACH, OCEAN_BEACH, SAMOA_BEACH, count_calls

FOURTH_DAY = date(2026, 7, 18)


async def get_tides(client, beach=OCEAN_BEACH, **params):
    return (await client.get(f"/beaches/{beach.id}/tides", params=params)).json()


def get_local_date(event, beach):
    return datetime.fromisoformat(event["time"]).astimezone(beach.zone).date().isoformat()


async def test_seven_days_take_one_provider_call(client, provider_transport):
    tides = await get_tides(client)

    assert [day["status"] for day in tides["days"]] == ["loaded"] * 7
    assert count_calls(provider_transport, StandIn.COOPS) == 1


async def test_the_station_states_its_datum_and_fetch_time(client):
    station = (await get_tides(client))["station"]

    assert (station["datum"], station["fetchedAt"]) == ("MLLW", "2026-07-15T16:00:00Z")


@pytest.mark.parametrize(
    ("beach", "expected_date"),
    [(OCEAN_BEACH, "2026-10-29"), (SAMOA_BEACH, "2026-10-29"), (GUAM_BEACH, "2026-10-30")],
)
async def test_events_are_grouped_by_local_day(client, clock, beach, expected_date):
    clock.now = datetime(2026, 10, 30, 3, tzinfo=UTC)

    days = (await get_tides(client, beach))["days"]

    assert days[0]["date"] == expected_date
    assert all({get_local_date(event, beach) for event in day["events"]} == {day["date"]} for day in days)


async def test_the_neighboring_events_extend_the_sequence_at_both_ends(client):
    week = await get_tides(client)

    day = await get_tides(client, date=FOURTH_DAY)

    assert day["previousEvent"] == week["days"][2]["events"][-1]
    assert day["nextEvent"] == week["days"][4]["events"][0]


async def test_a_lake_beach_has_no_tides(client, provider_transport):
    tides = await get_tides(client, LAKE_BEACH)

    assert (tides["station"], tides["days"], count_calls(provider_transport, StandIn.COOPS)) == (None, [], 0)


@pytest.mark.parametrize(("distance_mi", "is_used"), [(25, True), (25.01, False)])
def test_a_station_is_used_within_25_miles(monkeypatch, distance_mi, is_used):
    monkeypatch.setattr("seaward.tides.service.measure_distance_mi", lambda *_points: distance_mi)

    assert (find_tide_station(OCEAN_BEACH) is not None) == is_used


async def test_a_failed_day_keeps_the_other_days(client, provider_transport):
    provider_transport.scenario.fail_tide_day(OCEAN_BEACH, FOURTH_DAY)

    days = (await get_tides(client))["days"]

    assert [day["status"] for day in days] == ["loaded"] * 3 + ["failed"] + ["loaded"] * 3


async def test_a_retry_requests_only_the_failed_day(client, provider_transport, clock):
    provider_transport.scenario.fail_tide_day(OCEAN_BEACH, FOURTH_DAY)
    await get_tides(client)
    provider_transport.reset()
    clock.advance(seconds=1)

    days = (await get_tides(client, date=FOURTH_DAY))["days"]

    assert [(day["date"], day["status"]) for day in days] == [("2026-07-18", "loaded")]
    [url] = provider_transport.call_counts[StandIn.COOPS]
    assert "begin_date=20260717&end_date=20260720" in url


async def test_an_outage_fails_only_the_days_that_are_not_cached(client, provider_transport, clock):
    await get_tides(client)
    provider_transport.faults[StandIn.COOPS] = FaultMode.SERVER_ERROR
    clock.advance(days=1)

    assert [day["status"] for day in (await get_tides(client))["days"]] == ["loaded"] * 6 + ["failed"]


@pytest.mark.parametrize("mode", [mode for mode in FaultMode if mode != FaultMode.HANG])
async def test_a_provider_failure_keeps_the_station_and_fails_the_days(client, provider_transport, mode):
    provider_transport.faults[StandIn.COOPS] = mode

    tides = await get_tides(client)

    assert tides["station"]["id"] == OCEAN_BEACH.tide_station_id
    assert {day["status"] for day in tides["days"]} == {"failed"}


@pytest.mark.parametrize("value", ["tomorrow", "2026-02-30", "2026-07-30", "0001-01-01"])
async def test_a_malformed_or_distant_date_is_rejected(client, value):
    response = await client.get(f"/beaches/{OCEAN_BEACH.id}/tides", params={"date": value})

    assert get_error(response) == (422, "invalid_request")
