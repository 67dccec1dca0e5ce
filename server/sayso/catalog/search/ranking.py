"""Orders matches by popularity (0 to 100) plus a bonus for how well they match."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from sayso.catalog.agreement import compute_distance_km
from sayso.catalog.models import TIER_THRESHOLDS
from sayso.catalog.search.candidates import Candidate
from sayso.catalog.search.classification import MatchKind, classify_match
from sayso.catalog.search.query import SearchQuery

_WHOLE_TITLE_KINDS = {
    MatchKind.EXACT_TITLE,
    MatchKind.TITLE_WITH_CREATOR_OR_YEAR,
    MatchKind.TITLE_VARIANT,
}
_COMPLETION_KINDS = {MatchKind.FIRST_WORDS, MatchKind.FIRST_WORD, MatchKind.FIRST_WORD_PREFIX}
_COVERAGE_BONUS = 15
# A query that begins this many titles is more likely unfinished than misspelled.
_UNFINISHED_QUERY_MIN_COMPLETIONS = 3
_BROAD_QUERY_MAX_LENGTH = 4
_BROAD_QUERY_MIN_MATCHES = 10
_BROAD_QUERY_MAX_BONUS = 58
_DISTANCE_PENALTY_PER_DECADE = 20
_UNKNOWN_DISTANCE_KM = 1000.0
_NEARBY_POPULARITY_WEIGHT = 0.3
_NEARBY_BONUS_WEIGHT = 0.5


class Match(NamedTuple):
    kind: MatchKind
    candidate: Candidate


def select_matches(query: SearchQuery, candidates: Iterable[Candidate]) -> list[Match]:
    return [
        Match(kind, candidate)
        for candidate in dict.fromkeys(candidates)
        if (kind := classify_match(query, candidate))
    ]


def rank_matches(query: SearchQuery, matches: list[Match]) -> list[Candidate]:
    """Return one candidate for each entry of `matches`, best first.

    The best match of a whole title leads however obscure it is, unless the query is a short,
    common word or is ranked by distance.
    """
    matches = _demote_unlikely_typos(matches)
    is_broad = _is_broad_query(query, matches)
    ranked = sorted(
        matches,
        key=lambda match: (-_compute_score(query, match, is_broad), match.candidate.entry_id),
    )
    if query.location is None and not is_broad:
        leader = next((match for match in ranked if match.kind in _WHOLE_TITLE_KINDS), None)
        ranked = [leader, *ranked] if leader else ranked
    best_candidates: dict[str, Candidate] = {}
    for _, candidate in ranked:
        best_candidates.setdefault(candidate.entry_id, candidate)
    return list(best_candidates.values())


def _demote_unlikely_typos(matches: list[Match]) -> list[Match]:
    completion_count = sum(match.kind in _COMPLETION_KINDS for match in matches)
    if completion_count < _UNFINISHED_QUERY_MIN_COMPLETIONS:
        return matches
    return [
        match._replace(kind=MatchKind.UNLIKELY_TYPO)
        if match.kind is MatchKind.MISSPELLED_TITLE
        else match
        for match in matches
    ]


def _is_broad_query(query: SearchQuery, matches: list[Match]) -> bool:
    """Return whether `query` is short and begins a word of many well-known titles."""
    if len(query.text) > _BROAD_QUERY_MAX_LENGTH:
        return False
    word = f" {query.text} " if len(query.text) == _BROAD_QUERY_MAX_LENGTH else f" {query.text}"
    well_known_ids = {
        candidate.entry_id
        for _, candidate in matches
        if candidate.popularity >= TIER_THRESHOLDS[1] and word in f" {candidate.title} "
    }
    return len(well_known_ids) >= _BROAD_QUERY_MIN_MATCHES


def _compute_score(query: SearchQuery, match: Match, is_broad: bool) -> float:
    kind, candidate = match
    if is_broad:
        bonus: float = min(kind, _BROAD_QUERY_MAX_BONUS)
    else:
        bonus = kind + _COVERAGE_BONUS * _compute_coverage(query, match)
    if query.location is None:
        return candidate.popularity + bonus
    distance_km = _UNKNOWN_DISTANCE_KM
    if candidate.lat is not None and candidate.lng is not None:
        distance_km = compute_distance_km(*query.location, candidate.lat, candidate.lng)
    penalty = _DISTANCE_PENALTY_PER_DECADE * math.log10(1 + distance_km)
    return _NEARBY_POPULARITY_WEIGHT * candidate.popularity + _NEARBY_BONUS_WEIGHT * bonus - penalty


def _compute_coverage(query: SearchQuery, match: Match) -> float:
    """Return how much of the title the query covers, from 0 to 1."""
    if match.kind in _WHOLE_TITLE_KINDS:
        return 1
    if match.kind in (MatchKind.CREATOR, MatchKind.CREATOR_WORD):
        return 0.5
    lengths = len(query.title_key), len(match.candidate.title_key)
    return min(lengths) / max(lengths)
