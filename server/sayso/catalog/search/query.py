"""A search query, parsed once for retrieval and ranking."""

from dataclasses import dataclass
from typing import NamedTuple

from sayso.catalog.normalization import ARTICLES, build_title_key, has_apostrophe, normalize_text

# People add and omit these freely, as in "dune by frank herbert".
OPTIONAL_WORDS = ARTICLES | {"and", "by", "of"}
_MAX_LITERAL_LENGTH = 6


class Location(NamedTuple):
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class SearchQuery:
    text: str
    """The normalized query."""
    compact_text: str
    """`text` without spaces."""
    title_key: str
    words: list[str]
    required_words: list[str]
    """The words that a match must have, each as the prefix of one of its own words."""
    has_apostrophe: bool
    category: str | None
    """None searches every category except places."""
    location: Location | None


def parse_query(raw_text: str, category: str | None, location: Location | None) -> SearchQuery:
    text = normalize_text(raw_text)
    words = text.split()
    # The last word may be incomplete: "the" can become "theory".
    required_words = [word for word in words[:-1] if word not in OPTIONAL_WORDS] + words[-1:]
    # In a query as short as "the m", even the article narrows the results.
    if len(text) <= _MAX_LITERAL_LENGTH:
        required_words = words
    return SearchQuery(
        text=text,
        compact_text="".join(words),
        title_key=build_title_key(text),
        words=words,
        required_words=required_words,
        has_apostrophe=has_apostrophe(raw_text),
        category=category,
        location=location,
    )
