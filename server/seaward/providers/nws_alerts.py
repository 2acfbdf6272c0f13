"""Active weather alerts from api.weather.gov."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Any, Literal

import httpx
from pydantic import AwareDatetime, BaseModel, Field, OnErrorOmit, TypeAdapter

from seaward.providers.nws import NWS
from seaward.providers.request import ProviderRequest
from seaward.settings import Settings

ALERTS_LIFETIME = timedelta(minutes=2)


class AlertSeverity(StrEnum):
    """Members are declared in descending order."""

    EXTREME = "extreme"
    SEVERE = "severe"
    MODERATE = "moderate"
    MINOR = "minor"
    UNKNOWN = "unknown"


class Alert(BaseModel):
    id: str
    event: str
    headline: str
    text: str
    area: str | None
    agency: str
    severity: AlertSeverity
    issued: datetime
    starts: datetime
    ends: datetime | None


class ActiveAlerts(BaseModel):
    alerts: list[Alert]
    is_complete: bool
    """False if the reply held an alert that could not be read."""


class _Reference(BaseModel):
    identifier: str


class _Message(BaseModel):
    id: str
    status: Literal["Actual", "Exercise", "System", "Test", "Draft"]
    message_type: Annotated[Literal["Alert", "Update", "Cancel", "Ack", "Error"], Field(alias="messageType")]
    event: str
    sent: AwareDatetime
    urgency: str | None = None
    severity: str | None = None
    headline: str | None = None
    description: str | None = None
    instruction: str | None = None
    area: str | None = Field(default=None, alias="areaDesc")
    sender_name: str | None = Field(default=None, alias="senderName")
    effective: AwareDatetime | None = None
    onset: AwareDatetime | None = None
    ends: AwareDatetime | None = None
    expires: AwareDatetime | None = None
    references: list[OnErrorOmit[_Reference]] | None = None


class _Feature(BaseModel):
    properties: _Message


class _Reply(BaseModel):
    features: list[Any]


_ALERTS_ADAPTER = TypeAdapter(ActiveAlerts)
_FEATURES_ADAPTER = TypeAdapter(list[OnErrorOmit[_Feature]])
_SEVERITIES_BY_NAME: dict[str | None, AlertSeverity] = {each.capitalize(): each for each in AlertSeverity}


def build_alerts_request(settings: Settings, zone_ids: Iterable[str]) -> ProviderRequest[ActiveAlerts]:
    return ProviderRequest(
        provider=NWS,
        url=f"{settings.nws_url}/alerts/active?status=actual&zone={','.join(sorted(zone_ids))}",
        parse=parse_alerts,
        value_adapter=_ALERTS_ADAPTER,
        lifetime=ALERTS_LIFETIME,
    )


def parse_alerts(response: httpx.Response) -> ActiveAlerts:
    """Drop test, cancelled, replaced and duplicate messages. Callers apply `ends` on every read."""
    features = _Reply.model_validate_json(response.content).features
    messages = [feature.properties for feature in _FEATURES_ADAPTER.validate_python(features)]
    actual_messages = {message.id: message for message in messages if message.status == "Actual"}
    replaced_ids = {
        reference.identifier for message in actual_messages.values() for reference in message.references or []
    }
    alerts = [
        _build_alert(message)
        for message in actual_messages.values()
        if message.message_type in {"Alert", "Update"}
        and message.urgency != "Past"
        and message.id not in replaced_ids
    ]
    return ActiveAlerts(alerts=alerts, is_complete=len(messages) == len(features))


def _build_alert(message: _Message) -> Alert:
    return Alert(
        id=message.id,
        event=message.event,
        headline=message.headline or message.event,
        text="\n\n".join(filter(None, [message.description, message.instruction])),
        area=message.area,
        agency=message.sender_name or "NWS",
        severity=_SEVERITIES_BY_NAME.get(message.severity, AlertSeverity.UNKNOWN),
        issued=message.sent,
        starts=message.onset or message.effective or message.sent,
        # `expires` is the deadline for the next bulletin, which often precedes the end of the hazard.
        ends=message.ends or message.expires,
    )
