"""Spotify playlists exported by Exportify, and YourLibrary.json of the account data."""

import re

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_entries, get_text, has_keys
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells, Table, build_table, to_key
from sayso.imports.parsing.types import ImportOptions, ImportRow, MappedField, ParsedFile
from sayso.library.types import Category

_URI = re.compile(r"spotify:(track|album|artist|show|episode):(\w+)")

# Section, category, title key and creator key. The "banned" sections are deliberately absent.
_LIBRARY_SECTIONS: list[tuple[str, Category, str, str]] = [
    ("tracks", "music", "track", "artist"),
    ("albums", "music", "album", "artist"),
    ("shows", "podcast", "name", "publisher"),
    ("episodes", "podcast", "show", "publisher"),
    ("artists", "music", "name", "name"),
]
_ENGLISH_COLUMNS: dict[MappedField, tuple[str, ...]] = {
    "title": ("trackname",),
    "creator": ("artistnames", "artistname"),
    "year": ("albumreleasedate", "releasedate"),
    "addedAt": ("addedat",),
}


def matches(document: Document) -> bool:
    if document.is_json:
        return has_keys(document.json, "tracks", "bannedTracks")
    if any({"Spotify ID", "Track Name"} <= set(cells) for _, cells in document.leading_records):
        return True
    return _find_first_track(document) is not None


def read(document: Document, options: ImportOptions) -> ParsedFile:
    if document.is_json:
        return _read_library(document)
    first_track_index = _find_first_track(document)
    table = build_table(document.records, first_track_index - 1 if first_track_index else 0)
    columns = _ENGLISH_COLUMNS if "trackname" in table.index_by_key else _locate_columns(table)
    playlist = TableFormat("spotify", columns, category="music", refine_row=_refine_track)
    return playlist.read_table(table, options)


def _find_first_track(document: Document) -> int | None:
    """Return the index of the first record with a track URI, if a header precedes it."""
    for index, record in enumerate(document.leading_records):
        if any(cell.startswith(("spotify:track:", "spotify:local:")) for cell in record.cells):
            return index or None
    return None


def _locate_columns(table: Table) -> dict[MappedField, tuple[str, ...]]:
    """Find translated columns by their values: each name follows the column of its URI."""
    cells = table.records[0].cells[: len(table.columns)] if table.records else []

    def find_keys(pattern: str, offset: int = 0) -> tuple[str, ...]:
        indexes = [index + offset for index, cell in enumerate(cells) if re.match(pattern, cell)]
        return tuple(to_key(table.columns[index]) for index in indexes if index < len(cells))

    return {
        "title": find_keys("spotify:(track|local):", offset=1),
        "creator": find_keys("spotify:artist:", offset=1),
        "year": find_keys(r"\d{4}-\d\d-\d\d$"),
        "addedAt": find_keys(r"\d{4}-\d\d-\d\dT"),
    }


def _refine_track(row: ImportRow, cells: Cells) -> None:
    uris = (cell for cell in cells.record.cells if cell.startswith("spotify:track:"))
    _set_uri(row, next(uris, ""))
    # Exportify escapes a comma inside one artist's name.
    row.creator = row.creator and row.creator.replace("\\,", ",")


def _read_library(document: Document) -> ParsedFile:
    rows: list[ImportRow] = []
    for section, category, title_key, creator_key in _LIBRARY_SECTIONS:
        for entry in get_entries(document.json, section):
            title, creator = get_text(entry, title_key), get_text(entry, creator_key)
            row = ImportRow(len(rows) + 1, title, category, creator)
            if section == "episodes":
                row.note = get_text(entry, "name")
            else:
                _set_uri(row, get_text(entry, "uri"))
            rows.append(row)
    return ParsedFile("spotify", rows)


def _set_uri(row: ImportRow, uri: str) -> None:
    if match := _URI.fullmatch(uri):
        row.source_id = uri
        row.link = f"https://open.spotify.com/{match[1]}/{match[2]}"
