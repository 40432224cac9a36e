"""The `data` of each record type. Length limits count code points."""

import datetime
import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field

from volvelle_server.config.schemas import Schema

MAX_SAFE_INTEGER = 2**53 - 1
SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


def sanitize_text(value: object) -> object:
    """Drop NUL and replace lone surrogates with U+FFFD; PostgreSQL can store neither."""
    if not isinstance(value, str):
        return value
    text = value.replace("\0", "")
    try:
        # Encoding is an order of magnitude faster than searching with the pattern.
        text.encode()
    except UnicodeEncodeError:
        return SURROGATE_PATTERN.sub("\ufffd", text)
    return text


def check_calendar_date(value: str) -> str:
    datetime.date.fromisoformat(value)
    return value


SANITIZED = BeforeValidator(sanitize_text)

RecordId = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[^\x00]*$")]
Milliseconds = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
CalendarDate = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(check_calendar_date)
]
PixelCount = Annotated[int, Field(ge=1, le=MAX_SAFE_INTEGER)]
Url = Annotated[str, Field(max_length=2000), SANITIZED]
UuidString = Annotated[str, Field(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")]


class StoredSchema(Schema):
    """Rejects unknown keys, because dropping them would silently lose a newer app's data."""

    model_config = ConfigDict(extra="forbid", validate_by_name=False)


class PhotoData(StoredSchema):
    id: UuidString
    width: PixelCount
    height: PixelCount
    sha256: str = Field(pattern=r"^[0-9a-fA-F]{64}$")


class MemoryData(StoredSchema):
    date: CalendarDate
    title: Annotated[str, Field(max_length=120), SANITIZED]
    note: Annotated[str, Field(max_length=10_000), SANITIZED]
    category_id: RecordId | None
    kind: Literal["personal", "event"]
    source_event_id: RecordId | None
    song_id: RecordId | None
    place_id: RecordId | None
    is_muted: bool
    continuation_of_id: RecordId | None = Field(
        description="The memory that this overflow part of an imported entry continues."
    )
    created_at: Milliseconds
    photos: list[PhotoData] = Field(max_length=10)


class CategoryData(StoredSchema):
    name: Annotated[str, Field(min_length=1, max_length=30), SANITIZED]
    colour: str = Field(pattern=r"^#[0-9a-fA-F]{6}$")
    built_in: bool
    enabled: bool


class PlaceData(StoredSchema):
    name: Annotated[str, Field(min_length=1, max_length=120), SANITIZED]
    region: Annotated[str, Field(max_length=200), SANITIZED]
    lat: float = Field(ge=-90, le=90, allow_inf_nan=False)
    lng: float = Field(ge=-180, le=180, allow_inf_nan=False)
    favourite: bool
    source: Literal["city", "custom", "current"]


class SongData(StoredSchema):
    title: Annotated[str, Field(min_length=1, max_length=200), SANITIZED]
    artist: Annotated[str, Field(max_length=200), SANITIZED]
    artwork_url: Url | None
    url: Url | None
    favourite: bool


class ConflictData(StoredSchema):
    memory_id: RecordId
    memory: MemoryData
