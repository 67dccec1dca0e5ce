"""Decides how a candidate matches a query."""

import re
from enum import IntEnum

from rapidfuzz.distance import OSA

from sayso.catalog.models import TIER_THRESHOLDS
from sayso.catalog.normalization import ARTICLES, strip_article
from sayso.catalog.search.candidates import Candidate
from sayso.catalog.search.query import OPTIONAL_WORDS, SearchQuery
from sayso.catalog.terms import MIN_TYPO_LENGTH

_DIGIT = re.compile("[0-9]")
_DESCRIPTIVE_WORDS = OPTIONAL_WORDS | {
    *("movie", "film", "tv", "show", "series", "season", "book", "novel", "album", "podcast"),
    *("restaurant", "bar", "cafe"),
}


class MatchKind(IntEnum):
    """How a candidate matches the query. The value is the bonus."""

    EXACT_TITLE = 80
    TITLE_WITH_CREATOR_OR_YEAR = 75
    FIRST_WORDS = 65
    TITLE_VARIANT = 50
    """The whole title, with or without context, but for its spaces, numerals or article."""
    FIRST_WORD = 48
    CREATOR = 46
    FIRST_WORD_PREFIX = 42
    ABBREVIATED_FIRST_WORDS = 40
    """The beginnings of the title's first words, as in "shaw redem"."""
    TITLE_WITHOUT_TYPED_ARTICLE = 35
    CREATOR_WORD = 32
    """One word of a longer name."""
    MISSPELLED_TITLE = 30
    TITLE_PREFIX_IGNORING_SPACES = 26
    TITLE_PHRASE = 25
    WORDS = 12
    UNLIKELY_TYPO = 10
    """A misspelled title, for a query that also begins several titles."""
    MISSPELLED_WORDS = -10
    TITLE_WITH_UNKNOWN_WORDS = -20


def classify_match(query: SearchQuery, candidate: Candidate) -> MatchKind | None:
    """Return None if `candidate` does not match."""
    return _classify_title_match(query, candidate) or _classify_other_match(query, candidate)


def _classify_title_match(query: SearchQuery, candidate: Candidate) -> MatchKind | None:
    """Classify a query that is the title or its beginning, without a mistake."""
    title = candidate.title
    if title == query.text:
        return MatchKind.EXACT_TITLE
    if candidate.title_key == query.title_key:
        has_extra_article = _has_extra_article(query, candidate)
        return (
            MatchKind.TITLE_WITHOUT_TYPED_ARTICLE if has_extra_article else MatchKind.TITLE_VARIANT
        )
    spellings = (f"{title} ", f"{strip_article(title)} ")
    if not spellings[0].startswith(query.text) and not spellings[1].startswith(query.text):
        return None
    if len(query.words) > 1:
        return MatchKind.FIRST_WORDS
    is_whole_word = any(spelling.startswith(f"{query.text} ") for spelling in spellings)
    return MatchKind.FIRST_WORD if is_whole_word else MatchKind.FIRST_WORD_PREFIX


def _classify_other_match(query: SearchQuery, candidate: Candidate) -> MatchKind | None:
    missing_words = [word for word in query.required_words if not _has_word(candidate, word)]
    if not missing_words and _is_title_with_context(query, candidate):
        has_whole_title = f" {candidate.title} " in f" {query.text} "
        if has_whole_title and not _has_extra_article(query, candidate):
            return MatchKind.TITLE_WITH_CREATOR_OR_YEAR
        return MatchKind.TITLE_VARIANT
    compact_title = candidate.title.replace(" ", "")
    if compact_title == query.compact_text:
        return MatchKind.TITLE_VARIANT
    if f" {query.text} " in f" {candidate.creator} " and query.text not in OPTIONAL_WORDS:
        is_whole_name = query.text == strip_article(candidate.creator)
        return (
            MatchKind.CREATOR if is_whole_name or len(query.words) > 1 else MatchKind.CREATOR_WORD
        )
    if not missing_words and _abbreviates_first_words(query, candidate):
        return MatchKind.ABBREVIATED_FIRST_WORDS
    if _is_one_edit_apart(query.title_key, candidate.title_key) or _is_one_edit_apart(
        query.compact_text, compact_title
    ):
        # A different number more often names a sequel than it is a typo.
        has_same_digits = _DIGIT.findall(query.title_key) == _DIGIT.findall(candidate.title_key)
        return MatchKind.MISSPELLED_TITLE if has_same_digits else MatchKind.MISSPELLED_WORDS
    if candidate.title_key.startswith(query.compact_text):
        return MatchKind.TITLE_PREFIX_IGNORING_SPACES
    if _matches_only_elision(query, candidate):
        return None
    if not missing_words:
        is_phrase = f" {strip_article(query.text)}" in f" {candidate.title}"
        return MatchKind.TITLE_PHRASE if is_phrase else MatchKind.WORDS
    if len(missing_words) <= 2 and all(_has_similar_word(candidate, w) for w in missing_words):
        return MatchKind.MISSPELLED_WORDS
    if _is_title_with_unknown_words(query, candidate):
        return MatchKind.TITLE_WITH_UNKNOWN_WORDS
    return None


def _has_word(candidate: Candidate, word: str) -> bool:
    """A word matches as a prefix, except that the "2" of a sequel does not begin a year."""
    if word.isdigit() and len(word) <= 2:
        return f" {word} " in f"{candidate.words} " or f" {word}" in f" {candidate.title}"
    return f" {word}" in candidate.words


def _abbreviates_first_words(query: SearchQuery, candidate: Candidate) -> bool:
    typed_words = strip_article(query.text).split()
    title_words = strip_article(candidate.title).split()
    return 1 < len(typed_words) <= len(title_words) and all(
        map(str.startswith, title_words, typed_words)
    )


def _matches_only_elision(query: SearchQuery, candidate: Candidate) -> bool:
    """Return whether a one-word query such as "dune" is the normalized "d'une" of `candidate`.

    An elision shows in that the word without its article is indexed but is not in the title.
    """
    if query.has_apostrophe or len(query.words) > 1 or not query.text.startswith(("d", "l")):
        return False
    title_words, base_word = candidate.title.split(), query.text[1:]
    extra_words = set(candidate.words.split()).difference(title_words)
    return query.text in title_words and base_word in extra_words


def _has_extra_article(query: SearchQuery, candidate: Candidate) -> bool:
    return query.words[0] in ARTICLES and candidate.title == strip_article(candidate.title)


def _is_title_with_context(query: SearchQuery, candidate: Candidate) -> bool:
    """Return whether `query` is the title plus whole words of the creator, year or address."""
    before, title, after = f" {query.text} ".partition(f" {strip_article(candidate.title)} ")
    context = candidate.words[len(candidate.title) + 1 :] + " "
    other_words = set(f"{before} {after}".split()) - OPTIONAL_WORDS
    return bool(title and other_words) and all(f" {word} " in context for word in other_words)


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
