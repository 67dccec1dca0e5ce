"""Restores a backup. Each item is one row; the other records follow the items that need them.

Records keep their ids, which makes a repeated restore add nothing. A record that the library
already has is never overwritten.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.imports import ledger
from sayso.imports.backup.reader import Backup, BackupRecord
from sayso.imports.backup.records import restore_people, restore_records
from sayso.imports.parsing.types import RowFailure, Source
from sayso.imports.plan import PREVIEW_ROW_COUNT, BatchResult
from sayso.imports.schemas import FailedRow, ImportPreview, PreviewRow
from sayso.library.duplicates import DuplicateIndex, ItemIdentity
from sayso.library.ids import derive_default_folder_id, derive_season_id
from sayso.library.merging import merge_duplicates
from sayso.library.models import (
    Folder,
    Goal,
    Item,
    RankedList,
    RecommenderNote,
    Season,
    normalize_title,
)
from sayso.library.writer import LibraryWriter
from sayso.sync.schemas import EntityName


class BackupPlan:
    source: Source = "sayso"

    def __init__(self, backup: Backup, photo_ids: set[UUID]) -> None:
        """`photo_ids` are the photos that the account has. A backup holds no image data."""
        self.row_count = len(backup["item"])
        self._backup = backup
        self._photo_ids = photo_ids
        self._item_ids = {item.id for item in self._list_valid("item")}
        self._seasons = _group_by_item(self._list_valid("season"))
        self._notes = _group_by_item(self._list_valid("recommenderNote"))
        self._custom_folders = [
            folder for folder in self._list_valid("folder") if not folder.values.get("is_default")
        ]
        self._custom_folder_ids = {folder.id for folder in self._custom_folders}

    def build_preview(self, session: Session) -> ImportPreview:
        items = self._list_valid("item")
        place_count = sum(item.values["category"] == "place" for item in items)
        return ImportPreview(
            rows=[
                PreviewRow(
                    number=number, is_done=item.values.get("status") == "done", **item.values
                )
                for number, item in enumerate(items[:PREVIEW_ROW_COUNT], start=1)
            ],
            invalid_row_count=self.row_count - len(items),
            premium_record_count=place_count + self._count_premium_lists(),
        )

    def write_batch(self, library: LibraryWriter, indexes: range) -> BatchResult:
        result = BatchResult()
        items = []
        for index in indexes:
            item = self._backup["item"][index]
            if item and (library.is_premium or item.values["category"] != "place"):
                items.append(item)
                continue
            reason: RowFailure = "premium_required" if item else "invalid_record"
            title = item.values["title"] if item else ""
            result.failed_rows.append(FailedRow(number=index + 1, title=title, reason=reason))

        result.added_count = self._restore_items(library, items)
        result.skipped_count = len(items) - result.added_count
        if indexes.stop == self.row_count:
            result.omitted_record_count = self._restore_lists(library)
        return result

    def _restore_items(self, library: LibraryWriter, items: list[BackupRecord]) -> int:
        """Restore `items` with their seasons and recommenders. Return how many were new."""
        person_ids = restore_people(library, self._list_valid("person"))
        existing_items = self._find_existing_items(library, items)
        new_items = [
            BackupRecord(item.id, self._build_item_values(library, item.values, person_ids))
            for item in items
            if item.id not in existing_items
        ]
        added_count = restore_records(library, Item, new_items)
        seasons = [
            BackupRecord(derive_season_id(item.id, season.values["number"]), season.values)
            for item in new_items
            for season in self._seasons[item.id]
        ]
        restore_records(library, Season, seasons)
        notes = [
            BackupRecord(note.id, _replace_person(note.values, "person_id", person_ids))
            for item in new_items
            for note in self._notes[item.id]
        ]
        notes += self._list_new_recommenders(library, items, existing_items, person_ids)
        restore_records(library, RecommenderNote, notes)
        # An export made before a sync can hold one catalog entry twice.
        merge_duplicates(library)
        return added_count

    def _find_existing_items(
        self, library: LibraryWriter, items: list[BackupRecord]
    ) -> dict[UUID, Item]:
        """Map the backup's ids to the library's items: by id, else by the duplicate rule."""
        existing_items = ledger.find_surviving_items(library, [item.id for item in items])
        identities = {item.id: _build_identity(item.values) for item in items}
        titles = (identity.normalized_title for identity in identities.values())
        external_ids = filter(None, (identity.external_id for identity in identities.values()))
        candidates = {
            *library.find_by(Item, Item.normalized_title, titles),
            *library.find_by(Item, Item.external_id, external_ids),
        }
        index = DuplicateIndex(candidates)
        for item_id, identity in identities.items():
            # Two items of the backup may share a title: the user chose to keep both.
            if duplicate := index.find(identity, excluded_ids=self._item_ids):
                existing_items.setdefault(item_id, duplicate)
        return existing_items

    def _build_item_values(
        self, library: LibraryWriter, values: dict[str, Any], person_ids: dict[UUID, UUID]
    ) -> dict[str, Any]:
        values = _replace_person(values, "recommender_id", person_ids)
        # On a free account the folder is missing until a later restore, and reads as the default.
        if values["folder_id"] not in self._custom_folder_ids:
            values["folder_id"] = derive_default_folder_id(library.owner_id, values["category"])
        if values.get("photo_id") not in self._photo_ids:
            values["photo_id"] = None
        return values

    def _list_new_recommenders(
        self,
        library: LibraryWriter,
        items: list[BackupRecord],
        existing_items: dict[UUID, Item],
        person_ids: dict[UUID, UUID],
    ) -> list[BackupRecord]:
        """Return a note for each recommender of a skipped item that the library's item lacks."""
        saved_ids = (item.id for item in existing_items.values())
        saved_notes = library.find_by(RecommenderNote, RecommenderNote.item_id, saved_ids)
        known = {(note.item_id, note.person_id) for note in saved_notes}
        known.update((item.id, item.recommender_id) for item in existing_items.values())
        notes = []
        for item in (item for item in items if item.id in existing_items):
            item_id = existing_items[item.id].id
            # The first recommender has no note of its own, so it takes the item's id.
            first = {
                "person_id": item.values.get("recommender_id"),
                "reason": item.values.get("reason"),
            }
            for note in [BackupRecord(item.id, first), *self._notes[item.id]]:
                values = _replace_person(note.values, "person_id", person_ids)
                if values["person_id"] and (item_id, values["person_id"]) not in known:
                    known.add((item_id, values["person_id"]))
                    notes.append(BackupRecord(note.id, {**values, "item_id": item_id}))
        return notes

    def _restore_lists(self, library: LibraryWriter) -> int:
        """Restore folders, goals and ranked lists. Return the number of records left out."""
        invalid_count = sum(
            records.count(None) for name, records in self._backup.items() if name != "item"
        )
        if not library.is_premium:
            return invalid_count + self._count_premium_lists()
        restore_records(library, Folder, self._custom_folders)
        restore_records(library, Goal, self._list_valid("goal"))

        ranked_lists = self._list_valid("rankedList")
        ranked_ids = {id_ for ranked in ranked_lists for id_ in ranked.values.get("item_ids", [])}
        ranked_items = [item for item in self._list_valid("item") if item.id in ranked_ids]
        saved_items = self._find_existing_items(library, ranked_items)
        restored_lists = []
        for ranked in ranked_lists:
            ids = (
                saved_items[id_].id
                for id_ in ranked.values.get("item_ids", [])
                if id_ in saved_items
            )
            values = {**ranked.values, "item_ids": list(dict.fromkeys(ids))}
            restored_lists.append(BackupRecord(ranked.id, values))
        restore_records(library, RankedList, restored_lists)
        return invalid_count

    def _count_premium_lists(self) -> int:
        return len(self._custom_folders + self._list_valid("goal") + self._list_valid("rankedList"))

    def _list_valid(self, name: EntityName) -> list[BackupRecord]:
        return [record for record in self._backup[name] if record]


def _group_by_item(records: Iterable[BackupRecord]) -> defaultdict[UUID, list[BackupRecord]]:
    records_by_item_id = defaultdict(list)
    for record in records:
        records_by_item_id[record.values["item_id"]].append(record)
    return records_by_item_id


def _replace_person(values: dict[str, Any], field: str, ids: dict[UUID, UUID]) -> dict[str, Any]:
    person_id = values.get(field)
    return {**values, field: ids.get(person_id) if person_id else None}


def _build_identity(values: dict[str, Any]) -> ItemIdentity:
    return ItemIdentity(
        category=values["category"],
        normalized_title=normalize_title(values["title"]),
        external_id=values.get("external_id"),
        year=values.get("year"),
        creator=values.get("creator"),
        address=values.get("address"),
    )
