"""Goodreads library export."""

import re

from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells
from sayso.imports.parsing.types import ImportRow
from sayso.imports.parsing.values import parse_isbn13, parse_year, strip_html

_SERIES_SUFFIX = re.compile(r"\([^()#]*+#[^()]*+\)$")


def _refine_row(row: ImportRow, cells: Cells) -> None:
    row.match_title = _SERIES_SUFFIX.sub("", row.title).strip()
    row.year = row.year or parse_year(cells.get("yearpublished"))
    row.note = row.note and strip_html(row.note)
    if re.fullmatch(r"[0-9]{1,12}", book_id := cells.get("bookid")):
        row.identifiers["goodreads"] = book_id
        row.source_id = f"goodreads:{book_id}"
    if isbn := parse_isbn13(cells.get("isbn13")) or parse_isbn13(cells.get("isbn")):
        row.identifiers["isbn13"] = isbn


GOODREADS = TableFormat(
    source="goodreads",
    signature=("bookid", "exclusiveshelf"),
    category="book",
    columns={
        "title": ("title",),
        "creator": ("author",),
        "year": ("originalpublicationyear",),
        "status": ("exclusiveshelf",),
        "doneAt": ("dateread",),
        "addedAt": ("dateadded",),
        "recommender": ("recommendedby",),
        "note": ("privatenotes",),
        "review": ("myreview",),
    },
    refine_row=_refine_row,
)
