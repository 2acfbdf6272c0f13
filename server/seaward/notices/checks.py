from typing import Any

from seaward.notices.schemas import NoticeCheck, NoticeCheckStatus
from seaward.providers.request import ProviderResult

FAILED_CHECK = NoticeCheck(status=NoticeCheckStatus.FAILED, checked_at=None)


def build_check(result: ProviderResult[Any], is_complete: bool) -> NoticeCheck:
    if result.refresh_failed:
        status = NoticeCheckStatus.FAILED
    else:
        status = NoticeCheckStatus.OK if is_complete else NoticeCheckStatus.PARTIAL
    return NoticeCheck(status=status, checked_at=result.fetched_at)
