"""Fixed-window rate limits, stored in PostgreSQL so that all instances share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import ip_network

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from volvelle_server.apps.accounts.hashing import compute_keyed_hash
from volvelle_server.apps.accounts.models import RateLimitCounter
from volvelle_server.config.errors import ApiError, ErrorCode
from volvelle_server.config.settings import Settings

MAX_FAILURES_PER_ADDRESS_PER_DAY = 10


@dataclass(frozen=True)
class RateLimit:
    key_hash: str
    max_event_count: int
    window: timedelta


def build_failure_limit(settings: Settings, email: str) -> RateLimit:
    key_hash = compute_keyed_hash(settings, "failures", email)
    return RateLimit(key_hash, MAX_FAILURES_PER_ADDRESS_PER_DAY, timedelta(days=1))


def build_ip_limit(settings: Settings, client_host: str) -> RateLimit:
    key_hash = compute_keyed_hash(settings, "requests", get_client_network(client_host))
    return RateLimit(key_hash, settings.sign_in_requests_per_ip_per_hour, timedelta(hours=1))


def get_client_network(client_host: str) -> str:
    """Return the /64 network of an IPv6 host, since one subscriber controls all of it."""
    try:
        network = ip_network(client_host.removeprefix("::ffff:"))
    except ValueError:
        return client_host
    return str(network.supernet(new_prefix=64) if network.version == 6 else network)


def build_rate_limit_error(retry_at: datetime) -> ApiError:
    seconds = math.ceil((retry_at - datetime.now(UTC)).total_seconds())
    return ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=max(seconds, 1))


async def check_rate_limit(connection: AsyncConnection, limit: RateLimit) -> None:
    """Raise `rate_limited` if the current window has no events left."""
    retry_at = await connection.scalar(
        select(RateLimitCounter.expires_at).where(
            RateLimitCounter.key_hash == limit.key_hash,
            RateLimitCounter.event_count >= limit.max_event_count,
            RateLimitCounter.expires_at > datetime.now(UTC),
        )
    )
    if retry_at is not None:
        raise build_rate_limit_error(retry_at)


async def count_event(connection: AsyncConnection, limit: RateLimit) -> None:
    """Add an event to the current window, and raise `rate_limited` if it exceeds the limit."""
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    result = await connection.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.key_hash, event_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "event_count": case((is_expired, 1), else_=RateLimitCounter.event_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
    )
    event_count, expires_at = result.one()
    if event_count > limit.max_event_count:
        raise build_rate_limit_error(expires_at)
