"""Looks up, writes and purges records. Each function runs at most one statement."""

import secrets
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Account
from volvelle_server.apps.accounts.service import AccountState
from volvelle_server.apps.live_updates.service import CHANNEL, AccountEvent, encode_event
from volvelle_server.apps.sync.merge import RecordKey, get_record_key
from volvelle_server.apps.sync.models import HAS_SEQUENCE, RecordRow
from volvelle_server.apps.sync.schemas import (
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
            string_to_table(convert_from(:payloads, 'UTF8'), chr(10))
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
    RETURNING pg_notify(:channel, :notice)
""")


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
    connection: AsyncConnection,
    account: AccountState,
    records: Sequence[SyncRecord],
    event: AccountEvent,
) -> AccountState:
    """Give `records` the next sequences, publish `event`, and return the account's new state.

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
            "payloads": b"\n".join(map(to_json, records)),
            "channel": CHANNEL,
            "notice": encode_event(account.id, event),
        },
    )
    return replace(account, last_sequence=sequence, last_commit_token=token)


def get_photo_ids(record: SyncRecord) -> list[str]:
    if record.type == "memory" and record.data:
        return [photo.id for photo in record.data.photos]
    if record.type == "conflict" and record.data:
        return [photo.id for photo in record.data.memory.photos]
    return []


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
