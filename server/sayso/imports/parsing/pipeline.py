"""The one path from an uploaded file to clean rows."""

from collections.abc import Iterator
from itertools import chain

from sayso.imports.errors import (
    EmptyFileError,
    FileTooLargeError,
    NoListFoundError,
    SpreadsheetWorkbookError,
    TooManyRowsError,
    UnsupportedFileTypeError,
)
from sayso.imports.limits import MAX_FILE_BYTES, MAX_LINE_COUNT, MEBIBYTE
from sayso.imports.parsing.archive import is_archive, unpack_archive
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.rows import check_row_count, clean_row, compute_row_key, merge_row
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.readers.registry import GENERIC_SOURCES, READERS, detect_source, resolve_source
from sayso.library.types import Category

_LEGACY_WORKBOOK_SIGNATURE = b"\xd0\xcf\x11\xe0"
# PDF, RTF, PNG, JPEG, GIF, gzip and HTML.
_UNSUPPORTED_SIGNATURES = (
    b"%PDF",
    b"{\\rtf",
    b"\x89PNG",
    b"\xff\xd8\xff",
    b"GIF8",
    b"\x1f\x8b",
    b"<!DOCTYPE html",
    b"<!doctype html",
    b"<html",
)


def parse_file(document: Document, options: ImportOptions) -> ParsedFile:
    """Parse an upload. The result depends only on the arguments, so a job can resume with it.

    Raises ImportFileError if the file as a whole cannot be imported.
    """
    _check_file(document.data)
    if is_archive(document.data):
        members = unpack_archive(document.data)
        _check_line_count(members)
        parsed = _read_archive(members, options)
    else:
        _check_line_count([document])
        parsed = _read_document(document, options)
    check_row_count(len(parsed.rows))

    first_row_by_key: dict[str, ImportRow] = {}
    for row in parsed.rows:
        clean_row(row)
        if row.failure is None:
            first_row = first_row_by_key.setdefault(compute_row_key(row), row)
            if first_row is not row:
                merge_row(first_row, row)
                clean_row(first_row)
    return parsed


def _check_file(data: bytes) -> None:
    if len(data) > MAX_FILE_BYTES:
        raise FileTooLargeError(
            f"The file is larger than {MAX_FILE_BYTES // MEBIBYTE} MB."
            " Split it and import each part.",
        )
    if not data.strip():
        raise EmptyFileError
    if data.startswith(_LEGACY_WORKBOOK_SIGNATURE):
        raise SpreadsheetWorkbookError
    if data.startswith(_UNSUPPORTED_SIGNATURES):
        raise UnsupportedFileTypeError


def _check_line_count(documents: list[Document]) -> None:
    counts = (max(each.data.count(b"\n"), each.data.count(b"\r")) for each in documents)
    if sum(counts) > MAX_LINE_COUNT:
        raise TooManyRowsError(f"The file has more than {MAX_LINE_COUNT:,} lines.")


def _read_document(document: Document, options: ImportOptions) -> ParsedFile:
    source = resolve_source(document, options.source)
    parsed = READERS[source].read(document, options)
    is_reading_preset = options.source == "readingSite" and source in GENERIC_SOURCES
    parsed.source = "readingSite" if is_reading_preset else source

    inferred: Category = "book" if is_reading_preset else parsed.default_category or "movie"
    uncategorized = [row for row in parsed.rows if row.category is None and row.failure is None]
    parsed.default_category = (options.default_category or inferred) if uncategorized else None
    for row in uncategorized:
        row.category = parsed.default_category
    return parsed


def _read_archive(documents: list[Document], options: ImportOptions) -> ParsedFile:
    """Read the members of a ZIP file as one list.

    A service's archive also holds profiles, comments and settings. Those read as generic files,
    so generic members count only if no member comes from a known service.
    """
    members = [(detect_source(member), member) for member in documents if member.data.strip()]
    selected = (
        [member for source, member in members if source not in GENERIC_SOURCES]
        or _select_notion_databases([member for source, member in members if source == "notion"])
        or [member for _, member in members]
    )
    if not selected:
        raise NoListFoundError("The ZIP file contains no list of titles.")
    if len(selected) == 1:
        return _read_document(selected[0], options)

    member_options = ImportOptions(
        default_category=options.default_category, date_order=options.date_order
    )
    return _combine_files(_read_document(member, member_options) for member in selected)


def _combine_files(files: Iterator[ParsedFile]) -> ParsedFile:
    """Return one row per work, which the diary, ratings and watched files may each list."""
    first = next(files)
    combined = ParsedFile(first.source, [])
    row_by_work: dict[object, ImportRow] = {}
    for parsed in chain([first], files):
        combined.default_category = combined.default_category or parsed.default_category
        combined.date_order = combined.date_order or parsed.date_order
        for row in parsed.rows:
            work = (compute_row_key(row), row.recommender) if row.title else object()
            if work in row_by_work:
                merge_row(row_by_work[work], row)
            else:
                row.number = len(combined.rows) + 1
                row_by_work[work] = row
                combined.rows.append(row)
        check_row_count(len(combined.rows))
    return combined


def _select_notion_databases(documents: list[Document]) -> list[Document]:
    """Notion exports each database twice; the "_all" copy has every row and column."""
    stems = {document.stem for document in documents}
    return [document for document in documents if f"{document.stem}_all" not in stems]
