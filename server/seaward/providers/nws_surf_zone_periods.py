"""Converts the period labels of a Surf Zone Forecast into local time ranges."""

import re
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

ONE_DAY = timedelta(days=1)
NIGHT_START = time(18)
NIGHT_END = time(6)

WEEKDAYS = ("MONDAY", "TUESDAY", "WEDNESDAY", "THURSDAY", "FRIDAY", "SATURDAY", "SUNDAY")
WEEKDAY = "|".join(WEEKDAYS)
ISSUE_DAY_LABEL = re.compile(r"(REST OF )?TODAY|THIS AFTERNOON")
ISSUE_NIGHT_LABEL = re.compile(r"(REST OF )?TONIGHT")
WEEKDAY_LABEL = re.compile(rf"(?P<weekday>{WEEKDAY})(?P<night> NIGHT)?")
THROUGH_LABEL = re.compile(
    rf"((TODAY|THIS AFTERNOON|THIS EVENING|TONIGHT) )?THROUGH (?P<weekday>{WEEKDAY})(?P<night> NIGHT)?"
)
HOLIDAY_LABEL = re.compile(
    r"(NEW YEAR'?S|M\.? ?L\.? ?KING|PRESIDENTS'?|WASHINGTON'?S BIRTHDAY|MEMORIAL|JUNETEENTH"
    r"|INDEPENDENCE|LABOR|COLUMBUS|VETERANS|THANKSGIVING|CHRISTMAS)( DAY)?"
)


class LocalRange(NamedTuple):
    """A half-open range of naive times in the forecast zone's own time zone."""

    starts: datetime
    ends: datetime

    @property
    def last_date(self) -> date:
        """The last calendar day that the range names; a night belongs to the day on which it starts."""
        return self.ends.date() - ONE_DAY


def resolve_period_ranges(labels: list[str], issued: datetime) -> list[LocalRange | None]:
    """Return one range per label, or None for a label that is not recognized.

    A day runs from midnight to midnight, except for the hours that an adjacent night period covers.
    """
    ranges: list[LocalRange | None] = []
    for label in labels:
        if ranges and ranges[-1] is None and HOLIDAY_LABEL.fullmatch(label):
            ranges.append(None)  # A holiday is dated by its predecessor, whose date is unknown.
            continue
        previous = next(filter(None, reversed(ranges)), None)
        if not ranges and _starts_with_night_in_progress(labels, issued):
            ranges.append(_build_night_range(issued.date() - ONE_DAY))
        else:
            ranges.append(_resolve_label(label, issued.date(), previous))
    nights = [each for each in ranges if each and each.starts.time() == NIGHT_START]
    return [each and _exclude_nights(each, nights) for each in ranges]


def _starts_with_night_in_progress(labels: list[str], issued: datetime) -> bool:
    """After midnight, "TONIGHT" is the night that is ending if the day of the issue follows it."""
    return (
        issued.time() < NIGHT_END
        and ISSUE_NIGHT_LABEL.fullmatch(labels[0]) is not None
        and labels[1:2] in (["TODAY"], [WEEKDAYS[issued.weekday()]])
    )


def _resolve_label(label: str, issue_date: date, previous: LocalRange | None) -> LocalRange | None:
    previous_date = previous.last_date if previous else issue_date
    if ISSUE_DAY_LABEL.fullmatch(label):
        return _build_day_range(issue_date)
    if ISSUE_NIGHT_LABEL.fullmatch(label):
        return _build_night_range(issue_date)
    if HOLIDAY_LABEL.fullmatch(label):
        return _build_day_range(previous_date + ONE_DAY)
    if match := WEEKDAY_LABEL.fullmatch(label):
        return _build_weekday_range(match, previous_date)
    if match := THROUGH_LABEL.fullmatch(label):
        return LocalRange(_build_day_range(issue_date).starts, _build_weekday_range(match, issue_date).ends)
    return None


def _build_weekday_range(match: re.Match[str], earliest_date: date) -> LocalRange:
    day_offset = (WEEKDAYS.index(match["weekday"]) - earliest_date.weekday()) % 7
    day = earliest_date + timedelta(days=day_offset)
    return _build_night_range(day) if match["night"] else _build_day_range(day)


def _build_day_range(day: date) -> LocalRange:
    return LocalRange(datetime.combine(day, time.min), datetime.combine(day + ONE_DAY, time.min))


def _build_night_range(day: date) -> LocalRange:
    return LocalRange(datetime.combine(day, NIGHT_START), datetime.combine(day + ONE_DAY, NIGHT_END))


def _exclude_nights(period: LocalRange, nights: list[LocalRange]) -> LocalRange:
    starts, ends = period
    for night in nights:
        if night.starts < starts < night.ends:
            starts = night.ends
        if night.starts < ends < night.ends:
            ends = night.starts
    return LocalRange(starts, ends)
