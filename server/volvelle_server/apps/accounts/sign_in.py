"""Issues and verifies emailed sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.hashing import compute_keyed_hash
from volvelle_server.apps.accounts.models import Account, SignInCode
from volvelle_server.apps.accounts.rate_limits import (
    build_failure_limit,
    build_rate_limit_error,
    check_rate_limit,
    count_event,
)
from volvelle_server.apps.accounts.schemas import CODE_LENGTH, SessionResponse
from volvelle_server.apps.accounts.sessions import create_session
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError, ErrorCode
from volvelle_server.config.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS_PER_CODE = 5


async def issue_code(database: Database, settings: Settings, email: str) -> str | None:
    """Replace the code of `email`. Return it, or None if the address may not sign in.

    A refused address gets a code that is never sent, so its responses and rate limits are
    the same as those of any other address.
    """
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    now = datetime.now(UTC)
    values = {
        "code_hash": compute_keyed_hash(settings, "code", email, code),
        "issued_at": now,
        "attempt_count": 0,
    }
    async with database.begin_transaction() as connection:
        await check_rate_limit(connection, build_failure_limit(settings, email))
        stored_email = await connection.scalar(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(
                index_elements=[SignInCode.email],
                set_=values,
                where=SignInCode.issued_at <= now - RESEND_INTERVAL,
            )
            .returning(SignInCode.email)
        )
        if stored_email is None:
            issued_at = await connection.execute(
                select(SignInCode.issued_at).where(SignInCode.email == email)
            )
            raise build_rate_limit_error(issued_at.scalar_one() + RESEND_INTERVAL)
        return code if await can_sign_in(connection, settings, email) else None


async def redeem_code(
    database: Database, settings: Settings, *, email: str, code: str
) -> SessionResponse:
    """Exchange `code` for a session, creating the account at its first sign-in."""
    failure_limit = build_failure_limit(settings, email)
    has_email = SignInCode.email == email
    async with database.begin_transaction() as connection:
        # The row lock serializes concurrent attempts, so none of them escapes the counters.
        result = await connection.execute(select(SignInCode).where(has_email).with_for_update())
        stored = result.one_or_none()
        await check_rate_limit(connection, failure_limit)
        if stored is None:
            raise ApiError(ErrorCode.INVALID_CODE)
        is_expired = stored.issued_at + CODE_LIFETIME <= datetime.now(UTC)
        if is_expired or stored.attempt_count >= MAX_ATTEMPTS_PER_CODE:
            raise ApiError(ErrorCode.CODE_EXPIRED)

        code_hash = compute_keyed_hash(settings, "code", email, code)
        is_match = hmac.compare_digest(stored.code_hash, code_hash)
        if is_match and await can_sign_in(connection, settings, email):
            await connection.execute(delete(SignInCode).where(has_email))
            account_id = await get_or_create_account(connection, email)
            return await create_session(connection, settings, account_id)

        await connection.execute(
            update(SignInCode).where(has_email).values(attempt_count=stored.attempt_count + 1)
        )
        await count_event(connection, failure_limit)
    # Raised after the commit: a rollback would undo the failure counts.
    raise ApiError(ErrorCode.INVALID_CODE)


async def can_sign_in(connection: AsyncConnection, settings: Settings, email: str) -> bool:
    if settings.sign_up_allowlist is None or email in settings.sign_up_allowlist:
        return True
    return bool(await connection.scalar(select(exists().where(Account.email == email))))


async def get_or_create_account(connection: AsyncConnection, email: str) -> UUID:
    result = await connection.execute(
        insert(Account)
        .values(id=uuid4(), email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return result.scalar_one()
