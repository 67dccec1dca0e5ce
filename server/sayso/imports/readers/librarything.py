"""LibraryThing tab-separated export."""

import re

from sayso.imports.parsing.delimited import read_records
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.parsing.values import parse_isbn13, split_words, strip_html

_PUBLISHER_SERIES_SUFFIX = re.compile(r"\([^()]*+\)$")
# An author in quotes, or an escaped quote: a spreadsheet has saved the file as ordinary CSV.
_CSV_QUOTING = re.compile(r'\t\d+\t"[^"\t]*+"\t|\t"""|"\t"[^"\t]*+"\t"')


def _refine_row(row: ImportRow, cells: Cells) -> None:
    row.match_title = _PUBLISHER_SERIES_SUFFIX.sub("", row.title).strip()
    row.note = row.note and strip_html(row.note)
    if row.creator:
        last_name, _, first_name = row.creator.partition(",")
        row.creator = f"{first_name} {last_name}"
    if (work_id := cells.get("workid")).isdecimal():
        row.source_id = f"librarything:{work_id}"
    if isbn := parse_isbn13(cells.get("isbn")):
        row.identifiers["isbn13"] = isbn
    collections = [split_words(name) for name in cells.get("collections").split(",")]
    row.is_done = row.is_done or ["read", "but", "unowned"] in collections


# "Date" is the year of the edition, which would conflict with the year of the work.
_FORMAT = TableFormat(
    source="librarything",
    signature=("title", "primaryauthor"),
    category="book",
    columns={
        "title": ("title",),
        "creator": ("primaryauthor",),
        "doneAt": ("dateread",),
        "addedAt": ("entrydate",),
        "note": ("privatecomment",),
        "comment": ("comment", "comments"),
        "review": ("review",),
    },
    refine_row=_refine_row,
)


def matches(document: Document) -> bool:
    return _FORMAT.matches(_replace_invalid_bytes(document))


def read(document: Document, options: ImportOptions) -> ParsedFile:
    document = _replace_invalid_bytes(document)
    # The export does not quote its fields, so a title can start with a literal quote.
    is_quoted = document.delimiter != "\t" or _CSV_QUOTING.search(document.text) is not None
    records = read_records(document.text, document.delimiter, is_quoted=is_quoted)
    return _FORMAT.read_records(records, options)


def _replace_invalid_bytes(document: Document) -> Document:
    """The export is UTF-8 with stray invalid bytes in its "Subjects" column."""
    if b"sort character" not in document.data[:4096].lower():
        return document
    return Document(document.name, document.data.decode("utf-8", errors="replace").encode())
