"""Fills the shared provider cache ahead of the alert time, when many beaches are due at once."""

import asyncio
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, exists, func, select

from seaward.catalog import Beach
from seaward.conditions.beach_series import load_beach_series
from seaward.conditions.primary_model import prefetch_forecasts
from seaward.database import create_session
from seaward.morning_alerts.models import PushTokenRow
from seaward.morning_alerts.outlook import list_catalog_beaches
from seaward.preferences.models import SavedBeachRow
from seaward.providers.client import ProviderClient
from seaward.providers.gateway import ProviderGateway
from seaward.providers.nws_zones import resolve_beach_zones
from seaward.providers.open_meteo import MAX_BATCH_SIZE
from seaward.services import Clock

PREFETCH_INTERVAL_MINUTES = 5
LEAD_TIME = timedelta(minutes=30)
BATCH_TIMEOUT_SECONDS = 120
ADVISORY_LOCK_ID = 2


async def prefetch_upcoming_alerts(engine: AsyncEngine, gateway: ProviderGateway, clock: Clock) -> None:
    """Does nothing while another process is prefetching."""
    now = clock()
    async with create_session(engine) as session:
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_ID))):
            return
        beach_ids = await session.exec(
            select(SavedBeachRow.beach_id)
            .where(col(SavedBeachRow.alert_due_at).between(now, now + LEAD_TIME))
            .where(exists().where(col(PushTokenRow.member_id) == SavedBeachRow.member_id))
            .group_by(col(SavedBeachRow.beach_id))
            .order_by(func.min(SavedBeachRow.alert_due_at))
        )
        beaches = list_catalog_beaches(beach_ids)
        for start in range(0, len(beaches), MAX_BATCH_SIZE):
            client = ProviderClient.create_for_job(gateway, BATCH_TIMEOUT_SECONDS)
            await _prefetch_batch(client, beaches[start : start + MAX_BATCH_SIZE])


async def _prefetch_batch(client: ProviderClient, beaches: list[Beach]) -> None:
    """Official alerts expire from the cache within minutes, so only their zones are fetched ahead."""
    await prefetch_forecasts(client, beaches)
    await asyncio.gather(
        *(load_beach_series(client, beach) for beach in beaches),
        *(resolve_beach_zones(client, beach) for beach in beaches),
        return_exceptions=True,  # The job meets the same error at the alert time, and logs it.
    )
