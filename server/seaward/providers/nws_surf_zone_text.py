"""Parses the text of a Surf Zone Forecast. A layout that is not recognized yields no value."""

import re
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from itertools import takewhile

from seaward.providers.errors import ProviderError
from seaward.providers.nws_surf_zone_periods import LocalRange, resolve_period_ranges

ZONE_HEADER = re.compile(r"^[A-Z]{2}Z\d{3}[-A-Z\d>\n]*?\d{6}-$", re.MULTILINE | re.ASCII)
ZONE_TOKEN = re.compile(r"(?P<prefix>[A-Z]{2}Z)?(?P<first>\d{3})(>(?P<last>\d{3}))?")
OFFICE_LINE = re.compile(r"^National Weather Service (?P<office>.+)$", re.MULTILINE)
ISSUE_LINE = re.compile(
    r"^(?P<time>\d{3,4}) (?P<meridiem>[AP]M) \w+ \w{3} (?P<date>\w{3} +\d{1,2} 20\d\d)$", re.MULTILINE
)
PERIOD_HEADING = re.compile(r"^\.(?P<label>[A-Z][A-Z .']*?)\.\.\.", re.MULTILINE)

FIELD_NAME = r"(?P<name>rip current risk|swim risk)"
RISK_VALUE = r"(?P<value>(low|moderate|high)( to (moderate|high))?)"
FLAGS = re.IGNORECASE | re.ASCII
RISK_FIELD = re.compile(rf"{FIELD_NAME}\**\.\.\.+(?P<remainder>.*)", FLAGS)
FIELD_VALUE = re.compile(rf" *{RISK_VALUE}[ *.]*", FLAGS)
SUB_AREA = re.compile(rf" +(?P<area>.*?[^.])\.+ *{RISK_VALUE}[ *.]*", FLAGS)
OUTLOOK_RISK = re.compile(rf"{RISK_VALUE} {FIELD_NAME}\**\.", FLAGS)
RISK_MENTION = re.compile(rf"^ *{FIELD_NAME}", FLAGS | re.MULTILINE)


class RiskLevel(StrEnum):
    """Members are declared in ascending order."""

    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


@dataclass(frozen=True)
class RiskValue:
    area: str | None
    wording: str

    @property
    def level(self) -> RiskLevel:
        """A range such as "Low to Moderate" ranks by its higher word."""
        return RiskLevel(self.wording.split()[-1].lower())


@dataclass(frozen=True)
class Risk:
    field_name: str
    values: list[RiskValue]

    @property
    def highest_value(self) -> RiskValue:
        return max(self.values, key=lambda value: list(RiskLevel).index(value.level))


@dataclass(frozen=True)
class ForecastPeriod:
    local_range: LocalRange
    text: str
    risk: Risk | None


@dataclass(frozen=True)
class ZoneForecast:
    office_name: str | None
    periods: list[ForecastPeriod]
    legend: str
    has_unreadable_risk: bool


def parse_zone_forecast(product_text: str, zone_id: str) -> ZoneForecast | None:
    """Return the segment of `product_text` for `zone_id`, or None if the product does not list that zone."""
    text = "\n".join(line.rstrip() for line in product_text.splitlines())
    *segments, trailer = text.split("$$")
    if not ZONE_HEADER.search(text) or ZONE_HEADER.search(trailer):
        raise ProviderError("productText has no zone header or ends inside a segment")
    office = OFFICE_LINE.search(text)
    for segment in segments:
        header = ZONE_HEADER.search(segment)
        if header and zone_id in _expand_zone_header(header[0]):
            return _parse_segment(segment[header.end() :], office["office"] if office else None)
    return None


def _expand_zone_header(header: str) -> set[str]:
    zone_ids: set[str] = set()
    prefix = ""
    *tokens, _purge_time = header.replace("\n", "").rstrip("-").split("-")
    for token in tokens:
        match = ZONE_TOKEN.fullmatch(token)
        if not match:
            raise ProviderError(f"zone header token {token!r} is malformed")
        prefix = match["prefix"] or prefix
        numbers = range(int(match["first"]), int(match["last"] or match["first"]) + 1)
        zone_ids.update(f"{prefix}{number:03}" for number in numbers)
    return zone_ids


def _parse_segment(segment: str, office_name: str | None) -> ZoneForecast:
    forecast, _, legend = segment.partition("&&")
    preamble, *labels_and_bodies = PERIOD_HEADING.split(forecast)
    labels, bodies = labels_and_bodies[::2], labels_and_bodies[1::2]
    local_ranges = resolve_period_ranges(labels, _parse_issue_time(preamble))

    periods: list[ForecastPeriod] = []
    has_unreadable_risk = bool(RISK_MENTION.search(preamble))
    for label, body, local_range in zip(labels, bodies, local_ranges, strict=True):
        is_outlook = not body.startswith("\n")
        risk, risk_text = _parse_outlook_risk(body) if is_outlook else _parse_risk_field(body)
        if local_range:
            periods.append(ForecastPeriod(local_range, f"{label}...\n{risk_text}", risk))
        # Outlook prose can wrap before the words "rip current risk", so only a field counts there.
        states_risk = (RISK_FIELD if is_outlook else RISK_MENTION).search(body)
        if states_risk and not (risk and local_range):
            has_unreadable_risk = True
    return ZoneForecast(office_name, periods, legend.strip(), has_unreadable_risk)


def _parse_issue_time(preamble: str) -> datetime:
    match = ISSUE_LINE.search(preamble)
    if not match:
        raise ProviderError("zone segment has no issue time")
    stamp = f"{match['date']} {match['time']:0>4} {match['meridiem']}"
    try:
        return datetime.strptime(stamp, "%b %d %Y %I%M %p")  # noqa: DTZ007 - local to the forecast zone
    except ValueError as error:
        raise ProviderError(f"issue time {match[0]!r} is invalid") from error


def _parse_outlook_risk(body: str) -> tuple[Risk | None, str]:
    match = OUTLOOK_RISK.match(body)
    if not match:
        return None, ""
    return Risk(match["name"].capitalize(), [RiskValue(None, match["value"])]), match[0]


def _parse_risk_field(body: str) -> tuple[Risk | None, str]:
    lines = body.splitlines()
    for index, line in enumerate(lines):
        if field := RISK_FIELD.fullmatch(line):
            indented_lines = list(takewhile(lambda each: each.startswith(" "), lines[index + 1 :]))
            if values := _parse_risk_values(field["remainder"], indented_lines):
                return Risk(field["name"].capitalize(), values), "\n".join([line, *indented_lines])
    return None, ""


def _parse_risk_values(remainder: str, indented_lines: list[str]) -> list[RiskValue]:
    """Return no values unless every line is understood, since a skipped line could hold the highest risk."""
    if remainder:
        match = FIELD_VALUE.fullmatch(remainder)
        return [RiskValue(None, match["value"])] if match and not indented_lines else []
    matches = [SUB_AREA.fullmatch(line) for line in indented_lines]
    if not all(matches):
        return []
    return [RiskValue(match["area"], match["value"]) for match in filter(None, matches)]
