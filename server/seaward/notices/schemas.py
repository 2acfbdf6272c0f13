from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from seaward.providers.nws_alerts import AlertSeverity
from seaward.providers.nws_surf_zone_text import RiskLevel
from seaward.schemas import ApiModel

UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]


class NoticeCheckStatus(StrEnum):
    """Only `ok` means that no notice is missing; `partial` and `failed` list what is known."""

    OK = "ok"
    PARTIAL = "partial"
    FAILED = "failed"


class UvCategory(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"
    VERY_HIGH = "very_high"
    EXTREME = "extreme"


class NoticeCheck(ApiModel):
    status: NoticeCheckStatus
    checked_at: UtcDatetime | None
    """When the agency last answered; null if no answer is cached."""

    @property
    def is_ok(self) -> bool:
        return self.status is NoticeCheckStatus.OK


class WarningChecks(ApiModel):
    alert: NoticeCheck
    rip_current: NoticeCheck

    @property
    def is_complete(self) -> bool:
        return self.alert.is_ok and self.rip_current.is_ok


class NoticeChecks(WarningChecks):
    uv: NoticeCheck


class AlertSummary(ApiModel):
    type: Literal["alert"]
    id: str
    event: str = Field(examples=["High Surf Advisory"])
    severity: AlertSeverity
    starts: UtcDatetime
    expires: UtcDatetime | None


class RiskSummary(ApiModel):
    type: Literal["rip_current"]
    id: str
    label: str = Field(examples=["Rip current risk", "Swim risk"])
    severity: RiskLevel
    """The highest level among the sub-areas."""
    starts: UtcDatetime
    expires: UtcDatetime


class NoticeContent(ApiModel):
    beach_id: str
    agency: str
    headline: str
    text: str
    issued: UtcDatetime


class AlertNotice(AlertSummary, NoticeContent):
    area: str | None


class RiskSubArea(ApiModel):
    name: str
    wording: str
    level: RiskLevel


class RiskNotice(RiskSummary, NoticeContent):
    """One forecast period. `headline` is the agency's wording of the level, such as "Low to Moderate"."""

    sub_areas: list[RiskSubArea]
    legend: str
    """The agency's definitions of the levels; can be empty."""


class UvNotice(NoticeContent):
    """The day's maximum. The agency states no issue time, so `issued` is the fetch time."""

    type: Literal["uv"]
    id: str
    severity: UvCategory
    starts: UtcDatetime
    expires: UtcDatetime
    uv_index: int
    town: str


Notice = Annotated[AlertNotice | RiskNotice | UvNotice, Field(discriminator="type")]
NoticeSummary = Annotated[AlertSummary | RiskSummary, Field(discriminator="type")]


class BeachNotices(ApiModel):
    """Alerts by descending severity, then risk periods by start time, then the UV index."""

    notices: list[Notice]
    checks: NoticeChecks


class BeachNoticeSummaries(ApiModel):
    """The alerts and risk periods of `BeachNotices` without their text."""

    notices: list[NoticeSummary]
    checks: WarningChecks
