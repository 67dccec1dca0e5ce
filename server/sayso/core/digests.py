"""Digests of short secrets and addresses, which an unkeyed hash would not protect."""

import hmac

from sayso.core.settings import Settings


def compute_keyed_digest(settings: Settings, message: str) -> bytes:
    return hmac.digest(settings.require_secret_key().encode(), message.encode(), "sha256")
