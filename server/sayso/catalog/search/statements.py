"""The SQL that fetches search candidates from `catalog_titles`.

Every branch has a small LIMIT and its own index, so the cost of a query does not grow with the
number of titles that match it. The statements rely on the planner settings of `ReadPool`:
planning them takes longer than running them, and a LIMIT invites a sequential scan.
"""

from functools import cache
from typing import Literal

from sqlalchemy import TextClause, text

from sayso.catalog.models import PLACE_CONDITION, TIER_CONDITIONS
from sayso.catalog.terms import CELL_SIZES

Scope = Literal["works", "places", "nearby_places"]

WORD_MATCH_LIMIT = 30
_MAX_SORTED_ROWS = 2000
# Hundreds of matches among the less popular works only fill up the results, so a sample will do.
_MAX_SAMPLED_ROWS = 120
_COLUMNS = "CAST(entry_id AS text), title, title_key, creator, words, popularity, lat, lng"
_DISTANCE = "(lat - :lat) ^ 2 + ((lng - :lng) * cos(radians(:lat))) ^ 2"
# Unlike `= ANY`, this cannot make the planner scan a whole category in the title key index.
_CATEGORY_FILTER = "array_position(CAST(:categories AS text[]), category) IS NOT NULL"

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
_TITLE_COMPLETIONS = f"""
    SELECT match.*
    FROM unnest(CAST(:categories AS text[])) AS scope(category),
        LATERAL (
            SELECT {_COLUMNS} FROM catalog_titles
            WHERE category = scope.category
                AND title_key > :title_key AND title_key < :title_key || chr(1114111)
            ORDER BY title_key LIMIT :title_limit
        ) AS match
"""
_MISSPELLED_TITLES = f"""
    SELECT {_COLUMNS} FROM (
        SELECT * FROM catalog_titles WHERE typo_keys && CAST(:typo_probes AS integer[]) OFFSET 0
    ) AS title
    WHERE category = ANY(CAST(:categories AS text[]))
        AND title_key LIKE ANY(CAST(:typo_patterns AS text[]))
    ORDER BY popularity DESC LIMIT 10
"""

SIMILAR_STEMS = text(
    "SELECT stems FROM catalog_stems WHERE typo_key = ANY(CAST(:typo_probes AS integer[]))"
)


@cache
def build_direct_statement(scope: Scope) -> TextClause:
    """Build the statement for titles that equal, continue, resemble or contain the query."""
    word_condition = (
        "terms @> CAST(:terms AS integer[]) AND words LIKE ALL(CAST(:word_patterns AS text[]))"
    )
    word_matches = _build_word_matches(scope, word_condition)
    return text(_build_union([_EXACT_TITLES, _TITLE_COMPLETIONS, _MISSPELLED_TITLES, word_matches]))


@cache
def build_relaxed_statement(scope: Scope, group_count: int) -> TextClause:
    """Build the statement for titles that have a term of each group or equal part of the query."""
    word_condition = " AND ".join(
        f"terms && CAST(:term_group_{index} AS integer[])" for index in range(group_count)
    )
    return text(_build_union([_EXACT_TITLES, _build_word_matches(scope, word_condition)]))


def _build_word_matches(scope: Scope, word_condition: str) -> str:
    """Select the best matches tier by tier. PostgreSQL skips the tiers after the LIMIT is met."""
    tiers = [
        f"""
        SELECT * FROM (
            SELECT {_COLUMNS} FROM catalog_titles
            WHERE {tier_condition} AND {word_condition} AND {_CATEGORY_FILTER}
            LIMIT {_MAX_SAMPLED_ROWS if index > 0 and scope == "works" else _MAX_SORTED_ROWS}
        ) AS tier
        ORDER BY {_DISTANCE if scope == "nearby_places" else "popularity DESC"}
        LIMIT {WORD_MATCH_LIMIT}
        """
        for index, tier_condition in enumerate(_list_tier_conditions(scope))
    ]
    return f"SELECT * FROM ({_build_union(tiers)}) AS tiers LIMIT {WORD_MATCH_LIMIT}"


def _list_tier_conditions(scope: Scope) -> list[str]:
    """Works are tiered by popularity, and nearby places by rings of growing grid cells."""
    if scope == "works":
        return list(TIER_CONDITIONS)
    if scope == "places":
        return [PLACE_CONDITION]
    areas = [f"terms && CAST(:cells_{index} AS integer[])" for index in range(len(CELL_SIZES))]
    rings = [
        f"{outer} AND NOT {inner}"
        for outer, inner in zip([*areas, "true"], ["false", *areas], strict=True)
    ]
    return [f"{PLACE_CONDITION} AND {ring}" for ring in rings]


def _build_union(selects: list[str]) -> str:
    return " UNION ALL ".join(f"({select})" for select in selects)
