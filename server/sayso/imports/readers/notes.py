"""Plain text and Markdown lists: separates entries from headings and list markup."""

import re
from dataclasses import dataclass
from itertools import islice

from sayso.imports.limits import MAX_ROW_COUNT
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.rows import check_row_count
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.parsing.values import (
    FINISHED_WORDS,
    build_word_set,
    find_category,
    parse_category,
    split_words,
)
from sayso.imports.readers.note_entry import parse_entry
from sayso.library.types import Category

_MAX_LINE_LENGTH = 4000
_MAX_HEADING_LENGTH = 200
_MAX_LINE_COUNT = 10 * MAX_ROW_COUNT

_LIST_MARKUP = re.compile(
    r"(?:> ?)*"
    r"(?P<bullet>[-*+–—](?: |$)|-(?=[^\W\d]|\[)|[•◦▪●○‣⁃·] ?|\d{1,4}[.)](?: |$)|\d{1,3}\))?"
    r"(?:(?P<checked>\[[xX✓✔]\]|[✓✔✅☑☒]\ufe0f?)|(?P<unchecked>\[ ?\]|[☐⬜◻]\ufe0f?))? ?"
)
_MARKED_HEADING = re.compile(r"#{1,6}(?: |$).*|.*:(?:\*\*)?")
_RULE = re.compile(r"[-=_*~`#| ]*")
_RECOMMENDER_HEADING = re.compile(r"(?:^| )(?i:from|recommended by) ([^\W\d][\w'’. -]{0,58})$")
_LIST_PHRASE = re.compile(r"\b(?:to (?:watch|read|see|listen|try|visit|eat)|list|recs)\b")
# Words that can accompany a category in a heading, such as "My movies to watch".
_HEADING_WORDS = FINISHED_WORDS | build_word_set(
    "my our to and watch see listen try visit eat go check out list watchlist todo already"
    " recommended recommendations recs"
)


@dataclass(frozen=True)
class _Line:
    number: int
    text: str
    has_markup: bool
    is_checked: bool


@dataclass(frozen=True)
class _Section:
    """What a heading says about the entries below it."""

    category: Category | None = None
    recommender: str | None = None
    is_finished: bool = False


def read(document: Document, options: ImportOptions) -> ParsedFile:
    category = options.default_category or find_category(document.stem)
    rows = read_lines(document.text.split("\n"), category)
    return ParsedFile("notes", rows, default_category=category)


def read_lines(raw_lines: list[str], default_category: Category | None) -> list[ImportRow]:
    lines = _strip_markup(raw_lines)
    rows: list[ImportRow] = []
    section = _Section()
    for index, line in enumerate(lines):
        if _is_heading(line) or (index == 0 and _is_list_title(lines)):
            section = _read_heading(line.text, section)
            continue
        row = parse_entry(line.number, line.text, section.category or default_category)
        row.category = row.category or section.category
        row.recommender = row.recommender or section.recommender
        row.is_done = row.is_done or line.is_checked or section.is_finished
        rows.append(row)
        check_row_count(len(rows))
    return rows


def _strip_markup(raw_lines: list[str]) -> list[_Line]:
    """Return the lines that have content, without bullets, numbering and checkboxes."""
    numbered = ((number, text) for number, text in enumerate(raw_lines, start=1) if text.strip())
    candidates = list(islice(numbered, _MAX_LINE_COUNT + 1))
    if len(candidates) > _MAX_LINE_COUNT:
        check_row_count(len(candidates))
    lines = []
    for number, raw_text in candidates:
        text = " ".join(raw_text[:_MAX_LINE_LENGTH].split())
        markup = _LIST_MARKUP.match(text)
        if markup and not _RULE.fullmatch(content := text[markup.end() :]):
            has_markup = any(markup.groups())
            lines.append(_Line(number, content, has_markup, bool(markup["checked"])))
    return lines


def _is_heading(line: _Line) -> bool:
    words = split_words(line.text[:_MAX_HEADING_LENGTH])
    subject = [word for word in words if word not in _HEADING_WORDS]
    is_category = bool(subject) and all(parse_category(word) for word in subject)
    if line.has_markup:
        return is_category and line.text.endswith(":")
    is_state = words in (["watched"], ["finished"], ["to", "watch"], ["to", "read"], ["watchlist"])
    return is_category or is_state or _MARKED_HEADING.fullmatch(line.text) is not None


def _is_list_title(lines: list[_Line]) -> bool:
    """Whether the first line names the list, such as "Indian movies to watch"."""
    if len(lines) < 2 or lines[0].has_markup:
        return False
    first, second = lines[:2]
    text = first.text.casefold()
    names_category = any(parse_category(word) and word.endswith("s") for word in split_words(text))
    has_list_phrase = _LIST_PHRASE.search(text) is not None
    is_set_apart = second.number > first.number + 1
    return second.has_markup or (names_category and (has_list_phrase or is_set_apart))


def _read_heading(text: str, previous: _Section) -> _Section:
    """A heading without a category, such as a city or a genre, keeps the previous category."""
    heading = text.strip("#*_: ")
    words = set(split_words(heading))
    recommender = _RECOMMENDER_HEADING.search(heading)
    is_pending = bool(words & {"to", "not", "haven", "never", "must", "should", "next"})
    return _Section(
        category=find_category(heading) or previous.category,
        recommender=recommender[1] if recommender and recommender[1][0].isupper() else None,
        is_finished=bool(words & FINISHED_WORDS) and not is_pending,
    )
