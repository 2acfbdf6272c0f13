from fastapi import APIRouter, Response

from seaward.conditions import service
from seaward.conditions.schemas import BuoyStatus, Conditions, Forecast
from seaward.dependencies import BeachDep
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import MAX_LIFETIME_SECONDS, set_public_cache

router = APIRouter(prefix="/beaches/{beach_id}", tags=["conditions"])


@router.get("/conditions")
async def get_conditions(beach: BeachDep, client: ProviderClientDep, response: Response) -> Conditions:
    """The current value of every metric, and the nearest buoy that reported today."""
    conditions = await service.get_conditions(client, beach)
    is_partial = conditions.buoy_status == BuoyStatus.FAILED or service.has_incomplete_source(
        conditions.readings
    )
    set_public_cache(response, 0 if is_partial else MAX_LIFETIME_SECONDS)
    return conditions


@router.get("/forecast")
async def get_forecast(beach: BeachDep, client: ProviderClientDep, response: Response) -> Forecast:
    """Hourly values for seven local days."""
    forecast = await service.get_forecast(client, beach)
    is_partial = service.has_incomplete_source(dict(forecast.series).values())
    set_public_cache(response, 0 if is_partial else MAX_LIFETIME_SECONDS)
    return forecast
