"""Reads Sayso's own format: one source record a line."""

from collections.abc import Iterator, Sequence
from functools import partial
from pathlib import Path

from pydantic import TypeAdapter

from sayso.catalog.artwork.images import MAX_IMAGE_BYTES
from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext, list_files

_RECORD_ADAPTER = TypeAdapter(SourceRecord)


def read_json_lines(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    for path in list_files(paths, "*.jsonl*"):
        parse = partial(_parse_line, path.parent.resolve())
        yield from context.parse_lines(path, "a JSON Lines catalog", parse)


def _parse_line(directory: Path, line: bytes) -> SourceRecord:
    record = _RECORD_ADAPTER.validate_json(line)
    if record.artwork_file:
        image_path = (directory / record.artwork_file).resolve()
        if not image_path.is_relative_to(directory) or not image_path.is_file():
            raise ValueError(f"artworkFile {record.artwork_file!r} is not a file in {directory}")
        if image_path.stat().st_size > MAX_IMAGE_BYTES:
            raise ValueError(f"artworkFile {record.artwork_file!r} exceeds {MAX_IMAGE_BYTES} bytes")
        record.artwork_file = str(image_path)
    return record
