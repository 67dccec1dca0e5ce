"""Interprets cell values: categories, states, years, links and identifiers."""

import html
import re

from sayso.imports.parsing.table import to_key
from sayso.library.types import Category, Verdict


def build_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


_CATEGORY_WORDS: dict[Category, str] = {
    "movie": "movie movies film films featurefilm documentary documentaries cinema",
    "tv": "tv tvshow tvshows tvseries show shows series miniseries docuseries television anime",
    "book": "book books novel novels ebook ebooks audiobook audiobooks reading comic comics manga",
    "music": "music album albums song songs track tracks artist artists band bands",
    "podcast": "podcast podcasts",
    "place": "place places restaurant restaurants bar bars cafe cafes spot spots",
}
_CATEGORY_BY_KEY = {
    word: category for category, words in _CATEGORY_WORDS.items() for word in words.split()
}
FINISHED_WORDS = build_word_set(
    "done finished complete completed read watched seen listened heard visited been"
)
_AFFIRMATIVE_WORDS = build_word_set("yes y true x 1 checked ja oui si sim wahr vrai verdadero")
_PENDING_KEYS = build_word_set(
    "no false not notyet never tbd tba todo pending soon later unread unwatched notread notseen"
    " notwatched notstarted reading watching inprogress dnf"
)
_CHECK_MARKS = tuple("✓✔✅☑☒")
_VERDICT_BY_KEY: dict[str, Verdict] = {
    "loved": "loved",
    "lovedit": "loved",
    "liked": "liked",
    "likedit": "liked",
    "notforme": "notForMe",
}
# What spreadsheets, databases and people write in a cell that has no value.
_NULL_MARKERS = frozenset(
    ["", "-", "–", "—", "?", "n/a", "#n/a", "na", "nan", "null", "none", "\\n"]
)

_WORD = re.compile(r"[^\W_]+")
# Allows the thousands separator and the decimals that a spreadsheet's number format adds.
_NUMERIC_YEAR = re.compile(r"'?(-?\d[,.' \u00a0\u202f]?\d{3}|-?\d{1,3})(?:[.,]0+)?")
_EMBEDDED_YEAR = re.compile(r"(?<!\d)(?:1\d|2[01])\d\d(?!\d)")
_WEB_LINK = re.compile(r"https?://[^\s/]\S*", re.IGNORECASE)
_IMDB_ID = re.compile(r"\btt\d{7,10}\b")
_HTML_LINE_BREAK = re.compile(r"<br ?/?>|</p>", re.IGNORECASE)
_HTML_TAG = re.compile(r"</?[a-zA-Z][^<>]*>")


def is_null(value: str) -> bool:
    return value[:5].lower() in _NULL_MARKERS


def parse_category(value: str) -> Category | None:
    return _CATEGORY_BY_KEY.get(to_key(value))


def is_category_name(value: str) -> bool:
    """Whether `value` names a whole category, as "Movies" and "TV" do and "Movie" does not."""
    key = to_key(value)
    return key in _CATEGORY_BY_KEY and (key.endswith("s") or key in ("tv", "music"))


def split_words(text: str) -> list[str]:
    return _WORD.findall(text.casefold())


def find_category(text: str) -> Category | None:
    """Return the category that a heading or file name mentions, if it mentions exactly one."""
    categories = {parse_category(word) for word in split_words(text)} - {None}
    return categories.pop() if len(categories) == 1 else None


def is_finished_status(value: str) -> bool:
    key = to_key(value).removeprefix("already")
    return (
        key in FINISHED_WORDS
        or key in _AFFIRMATIVE_WORDS
        or parse_verdict(value) in ("loved", "liked")
        or split_words(value)[:1] == ["yes"]
        or value.startswith(_CHECK_MARKS)
    )


def is_pending_status(value: str) -> bool:
    return to_key(value) in _PENDING_KEYS


def parse_verdict(value: str) -> Verdict | None:
    return _VERDICT_BY_KEY.get(to_key(value))


def parse_year(value: str) -> int | None:
    """Return a year that stands alone or is part of a date."""
    if match := _NUMERIC_YEAR.fullmatch(value):
        return int(re.sub(r"[^-\d]", "", match[1])) or None
    match = _EMBEDDED_YEAR.search(value)
    return int(match[0]) if match else None


def parse_link(value: str) -> str | None:
    return value if _WEB_LINK.fullmatch(value) else None


def find_imdb_id(value: str) -> str | None:
    match = _IMDB_ID.search(value)
    return match[0] if match else None


def parse_isbn13(value: str) -> str | None:
    """Return an ISBN-10 or ISBN-13 as an ISBN-13, or None if its check digit is wrong."""
    isbn = re.sub(r"[-\s\[\]]", "", value).upper()
    if re.fullmatch(r"[0-9]{9}[0-9X]", isbn):
        digits = ["0123456789X".index(character) for character in isbn]
        is_valid = sum(weight * digit for weight, digit in enumerate(digits, start=1)) % 11 == 0
        return _append_check_digit("978" + isbn[:9]) if is_valid else None
    if re.fullmatch(r"97[89][0-9]{10}", isbn) and _append_check_digit(isbn[:12]) == isbn:
        return isbn
    return None


def _append_check_digit(prefix: str) -> str:
    total = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(prefix))
    return f"{prefix}{-total % 10}"


def strip_html(value: str) -> str:
    text = _HTML_TAG.sub("", _HTML_LINE_BREAK.sub("\n", value))
    # A numeric reference of thousands of digits makes `html.unescape` raise.
    return html.unescape(re.sub(r"&#(?=\d{10})", "&amp;#", text)).strip()


def join_paragraphs(*paragraphs: str | None) -> str | None:
    """Join the distinct, non-empty `paragraphs`."""
    return "\n\n".join(dict.fromkeys(filter(None, paragraphs))) or None
