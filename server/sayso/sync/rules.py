"""Decides whether a change may be written: structural rules, then the free tier."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sayso.library.ids import derive_default_folder_id, derive_season_id, is_default_folder_id
from sayso.library.models import (
    Folder,
    Goal,
    Item,
    RankedList,
    RecommenderNote,
    Season,
    SyncedRecord,
)
from sayso.library.writer import LibraryWriter
from sayso.sync.schemas import RejectionCode


class RejectedChangeError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def check_change(
    library: LibraryWriter,
    model: type[SyncedRecord],
    record_id: UUID,
    record: SyncedRecord | None,
    values: Mapping[str, Any],
) -> None:
    """Raise `RejectedChangeError` unless `values`, the fields that would change, are allowed."""
    if model is Season:
        _check_season(record_id, record, values)
    if model is Folder:
        _check_folder(record, values)
    if library.is_premium:
        return
    if _is_premium_record(library, model, record, values):
        _check_read_only_record(record, values)
    if "folder_id" in values:
        _check_destination_folder(library, values["folder_id"])


def _check_season(season_id: UUID, record: SyncedRecord | None, values: Mapping[str, Any]) -> None:
    if record and values.keys() & {"item_id", "number"}:
        raise RejectedChangeError("invalid_change", "itemId and number of a season are immutable")
    if not record and season_id != derive_season_id(values["item_id"], values["number"]):
        raise RejectedChangeError("invalid_change", "id of a season must be itemId XOR number")


def _check_folder(record: SyncedRecord | None, values: Mapping[str, Any]) -> None:
    is_default = isinstance(record, Folder) and record.is_default
    if is_default and values.keys() - {"sort_index"}:
        message = "only sortIndex of a default folder can change"
        raise RejectedChangeError("default_folder_immutable", message)
    if values.get("is_default"):
        raise RejectedChangeError("invalid_change", "isDefault must be false for a custom folder")


def _is_premium_record(
    library: LibraryWriter,
    model: type[SyncedRecord],
    record: SyncedRecord | None,
    values: Mapping[str, Any],
) -> bool:
    """Return whether the record belongs to the paid tier, before or after the change."""
    if model is Item:
        return "place" in (values.get("category"), getattr(record, "category", None))
    if model is RecommenderNote:
        item_ids = {values.get("item_id"), getattr(record, "item_id", None)}
        items = library.load(Item, filter(None, item_ids)).values()
        return any(item.category == "place" for item in items)
    return model in (Folder, Goal, RankedList)


def _check_read_only_record(record: SyncedRecord | None, values: Mapping[str, Any]) -> None:
    if record is None or not all(_is_removal(record, *entry) for entry in values.items()):
        message = "creating or editing this record requires premium"
        raise RejectedChangeError("premium_required", message)


def _check_destination_folder(library: LibraryWriter, folder_id: UUID) -> None:
    """Refuse a custom folder, unless the change belongs to undoing that folder's deletion."""
    if is_default_folder_id(library.owner_id, folder_id):
        return
    folder = library.get(Folder, folder_id)
    if folder is None or folder.is_deleted:
        return
    if folder not in library.list_changed(Folder, "is_deleted"):
        message = "putting an item in a custom folder requires premium"
        raise RejectedChangeError("premium_required", message)


def _is_removal(record: SyncedRecord, field: str, value: Any) -> bool:
    """Return whether the write deletes or restores `record`, or only drops a reference from it.

    Deleting a folder, a person or an item drops the references to it, also after a lapse.
    """
    if isinstance(record, Item) and field == "folder_id":
        return bool(value == derive_default_folder_id(record.owner_id, record.category))
    if isinstance(record, RankedList) and field == "item_ids":
        return bool(value == [item_id for item_id in record.item_ids if item_id in value])
    return field == "is_deleted" or (field in ("recommender_id", "person_id") and value is None)
