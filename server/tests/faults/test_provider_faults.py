"""Every provider fails in the same way at once."""

import pytest

from dev.providers.transport import FaultMode, StandIn
from tests.api import JONES_BEACH_ID

CONDITIONS_PATH = f"/beaches/{JONES_BEACH_ID}/conditions"
PATHS = [
    *(
        f"/beaches/{JONES_BEACH_ID}/{name}"
        for name in ("conditions", "forecast", "tides", "notices", "marine-life")
    ),
    f"/beach-summaries?beachIds={JONES_BEACH_ID}",
]
FAULT_MODES = [FaultMode.HANG, FaultMode.SERVER_ERROR, FaultMode.HTML, FaultMode.CUT_OFF]


@pytest.fixture
def fail_providers(provider_transport, monkeypatch):
    def fail_providers(mode):
        provider_transport.faults = dict.fromkeys(StandIn, mode)
        if mode == FaultMode.HANG:
            monkeypatch.setattr("seaward.providers.client.REQUEST_TIMEOUT_SECONDS", 0.1)

    return fail_providers


async def get_wave_reading(client):
    readings = (await client.get(CONDITIONS_PATH)).json()["readings"]
    return next(reading for reading in readings if reading["metric"] == "wave_height")


@pytest.mark.parametrize("mode", FAULT_MODES)
async def test_every_route_answers_with_nothing_cached(client, fail_providers, mode):
    fail_providers(mode)

    assert [(await client.get(path)).status_code for path in PATHS] == [200, 200, 200, 200, 503, 200]


@pytest.mark.parametrize("mode", FAULT_MODES)
async def test_an_expired_forecast_is_served_with_its_true_age(client, clock, fail_providers, mode):
    observed_at = (await get_wave_reading(client))["observedAt"]
    clock.advance(hours=13)
    fail_providers(mode)

    reading = await get_wave_reading(client)

    assert (reading["status"], reading["observedAt"]) == ("available", observed_at)


@pytest.mark.parametrize("mode", [FaultMode.RATE_LIMITED, FaultMode.SERVER_ERROR, FaultMode.HTML])
async def test_conditions_recover_unaided(client, clock, provider_transport, fail_providers, mode):
    fail_providers(mode)
    failed_reading = await get_wave_reading(client)
    provider_transport.faults.clear()
    clock.advance(minutes=2)

    assert (failed_reading["status"], (await get_wave_reading(client))["status"]) == ("failed", "available")
