"""What all readers share: decompression, progress and the handling of bad rows."""

import bz2
import csv
import gzip
import json
import lzma
import sqlite3
import tarfile
import zlib
from codecs import BOM_UTF8
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from io import BufferedIOBase
from pathlib import Path
from typing import IO, TypeVar, cast

from pydantic import ValidationError
from rich.progress import Progress

from sayso.catalog.loading.report import DumpFormatError, LoadReport
from sayso.core.runtime import Runtime

Row = TypeVar("Row")
Parsed = TypeVar("Parsed")

MAX_LINE_BYTES = 32 * 1024 * 1024
# A file whose first rows are all invalid is of another format.
_MAX_LEADING_BAD_ROWS = 50
_DECOMPRESSORS: dict[str, Callable[[IO[bytes]], BufferedIOBase]] = {
    ".gz": gzip.open,
    ".tgz": gzip.open,
    ".bz2": bz2.open,
    ".xz": lzma.open,
}
_FILE_ERRORS = (
    *(OSError, EOFError, UnicodeDecodeError, json.JSONDecodeError, zlib.error, lzma.LZMAError),
    *(csv.Error, tarfile.TarError, sqlite3.DatabaseError),
)
# What parsing raises when a row is not JSON, lacks a field, or has one of another type.
_ROW_ERRORS = (ValueError, LookupError, TypeError, AttributeError)


@dataclass(frozen=True)
class ReadContext:
    runtime: Runtime
    report: LoadReport
    progress: Progress

    @contextmanager
    def open_file(self, path: Path) -> Iterator[IO[bytes]]:
        """Open `path` with a progress bar, decompressing it according to its suffix."""
        with convert_file_errors(path), ExitStack() as stack:
            task_id = self.progress.add_task(f"Reading {path.name}")
            stack.callback(self.progress.remove_task, task_id)
            file: IO[bytes] = stack.enter_context(self.progress.open(path, "rb", task_id=task_id))
            if path.suffix in _DECOMPRESSORS:
                file = cast(IO[bytes], stack.enter_context(_DECOMPRESSORS[path.suffix](file)))
            yield file

    @contextmanager
    def open_member(self, path: Path, member_pattern: str) -> Iterator[IO[bytes]]:
        """Open the member of the tar archive `path`, or `path` itself if it is no archive."""
        with self.open_file(path) as file:
            if not {".tar", ".tgz"} & set(path.suffixes):
                yield file
                return
            with tarfile.open(fileobj=file, mode="r|") as archive:
                members = (member for member in archive if Path(member.name).match(member_pattern))
                member_file = next(filter(None, map(archive.extractfile, members)), None)
                if member_file is None:
                    raise DumpFormatError(f"{path} has no member named {member_pattern}")
                yield member_file

    def parse_lines(
        self, path: Path, format_name: str, parse: Callable[[bytes], Parsed | None]
    ) -> Iterator[Parsed]:
        with self.open_file(path) as file:
            yield from self.parse_rows(path, format_name, iterate_lines(path, file), parse)

    def parse_rows(
        self,
        path: Path,
        format_name: str,
        rows: Iterable[Row],
        parse: Callable[[Row], Parsed | None],
    ) -> Iterator[Parsed]:
        """Yield `parse` of each row unless it returns None, and report the rows that it refuses."""
        first_problem, has_valid_row = None, False
        for row_number, row in enumerate(rows, start=1):
            if not row:
                continue
            try:
                parsed = parse(row)
            except _ROW_ERRORS as error:
                problem = f"row {row_number}: {_describe_error(error)}"
                first_problem = first_problem or problem
                self.report.add_rejection(f"{path.name}, {problem}")
                if not has_valid_row and row_number >= _MAX_LEADING_BAD_ROWS:
                    break
                continue
            has_valid_row = True
            if parsed is not None:
                yield parsed
        if not has_valid_row:
            raise DumpFormatError(f"{path} is not {format_name} ({first_problem or 'no rows'})")


@contextmanager
def convert_file_errors(path: Path, format_name: str = "readable") -> Iterator[None]:
    try:
        yield
    except _FILE_ERRORS as error:
        raise DumpFormatError(f"{path} is not {format_name} ({error})") from error


def iterate_lines(path: Path, file: IO[bytes]) -> Iterator[bytes]:
    """Yield the lines of `file` without line endings or a byte order mark."""
    while line := file.readline(MAX_LINE_BYTES):
        if len(line) == MAX_LINE_BYTES:
            raise DumpFormatError(f"{path} has a line longer than {MAX_LINE_BYTES} bytes")
        yield line.removeprefix(BOM_UTF8).strip()


def list_files(paths: Sequence[Path], pattern: str) -> list[Path]:
    """Return `paths` with each directory replaced by its files whose names match `pattern`."""
    files = []
    for path in paths:
        matches = sorted(path.glob(pattern)) if path.is_dir() else [path]
        if not matches:
            raise DumpFormatError(f"{path} has no file named {pattern}")
        files += matches
    return files


def _describe_error(error: Exception) -> str:
    if isinstance(error, ValidationError):
        problem = error.errors()[0]
        return f"{problem['loc'][0]}: {problem['msg']}" if problem["loc"] else problem["msg"]
    return f"missing field {error}" if isinstance(error, KeyError) else str(error)[:200]
