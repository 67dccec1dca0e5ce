"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold while Redis is down."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.clock import get_current_time
from sayso.core.database import Base
from sayso.core.digests import compute_keyed_digest
from sayso.core.errors import RateLimitedError
from sayso.core.runtime import Runtime

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta


def enforce_rate_limit(runtime: Runtime, limit: RateLimit, key: object) -> None:
    """Count a hit for `key`, and raise RateLimitedError past `limit.max_hits`.

    The hit commits in its own transaction so that it counts when the request fails. Call this
    before opening the request's transaction.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key_digest=_hash_key(runtime, limit, key),
            hit_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_digest],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    with runtime.transaction() as session:
        hit_count, expires_at = session.execute(statement).one()
    if hit_count > limit.max_hits:
        raise RateLimitedError(retry_at=expires_at)


def refund_rate_limit(runtime: Runtime, limit: RateLimit, key: object) -> None:
    """Take back one hit, for a request that failed through no fault of the client."""
    with runtime.transaction() as session:
        session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_digest == _hash_key(runtime, limit, key))
            .values(hit_count=RateLimitCounter.hit_count - 1)
        )


def _hash_key(runtime: Runtime, limit: RateLimit, key: object) -> bytes:
    return compute_keyed_digest(runtime.settings, f"rate-limit:{limit.name}:{key}")


async def get_client_key(request: Request) -> str:
    """Identify the client by IPv4 address or IPv6 /64 network, since one subscriber has a /64."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if address.version == 4:
        return host
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


ClientKey = Annotated[str, Depends(get_client_key)]
