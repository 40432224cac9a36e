"""One sync exchange, in one transaction."""

import json
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.service import AccountState
from volvelle_server.apps.accounts.sessions import TokenClaims
from volvelle_server.apps.live_updates.service import AccountEvent
from volvelle_server.apps.sync.cursor import Cursor, build_cursor, decode_cursor, encode_cursor
from volvelle_server.apps.sync.history import (
    Page,
    lock_account_at_cursor,
    read_page,
    read_page_at_cursor,
)
from volvelle_server.apps.sync.merge import (
    MergeOutcome,
    RecordKey,
    get_record_key,
    merge_changes,
)
from volvelle_server.apps.sync.repository import get_records, write_commit
from volvelle_server.apps.sync.schemas import InvalidRecord, SyncRecord
from volvelle_server.config.database import Database


async def exchange_changes(
    database: Database,
    claims: TokenClaims,
    *,
    encoded_cursor: str | None,
    changes: Sequence[SyncRecord | InvalidRecord],
) -> bytes:
    """Merge `changes`, read the next page, and return a `SyncResponse` as JSON."""
    cursor = None if encoded_cursor is None else decode_cursor(encoded_cursor)
    if not changes:
        async with database.connect_autocommit() as connection:
            account, cursor, page = await read_page_at_cursor(connection, claims, cursor)
        return serialize_response([], page, advance_cursor(cursor, account, page))

    async with database.begin_transaction() as connection:
        account, cursor = await lock_account_at_cursor(connection, claims, cursor)

        keys = {get_record_key(item) for item in changes if not isinstance(item, InvalidRecord)}
        outcomes, winners = merge_changes(changes, await get_records(connection, account.id, keys))
        conflicts = await select_new_conflicts(connection, account, outcomes, winners)

        # Winners come last and outside the page: the client sent them or has them in `results`.
        max_page_sequence = account.last_sequence + len(conflicts)
        if winners:
            records = [*conflicts, *winners.values()]
            account = await write_commit(connection, account, records, AccountEvent.RECORDS_CHANGED)
        page = await read_page(
            connection,
            account.id,
            after_sequence=cursor.last_read_sequence,
            max_sequence=max_page_sequence,
        )
    return serialize_response(outcomes, page, advance_cursor(cursor, account, page))


def advance_cursor(cursor: Cursor, account: AccountState, page: Page) -> Cursor:
    return build_cursor(
        account,
        last_read_sequence=page.last_sequence if page.has_more else account.last_sequence,
        download_start_sequence=cursor.download_start_sequence,
    )


async def select_new_conflicts(
    connection: AsyncConnection,
    account: AccountState,
    outcomes: Sequence[MergeOutcome],
    winners: dict[RecordKey, SyncRecord],
) -> list[SyncRecord]:
    """Return the conflicts of `outcomes` that have no record yet.

    An existing record replaces the outcome's, so a retry cannot revive a discarded conflict.
    """
    conflicts = {
        get_record_key(outcome.conflict_record): outcome.conflict_record
        for outcome in outcomes
        if outcome.conflict_record is not None
    }
    existing_records = await get_records(connection, account.id, list(conflicts)) | winners
    for outcome in outcomes:
        if outcome.conflict_record is not None:
            key = get_record_key(outcome.conflict_record)
            outcome.conflict_record = existing_records.get(key, outcome.conflict_record)
    return [conflict for key, conflict in conflicts.items() if key not in existing_records]


def serialize_response(outcomes: Sequence[MergeOutcome], page: Page, cursor: Cursor) -> bytes:
    """Splice the stored JSON of `page` into the response, without parsing it."""
    # `json.dumps` escapes the lone surrogates that the id of a rejected record can contain.
    results = json.dumps([build_result(outcome) for outcome in outcomes], separators=(",", ":"))
    return b'{"results":%b,"changes":[%b],"cursor":"%b","hasMore":%b}' % (
        results.encode(),
        b",".join(page.payloads),
        encode_cursor(cursor).encode(),
        b"true" if page.has_more else b"false",
    )


def build_result(outcome: MergeOutcome) -> dict[str, object]:
    change = outcome.change
    result: dict[str, object] = {
        "type": change.type,
        "id": change.id,
        "changeId": change.change_id,
        "status": outcome.status,
    }
    if isinstance(change, InvalidRecord):
        result["reason"] = change.reason
    if outcome.current_record is not None:
        result["currentRecord"] = outcome.current_record.model_dump()
    if outcome.conflict_record is not None:
        result["conflictRecord"] = outcome.conflict_record.model_dump()
    return result
