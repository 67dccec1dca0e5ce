"""External identifiers, stored as "<scheme>:<value>"."""

import re
from collections.abc import Iterable

# A work has one value of each of these schemes, so two values mean two works.
_SINGLE_VALUED_SCHEMES = frozenset({"imdb", "wikidata", "omdb", "tvmaze", "tmdb", "musicbrainz"})
_ISBN_10 = re.compile(r"[0-9]{9}[0-9Xx]")


def format_identifier(scheme: str, value: str) -> str:
    """Return the stored form of an identifier. An ISBN of either length becomes `isbn13`."""
    value = value.strip()
    if scheme in ("isbn", "isbn10", "isbn13"):
        return f"isbn13:{_convert_to_isbn13(value)}"
    if scheme == "enwiki":
        value = value.replace(" ", "_")
    return f"{scheme}:{value}"


def have_conflicting_identifiers(first: Iterable[str], second: Iterable[str]) -> bool:
    first_set, second_set = set(first), set(second)
    common_schemes = _list_schemes(first_set) & _list_schemes(second_set)
    return bool((common_schemes - _list_schemes(first_set & second_set)) & _SINGLE_VALUED_SCHEMES)


def _list_schemes(identifiers: Iterable[str]) -> set[str]:
    return {identifier.partition(":")[0] for identifier in identifiers}


def _convert_to_isbn13(isbn: str) -> str:
    isbn = isbn.replace("-", "").replace(" ", "")
    if not _ISBN_10.fullmatch(isbn):
        return isbn
    digits = f"978{isbn[:9]}"
    checksum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-checksum % 10}"
