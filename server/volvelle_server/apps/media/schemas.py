from pydantic import Field

from volvelle_server.config.schemas import Schema


class PhotoResponse(Schema):
    sha256: str = Field(description="The SHA-256 of the stored bytes, in lower-case hex.")
    byte_count: int
