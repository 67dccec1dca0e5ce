"""Ids that the server and every device derive alike: the parent's uuid XOR a small number."""

from typing import get_args
from uuid import UUID

from sayso.library.types import Category

_FOLDER_NUMBERS = {category: index + 1 for index, category in enumerate(get_args(Category))}


def derive_season_id(item_id: UUID, number: int) -> UUID:
    return UUID(int=item_id.int ^ number)


def derive_default_folder_id(user_id: UUID, category: Category) -> UUID:
    return UUID(int=user_id.int ^ _FOLDER_NUMBERS[category])


def is_default_folder_id(user_id: UUID, folder_id: UUID) -> bool:
    return (user_id.int ^ folder_id.int) in _FOLDER_NUMBERS.values()
