from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from seaward.schemas import ApiModel

MAX_SAVED_BEACHES = 2_000
MAX_JAVASCRIPT_INTEGER = 2**53 - 1

Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_JAVASCRIPT_INTEGER, strict=True)]


class SavedBeach(ApiModel):
    model_config = ConfigDict(strict=True)

    beach_id: Identifier
    """Need not be in the server's catalog."""
    order: SequenceNumber
    alert_enabled: bool
    alert_local_time: str = Field(pattern=r"^(0[5-8]:[0-5][0-9]|09:00)$")
    """HH:MM from 05:00 to 09:00 in the beach's time zone."""


class Limits(ApiModel):
    model_config = ConfigDict(strict=True)

    max_wave_ft: float = Field(ge=0, le=30)
    max_wind_mph: float = Field(ge=0, le=60)
    max_gust_mph: float = Field(ge=0, le=80)
    avoid_onshore: bool
    avoid_offshore: bool


class UnitSettings(ApiModel):
    temperature_unit: Literal["fahrenheit", "celsius"]
    length_unit: Literal["feet", "meters"]


DEFAULT_LIMITS = Limits(
    max_wave_ft=3, max_wind_mph=12, max_gust_mph=18, avoid_onshore=False, avoid_offshore=False
)
DEFAULT_UNIT_SETTINGS = UnitSettings(temperature_unit="fahrenheit", length_unit="feet")


class DocumentVersion(ApiModel):
    revision: int
    """Increases by one with each write. At 0, the document was never written and holds the defaults."""
    last_applied_change_number: int
    """The `changeNumber` of the requesting device's last accepted write to this document, or 0."""
    updated_at: datetime | None


class DocumentWrite(ApiModel):
    base_revision: SequenceNumber
    """The revision that `value` was derived from. Any other current revision gives 409."""
    device_id: Identifier
    change_number: SequenceNumber
    """The number of the device's newest change that `value` includes."""


def reject_duplicate_beaches(saved_beaches: list[SavedBeach]) -> list[SavedBeach]:
    if len({saved_beach.beach_id for saved_beach in saved_beaches}) < len(saved_beaches):
        raise ValueError("each beachId must occur once")
    return saved_beaches


class SavedBeachesDocument(DocumentVersion):
    value: list[SavedBeach]
    """Sorted by `order`."""


class SavedBeachesWrite(DocumentWrite):
    value: Annotated[
        list[SavedBeach], Field(max_length=MAX_SAVED_BEACHES), AfterValidator(reject_duplicate_beaches)
    ]


class LimitsDocument(DocumentVersion):
    value: Limits


class LimitsWrite(DocumentWrite):
    value: Limits


class SettingsDocument(DocumentVersion):
    value: UnitSettings


class SettingsWrite(DocumentWrite):
    value: UnitSettings
