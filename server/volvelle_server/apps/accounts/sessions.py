"""Issues, checks and revokes session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.models import Session
from volvelle_server.apps.accounts.schemas import SessionResponse
from volvelle_server.apps.live_updates.service import AccountEvent, publish_event
from volvelle_server.config.database import Database
from volvelle_server.config.errors import ApiError, ErrorCode
from volvelle_server.config.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)

SELECT_SESSION_ACCOUNT_ID = select(Session.account_id).where(Session.id == bindparam("session_id"))


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, claims: TokenClaims) -> SessionResponse:
    expiry_seconds = int(claims.expires_at.timestamp())
    payload = {"sub": str(claims.account_id), "sid": str(claims.session_id), "exp": expiry_seconds}
    token = jwt.encode(payload, load_signing_key(settings.jwt_secret), TOKEN_ALGORITHM)
    return SessionResponse(
        token=token, account_id=claims.account_id, expires_at=expiry_seconds * 1000
    )


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Return the claims of a correctly signed, unexpired `token`, or raise `unauthorized`."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings.jwt_secret),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED) from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)


async def check_session(database: Database, claims: TokenClaims) -> None:
    """Raise `unauthorized` if the session that `claims` names has been revoked."""
    async with database.connect_autocommit() as connection:
        parameters = {"session_id": claims.session_id}
        account_id = await connection.scalar(SELECT_SESSION_ACCOUNT_ID, parameters)
    if account_id != claims.account_id:
        raise ApiError(ErrorCode.UNAUTHORIZED)


async def create_session(
    connection: AsyncConnection, settings: Settings, account_id: UUID
) -> SessionResponse:
    claims = TokenClaims(account_id, uuid4(), datetime.now(UTC) + TOKEN_LIFETIME)
    await connection.execute(
        insert(Session).values(
            id=claims.session_id, account_id=account_id, expires_at=claims.expires_at
        )
    )
    return encode_token(settings, claims)


async def extend_session(
    database: Database, settings: Settings, claims: TokenClaims
) -> SessionResponse:
    """Return a new token for the same session. Earlier tokens stay valid until their expiry."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    async with database.connect_autocommit() as connection:
        await connection.execute(
            update(Session).where(Session.id == claims.session_id).values(expires_at=expires_at)
        )
    return encode_token(settings, TokenClaims(claims.account_id, claims.session_id, expires_at))


async def revoke_session(database: Database, claims: TokenClaims) -> None:
    async with database.begin_transaction() as connection:
        await connection.execute(delete(Session).where(Session.id == claims.session_id))
        await publish_event(connection, claims.account_id, AccountEvent.SESSIONS_CHANGED)
