"""Applies a device's changes in order, then restores the invariants that span records."""

from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_camel

from sayso.library import field_times
from sayso.library.cascades import apply_cascades, revert_cascades
from sayso.library.enrichment import enrich_changed_items
from sayso.library.merging import forward_edit, merge_duplicates, resolve_survivor
from sayso.library.models import Item, SyncedRecord
from sayso.library.people import merge_namesakes
from sayso.library.seasons import align_unedited_seasons
from sayso.library.writer import LibraryWriter
from sayso.sync.entities import ENTITIES
from sayso.sync.rules import RejectedChangeError, check_change
from sayso.sync.schemas import Change, ChangeResult, InvalidChange


def apply_changes(
    library: LibraryWriter, changes: Sequence[Change | InvalidChange]
) -> list[ChangeResult]:
    """Return one result per change, in order. A rejected change does not affect the others."""
    valid_changes = [change for change in changes if not isinstance(change, InvalidChange)]
    for name, entity in ENTITIES.items():
        library.load(entity.model, (change.id for change in valid_changes if change.entity == name))

    errors: dict[int, RejectedChangeError] = {}
    restored_records = []
    for index, change in enumerate(changes):
        try:
            if isinstance(change, InvalidChange):
                raise RejectedChangeError("invalid_change", change.message)
            if restored_record := _apply_change(library, change):
                restored_records.append(restored_record)
        except RejectedChangeError as error:
            errors[index] = error

    revert_cascades(library, restored_records)
    merge_namesakes(library)
    enrich_changed_items(library)
    merge_duplicates(library)
    align_unedited_seasons(library)
    apply_cascades(library)
    return [_build_result(library, change, errors.get(i)) for i, change in enumerate(changes)]


def _apply_change(library: LibraryWriter, change: Change) -> SyncedRecord | None:
    """Write one change. Returns the record if the change restored it."""
    record = library.get(ENTITIES[change.entity].model, change.id)
    if record and record.is_erased:
        return None
    sent_time = field_times.convert_to_microseconds(change.updated_at)
    sent_values: dict[str, Any] = dict(change.fields)
    if change.deleted is not None:
        sent_values["is_deleted"] = change.deleted
    time = field_times.clamp_time(record, sent_time, sent_values, library.now_microseconds)
    values = _build_values(sent_values, record, time)

    was_deleted = record is not None and record.is_deleted
    if record:
        _edit_record(library, record, values, time)
    elif not (record := _create_record(library, change, values, time)):
        return None
    field_times.store_clamped_time(record, sent_time, sent_values, time)
    return record if was_deleted and not record.is_deleted else None


def _build_values(
    sent_values: dict[str, Any], record: SyncedRecord | None, time: int
) -> dict[str, Any]:
    values = dict(sent_values)
    if record and record.merged_into_id:
        values.pop("is_deleted", None)
    if values.keys() & {"status", "done_at"}:
        values |= _complete_status(values, record if isinstance(record, Item) else None, time)
    return values


def _complete_status(values: dict[str, Any], item: Item | None, time: int) -> dict[str, Any]:
    """Return both `status` and `done_at`, so that one write always decides the pair."""
    current_status = item.status if item else "todo"
    status = values.get("status", "done" if values.get("done_at") else current_status)
    if status == "todo":
        return {"status": status, "done_at": None}
    is_finished = item is not None and current_status == "done"
    default_done_at = (
        item.done_at if item and is_finished else field_times.convert_to_datetime(time)
    )
    return {"status": status, "done_at": values.get("done_at", default_done_at)}


def _create_record(
    library: LibraryWriter, change: Change, values: dict[str, Any], time: int
) -> SyncedRecord | None:
    """Create the record. Deleting a record that was never stored succeeds and returns None."""
    entity = ENTITIES[change.entity]
    if missing_fields := entity.required_fields - values.keys():
        if change.deleted:
            return None
        names = ", ".join(sorted(map(to_camel, missing_fields)))
        message = f"{change.entity} does not exist, and creating it requires {names}"
        raise RejectedChangeError("record_not_found", message)
    check_change(library, entity.model, change.id, None, values)
    return library.create(
        entity.model,
        change.id,
        updated_at=field_times.convert_to_datetime(time),
        field_times=dict.fromkeys(values, time),
        **values,
    )


def _edit_record(
    library: LibraryWriter, record: SyncedRecord, values: dict[str, Any], time: int
) -> None:
    winning_values = field_times.select_winning_values(record, values, time)
    new_values = {
        field: value for field, value in winning_values.items() if getattr(record, field) != value
    }
    check_change(library, type(record), record.id, record, new_values)
    previous_values = library.apply_edit(record, winning_values, time)
    if record.merged_into_id:
        forward_edit(library, record, winning_values, previous_values, time)


def _build_result(
    library: LibraryWriter, change: Change | InvalidChange, error: RejectedChangeError | None
) -> ChangeResult:
    if error or isinstance(change, InvalidChange):
        code = error.code if error else "invalid_change"
        return ChangeResult(id=change.id, status="rejected", code=code, message=str(error))
    record = library.get(ENTITIES[change.entity].model, change.id)
    if record and record.merged_into_id:
        surviving_id = resolve_survivor(library, record).id
        return ChangeResult(id=change.id, status="merged", surviving_id=surviving_id)
    return ChangeResult(id=change.id, status="applied")
