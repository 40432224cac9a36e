from fastapi import APIRouter, Response

from volvelle_server.apps.accounts.dependencies import UncheckedClaimsDependency
from volvelle_server.apps.sync.schemas import (
    MAX_PAGE_BYTES,
    PROTOCOL_VERSION,
    SyncRequest,
    SyncResponse,
)
from volvelle_server.apps.sync.service import exchange_changes
from volvelle_server.config.dependencies import DatabaseDependency
from volvelle_server.config.errors import ApiError, ErrorCode, describe_errors

router = APIRouter(tags=["sync"], max_body_size=MAX_PAGE_BYTES)


@router.post(
    "/sync",
    response_model=SyncResponse,
    responses=describe_errors(
        ErrorCode.UNSUPPORTED_PROTOCOL_VERSION,
        ErrorCode.UNAUTHORIZED,
        ErrorCode.HISTORY_DIVERGED,
        ErrorCode.CURSOR_EXPIRED,
        ErrorCode.INVALID_REQUEST,
        max_body_size=MAX_PAGE_BYTES,
    ),
)
async def sync_records(
    body: SyncRequest, claims: UncheckedClaimsDependency, database: DatabaseDependency
) -> Response:
    """Merge the client's changes and return the next page of the account's changes.

    A request that gets a 4xx response stores nothing. Repeating a request is safe.
    """
    if body.protocol_version != PROTOCOL_VERSION:
        raise ApiError(ErrorCode.UNSUPPORTED_PROTOCOL_VERSION)
    content = await exchange_changes(
        database, claims, encoded_cursor=body.cursor, changes=body.changes
    )
    return Response(content, media_type="application/json")
