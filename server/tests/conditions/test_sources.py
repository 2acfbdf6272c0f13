import pytest

from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from seaward.conditions.service import get_conditions
from seaward.units import Metric
from tests import stand_ins
from tests.conditions.support import LAKE_BEACH, OCEAN_BEACH, REPLY_FAULTS, get_readings
from tests.stand_ins import count_calls


async def test_a_healthy_primary_model_needs_no_backup(provider_client, provider_transport):
    readings = await get_readings(provider_client)

    assert {(each.source, each.status) for each in readings.values()} == {("Open-Meteo", "available")}
    assert count_calls(provider_transport, StandIn.NWS_POINTS) == 0


@pytest.mark.parametrize("mode", REPLY_FAULTS)
async def test_a_failed_model_is_replaced_by_the_labeled_backup(provider_client, provider_transport, mode):
    provider_transport.faults[StandIn.OPEN_METEO_MARINE] = mode

    reading = (await get_readings(provider_client))[Metric.WAVE_HEIGHT]

    assert (reading.status, reading.source) == ("available", "National Weather Service (backup)")


async def test_the_backup_replaces_only_the_metrics_that_failed(provider_client, provider_transport):
    provider_transport.faults[StandIn.OPEN_METEO_WEATHER] = FaultMode.SERVER_ERROR

    readings = await get_readings(provider_client)

    assert (readings[Metric.WIND_SPEED].source_id, readings[Metric.WAVE_HEIGHT].source_id) == (
        "nws",
        "open_meteo",
    )


async def test_a_spent_budget_switches_to_the_backup(provider_client, settings):
    settings.open_meteo_daily_call_budget = 2
    await get_readings(provider_client, LAKE_BEACH)

    assert (await get_readings(provider_client))[Metric.WIND_SPEED].source_id == "nws"


async def test_a_masked_cell_asks_the_backup_and_is_never_calm(provider_client, provider_transport):
    provider_transport.scenario.override_forecast(OCEAN_BEACH, [ForecastOverride(wave_height_ft=0)])
    provider_transport.faults[StandIn.NWS_GRIDPOINTS] = FaultMode.EMPTY

    reading = (await get_readings(provider_client))[Metric.WAVE_HEIGHT]

    assert (reading.value, count_calls(provider_transport, StandIn.NWS_GRIDPOINTS)) == (None, 1)


@pytest.mark.parametrize("mode", REPLY_FAULTS)
async def test_a_metric_fails_alone_when_its_backup_fails_too(provider_client, provider_transport, mode):
    provider_transport.faults = {StandIn.OPEN_METEO_WEATHER: FaultMode.EMPTY, StandIn.NWS_GRIDPOINTS: mode}

    readings = await get_readings(provider_client)

    wind = readings[Metric.WIND_SPEED]
    assert (wind.status, wind.value, wind.observed_at) == ("failed", None, None)
    assert readings[Metric.WAVE_HEIGHT].status == "available"


async def test_hanging_providers_end_in_failed_readings(provider_client, provider_transport):
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode.HANG)

    conditions = await get_conditions(provider_client.with_timeout(0.2), stand_ins.OCEAN_BEACH)

    assert {reading.value for reading in conditions.readings} == {None}
    assert conditions.buoy_status == "failed"


@pytest.mark.parametrize(("hours", "expected_source_id"), [(13, "open_meteo"), (25, "nws")])
async def test_a_cached_forecast_serves_an_outage_until_it_is_stale(
    provider_client, provider_transport, clock, hours, expected_source_id
):
    await get_readings(provider_client)
    provider_transport.faults[StandIn.OPEN_METEO_MARINE] = FaultMode.SERVER_ERROR
    clock.advance(hours=hours)

    assert (await get_readings(provider_client))[Metric.WAVE_HEIGHT].source_id == expected_source_id


async def test_a_stale_forecast_keeps_its_age_when_every_provider_fails(
    provider_client, provider_transport, clock
):
    first = (await get_readings(provider_client))[Metric.WAVE_HEIGHT]
    provider_transport.faults = dict.fromkeys(StandIn, FaultMode.SERVER_ERROR)
    clock.advance(days=2)

    reading = (await get_readings(provider_client))[Metric.WAVE_HEIGHT]

    assert (reading.status, reading.observed_at) == ("available", first.observed_at)


@pytest.mark.parametrize(("beach", "expected"), [(OCEAN_BEACH, "swell"), (LAKE_BEACH, "wave")])
async def test_the_direction_says_whether_it_is_that_of_the_swell(provider_client, beach, expected):
    assert (await get_readings(provider_client, beach))[Metric.SWELL_DIR].direction_type == expected
