"""When a saved beach's morning alert is next due."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from seaward.catalog import load_beaches

ONE_DAY = timedelta(days=1)


def get_alert_time(day: date, alert_local_time: str, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.fromisoformat(alert_local_time), zone).astimezone(UTC)


def get_next_alert_time(beach_id: str, alert_local_time: str, now: datetime) -> datetime:
    """The first time after `now` at which the beach's clocks show `alert_local_time`.

    An id that the catalog lacks has no zone. It is due again in a day, so that a later catalog revives it.
    """
    beach = load_beaches().get(beach_id)
    if beach is None:
        return now + ONE_DAY
    today = now.astimezone(beach.zone).date()
    todays_time = get_alert_time(today, alert_local_time, beach.zone)
    return todays_time if todays_time > now else get_alert_time(today + ONE_DAY, alert_local_time, beach.zone)
