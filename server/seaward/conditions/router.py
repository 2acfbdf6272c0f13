from fastapi import APIRouter, Response

from seaward.conditions import service
from seaward.conditions.schemas import BuoyStatus, Conditions, Forecast, ReadingStatus
from seaward.dependencies import BeachDep
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import MAX_LIFETIME_SECONDS, set_public_cache

# A failed reply is cached no longer than the first retry delay, so that a retry reaches the provider.
CACHE_SECONDS_BY_STATUS = {ReadingStatus.FAILED: 1, ReadingStatus.PENDING: 3}

router = APIRouter(prefix="/beaches/{beach_id}", tags=["conditions"])


@router.get("/conditions")
async def get_conditions(beach: BeachDep, client: ProviderClientDep, response: Response) -> Conditions:
    """The current value of every metric, and the nearest buoy that reported today."""
    conditions = await service.get_conditions(client, beach)
    statuses = [reading.status for reading in conditions.readings]
    if conditions.buoy_status == BuoyStatus.FAILED:
        statuses.append(ReadingStatus.FAILED)
    set_public_cache(response, _get_cache_seconds(statuses))
    return conditions


@router.get("/forecast")
async def get_forecast(beach: BeachDep, client: ProviderClientDep, response: Response) -> Forecast:
    """Hourly values for seven local days."""
    forecast = await service.get_forecast(client, beach)
    set_public_cache(response, _get_cache_seconds([series.status for _, series in forecast.series]))
    return forecast


def _get_cache_seconds(statuses: list[ReadingStatus]) -> int:
    return min(CACHE_SECONDS_BY_STATUS.get(status, MAX_LIFETIME_SECONDS) for status in statuses)
