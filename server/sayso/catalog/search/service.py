"""The entry point of catalog and place search."""

from sayso.catalog.entries import build_result_json
from sayso.catalog.search.candidates import fetch_direct_candidates, fetch_relaxed_candidates
from sayso.catalog.search.classification import MatchKind
from sayso.catalog.search.query import Location, SearchQuery, parse_query
from sayso.catalog.search.ranking import Match, rank_matches, select_matches
from sayso.catalog.search.statements import RESULT_LIMIT
from sayso.core.read_pool import RowReader

_MIN_WORD_MATCHES = 3


async def search_entries(
    reader: RowReader, text: str, category: str | None = None, location: Location | None = None
) -> list[dict[str, object]]:
    """Return the best entries for `text`, in JSON form. `location` biases a search of places."""
    query = parse_query(text, category, location)
    if not query.words:
        return []
    matches = select_matches(query, await fetch_direct_candidates(reader, query))
    if _needs_relaxed_search(query, matches):
        matches += select_matches(query, await fetch_relaxed_candidates(reader, query))
    candidates = rank_matches(query, matches)[:RESULT_LIMIT]
    return [build_result_json(candidate.result_row) for candidate in candidates]


def _needs_relaxed_search(query: SearchQuery, matches: list[Match]) -> bool:
    kinds = [match.kind for match in matches]
    best_kind = max(kinds, default=MatchKind.WORDS)
    if best_kind is MatchKind.MISSPELLED_TITLE:
        # One word, such as "tolkein", may as well misspell a creator or a longer title.
        return len(query.words) == 1
    word_match_count = sum(kind >= MatchKind.WORDS for kind in kinds)
    return best_kind < MatchKind.MISSPELLED_TITLE and word_match_count < _MIN_WORD_MATCHES
