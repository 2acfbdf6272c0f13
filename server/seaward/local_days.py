"""Calendar days in a beach's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_day_bounds(day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """The half-open UTC range of a local day, which can last 23 or 25 hours."""
    start = datetime.combine(day, time.min, zone)
    return start.astimezone(UTC), (start + timedelta(days=1)).astimezone(UTC)


def list_local_days(now: datetime, zone: ZoneInfo, day_count: int) -> list[date]:
    """`day_count` consecutive days, starting with the one that contains `now`."""
    today = now.astimezone(zone).date()
    return [today + timedelta(days=offset) for offset in range(day_count)]
