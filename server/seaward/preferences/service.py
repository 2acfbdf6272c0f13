"""Reads and writes the three synced documents. Callers hold the member's row lock."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.preferences.alert_times import get_next_alert_time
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


def get_alert_due_time(saved_beach: SavedBeach, now: datetime) -> datetime | None:
    if not saved_beach.alert_enabled:
        return None
    return get_next_alert_time(saved_beach.beach_id, saved_beach.alert_local_time, now)


def update_saved_beach_row(row: SavedBeachRow, saved_beach: SavedBeach, now: datetime) -> None:
    """An unchanged alert keeps its due time, which can be that of a pending retry."""
    if (row.alert_enabled, row.alert_local_time) != (saved_beach.alert_enabled, saved_beach.alert_local_time):
        row.alert_due_at = get_alert_due_time(saved_beach, now)
    row.sqlmodel_update(dict(saved_beach))


async def write_saved_beaches(
    session: AsyncSession, member_id: UUID, write: SavedBeachesWrite, now: datetime
) -> SavedBeachesDocument:
    version = await advance_version(session, member_id, "saved-beaches", write, now)
    rows = await session.exec(select(SavedBeachRow).where(SavedBeachRow.member_id == member_id))
    rows_by_beach_id = {row.beach_id: row for row in rows}
    for saved_beach in write.value:
        if row := rows_by_beach_id.pop(saved_beach.beach_id, None):
            update_saved_beach_row(row, saved_beach, now)
        else:
            due_at = get_alert_due_time(saved_beach, now)
            session.add(SavedBeachRow(member_id=member_id, alert_due_at=due_at, **dict(saved_beach)))
    for removed_row in rows_by_beach_id.values():
        await session.delete(removed_row)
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
