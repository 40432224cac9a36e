from enum import IntEnum

from volvelle_server.config.schemas import Schema


class AuthenticationMessage(Schema):
    """The client's first message. A token in the URL would be written to proxy logs."""

    token: str


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408
