"""Converts a table to rows through a mapping from item fields to columns."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime

from sayso.imports.errors import UnknownColumnError
from sayso.imports.limits import MAX_COLUMN_NAME_LENGTH
from sayso.imports.parsing.dates import infer_date_order, parse_date
from sayso.imports.parsing.delimited import Record
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.rows import check_row_count
from sayso.imports.parsing.table import Cells, Table, build_table, find_header, get_cell
from sayso.imports.parsing.types import (
    DateOrder,
    ImportOptions,
    ImportRow,
    MappedField,
    ParsedFile,
    Source,
)
from sayso.imports.parsing.values import (
    find_category,
    is_finished_status,
    is_null,
    is_pending_status,
    join_paragraphs,
    parse_category,
    parse_link,
    parse_verdict,
    parse_year,
)
from sayso.library.types import Category

_DATE_FIELDS: tuple[MappedField, ...] = ("status", "doneAt", "addedAt")


@dataclass(frozen=True)
class TableFormat:
    """How one source lays out its table. Columns are named by their keys (see `to_key`)."""

    source: Source
    # The candidate columns of each field, in order of preference.
    columns: Mapping[MappedField, tuple[str, ...]]
    # The columns that identify the header.
    signature: tuple[str, ...] = ()
    category: Category | None = None
    is_finished: Callable[[str], bool] = is_finished_status
    # Adds what a mapping cannot express, such as identifiers.
    refine_row: Callable[[ImportRow, Cells], None] | None = None

    def matches(self, document: Document) -> bool:
        return find_header(document.leading_records, self.signature) is not None

    def read(self, document: Document, options: ImportOptions) -> ParsedFile:
        return self.read_records(document.records, options)

    def read_records(self, records: list[Record], options: ImportOptions) -> ParsedFile:
        return self.read_table(build_table(records, find_header(records, self.signature)), options)

    def read_table(self, table: Table, options: ImportOptions) -> ParsedFile:
        check_row_count(len(table.records))
        mapping = self._resolve_mapping(table, options)
        indexes = {field: table.columns.index(column) for field, column in mapping.items()}
        inferred_order, is_order_ambiguous = infer_date_order(
            get_cell(record, indexes.get(field))
            for record in table.records
            for field in _DATE_FIELDS
        )
        date_order = options.date_order or inferred_order

        rows = []
        for record in table.records:
            values = {field: get_cell(record, index) for field, index in indexes.items()}
            row = self._build_row(record.number, values, date_order)
            if self.refine_row:
                self.refine_row(row, Cells(table, record))
            # An unquoted delimiter shifts the later cells into the wrong columns.
            if any(record.cells[len(table.columns) :]):
                row.failure = "extra_cells"
            rows.append(row)
        return ParsedFile(
            self.source,
            rows,
            columns=table.columns,
            mapping=mapping,
            date_order=date_order if is_order_ambiguous else None,
        )

    def _resolve_mapping(self, table: Table, options: ImportOptions) -> dict[MappedField, str]:
        for column in options.mapping.values():
            if column is not None and column not in table.columns:
                raise UnknownColumnError(f"The file has no column {column!r}.")
        chosen_columns = set(options.mapping.values())
        detected = {field: table.find_column(keys) for field, keys in self.columns.items()}
        unclaimed = {field: name for field, name in detected.items() if name not in chosen_columns}
        return {field: name for field, name in {**unclaimed, **options.mapping}.items() if name}

    def _build_row(
        self, number: int, values: dict[MappedField, str], date_order: DateOrder
    ) -> ImportRow:
        def get_value(field: MappedField) -> str:
            value = values.get(field, "")
            return "" if is_null(value) else value

        def get_date(field: MappedField) -> datetime | None:
            date = parse_date(get_value(field), date_order)
            if date is None and get_value(field):
                row.warning = "date_unreadable"
            return date

        category = get_value("category")[:MAX_COLUMN_NAME_LENGTH]
        row = ImportRow(
            number=number,
            title=values.get("title", ""),
            category=self.category or parse_category(category) or find_category(category),
            creator=get_value("creator"),
            year=parse_year(get_value("year")),
            recommender=get_value("recommender"),
            reason=get_value("reason"),
            note=join_paragraphs(get_value("note"), get_value("comment"), get_value("review")),
            verdict=parse_verdict(get_value("verdict")),
            address=get_value("address"),
            link=parse_link(get_value("link")),
        )
        if row.year is None and get_value("year").strip("0"):
            row.warning = "year_unreadable"
        row.added_at = get_date("addedAt")

        # A column such as "Watched" holds either a flag or the date itself.
        status = get_value("status")
        status_date = parse_date(status, date_order)
        if status:
            row.is_done = status_date is not None or self.is_finished(status)
        else:
            row.is_done = bool(get_value("doneAt")) and not is_pending_status(get_value("doneAt"))
        if row.is_done:
            row.done_at = get_date("doneAt") or status_date
        return row
