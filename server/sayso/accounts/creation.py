"""Creates accounts."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.accounts.models import User
from sayso.library.account_events import create_default_folders


def find_or_create_user(
    session: Session, *, email: str | None, apple_subject: str | None = None
) -> User:
    """Return the user with `apple_subject`, else the user with `email`, else a new user."""
    user = _find_user(session, email, apple_subject)
    if user is not None:
        return user
    user = session.scalar(
        insert(User)
        .values(email=email, apple_subject=apple_subject)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        # A concurrent sign-in committed the same account first.
        return find_or_create_user(session, email=email, apple_subject=apple_subject)
    create_default_folders(session, user.id)
    return user


def _find_user(session: Session, email: str | None, apple_subject: str | None) -> User | None:
    user = None
    if apple_subject is not None:
        user = session.scalar(select(User).where(User.apple_subject == apple_subject))
    if user is None and email is not None:
        user = session.scalar(select(User).where(User.email == email))
    return user
