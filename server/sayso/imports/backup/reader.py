"""Reads and validates a backup. Its records have the fields of the sync API."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import JsonValue, TypeAdapter
from pydantic.alias_generators import to_camel

from sayso.imports.errors import (
    MalformedBackupError,
    UnknownEncodingError,
    UnsupportedBackupVersionError,
)
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_text, get_value
from sayso.sync import field_schemas
from sayso.sync.entities import ENTITIES
from sayso.sync.schemas import EntityName

BACKUP_VERSION = 1

_FIELD_ADAPTERS: dict[EntityName, TypeAdapter[Any]] = {
    "item": TypeAdapter(field_schemas.ItemFields),
    "season": TypeAdapter(field_schemas.SeasonFields),
    "recommenderNote": TypeAdapter(field_schemas.RecommenderNoteFields),
    "person": TypeAdapter(field_schemas.PersonFields),
    "folder": TypeAdapter(field_schemas.FolderFields),
    "goal": TypeAdapter(field_schemas.GoalFields),
    "rankedList": TypeAdapter(field_schemas.RankedListFields),
}


@dataclass(frozen=True, slots=True)
class BackupRecord:
    id: UUID
    # Column values by name.
    values: dict[str, Any]


# An invalid record is None, so that it is reported without blocking the others.
Backup = dict[EntityName, list[BackupRecord | None]]


def is_backup(document: Document) -> bool:
    try:
        is_candidate = document.is_json and '"sayso"' in document.text
    except UnknownEncodingError:
        # Binary content, such as a ZIP file.
        return False
    return is_candidate and get_text(document.json, "format") == "sayso"


def read_backup(document: Document) -> Backup:
    version = get_value(document.json, "version")
    if not isinstance(version, int) or version < 1:
        raise MalformedBackupError("version must be a positive integer.")
    if version > BACKUP_VERSION:
        raise UnsupportedBackupVersionError(f"version must be at most {BACKUP_VERSION}.")

    backup: Backup = {}
    for name, entity in ENTITIES.items():
        collection = to_camel(entity.collection)
        records = get_value(document.json, collection)
        if not isinstance(records, list):
            raise MalformedBackupError(f"{collection} must be an array.")
        backup[name] = [_read_record(name, record) for record in records]
    return backup


def _read_record(name: EntityName, record: JsonValue) -> BackupRecord | None:
    if not isinstance(record, dict):
        return None
    fields = {key: value for key, value in record.items() if key not in ("id", "updatedAt")}
    try:
        record_id = UUID(get_text(record, "id"))
        values = _FIELD_ADAPTERS[name].validate_python(fields)
    except ValueError:
        return None
    is_complete = ENTITIES[name].required_fields <= values.keys()
    return BackupRecord(record_id, values) if is_complete else None
