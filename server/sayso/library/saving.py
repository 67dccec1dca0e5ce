"""Saves items on the server's side: imported rows and accepted inbox entries."""

from collections.abc import Container, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sayso.catalog.schemas import CatalogResult
from sayso.library.duplicates import DuplicateIndex, ItemIdentity
from sayso.library.enrichment import build_match_values
from sayso.library.ids import derive_default_folder_id
from sayso.library.models import Item, RecommenderNote, normalize_title
from sayso.library.seasons import create_seasons
from sayso.library.types import Category, ExternalSource, ItemStatus, Verdict
from sayso.library.writer import LibraryWriter

_COPIED_FIELDS = (
    "category",
    "title",
    "year",
    "creator",
    "address",
    "lat",
    "lng",
    "artwork_url",
    "external_source",
    "recommender_id",
    "reason",
    "note",
    "link",
    "status",
    "done_at",
    "verdict",
    "created_at",
    "folder_id",
)


@dataclass(slots=True)
class ItemDraft:
    """An item to save. The caller keeps each text within the limits in `sayso.library.types`."""

    category: Category
    title: str
    year: int | None = None
    creator: str | None = None
    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    artwork_url: str | None = None
    # The catalog match. Without one, the item is saved with `needs_enrichment`.
    entry: CatalogResult | None = None
    external_source: ExternalSource = "manual"
    recommender_id: UUID | None = None
    reason: str | None = None
    note: str | None = None
    link: str | None = None
    status: ItemStatus = "todo"
    done_at: datetime | None = None
    verdict: Verdict | None = None
    created_at: datetime | None = None
    folder_id: UUID | None = None
    id: UUID = field(default_factory=uuid4, init=False)
    # Items that the caller knows to be different works, whatever their titles.
    excluded_item_ids: Container[UUID] = ()
    # The live item that the caller knows to be the same work, whatever its title.
    duplicate_of: Item | None = None


@dataclass(frozen=True, slots=True)
class SaveResult:
    status: Literal["added", "duplicate", "premium_required"]
    # The new item, or the one that the draft duplicates.
    item_id: UUID | None = None
    # The note that a duplicate gained.
    recommender_note_id: UUID | None = None


def save_items(library: LibraryWriter, drafts: Sequence[ItemDraft]) -> list[SaveResult]:
    """Save each draft that duplicates neither a saved item nor an earlier draft.

    A duplicate that names a new recommender adds a recommender note to the existing item.
    """
    identities = [_build_identity(draft) for draft in drafts]
    external_ids = [identity.external_id for identity in identities if identity.external_id]
    saved_items = {
        *(draft.duplicate_of for draft in drafts if draft.duplicate_of),
        *library.find_by(Item, Item.external_id, external_ids),
        *library.find_by(
            Item, Item.normalized_title, (identity.normalized_title for identity in identities)
        ),
    }
    index = DuplicateIndex(saved_items)
    notes = library.find_by(RecommenderNote, RecommenderNote.item_id, (i.id for i in saved_items))
    noted_recommenders = {(note.item_id, note.person_id) for note in notes}

    results = []
    for draft, identity in zip(drafts, identities, strict=True):
        if draft.category == "place" and not library.is_premium:
            results.append(SaveResult("premium_required"))
        elif duplicate := draft.duplicate_of or index.find(identity, draft.excluded_item_ids):
            note_id = _add_recommender_note(library, duplicate, draft, noted_recommenders)
            results.append(SaveResult("duplicate", duplicate.id, note_id))
        else:
            item = _create_item(library, draft)
            index.add(item)
            if draft.entry and draft.entry.season_count:
                create_seasons(library, item, draft.entry.season_count)
            results.append(SaveResult("added", item.id))
    return results


def _build_identity(draft: ItemDraft) -> ItemIdentity:
    return ItemIdentity(
        category=draft.category,
        normalized_title=normalize_title(draft.title),
        external_id=draft.entry.id if draft.entry else None,
        year=draft.year,
        creator=draft.creator,
        address=draft.address,
    )


def _create_item(library: LibraryWriter, draft: ItemDraft) -> Item:
    values = {name: value for name in _COPIED_FIELDS if (value := getattr(draft, name)) is not None}
    values.setdefault("folder_id", derive_default_folder_id(library.owner_id, draft.category))
    values["verdict_asked"] = draft.verdict is not None
    values["needs_enrichment"] = True
    if draft.entry:
        values |= build_match_values(draft.entry, protected_fields=values.keys())
    return library.create(Item, draft.id, **values)


def _add_recommender_note(
    library: LibraryWriter,
    item: Item,
    draft: ItemDraft,
    noted_recommenders: set[tuple[UUID, UUID | None]],
) -> UUID | None:
    person_id = draft.recommender_id
    if person_id in (None, item.recommender_id) or (item.id, person_id) in noted_recommenders:
        return None
    noted_recommenders.add((item.id, person_id))
    note = library.create(
        RecommenderNote, uuid4(), item_id=item.id, person_id=person_id, reason=draft.reason
    )
    return note.id
