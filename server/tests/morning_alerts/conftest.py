import pytest

from dev.providers.scenario import ForecastOverride
from seaward.morning_alerts.job import AlertJob
from tests.morning_alerts.support import CALM, RecordingPushSender, enable_alert, parse_time, register_token
from tests.stand_ins import GUAM_BEACH, HAWAII_BEACH, OCEAN_BEACH


@pytest.fixture
def clock(clock):
    clock.now = parse_time("04:00")
    return clock


@pytest.fixture
def sender():
    return RecordingPushSender()


@pytest.fixture
def job(engine, gateway, provider_transport, sender, clock):
    """The app of `client` has no sender, so only a test runs the job. Every hour fits by default."""
    for beach in (HAWAII_BEACH, OCEAN_BEACH, GUAM_BEACH):
        provider_transport.scenario.override_forecast(beach, [ForecastOverride(**CALM)])
    return AlertJob(engine, gateway, sender, clock)


@pytest.fixture
def run_job_at(job, clock):
    """Run the job at each of the given times, which `parse_time` reads."""

    async def run(*times):
        for time in times:
            clock.now = parse_time(time)
            await job.send_due_alerts()

    return run


@pytest.fixture
async def hawaii_alert(client, member_headers):
    """The member has the device "phone" and an alert at 06:00 at the Hawaii beach."""
    await register_token(client, member_headers, "phone")
    await enable_alert(client, member_headers)
