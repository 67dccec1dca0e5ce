"""The keys of the search indexes. Loading stores them and searching looks them up.

Keys are 32-bit hashes, which GIN stores and compares faster than text. A collision only adds a
candidate that ranking then rejects. Changing a function here requires rebuilding `catalog_titles`.
"""

import math
import re
from functools import cache, lru_cache
from zlib import crc32

from sayso.catalog.normalization import ROMAN_NUMERALS, normalize_text

STEM_LENGTH = 6
MIN_TYPO_LENGTH = 3
# Edge lengths in degrees of the grid cells around a place: about 2 km, 30 km and 450 km.
CELL_SIZES = (0.02, 0.25, 4.0)

_MAX_PATTERN_LENGTH = 24
_INNER_PUNCTUATION = re.compile(r"\w[^\w'’]+\w")
_ELIDED_ARTICLE = re.compile(r"\b[dlDL]['’](\w+)")
# Thai, kana and Han characters, which are written without spaces between words.
_UNSPACED_RUN = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+")
_NUMBER_NAMES = "one two three four five six seven eight nine ten eleven twelve thirteen"
_SHORT_FORMS = {
    **{name: str(number) for number, name in enumerate(_NUMBER_NAMES.split(), start=1)},
    "twenty": "20",
    "fifty": "50",
    "hundred": "100",
    "thousand": "1000",
    "doctor": "dr",
    "mister": "mr",
    "saint": "st",
    "versus": "vs",
    "volume": "vol",
}
_OTHER_SPELLINGS = {
    **ROMAN_NUMERALS,
    **_SHORT_FORMS,
    **{short_form: word for word, short_form in _SHORT_FORMS.items()},
}


def hash_term(text: str) -> int:
    return crc32(text.encode()) - 2**31


def build_word_term(word: str) -> int:
    """Return the term shared by all titles that have a word starting with the stem of `word`."""
    return hash_term(word[:STEM_LENGTH])


@lru_cache(maxsize=10_000)
def build_prefix_terms(stem: str) -> tuple[int, ...]:
    return tuple([hash_term(stem[:length]) for length in range(1, len(stem) + 1)])


@cache
def build_category_term(category: str) -> int:
    return hash_term(f"category {category}")


def build_cell_terms(lat: float, lng: float, cell_size: float, radius: int = 0) -> list[int]:
    """Return the terms of the cell that holds (`lat`, `lng`) and of `radius` rings around it."""
    row, column = math.floor(lat / cell_size), math.floor(lng / cell_size)
    column_count = round(360 / cell_size)
    offsets = range(-radius, radius + 1)
    return [
        hash_term(f"cell {cell_size} {row + row_offset} {(column + column_offset) % column_count}")
        for row_offset in offsets
        for column_offset in offsets
    ]


def list_extra_words(text: str) -> list[str]:
    """Return the words by which `text` is also typed, beyond those of its normalized form.

    "Spider-Man" gives "spiderman", "L'Avventura" gives "avventura", and a run of an unspaced
    script gives its suffixes, so that a query can start inside it.
    """
    if text.isascii() and text.replace(" ", "").isalnum():
        return []
    tokens = [token for token in text.split() if _INNER_PUNCTUATION.search(token)]
    words = [normalize_text(token).replace(" ", "") for token in tokens]
    words += [normalize_text(word) for word in _ELIDED_ARTICLE.findall(text)]
    if not text.isascii():
        for run in _UNSPACED_RUN.findall(normalize_text(text)):
            words += [run[start : start + 2 * STEM_LENGTH] for start in range(len(run))]
    return words


def list_other_spellings(words: list[str]) -> list[str]:
    """Return other spellings of the numbers and abbreviations in `words`, such as "2" for "ii"."""
    return [_OTHER_SPELLINGS[word] for word in words if word in _OTHER_SPELLINGS]


def build_typo_keys(text: str, length: int | None = None) -> list[int]:
    """Return a key for `text` without each of its thirds. An edit in that third keeps the key.

    With `length`, return the keys that `text` would have had at that length, before an edit.
    """
    length = length or len(text)
    first_end, second_end, shift = length // 3, 2 * length // 3, len(text) - length
    return [
        hash_term(f"{length} *{text[max(first_end + shift, 0) :]}"),
        hash_term(f"{length} {text[:first_end]}*{text[second_end + shift :]}"),
        hash_term(f"{length} {text[:second_end]}*"),
    ]


def build_typo_probes(text: str, length: int) -> list[int]:
    """Return keys that cover every stored text of `length` characters one edit from `text`."""
    probes = build_typo_keys(text, length)
    if length == len(text):
        # A transposition across a boundary is the one edit that changes two thirds.
        for index in (length // 3, 2 * length // 3):
            transposed = text[: index - 1] + text[index] + text[index - 1] + text[index + 1 :]
            probes.append(build_typo_keys(transposed)[0])
    return probes


def build_typo_patterns(text: str) -> list[str]:
    """Return LIKE patterns that match every text one edit from `text`, which has no wildcard."""
    head = text[:_MAX_PATTERN_LENGTH]
    suffix = "" if head == text else "%"
    patterns = [f"{head}_"]
    for index, character in enumerate(head):
        before, after = head[:index], head[index + 1 :]
        patterns += [
            f"{before}{after}",
            f"{before}_{after}",
            f"{before}_{character}{after}",
            f"{before}{after[:1]}{character}{after[1:]}",
        ]
    return [pattern + suffix for pattern in patterns]
