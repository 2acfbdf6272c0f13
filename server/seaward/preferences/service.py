"""Reads and writes the three synced documents. Callers hold the member's row lock."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.preferences.models import LimitsRow, SavedBeachRow, UnitSettingsRow
from seaward.preferences.revisions import advance_version, get_version
from seaward.preferences.schemas import (
    DEFAULT_LIMITS,
    DEFAULT_UNIT_SETTINGS,
    Limits,
    LimitsDocument,
    LimitsWrite,
    SavedBeach,
    SavedBeachesDocument,
    SavedBeachesWrite,
    SettingsDocument,
    SettingsWrite,
    UnitSettings,
)


def convert_limits_row(row: LimitsRow | None) -> Limits:
    return Limits.model_validate(row, from_attributes=True) if row else DEFAULT_LIMITS


def convert_unit_settings_row(row: UnitSettingsRow | None) -> UnitSettings:
    return UnitSettings.model_validate(row, from_attributes=True) if row else DEFAULT_UNIT_SETTINGS


def sort_saved_beaches(saved_beaches: Iterable[SavedBeach]) -> list[SavedBeach]:
    return sorted(saved_beaches, key=lambda saved_beach: (saved_beach.order, saved_beach.beach_id))


async def read_saved_beaches(
    session: AsyncSession, member_id: UUID, device_id: str | None
) -> SavedBeachesDocument:
    version = await get_version(session, member_id, "saved-beaches", device_id)
    rows = await session.exec(select(SavedBeachRow).where(SavedBeachRow.member_id == member_id))
    saved_beaches = (SavedBeach.model_validate(row, from_attributes=True) for row in rows)
    return SavedBeachesDocument(**dict(version), value=sort_saved_beaches(saved_beaches))


async def write_saved_beaches(
    session: AsyncSession, member_id: UUID, write: SavedBeachesWrite, now: datetime
) -> SavedBeachesDocument:
    version = await advance_version(session, member_id, "saved-beaches", write, now)
    await session.exec(delete(SavedBeachRow).where(col(SavedBeachRow.member_id) == member_id))
    session.add_all(SavedBeachRow(member_id=member_id, **dict(saved_beach)) for saved_beach in write.value)
    await session.commit()
    return SavedBeachesDocument(**dict(version), value=sort_saved_beaches(write.value))


async def read_limits(session: AsyncSession, member_id: UUID, device_id: str | None) -> LimitsDocument:
    version = await get_version(session, member_id, "limits", device_id)
    row = await session.get(LimitsRow, member_id)
    return LimitsDocument(**dict(version), value=convert_limits_row(row))


async def write_limits(
    session: AsyncSession, member_id: UUID, write: LimitsWrite, now: datetime
) -> LimitsDocument:
    version = await advance_version(session, member_id, "limits", write, now)
    await session.merge(LimitsRow(member_id=member_id, **dict(write.value)))
    await session.commit()
    return LimitsDocument(**dict(version), value=write.value)


async def read_settings(session: AsyncSession, member_id: UUID, device_id: str | None) -> SettingsDocument:
    version = await get_version(session, member_id, "settings", device_id)
    row = await session.get(UnitSettingsRow, member_id)
    return SettingsDocument(**dict(version), value=convert_unit_settings_row(row))


async def write_settings(
    session: AsyncSession, member_id: UUID, write: SettingsWrite, now: datetime
) -> SettingsDocument:
    version = await advance_version(session, member_id, "settings", write, now)
    await session.merge(UnitSettingsRow(member_id=member_id, **dict(write.value)))
    await session.commit()
    return SettingsDocument(**dict(version), value=write.value)
