"""Letterboxd watchlist, watched, diary, ratings, reviews and list exports."""

from dataclasses import replace

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells, find_header
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.parsing.values import split_words, strip_html


def _refine_row(row: ImportRow, cells: Cells) -> None:
    row.note = row.note and strip_html(row.note)


_FILMS = TableFormat(
    source="letterboxd",
    signature=("name", "letterboxduri"),
    category="movie",
    columns={
        "title": ("name",),
        "year": ("year",),
        "doneAt": ("watcheddate",),
        "addedAt": ("date",),
        "note": ("description",),
        "review": ("review",),
        "link": ("letterboxduri", "url"),
    },
    refine_row=_refine_row,
)
# A list has a first header that describes the list itself, without "Position".
_LIST = replace(_FILMS, signature=("position", "name", "year", "url"))


def matches(document: Document) -> bool:
    return _FILMS.matches(document) or _LIST.matches(document)


def read(document: Document, options: ImportOptions) -> ParsedFile:
    parsed = (_FILMS if _FILMS.matches(document) else _LIST).read(document, options)
    # Only the diary, ratings and reviews have a rating column, and they list watched films.
    is_log = find_header(document.leading_records, ("letterboxduri", "rating")) is not None
    if not is_log:
        # watched.csv and watchlist.csv have the same header, so the preview offers the choice.
        is_named_watched = _FILMS.matches(document) and "watched" in split_words(document.stem)
        parsed.is_finished = (
            is_named_watched if options.is_finished is None else options.is_finished
        )
    if is_log or parsed.is_finished:
        for row in parsed.rows:
            row.is_done = True
    return parsed
