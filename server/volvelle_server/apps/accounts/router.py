from fastapi import APIRouter, BackgroundTasks, Depends, status

from volvelle_server.apps.accounts.dependencies import ClaimsDependency, limit_requests_by_ip
from volvelle_server.apps.accounts.mail import send_code
from volvelle_server.apps.accounts.schemas import (
    CodeRequest,
    CodeResponse,
    SessionResponse,
    VerificationRequest,
)
from volvelle_server.apps.accounts.service import erase_account
from volvelle_server.apps.accounts.sessions import extend_session, revoke_session
from volvelle_server.apps.accounts.sign_in import (
    CODE_LIFETIME,
    RESEND_INTERVAL,
    issue_code,
    redeem_code,
)
from volvelle_server.apps.media.dependencies import StorageDependency
from volvelle_server.config.dependencies import DatabaseDependency, SettingsDependency
from volvelle_server.config.errors import ErrorCode, describe_errors

MAX_BODY_BYTES = 4096

router = APIRouter(tags=["accounts"], max_body_size=MAX_BODY_BYTES)


@router.post(
    "/auth/request",
    status_code=status.HTTP_202_ACCEPTED,
    dependencies=[Depends(limit_requests_by_ip)],
    responses=describe_errors(
        ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED, max_body_size=MAX_BODY_BYTES
    ),
)
async def request_code(
    body: CodeRequest,
    background_tasks: BackgroundTasks,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> CodeResponse:
    """Mail a six-digit sign-in code. The response is the same for every address."""
    code = await issue_code(database, settings, body.email)
    if code is not None:
        background_tasks.add_task(send_code, settings, recipient=body.email, code=code)
    return CodeResponse(
        expires_in_seconds=CODE_LIFETIME.seconds, resend_after_seconds=RESEND_INTERVAL.seconds
    )


@router.post(
    "/auth/verify",
    dependencies=[Depends(limit_requests_by_ip)],
    responses=describe_errors(
        ErrorCode.INVALID_CODE,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        max_body_size=MAX_BODY_BYTES,
    ),
)
async def verify_code(
    body: VerificationRequest, database: DatabaseDependency, settings: SettingsDependency
) -> SessionResponse:
    """Exchange a mailed code for a session token. The first sign-in creates the account."""
    return await redeem_code(database, settings, email=body.email, code=body.code)


@router.post("/auth/renew", responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def renew_token(
    claims: ClaimsDependency, database: DatabaseDependency, settings: SettingsDependency
) -> SessionResponse:
    """Return a token with a later expiry for the current session."""
    return await extend_session(database, settings, claims)


@router.post(
    "/auth/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def sign_out(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    """Revoke the current session and close its WebSockets."""
    await revoke_session(database, claims)


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def delete_account(
    claims: ClaimsDependency, database: DatabaseDependency, storage: StorageDependency
) -> None:
    """Delete the account with all of its sessions, records and photos."""
    await erase_account(database, storage, claims.account_id)
