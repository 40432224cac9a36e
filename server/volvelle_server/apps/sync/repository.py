"""The SQL of sync. Each function runs at most one statement, however many records it handles."""

import secrets
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, delete, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account
from volvelle_server.apps.accounts.service import AccountState
from volvelle_server.apps.sync.entities import ConflictData, MemoryData
from volvelle_server.apps.sync.merge import RecordKey, get_record_key
from volvelle_server.apps.sync.models import HAS_SEQUENCE, Commit, RecordRow
from volvelle_server.apps.sync.schemas import (
    MAX_PAGE_BYTES,
    MAX_PAGE_RECORDS,
    RECORD_ADAPTER,
    SyncRecord,
)

# The scalar subquery forces one primary key lookup for each key instead of a join.
SELECT_PAYLOADS = text("""
    SELECT payload FROM (
        SELECT (
            SELECT payload FROM records
            WHERE id = key ->> 1 AND type = key ->> 0 AND account_id = :account_id
        )
        FROM jsonb_array_elements(CAST(:keys AS jsonb)) AS key
        OFFSET 0
    ) AS lookups
    WHERE payload IS NOT NULL
""")

# Payloads are joined with newlines, which compact JSON never contains. Passing them as an array
# or inside `rows` would escape and parse every byte of them again.
WRITE_COMMIT = text("""
    WITH written_records AS (
        INSERT INTO records
            (account_id, type, id, sequence, tombstone_received_at, photo_ids, payload)
        SELECT :account_id, type, id, :previous_sequence + position,
            CASE WHEN is_tombstone THEN now() END, photo_ids, payload
        FROM ROWS FROM (
            json_to_recordset(CAST(:rows AS json))
                AS (type text, id text, is_tombstone boolean, photo_ids uuid[]),
            string_to_table(:payloads, chr(10))
        ) WITH ORDINALITY AS page (type, id, is_tombstone, photo_ids, payload, position)
        ON CONFLICT (id, type, account_id) DO UPDATE SET
            sequence = excluded.sequence,
            tombstone_received_at = excluded.tombstone_received_at,
            photo_ids = excluded.photo_ids,
            payload = excluded.payload
    ), written_commit AS (
        INSERT INTO commits (account_id, sequence, token) VALUES (:account_id, :sequence, :token)
    )
    UPDATE accounts SET last_sequence = :sequence, last_commit_token = :token
    WHERE id = :account_id
""")

SELECT_PAGE = (
    select(RecordRow.sequence, RecordRow.payload)
    .where(
        HAS_SEQUENCE,
        RecordRow.account_id == bindparam("account_id"),
        RecordRow.sequence > bindparam("after_sequence"),
        RecordRow.sequence <= bindparam("max_sequence"),
    )
    .order_by(RecordRow.sequence)
    .limit(MAX_PAGE_RECORDS + 1)
)

SELECT_COMMIT_TOKEN = select(Commit.token).where(
    Commit.account_id == bindparam("account_id"), Commit.sequence == bindparam("sequence")
)


@dataclass(frozen=True)
class Page:
    payloads: list[bytes]
    last_sequence: int
    has_more: bool


async def get_records(
    connection: AsyncConnection, account_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    """Return the stored version of each of `keys` that has one."""
    if not keys:
        return {}
    parameters = {"account_id": account_id, "keys": to_json(keys).decode()}
    payloads = await connection.scalars(SELECT_PAYLOADS, parameters)
    return {
        get_record_key(record): record for record in map(RECORD_ADAPTER.validate_json, payloads)
    }


async def write_commit(
    connection: AsyncConnection, account: AccountState, records: Sequence[SyncRecord]
) -> AccountState:
    """Give `records` the next sequences, in order, and return the account's new state.

    Requires the account lock, which makes commits visible in the order of their sequences.
    A commit without records still takes one sequence.
    """
    sequence = account.last_sequence + max(len(records), 1)
    token = secrets.token_hex(16)
    rows = [
        {
            "type": record.type,
            "id": record.id,
            "is_tombstone": record.data is None,
            "photo_ids": get_photo_ids(record),
        }
        for record in records
    ]
    await connection.execute(
        WRITE_COMMIT,
        {
            "account_id": account.id,
            "previous_sequence": account.last_sequence,
            "sequence": sequence,
            "token": token,
            "rows": to_json(rows).decode(),
            "payloads": "\n".join(record.model_dump_json() for record in records),
        },
    )
    return replace(account, last_sequence=sequence, last_commit_token=token)


def get_photo_ids(record: SyncRecord) -> list[str]:
    data = record.data.memory if isinstance(record.data, ConflictData) else record.data
    return [photo.id for photo in data.photos] if isinstance(data, MemoryData) else []


async def read_page(
    connection: AsyncConnection, account_id: UUID, *, after_sequence: int, max_sequence: int
) -> Page:
    """Return the first page of records in the range (`after_sequence`, `max_sequence`]."""
    payloads: list[bytes] = []
    if after_sequence < max_sequence:
        result = await connection.execute(
            SELECT_PAGE,
            {
                "account_id": account_id,
                "after_sequence": after_sequence,
                "max_sequence": max_sequence,
            },
        )
        byte_count = 0
        last_sequence = after_sequence
        for sequence, payload in result.all():
            encoded_payload = payload.encode()
            byte_count += len(encoded_payload)
            if len(payloads) == MAX_PAGE_RECORDS or byte_count > MAX_PAGE_BYTES:
                return Page(payloads, last_sequence, has_more=True)
            payloads.append(encoded_payload)
            last_sequence = sequence
    return Page(payloads, max_sequence, has_more=False)


async def get_commit_token(
    connection: AsyncConnection, account_id: UUID, sequence: int
) -> str | None:
    parameters = {"account_id": account_id, "sequence": sequence}
    return await connection.scalar(SELECT_COMMIT_TOKEN, parameters)


async def purge_expired_tombstones(
    connection: AsyncConnection, account_id: UUID, *, cutoff: datetime
) -> None:
    """Delete tombstones received before `cutoff` and raise the account's `max_purged_sequence`."""
    purged = (
        delete(RecordRow)
        .where(
            HAS_SEQUENCE,
            RecordRow.account_id == account_id,
            RecordRow.tombstone_received_at < cutoff,
        )
        .returning(RecordRow.sequence)
        .cte()
    )
    max_sequence = select(func.max(purged.c.sequence)).scalar_subquery()
    await connection.execute(
        update(Account)
        .where(Account.id == account_id, Account.max_purged_sequence < max_sequence)
        .values(max_purged_sequence=max_sequence)
    )
