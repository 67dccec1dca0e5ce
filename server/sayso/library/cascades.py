"""What deleting a record does to the records that refer to it, and how a restore reverts that."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from sayso.library.ids import derive_default_folder_id
from sayso.library.models import Folder, Item, Person, RecommenderNote, Season, SyncedRecord
from sayso.library.writer import LibraryWriter


@dataclass(frozen=True)
class _Cascade:
    parent: type[SyncedRecord]
    child: type[SyncedRecord]
    reference: InstrumentedAttribute[Any]
    # Returns the child's replacement reference. Without it, the child is deleted with its parent.
    get_replacement: Callable[[Any], UUID | None] | None = None

    @property
    def overwritten_field(self) -> str:
        return self.reference.key if self.get_replacement else "is_deleted"


def _get_default_folder_id(item: Item) -> UUID:
    return derive_default_folder_id(item.owner_id, item.category)


_CASCADES = (
    _Cascade(Item, Season, Season.item_id),
    _Cascade(Item, RecommenderNote, RecommenderNote.item_id),
    _Cascade(Folder, Item, Item.folder_id, _get_default_folder_id),
    _Cascade(Person, Item, Item.recommender_id, lambda _item: None),
    _Cascade(Person, RecommenderNote, RecommenderNote.person_id, lambda _note: None),
)


def delete_records(library: LibraryWriter, model: type[SyncedRecord], ids: Iterable[UUID]) -> None:
    for record in library.load(model, ids).values():
        library.update(record, is_deleted=True)
    apply_cascades(library)


def apply_cascades(library: LibraryWriter) -> None:
    """Cascade from each tombstone that `library` wrote, or that a record it wrote refers to."""
    for cascade in _CASCADES:
        field = cascade.overwritten_field
        deleted_ids = _list_deleted_parent_ids(library, cascade)
        for child in library.find_by(cascade.child, cascade.reference, deleted_ids):
            parent_id = getattr(child, cascade.reference.key)
            child.cascade_sources = {**child.cascade_sources, field: str(parent_id)}
            value = cascade.get_replacement(child) if cascade.get_replacement else True
            library.update(child, **{field: value})


def revert_cascades(library: LibraryWriter, restored_records: Iterable[SyncedRecord]) -> None:
    """Revert what deleting `restored_records` overwrote, except fields edited since."""
    live_records = [record for record in restored_records if not record.is_deleted]
    for cascade in _CASCADES:
        field = cascade.overwritten_field
        ids = [str(record.id) for record in live_records if isinstance(record, cascade.parent)]
        if not ids:
            continue
        is_overwritten = cascade.child.cascade_sources[field].astext.in_(ids)
        for child in library.find(cascade.child, is_overwritten, include_deleted=True):
            sources = dict(child.cascade_sources)
            parent_id = UUID(sources.pop(field))
            child.cascade_sources = sources
            library.update(child, **{field: parent_id if cascade.get_replacement else False})


def _list_deleted_parent_ids(library: LibraryWriter, cascade: _Cascade) -> list[UUID]:
    reference = cascade.reference.key
    children = library.list_changed(cascade.child, reference, "is_deleted")
    parent_ids = {getattr(child, reference) for child in children} - {None}
    parent_ids.update(parent.id for parent in library.list_changed(cascade.parent, "is_deleted"))
    parents = library.load(cascade.parent, parent_ids).values()
    return [parent.id for parent in parents if parent.is_deleted]
