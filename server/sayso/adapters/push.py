"""Push notifications. No vendor implementation ships; see docs/deployment.md."""

from dataclasses import dataclass
from typing import Protocol


class PushUnavailableError(Exception):
    """A temporary failure. The delivery is retried."""


class PushTokenRejectedError(Exception):
    """The device token is no longer valid. It is removed from its session."""


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    badge_count: int
    inbox_entry_id: str


class PushSender(Protocol):
    def send(self, push_token: str, message: PushMessage) -> None:
        """Deliver `message`, or raise PushUnavailableError or PushTokenRejectedError."""
