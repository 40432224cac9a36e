"""The hourly job that deletes expired tombstones, photos and sign-in state."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account, RateLimitCounter, Session, SignInCode
from volvelle_server.apps.accounts.service import get_account
from volvelle_server.apps.media.service import purge_unreferenced_photos
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.apps.sync.repository import purge_expired_tombstones
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError

RETENTION_PERIOD = timedelta(days=30)
TEMPORARY_DATA_LIFETIME = timedelta(days=1)
ADVISORY_LOCK_KEY = int.from_bytes(b"volvelle")


@asynccontextmanager
async def schedule_purge(database: Database, storage: PhotoStorage) -> AsyncIterator[None]:
    """Run the purge at once and then hourly, for the duration of the block."""

    async def purge_now() -> None:
        await run_purge(database, storage, now=datetime.now(UTC))

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_now, "interval", hours=1, next_run_time=datetime.now(UTC), misfire_grace_time=None
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def run_purge(database: Database, storage: PhotoStorage, *, now: datetime) -> bool:
    """Delete what has expired at `now`. Return False if another instance is already purging."""
    async with database.begin_transaction() as lock_connection:
        if not await lock_connection.scalar(
            select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))
        ):
            return False

        cutoff = now - RETENTION_PERIOD
        for account_id in await lock_connection.scalars(select(Account.id)):
            # `get_account` raises if the account was deleted after the list was read.
            with suppress(ApiError):
                async with database.begin_transaction() as connection:
                    await get_account(connection, account_id, lock=True)
                    await purge_expired_tombstones(connection, account_id, cutoff=cutoff)
                    await purge_unreferenced_photos(
                        connection, storage, account_id, now=now, cutoff=cutoff
                    )
        async with database.connect_autocommit() as connection:
            await purge_sign_in_state(connection, now=now)
        await asyncio.to_thread(
            storage.delete_temporary_files, cutoff=now - TEMPORARY_DATA_LIFETIME
        )
        return True


async def purge_sign_in_state(connection: AsyncConnection, *, now: datetime) -> None:
    await connection.execute(delete(Session).where(Session.expires_at < now))
    await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < now))
    await connection.execute(
        delete(SignInCode).where(SignInCode.issued_at < now - TEMPORARY_DATA_LIFETIME)
    )
