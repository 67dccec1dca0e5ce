"""The user row lock, which serializes all writes for one user."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.accounts.models import User
from sayso.core.errors import AccountDeletedError


def lock_users(session: Session, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock the rows in id order until the transaction ends. Deleted users are left out.

    FOR NO KEY UPDATE does not block inserts of rows that reference these users.
    """
    users = session.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock one row. Raise AccountDeletedError if the user was deleted since authentication."""
    user = lock_users(session, [user_id]).get(user_id)
    if user is None:
        raise AccountDeletedError
    return user
