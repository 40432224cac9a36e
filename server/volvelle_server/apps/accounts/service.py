"""Locks, reads and deletes accounts."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account, SignInCode
from volvelle_server.apps.live_updates.service import AccountEvent, publish_event
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError, ErrorCode

SELECT_ACCOUNT = select(Account).where(Account.id == bindparam("account_id"))
LOCK_ACCOUNT = SELECT_ACCOUNT.with_for_update()


@dataclass(frozen=True)
class AccountState:
    id: UUID
    email: str
    last_sequence: int
    last_commit_token: str
    max_purged_sequence: int


async def get_account(connection: AsyncConnection, account_id: UUID, *, lock: bool) -> AccountState:
    """Return the account, or raise `unauthorized` if it was deleted during the request.

    With `lock`, other writers of the account wait until the transaction ends.
    """
    statement = LOCK_ACCOUNT if lock else SELECT_ACCOUNT
    return parse_account(await get_account_row(connection, statement, {"account_id": account_id}))


async def get_account_row(
    connection: AsyncConnection, statement: Executable, parameters: Mapping[str, object]
) -> Row[*tuple[Any, ...]]:
    """Run `SELECT_ACCOUNT` or an extension of it. Raise `unauthorized` if it has no row."""
    row = (await connection.execute(statement, parameters)).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return row


def parse_account(row: Row[*tuple[Any, ...]]) -> AccountState:
    return AccountState(
        row.id, row.email, row.last_sequence, row.last_commit_token, row.max_purged_sequence
    )


async def erase_account(database: Database, storage: PhotoStorage, account_id: UUID) -> None:
    """Delete the account with its sessions, records and photos."""
    async with database.begin_transaction() as connection:
        account = await get_account(connection, account_id, lock=True)
        await connection.execute(delete(Account).where(Account.id == account_id))
        await publish_event(connection, account_id, AccountEvent.SESSIONS_CHANGED)
        # Before the commit: after a crash here the account still exists, so the client can retry.
        await asyncio.to_thread(storage.delete_account_directory, account_id)
    # Sign-in locks the code before the account, so deleting it above could deadlock.
    async with database.connect_autocommit() as connection:
        await connection.execute(delete(SignInCode).where(SignInCode.email == account.email))
