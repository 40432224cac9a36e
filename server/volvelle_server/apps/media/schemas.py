from pydantic import Field

from volvelle_server.apps.sync.entities import UuidString
from volvelle_server.config.schemas import Schema

MAX_LOOKUP_PHOTO_IDS = 500


class PhotoResponse(Schema):
    sha256: str = Field(description="The SHA-256 of the stored bytes, in lower-case hex.")
    byte_count: int


class MissingPhotosRequest(Schema):
    photo_ids: list[UuidString] = Field(max_length=MAX_LOOKUP_PHOTO_IDS)


class MissingPhotosResponse(Schema):
    missing_photo_ids: list[str] = Field(description="In the order and letter case of `photoIds`.")
