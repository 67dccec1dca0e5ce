"""Orders candidates by popularity (0 to 100) plus a bonus for how well they match."""

import math
from collections.abc import Iterable
from enum import IntEnum
from typing import NamedTuple

from rapidfuzz.distance import OSA

from sayso.catalog.agreement import compute_distance_km
from sayso.catalog.models import TIER_THRESHOLDS
from sayso.catalog.normalization import ARTICLES, strip_article
from sayso.catalog.search.candidates import Candidate
from sayso.catalog.search.query import OPTIONAL_WORDS, SearchQuery
from sayso.catalog.terms import MIN_TYPO_LENGTH


class MatchKind(IntEnum):
    """How a candidate matches the query. The value is the bonus."""

    EXACT_TITLE = 80
    TITLE_WITH_CREATOR_OR_YEAR = 75
    TITLE_PREFIX_OF_SEVERAL_WORDS = 65
    TITLE_VARIANT = 50
    """The title differs in spaces, in numerals or by an article that the query omits."""
    TITLE_PREFIX = 48
    CREATOR = 46
    TITLE_WITHOUT_TYPED_ARTICLE = 35
    MISSPELLED_TITLE = 30
    TITLE_PREFIX_IGNORING_SPACES = 26
    TITLE_PHRASE = 25
    WORDS = 12
    MISSPELLED_WORDS = -10
    TITLE_WITH_UNKNOWN_WORDS = -20


class Match(NamedTuple):
    score: float
    kind: MatchKind
    candidate: Candidate


_WHOLE_TITLE_KINDS = (
    MatchKind.EXACT_TITLE,
    MatchKind.TITLE_WITH_CREATOR_OR_YEAR,
    MatchKind.TITLE_VARIANT,
)
_COVERAGE_BONUS = 15
_BROAD_QUERY_MAX_LENGTH = 4
_BROAD_QUERY_MIN_MATCHES = 10
_DISTANCE_PENALTY_PER_DECADE = 20
_NEARBY_POPULARITY_WEIGHT = 0.3
_DESCRIPTIVE_WORDS = OPTIONAL_WORDS | {
    *("movie", "film", "tv", "show", "series", "season", "book", "novel", "album", "podcast"),
    *("restaurant", "bar", "cafe"),
}


def score_candidates(query: SearchQuery, candidates: Iterable[Candidate]) -> list[Match]:
    """Score each of `candidates` that matches `query`, and drop the others."""
    matches = []
    for candidate in candidates:
        kind = _classify_title_match(query, candidate) or _classify_other_match(query, candidate)
        if kind is not None:
            matches.append(Match(_compute_score(query, candidate, kind), kind, candidate))
    return matches


def rank_matches(query: SearchQuery, matches: list[Match]) -> list[str]:
    """Return the entry ids of `matches`, best first.

    The best match of a whole title leads however obscure it is, unless the query is a short,
    common word or is ranked by distance.
    """
    ranked = sorted(matches, key=lambda match: (-match.score, match.candidate.entry_id))
    if query.location is None and not _is_broad_query(query, matches):
        leader = next((match for match in ranked if match.kind in _WHOLE_TITLE_KINDS), None)
        ranked = [leader, *ranked] if leader else ranked
    return list(dict.fromkeys(match.candidate.entry_id for match in ranked))


def _is_broad_query(query: SearchQuery, matches: list[Match]) -> bool:
    if len(query.text) > _BROAD_QUERY_MAX_LENGTH:
        return False
    word = f" {query.text} " if len(query.text) == _BROAD_QUERY_MAX_LENGTH else f" {query.text}"
    well_known_ids = {
        candidate.entry_id
        for _, _, candidate in matches
        if candidate.popularity >= TIER_THRESHOLDS[1] and word in f" {candidate.title} "
    }
    return len(well_known_ids) >= _BROAD_QUERY_MIN_MATCHES


def _compute_score(query: SearchQuery, candidate: Candidate, kind: MatchKind) -> float:
    lengths = len(query.title_key), len(candidate.title_key)
    coverage = 0.5 if kind is MatchKind.CREATOR else min(lengths) / max(lengths)
    bonus = kind + _COVERAGE_BONUS * (1 if kind in _WHOLE_TITLE_KINDS else coverage)
    if query.location is None:
        return candidate.popularity + bonus
    distance_km = 1000.0
    if candidate.lat is not None and candidate.lng is not None:
        distance_km = compute_distance_km(*query.location, candidate.lat, candidate.lng)
    penalty = _DISTANCE_PENALTY_PER_DECADE * math.log10(1 + distance_km)
    return _NEARBY_POPULARITY_WEIGHT * candidate.popularity + bonus - penalty


def _classify_title_match(query: SearchQuery, candidate: Candidate) -> MatchKind | None:
    """Classify a query that is the title or its beginning, without a mistake."""
    title = candidate.title
    if title == query.text:
        return MatchKind.EXACT_TITLE
    if candidate.title_key == query.title_key:
        has_extra_article = query.words[0] in ARTICLES and title == strip_article(title)
        return (
            MatchKind.TITLE_WITHOUT_TYPED_ARTICLE if has_extra_article else MatchKind.TITLE_VARIANT
        )
    if title.startswith(query.text) or strip_article(title).startswith(query.text):
        has_several_words = len(query.words) > 1
        return (
            MatchKind.TITLE_PREFIX_OF_SEVERAL_WORDS if has_several_words else MatchKind.TITLE_PREFIX
        )
    return None


def _classify_other_match(query: SearchQuery, candidate: Candidate) -> MatchKind | None:
    missing_words = [word for word in query.required_words if f" {word}" not in candidate.words]
    if not missing_words and _is_title_with_context(query, candidate):
        return MatchKind.TITLE_WITH_CREATOR_OR_YEAR
    compact_title = candidate.title.replace(" ", "")
    if compact_title == query.compact_text:
        return MatchKind.TITLE_VARIANT
    if f" {query.text} " in f" {candidate.creator} ":
        return MatchKind.CREATOR
    if _is_one_edit_apart(query.title_key, candidate.title_key) or _is_one_edit_apart(
        query.compact_text, compact_title
    ):
        return MatchKind.MISSPELLED_TITLE
    if candidate.title_key.startswith(query.compact_text):
        return MatchKind.TITLE_PREFIX_IGNORING_SPACES
    if not missing_words:
        is_phrase = f" {strip_article(query.text)}" in f" {candidate.title}"
        return MatchKind.TITLE_PHRASE if is_phrase else MatchKind.WORDS
    if len(missing_words) <= 2 and all(_has_similar_word(candidate, w) for w in missing_words):
        return MatchKind.MISSPELLED_WORDS
    if _is_title_with_unknown_words(query, candidate):
        return MatchKind.TITLE_WITH_UNKNOWN_WORDS
    return None


def _is_title_with_context(query: SearchQuery, candidate: Candidate) -> bool:
    """Return whether `query` is the title plus whole words of the creator, year or address."""
    before, title, after = f" {query.text} ".partition(f" {strip_article(candidate.title)} ")
    context = candidate.words[len(candidate.title) + 1 :] + " "
    return bool(title) and all(
        word in OPTIONAL_WORDS or f" {word} " in context for word in f"{before} {after}".split()
    )


def _is_title_with_unknown_words(query: SearchQuery, candidate: Candidate) -> bool:
    """Return whether `query` is the title followed by words that do not contradict the entry.

    Examples are "dune movie", a year that is slightly off, and a creator that the entry lacks.
    """
    title, text = strip_article(candidate.title), strip_article(query.text)
    if not text.startswith(f"{title} "):
        return False
    other_words = text[len(title) :].split()
    if not candidate.creator and candidate.popularity >= TIER_THRESHOLDS[-1]:
        return len(other_words) <= 3
    return all(word in _DESCRIPTIVE_WORDS or word.isdigit() for word in other_words)


def _has_similar_word(candidate: Candidate, word: str) -> bool:
    """Return whether `word` is one edit from a word of `candidate` or from a long prefix of one."""
    prefix_lengths = range(len(word) - 1, len(word) + 2) if len(word) > 4 else [len(word) + 2]
    return not word.isdigit() and any(
        _is_one_edit_apart(word, other[:length])
        for other in candidate.words.split()
        for length in prefix_lengths
    )


def _is_one_edit_apart(typed: str, stored: str) -> bool:
    return len(typed) >= MIN_TYPO_LENGTH and OSA.distance(typed, stored, score_cutoff=1) <= 1
