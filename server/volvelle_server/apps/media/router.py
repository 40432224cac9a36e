from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from volvelle_server.apps.accounts.dependencies import ClaimsDependency
from volvelle_server.apps.media.dependencies import StorageDependency
from volvelle_server.apps.media.schemas import (
    MissingPhotosRequest,
    MissingPhotosResponse,
    PhotoResponse,
)
from volvelle_server.apps.media.service import find_missing_ids, find_photo_path, store_photo
from volvelle_server.config.dependencies import DatabaseDependency, SettingsDependency
from volvelle_server.config.errors import ApiError, ErrorCode, describe_errors

MAX_BODY_BYTES = 16 * 1024**2
MAX_LOOKUP_BODY_BYTES = 32 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
PHOTO_HEADERS = {
    # The app stores the file itself; an HTTP cache would keep a copy after sign-out.
    "Cache-Control": "private, no-store",
    "X-Content-Type-Options": "nosniff",
}

PhotoId = Annotated[UUID, Path(alias="photoId")]

router = APIRouter(tags=["media"], max_body_size=MAX_BODY_BYTES)
# FastAPI parses a JSON body before authentication, so the lookup has a lower `max_body_size`.
lookup_router = APIRouter(tags=["media"], max_body_size=MAX_LOOKUP_BODY_BYTES)


@lookup_router.post(
    "/media/missing",
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED, ErrorCode.INVALID_REQUEST, max_body_size=MAX_LOOKUP_BODY_BYTES
    ),
)
async def find_missing_photos(
    body: MissingPhotosRequest,
    claims: ClaimsDependency,
    database: DatabaseDependency,
    storage: StorageDependency,
) -> MissingPhotosResponse:
    """Return the `photoIds` for which a download would give `photo_not_found`."""
    missing_ids = await find_missing_ids(
        database, storage, account_id=claims.account_id, photo_ids=body.photo_ids
    )
    return MissingPhotosResponse(missing_photo_ids=missing_ids)


@router.put(
    "/media/{photoId}",
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED,
        ErrorCode.QUOTA_EXCEEDED,
        ErrorCode.PHOTO_MISMATCH,
        ErrorCode.UNSUPPORTED_MEDIA_TYPE,
        ErrorCode.INVALID_REQUEST,
        max_body_size=MAX_BODY_BYTES,
    ),
    # With an `UploadFile` parameter, FastAPI would read the body before authentication.
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def upload_photo(
    photo_id: PhotoId,
    request: Request,
    claims: ClaimsDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    storage: StorageDependency,
) -> PhotoResponse:
    """Store a JPEG from the file part named `file`. Repeating an upload is safe."""
    return await store_photo(
        database,
        storage,
        account_id=claims.account_id,
        photo_id=photo_id,
        content=await read_file_part(request),
        quota_bytes=settings.media_quota_bytes,
    )


@router.get(
    "/media/{photoId}",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}},
        **describe_errors(
            ErrorCode.UNAUTHORIZED, ErrorCode.PHOTO_NOT_FOUND, ErrorCode.INVALID_REQUEST
        ),
    },
)
async def download_photo(
    photo_id: PhotoId,
    claims: ClaimsDependency,
    database: DatabaseDependency,
    storage: StorageDependency,
) -> FileResponse:
    """Return the bytes of a photo that this account uploaded."""
    path = await find_photo_path(database, storage, account_id=claims.account_id, photo_id=photo_id)
    return FileResponse(path, media_type="image/jpeg", headers=PHOTO_HEADERS)


async def read_file_part(request: Request) -> bytes:
    async with request.form(max_files=1, max_fields=0) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(ErrorCode.INVALID_REQUEST, "body.file: missing")
        return await file.read()
