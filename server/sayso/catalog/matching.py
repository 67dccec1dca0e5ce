"""Automatic matching of typed or imported titles to catalog entries.

A missing match costs the user one search and a wrong one corrupts an item, so every ambiguous
query stays unmatched.
"""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from sayso.catalog.agreement import do_addresses_agree, do_creators_agree
from sayso.catalog.entries import fetch_results
from sayso.catalog.identifiers import format_identifier, have_conflicting_identifiers
from sayso.catalog.lookup import EntrySummary, find_by_identifiers, find_by_title_keys
from sayso.catalog.normalization import build_title_key, normalize_text
from sayso.catalog.schemas import CatalogResult

_TRAILING_ARTICLE = re.compile(r"(.+), (the|an?)", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class MatchQuery:
    category: str
    title: str
    year: int | None = None
    creator: str | None = None
    address: str | None = None
    identifiers: Mapping[str, str] = field(default_factory=dict)
    """Values by scheme, such as {"imdb": "tt0083658"}."""


def match_entries(session: Session, queries: Sequence[MatchQuery]) -> list[CatalogResult | None]:
    """Return for each of `queries` the one entry that it can mean, or None."""
    titles = [_normalize_title(query.title) for query in queries]
    title_keys = [(q.category, build_title_key(t)) for q, t in zip(queries, titles, strict=True)]
    entries_by_title = find_by_title_keys(session, title_keys)
    entries_by_identifier = find_by_identifiers(
        session, [identifier for query in queries for identifier in _list_identifiers(query)]
    )
    entry_ids = [
        _match_identifiers(query, entries_by_identifier, entries_by_title[title_key])
        or _match_title(query, title, entries_by_title[title_key])
        for query, title, title_key in zip(queries, titles, title_keys, strict=True)
    ]
    results = fetch_results(session, [entry_id for entry_id in entry_ids if entry_id])
    return [results.get(entry_id) if entry_id else None for entry_id in entry_ids]


def find_identified_entry(session: Session, scheme: str, value: str) -> CatalogResult | None:
    """Return the entry with an identifier in any category, or None unless there is exactly one."""
    identifier = format_identifier(scheme, value)
    entry_ids = [entry.id for entry in find_by_identifiers(session, [identifier])[identifier]]
    return fetch_results(session, entry_ids).get(entry_ids[0]) if len(entry_ids) == 1 else None


def _normalize_title(title: str) -> str:
    inverted = _TRAILING_ARTICLE.fullmatch(title.strip())
    return normalize_text(f"{inverted[2]} {inverted[1]}" if inverted else title)


def _list_identifiers(query: MatchQuery) -> list[str]:
    return [
        format_identifier(scheme, value) for scheme, value in query.identifiers.items() if value
    ]


def _match_identifiers(
    query: MatchQuery,
    entries_by_identifier: defaultdict[str, list[EntrySummary]],
    same_title_entries: list[EntrySummary],
) -> str | None:
    """Match by identifier. If several entries have it, the title decides."""
    entry_ids = {
        entry.id
        for identifier in _list_identifiers(query)
        for entry in entries_by_identifier[identifier]
        if entry.category == query.category
    }
    if len(entry_ids) > 1:
        entry_ids &= {entry.id for entry in same_title_entries}
    return entry_ids.pop() if len(entry_ids) == 1 else None


def _match_title(query: MatchQuery, title: str, entries: list[EntrySummary]) -> str | None:
    """Match the entry that most details confirm, or else the only entry with this spelling.

    "The Batman" is not "Batman", so another spelling matches only when a detail confirms it.
    """
    same_spelling_ids = {entry.id for entry in entries if _has_title(entry, title)}
    confirmations = {
        entry.id: count
        for entry in entries
        if (count := _count_confirmations(query, entry)) is not None
    }
    best_count = max(confirmations.values(), default=0)
    best_ids = {entry_id for entry_id, count in confirmations.items() if count == best_count}
    if best_count == 0 and len(same_spelling_ids) != 1:
        return None
    if best_count == 0 or len(best_ids) > 1:
        best_ids &= same_spelling_ids
    return best_ids.pop() if len(best_ids) == 1 else None


def _has_title(entry: EntrySummary, title: str) -> bool:
    compact_title = title.replace(" ", "")
    return any(
        normalize_text(spelling).replace(" ", "") == compact_title
        for spelling in (entry.title, *entry.alternative_titles)
    )


def _count_confirmations(query: MatchQuery, entry: EntrySummary) -> int | None:
    """Return how many details of `query` agree with `entry`, or None if one conflicts."""
    agreements = []
    if query.year is not None and entry.year is not None:
        agreements.append(query.year == entry.year)
    if query.creator and entry.creator:
        agreements.append(do_creators_agree(query.creator, entry.creator))
    if query.address and entry.address:
        agreements.append(do_addresses_agree(query.address, entry.address))
    if not all(agreements) or have_conflicting_identifiers(
        _list_identifiers(query), entry.identifiers
    ):
        return None
    return len(agreements)
