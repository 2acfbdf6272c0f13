import pytest
from asgi_lifespan import LifespanManager

from dev.providers.controls import create_controls_router
from seaward.main import create_app
from tests.stand_ins import HAWAII_BEACH, OCEAN_BEACH

BEACH_CONTROLS = f"/dev/providers/beaches/{OCEAN_BEACH.id}"


@pytest.fixture
async def app(settings, services, provider_transport):
    app = create_app(settings, services)
    app.include_router(create_controls_router(provider_transport))
    async with LifespanManager(app, None, None) as manager:
        yield manager.app


async def get_wave_height(client, beach=OCEAN_BEACH):
    readings = (await client.get(f"/beaches/{beach.id}/conditions")).json()["readings"]
    return next(reading for reading in readings if reading["metric"] == "wave_height")


async def test_an_override_replaces_cached_values(client):
    await get_wave_height(client)

    await client.put(f"{BEACH_CONTROLS}/forecast", json=[{"waveHeightFt": 12}])

    assert (await get_wave_height(client))["value"] == 12


async def test_a_reset_restores_the_simulated_values(client):
    simulated = await get_wave_height(client)
    await client.put(f"{BEACH_CONTROLS}/forecast", json=[{"waveHeightFt": 12}])
    await get_wave_height(client)

    await client.post("/dev/providers/reset")

    assert await get_wave_height(client) == simulated


async def test_a_fault_can_apply_to_one_beach(client):
    await client.put(f"{BEACH_CONTROLS}/faults/open-meteo-marine", json={"mode": "500"})

    readings = [await get_wave_height(client, beach) for beach in (OCEAN_BEACH, HAWAII_BEACH)]

    assert [reading["sourceId"] for reading in readings] == ["nws", "open_meteo"]


async def test_a_restored_tide_day_loads_without_a_retry_delay(client):
    path = f"/beaches/{OCEAN_BEACH.id}/tides?date=2026-07-18"
    await client.put(f"{BEACH_CONTROLS}/failed-tide-days/2026-07-18")
    failed = (await client.get(path)).json()

    await client.delete(f"{BEACH_CONTROLS}/failed-tide-days")

    restored = (await client.get(path)).json()
    assert [tides["days"][0]["status"] for tides in (failed, restored)] == ["failed", "loaded"]
