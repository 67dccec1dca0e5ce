"""The dump formats that can be loaded."""

from collections.abc import Callable, Iterator, Sequence
from enum import StrEnum
from pathlib import Path

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext
from sayso.catalog.readers.json_lines import read_json_lines


class DumpFormat(StrEnum):
    JSONL = "jsonl"


READERS: dict[DumpFormat, Callable[[Sequence[Path], ReadContext], Iterator[SourceRecord]]] = {
    DumpFormat.JSONL: read_json_lines,
}
