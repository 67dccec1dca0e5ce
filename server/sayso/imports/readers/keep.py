"""Google Keep notes from Takeout, one JSON file per note."""

from sayso.imports.parsing.dates import parse_date
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_entries, get_text, get_value, has_keys
from sayso.imports.parsing.types import ImportOptions, ParsedFile
from sayso.imports.parsing.values import find_category
from sayso.imports.readers.notes import read_lines


def matches(document: Document) -> bool:
    return document.is_json and has_keys(document.json, "userEditedTimestampUsec")


def read(document: Document, options: ImportOptions) -> ParsedFile:
    note = document.json
    if get_value(note, "isTrashed"):
        return ParsedFile("keep", [])
    checklist = [
        f"[{'x' if get_value(entry, 'isChecked') else ' '}] {get_text(entry, 'text')}"
        for entry in get_entries(note, "listContent")
    ]
    category = options.default_category or find_category(get_text(note, "title")[:200])
    rows = read_lines(checklist or get_text(note, "textContent").splitlines(), category)
    created_at = parse_date(get_text(note, "createdTimestampUsec"))
    for row in rows:
        row.added_at = created_at
    return ParsedFile("keep", rows, default_category=category)
