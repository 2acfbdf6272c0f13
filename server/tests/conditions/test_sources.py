from datetime import timedelta

import pytest

from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from seaward.conditions.service import get_conditions, get_forecast
from seaward.units import Metric
from tests import stand_ins
from tests.live_server import wait_until
from tests.stand_ins import count_calls

OCEAN_BEACH = stand_ins.OCEAN_BEACH.model_copy(update={"nearest_buoy_ids": ()})
LAKE_BEACH = stand_ins.LAKE_BEACH.model_copy(update={"nearest_buoy_ids": ()})
REPLY_FAULTS = [mode for mode in FaultMode if mode != FaultMode.HANG]


async def get_readings(client, beach=OCEAN_BEACH):
    return {reading.metric: reading for reading in (await get_conditions(client, beach)).readings}


async def wait_for_water_temp(client, beach):
    async def has_loaded():
        return (await get_readings(client, beach))[Metric.WATER_TEMP].status != "pending"

    await wait_until(has_loaded)
    return (await get_readings(client, beach))[Metric.WATER_TEMP]


async def test_a_healthy_primary_model_needs_no_backup(provider_client, provider_transport):
    readings = await get_readings(provider_client)

    assert {(each.source, each.status) for each in readings.values()} == {("Open-Meteo", "available")}
    assert count_calls(provider_transport, StandIn.NWS_POINTS) == 0


async def test_a_modeled_value_is_as_old_as_the_run_that_was_fetched(
    provider_client, provider_transport, clock
):
    provider_transport.scenario.model_age = timedelta(hours=4)
    run_time = clock() - timedelta(hours=4)
    await get_readings(provider_client)
    clock.advance(hours=2)

    assert (await get_readings(provider_client))[Metric.WAVE_HEIGHT].observed_at == run_time


async def test_without_run_metadata_the_age_counts_from_the_fetch(provider_client, provider_transport, clock):
    provider_transport.faults[StandIn.OPEN_METEO_METADATA] = FaultMode.SERVER_ERROR

    assert (await get_readings(provider_client))[Metric.WAVE_HEIGHT].observed_at == clock()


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


async def test_lake_water_temperature_is_a_satellite_estimate(provider_client, clock):
    reading = await wait_for_water_temp(provider_client, LAKE_BEACH)

    assert (reading.source_id, reading.kind, reading.is_satellite_estimate) == ("glsea", "modeled", True)
    assert clock() - reading.observed_at == timedelta(hours=28)


async def test_a_hanging_satellite_server_does_not_delay_the_reply(provider_client, provider_transport):
    provider_transport.faults[StandIn.ERDDAP_GLSEA] = FaultMode.HANG

    assert (await get_readings(provider_client, LAKE_BEACH))[Metric.WATER_TEMP].status == "pending"


@pytest.mark.parametrize("mode", REPLY_FAULTS)
async def test_a_failed_lake_dataset_is_replaced_by_the_global_one(provider_client, provider_transport, mode):
    provider_transport.faults[StandIn.ERDDAP_GLSEA] = mode

    assert (await wait_for_water_temp(provider_client, LAKE_BEACH)).source_id == "mur"


async def test_ocean_water_without_a_modeled_temperature_uses_the_satellite(
    provider_client, provider_transport
):
    provider_transport.scenario.override_forecast(OCEAN_BEACH, [ForecastOverride(water_temp_f=None)])

    assert (await wait_for_water_temp(provider_client, OCEAN_BEACH)).source_id == "mur"


async def test_a_satellite_estimate_over_seven_days_old_is_discarded(
    provider_client, provider_transport, clock
):
    await wait_for_water_temp(provider_client, LAKE_BEACH)
    provider_transport.faults = dict.fromkeys([StandIn.ERDDAP_GLSEA, StandIn.ERDDAP_MUR], FaultMode.EMPTY)
    clock.advance(days=6)

    assert (await wait_for_water_temp(provider_client, LAKE_BEACH)).value is None


async def test_lake_water_temperature_is_unknown_after_today(provider_client):
    await wait_for_water_temp(provider_client, LAKE_BEACH)

    hours = (await get_forecast(provider_client, LAKE_BEACH)).hours

    assert [hour.water_temp_f is not None for hour in hours] == [True] * 24 + [False] * 144
