"""The forecast and the notices from which a beach's alerts are decided."""

import asyncio
import logging
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime

from seaward.catalog import Beach, load_beaches
from seaward.conditions.beach_series import BeachSeries, load_beach_series
from seaward.conditions.primary_model import prefetch_forecasts
from seaward.conditions.schemas import ForecastHour
from seaward.conditions.service import build_forecast
from seaward.notices.schemas import BeachNoticeSummaries
from seaward.notices.service import get_notice_summaries
from seaward.providers.client import ProviderClient
from seaward.providers.hourly import HourlySeries, get_hour_index
from seaward.units import Metric

logger = logging.getLogger(__name__)

HOUR_COUNT = 12


@dataclass(frozen=True)
class Outlook:
    hours: list[ForecastHour]
    """From the current hour. The values of a stale series are null, so they never make an hour fit."""
    notices: BeachNoticeSummaries


def list_catalog_beaches(beach_ids: Iterable[str]) -> list[Beach]:
    """The distinct beaches of `beach_ids`, without the ids that the catalog lacks."""
    beaches = load_beaches()
    return [beaches[beach_id] for beach_id in dict.fromkeys(beach_ids) if beach_id in beaches]


async def load_outlooks(client: ProviderClient, beaches: list[Beach]) -> dict[str, Outlook]:
    """Return the outlooks by beach id. A beach that raises is logged and omitted."""
    await prefetch_forecasts(client, beaches)
    outlooks = await asyncio.gather(*(_load_outlook(client, beach) for beach in beaches))
    return {beach.id: outlook for beach, outlook in zip(beaches, outlooks, strict=True) if outlook}


async def _load_outlook(client: ProviderClient, beach: Beach) -> Outlook | None:
    try:
        series, notices = await asyncio.gather(
            load_beach_series(client, beach), get_notice_summaries(client, beach)
        )
        now = client.get_current_time()
        hours = range(get_hour_index(now), get_hour_index(now) + HOUR_COUNT)
        return Outlook(build_forecast(beach, _drop_stale_series(series, now), hours).hours, notices)
    except Exception:
        logger.exception("Loading an outlook failed", extra={"beach_id": beach.id})
        return None


def _drop_stale_series(series: BeachSeries, now: datetime) -> BeachSeries:
    # A thunderstorm stays a warning, however old its forecast.
    return {
        metric: each
        if metric == Metric.THUNDER or each.is_recent(now)
        else replace(each, hourly=HourlySeries())
        for metric, each in series.items()
    }
