"""Reads shows from saved responses of the TVmaze API: index pages and single shows."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

import orjson

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.loading.report import DumpFormatError
from sayso.catalog.readers.context import MAX_LINE_BYTES, ReadContext, list_files
from sayso.catalog.readers.values import parse_year, strip_html

_FORMAT_NAME = "a TVmaze show or index page"


def read_tvmaze(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    for path in list_files(paths, "*.json*"):
        with context.open_file(path) as file:
            try:
                response = orjson.loads(file.read(MAX_LINE_BYTES))
            except orjson.JSONDecodeError as error:
                raise DumpFormatError(f"{path} is not {_FORMAT_NAME} ({error})") from error
        # A page is empty when all of its shows have been deleted.
        if response != []:
            shows = response if isinstance(response, list) else [response]
            yield from context.parse_rows(path, _FORMAT_NAME, shows, _build_record)


def _build_record(show: dict[str, Any]) -> SourceRecord:
    today = datetime.now(UTC).date().isoformat()
    premieres = [season["premiereDate"] for season in show.get("_embedded", {}).get("seasons", [])]
    return SourceRecord(
        category="tv",
        source="tvmaze",
        source_id=show["id"],
        title=show["name"],
        year=parse_year(show["premiered"]),
        description=strip_html(show["summary"]),
        rating=show["rating"]["average"],
        popularity=show["weight"],
        artwork_url=(show["image"] or {}).get("original"),
        season_count=sum(1 for premiere in premieres if premiere and premiere <= today),
        identifiers={"tvmaze": show["id"], "imdb": show["externals"].get("imdb")},
    )
