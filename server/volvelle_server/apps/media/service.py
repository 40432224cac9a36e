"""Stores, finds and purges photos."""

import asyncio
import hashlib
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, all_, any_, delete, except_, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.service import get_account
from volvelle_server.apps.live_updates.service import AccountEvent
from volvelle_server.apps.media.models import Photo
from volvelle_server.apps.media.schemas import PhotoResponse
from volvelle_server.apps.media.storage import PhotoStorage, write_file_durably
from volvelle_server.apps.sync.models import HAS_SEQUENCE, RecordRow
from volvelle_server.apps.sync.repository import write_commit
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError, ErrorCode

JPEG_SIGNATURE = b"\xff\xd8\xff"


async def store_photo(
    database: Database,
    storage: PhotoStorage,
    *,
    account_id: UUID,
    photo_id: UUID,
    content: bytes,
    quota_bytes: int,
) -> PhotoResponse:
    """Store `content` as `photo_id`. The file is durable before its row is committed."""
    if not content.startswith(JPEG_SIGNATURE):
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE)
    digest = await asyncio.to_thread(hashlib.sha256, content)
    photo = PhotoResponse(sha256=digest.hexdigest(), byte_count=len(content))
    temporary_path = storage.generate_temporary_path()
    try:
        await asyncio.to_thread(write_file_durably, temporary_path, content)
        async with database.begin_transaction() as connection:
            account = await get_account(connection, account_id, lock=True)
            stored_sha256 = await get_stored_sha256(connection, account_id, photo_id)
            if stored_sha256 is None:
                if await get_used_bytes(connection, account_id) + len(content) > quota_bytes:
                    raise ApiError(ErrorCode.QUOTA_EXCEEDED)
            elif stored_sha256 != photo.sha256:
                raise ApiError(ErrorCode.PHOTO_MISMATCH)

            # A repeated upload is written too, which repairs a file missing from a backup.
            await asyncio.to_thread(
                storage.move_temporary_file, temporary_path, account_id, photo_id
            )
            await connection.execute(
                insert(Photo)
                .values(account_id=account_id, id=photo_id, **photo.model_dump(by_alias=False))
                .on_conflict_do_update(
                    index_elements=[Photo.account_id, Photo.id], set_={"unreferenced_since": None}
                )
            )
            # Later cursors include this commit, so a restore that loses only photos is detected.
            await write_commit(connection, account, [], AccountEvent.MEDIA_CHANGED)
    finally:
        await asyncio.to_thread(temporary_path.unlink, missing_ok=True)
    return photo


async def find_photo_path(
    database: Database, storage: PhotoStorage, *, account_id: UUID, photo_id: UUID
) -> Path:
    """Return the path of a committed photo, or raise `photo_not_found`."""
    if not await find_stored_ids(database, storage, account_id=account_id, photo_ids=[photo_id]):
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND)
    return storage.get_photo_path(account_id, photo_id)


async def find_missing_ids(
    database: Database, storage: PhotoStorage, *, account_id: UUID, photo_ids: list[str]
) -> list[str]:
    """Return the `photo_ids` that are not stored, unnormalized: clients compare them as strings."""
    stored_ids = await find_stored_ids(
        database, storage, account_id=account_id, photo_ids=list(map(UUID, photo_ids))
    )
    return [photo_id for photo_id in photo_ids if UUID(photo_id) not in stored_ids]


async def find_stored_ids(
    database: Database, storage: PhotoStorage, *, account_id: UUID, photo_ids: list[UUID]
) -> set[UUID]:
    """Return the `photo_ids` that have both a committed row and a file."""
    async with database.connect_autocommit() as connection:
        committed_ids = await connection.scalars(
            select(Photo.id).where(Photo.account_id == account_id, Photo.id.in_(photo_ids))
        )
    return await asyncio.to_thread(storage.find_ids_with_file, account_id, committed_ids.all())


async def get_stored_sha256(
    connection: AsyncConnection, account_id: UUID, photo_id: UUID
) -> str | None:
    return await connection.scalar(
        select(Photo.sha256).where(Photo.account_id == account_id, Photo.id == photo_id)
    )


async def get_used_bytes(connection: AsyncConnection, account_id: UUID) -> int:
    used_bytes = await connection.scalar(
        select(func.sum(Photo.byte_count)).where(Photo.account_id == account_id)
    )
    return int(used_bytes or 0)


async def purge_unreferenced_photos(
    connection: AsyncConnection,
    storage: PhotoStorage,
    account_id: UUID,
    *,
    now: datetime,
    cutoff: datetime,
) -> None:
    """Delete photos without a reference since before `cutoff`. Requires the account lock."""
    in_account = Photo.account_id == account_id
    referenced_ids = select(func.unnest(RecordRow.photo_ids)).where(
        RecordRow.account_id == account_id, HAS_SEQUENCE
    )
    unreferenced_ids = await connection.scalars(
        except_(select(Photo.id).where(in_account), referenced_ids)
    )
    # An array is one parameter, whereas IN is limited to 65,535 values.
    id_array = literal(unreferenced_ids.all(), ARRAY(Uuid))
    is_unreferenced = Photo.id == any_(id_array)
    is_referenced = Photo.id != all_(id_array)
    is_marked = Photo.unreferenced_since.is_not(None)
    await connection.execute(
        update(Photo).where(in_account, is_marked, is_referenced).values(unreferenced_since=None)
    )
    await connection.execute(
        update(Photo).where(in_account, ~is_marked, is_unreferenced).values(unreferenced_since=now)
    )
    deleted_ids = await connection.scalars(
        delete(Photo).where(in_account, Photo.unreferenced_since < cutoff).returning(Photo.id)
    )
    await asyncio.to_thread(storage.delete_photos, account_id, deleted_ids.all())
