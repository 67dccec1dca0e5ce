"""Reads descriptions and popularity from the CirrusSearch dump of the English Wikipedia."""

from collections.abc import Iterator, Sequence
from functools import partial
from itertools import islice
from pathlib import Path
from typing import NamedTuple

import orjson

from sayso.catalog.identifiers import format_identifier
from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.lookup import EntrySummary, find_by_identifiers
from sayso.catalog.readers.context import ReadContext, list_files

_FORMAT_NAME = "a Wikipedia CirrusSearch dump"
_LOOKUP_BATCH_SIZE = 2000


class _Article(NamedTuple):
    title: str
    wikidata_id: str
    opening_text: str
    popularity: float


def read_wikipedia(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    """An article does not say what kind of work it is about, so the catalog is asked."""
    for path in list_files(paths, "*json*"):
        articles = context.parse_lines(path, _FORMAT_NAME, _parse_article)
        while batch := list(islice(articles, _LOOKUP_BATCH_SIZE)):
            identifiers = [format_identifier("wikidata", article.wikidata_id) for article in batch]
            with context.runtime.transaction() as session:
                entries = find_by_identifiers(session, identifiers)
            for article, identifier in zip(batch, identifiers, strict=True):
                context.report.unmatched_count += not entries[identifier]
                yield from map(partial(_build_record, article), entries[identifier][:1])


def _parse_article(line: bytes) -> _Article | None:
    document = orjson.loads(line)
    if document.keys() == {"index"} or document["namespace"] != 0:
        return None
    if not document.get("wikibase_item"):
        return None
    return _Article(
        document["title"],
        document["wikibase_item"],
        (document.get("opening_text") or "").replace("\x00", ""),
        max(float(document.get("popularity_score") or 0), 0),
    )


def _build_record(article: _Article, entry: EntrySummary) -> SourceRecord:
    return SourceRecord(
        category=entry.category,
        source="wikipedia",
        source_id=f"article/{article.wikidata_id}",
        title=entry.title,
        description=article.opening_text,
        popularity=article.popularity,
        identifiers={"wikidata": article.wikidata_id, "enwiki": article.title},
        is_enrichment=True,
    )
