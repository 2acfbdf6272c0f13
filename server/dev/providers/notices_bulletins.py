"""Builds alerts, Surf Zone Forecasts and UV forecasts in the agencies' wire formats."""

import math
import textwrap
from datetime import datetime, timedelta
from typing import Any, Literal

from pydantic import Field

from dev.providers.notices_zones import get_land_zone_id, hash_text
from seaward.catalog import Beach
from seaward.schemas import ApiModel

RiskWording = Literal["Low", "Moderate", "High"]

DEFAULT_RISK_DISTRIBUTION: list[RiskWording] = ["Low", "Moderate", "High", "Low", "Low", "Moderate", "Low"]
BULLETIN_HOUR = 4
LINE_WIDTH = 66


class AlertSpec(ApiModel):
    event: str = "Rip Current Statement"
    severity: Literal["Extreme", "Severe", "Moderate", "Minor", "Unknown"] = "Moderate"
    description: str = (
        "* WHAT...Dangerous rip currents along the whole shoreline.\n\n"
        "* IMPACTS...A rip current can carry a strong swimmer into deep water within seconds."
    )
    instruction: str | None = "Stay close to a staffed lifeguard stand and follow the posted flags."
    starts_in_hours: float = 0
    duration_hours: float = 12


class RiskSpec(ApiModel):
    level: RiskWording | None
    """None takes the office out of season."""
    sub_areas: dict[str, RiskWording] = Field(default_factory=dict)
    """Replaces `level` in the first period."""


def get_default_risk(beach: Beach) -> RiskSpec:
    index = hash_text(get_land_zone_id(beach)) % len(DEFAULT_RISK_DISTRIBUTION)
    return RiskSpec(level=DEFAULT_RISK_DISTRIBUTION[index])


def get_bulletin_time(beach: Beach, now: datetime) -> datetime:
    """The latest daily issue time at the beach that is not after `now`."""
    local_time = now.astimezone(beach.zone) - timedelta(hours=BULLETIN_HOUR)
    return local_time.replace(hour=BULLETIN_HOUR, minute=0, second=0, microsecond=0)


def build_alert_feature(beach: Beach, spec: AlertSpec, sent: datetime) -> dict[str, Any]:
    local_sent = sent.astimezone(beach.zone)
    onset = local_sent + timedelta(hours=spec.starts_in_hours)
    agency = f"NWS {beach.town} {beach.state}"
    return {
        "geometry": None,
        "properties": {
            "id": f"urn:oid:{hash_text(f'{beach.id} {sent} {spec}')}",
            "status": "Actual",
            "messageType": "Alert",
            "urgency": "Expected",
            "event": spec.event,
            "severity": spec.severity,
            "headline": f"{spec.event} issued {local_sent:%B} {local_sent.day} by {agency}",
            "description": _wrap_paragraphs(spec.description),
            "instruction": spec.instruction and _wrap_paragraphs(spec.instruction),
            "areaDesc": f"{beach.town} shoreline",
            "geocode": {"UGC": [get_land_zone_id(beach)]},
            "references": [],
            "senderName": agency,
            "sent": local_sent.isoformat(),
            "onset": onset.isoformat(),
            "expires": (local_sent + timedelta(hours=6)).isoformat(),
            "ends": (onset + timedelta(hours=spec.duration_hours)).isoformat(),
        },
    }


def build_surf_zone_text(beach: Beach, spec: RiskSpec, issued: datetime) -> str:
    field_name = "Swim Risk" if beach.kind == "great_lake" else "Rip Current Risk"
    field = f"{f'{field_name}*':.<28}{spec.level}."
    sub_area_lines = [f"   {area}...{level}." for area, level in spec.sub_areas.items()]
    stamp = f"{issued.hour}00 AM LST {issued:%a %b} {issued.day} {issued.year}"
    return "\n".join(
        [
            "Surf Zone Forecast",
            f"National Weather Service {beach.town} {beach.state}",
            stamp,
            "",
            f"{get_land_zone_id(beach)}-{issued:%d}2300-",
            stamp,
            "",
            ".TODAY...",
            *([f"{field_name}*...", *sub_area_lines] if sub_area_lines else [field]),
            "",
            f".{issued + timedelta(days=1):%A}...".upper(),
            field,
            "",
            "&&",
            "",
            f"{field_name} Category",
            "* Low Risk - Strong currents are unlikely, but can still form\nbeside piers and jetties.",
            "* Moderate Risk - Strong currents are possible near the shore.",
            "* High Risk - Strong currents are likely near the shore.",
            "",
            "$$",
        ]
    )


def build_uv_row(beach: Beach, now: datetime) -> dict[str, str]:
    """The index follows the sun's noon elevation."""
    local_time = now.astimezone(beach.zone)
    declination_deg = -23.4 * math.cos(2 * math.pi * (local_time.timetuple().tm_yday + 10) / 365)
    uv_index = 11 * max(0, math.cos(math.radians(beach.lat - declination_deg))) ** 2.4
    return {
        "CITY": beach.town,
        "STATE": beach.state,
        "UV_INDEX": str(round(uv_index)),
        "UV_ALERT": "0",
        "DATE": f"{local_time:%b/%d/%Y}",
    }


def _wrap_paragraphs(text: str) -> str:
    return "\n\n".join(textwrap.fill(paragraph, LINE_WIDTH) for paragraph in text.split("\n\n"))
