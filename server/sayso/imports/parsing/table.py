"""Locates the header of a CSV file and exposes the rows below it by column name."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from sayso.imports.errors import TooManyColumnsError
from sayso.imports.limits import MAX_COLUMN_COUNT, MAX_COLUMN_NAME_LENGTH
from sayso.imports.parsing.delimited import LEADING_RECORD_COUNT, Record

_NON_ALPHANUMERIC = re.compile(r"[\W_]+")
_MARKDOWN_RULE = re.compile(r"[-:]{2,}")


def to_key(label: str) -> str:
    """Reduce a header or an enumerated value to lower-case letters and digits without accents."""
    decomposed = unicodedata.normalize("NFKD", label[:MAX_COLUMN_NAME_LENGTH])
    return _NON_ALPHANUMERIC.sub("", decomposed.casefold())


@dataclass
class Table:
    columns: list[str]
    records: list[Record]

    @cached_property
    def index_by_key(self) -> dict[str, int]:
        """The index of the first column that has each key."""
        return {to_key(name): index for index, name in reversed(list(enumerate(self.columns)))}

    def find_column(self, keys: Iterable[str]) -> str | None:
        """Return the column that has the earliest of `keys`."""
        indexes = (self.index_by_key[key] for key in keys if key in self.index_by_key)
        return next((self.columns[index] for index in indexes), None)


class Cells(NamedTuple):
    """The cells of one record."""

    table: Table
    record: Record

    def get(self, *keys: str) -> str:
        """Return the first non-empty cell among the columns `keys`."""
        values = (get_cell(self.record, self.table.index_by_key.get(key)) for key in keys)
        return next(filter(None, values), "")


def get_cell(record: Record, index: int | None) -> str:
    """Return a cell without the escapes that keep spreadsheets from evaluating it."""
    if index is None or index >= len(record.cells):
        return ""
    cell = record.cells[index]
    if cell.startswith('="') and cell.endswith('"'):
        return cell[2:-1]
    if cell.startswith(("'=", "'+", "'-", "'@")):
        return cell[1:]
    return cell


def get_keys(record: Record) -> set[str]:
    return {to_key(cell) for cell in record.cells[:MAX_COLUMN_COUNT] if cell}


def find_header(records: Sequence[Record], required_keys: Iterable[str]) -> int | None:
    """Return the index of the first leading record that has all of `required_keys`."""
    required = set(required_keys)
    leading = enumerate(records[:LEADING_RECORD_COUNT])
    return next((index for index, record in leading if required <= get_keys(record)), None)


def build_table(records: list[Record], header_index: int | None) -> Table:
    """Build the table below `header_index`, or one with numbered columns if that is None."""
    if header_index is None:
        width = max((len(record.cells) for record in records), default=0)
        return Table(name_columns([""] * width), records)
    header = records[header_index].cells
    # A repeated header remains where exports were concatenated.
    body = [record for record in records[header_index + 1 :] if record.cells != header]
    if body and _MARKDOWN_RULE.fullmatch("".join(body[0].cells)):
        del body[0]
    return Table(name_columns(header), body)


def name_columns(header: list[str]) -> list[str]:
    """Give every column a unique, non-empty name."""
    if len(header) > MAX_COLUMN_COUNT:
        raise TooManyColumnsError(
            f"The file has more than {MAX_COLUMN_COUNT} columns. Delete the unused ones.",
        )
    names: list[str] = []
    for number, cell in enumerate(header, start=1):
        words = cell.replace("\0", "").split()
        name = " ".join(words)[: MAX_COLUMN_NAME_LENGTH - 10] or f"Column {number}"
        names.append(f"{name} ({number})" if name in names else name)
    return names
