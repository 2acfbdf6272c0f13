import datetime as dt
from typing import Annotated

from fastapi import APIRouter, Query, Response

from seaward.dependencies import BeachDep
from seaward.errors import InvalidRequestError
from seaward.local_days import list_local_days
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import MAX_LIFETIME_SECONDS, set_public_cache
from seaward.tides import service
from seaward.tides.schemas import Tides

DAY_COUNT = 7
MAX_DATE_OFFSET = dt.timedelta(days=14)

router = APIRouter(tags=["tides"])


@router.get("/beaches/{beach_id}/tides")
async def get_tides(
    beach: BeachDep,
    client: ProviderClientDep,
    response: Response,
    date: Annotated[dt.date | None, Query(description="One local day, within 14 days of today.")] = None,
) -> Tides:
    """High and low tides for seven local days, or for one."""
    days = list_local_days(client.get_current_time(), beach.zone, DAY_COUNT)
    if date and abs(date - days[0]) > MAX_DATE_OFFSET:
        raise InvalidRequestError(f"query.date: must be within {MAX_DATE_OFFSET.days} days of {days[0]}")
    tides = await service.get_tides(client, beach, [date] if date else days)
    set_public_cache(response, 0 if service.has_failed_day(tides) else MAX_LIFETIME_SECONDS)
    return tides
