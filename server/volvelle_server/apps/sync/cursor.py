"""A client's position in an account's history. No I/O."""

import re
from dataclasses import dataclass

from volvelle_server.apps.accounts.service import AccountState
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


# Belongs to no account, so `resolve_cursor` reports it as diverged.
MALFORMED_CURSOR = Cursor("", 0, 0, 0, "")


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
    return (
        f"{cursor.account_id}.{cursor.last_read_sequence}.{cursor.download_start_sequence}"
        f".{cursor.commit_sequence}.{cursor.commit_token}"
    )


def decode_cursor(encoded_cursor: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match is None:
        return MALFORMED_CURSOR
    return Cursor(match[1], int(match[2]), int(match[3]), int(match[4]), match[5])


def resolve_cursor(
    account: AccountState, cursor: Cursor | None, *, stored_commit_token: str | None
) -> Cursor:
    """Return the position to read from, or raise `history_diverged` or `cursor_expired`.

    `stored_commit_token` is the token of the account's commit at `cursor.commit_sequence`.
    """
    initial_cursor = build_cursor(
        account, last_read_sequence=0, download_start_sequence=account.last_sequence
    )
    if cursor is None:
        return initial_cursor

    has_known_commit = cursor.commit_sequence == 0 or cursor.commit_token == stored_commit_token
    if cursor.account_id != str(account.id) or not has_known_commit:
        raise ApiError(ErrorCode.HISTORY_DIVERGED)
    if max(cursor.last_read_sequence, cursor.download_start_sequence) < account.max_purged_sequence:
        raise ApiError(ErrorCode.CURSOR_EXPIRED, cursor=encode_cursor(initial_cursor))
    return cursor
