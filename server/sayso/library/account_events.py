"""What the library does when an account is created or deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_users
from sayso.library.ids import derive_default_folder_id
from sayso.library.models import Folder, Person
from sayso.library.types import Category
from sayso.library.writer import open_library

DEFAULT_FOLDER_NAMES: dict[Category, str] = {
    "movie": "Movies",
    "tv": "TV",
    "book": "Books",
    "music": "Music",
    "podcast": "Podcasts",
    "place": "Places",
}


def create_default_folders(session: Session, user_id: UUID) -> None:
    """Give a new account one folder per category."""
    with open_library(session, user_id) as library:
        for sort_index, (category, name) in enumerate(DEFAULT_FOLDER_NAMES.items()):
            library.create(
                Folder,
                derive_default_folder_id(user_id, category),
                name=name,
                is_default=True,
                category=category,
                sort_index=sort_index,
            )


def list_linking_user_ids(session: Session, linked_user_id: UUID) -> Sequence[UUID]:
    """Return the users who have a person linked to `linked_user_id`, connected or not."""
    is_linked = Person.connection_user_id == linked_user_id
    return session.scalars(select(Person.owner_id).where(is_linked).distinct()).all()


def unlink_people(session: Session, deleted_user_id: UUID) -> None:
    """Clear every library's links to `deleted_user_id`, locking their owners in id order."""
    is_linked = Person.connection_user_id == deleted_user_id
    for owner_id in lock_users(session, list_linking_user_ids(session, deleted_user_id)):
        with open_library(session, owner_id) as library:
            for person in library.find(Person, is_linked, include_deleted=True):
                library.update(person, connection_user_id=None)
