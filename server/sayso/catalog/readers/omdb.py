"""Reads movies and shows from the CSV tables of omdb.org."""

import csv
import re
from collections.abc import Callable, Iterator, Sequence
from functools import partial
from io import TextIOWrapper
from pathlib import Path
from typing import Literal, TypeVar

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.loading.report import DumpFormatError
from sayso.catalog.readers.context import ReadContext, list_files
from sayso.catalog.readers.join_store import JoinStore, open_join_store
from sayso.catalog.readers.values import build_youtube_url, parse_year

Parsed = TypeVar("Parsed")
Row = dict[str, str]

_WORK_TABLES: dict[str, Literal["movie", "tv"]] = {"all_movies": "movie", "all_series": "tv"}
# For each optional table, the column that it is joined by and the other columns that are used.
_JOINED_TABLES = {
    "all_votes": ("movie_id", "vote_average", "votes_count"),
    "all_seasons": ("parent_id", "name", "date"),
    "all_episodes": ("series_id", "date"),
    "all_movie_aliases_iso": ("movie_id", "name", "language_iso_639_1", "official_translation"),
    "movie_abstracts_en": ("movie_id", "abstract"),
    "movie_links": ("movie_id", "source", "key", "language_iso_639_1"),
    "image_ids": ("object_id", "image_id", "object_type", "image_version"),
    "trailers": ("movie_id", "key", "language_iso_639_1", "source"),
    "all_casts": ("movie_id", "person_id", "job_id"),
    "all_people": ("id", "name"),
}
_CREATOR_JOB_IDS = {"movie": "21", "tv": "772"}
_LINK_SCHEMES = {
    ("wikidata", "xx"): "wikidata",
    ("imdbmovie", "xx"): "imdb",
    ("wikipedia", "en"): "enwiki",
}
_MIN_RATING_VOTES = 3
_NULL_FIELD = re.compile(r"(?<![^,])\\N(?=,|\r?$)")


def read_omdb(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    tables = {path.name.partition(".")[0]: path for path in list_files(paths, "*.csv*")}
    if not tables.keys() & _WORK_TABLES.keys():
        raise DumpFormatError(f"{paths[0]} has no omdb.org table all_movies or all_series")
    with open_join_store() as store:
        for name, columns in _JOINED_TABLES.items():
            if name in tables:
                select_columns = partial(_select_columns, columns)
                store.add_rows(name, _parse_table(context, tables[name], select_columns))
        for name, category in _WORK_TABLES.items():
            if name in tables:
                build_record = partial(_build_record, store, category)
                yield from _parse_table(context, tables[name], build_record)


def _parse_table(
    context: ReadContext, path: Path, parse: Callable[[Row], Parsed]
) -> Iterator[Parsed]:
    with context.open_file(path) as file:
        # The csv module would read the null marker \N as the letter N.
        lines = (_NULL_FIELD.sub("", line) for line in TextIOWrapper(file, "utf-8-sig", newline=""))
        rows = csv.DictReader(lines, escapechar="\\", doublequote=False, restval="")
        yield from context.parse_rows(path, "an omdb.org table", rows, parse)


def _select_columns(columns: tuple[str, ...], row: Row) -> tuple[str, Row]:
    return row[columns[0]], {column: row[column] for column in columns[1:]}


def _build_record(store: JoinStore, category: Literal["movie", "tv"], row: Row) -> SourceRecord:
    work_id = row["id"]
    aliases = [
        alias
        for alias in store.list_values("all_movie_aliases_iso", work_id)
        if alias["language_iso_639_1"] == "en"
    ]
    official_titles = [alias["name"] for alias in aliases if alias["official_translation"] == "1"]
    votes = store.get_first_value("all_votes", work_id)
    vote_count = int(votes["votes_count"]) if votes else 0
    abstract = store.get_first_value("movie_abstracts_en", work_id)
    seasons = [
        season
        for season in store.list_values("all_seasons", work_id)
        if "special" not in season["name"].lower()
    ]
    # The date of a series is its last air date.
    dated_rows = (
        [*store.list_values("all_episodes", work_id), *seasons] if category == "tv" else [row]
    )
    return SourceRecord(
        category=category,
        source="omdb.org",
        source_id=work_id,
        title=official_titles[0] if official_titles else row["name"],
        alternative_titles=[row["name"], *(alias["name"] for alias in aliases)],
        year=min(filter(None, (parse_year(dated["date"]) for dated in dated_rows)), default=None),
        creator=_join_creators(store, work_id, _CREATOR_JOB_IDS[category]),
        description=abstract["abstract"] if abstract else None,
        rating=round(float(votes["vote_average"]), 1) if vote_count >= _MIN_RATING_VOTES else None,
        rating_votes=vote_count,
        popularity=vote_count,
        artwork_url=_find_poster_url(store, work_id),
        trailer_url=_find_trailer_url(store, work_id),
        season_count=len(seasons) if category == "tv" else None,
        identifiers={"omdb": work_id, **_find_identifiers(store, work_id)},
    )


def _join_creators(store: JoinStore, work_id: str, job_id: str) -> str:
    cast = store.list_values("all_casts", work_id)
    person_ids = dict.fromkeys(member["person_id"] for member in cast if member["job_id"] == job_id)
    people = (store.get_first_value("all_people", person_id) for person_id in person_ids)
    return ", ".join(person["name"] for person in people if person)


def _find_poster_url(store: JoinStore, work_id: str) -> str | None:
    for image in store.list_values("image_ids", work_id):
        if image["object_type"] == "Movie":
            version = f"?v={image['image_version']}" if image["image_version"] else ""
            return f"https://www.omdb.org/image/default/{image['image_id']}.jpeg{version}"
    return None


def _find_trailer_url(store: JoinStore, work_id: str) -> str | None:
    for trailer in store.list_values("trailers", work_id):
        if (trailer["source"], trailer["language_iso_639_1"]) == ("youtube", "en"):
            return build_youtube_url(trailer["key"])
    return None


def _find_identifiers(store: JoinStore, work_id: str) -> dict[str, str]:
    return {
        scheme: link["key"]
        for link in store.list_values("movie_links", work_id)
        if (scheme := _LINK_SCHEMES.get((link["source"], link["language_iso_639_1"])))
    }
