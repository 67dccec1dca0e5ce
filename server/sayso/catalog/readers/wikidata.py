"""Reads the JSON dump of Wikidata, to enrich entries and to add films and shows.

A creator is a reference to another entity, so a second pass over the dump collects the names.
"""

import re
from collections.abc import Iterator, Sequence
from functools import partial
from pathlib import Path
from typing import Any

import orjson

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext, list_files
from sayso.catalog.readers.join_store import JoinStore, open_join_store
from sayso.catalog.readers.values import build_youtube_url, parse_year
from sayso.catalog.schemas import Category

Entity = dict[str, Any]

_FORMAT_NAME = "a Wikidata JSON dump"
_CATEGORIES_BY_CLASS: dict[str, Category] = {
    **dict.fromkeys(("Q11424", "Q202866"), "movie"),
    **dict.fromkeys(("Q5398426", "Q117467246", "Q63952888", "Q1259759", "Q581714"), "tv"),
    "Q7725634": "book",
    "Q482994": "music",
    "Q24634210": "podcast",
}
_CREATOR_PROPERTIES = {"movie": "P57", "tv": "P170", "book": "P50", "music": "P175"}
_IDENTIFIER_PROPERTIES = {
    "imdb": "P345",
    "omdb": "P3302",
    "tvmaze": "P8600",
    "tmdb": "P4947",
    "musicbrainz": "P436",
    "openlibrary": "P648",
    "itunes": "P5842",
}
# In order of preference. Percentages are shares of positive reviews, not scores, and are ignored.
_REVIEWERS = {"Q37312": "IMDb", "Q150248": "Metacritic", "Q105584": "Rotten Tomatoes"}
_SCORE = re.compile(r"([0-9]+(?:\.[0-9]+)?)/(100?)")
_TRAILER_ROLE = "Q622550"
_MAX_CREATORS = 3
# These patterns spare decoding the JSON of the 99% of lines that are of no use.
_CLASS_ID = re.compile(f'"({"|".join(_CATEGORIES_BY_CLASS)})"'.encode())
_ENTITY_ID = re.compile(rb'\{"type": ?"\w+",.{0,60}?"id": ?"(\w+)"')


def read_wikidata(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    files = list_files(paths, "*.json*")
    with open_join_store() as store:
        for path in files:
            for record, creator_ids in context.parse_lines(path, _FORMAT_NAME, _parse_work):
                store.add_rows("works", [("", (vars(record), creator_ids))])
                store.add_rows("creators", [(creator_id, None) for creator_id in creator_ids])
        for path in files:
            names = context.parse_lines(path, _FORMAT_NAME, partial(_parse_creator, store))
            store.add_rows("names", names)
        for fields, creator_ids in store.iterate_values("works"):
            creators = (store.get_first_value("names", creator_id) for creator_id in creator_ids)
            yield SourceRecord(**fields | {"creator": ", ".join(filter(None, creators))})


def _parse_work(line: bytes) -> tuple[SourceRecord, list[str]] | None:
    if line in (b"[", b"]"):
        return None
    if not _ENTITY_ID.match(line):
        raise ValueError("the line is not an entity")
    if not _CLASS_ID.search(line):
        return None
    entity = orjson.loads(line.removesuffix(b","))
    categories = (_CATEGORIES_BY_CLASS.get(value["id"]) for value in _list_values(entity, "P31"))
    category = next(filter(None, categories), None)
    if category is None or not _get_label(entity):
        return None
    creators = _list_values(entity, _CREATOR_PROPERTIES.get(category, ""))[:_MAX_CREATORS]
    return _build_record(entity, category), [creator["id"] for creator in creators]


def _parse_creator(store: JoinStore, line: bytes) -> tuple[str, str] | None:
    match = _ENTITY_ID.match(line)
    if match is None or not store.has_key("creators", match[1].decode()):
        return None
    return match[1].decode(), _get_label(orjson.loads(line.removesuffix(b",")))


def _build_record(entity: Entity, category: Category) -> SourceRecord:
    sitelinks = entity.get("sitelinks") or {}
    article = sitelinks.get("enwiki", {}).get("title")
    dates = [*_list_values(entity, "P577"), *_list_values(entity, "P580")]
    season_counts = [int(value["amount"]) for value in _list_values(entity, "P2437")]
    rating_source, rating, rating_votes = _find_rating(entity)
    identifiers = {
        scheme: _list_values(entity, property_id)[:1]
        for scheme, property_id in _IDENTIFIER_PROPERTIES.items()
    }
    return SourceRecord(
        category=category,
        source="wikidata",
        source_id=entity["id"],
        title=_get_label(entity),
        alternative_titles=[title["text"] for title in _list_values(entity, "P1476")],
        year=min(filter(None, (parse_year(date["time"]) for date in dates)), default=None),
        rating=rating,
        rating_source=rating_source,
        rating_votes=rating_votes,
        popularity=len(sitelinks),
        trailer_url=_find_trailer_url(entity),
        season_count=max(season_counts, default=None) if category == "tv" else None,
        identifiers={"wikidata": entity["id"], "enwiki": article, **identifiers},
        is_enrichment=category not in ("movie", "tv") or article is None,
    )


def _find_rating(entity: Entity) -> tuple[str | None, float | None, int | None]:
    """Return the reviewer's name, the score out of 10 and the number of reviews."""
    for reviewer_id, name in _REVIEWERS.items():
        for value, qualifiers in _list_statements(entity, "P444"):
            score = _SCORE.fullmatch(value)
            if score and _get_qualifier(qualifiers, "P447").get("id") == reviewer_id:
                review_count = _get_qualifier(qualifiers, "P7887").get("amount")
                rating = round(10 * float(score[1]) / int(score[2]), 1)
                return name, rating, int(review_count) if review_count else None
    return None, None, None


def _find_trailer_url(entity: Entity) -> str | None:
    """A YouTube id without the trailer role can be the whole film."""
    for video_id, qualifiers in _list_statements(entity, "P1651"):
        if _get_qualifier(qualifiers, "P3831").get("id") == _TRAILER_ROLE:
            return build_youtube_url(video_id)
    return None


def _get_label(entity: Entity) -> str:
    labels = entity.get("labels") or {}
    return str((labels.get("en") or labels.get("mul") or {}).get("value", ""))


def _list_statements(entity: Entity, property_id: str) -> list[tuple[Any, Entity]]:
    """Return (value, qualifiers) of the statements that are not deprecated, preferred first."""
    statements = (entity.get("claims") or {}).get(property_id, [])
    return [
        (statement["mainsnak"]["datavalue"]["value"], statement.get("qualifiers", {}))
        for statement in sorted(statements, key=lambda statement: statement["rank"] != "preferred")
        if statement["rank"] != "deprecated" and "datavalue" in statement["mainsnak"]
    ]


def _list_values(entity: Entity, property_id: str) -> list[Any]:
    return [value for value, _ in _list_statements(entity, property_id)]


def _get_qualifier(qualifiers: Entity, property_id: str) -> Entity:
    return dict(qualifiers.get(property_id, [{}])[0].get("datavalue", {}).get("value", {}))
