"""Bulk lookups of entries by identifier and by title, for matching and for merging sources."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.orm import Session

from sayso.catalog.arrays import format_array
from sayso.catalog.schemas import Category


class EntrySummary(NamedTuple):
    """The fields that decide whether an entry is a given work."""

    id: str
    category: Category
    title: str
    alternative_titles: list[str]
    year: int | None
    creator: str | None
    address: str | None
    lat: float | None
    lng: float | None
    identifiers: list[str]
    sources: list[str]


_SUMMARY_COLUMNS = ", ".join(
    ["CAST(entry.id AS text)", *(f"entry.{name}" for name in EntrySummary._fields[1:])]
)
# OFFSET 0 keeps each lateral subquery an index lookup while a load outgrows the table statistics.
_BY_IDENTIFIER = text(f"""
    SELECT query.identifier, {_SUMMARY_COLUMNS}
    FROM unnest(CAST(:identifiers AS text[])) AS query(identifier),
        LATERAL (
            SELECT * FROM catalog_entries WHERE identifiers @> ARRAY[query.identifier] OFFSET 0
        ) AS entry
""")
_BY_TITLE_KEY = text(f"""
    SELECT query.title_key, {_SUMMARY_COLUMNS}
    FROM unnest(CAST(:categories AS text[]), CAST(:title_keys AS text[]))
            AS query(category, title_key),
        LATERAL (
            SELECT DISTINCT entry_id FROM catalog_titles
            WHERE category = query.category AND title_key = query.title_key
        ) AS match,
        LATERAL (SELECT * FROM catalog_entries WHERE id = match.entry_id OFFSET 0) AS entry
""")


def find_by_identifiers(
    session: Session, identifiers: Collection[str]
) -> defaultdict[str, list[EntrySummary]]:
    parameters = {"identifiers": format_array(set(identifiers))}
    rows = session.execute(_BY_IDENTIFIER, parameters).all() if identifiers else []
    entries = defaultdict(list)
    for identifier, *values in rows:
        entries[identifier].append(EntrySummary._make(values))
    return entries


def find_by_title_keys(
    session: Session, keys: Iterable[tuple[str, str]]
) -> defaultdict[tuple[str, str], list[EntrySummary]]:
    """Return the entries that have a title with each of `keys`, given as (category, title key)."""
    unique_keys = set(keys)
    parameters = {
        "categories": format_array(category for category, _ in unique_keys),
        "title_keys": format_array(title_key for _, title_key in unique_keys),
    }
    entries: defaultdict[tuple[str, str], list[EntrySummary]] = defaultdict(list)
    for title_key, *values in session.execute(_BY_TITLE_KEY, parameters).all():
        entry = EntrySummary._make(values)
        entries[entry.category, title_key].append(entry)
    return entries
