"""The bodies of POST /sync."""

from dataclasses import dataclass
from typing import Annotated, Literal, Self

from pydantic import (
    BaseModel,
    Field,
    TypeAdapter,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)
from pydantic_core import PydanticCustomError
from typing_extensions import TypeAliasType

from volvelle_server.apps.sync.entities import (
    CategoryData,
    ConflictData,
    MemoryData,
    Milliseconds,
    PlaceData,
    RecordId,
    SongData,
    StoredSchema,
)
from volvelle_server.config.errors import summarize_validation_errors
from volvelle_server.config.schemas import Schema

PROTOCOL_VERSION = 1
MAX_PAGE_RECORDS = 500
MAX_PAGE_BYTES = 4 * 1024**2

ChangeId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[^\x00]*$")]
Status = Literal["accepted", "superseded", "rejected"]


class BaseRecord(StoredSchema):
    type: str
    id: RecordId
    updated_at: Milliseconds
    change_id: ChangeId
    ancestor_ids: list[ChangeId] = Field(max_length=20)
    deleted_at: Milliseconds | None = Field(description="Set in a tombstone, whose `data` is null.")
    data: BaseModel | None

    @model_validator(mode="after")
    def check_tombstone_has_no_data(self) -> Self:
        if (self.deleted_at is None) == (self.data is None):
            raise PydanticCustomError(
                "tombstone_mismatch", "Exactly one of deletedAt and data must be null."
            )
        return self


class MemoryRecord(BaseRecord):
    type: Literal["memory"]
    data: MemoryData | None


class CategoryRecord(BaseRecord):
    type: Literal["category"]
    data: CategoryData | None


class PlaceRecord(BaseRecord):
    type: Literal["place"]
    data: PlaceData | None


class SongRecord(BaseRecord):
    type: Literal["song"]
    data: SongData | None


class ConflictRecord(BaseRecord):
    """A version of a memory that lost a merge. Its `id` is that version's `changeId`."""

    type: Literal["conflict"]
    data: ConflictData | None


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        MemoryRecord | CategoryRecord | PlaceRecord | SongRecord | ConflictRecord,
        Field(discriminator="type"),
    ],
)
RECORD_ADAPTER: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


@dataclass(frozen=True)
class InvalidRecord:
    """An element of `changes` that failed validation, with the keys that identify it."""

    type: str
    id: str
    change_id: str
    reason: str


def capture_invalid_record(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return an `InvalidRecord` instead of failing the request, so other records still sync."""
    try:
        return validate(value)
    except ValidationError as error:
        fields = value if isinstance(value, dict) else {}
        record_type, record_id, change_id = (
            field if isinstance(field := fields.get(key), str) else ""
            for key in ("type", "id", "changeId")
        )
        reason = summarize_validation_errors(error.errors(include_input=False, include_url=False))
        return InvalidRecord(record_type, record_id, change_id, reason)


class SyncRequest(Schema):
    protocol_version: int = Field(description=f"The current version is {PROTOCOL_VERSION}.")
    cursor: str | None = Field(
        max_length=1000, description="The last cursor received, or null for a full download."
    )
    changes: list[Annotated[SyncRecord, WrapValidator(capture_invalid_record)]] = Field(
        max_length=MAX_PAGE_RECORDS
    )


class SyncResult(Schema):
    type: str
    id: str
    change_id: str
    status: Status = Field(
        description="`accepted`: the change is stored, by this request or an earlier one. "
        "`superseded`: the stored version is newer. `rejected`: the record is invalid."
    )
    current_record: SyncRecord | None = Field(
        default=None, description="The stored version. Set with `superseded`."
    )
    conflict_record: ConflictRecord | None = Field(
        default=None,
        description="The losing version of a memory: this change if `superseded`, or the "
        "version that it replaced if `accepted`.",
    )
    reason: str | None = Field(
        default=None, description="The invalid field and the kind of error. Set with `rejected`."
    )


class SyncResponse(Schema):
    results: list[SyncResult] = Field(description="One for each change, in the request's order.")
    changes: list[SyncRecord] = Field(description="Records after the request's cursor, in order.")
    cursor: str
    has_more: bool
