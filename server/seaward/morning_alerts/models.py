from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String, text
from sqlmodel import Field, SQLModel

from seaward.preferences.models import MemberOwned


class PushTokenRow(SQLModel, table=True):
    """The device of one session. Whatever ends the session deletes the row."""

    __tablename__ = "push_token"

    token: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="member_session.id", ondelete="CASCADE", unique=True)
    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", index=True)
    platform: str
    updated_at: datetime


class ClaimStatus(StrEnum):
    NO_WINDOW = "no_window"
    SENDING = "sending"
    SENT = "sent"
    REJECTED = "rejected"
    UNKNOWN = "unknown"


class AlertClaim(MemberOwned, table=True):
    """While this row exists, nothing more is sent for the member, beach and morning."""

    __tablename__ = "alert_claim"
    __table_args__ = (
        Index("ix_alert_claim_sending", "claimed_at", postgresql_where=text("status = 'sending'")),
    )

    beach_id: str = Field(primary_key=True)
    local_date: date = Field(primary_key=True)
    status: ClaimStatus = Field(sa_type=String)
    claimed_at: datetime
    expires_at: datetime = Field(index=True)


class AlertSend(MemberOwned, table=True):
    """An alert that at least one of the member's devices accepted."""

    __tablename__ = "alert_send"

    beach_id: str = Field(primary_key=True)
    local_date: date = Field(primary_key=True)
    sent_at: datetime
    expires_at: datetime = Field(index=True)
