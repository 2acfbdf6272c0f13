from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from seaward.schemas import ApiModel
from seaward.text import reject_control_characters, remove_bidirectional_controls

MAX_NOTE_LENGTH = 280


def normalize_note(note: str | None) -> str | None:
    if note is None:
        return None
    return remove_bidirectional_controls(reject_control_characters(note)).strip() or None


class VisibilityReportCreate(ApiModel):
    visibility_ft: float = Field(ge=0, le=100, strict=True)
    note: Annotated[str | None, Field(max_length=MAX_NOTE_LENGTH), AfterValidator(normalize_note)] = None
    """The length counts Unicode code points. A blank note is stored as null."""


class VisibilityReport(ApiModel):
    id: UUID
    beach_id: str
    first_name: str
    visibility_ft: float
    note: str | None
    created_at: datetime
    expires_at: datetime
    """The end of the beach's local day."""
    is_own: bool
    """Whether the request's token belongs to the author."""


class VisibilityReports(ApiModel):
    reports: list[VisibilityReport]
    """Newest first."""
