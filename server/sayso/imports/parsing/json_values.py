"""Accessors for JSON of unknown shape. A value of an unexpected type reads as empty."""

import math

from pydantic import JsonValue

from sayso.imports.parsing.rows import check_row_count


def get_value(value: JsonValue, *path: str) -> JsonValue:
    for key in path:
        value = value.get(key) if isinstance(value, dict) else None
    return value


def get_text(value: JsonValue, *path: str) -> str:
    """Return the scalar at `path` as text."""
    scalar = get_value(value, *path)
    if isinstance(scalar, float) and not math.isfinite(scalar):
        return ""
    return str(scalar).strip() if isinstance(scalar, str | int | float) else ""


def get_entries(value: JsonValue, *path: str) -> list[JsonValue]:
    """Return the array at `path`, each element of which becomes a row."""
    entries = get_value(value, *path)
    if not isinstance(entries, list):
        return []
    check_row_count(len(entries))
    return entries


def has_keys(value: JsonValue, *keys: str) -> bool:
    return isinstance(value, dict) and all(key in value for key in keys)
