"""Optimistic concurrency control for the synced documents. Callers hold the member's row lock."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.errors import ApiError
from seaward.events import DocumentChanged, DocumentName, build_topic, publish_event
from seaward.preferences.models import DeviceWrite
from seaward.preferences.schemas import DocumentVersion, DocumentWrite

MAX_REMEMBERED_DEVICES = 100


class RevisionConflictError(ApiError):
    status_code = 409
    code = "revision_conflict"
    message = "baseRevision is not the document's current revision."


async def list_device_writes(
    session: AsyncSession, member_id: UUID, document: DocumentName
) -> list[DeviceWrite]:
    """Newest first."""
    statement = (
        select(DeviceWrite)
        .where(DeviceWrite.member_id == member_id, DeviceWrite.document == document)
        .order_by(col(DeviceWrite.revision).desc())
    )
    return list(await session.exec(statement))


async def get_version(
    session: AsyncSession, member_id: UUID, document: DocumentName, device_id: str | None
) -> DocumentVersion:
    writes = await list_device_writes(session, member_id, document)
    change_numbers = (write.change_number for write in writes if write.device_id == device_id)
    return DocumentVersion(
        revision=writes[0].revision if writes else 0,
        last_applied_change_number=next(change_numbers, 0),
        updated_at=writes[0].written_at if writes else None,
    )


async def advance_version(
    session: AsyncSession, member_id: UUID, document: DocumentName, write: DocumentWrite, now: datetime
) -> DocumentVersion:
    """Record `write` as the next revision, or raise RevisionConflictError. The caller commits."""
    writes = await list_device_writes(session, member_id, document)
    if write.base_revision != (writes[0].revision if writes else 0):
        raise RevisionConflictError

    revision = write.base_revision + 1
    await session.merge(
        DeviceWrite(
            member_id=member_id,
            document=document,
            device_id=write.device_id,
            change_number=write.change_number,
            revision=revision,
            written_at=now,
        )
    )
    other_devices_writes = [other for other in writes if other.device_id != write.device_id]
    for evicted_write in other_devices_writes[MAX_REMEMBERED_DEVICES - 1 :]:
        await session.delete(evicted_write)

    event = DocumentChanged(document=document, revision=revision)
    await publish_event(session, build_topic("member", member_id), event)
    return DocumentVersion(revision=revision, last_applied_change_number=write.change_number, updated_at=now)
