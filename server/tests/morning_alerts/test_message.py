import pytest

from dev.providers.notices_bulletins import AlertSpec, RiskSpec
from dev.providers.scenario import ForecastOverride
from dev.providers.transport import FaultMode, StandIn
from tests.api import METRIC_SETTINGS, put_document
from tests.morning_alerts.support import CALM, parse_time
from tests.stand_ins import HAWAII_BEACH


@pytest.fixture
def get_body(hawaii_alert, provider_transport, run_job_at, sender):
    """Return the text of the alert for a window from 07:00 to `end`, with `values` in place of calm ones."""

    async def run(end="11:00", **values):
        window = ForecastOverride(start=parse_time("07:00"), end=parse_time(end), **CALM | values)
        provider_transport.scenario.override_forecast(
            HAWAII_BEACH, [ForecastOverride(wave_height_ft=5), window]
        )
        await run_job_at("06:00")
        [push] = sender.pushes
        return push.body

    provider_transport.notices.set_risk(HAWAII_BEACH, RiskSpec(level="Low"))
    return run


async def test_the_text_gives_the_window_and_its_conditions(get_body):
    assert await get_body() == (
        "Wednesday 7–11 AM HST fits your limits. "
        "Forecast: offshore waves up to 2.0 ft, wind up to 6 mph, water 77°F. "
        "Check lifeguards, flags and official notices."
    )


async def test_a_window_across_noon_names_both_periods(get_body):
    assert "7 AM–12 PM HST" in await get_body(end="12:00")


async def test_the_text_uses_the_members_units(client, member_headers, get_body):
    await put_document(client, member_headers, "settings", METRIC_SETTINGS)

    assert "up to 0.6 m, wind up to 10 km/h, water 25°C" in await get_body()


async def test_a_half_rounds_up_as_in_the_app(get_body):
    assert "water 73°F" in await get_body(water_temp_f=72.5)


async def test_an_unknown_water_temperature_is_omitted(get_body, provider_transport):
    provider_transport.faults[StandIn.ERDDAP_MUR] = FaultMode("500")

    assert "wind up to 6 mph. Check" in await get_body(water_temp_f=None)


async def test_an_overlapping_official_alert_follows_the_window(get_body, provider_transport, clock):
    provider_transport.notices.add_alert(HAWAII_BEACH, AlertSpec(event="High Surf Advisory"), clock.now)

    assert "fits your limits. High Surf Advisory." in await get_body()


async def test_an_official_alert_that_starts_after_the_window_is_omitted(get_body, provider_transport, clock):
    spec = AlertSpec(event="High Surf Advisory", starts_in_hours=8)
    provider_transport.notices.add_alert(HAWAII_BEACH, spec, clock.now)

    assert "High Surf Advisory" not in await get_body()


async def test_a_high_rip_current_risk_is_named(get_body, provider_transport):
    provider_transport.notices.set_risk(HAWAII_BEACH, RiskSpec(level="High"))

    assert "High rip current risk." in await get_body()


async def test_a_forecast_thunderstorm_is_named(get_body):
    assert "Thunderstorms forecast." in await get_body(thunder=True)


async def test_a_failed_check_of_notices_is_named(get_body, provider_transport):
    provider_transport.faults[StandIn.NWS_ALERTS] = FaultMode("500")

    assert "Official notices could not be checked." in await get_body()
