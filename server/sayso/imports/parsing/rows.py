"""Rules that apply to the rows of every source."""

import hashlib
import re
import unicodedata

from sayso.imports.errors import TooManyRowsError
from sayso.imports.limits import MAX_ROW_COUNT
from sayso.imports.parsing.types import ImportRow
from sayso.imports.parsing.values import find_imdb_id, join_paragraphs
from sayso.library.types import (
    MAX_ADDRESS_LENGTH,
    MAX_CREATOR_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PERSON_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
)

MIN_YEAR = -9999
MAX_YEAR = 9999

# Control characters other than tab and LF, zero-width spaces and stray byte-order marks.
_INVISIBLE = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooManyRowsError(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part.",
        )


def clean_row(row: ImportRow) -> None:
    """Fit the values of `row` to the limits of an item, and fail it if it has no title."""

    def clean_text(value: str | None, max_length: int) -> str | None:
        if not value:
            return None
        text = unicodedata.normalize("NFC", _INVISIBLE.sub("", value[: 4 * max_length])).strip()
        if len(text) > max_length or len(value) > 4 * max_length:
            row.warning = "text_shortened"
            return text[: max_length - 1].rstrip() + "…"
        return text or None

    def clean_line(value: str | None, max_length: int) -> str | None:
        return clean_text(value and " ".join(value.split()), max_length)

    row.title = clean_line(row.title, MAX_TITLE_LENGTH) or ""
    row.match_title = clean_line(row.match_title, MAX_TITLE_LENGTH)
    row.creator = clean_line(row.creator, MAX_CREATOR_LENGTH)
    row.recommender = clean_line(row.recommender, MAX_PERSON_NAME_LENGTH)
    row.address = clean_line(row.address, MAX_ADDRESS_LENGTH)
    row.reason = clean_text(row.reason, MAX_REASON_LENGTH)
    row.note = clean_text(row.note, MAX_NOTE_LENGTH)

    # A shortened link would lead nowhere.
    if row.link and (len(row.link) > MAX_URL_LENGTH or _INVISIBLE.search(row.link)):
        row.link, row.warning = None, "text_shortened"
    if row.link and "imdb.com/" in row.link and (imdb_id := find_imdb_id(row.link)):
        row.identifiers.setdefault("imdb", imdb_id)
    if row.year is not None and not MIN_YEAR <= row.year <= MAX_YEAR:
        row.year, row.warning = None, "year_unreadable"
    if not row.title:
        row.failure = row.failure or "missing_title"


def compute_row_key(row: ImportRow) -> str:
    """Return a digest that is equal whenever the same row is imported again."""
    parts = (row.source_id,) if row.source_id else (row.title, row.creator, row.year, row.address)
    identity = repr((row.category, *parts)).casefold()
    return hashlib.blake2b(identity.encode(), digest_size=16).hexdigest()


def merge_row(target: ImportRow, repetition: ImportRow) -> None:
    """Keep in `target` the progress and the note of a later row for the same work."""
    target.is_done = target.is_done or repetition.is_done
    target.done_at = max(filter(None, (target.done_at, repetition.done_at)), default=None)
    target.added_at = min(filter(None, (target.added_at, repetition.added_at)), default=None)
    target.verdict = target.verdict or repetition.verdict
    if repetition.note and len(target.note or "") <= MAX_NOTE_LENGTH:
        is_known = repetition.note in (target.note or "")
        target.note = target.note if is_known else join_paragraphs(target.note, repetition.note)
