"""Merges items that refer to the same catalog entry, keeping everything that the user wrote.

The duplicate remains as a tombstone with `merged_into_id`. A device that has not pulled the merge
keeps editing that id; its edits land on the tombstone and are forwarded to the survivor.
"""

from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID, uuid5

from sayso.library.ids import derive_default_folder_id, derive_season_id
from sayso.library.models import Item, RankedList, RecommenderNote, Season, SyncedRecord
from sayso.library.seasons import build_unseen_season_values, group_seasons
from sayso.library.types import MAX_NOTE_LENGTH, MAX_REASON_LENGTH
from sayso.library.writer import LibraryWriter

RecordT = TypeVar("RecordT", bound=SyncedRecord)

_PARAGRAPH_BREAK = "\n\n"
# Taken from the duplicate where the survivor has no value.
_FILLED_FIELDS = ("year", "creator", "address", "link", "photo_id", "verdict", "verdict_asked")
# Forwarded by last-write-wins. The catalog match and the deletion flag are never forwarded:
# undoing the second save of a title must not remove the first.
_FORWARDED_FIELDS = (
    *_FILLED_FIELDS,
    "title",
    "description",
    "folder_id",
    "status",
    "done_at",
    "done",
    "name",
    "connection_user_id",
)


def resolve_survivor(library: LibraryWriter, record: RecordT) -> RecordT:
    """Follow `merged_into_id` to the record that now stands for `record`."""
    while record.merged_into_id and (survivor := library.get(type(record), record.merged_into_id)):
        record = survivor
    return record


def merge_duplicates(library: LibraryWriter) -> None:
    """Merge each item that `library` saved, restored or matched into an equal earlier item."""
    candidates = {
        item
        for item in library.list_changed(Item, "category", "external_id", "is_deleted")
        if item.external_id and not item.is_deleted
    }
    items = library.find_by(Item, Item.external_id, (item.external_id for item in candidates))
    survivors: dict[tuple[str, str | None], Item] = {}
    duplicates = {}
    for item in sorted(items, key=lambda item: (item in candidates, item.created_at, item.id)):
        survivor = survivors.setdefault((item.category, item.external_id), item)
        if survivor is not item:
            duplicates[item] = survivor

    library.load(RecommenderNote, map(_derive_recommender_note_id, duplicates))
    for duplicate, survivor in duplicates.items():
        _merge_item(library, duplicate, survivor)
    _redirect_references(library, [duplicate.id for duplicate in duplicates])
    finished_items = [item for item in duplicates.values() if item.status == "done"]
    seasons_by_item_id = group_seasons(library, finished_items)
    for item in finished_items:
        seasons = seasons_by_item_id[item.id]
        values = build_unseen_season_values(item, seasons)
        for season in seasons:
            if not season.done:
                library.update(season, **values)


def forward_edit(
    library: LibraryWriter,
    duplicate: SyncedRecord,
    values: Mapping[str, object],
    previous_values: Mapping[str, Any],
    time: int,
) -> None:
    """Pass an edit of a merged record on to its survivor.

    `previous_values` holds the fields that the edit changed, so a replay forwards nothing.
    """
    survivor = resolve_survivor(library, duplicate)
    changed_fields = set(previous_values)
    if changed_fields & {"status", "done_at"}:
        changed_fields |= {"status", "done_at"}
    forwarded_fields = changed_fields.intersection(_FORWARDED_FIELDS, values)
    library.apply_edit(survivor, {field: values[field] for field in forwarded_fields}, time)
    if isinstance(duplicate, Item) and isinstance(survivor, Item):
        if changed_fields & {"recommender_id", "reason"}:
            previous_recommendation = (
                previous_values.get("recommender_id", duplicate.recommender_id),
                previous_values.get("reason", duplicate.reason),
            )
            _merge_recommender(library, duplicate, survivor, previous_recommendation)
        if "note" in changed_fields:
            _merge_note(library, duplicate, survivor, previous_values["note"])


def _merge_item(library: LibraryWriter, duplicate: Item, survivor: Item) -> None:
    empty_fields = [field for field in _FILLED_FIELDS if not getattr(survivor, field)]
    library.update(survivor, **{field: getattr(duplicate, field) for field in empty_fields})
    if duplicate.status == "done" and survivor.done_at is None:
        library.update(survivor, status="done", done_at=duplicate.done_at)
    if survivor.folder_id == derive_default_folder_id(survivor.owner_id, survivor.category):
        library.update(survivor, folder_id=duplicate.folder_id)
    _merge_recommender(library, duplicate, survivor, (None, None))
    _merge_note(library, duplicate, survivor, None)
    library.update(duplicate, is_deleted=True, merged_into_id=survivor.id)


def _merge_recommender(
    library: LibraryWriter,
    duplicate: Item,
    survivor: Item,
    previous_recommendation: tuple[UUID | None, str | None],
) -> None:
    """Make the duplicate's recommender the survivor's first, or else a recommender note."""
    person_id, reason = duplicate.recommender_id, duplicate.reason
    note_id = _derive_recommender_note_id(duplicate)
    recommendation = (survivor.recommender_id, survivor.reason)
    if note := library.get(RecommenderNote, note_id):
        library.update(note, person_id=person_id, reason=reason)
    elif recommendation in (previous_recommendation, (None, None), (person_id, None)):
        library.update(survivor, recommender_id=person_id, reason=reason)
    elif (person_id, reason) not in (recommendation, (None, None), (survivor.recommender_id, None)):
        library.create(
            RecommenderNote,
            note_id,
            item_id=survivor.id,
            person_id=person_id,
            reason=reason,
            created_at=duplicate.created_at,
        )


def _merge_note(
    library: LibraryWriter, duplicate: Item, survivor: Item, previous_note: str | None
) -> None:
    """Append the duplicate's note to the survivor's, in place of its `previous_note`.

    A note that does not fit is kept as recommender notes without a person.
    """
    note = duplicate.note or ""
    kept_text = _remove_paragraphs(survivor.note or "", previous_note or "")
    is_included = _remove_paragraphs(kept_text, note) != kept_text
    merged_text = (
        kept_text if is_included else _PARAGRAPH_BREAK.join(filter(None, [kept_text, note]))
    )
    if len(merged_text) <= MAX_NOTE_LENGTH:
        library.update(survivor, note=merged_text or None)
        return
    for offset in range(0, len(note), MAX_REASON_LENGTH):
        note_id = uuid5(duplicate.id, f"note:{offset}")
        reason = note[offset : offset + MAX_REASON_LENGTH]
        if overflow_note := library.get(RecommenderNote, note_id):
            library.update(overflow_note, reason=reason)
        else:
            library.create(RecommenderNote, note_id, item_id=survivor.id, reason=reason)


def _remove_paragraphs(text: str, paragraphs: str) -> str:
    padding = _PARAGRAPH_BREAK
    remainder = f"{padding}{text}{padding}".replace(f"{padding}{paragraphs}{padding}", padding, 1)
    return remainder.removeprefix(padding).removesuffix(padding) if paragraphs else text


def _derive_recommender_note_id(duplicate: Item) -> UUID:
    return uuid5(duplicate.id, "recommender")


def _redirect_references(library: LibraryWriter, duplicate_ids: list[UUID]) -> None:
    """Repoint the references to `duplicate_ids`, and any that `library` wrote to a merged item."""
    seasons = library.find_by(Season, Season.item_id, duplicate_ids)
    seasons += library.list_changed(Season, "is_deleted")
    notes = library.find_by(RecommenderNote, RecommenderNote.item_id, duplicate_ids)
    notes += library.list_changed(RecommenderNote, "item_id", "is_deleted")
    ranked_lists = library.find(RankedList) if duplicate_ids else []
    ranked_lists += library.list_changed(RankedList, "item_ids", "is_deleted")

    item_ids = [season.item_id for season in seasons] + [note.item_id for note in notes]
    item_ids += [item_id for ranked_list in ranked_lists for item_id in ranked_list.item_ids]
    survivors = {
        item.id: resolve_survivor(library, item)
        for item in library.load(Item, item_ids).values()
        if item.merged_into_id
    }
    for season in seasons:
        if season.item_id in survivors and not season.is_deleted:
            _merge_season(library, season, survivors[season.item_id])
    for note in notes:
        if note.item_id in survivors:
            library.update(note, item_id=survivors[note.item_id].id)
    for ranked_list in ranked_lists:
        ids = [survivors[id_].id if id_ in survivors else id_ for id_ in ranked_list.item_ids]
        library.update(ranked_list, item_ids=list(dict.fromkeys(ids)))


def _merge_season(library: LibraryWriter, duplicate: Season, item: Item) -> None:
    season_id = derive_season_id(item.id, duplicate.number)
    season = library.get(Season, season_id) or library.create(
        Season,
        season_id,
        item_id=item.id,
        number=duplicate.number,
        added_after_finish=item.status == "done",
    )
    library.update(season, done=season.done or duplicate.done)
    library.update(duplicate, is_deleted=True, merged_into_id=season_id)
