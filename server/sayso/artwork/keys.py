"""Where photos are stored. A key includes the owner, so no id reaches another user's file."""

from uuid import UUID

from sayso.adapters.files import get_user_key


def get_photo_directory_key(user_id: UUID) -> str:
    return get_user_key(user_id, "photos")


def get_photo_key(user_id: UUID, photo_id: UUID) -> str:
    return f"{get_photo_directory_key(user_id)}/{photo_id}.webp"
