"""Keeps the seasons that the server adds consistent with the app's season rule.

A show is done when all its seasons are, except those that were added after it was finished.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import chain
from uuid import UUID

from sayso.library.ids import derive_season_id
from sayso.library.models import Item, Season
from sayso.library.types import MAX_SEASON_NUMBER
from sayso.library.writer import LibraryWriter


def build_unseen_season_values(item: Item, seasons: Iterable[Season]) -> dict[str, bool]:
    """Return the values for a season of `item` that the user has not seen among its `seasons`.

    A show that was finished without any checked season was finished as a whole.
    """
    if item.status != "done":
        return {}
    if any(season.done and not season.is_deleted for season in seasons):
        return {"added_after_finish": True}
    return {"done": True}


def create_seasons(library: LibraryWriter, item: Item, season_count: int) -> None:
    """Create the seasons of `item`, whose id is newly generated and so has no stored season."""
    values = build_unseen_season_values(item, [])
    for season_id, number in _derive_season_numbers(item, season_count).items():
        library.create(Season, season_id, item_id=item.id, number=number, **values)


def add_missing_seasons(library: LibraryWriter, season_counts: Mapping[Item, int]) -> None:
    """Create each show's seasons up to its count, except those that the user deleted."""
    numbers_by_item = {
        item: _derive_season_numbers(item, season_count)
        for item, season_count in season_counts.items()
    }
    library.load(Season, chain.from_iterable(numbers_by_item.values()))
    for item, numbers_by_id in numbers_by_item.items():
        existing_seasons = library.load(Season, numbers_by_id)
        values = build_unseen_season_values(item, existing_seasons.values())
        for season_id, number in numbers_by_id.items():
            if season_id not in existing_seasons:
                library.create(Season, season_id, item_id=item.id, number=number, **values)


def _derive_season_numbers(item: Item, season_count: int) -> dict[UUID, int]:
    numbers = range(1, min(season_count, MAX_SEASON_NUMBER) + 1)
    return {derive_season_id(item.id, number): number for number in numbers}


def group_seasons(library: LibraryWriter, items: Iterable[Item]) -> dict[UUID, list[Season]]:
    """Return the live seasons by item id; an item without seasons maps to an empty list."""
    seasons_by_item_id = defaultdict(list)
    show_ids = [item.id for item in items if item.category == "tv"]
    for season in library.find_by(Season, Season.item_id, show_ids):
        seasons_by_item_id[season.item_id].append(season)
    return seasons_by_item_id


def align_unedited_seasons(library: LibraryWriter) -> None:
    """Keep the seasons that a device had not pulled from reverting its edit of a show's status."""
    items = library.list_changed(Item, "status")
    seasons_by_item_id = group_seasons(library, items)
    for item in items:
        seasons = seasons_by_item_id[item.id]
        unedited_seasons = [season for season in seasons if "done" not in season.field_times]
        if item.status == "done":
            values = build_unseen_season_values(item, seasons)
            for season in unedited_seasons:
                if not season.done:
                    library.update(season, **values)
        elif all(season.done for season in seasons):
            for season in unedited_seasons:
                library.update(season, done=False)
