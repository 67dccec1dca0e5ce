"""Any CSV file, Notion databases included. Columns are recognized by name."""

import re
from collections import Counter
from dataclasses import replace

from sayso.imports.parsing.delimited import LEADING_RECORD_COUNT, Record
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.table import Table, build_table, get_keys
from sayso.imports.parsing.types import ImportOptions, ParsedFile
from sayso.imports.parsing.values import find_category, is_category_name, parse_category
from sayso.imports.readers.generic_columns import FIELD_BY_KEY, GENERIC

_NOTION_FILE_STEM = re.compile(r" [0-9a-f]{32}(?:_all)?$")


def matches(document: Document) -> bool:
    if document.extension in (".csv", ".tsv"):
        return True
    # Pasted text is a table only if it has a header.
    return any(len(_get_fields(record)) > 1 for record in document.leading_records[:5])


def matches_notion(document: Document) -> bool:
    return document.extension == ".csv" and _NOTION_FILE_STEM.search(document.stem) is not None


def read(document: Document, options: ImportOptions) -> ParsedFile:
    if document.records and _is_category_header(document.records[0]):
        return read_table(_unpivot_categories(document.records), document, options)
    header_index = _find_header(document.records)
    table = build_table(document.records, header_index)
    if header_index is None:
        first_column = table.columns[0] if table.columns else None
        options = replace(options, mapping={"title": first_column, **options.mapping})
    elif len(table.columns) == 1:
        table = _join_cells(table, document.delimiter)
    return read_table(table, document, options)


def read_table(table: Table, document: Document, options: ImportOptions) -> ParsedFile:
    parsed = GENERIC.read_table(table, options)
    if "category" not in parsed.mapping:
        title_column = parsed.mapping.get("title", "")
        parsed.default_category = parse_category(title_column) or find_category(document.stem)
    return parsed


def _is_category_header(record: Record) -> bool:
    """Whether each column is a list of its own, as under "Movies,Books,TV"."""
    names = [cell for cell in record.cells if cell]
    return len(set(map(parse_category, names))) > 1 and all(map(is_category_name, names))


def _unpivot_categories(records: list[Record]) -> Table:
    """Return one record per filled cell, with its column's name as the category."""
    header, *body = records
    cell_records = [
        Record(number, [title, category])
        for number, cells in body
        for title, category in zip(cells, header.cells, strict=False)
        if title and category
    ]
    return Table(["Title", "Category"], cell_records)


def _get_fields(record: Record) -> set[str]:
    return {FIELD_BY_KEY[key] for key in get_keys(record) if key in FIELD_BY_KEY}


def _find_header(records: list[Record]) -> int | None:
    """Return the index of the header, which a caption can precede, or None if there is none."""
    leading = records[:LEADING_RECORD_COUNT]
    widths = Counter(len(record.cells) for record in leading)
    table_width = max(widths, key=lambda width: (widths[width], width), default=0)
    # A caption fills one cell, or two for a label and its value.
    min_filled_count = min(table_width, 2 if table_width < 4 else 3)
    for index, record in enumerate(leading):
        filled_count = sum(map(bool, record.cells))
        if "title" in get_keys(record) or len(_get_fields(record)) >= 3:
            return index
        if filled_count >= min_filled_count:
            return (
                index if _is_header(record, leading[index + 1 :]) else _find_title_header(leading)
            )
    return 0 if leading and _get_fields(leading[0]) else None


def _find_title_header(records: list[Record]) -> int | None:
    return next((index for index, row in enumerate(records) if "title" in get_keys(row)), None)


def _is_header(record: Record, following: list[Record]) -> bool:
    """Whether `record` names a field. In "Dune,book,read" the words are values instead."""
    for index, cell in enumerate(record.cells):
        fields = _get_fields(Record(record.number, [cell]))
        below = [Record(0, other.cells[index : index + 1]) for other in following]
        if fields and not any(fields == _get_fields(other) for other in below):
            return True
    return False


def _join_cells(table: Table, delimiter: str) -> Table:
    """In a single-column table a delimiter is part of the value: Paris, Texas."""
    records = [
        Record(number, [f"{delimiter} ".join(filter(None, cells))])
        for number, cells in table.records
    ]
    return Table(table.columns, records)
