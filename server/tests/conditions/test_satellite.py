import asyncio
from datetime import timedelta

import pytest

from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from seaward.conditions.service import get_forecast
from seaward.units import Metric
from tests.conditions.support import LAKE_BEACH, OCEAN_BEACH, REPLY_FAULTS, get_readings
from tests.live_server import wait_until
from tests.stand_ins import count_calls


async def wait_for_water_temp(client, beach):
    async def has_loaded():
        return (await get_readings(client, beach))[Metric.WATER_TEMP].status != "pending"

    await wait_until(has_loaded)
    return (await get_readings(client, beach))[Metric.WATER_TEMP]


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


async def test_the_lake_tile_loads_while_the_model_does(provider_client, provider_transport):
    async def has_requested_tile():
        return count_calls(provider_transport, StandIn.ERDDAP_GLSEA) > 0

    provider_transport.faults[StandIn.OPEN_METEO_MARINE] = FaultMode.HANG
    request = asyncio.create_task(get_readings(provider_client, LAKE_BEACH))

    await wait_until(has_requested_tile)

    assert count_calls(provider_transport, StandIn.NWS_POINTS) == 0
    request.cancel()
