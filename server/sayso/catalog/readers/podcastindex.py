"""Reads podcasts from the SQLite dump of Podcast Index. Feed addresses are never stored."""

import re
import shutil
import sqlite3
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext, convert_file_errors, list_files
from sayso.catalog.readers.values import strip_html

_FORMAT_NAME = "a Podcast Index database"
_CONDITION = "NOT dead AND episodeCount > 0"
_COLUMNS = "id, podcastGuid, title, itunesAuthor, description, imageUrl, itunesId, popularityScore"
_EMAIL_ADDRESS = re.compile(r"[\w.+-]{1,64}@[\w-]+\.[\w.-]+")


def read_podcastindex(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    for path in list_files(paths, "*.db*"):
        with convert_file_errors(path, _FORMAT_NAME), _open_database(context, path) as database:
            (row_count,) = database.execute("SELECT count(*) FROM podcasts").fetchone()
            rows = database.execute(f"SELECT {_COLUMNS} FROM podcasts WHERE {_CONDITION}")
            tracked_rows = context.progress.track(rows, row_count, description="Reading podcasts")
            yield from context.parse_rows(path, _FORMAT_NAME, tracked_rows, _build_record)


@contextmanager
def _open_database(context: ReadContext, path: Path) -> Iterator[sqlite3.Connection]:
    with TemporaryDirectory(prefix="sayso_catalog_") as directory:
        database_path = path if path.suffix == ".db" else Path(directory) / "podcasts.db"
        if database_path != path:
            with context.open_member(path, "*.db") as member, database_path.open("wb") as copy:
                shutil.copyfileobj(member, copy)
        uri = f"{database_path.resolve().as_uri()}?immutable=1"
        with closing(sqlite3.connect(uri, uri=True)) as database:
            database.row_factory = sqlite3.Row
            database.text_factory = lambda value: value.decode(errors="replace")
            yield database


def _build_record(row: sqlite3.Row) -> SourceRecord:
    return SourceRecord(
        category="podcast",
        source="podcastindex",
        source_id=row["podcastGuid"] or row["id"],
        title=strip_html(row["title"]),
        creator=_EMAIL_ADDRESS.sub("", strip_html(row["itunesAuthor"])),
        description=_EMAIL_ADDRESS.sub("", strip_html(row["description"])),
        popularity=row["popularityScore"] or None,
        artwork_url=row["imageUrl"],
        identifiers={"podcastGuid": row["podcastGuid"], "itunes": row["itunesId"] or None},
    )
