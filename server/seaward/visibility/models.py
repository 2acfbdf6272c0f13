from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class VisibilityReportRow(SQLModel, table=True):
    __tablename__ = "visibility_report"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    beach_id: str = Field(index=True)
    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", index=True)
    visibility_ft: float
    note: str | None
    created_at: datetime
    expires_at: datetime


class VisibilityFlag(SQLModel, table=True):
    __tablename__ = "visibility_flag"

    report_id: UUID = Field(foreign_key="visibility_report.id", ondelete="CASCADE", primary_key=True)
    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", primary_key=True, index=True)


class HiddenAuthor(SQLModel, table=True):
    """`member_id` flagged a report by `author_id`. The row outlives that report."""

    __tablename__ = "hidden_author"

    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", primary_key=True)
    author_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", primary_key=True, index=True)
