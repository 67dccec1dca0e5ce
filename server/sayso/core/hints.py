"""Hints tell a user's open apps that something changed. They carry no data."""

import logging
from collections.abc import Collection
from typing import Literal
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session

from sayso.core.settings import Settings

logger = logging.getLogger(__name__)

HintType = Literal["library", "inbox", "connections", "account", "import"]
Hint = tuple[UUID, HintType]

REDIS_TIMEOUT_SECONDS = 0.5


def publish_hint(session: Session, user_id: UUID, hint_type: HintType) -> None:
    """Publish the hint once `session` commits. Repeats within one transaction are sent once."""
    get_pending_hints(session).add((user_id, hint_type))


def get_pending_hints(session: Session) -> set[Hint]:
    hints: set[Hint] = session.info.setdefault("hints", set())
    return hints


def get_hint_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}hints"


class HintPublisher:
    def __init__(self, settings: Settings) -> None:
        self._channel = get_hint_channel(settings)
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # One retry replaces a pooled connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        )

    def publish(self, hints: Collection[Hint]) -> None:
        """Send one message with a line per hint. While Redis is down the hints are dropped."""
        if not hints:
            return
        message = "\n".join(f"{user_id} {hint_type}" for user_id, hint_type in hints)
        try:
            self._redis.publish(self._channel, message)
        except RedisError as error:
            logger.warning("Dropped %d hints after %s", len(hints), type(error).__name__)

    def close(self) -> None:
        self._redis.close()
