from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Member(SQLModel, table=True):
    """Every table with a member's data references this one with ON DELETE CASCADE."""

    __tablename__ = "member"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    first_name: str | None = None
    created_at: datetime


class MemberSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes every token that names it."""

    __tablename__ = "member_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class SignInRequest(SQLModel, table=True):
    __tablename__ = "sign_in_request"

    id: UUID = Field(primary_key=True)
    email: str = Field(index=True)
    code_hash: bytes
    failed_attempt_count: int = 0
    expires_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    name: str = Field(primary_key=True)
    key_hash: bytes = Field(primary_key=True)
    request_count: int
    expires_at: datetime
