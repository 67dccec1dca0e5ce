"""Reads books from the tab-separated dumps of Open Library."""

import re
from collections.abc import Iterator, Sequence
from functools import partial
from pathlib import Path
from statistics import mean
from typing import Any

import orjson

from sayso.catalog.loading.records import MAX_IDENTIFIER_VALUES, SourceRecord
from sayso.catalog.loading.report import DumpFormatError
from sayso.catalog.readers.context import ReadContext, list_files
from sayso.catalog.readers.join_store import JoinStore, open_join_store
from sayso.catalog.readers.values import parse_year

_DUMP_NAME = re.compile("works|authors|editions|ratings|reading-log")
_FORMAT_NAME = "an Open Library dump"
_MIN_RATING_VOTES = 3
_MAX_AUTHORS = 3


def read_openlibrary(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    """With the ratings or the reading log, read only the works that appear in them."""
    files = list_files(paths, "*.txt*")
    dumps = {match[0]: path for path in files if (match := _DUMP_NAME.search(path.name))}
    if "works" not in dumps:
        raise DumpFormatError(f"{paths[0]} has no Open Library dump named ol_dump_works")
    is_filtered = "ratings" in dumps or "reading-log" in dumps
    with open_join_store() as store:
        for dump_name, table_name, parse in (
            ("ratings", "readers", _parse_reader),
            ("reading-log", "readers", _parse_reader),
            ("authors", "authors", _parse_author),
            ("editions", "editions", partial(_parse_edition, store, is_filtered)),
        ):
            if dump_name in dumps:
                store.add_rows(
                    table_name, context.parse_lines(dumps[dump_name], _FORMAT_NAME, parse)
                )
        parse_work = partial(_parse_work, store, is_filtered)
        yield from context.parse_lines(dumps["works"], _FORMAT_NAME, parse_work)


def _parse_document(line: bytes, type_name: str) -> dict[str, Any]:
    line_type, _, _, _, content = line.split(b"\t", 4)
    if line_type.decode() != f"/type/{type_name}":
        raise ValueError(f"expected /type/{type_name}, got {line_type.decode()}")
    document: dict[str, Any] = orjson.loads(content)
    return document


def _parse_reader(line: bytes) -> tuple[str, object]:
    """Parse a rating from 1 to 5, or a row of the reading log, whose rating is None."""
    work_key, _, rating_or_shelf, _ = line.decode().split("\t")
    return work_key, int(rating_or_shelf) if rating_or_shelf.isdigit() else None


def _parse_author(line: bytes) -> tuple[str, object]:
    author = _parse_document(line, "author")
    return author["key"], author.get("name")


def _parse_edition(store: JoinStore, is_filtered: bool, line: bytes) -> tuple[str, object] | None:
    edition = _parse_document(line, "edition")
    work_key = edition["works"][0]["key"] if edition.get("works") else None
    if work_key is None or (is_filtered and not store.has_key("readers", work_key)):
        return None
    isbns = edition.get("isbn_13") or edition.get("isbn_10") or []
    return work_key, {"year": parse_year(edition.get("publish_date")), "isbns": isbns}


def _parse_work(store: JoinStore, is_filtered: bool, line: bytes) -> SourceRecord | None:
    work = _parse_document(line, "work")
    readers = store.list_values("readers", work["key"])
    if is_filtered and not readers:
        return None
    ratings = [rating for rating in readers if rating]
    editions = store.list_values("editions", work["key"])
    years = [parse_year(work.get("first_publish_date")), *(edition["year"] for edition in editions)]
    isbns = [isbn for edition in editions for isbn in edition["isbns"]]
    cover_id = next((cover for cover in work.get("covers", []) if cover and cover > 0), None)
    description = work.get("description")
    work_id = work["key"].removeprefix("/works/")
    return SourceRecord(
        category="book",
        source="openlibrary",
        source_id=work_id,
        title=work["title"],
        alternative_titles=[f"{work['title']}: {work['subtitle']}"] if "subtitle" in work else [],
        year=min(filter(None, years), default=None),
        creator=_join_authors(store, work),
        description=description["value"] if isinstance(description, dict) else description,
        rating=round(2 * mean(ratings), 1) if len(ratings) >= _MIN_RATING_VOTES else None,
        rating_votes=len(ratings),
        popularity=len(readers),
        artwork_url=cover_id
        and f"https://covers.openlibrary.org/b/id/{cover_id}-L.jpg?default=false",
        identifiers={"openlibrary": work_id, "isbn": isbns[:MAX_IDENTIFIER_VALUES]},
    )


def _join_authors(store: JoinStore, work: dict[str, Any]) -> str:
    authors = [role.get("author") for role in work.get("authors", [])[:_MAX_AUTHORS]]
    keys = [author["key"] if isinstance(author, dict) else author for author in authors if author]
    return ", ".join(filter(None, (store.get_first_value("authors", key) for key in keys)))
