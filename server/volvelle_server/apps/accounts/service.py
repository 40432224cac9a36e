"""Locks, reads and deletes accounts."""

import asyncio
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Result, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account, Session, SignInCode
from volvelle_server.apps.accounts.sessions import TokenClaims
from volvelle_server.apps.live_updates.service import AccountEvent, publish_event
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError, ErrorCode

SELECT_ACCOUNT = select(Account).where(Account.id == bindparam("account_id"))
LOCK_ACCOUNT = SELECT_ACCOUNT.with_for_update()
SELECT_SESSION_ACCOUNT = SELECT_ACCOUNT.join(Session).where(Session.id == bindparam("session_id"))
LOCK_SESSION_ACCOUNT = SELECT_SESSION_ACCOUNT.with_for_update(of=Account)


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
    return parse_account(await connection.execute(statement, {"account_id": account_id}))


async def get_session_account(
    connection: AsyncConnection, claims: TokenClaims, *, lock: bool
) -> AccountState:
    """Do the work of `check_session` and `get_account` in one round trip."""
    statement = LOCK_SESSION_ACCOUNT if lock else SELECT_SESSION_ACCOUNT
    parameters = {"account_id": claims.account_id, "session_id": claims.session_id}
    return parse_account(await connection.execute(statement, parameters))


def parse_account(result: Result[Any]) -> AccountState:
    row = result.mappings().one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return AccountState(**row)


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
