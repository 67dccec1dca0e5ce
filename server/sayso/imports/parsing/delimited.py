"""Splits CSV text into records."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from sayso.imports.errors import MalformedCsvError
from sayso.imports.limits import MAX_ROW_COUNT, MAX_UNPACKED_BYTES

LEADING_RECORD_COUNT = 30

_DELIMITERS = ",\t;|"
_SAMPLE_LENGTH = 64 * 1024
# Excel's directive on the first line of a file.
_SEPARATOR_DIRECTIVE = re.compile(r'"?sep=([,\t;|])"?[,\t;|]*\n', re.IGNORECASE)

# An over-long cell is shortened later, so the parser must accept it.
csv.field_size_limit(MAX_UNPACKED_BYTES)


class Record(NamedTuple):
    """A record that is not blank. `number` is its row in a spreadsheet."""

    number: int
    cells: list[str]


def detect_delimiter(text: str) -> str:
    """Return the delimiter that splits the most records into the same number of cells."""
    if directive := _SEPARATOR_DIRECTIVE.match(text):
        return directive[1]

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        widths = Counter(len(record.cells) for record in read_leading_records(text, delimiter))
        return max(((count, width) for width, count in widths.items() if width > 1), default=(0, 0))

    return max(_DELIMITERS, key=score_delimiter)


def read_leading_records(text: str, delimiter: str) -> list[Record]:
    records = _iterate_records(text.lstrip()[:_SAMPLE_LENGTH], delimiter, checks_quotes=False)
    return list(islice(records, LEADING_RECORD_COUNT))


def read_records(text: str, delimiter: str, *, is_quoted: bool = True) -> list[Record]:
    """Read the records, stopping once there are enough to exceed the row limit."""
    records = _iterate_records(text, delimiter, checks_quotes=is_quoted, is_quoted=is_quoted)
    return list(islice(records, 2 * MAX_ROW_COUNT))


def _iterate_records(
    text: str, delimiter: str, *, checks_quotes: bool, is_quoted: bool = True
) -> Iterator[Record]:
    if directive := _SEPARATOR_DIRECTIVE.match(text):
        text = text[directive.end() :]
    lines = io.StringIO(text, newline="\n").readlines()
    reader = csv.reader(
        lines,
        delimiter=delimiter,
        quoting=csv.QUOTE_MINIMAL if is_quoted else csv.QUOTE_NONE,
        skipinitialspace=True,
    )
    start_index = 0
    for number, cells in enumerate(reader, start=1):
        if checks_quotes and reader.line_num - start_index > 1:
            _check_quotes(lines[start_index : reader.line_num], delimiter, start_index + 1)
        start_index = reader.line_num
        if "".join(cells).strip():
            yield Record(number, [cell.strip() for cell in cells])


def _check_quotes(lines: list[str], delimiter: str, line_number: int) -> None:
    """Refuse a multi-line record that results from a stray quote, which would swallow rows."""
    try:
        list(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error as error:
        raise MalformedCsvError(f"A quotation mark on line {line_number} is not closed.") from error
