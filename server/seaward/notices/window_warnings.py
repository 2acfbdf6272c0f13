from datetime import datetime

from seaward.notices.schemas import BeachNoticeSummaries
from seaward.providers.nws_surf_zone_text import RiskLevel


def list_window_warnings(summaries: BeachNoticeSummaries, starts: datetime, ends: datetime) -> list[str]:
    """Name each alert, and each risk of Moderate or higher, that overlaps `[starts, ends)`.

    An empty list means that there is none only if `summaries.checks.is_complete`.
    """
    labels = [
        notice.event if notice.type == "alert" else f"{notice.severity.capitalize()} {notice.label.lower()}"
        for notice in summaries.notices
        if notice.starts < ends
        and (notice.expires is None or notice.expires > starts)
        and notice.severity is not RiskLevel.LOW
    ]
    return list(dict.fromkeys(labels))
