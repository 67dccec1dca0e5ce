"""Keeps seasons that the server adds consistent with the app's rule: a show is done exactly when
all its seasons are."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from sayso.library.ids import derive_season_id
from sayso.library.models import Item, Season
from sayso.library.types import MAX_SEASON_NUMBER
from sayso.library.writer import LibraryWriter


def add_missing_seasons(library: LibraryWriter, season_counts: Mapping[Item, int]) -> None:
    """Create each show's seasons up to its count, except those that the user deleted.

    A season added to a finished show is done; otherwise the app's rule would reopen the show.
    """
    seasons = {
        derive_season_id(item.id, number): (item, number)
        for item, season_count in season_counts.items()
        for number in range(1, min(season_count, MAX_SEASON_NUMBER) + 1)
    }
    existing_seasons = library.load(Season, seasons)
    for season_id, (item, number) in seasons.items():
        if season_id not in existing_seasons:
            is_done = item.status == "done"
            library.create(Season, season_id, item_id=item.id, number=number, done=is_done)


def group_seasons(library: LibraryWriter, items: Iterable[Item]) -> dict[UUID, list[Season]]:
    """Return the live seasons by item id; an item without seasons maps to an empty list."""
    seasons_by_item_id = defaultdict(list)
    show_ids = [item.id for item in items if item.category == "tv"]
    for season in library.find_by(Season, Season.item_id, show_ids):
        seasons_by_item_id[season.item_id].append(season)
    return seasons_by_item_id


def align_unedited_seasons(library: LibraryWriter) -> None:
    """Extend a check-off to the seasons that the device had not pulled when it was made."""
    items = library.list_changed(Item, "status")
    seasons_by_item_id = group_seasons(library, items)
    for item in items:
        seasons = seasons_by_item_id[item.id]
        is_done = item.status == "done"
        if is_done != all(season.done for season in seasons):
            for season in seasons:
                if "done" not in season.field_times:
                    library.update(season, done=is_done)
