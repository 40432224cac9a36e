"""Error codes, their HTTP statuses, and the handlers that turn exceptions into responses."""

import logging
from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.requests import ClientDisconnect

from volvelle_server.config.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    UNSUPPORTED_PROTOCOL_VERSION = auto()
    UNAUTHORIZED = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    QUOTA_EXCEEDED = auto()
    PHOTO_NOT_FOUND = auto()
    HISTORY_DIVERGED = auto()
    CURSOR_EXPIRED = auto()
    PHOTO_MISMATCH = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    UNAVAILABLE = auto()


STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.UNSUPPORTED_PROTOCOL_VERSION: (400, "The server does not support protocolVersion."),
    ErrorCode.UNAUTHORIZED: (401, "The bearer token is missing, invalid, expired or revoked."),
    ErrorCode.INVALID_CODE: (401, "The code does not match the last one sent to this address."),
    ErrorCode.CODE_EXPIRED: (401, "The code has expired or has no attempts left."),
    ErrorCode.QUOTA_EXCEEDED: (403, "The photo would exceed the account's storage quota."),
    ErrorCode.PHOTO_NOT_FOUND: (404, "This account has not uploaded photoId."),
    ErrorCode.HISTORY_DIVERGED: (409, "The cursor is not part of this account's history."),
    ErrorCode.CURSOR_EXPIRED: (409, "Tombstones after the cursor were purged; use `cursor`."),
    ErrorCode.PHOTO_MISMATCH: (409, "photoId is already stored with different bytes."),
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: (415, "The file is not a JPEG image."),
    ErrorCode.INVALID_REQUEST: (422, "The request does not match the schema."),
    ErrorCode.RATE_LIMITED: (429, "Too many requests; retry after `retryAfterSeconds`."),
    ErrorCode.UNAVAILABLE: (503, "The database or the media directory is unavailable."),
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="For developers. It never repeats the request's values.")
    cursor: str | None = Field(default=None, description="Set with `cursor_expired`.")
    retry_after_seconds: int | None = Field(default=None, description="Set with `rate_limited`.")


class ApiError(Exception):
    """A failure that the client can act on; the handler sends `body` with `status_code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        cursor: str | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(code)
        self.status_code, default_message = STATUS_AND_MESSAGE_BY_CODE[code]
        self.body = ErrorResponse(
            code=code,
            message=message or default_message,
            cursor=cursor,
            retry_after_seconds=retry_after_seconds,
        )


def describe_errors(
    *codes: ErrorCode, max_body_size: int | None = None
) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    lines_by_status: dict[int, list[str]] = {}
    for code in (*codes, ErrorCode.UNAVAILABLE):
        status_code, message = STATUS_AND_MESSAGE_BY_CODE[code]
        lines_by_status.setdefault(status_code, []).append(f"`{code}`: {message}")
    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
    if max_body_size is not None:
        responses[413] = {"description": f"The body exceeds {max_body_size} bytes."}
    return responses


def summarize_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid field and the kind of error, without the input value."""
    location = ".".join(str(part) for part in errors[0]["loc"]) or "value"
    return f"{location}: {errors[0]['type']}"


def build_error_response(error: ApiError) -> Response:
    headers = {}
    if error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.body.code is ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    content = error.body.model_dump_json(exclude_none=True)
    return Response(content, error.status_code, headers, media_type="application/json")


def register_error_handlers(application: FastAPI) -> None:
    @application.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @application.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        message = summarize_validation_errors(error.errors())
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    # FastAPI and Starlette raise a 400 for a body that they cannot parse.
    @application.exception_handler(status.HTTP_400_BAD_REQUEST)
    @application.exception_handler(ClientDisconnect)
    async def handle_unreadable_body(_request: Request, _error: Exception) -> Response:
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "body: unreadable"))

    @application.exception_handler(OperationalError)
    @application.exception_handler(PoolTimeoutError)
    @application.exception_handler(OSError)
    async def handle_storage_error(_request: Request, error: Exception) -> Response:
        logger.error("Storage is unavailable: %s", error)
        return build_error_response(ApiError(ErrorCode.UNAVAILABLE))
