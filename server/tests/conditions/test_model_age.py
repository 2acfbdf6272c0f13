from datetime import timedelta

import pytest

from dev.providers.transport import FaultMode, StandIn
from seaward.units import Metric
from tests.conditions.support import HAWAII_BEACH, OCEAN_BEACH, get_readings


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


async def test_metadata_that_arrives_later_corrects_the_age(provider_client, provider_transport, clock):
    provider_transport.faults[StandIn.OPEN_METEO_METADATA] = FaultMode.SERVER_ERROR
    await get_readings(provider_client)
    provider_transport.faults = {}
    provider_transport.scenario.model_age = timedelta(hours=4)
    clock.advance(minutes=1)

    reading = (await get_readings(provider_client))[Metric.WAVE_HEIGHT]

    assert clock() - reading.observed_at == timedelta(hours=4)


@pytest.mark.parametrize(("beach", "expected_minutes"), [(OCEAN_BEACH, 25), (HAWAII_BEACH, 150)])
async def test_wind_is_as_old_as_the_run_of_the_regional_model(
    provider_client, clock, beach, expected_minutes
):
    """The stand-in's HRRR run is 25 minutes old, and its IFS run 150."""
    reading = (await get_readings(provider_client, beach))[Metric.WIND_SPEED]

    assert clock() - reading.observed_at == timedelta(minutes=expected_minutes)
