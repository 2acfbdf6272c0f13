from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import StringConstraints

from seaward.beach_summaries import service
from seaward.beach_summaries.schemas import BeachSummaries
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import MAX_LIFETIME_SECONDS, set_public_cache

MAX_BEACH_COUNT = 50

BeachIds = Annotated[
    list[Annotated[str, StringConstraints(max_length=64)]],
    Query(alias="beachIds", min_length=1, max_length=MAX_BEACH_COUNT),
]

router = APIRouter(tags=["conditions"])


@router.get("/beach-summaries")
async def get_beach_summaries(
    beach_ids: BeachIds, client: ProviderClientDep, response: Response
) -> BeachSummaries:
    """What a list row, a comparison column or a map card shows, for up to 50 beaches."""
    summaries = await service.get_beach_summaries(client, beach_ids)
    set_public_cache(response, 0 if any(map(service.is_partial, summaries.beaches)) else MAX_LIFETIME_SECONDS)
    return summaries
