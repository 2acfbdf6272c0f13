from datetime import date, datetime

from sqlalchemy import Column, DateTime, Text
from sqlmodel import Field, SQLModel


class ProviderCacheEntry(SQLModel, table=True):
    __tablename__ = "provider_cache_entry"

    key: str = Field(sa_column=Column(Text, primary_key=True))
    value_json: str = Field(sa_column=Column(Text, nullable=False))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    purge_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False, index=True))


class ProviderCallCount(SQLModel, table=True):
    """Calls per UTC day. `scope` is "total", "heavy" or the hash of one client's address."""

    __tablename__ = "provider_call_count"

    day: date = Field(primary_key=True)
    provider: str = Field(sa_column=Column(Text, primary_key=True))
    scope: str = Field(sa_column=Column(Text, primary_key=True))
    call_count: int
