"""Conversions of field values that several dumps need."""

import html
import re

_BLOCK_TAG = re.compile(r"</?(?:p|br|div|li|h[1-6])\b[^<>]*>", re.IGNORECASE)
_TAG = re.compile(r"</?[a-zA-Z][^<>]*>")
_YEAR = re.compile(r"\b[12][0-9]{3}\b")


def strip_html(markup: str | None) -> str:
    return " ".join(html.unescape(_TAG.sub("", _BLOCK_TAG.sub(" ", markup or ""))).split())


def parse_year(date: str | None) -> int | None:
    """Return the year in a date of any notation, such as "1999-04-24" or "December 31, 1993"."""
    match = _YEAR.search(date or "")
    return int(match[0]) if match and int(match[0]) <= 2100 else None


def build_youtube_url(video_id: str) -> str | None:
    is_valid = re.fullmatch(r"[A-Za-z0-9_-]{11}", video_id)
    return f"https://www.youtube.com/watch?v={video_id}" if is_valid else None
