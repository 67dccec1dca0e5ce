"""StoryGraph library export."""

from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells
from sayso.imports.parsing.types import ImportRow
from sayso.imports.parsing.values import parse_isbn13, strip_html


def _refine_row(row: ImportRow, cells: Cells) -> None:
    row.note = row.note and strip_html(row.note)
    # A spreadsheet can turn the id into "9.78E+12", which identifies nothing.
    if (edition_id := cells.get("isbnuid")).isalnum():
        row.source_id = f"storygraph:{edition_id.lstrip('0')}"
    if isbn := parse_isbn13(cells.get("isbnuid")):
        row.identifiers["isbn13"] = isbn


STORYGRAPH = TableFormat(
    source="storygraph",
    signature=("isbnuid", "readstatus"),
    category="book",
    columns={
        "title": ("title",),
        "creator": ("authors",),
        "status": ("readstatus",),
        "doneAt": ("lastdateread",),
        "addedAt": ("dateadded",),
        "review": ("review",),
    },
    refine_row=_refine_row,
)
