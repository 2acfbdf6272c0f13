from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class MemberOwned(SQLModel):
    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE", primary_key=True)


class SavedBeachRow(MemberOwned, table=True):
    __tablename__ = "saved_beach"

    beach_id: str = Field(primary_key=True)
    order: int = Field(sa_type=BigInteger)
    alert_enabled: bool
    alert_local_time: str
    alert_due_at: datetime | None = Field(default=None, index=True)
    """When the alert job next considers this row. Null while the alert is off."""


class LimitsRow(MemberOwned, table=True):
    """Absent while the member has the default limits."""

    __tablename__ = "member_limits"

    max_wave_ft: float
    max_wind_mph: float
    max_gust_mph: float
    avoid_onshore: bool
    avoid_offshore: bool


class UnitSettingsRow(MemberOwned, table=True):
    """Absent while the member has the default units."""

    __tablename__ = "member_unit_settings"

    temperature_unit: str
    length_unit: str


class DeviceWrite(MemberOwned, table=True):
    """A device's last accepted write to a document. The highest revision is the document's current one."""

    __tablename__ = "device_write"

    document: str = Field(primary_key=True)
    device_id: str = Field(primary_key=True)
    change_number: int = Field(sa_type=BigInteger)
    revision: int = Field(sa_type=BigInteger)
    written_at: datetime
