"""Parses the date notations of exports and spreadsheets."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from dateutil import parser as date_parser

from sayso.imports.parsing.types import DateOrder

# 10:30 UTC falls on the same calendar day in every time zone from UTC-10 to UTC+13.
_DEFAULT = datetime(1, 1, 1, 10, 30, tzinfo=UTC)
_SPREADSHEET_EPOCH = _DEFAULT.replace(year=1899, month=12, day=30)
_MIN_YEAR = 1900
_MAX_YEAR = 2200
_MAX_TEXT_LENGTH = 80

_ISO_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]* ?(?:Z|[+-]\d\d:?\d\d)")
_YEAR_FIRST = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)")
_YEAR_LAST = re.compile(r"(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)")
_HAS_DIGIT = re.compile(r"\d")


def infer_date_order(values: Iterable[str]) -> tuple[DateOrder, bool]:
    """Return the order of day and month in `values`, and whether that order is only a guess."""
    guess: DateOrder | None = None
    for value in values:
        match = _YEAR_LAST.match(_strip_decoration(value))
        if match is None:
            continue
        first, second = int(match[1]), int(match[3])
        if first > 12 >= second:
            return "dayFirst", False
        if second > 12 >= first:
            return "monthFirst", False
        if first != second:
            guess = "monthFirst" if match[2] == "/" else "dayFirst"
    return guess or "monthFirst", guess is not None


def parse_date(value: str, order: DateOrder = "monthFirst") -> datetime | None:
    """Return the UTC time of `value`, or None if it is not a date. A range gives its end."""
    text = _strip_decoration(value)
    if not _HAS_DIGIT.search(text):
        return None
    try:
        parsed = _parse_text(text, order).astimezone(UTC)
    except (ValueError, ArithmeticError, OSError):
        return None
    return parsed if _MIN_YEAR <= parsed.year <= _MAX_YEAR else None


def _strip_decoration(value: str) -> str:
    """Remove LibraryThing's brackets, Notion's "@" and the start of a Notion range."""
    return value[:_MAX_TEXT_LENGTH].rpartition("→")[2].strip("[]@' \u00a0")


def _parse_text(text: str, order: DateOrder) -> datetime:
    if _ISO_TIMESTAMP.fullmatch(text):
        return datetime.fromisoformat(text)
    if match := _YEAR_FIRST.match(text):
        return _DEFAULT.replace(year=int(match[1]), month=int(match[2]), day=int(match[3]))
    if match := _YEAR_LAST.match(text):
        first, second = int(match[1]), int(match[3])
        day, month = (first, second) if order == "dayFirst" else (second, first)
        return _DEFAULT.replace(year=_expand_year(match[4]), month=month, day=day)
    if text.partition(".")[0].isdecimal():
        return _parse_number(text.partition(".")[0])
    # Month names. The time of day has no known zone, so only the calendar day is kept.
    parsed = date_parser.parse(text.partition("(")[0], default=_DEFAULT, ignoretz=True)
    return _DEFAULT.replace(year=parsed.year, month=parsed.month, day=parsed.day)


def _expand_year(digits: str) -> int:
    """Apply the POSIX rule for two-digit years."""
    year = int(digits)
    if len(digits) > 2:
        return year
    return year + (2000 if year < 69 else 1900)


def _parse_number(digits: str) -> datetime:
    match len(digits):
        case 4:
            return _DEFAULT.replace(year=int(digits))
        case 5:
            return _SPREADSHEET_EPOCH + timedelta(days=int(digits))
        case 8:
            return _DEFAULT.replace(int(digits[:4]), int(digits[4:6]), int(digits[6:]))
        case 10 | 13 | 16:
            # Unix time in seconds, milliseconds or microseconds.
            return datetime.fromtimestamp(int(digits[:10]), UTC)
    raise ValueError(f"A number of {len(digits)} digits is not a date")
