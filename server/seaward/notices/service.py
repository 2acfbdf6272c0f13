"""Official notices for a beach. A provider failure is reported in `checks` and never raised."""

import asyncio

from seaward.catalog import Beach
from seaward.notices.alerts import check_alerts
from seaward.notices.rip_current import check_rip_current_risk
from seaward.notices.schemas import (
    AlertNotice,
    BeachNotices,
    BeachNoticeSummaries,
    NoticeChecks,
    RiskNotice,
    WarningChecks,
)
from seaward.notices.uv import check_uv_index
from seaward.providers.client import ProviderClient
from seaward.providers.nws_zones import resolve_beach_zones

UV_TIMEOUT_SECONDS = 1.5


async def get_notices(client: ProviderClient, beach: Beach) -> BeachNotices:
    (warnings, checks), (uv_notices, uv_check) = await asyncio.gather(
        _check_warnings(client, beach), check_uv_index(client.with_timeout(UV_TIMEOUT_SECONDS), beach)
    )
    return BeachNotices(
        notices=[*warnings, *uv_notices],
        checks=NoticeChecks(alert=checks.alert, rip_current=checks.rip_current, uv=uv_check),
    )


async def get_notice_summaries(client: ProviderClient, beach: Beach) -> BeachNoticeSummaries:
    warnings, checks = await _check_warnings(client, beach)
    # Validation keeps only the fields that the summary models declare.
    return BeachNoticeSummaries.model_validate(
        {"notices": [notice.model_dump() for notice in warnings], "checks": checks}
    )


async def _check_warnings(
    client: ProviderClient, beach: Beach
) -> tuple[list[AlertNotice | RiskNotice], WarningChecks]:
    zones = await resolve_beach_zones(client, beach)
    (alerts, alert_check), (risks, risk_check) = await asyncio.gather(
        check_alerts(client, beach, zones), check_rip_current_risk(client, beach, zones)
    )
    return [*alerts, *risks], WarningChecks(alert=alert_check, rip_current=risk_check)
