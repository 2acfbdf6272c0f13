from datetime import datetime, timedelta
from functools import lru_cache

from seaward.catalog import Beach
from seaward.notices.checks import FAILED_CHECK, build_check
from seaward.notices.schemas import NoticeCheck, RiskNotice, RiskSubArea
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.nws_surf_zone import ProductEntry, build_product_list_request, build_product_request
from seaward.providers.nws_surf_zone_text import ZoneForecast, parse_zone_forecast
from seaward.providers.nws_zones import BeachZones

MAX_PRODUCT_AGE = timedelta(hours=30)

_parse_cached_forecast = lru_cache(maxsize=256)(parse_zone_forecast)


async def check_rip_current_risk(
    client: ProviderClient, beach: Beach, zones: BeachZones
) -> tuple[list[RiskNotice], NoticeCheck]:
    if not (zones.office and zones.land_zone_id):
        return [], FAILED_CHECK
    request = build_product_list_request(client.settings, zones.office)
    try:
        result = await client.fetch(request, max_age=timedelta(0))
    except ProviderError:
        return [], FAILED_CHECK
    now = client.get_current_time()
    entries = [entry for entry in result.value if now - entry.issued <= MAX_PRODUCT_AGE]
    notices, is_complete = await _read_products(client, beach, zones.land_zone_id, entries)
    current_notices = [notice for notice in notices if notice.expires > now]
    return sorted(current_notices, key=lambda notice: notice.starts), build_check(result, is_complete)


async def _read_products(
    client: ProviderClient, beach: Beach, zone_id: str, entries: list[ProductEntry]
) -> tuple[list[RiskNotice], bool]:
    """Read `entries`, newest first, until the present is covered. The flag is False if one was unreadable.

    An afternoon product can start with tomorrow, and an update can omit a zone. An older product only
    supplies the time before the first period of the newer ones.
    """
    notices: list[RiskNotice] = []
    covered_from: datetime | None = None
    for entry in entries:
        try:
            product = await client.fetch(build_product_request(client.settings, entry.id))
            forecast = _parse_cached_forecast(product.value, zone_id)
        except ProviderError:
            return notices, False
        if forecast is None:
            continue
        notices += _truncate_notices(_build_notices(beach, entry, forecast), covered_from)
        if forecast.has_unreadable_risk or not forecast.periods:
            return notices, not forecast.has_unreadable_risk
        first_start = forecast.periods[0].local_range.starts.replace(tzinfo=beach.zone)
        covered_from = min(first_start, covered_from or first_start)
        if covered_from <= client.get_current_time():
            break
    return notices, True


def _truncate_notices(notices: list[RiskNotice], cutoff: datetime | None) -> list[RiskNotice]:
    if cutoff is None:
        return notices
    return [
        RiskNotice(**notice.model_dump() | {"expires": min(notice.expires, cutoff)})
        for notice in notices
        if notice.starts < cutoff
    ]


def _build_notices(beach: Beach, entry: ProductEntry, forecast: ZoneForecast) -> list[RiskNotice]:
    return [
        RiskNotice(
            type="rip_current",
            id=f"{entry.id}/{index}",
            beach_id=beach.id,
            agency=f"NWS {forecast.office_name}" if forecast.office_name else "NWS",
            label=period.risk.field_name,
            headline=period.risk.highest_value.wording,
            severity=period.risk.highest_value.level,
            sub_areas=[
                RiskSubArea(name=value.area, wording=value.wording, level=value.level)
                for value in period.risk.values
                if value.area
            ],
            text=period.text,
            legend=forecast.legend,
            issued=entry.issued,
            starts=period.local_range.starts.replace(tzinfo=beach.zone),
            expires=period.local_range.ends.replace(tzinfo=beach.zone),
        )
        for index, period in enumerate(forecast.periods)
        if period.risk
    ]
