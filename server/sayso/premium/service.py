"""Grants premium."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_user
from sayso.accounts.models import User
from sayso.core.hints import publish_hint


def extend_premium(session: Session, user_id: UUID, premium_until: datetime) -> User:
    """Move the end of the subscription to `premium_until`, but never to an earlier time."""
    user = lock_user(session, user_id)
    if user.premium_until is None or premium_until > user.premium_until:
        user.premium_until = premium_until
        publish_hint(session, user_id, "account")
    return user
