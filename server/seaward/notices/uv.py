from datetime import datetime, time, timedelta

from seaward.catalog import Beach
from seaward.errors import RateLimitedError
from seaward.notices.checks import FAILED_CHECK, build_check
from seaward.notices.schemas import NoticeCheck, UvCategory, UvNotice
from seaward.providers.client import ProviderClient
from seaward.providers.epa_uv import UvForecast, build_position_request, build_town_request
from seaward.providers.errors import ProviderError

MIN_INDEX_BY_CATEGORY = {
    UvCategory.EXTREME: 11,
    UvCategory.VERY_HIGH: 8,
    UvCategory.HIGH: 6,
    UvCategory.MODERATE: 3,
    UvCategory.LOW: 0,
}


async def check_uv_index(client: ProviderClient, beach: Beach) -> tuple[list[UvNotice], NoticeCheck]:
    today = client.get_current_time().astimezone(beach.zone).date()
    try:
        result = await client.fetch(build_town_request(client.settings, beach, today))
        if result.value is None:
            result = await client.fetch(build_position_request(client.settings, beach, today))
    except (ProviderError, RateLimitedError):  # A spent UV budget must not withhold the alerts.
        return [], FAILED_CHECK
    check = build_check(result, is_complete=True)
    if result.value is None or result.value.local_date != today:
        return [], check
    return [_build_notice(beach, result.value, result.fetched_at)], check


def get_uv_category(uv_index: int) -> UvCategory:
    return next(category for category, minimum in MIN_INDEX_BY_CATEGORY.items() if uv_index >= minimum)


def _build_notice(beach: Beach, forecast: UvForecast, fetched_at: datetime) -> UvNotice:
    category = get_uv_category(forecast.uv_index)
    starts = datetime.combine(forecast.local_date, time.min, beach.zone)
    return UvNotice(
        type="uv",
        id=f"uv/{forecast.local_date}",
        beach_id=beach.id,
        agency="EPA",
        headline=category.replace("_", " ").title(),
        text=f"UV Index {forecast.uv_index}",
        severity=category,
        uv_index=forecast.uv_index,
        town=beach.town,
        issued=fetched_at,
        starts=starts,
        expires=starts + timedelta(days=1),
    )
