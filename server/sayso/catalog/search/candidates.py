"""Fetches the few dozen titles that ranking chooses from."""

import re
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy import TextClause

from sayso.catalog.arrays import format_array
from sayso.catalog.models import WORK_CATEGORIES
from sayso.catalog.normalization import build_title_key, strip_article
from sayso.catalog.search import statements
from sayso.catalog.search.query import SearchQuery
from sayso.catalog.terms import (
    CELL_SIZES,
    MIN_TYPO_LENGTH,
    STEM_LENGTH,
    build_category_term,
    build_cell_terms,
    build_typo_patterns,
    build_typo_probes,
    build_word_term,
)
from sayso.core.read_pool import RowReader

# Further words cost an index scan each and narrow the result no more than a filter does.
_MAX_INDEXED_WORDS = 3
_MAX_TITLE_WORDS = 8
_MIN_SELECTIVE_LENGTH = 4
_YEAR = re.compile("(1[89]|20)[0-9]{2}")
_LIKE_WILDCARD = re.compile(r"[\\%_]")


class Candidate(NamedTuple):
    entry_id: str
    title: str
    title_key: str
    creator: str
    words: str
    popularity: float
    lat: float | None
    lng: float | None
    result_row: tuple[object, ...]
    """The entry's RESULT_COLUMNS."""


_TITLE_COLUMN_COUNT = Candidate._fields.index("result_row")


async def fetch_direct_candidates(reader: RowReader, query: SearchQuery) -> list[Candidate]:
    """Fetch the titles that match `query` as typed, or as a whole with one typo."""
    text = query.title_key
    allows_typo = len(text) >= MIN_TYPO_LENGTH and not _LIKE_WILDCARD.search(text)
    lengths = range(len(text) - 1, len(text) + 2) if allows_typo else ()
    parameters = {
        **_build_scope_parameters(query),
        "title_key": query.title_key,
        "article": query.text.removesuffix(strip_article(query.text)),
        "title_keys": _list_possible_title_keys(query),
        "typo_probes": [probe for length in lengths for probe in build_typo_probes(text, length)],
        "typo_patterns": build_typo_patterns(text) if allows_typo else [],
        "terms": [*map(build_word_term, _select_indexed_words(query)), *_list_scope_terms(query)],
        "word_patterns": [f"% {_LIKE_WILDCARD.sub('_', word)}%" for word in query.required_words],
    }
    statement = statements.build_direct_statement(_get_scope(query))
    return await _fetch_candidates(reader, statement, parameters)


async def fetch_relaxed_candidates(reader: RowReader, query: SearchQuery) -> list[Candidate]:
    """Fetch the titles that match `query` with a word corrected or its last words dropped."""
    term_groups = await _build_corrected_term_groups(reader, _select_indexed_words(query))
    term_groups += [[term] for term in _list_scope_terms(query)]
    word_counts = range(1, min(len(query.words), _MAX_TITLE_WORDS))
    parameters = {
        **_build_scope_parameters(query),
        **{f"term_group_{index}": group for index, group in enumerate(term_groups)},
        "title_keys": [build_title_key(" ".join(query.words[:count])) for count in word_counts],
    }
    statement = statements.build_relaxed_statement(_get_scope(query), len(term_groups))
    return await _fetch_candidates(reader, statement, parameters)


async def _fetch_candidates(
    reader: RowReader, statement: TextClause, parameters: dict[str, object]
) -> list[Candidate]:
    values = {
        name: format_array(value) if isinstance(value, list) else value
        for name, value in parameters.items()
    }
    rows = await reader.fetch_rows(statement, values)
    return [
        Candidate._make((*row[:_TITLE_COLUMN_COUNT], row[_TITLE_COLUMN_COUNT:])) for row in rows
    ]


def _list_possible_title_keys(query: SearchQuery) -> list[str]:
    """List the key of `query`, and its keys without a final year or a mistyped leading "the"."""
    first_word, *other_words = query.words
    titles = [query.text, query.text.removeprefix("the").lstrip()]
    if other_words and _YEAR.fullmatch(other_words[-1]):
        titles.append(" ".join(query.words[:-1]))
    if other_words and OSA.distance(first_word, "the") == 1:
        titles.append(" ".join(other_words))
    return list({build_title_key(title) for title in titles})


def _select_indexed_words(query: SearchQuery) -> list[str]:
    """Select the longest words, which have the shortest posting lists."""
    words = sorted(dict.fromkeys(query.required_words), key=len, reverse=True)[:_MAX_INDEXED_WORDS]
    return [word for word in words if len(word) > 1 or len(words[0]) < STEM_LENGTH]


async def _build_corrected_term_groups(reader: RowReader, words: list[str]) -> list[list[int]]:
    """Return for each of `words` its own term and the terms of the stems one edit from it."""
    spellings = {word: _list_stem_spellings(word) for word in words}
    probes = [
        probe
        for word_spellings in spellings.values()
        for spelling, length in word_spellings
        for probe in build_typo_probes(spelling, length)
    ]
    parameters = {"typo_probes": format_array(set(probes))}
    rows = await reader.fetch_rows(statements.SIMILAR_STEMS, parameters)
    joined_stems = "".join(f" {stems}" for (stems,) in rows)
    stems = joined_stems.split()
    # The last word of a query may be incomplete, so a prefix of a stem counts as known.
    unknown_words = [
        word for word in words if spellings[word] and f" {word[:STEM_LENGTH]}" not in joined_stems
    ]
    groups = {word: {build_word_term(word)} for word in words}
    for word in unknown_words or words:
        for spelling in {spelling for spelling, _ in spellings[word]}:
            matches = process.extract(
                spelling, stems, scorer=OSA.distance, score_cutoff=1, limit=None
            )
            groups[word].update(build_word_term(match[0]) for match in matches)
    return [sorted(group) for group in groups.values()]


def _list_stem_spellings(word: str) -> list[tuple[str, int]]:
    """Return the ways in which `word` can misspell a stem, as (typed text, stem length)."""
    if len(word) < MIN_TYPO_LENGTH or word.isdigit():
        return []
    lengths = range(max(len(word) - 1, MIN_TYPO_LENGTH), min(len(word) + 2, STEM_LENGTH))
    truncated_lengths = range(STEM_LENGTH - 1, min(len(word), STEM_LENGTH + 1) + 1)
    return [(word, length) for length in lengths] + [
        (word[:length], STEM_LENGTH) for length in truncated_lengths
    ]


def _get_scope(query: SearchQuery) -> statements.Scope:
    if query.category != "place":
        return "works"
    return "nearby_places" if query.location else "places"


def _list_scope_terms(query: SearchQuery) -> list[int]:
    """List the category's term, unless a word is selective enough to filter by category.

    A category has the longest posting list of all, which costs more to scan than a few rows.
    """
    is_selective = any(len(word) >= _MIN_SELECTIVE_LENGTH for word in query.required_words)
    if query.category in WORK_CATEGORIES and not is_selective:
        return [build_category_term(query.category)]
    return []


def _build_scope_parameters(query: SearchQuery) -> dict[str, object]:
    parameters: dict[str, object] = {
        "categories": [query.category] if query.category else list(WORK_CATEGORIES),
        "title_limit": statements.RESULT_LIMIT if query.category else 6,
    }
    if query.location:
        parameters |= query.location._asdict()
        for index, cell_size in enumerate(CELL_SIZES):
            parameters[f"cells_{index}"] = build_cell_terms(*query.location, cell_size, radius=1)
    return parameters
