"""The SQL that fetches search candidates from `catalog_titles`, together with their entries.

Every branch has a small LIMIT and its own index, so the cost of a query does not grow with the
number of titles that match it. PostgreSQL runs the branches of a union in order and skips the
rest once the union's LIMIT is met. The statements rely on the planner settings of `ReadPool`:
planning them takes longer than running them, and a LIMIT invites a sequential scan.
"""

from collections.abc import Sequence
from functools import cache
from typing import Literal

from sqlalchemy import TextClause, text

from sayso.catalog.entries import RESULT_COLUMNS
from sayso.catalog.models import (
    PLACE_CONDITION,
    POPULAR_CONDITION,
    RANKED_PLACE_CONDITION,
    TIER_CONDITIONS,
)
from sayso.catalog.terms import CELL_SIZES

Scope = Literal["works", "places", "nearby_places"]

RESULT_LIMIT = 20
# The rows besides the exact titles. Branches can repeat a title, and ranking rejects some.
_CANDIDATE_LIMIT = 30
_MAX_SORTED_ROWS = 2000
# Hundreds of matches in a fallback tier only fill up the results, so a sample will do.
_MAX_SAMPLED_ROWS = 60
_MAX_SORTED_COMPLETIONS = 200
_MAX_READ_COMPLETIONS = 100
_COLUMNS = "entry_id, title, title_key, creator, words, popularity, lat, lng"
_DISTANCE = "(lat - :lat) ^ 2 + ((lng - :lng) * cos(radians(:lat))) ^ 2"
# Unlike `= ANY`, this cannot make the planner scan a whole category in the title key index.
_CATEGORY_FILTER = "array_position(CAST(:categories AS text[]), category) IS NOT NULL"
# A title key has no article, so the one that the query begins with is compared separately.
_ARTICLE_FILTER = "starts_with(title, :article)"
# Completions have their own branch, and would otherwise fill the LIMIT of the later ones too.
_NO_COMPLETION_FILTER = f"NOT (starts_with(title_key, :title_key) AND {_ARTICLE_FILTER})"

_EXACT_TITLES = f"""
    SELECT match.*
    FROM unnest(CAST(:categories AS text[])) AS scope(category),
        unnest(CAST(:title_keys AS text[])) AS query(title_key),
        LATERAL (
            SELECT {_COLUMNS} FROM catalog_titles
            WHERE category = scope.category AND title_key = query.title_key
            ORDER BY popularity DESC LIMIT :title_limit
        ) AS match
"""
# The keys are read in alphabetical order, so the popular titles need a LIMIT of their own.
_COMPLETION_KEYS = " UNION ALL ".join(
    f"""(
        SELECT DISTINCT title_key, popularity FROM catalog_titles
        WHERE {condition} AND category = scope.category
            AND title_key > :title_key AND title_key < :title_key || chr(1114111)
        ORDER BY title_key, popularity DESC LIMIT {_MAX_SORTED_COMPLETIONS}
    )"""
    for condition in (POPULAR_CONDITION, f"NOT {POPULAR_CONDITION}")
)
# Sorts the keys in the index, so that only the rows of the most popular ones are read.
_TITLE_COMPLETIONS = f"""
    SELECT match.*
    FROM (
        SELECT scope.category, completion.*
        FROM unnest(CAST(:categories AS text[])) AS scope(category),
            LATERAL ({_COMPLETION_KEYS}) AS completion
        ORDER BY popularity DESC, length(title_key) LIMIT {_MAX_READ_COMPLETIONS}
    ) AS best, LATERAL (
        SELECT {_COLUMNS} FROM catalog_titles
        WHERE (category, title_key, popularity) = (best.category, best.title_key, best.popularity)
            AND {_ARTICLE_FILTER}
        LIMIT :title_limit
    ) AS match
"""
_MISSPELLED_TITLES = f"""
    SELECT {_COLUMNS} FROM (
        SELECT * FROM catalog_titles WHERE typo_keys && CAST(:typo_probes AS integer[]) OFFSET 0
    ) AS title
    WHERE {_CATEGORY_FILTER} AND {_NO_COMPLETION_FILTER}
        AND title_key LIKE ANY(CAST(:typo_patterns AS text[]))
    ORDER BY popularity DESC LIMIT 10
"""

SIMILAR_STEMS = text(
    "SELECT stems FROM catalog_stems WHERE typo_key = ANY(CAST(:typo_probes AS integer[]))"
)


@cache
def build_direct_statement(scope: Scope) -> TextClause:
    """Build the statement for titles that equal, contain, continue or resemble the query.

    The primary tiers cannot take every row of _CANDIDATE_LIMIT, so completions always have room.
    Typos and the fallback tiers are read only if the completions leave some.
    """
    condition = (
        "terms @> CAST(:terms AS integer[]) AND words LIKE ALL(CAST(:word_patterns AS text[]))"
    )
    fallback_tiers = _build_fallback_tiers(scope, f"{condition} AND {_NO_COMPLETION_FILTER}")
    return _build_statement(
        _build_union(_build_primary_tiers(scope, condition), RESULT_LIMIT),
        _build_union([_TITLE_COMPLETIONS, _MISSPELLED_TITLES, *fallback_tiers], RESULT_LIMIT),
    )


@cache
def build_relaxed_statement(scope: Scope, group_count: int) -> TextClause:
    """Build the statement for titles that have a term of each group or equal part of the query."""
    condition = " AND ".join(
        f"terms && CAST(:term_group_{index} AS integer[])" for index in range(group_count)
    )
    return _build_statement(
        *_build_primary_tiers(scope, condition), *_build_fallback_tiers(scope, condition)
    )


def _build_primary_tiers(scope: Scope, condition: str) -> list[str]:
    """Select word matches that are popular, or nearby in rings of growing grid cells."""
    if scope == "nearby_places":
        areas = [f"terms && CAST(:cells_{index} AS integer[])" for index in range(len(CELL_SIZES))]
        return [
            _build_tier(f"{PLACE_CONDITION} AND {outer} AND NOT {inner} AND {condition}", _DISTANCE)
            for outer, inner in zip([*areas, "true"], ["false", *areas], strict=True)
        ]
    tiers = TIER_CONDITIONS[:2] if scope == "works" else [RANKED_PLACE_CONDITION]
    return [_build_tier(f"{tier} AND {condition}") for tier in tiers]


def _build_fallback_tiers(scope: Scope, condition: str) -> list[str]:
    """Select the word matches that `_build_primary_tiers` leaves out."""
    tiers = {"works": TIER_CONDITIONS[2:], "places": [PLACE_CONDITION], "nearby_places": []}[scope]
    return [_build_tier(f"{tier} AND {condition}", max_rows=_MAX_SAMPLED_ROWS) for tier in tiers]


def _build_tier(
    condition: str, order: str = "popularity DESC", max_rows: int = _MAX_SORTED_ROWS
) -> str:
    return f"""
        SELECT * FROM (
            SELECT {_COLUMNS} FROM catalog_titles
            WHERE {condition} AND {_CATEGORY_FILTER} LIMIT {max_rows}
        ) AS tier
        ORDER BY {order}
    """


def _build_union(selects: Sequence[str], limit: int) -> str:
    union = " UNION ALL ".join(f"({select})" for select in selects)
    return f"SELECT * FROM ({union}) AS branches LIMIT {limit}"


def _build_statement(*selects: str) -> TextClause:
    """Select the fields of a Candidate for the exact titles and the first rows of `selects`."""
    return text(f"""
        SELECT CAST(entry_id AS text), match.title, title_key, match.creator, words, popularity,
            match.lat, match.lng, entry.*
        FROM (({_EXACT_TITLES}) UNION ALL ({_build_union(selects, _CANDIDATE_LIMIT)})) AS match,
            LATERAL (
                SELECT {RESULT_COLUMNS} FROM catalog_entries WHERE id = match.entry_id OFFSET 0
            ) AS entry
    """)
