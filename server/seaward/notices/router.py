from datetime import datetime

from fastapi import APIRouter, Response

from seaward.dependencies import BeachDep
from seaward.notices import service
from seaward.notices.schemas import BeachNotices
from seaward.providers.client import ProviderClientDep
from seaward.reply_cache import set_public_cache

MAX_REPLY_LIFETIME_SECONDS = 30

router = APIRouter(tags=["notices"])


@router.get("/beaches/{beach_id}/notices")
async def get_notices(beach: BeachDep, client: ProviderClientDep, response: Response) -> BeachNotices:
    notices = await service.get_notices(client, beach)
    set_public_cache(response, _get_reply_lifetime_seconds(notices, client.get_current_time()))
    return notices


def _get_reply_lifetime_seconds(reply: BeachNotices, now: datetime) -> int:
    """A cached reply must not outlive one of its notices, nor delay the retry of a failed check."""
    if not (reply.checks.is_complete and reply.checks.uv.is_ok):
        return 0
    remaining_seconds = [(notice.expires - now).total_seconds() for notice in reply.notices if notice.expires]
    return max(0, int(min([MAX_REPLY_LIFETIME_SECONDS, *remaining_seconds])))
