"""Whether a member gets an alert for a beach now, and what it says."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from seaward.catalog import Beach
from seaward.morning_alerts.fit import Fit, evaluate_fit, find_windows
from seaward.morning_alerts.message import build_alert_body
from seaward.morning_alerts.outlook import Outlook
from seaward.preferences.alert_times import get_alert_time
from seaward.preferences.models import LimitsRow, UnitSettingsRow
from seaward.preferences.service import convert_limits_row, convert_unit_settings_row
from seaward.push import PushToken

RETRY_DEADLINE_LOCAL_TIME = "12:00"


class AlertKey(NamedTuple):
    member_id: UUID
    beach_id: str


@dataclass(frozen=True)
class Recipient:
    member_id: UUID
    tokens: list[PushToken]
    limits_row: LimitsRow | None
    units_row: UnitSettingsRow | None


@dataclass(frozen=True)
class Decision:
    key: AlertKey
    local_date: date
    tokens: list[PushToken]
    title: str
    body: str | None
    """None when no window fits."""


def is_alert_period(beach: Beach, alert_local_time: str, now: datetime) -> bool:
    """Whether `now` is between today's alert time and noon at the beach."""
    today = now.astimezone(beach.zone).date()
    start = get_alert_time(today, alert_local_time, beach.zone)
    return start <= now < get_alert_time(today, RETRY_DEADLINE_LOCAL_TIME, beach.zone)


def decide_alert(recipient: Recipient, beach: Beach, outlook: Outlook, now: datetime) -> Decision | None:
    """Return None while every hour is unknown, which is the case for an unavailable or stale forecast."""
    limits = convert_limits_row(recipient.limits_row)
    fits = [evaluate_fit(hour, limits) for hour in outlook.hours]
    if set(fits) == {Fit.UNKNOWN}:
        return None
    body = None
    if windows := find_windows(fits):
        units = convert_unit_settings_row(recipient.units_row)
        body = build_alert_body(outlook.hours[windows[0]], outlook.notices, beach.zone, units)
    return Decision(
        key=AlertKey(recipient.member_id, beach.id),
        local_date=now.astimezone(beach.zone).date(),
        tokens=recipient.tokens,
        title=beach.name,
        body=body,
    )
