"""Fans hints out from one Redis subscription to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import get_args
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from sayso.core.hints import HintType, get_hint_channel
from sayso.core.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
REDIS_TIMEOUT_SECONDS = 10


class HintQueue:
    """The hints that one WebSocket has yet to send. A set, so a slow reader cannot grow it."""

    def __init__(self) -> None:
        self._hint_types: set[str] = set()
        self._has_hints = asyncio.Event()

    def add(self, hint_types: Iterable[str]) -> None:
        self._hint_types.update(hint_types)
        self._has_hints.set()

    async def take_all(self, timeout_seconds: float) -> set[str]:
        """Wait for hints. Return an empty set after `timeout_seconds` without one."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_hints.wait()
        self._has_hints.clear()
        hint_types, self._hint_types = self._hint_types, set()
        return hint_types


class HintHub:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._queues_by_user_id: dict[str, set[HintQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[HintQueue]:
        queue = HintQueue()
        user_queues = self._queues_by_user_id[str(user_id)]
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[str(user_id)]

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Relay hints for the duration of the block, reconnecting whenever Redis goes away."""
        async with asyncio.TaskGroup() as tasks:
            relay_task = tasks.create_task(self._relay_with_reconnects())
            yield
            relay_task.cancel()

    async def _relay_with_reconnects(self) -> None:
        while True:
            try:
                await self._relay_hints()
            except (RedisError, OSError) as error:
                logger.warning("Live updates are paused after Redis %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_hints(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_hint_channel(self._settings))
            while True:
                message = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                if message is None:
                    # A connection that was dropped without a reset only shows as silence.
                    await subscription.ping()
                    message = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                if message is None:
                    raise TimeoutError
                if message["type"] == "message":
                    self._dispatch(message["data"])
                elif message["type"] == "subscribe":
                    self._replace_missed_hints()

    def _dispatch(self, message: str) -> None:
        for line in message.splitlines():
            user_id, _, hint_type = line.partition(" ")
            for queue in self._queues_by_user_id.get(user_id, ()):
                queue.add([hint_type])

    def _replace_missed_hints(self) -> None:
        """Anything may have changed while there was no subscription."""
        for user_queues in self._queues_by_user_id.values():
            for queue in user_queues:
                queue.add(get_args(HintType))
