import asyncio
from collections.abc import Sequence

from seaward.beach_summaries.schemas import (
    BeachSummaries,
    BeachSummary,
    BeachSummaryResult,
    BeachSummaryStatus,
)
from seaward.catalog import Beach, load_beaches
from seaward.conditions.beach_series import load_beach_series
from seaward.conditions.observations import find_observed_water_temp
from seaward.conditions.primary_model import prefetch_forecasts
from seaward.conditions.schemas import ReadingStatus
from seaward.conditions.service import build_forecast, build_readings, has_incomplete_source
from seaward.local_days import list_local_days
from seaward.notices.service import get_notice_summaries
from seaward.providers.client import ProviderClient
from seaward.providers.hourly import get_hour_index
from seaward.tides.service import get_tides, has_failed_day

TIMEOUT_SECONDS = 3
HOUR_COUNT = 48
TIDE_DAY_COUNT = 3


async def get_beach_summaries(client: ProviderClient, beach_ids: Sequence[str]) -> BeachSummaries:
    client = client.with_timeout(TIMEOUT_SECONDS).for_bulk_request()
    beaches_by_id = {beach_id: load_beaches().get(beach_id) for beach_id in beach_ids}
    if beaches := [beach for beach in beaches_by_id.values() if beach]:
        await prefetch_forecasts(client, beaches)
    results = await asyncio.gather(
        *(_get_result(client.fork(), beach_id, beach) for beach_id, beach in beaches_by_id.items())
    )
    return BeachSummaries(beaches=results)


def is_partial(result: BeachSummaryResult) -> bool:
    """Whether a repeated request could return more."""
    if result.status == BeachSummaryStatus.PENDING:
        return True
    summary = result.summary
    return summary is not None and (
        has_incomplete_source(summary.readings)
        or has_failed_day(summary.tides)
        or not summary.notices.checks.is_complete
    )


async def _get_result(client: ProviderClient, beach_id: str, beach: Beach | None) -> BeachSummaryResult:
    if beach is None:
        return BeachSummaryResult(beach_id=beach_id, status=BeachSummaryStatus.UNKNOWN, summary=None)
    summary = await _build_summary(client, beach)
    if client.pending_urls and has_incomplete_source([summary.series.wave_height, summary.series.wind_speed]):
        return BeachSummaryResult(beach_id=beach_id, status=BeachSummaryStatus.PENDING, summary=None)
    is_pending = client.pending_urls or any(each.status == ReadingStatus.PENDING for each in summary.readings)
    status = BeachSummaryStatus.PENDING if is_pending else BeachSummaryStatus.READY
    return BeachSummaryResult(beach_id=beach_id, status=status, summary=summary)


async def _build_summary(client: ProviderClient, beach: Beach) -> BeachSummary:
    now = client.get_current_time()
    series, observed_water_temp, tides, notices = await asyncio.gather(
        load_beach_series(client, beach),
        find_observed_water_temp(client, beach),
        get_tides(client, beach, list_local_days(now, beach.zone, TIDE_DAY_COUNT)),
        get_notice_summaries(client, beach),
    )
    current_hour = get_hour_index(now)
    forecast = build_forecast(beach, series, range(current_hour, current_hour + HOUR_COUNT))
    # Pydantic serializes `hours` and `series` by their declared types, which have fewer fields.
    return BeachSummary(
        readings=build_readings(beach, series, observed_water_temp, now),
        wind_relation=forecast.hours[0].wind_relation,
        hours=list(forecast.hours),
        series=forecast.series,
        tides=tides,
        notices=notices,
    )
