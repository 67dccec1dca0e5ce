"""Any JSON array of objects or titles, alone or inside an object. Keys act as columns."""

from collections.abc import Iterator

from pydantic import JsonValue

from sayso.imports.errors import NoListFoundError
from sayso.imports.limits import MAX_COLUMN_COUNT, MAX_COLUMN_NAME_LENGTH
from sayso.imports.parsing.delimited import Record
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_text
from sayso.imports.parsing.rows import check_row_count
from sayso.imports.parsing.table import Table, name_columns, to_key
from sayso.imports.parsing.types import ImportOptions, ParsedFile
from sayso.imports.parsing.values import FINISHED_WORDS, parse_category
from sayso.imports.readers import generic_csv

_MAX_LIST_DEPTH = 3
_LIST_KEYS = ("items", "recommendations", "entries", "data", "results", "rows", "list")


def matches(document: Document) -> bool:
    return document.is_json


def read(document: Document, options: ImportOptions) -> ParsedFile:
    entries = _collect_entries(document.json)
    keys = list(dict.fromkeys(key for entry in entries for key in entry))
    columns = name_columns(keys[: MAX_COLUMN_COUNT + 1])
    records = [
        Record(number, [entry.get(key, "") for key in keys])
        for number, entry in enumerate(entries, start=1)
    ]
    return generic_csv.read_table(Table(columns, records), document, options)


def _collect_entries(root: JsonValue) -> list[dict[str, str]]:
    arrays = list(_find_arrays(root, key="", depth=0))
    if get_text(root, "title") and not any(isinstance(array[0], dict) for _, array in arrays):
        return [_flatten(root)]
    if not arrays:
        raise NoListFoundError("The JSON file contains no list of titles.")

    # Entries can be grouped by category or by state: {"movies": [...], "watched": [...]}.
    lists = [(key, array) for key, array in arrays if parse_category(key) or _has_titles(array)]
    if not lists:
        lists = [max(arrays, key=lambda pair: (to_key(pair[0]) in _LIST_KEYS, len(pair[1])))]
    check_row_count(sum(len(array) for _, array in lists))
    return [_build_group_cells(key) | _flatten(entry) for key, array in lists for entry in array]


def _has_titles(array: list[JsonValue]) -> bool:
    return isinstance(array[0], dict) and "title" in map(to_key, array[0])


def _build_group_cells(key: str) -> dict[str, str]:
    """Return the cells that an array's key gives to each of its entries."""
    if parse_category(key):
        return {"category": key}
    return {"status": key} if to_key(key) in FINISHED_WORDS else {}


def _find_arrays(value: JsonValue, key: str, depth: int) -> Iterator[tuple[str, list[JsonValue]]]:
    if isinstance(value, list) and value:
        yield key, value
    elif isinstance(value, dict) and depth < _MAX_LIST_DEPTH:
        for child_key, child in value.items():
            yield from _find_arrays(child, child_key, depth + 1)


def _flatten(entry: JsonValue) -> dict[str, str]:
    """Return the cells of one entry. A nested object gives columns such as "movie.title"."""
    if not isinstance(entry, dict):
        return {"title": get_text(entry)}
    cells: dict[str, str] = {}
    for key, value in entry.items():
        if isinstance(value, dict):
            prefix = key[:MAX_COLUMN_NAME_LENGTH]
            cells.update({f"{prefix}.{name}": get_text(child) for name, child in value.items()})
        elif isinstance(value, list):
            cells[key] = ", ".join(filter(None, map(get_text, value)))
        else:
            cells[key] = get_text(value)
    return cells
