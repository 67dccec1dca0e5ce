"""Finds the saved item that a new one would duplicate."""

from collections import defaultdict
from collections.abc import Callable, Container, Iterable
from dataclasses import dataclass
from uuid import UUID

from sayso.catalog.agreement import do_addresses_agree, do_creators_agree
from sayso.library.models import Item


@dataclass(frozen=True, slots=True)
class ItemIdentity:
    category: str
    normalized_title: str
    external_id: str | None = None
    year: int | None = None
    creator: str | None = None
    address: str | None = None


class DuplicateIndex:
    """Two items are duplicates when they share a category and `external_id`.

    Where either has no `external_id`, they are duplicates when they share a category and title
    and have no conflicting year, creator or address.
    """

    def __init__(self, items: Iterable[Item]) -> None:
        self._by_external_id: dict[tuple[str, str | None], Item] = {}
        self._by_normalized_title: dict[tuple[str, str], list[Item]] = defaultdict(list)
        for item in sorted(items, key=lambda item: (item.created_at, item.id)):
            self.add(item)

    def add(self, item: Item) -> None:
        if item.external_id:
            self._by_external_id.setdefault((item.category, item.external_id), item)
        self._by_normalized_title[item.category, item.normalized_title].append(item)

    def find(self, identity: ItemIdentity, excluded_ids: Container[UUID] = ()) -> Item | None:
        """Return the duplicate of `identity`. `excluded_ids` are never duplicates by title."""
        if item := self._by_external_id.get((identity.category, identity.external_id)):
            return item
        for item in self._by_normalized_title.get(
            (identity.category, identity.normalized_title), ()
        ):
            if item.id not in excluded_ids and not _has_conflict(identity, item):
                return item
        return None


def _has_conflict(identity: ItemIdentity, item: Item) -> bool:
    return (
        bool(identity.external_id and item.external_id)
        or (identity.year is not None and item.year not in (None, identity.year))
        or _has_text_conflict(identity.creator, item.creator, do_creators_agree)
        or _has_text_conflict(identity.address, item.address, do_addresses_agree)
    )


def _has_text_conflict(
    first: str | None, second: str | None, do_agree: Callable[[str, str], bool]
) -> bool:
    return bool(first and second and not do_agree(first, second))
