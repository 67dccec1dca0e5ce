"""Erases the content of tombstones once their deletion can no longer be undone."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select, union

from sayso.core.clock import get_current_time
from sayso.core.runtime import Runtime
from sayso.library.merging import resolve_survivor
from sayso.library.models import Folder, Item, Person, RankedList, RecommenderNote, SyncedRecord
from sayso.library.writer import LibraryWriter, update_libraries

RETENTION_PERIOD = timedelta(days=30)

_ERASED_ITEM_FIELDS = (
    "external_id",
    "artwork_url",
    "description",
    "year",
    "creator",
    "rating",
    "rating_source",
    "trailer_url",
    "address",
    "lat",
    "lng",
    "reason",
    "note",
    "link",
    "photo_id",
    "verdict",
)
# Seasons and goals hold no text.
_ERASED_VALUES: Mapping[type[SyncedRecord], Mapping[str, object]] = {
    Item: {"title": "", **dict.fromkeys(_ERASED_ITEM_FIELDS)},
    RecommenderNote: {"reason": None},
    Person: {"name": "", "connection_user_id": None},
    Folder: {"name": ""},
    RankedList: {"name": "", "item_ids": []},
}


def erase_expired_tombstones(runtime: Runtime) -> None:
    """The rows remain, so that a device that was offline still pulls the deletions."""
    cutoff = get_current_time() - RETENTION_PERIOD
    owner_query = union(
        *(select(model.owner_id).where(_match_expired(model, cutoff)) for model in _ERASED_VALUES)
    )
    update_libraries(runtime, owner_query, lambda library: _erase_tombstones(library, cutoff))


def _erase_tombstones(library: LibraryWriter, cutoff: datetime) -> None:
    for model, erased_values in _ERASED_VALUES.items():
        for record in library.find(model, _match_expired(model, cutoff), include_deleted=True):
            # A merged record needs its values for as long as it forwards edits to its survivor.
            deleted_at = resolve_survivor(library, record).deleted_at
            if deleted_at and deleted_at < cutoff:
                library.update(record, is_erased=True, clamped_times={}, **erased_values)


def _match_expired(model: type[SyncedRecord], cutoff: datetime) -> ColumnElement[bool]:
    return (model.deleted_at < cutoff) & ~model.is_erased
