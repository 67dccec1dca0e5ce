"""What the library does when an account is created or deleted."""

from uuid import UUID

from sqlalchemy.orm import Session


def create_default_folders(session: Session, user_id: UUID) -> None:
    """Create the six category folders of a new account."""
