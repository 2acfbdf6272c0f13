from seaward.catalog import Beach
from seaward.notices.checks import FAILED_CHECK, build_check
from seaward.notices.schemas import AlertNotice, NoticeCheck
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.nws_alerts import ALERTS_LIFETIME, Alert, AlertSeverity, build_alerts_request
from seaward.providers.nws_zones import BeachZones


async def check_alerts(
    client: ProviderClient, beach: Beach, zones: BeachZones
) -> tuple[list[AlertNotice], NoticeCheck]:
    if not zones.resolved_ids:
        return [], FAILED_CHECK
    request = build_alerts_request(client.settings, zones.resolved_ids)
    try:
        result = await client.fetch(request, max_age=ALERTS_LIFETIME)
    except ProviderError:
        return [], FAILED_CHECK
    now = client.get_current_time()
    alerts = [alert for alert in result.value.alerts if alert.ends is None or alert.ends > now]
    alerts.sort(key=lambda alert: (list(AlertSeverity).index(alert.severity), alert.starts))
    notices = [_build_notice(beach, alert) for alert in alerts]
    return notices, build_check(result, zones.is_complete and result.value.is_complete)


def _build_notice(beach: Beach, alert: Alert) -> AlertNotice:
    return AlertNotice(
        type="alert", beach_id=beach.id, expires=alert.ends, **alert.model_dump(exclude={"ends"})
    )
