"""Unpacks the importable members of a ZIP file, within limits."""

import io
import zipfile
import zlib
from pathlib import PurePosixPath

from sayso.imports.errors import (
    ArchiveTooLargeError,
    MalformedArchiveError,
    SpreadsheetWorkbookError,
    UnsupportedFileTypeError,
)
from sayso.imports.limits import MAX_ARCHIVE_MEMBER_COUNT, MAX_UNPACKED_BYTES, MEBIBYTE
from sayso.imports.parsing.document import Document

_EXTENSIONS = frozenset([".csv", ".tsv", ".json", ".opml", ".xml", ".txt", ".md"])
# Metadata of macOS, and what Letterboxd and Trakt export although the user has removed it.
_EXCLUDED_DIRECTORIES = frozenset(["__macosx", "deleted", "orphaned"])
_EXCLUDED_PREFIXES = (".", "hidden-")
_WORKBOOK_MEMBERS = frozenset(["xl/workbook.xml", "content.xml", "Index/Document.iwa"])
# Other methods decompress without an output bound.
_BOUNDED_METHODS = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)


def is_archive(data: bytes) -> bool:
    return data.startswith((b"PK\x03\x04", b"PK\x05\x06"))


def unpack_archive(data: bytes) -> list[Document]:
    try:
        with zipfile.ZipFile(io.BytesIO(data)) as archive:
            members = _select_members(archive)
            return [Document(info.filename, _read_member(archive, info)) for info in members]
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        raise MalformedArchiveError from error


def _select_members(archive: zipfile.ZipFile) -> list[zipfile.ZipInfo]:
    if _WORKBOOK_MEMBERS.intersection(archive.namelist()):
        raise SpreadsheetWorkbookError
    if "[Content_Types].xml" in archive.namelist():
        raise UnsupportedFileTypeError("Save the document as plain text.")
    members = [info for info in archive.infolist() if _is_importable(info.filename)]
    unpacked_size = sum(info.file_size for info in members)
    if len(members) > MAX_ARCHIVE_MEMBER_COUNT or unpacked_size > MAX_UNPACKED_BYTES:
        raise ArchiveTooLargeError(
            f"The ZIP file unpacks to more than {MAX_UNPACKED_BYTES // MEBIBYTE} MB or"
            f" {MAX_ARCHIVE_MEMBER_COUNT:,} files. Unpack it and import one file at a time.",
        )
    return sorted(members, key=lambda info: info.filename)


def _is_importable(name: str) -> bool:
    path = PurePosixPath(name.lower())
    return (
        path.suffix in _EXTENSIONS
        and not path.name.startswith(_EXCLUDED_PREFIXES)
        and not _EXCLUDED_DIRECTORIES.intersection(path.parts)
    )


def _read_member(archive: zipfile.ZipFile, info: zipfile.ZipInfo) -> bytes:
    if info.compress_type not in _BOUNDED_METHODS:
        raise zipfile.BadZipFile(f"Unsupported compression method {info.compress_type}")
    with archive.open(info) as member:
        # Reading only the declared size bounds a member whose header understates it.
        return member.read(info.file_size)
