"""Relays account events between instances with PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum
from uuid import UUID

import psycopg
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.config.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "account_events"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 60

NOTIFY_EVENT = select(func.pg_notify(CHANNEL, bindparam("payload")))


class AccountEvent(StrEnum):
    RECORDS_CHANGED = "recordsChanged"
    MEDIA_CHANGED = "mediaChanged"
    SESSIONS_CHANGED = "sessionsChanged"


def encode_event(account_id: UUID, event: AccountEvent) -> str:
    return f"{account_id} {event}"


async def publish_event(connection: AsyncConnection, account_id: UUID, event: AccountEvent) -> None:
    """Deliver `event` to every instance when the transaction of `connection` commits."""
    await connection.execute(NOTIFY_EVENT, {"payload": encode_event(account_id, event)})


class Subscription:
    """The events pending for one WebSocket. Repeats coalesce, so a slow reader uses no memory."""

    def __init__(self) -> None:
        self._pending_events: set[AccountEvent] = set()
        self._has_events = asyncio.Event()

    def add_events(self, *events: AccountEvent) -> None:
        self._pending_events.update(events)
        self._has_events.set()

    async def wait_for_events(self) -> set[AccountEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._pending_events = self._pending_events, set()
        return events


class NoticeRelay:
    """Passes the events of one LISTEN connection to this instance's subscriptions."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_account: dict[str, set[Subscription]] = {}
        self._has_attempted_connection = asyncio.Event()

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_account.setdefault(str(account_id), set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_account[str(account_id)]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        """Listen in a background task for the duration of the block."""
        task = asyncio.create_task(self._listen_with_retries())
        try:
            await self._has_attempted_connection.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            self._has_attempted_connection.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._has_attempted_connection.set()
            # Any event may have been missed while the connection was down.
            for subscriptions in self._subscriptions_by_account.values():
                for subscription in subscriptions:
                    subscription.add_events(*AccountEvent)
            async for notification in connection.notifies():
                account_id, event = notification.payload.split()
                for subscription in self._subscriptions_by_account.get(account_id, ()):
                    subscription.add_events(AccountEvent(event))
