from fastapi import APIRouter, Response

from seaward.dependencies import BeachDep
from seaward.marine_life import service
from seaward.marine_life.schemas import MarineLife
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import set_public_cache

router = APIRouter(tags=["marine-life"])


@router.get("/beaches/{beach_id}/marine-life")
async def get_marine_life(beach: BeachDep, client: ProviderClientDep, response: Response) -> MarineLife:
    marine_life = await service.get_marine_life(client, beach)
    set_public_cache(response, 0 if marine_life.past_years is None else 60)
    return marine_life
