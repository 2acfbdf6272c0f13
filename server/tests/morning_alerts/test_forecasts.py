"""Which forecasts trigger an alert, and when they are fetched."""

from datetime import timedelta

import pytest

from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from seaward.morning_alerts import outlook
from seaward.morning_alerts.prefetch import prefetch_upcoming_alerts
from tests.api import LIMITS, put_document
from tests.morning_alerts.support import (
    CALM,
    build_alert,
    enable_alert,
    parse_time,
    register_token,
    replace_saved_beaches,
)
from tests.stand_ins import HAWAII_BEACH, count_calls

WAILEA_BEACH_ID = "hi278988"

pytestmark = pytest.mark.usefixtures("hawaii_alert", "job")


def set_calm_range(transport, start, end, other_wave_height_ft=5):
    transport.scenario.override_forecast(
        HAWAII_BEACH,
        [
            ForecastOverride(wave_height_ft=other_wave_height_ft),
            ForecastOverride(start=parse_time(start), end=parse_time(end), **CALM),
        ],
    )


@pytest.mark.parametrize(
    ("start", "end", "expected_push_count"),
    [("06:00", "08:00", 1), ("16:00", "18:00", 1), ("17:00", "22:00", 0), ("03:00", "07:00", 0)],
)
async def test_two_fit_hours_must_lie_within_the_next_12(
    provider_transport, run_job_at, sender, start, end, expected_push_count
):
    set_calm_range(provider_transport, start, end)

    await run_job_at("06:00")

    assert len(sender.pushes) == expected_push_count


async def test_an_unknown_hour_does_not_complete_a_window(provider_transport, run_job_at, sender):
    set_calm_range(provider_transport, "06:00", "07:00", other_wave_height_ft=None)

    await run_job_at("06:00")

    assert sender.pushes == []


async def test_the_members_own_limits_apply(client, member_headers, run_job_at, sender):
    await put_document(client, member_headers, "limits", LIMITS | {"maxWaveFt": 1.9})

    await run_job_at("06:00")

    assert sender.pushes == []


async def test_no_window_is_final_for_the_morning(provider_transport, run_job_at, sender):
    set_calm_range(provider_transport, "18:00", "22:00")

    await run_job_at("06:00", "11:00")

    assert sender.pushes == []


async def test_an_unavailable_forecast_is_retried(provider_transport, gateway, run_job_at, sender):
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode("500"))
    await run_job_at("06:00")
    assert sender.pushes == []

    provider_transport.faults = {}
    await gateway.clear_failures()
    await run_job_at("06:01")

    assert len(sender.pushes) == 1


async def test_a_stale_forecast_waits_for_a_fresh_one(provider_transport, gateway, run_job_at, sender):
    provider_transport.scenario.model_age = timedelta(hours=25)
    provider_transport.faults[StandIn.NWS_GRIDPOINTS] = FaultMode("500")
    await run_job_at("06:00")
    assert sender.pushes == []

    provider_transport.scenario.model_age = None
    await gateway.clear()
    await run_job_at("06:01")

    assert len(sender.pushes) == 1


async def test_a_beach_that_raises_does_not_stop_the_others(
    monkeypatch, client, member_headers, run_job_at, sender
):
    load_beach_series = outlook.load_beach_series

    async def fail_at_wailea(provider_client, beach):
        if beach.id == WAILEA_BEACH_ID:
            raise RuntimeError("defect")
        return await load_beach_series(provider_client, beach)

    monkeypatch.setattr(outlook, "load_beach_series", fail_at_wailea)
    await replace_saved_beaches(client, member_headers, [build_alert(WAILEA_BEACH_ID), build_alert()])

    await run_job_at("06:00")

    assert [push.title for push in sender.pushes] == [HAWAII_BEACH.name]


async def test_a_beachs_forecast_is_fetched_once_ahead_of_its_alerts(
    client, other_member_headers, engine, gateway, provider_transport, clock, run_job_at, sender
):
    await register_token(client, other_member_headers, "other-phone")
    await enable_alert(client, other_member_headers)
    for time in ("05:40", "05:45"):
        clock.now = parse_time(time)
        await prefetch_upcoming_alerts(engine, gateway, clock)
    assert count_calls(provider_transport, StandIn.OPEN_METEO_MARINE) == 1

    await run_job_at("06:00")

    assert len(sender.pushes) == 2
    assert count_calls(provider_transport, StandIn.OPEN_METEO_MARINE) == 1


async def test_nothing_is_fetched_long_before_an_alert(engine, gateway, provider_transport, clock, job):
    await prefetch_upcoming_alerts(engine, gateway, clock)
    await job.send_due_alerts()

    assert count_calls(provider_transport, StandIn.OPEN_METEO_MARINE) == 0
