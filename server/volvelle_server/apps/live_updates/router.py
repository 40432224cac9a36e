import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from volvelle_server.apps.accounts.sessions import TokenClaims, check_session, decode_token
from volvelle_server.apps.live_updates.schemas import AuthenticationMessage, CloseCode
from volvelle_server.apps.live_updates.service import AccountEvent, NoticeRelay
from volvelle_server.config.database import Database
from volvelle_server.config.dependencies import DatabaseDependency, SettingsDependency
from volvelle_server.config.errors import ApiError

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


async def get_relay(websocket: WebSocket) -> NoticeRelay:
    relay: NoticeRelay = websocket.state.relay
    return relay


@router.websocket("/live")
async def stream_notices(
    websocket: WebSocket,
    relay: Annotated[NoticeRelay, Depends(get_relay)],
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> None:
    """Authenticate the first message, then send notices until either side closes."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_token(settings, await receive_token(websocket))
        except TimeoutError:
            await websocket.close(CloseCode.AUTHENTICATION_TIMEOUT)
            return
        except (ApiError, ValidationError):
            await websocket.close(CloseCode.UNAUTHORIZED)
            return

        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(serve_session(websocket, relay, database, claims))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender.cancel()


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def serve_session(
    websocket: WebSocket, relay: NoticeRelay, database: Database, claims: TokenClaims
) -> None:
    """Send notices, and close the socket when the token expires or the session is revoked."""
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout((claims.expires_at - datetime.now(UTC)).total_seconds()):
                await send_notices(websocket, relay, database, claims)
        except (ApiError, TimeoutError):
            await websocket.close(CloseCode.UNAUTHORIZED)
        except SQLAlchemyError:
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def send_notices(
    websocket: WebSocket, relay: NoticeRelay, database: Database, claims: TokenClaims
) -> None:
    # Subscribing first means that a revocation right after the check is not missed.
    with relay.subscribe(claims.account_id) as subscription:
        await check_session(database, claims)
        await websocket.send_json({"type": "ready"})
        while True:
            events = await subscription.wait_for_events()
            if AccountEvent.SESSIONS_CHANGED in events:
                await check_session(database, claims)
            for event in events - {AccountEvent.SESSIONS_CHANGED}:
                await websocket.send_json({"type": event})
