"""Derives the rows of the search tables from an entry."""

from collections.abc import Iterator
from dataclasses import dataclass

from sayso.catalog.arrays import format_array
from sayso.catalog.loading.merging import Entry
from sayso.catalog.normalization import build_title_key, normalize_text
from sayso.catalog.terms import (
    CELL_SIZES,
    STEM_LENGTH,
    build_category_term,
    build_cell_terms,
    build_prefix_terms,
    build_typo_keys,
    list_extra_words,
    list_other_spellings,
)

_UNRANKED_POPULARITY = 8
# Between equal matches, the entry whose main title matches comes first.
_ALTERNATIVE_TITLE_PENALTY = 3
# NFKD expands some characters eighteenfold, and a btree key must stay below about 2,700 bytes.
_MAX_NORMALIZED_LENGTH = 300


@dataclass
class TitleRow:
    entry_id: str
    position: int
    category: str
    title: str
    title_key: str
    creator: str
    words: str
    popularity: float
    lat: float | None
    lng: float | None
    terms: str
    typo_keys: str


def build_title_rows(entry: Entry) -> Iterator[TitleRow]:
    """Yield a row for each distinct title of `entry`."""
    creator = normalize_text(entry.creator) if entry.creator else ""
    context_words = [*creator.split(), *list_extra_words(entry.creator)] if entry.creator else []
    if entry.address:
        context_words += normalize_text(entry.address).split()
    if entry.year is not None:
        context_words.append(str(entry.year))
    scope_terms = _list_scope_terms(entry)
    popularity = entry.popularity or _estimate_popularity(entry)
    seen_titles = {""}
    for position, raw_title in enumerate((entry.title, *entry.alternative_titles)):
        title = normalize_text(raw_title)[:_MAX_NORMALIZED_LENGTH]
        if title in seen_titles:
            continue
        seen_titles.add(title)
        title_key = build_title_key(title)
        words = title.split()
        words += [*list_other_spellings(words), *list_extra_words(raw_title), *context_words]
        terms = set(scope_terms)
        for word in words:
            terms.update(build_prefix_terms(word[:STEM_LENGTH]))
        yield TitleRow(
            entry.id,
            position,
            entry.category,
            title,
            title_key,
            creator,
            " " + " ".join(words),
            popularity - _ALTERNATIVE_TITLE_PENALTY if position else popularity,
            entry.lat,
            entry.lng,
            format_array(terms),
            format_array(build_typo_keys(title_key)),
        )


def _list_scope_terms(entry: Entry) -> list[int]:
    if entry.category != "place":
        return [build_category_term(entry.category)]
    if entry.lat is None or entry.lng is None:
        return []
    return [build_cell_terms(entry.lat, entry.lng, cell_size)[0] for cell_size in CELL_SIZES]


def _estimate_popularity(entry: Entry) -> float:
    """Score an entry that no source ranks: better-known works tend to be better documented."""
    details = (entry.artwork_url, entry.description, entry.trailer_url, entry.creator, entry.year)
    return _UNRANKED_POPULARITY + sum(map(bool, details)) + min(len(entry.identifiers), 4)
