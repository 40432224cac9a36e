"""Last-writer-wins merging that keeps losing memories as conflicts. No I/O."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from volvelle_server.apps.sync.entities import ConflictData
from volvelle_server.apps.sync.schemas import (
    ConflictRecord,
    InvalidRecord,
    MemoryRecord,
    Status,
    SyncRecord,
)

RecordKey = tuple[str, str]


@dataclass(slots=True)
class MergeOutcome:
    change: SyncRecord | InvalidRecord
    status: Status
    current_record: SyncRecord | None = None
    conflict_record: SyncRecord | None = None


def get_record_key(record: SyncRecord) -> RecordKey:
    return record.type, record.id


def merge_changes(
    changes: Sequence[SyncRecord | InvalidRecord], stored_records: Mapping[RecordKey, SyncRecord]
) -> tuple[list[MergeOutcome], dict[RecordKey, SyncRecord]]:
    """Return an outcome for each change, and the winning versions that must be written."""
    outcomes = []
    winners: dict[RecordKey, SyncRecord] = {}
    for change in changes:
        if isinstance(change, InvalidRecord):
            outcomes.append(MergeOutcome(change, "rejected"))
            continue

        key = get_record_key(change)
        current = winners.get(key) or stored_records.get(key)
        if current is None:
            winners[key] = change
            outcomes.append(MergeOutcome(change, "accepted"))
        elif current.change_id == change.change_id:
            outcomes.append(MergeOutcome(change, "accepted"))
        elif (change.updated_at, change.change_id) > (current.updated_at, current.change_id):
            winners[key] = change
            conflict = build_conflict(loser=current, winner=change)
            outcomes.append(MergeOutcome(change, "accepted", conflict_record=conflict))
        else:
            conflict = build_conflict(loser=change, winner=current)
            if conflict is not None:
                # Written again, so that its sequence follows the conflict's.
                winners[key] = current
            outcomes.append(MergeOutcome(change, "superseded", current, conflict))
    return outcomes, winners


def build_conflict(*, loser: SyncRecord, winner: SyncRecord) -> ConflictRecord | None:
    """Return a conflict if `loser` is a live memory with content that `winner` would destroy.

    The conflict is a function of `loser` alone, so a retry produces the same record.
    """
    if not isinstance(loser, MemoryRecord) or loser.data is None:
        return None
    if loser.change_id in winner.ancestor_ids or has_same_content(loser, winner):
        return None
    return ConflictRecord.model_construct(
        type="conflict",
        id=loser.change_id,
        updated_at=loser.updated_at,
        change_id=loser.change_id,
        ancestor_ids=[],
        deleted_at=None,
        data=ConflictData.model_construct(memory_id=loser.id, memory=loser.data),
    )


def has_same_content(first: SyncRecord, second: SyncRecord) -> bool:
    """Compare all data but `createdAt`, which differs when two phones add one world event."""
    if first.data is None or second.data is None:
        return False
    ignored_fields = {"created_at"}
    return first.data.model_dump(exclude=ignored_fields) == second.data.model_dump(
        exclude=ignored_fields
    )
