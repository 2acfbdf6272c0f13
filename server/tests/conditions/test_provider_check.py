import httpx

from dev.providers.transport import FaultMode, StandIn
from seaward.provider_check import check_providers
from tests.stand_ins import OCEAN_BEACH


async def test_every_provider_is_called(settings, provider_transport, clock):
    checks = await check_providers(settings, provider_transport, clock, OCEAN_BEACH)

    assert all(check.has_passed for check in checks)
    assert all(provider_transport.call_counts.values())


async def test_a_cached_value_does_not_hide_a_failure(settings, provider_transport, clock):
    await check_providers(settings, provider_transport, clock, OCEAN_BEACH)
    provider_transport.faults[StandIn.COOPS] = FaultMode.HTML

    checks = await check_providers(settings, provider_transport, clock, OCEAN_BEACH)

    assert [httpx.URL(check.url).host for check in checks if not check.has_passed] == ["coops.invalid"]
