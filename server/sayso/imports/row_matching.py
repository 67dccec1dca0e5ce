"""Matches parsed rows to the catalog in bulk."""

from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy.orm import Session

from sayso.catalog.matching import MatchQuery, match_entries
from sayso.catalog.schemas import CatalogResult
from sayso.imports.parsing.types import ImportRow
from sayso.library.types import Category


class MatchedRow(NamedTuple):
    row: ImportRow
    category: Category
    entry: CatalogResult | None


def match_rows(session: Session, rows: Sequence[ImportRow]) -> list[MatchedRow]:
    """Match each of `rows` as it was read and, failing that, in its alternative reading."""
    matches = _match_readings(session, rows)
    alternatives = {
        index: replace(row, title=row.alternative.title, creator=row.alternative.creator)
        for index, (row, _, entry) in enumerate(matches)
        if entry is None and row.alternative and row.warning != "text_shortened"
    }
    alternative_matches = _match_readings(session, list(alternatives.values()))
    for index, match in zip(alternatives, alternative_matches, strict=True):
        # Only an entry that has a creator can confirm that part of a title is a name.
        if match.entry and (match.entry.creator or not match.row.creator):
            matches[index] = match
    return matches


def _match_readings(session: Session, rows: Sequence[ImportRow]) -> list[MatchedRow]:
    queries = {index: _build_query(row) for index, row in enumerate(rows) if _is_matchable(row)}
    found = match_entries(session, list(queries.values())) if queries else []
    entries = dict(zip(queries, found, strict=True))
    return [MatchedRow(row, _get_category(row), entries.get(i)) for i, row in enumerate(rows)]


def _is_matchable(row: ImportRow) -> bool:
    """A saved map pin is one specific place, which a namesake in another city must not replace."""
    return not (row.category == "place" and row.source_id and not row.address)


def _get_category(row: ImportRow) -> Category:
    if row.category is None:
        raise ValueError(f"row {row.number} has no category")
    return row.category


def _build_query(row: ImportRow) -> MatchQuery:
    title = row.match_title or row.title
    return MatchQuery(
        _get_category(row), title, row.year, row.creator, row.address, row.identifiers
    )
