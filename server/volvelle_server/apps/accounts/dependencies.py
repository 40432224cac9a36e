from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from volvelle_server.apps.accounts.rate_limits import build_ip_limit, count_event
from volvelle_server.apps.accounts.sessions import TokenClaims, check_session, decode_token
from volvelle_server.config.dependencies import DatabaseDependency, SettingsDependency
from volvelle_server.config.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def decode_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
) -> TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return decode_token(settings, credentials.credentials)


# The session can be revoked. A route with this dependency must check that it exists.
UncheckedClaimsDependency = Annotated[TokenClaims, Depends(decode_bearer_token)]


async def authenticate_request(
    claims: UncheckedClaimsDependency, database: DatabaseDependency
) -> TokenClaims:
    await check_session(database, claims)
    return claims


async def limit_requests_by_ip(
    request: Request, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    limit = build_ip_limit(settings, request.client.host if request.client else "")
    async with database.connect_autocommit() as connection:
        await count_event(connection, limit)


ClaimsDependency = Annotated[TokenClaims, Depends(authenticate_request)]
