"""Trakt JSON exports: watchlist, lists, history, watched and ratings."""

from pydantic import JsonValue

from sayso.imports.parsing.dates import parse_date
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_entries, get_text, get_value, has_keys
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.parsing.values import find_imdb_id, parse_year


def matches(document: Document) -> bool:
    if not document.is_json or not isinstance(document.json, list):
        return False
    return any(
        has_keys(get_value(entry, kind, "ids"), "trakt")
        for entry in document.json[:20]
        for kind in ("movie", "show")
    )


def read(document: Document, options: ImportOptions) -> ParsedFile:
    entries = enumerate(get_entries(document.json), start=1)
    return ParsedFile("trakt", [_read_entry(number, entry) for number, entry in entries])


def _read_entry(number: int, entry: JsonValue) -> ImportRow:
    # Season and episode entries also hold their show.
    kind = "show" if get_value(entry, "show") else "movie"
    work = get_value(entry, kind)
    watched_at = get_text(entry, "watched_at") or get_text(entry, "last_watched_at")
    row = ImportRow(
        number=number,
        title=get_text(work, "title"),
        category="tv" if kind == "show" else "movie",
        year=parse_year(get_text(work, "year")),
        added_at=parse_date(
            get_text(entry, "listed_at") or watched_at or get_text(entry, "rated_at")
        ),
        note=get_text(entry, "notes"),
    )
    if get_text(entry, "type") == "person":
        row.title, row.failure = get_text(entry, "person", "name"), "unsupported_type"
    if kind == "movie":
        row.is_done = bool(watched_at or get_text(entry, "rated_at"))
        # Trakt writes the Unix epoch for "watched on an unknown date".
        if watched_at.startswith("1970-01-01"):
            row.added_at = None
        else:
            row.done_at = parse_date(watched_at)
    if trakt_id := get_text(work, "ids", "trakt"):
        row.source_id = f"trakt:{trakt_id}"
    if imdb_id := find_imdb_id(get_text(work, "ids", "imdb")):
        row.identifiers["imdb"] = imdb_id
    return row
