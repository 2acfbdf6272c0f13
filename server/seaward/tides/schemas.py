import datetime as dt
from enum import StrEnum

from seaward.schemas import ApiModel


class TideType(StrEnum):
    HIGH = "H"
    LOW = "L"


class TideDayStatus(StrEnum):
    LOADED = "loaded"
    FAILED = "failed"


class TideEvent(ApiModel):
    station_id: str
    time: dt.datetime
    height_ft: float
    type: TideType


class TideStation(ApiModel):
    id: str
    name: str
    distance_mi: float
    datum: str
    source: str
    fetched_at: dt.datetime | None
    """The oldest fetch time among the loaded days; null if none loaded."""


class TideDay(ApiModel):
    date: dt.date
    """In the beach's time zone."""
    status: TideDayStatus
    events: list[TideEvent]


class Tides(ApiModel):
    beach_id: str
    station: TideStation | None
    """Null on the Great Lakes and where no station lies within 25 mi; `days` is then empty."""
    days: list[TideDay]
    previous_event: TideEvent | None
    """The last event before the first day, for the start of a chart."""
    next_event: TideEvent | None
    """The first event after the last day, for the end of a chart."""
