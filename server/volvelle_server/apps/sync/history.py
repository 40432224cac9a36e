"""Reads an account's history from a cursor. Each function runs at most one statement."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select, text, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account, Session
from volvelle_server.apps.accounts.service import (
    SELECT_ACCOUNT,
    AccountState,
    get_account_row,
    parse_account,
)
from volvelle_server.apps.accounts.sessions import TokenClaims
from volvelle_server.apps.sync.cursor import Cursor, resolve_cursor
from volvelle_server.apps.sync.entities import MAX_SAFE_INTEGER
from volvelle_server.apps.sync.models import HAS_SEQUENCE, Commit, RecordRow
from volvelle_server.apps.sync.schemas import MAX_PAGE_BYTES, MAX_PAGE_RECORDS

PAGE_ROWS = (
    select(RecordRow.sequence, RecordRow.payload)
    .where(
        HAS_SEQUENCE,
        RecordRow.account_id == bindparam("account_id"),
        RecordRow.sequence > bindparam("after_sequence"),
        RecordRow.sequence <= bindparam("max_sequence"),
    )
    .order_by(RecordRow.sequence)
    .limit(MAX_PAGE_RECORDS + 1)
    .subquery()
)
# One row. Payloads are joined with newlines, which compact JSON never contains.
SELECT_PAGE = select(
    func.array_agg(aggregate_order_by(PAGE_ROWS.c.sequence, PAGE_ROWS.c.sequence)).label(
        "sequences"
    ),
    func.string_agg(
        PAGE_ROWS.c.payload, aggregate_order_by(text("chr(10)"), PAGE_ROWS.c.sequence)
    ).label("payloads"),
)
PAGE = SELECT_PAGE.subquery()

STORED_COMMIT_TOKEN = (
    select(Commit.token)
    .where(Commit.account_id == Account.id, Commit.sequence == bindparam("commit_sequence"))
    .label("stored_commit_token")
)
# Has no row if the session was revoked.
SELECT_POSITION = (
    SELECT_ACCOUNT.add_columns(STORED_COMMIT_TOKEN)
    .join(Session)
    .where(Session.id == bindparam("session_id"))
)
LOCK_POSITION = SELECT_POSITION.with_for_update(of=Account)
SELECT_POSITION_AND_PAGE = SELECT_POSITION.add_columns(PAGE).join(PAGE, true())


@dataclass(frozen=True)
class Page:
    payloads: list[bytes]
    last_sequence: int
    has_more: bool


async def lock_account_at_cursor(
    connection: AsyncConnection, claims: TokenClaims, cursor: Cursor | None
) -> tuple[AccountState, Cursor]:
    """Check the session and `cursor`, and lock the account until the transaction ends."""
    row = await get_account_row(connection, LOCK_POSITION, build_parameters(claims, cursor))
    return parse_position(row, cursor)


async def read_page_at_cursor(
    connection: AsyncConnection, claims: TokenClaims, cursor: Cursor | None
) -> tuple[AccountState, Cursor, Page]:
    """Check the session and `cursor`, and read the next page.

    One statement sees one snapshot, so this needs neither the account lock nor a transaction.
    """
    parameters = build_parameters(claims, cursor) | {
        "after_sequence": cursor.last_read_sequence if cursor else 0,
        "max_sequence": MAX_SAFE_INTEGER,
    }
    row = await get_account_row(connection, SELECT_POSITION_AND_PAGE, parameters)
    account, cursor = parse_position(row, cursor)
    return account, cursor, parse_page(row, max_sequence=account.last_sequence)


async def read_page(
    connection: AsyncConnection, account_id: UUID, *, after_sequence: int, max_sequence: int
) -> Page:
    """Return the first page of records in the range (`after_sequence`, `max_sequence`]."""
    if after_sequence >= max_sequence:
        return Page([], max_sequence, has_more=False)
    result = await connection.execute(
        SELECT_PAGE,
        {"account_id": account_id, "after_sequence": after_sequence, "max_sequence": max_sequence},
    )
    return parse_page(result.one(), max_sequence=max_sequence)


def build_parameters(claims: TokenClaims, cursor: Cursor | None) -> dict[str, object]:
    return {
        "account_id": claims.account_id,
        "session_id": claims.session_id,
        "commit_sequence": cursor.commit_sequence if cursor else 0,
    }


def parse_position(
    row: Row[*tuple[Any, ...]], cursor: Cursor | None
) -> tuple[AccountState, Cursor]:
    account = parse_account(row)
    return account, resolve_cursor(account, cursor, stored_commit_token=row.stored_commit_token)


def parse_page(row: Row[*tuple[Any, ...]], *, max_sequence: int) -> Page:
    """Return the records of `row` that fit in one response."""
    payloads = row.payloads.encode().split(b"\n") if row.payloads else []
    byte_count = 0
    for index, payload in enumerate(payloads):
        byte_count += len(payload)
        if index == MAX_PAGE_RECORDS or byte_count > MAX_PAGE_BYTES:
            return Page(payloads[:index], row.sequences[index - 1], has_more=True)
    return Page(payloads, max_sequence, has_more=False)
