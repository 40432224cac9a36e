"""A client's position in an account's history."""

import re
from dataclasses import astuple, dataclass

from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.service import AccountState
from volvelle_server.apps.sync.repository import get_commit_token
from volvelle_server.config.errors import ApiError, ErrorCode

CURSOR_PATTERN = re.compile(r"([0-9a-f-]{36})\.(\d{1,18})\.(\d{1,18})\.(\d{1,18})\.([0-9a-f]*)")


@dataclass(frozen=True)
class Cursor:
    account_id: str
    last_read_sequence: int
    # The account's last sequence when the client began its full download. The client never
    # received the records that earlier tombstones deleted, so their purge does not affect it.
    download_start_sequence: int
    # The account's last commit when the cursor was issued.
    commit_sequence: int
    commit_token: str


def build_cursor(
    account: AccountState, *, last_read_sequence: int, download_start_sequence: int
) -> Cursor:
    return Cursor(
        str(account.id),
        last_read_sequence,
        download_start_sequence,
        account.last_sequence,
        account.last_commit_token,
    )


def encode_cursor(cursor: Cursor) -> str:
    return ".".join(str(field) for field in astuple(cursor))


def decode_cursor(encoded_cursor: str) -> Cursor | None:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match is None:
        return None
    return Cursor(match[1], int(match[2]), int(match[3]), int(match[4]), match[5])


async def resolve_cursor(
    connection: AsyncConnection, account: AccountState, encoded_cursor: str | None
) -> Cursor:
    """Return the position to read from, or raise `history_diverged` or `cursor_expired`."""
    initial_cursor = build_cursor(
        account, last_read_sequence=0, download_start_sequence=account.last_sequence
    )
    if encoded_cursor is None:
        return initial_cursor

    cursor = decode_cursor(encoded_cursor)
    if cursor is None or not await is_in_history(connection, account, cursor):
        raise ApiError(ErrorCode.HISTORY_DIVERGED)
    if max(cursor.last_read_sequence, cursor.download_start_sequence) < account.max_purged_sequence:
        raise ApiError(ErrorCode.CURSOR_EXPIRED, cursor=encode_cursor(initial_cursor))
    return cursor


async def is_in_history(connection: AsyncConnection, account: AccountState, cursor: Cursor) -> bool:
    if cursor.account_id != str(account.id):
        return False
    if cursor.commit_sequence == 0:
        return True
    if cursor.commit_sequence == account.last_sequence:
        return cursor.commit_token == account.last_commit_token
    stored_token = await get_commit_token(connection, account.id, cursor.commit_sequence)
    return cursor.commit_token == stored_token
