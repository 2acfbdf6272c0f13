from enum import StrEnum

from seaward.conditions.schemas import PlanningHour, PlanningSeries, Reading, WindRelation
from seaward.notices.schemas import BeachNoticeSummaries
from seaward.schemas import ApiModel
from seaward.tides.schemas import Tides


class BeachSummaryStatus(StrEnum):
    """`pending`: a provider has not answered yet, so ask again. `unknown`: the catalog lacks the id."""

    READY = "ready"
    PENDING = "pending"
    UNKNOWN = "unknown"


class BeachSummary(ApiModel):
    readings: list[Reading]
    wind_relation: WindRelation | None
    hours: list[PlanningHour]
    """48 hours, starting with the current one."""
    series: PlanningSeries
    tides: Tides
    """Today and the two following days."""
    notices: BeachNoticeSummaries


class BeachSummaryResult(ApiModel):
    beach_id: str
    status: BeachSummaryStatus
    summary: BeachSummary | None
    """Always set when `ready`. When `pending`, it holds what has loaded once waves and wind have."""


class BeachSummaries(ApiModel):
    beaches: list[BeachSummaryResult]
    """One per distinct id, in request order."""
