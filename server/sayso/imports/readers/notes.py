"""Plain text and Markdown lists."""

from dataclasses import replace

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.rows import check_row_count
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile
from sayso.imports.parsing.values import find_category, parse_link
from sayso.imports.readers.note_entry import is_attribution, parse_entry
from sayso.imports.readers.note_headings import Section, is_heading, read_heading
from sayso.imports.readers.note_lines import NoteLine, split_lines, strip_markup
from sayso.library.types import MAX_NOTE_LENGTH, Category

_MIN_REMARK_WORD_COUNT = 3


def read(document: Document, options: ImportOptions) -> ParsedFile:
    category = options.default_category or find_category(document.stem)
    rows = read_lines(split_lines(document.text), category)
    return ParsedFile("notes", rows, default_category=category)


def read_lines(raw_lines: list[str], default_category: Category | None) -> list[ImportRow]:
    lines = _join_continuations(strip_markup(raw_lines))
    rows: list[ImportRow] = []
    section = Section()
    for index, line in enumerate(lines):
        if is_heading(lines, index):
            section = read_heading(line.text, section)
            continue
        row = parse_entry(line.number, line.text, section.category or default_category)
        row.category = row.category or section.category
        row.recommender = row.recommender or section.recommender
        row.is_done = row.is_done or line.is_checked or section.is_finished
        rows.append(row)
        check_row_count(len(rows))
    return rows


def _join_continuations(lines: list[NoteLine]) -> list[NoteLine]:
    """Append each recommender, remark or link on a line of its own to the entry above it."""
    joined: list[NoteLine] = []
    for line in lines:
        if joined and _is_continuation(line, joined[-1]):
            separator = " " if parse_link(line.text) else " - "
            joined[-1] = replace(joined[-1], text=joined[-1].text + separator + line.text)
        else:
            joined.append(line)
    return joined


def _is_continuation(line: NoteLine, entry: NoteLine) -> bool:
    if len(entry.text) > MAX_NOTE_LENGTH or line.text.endswith(":") or is_heading([entry], 0):
        return False
    if is_attribution(line.text):
        return True
    if line.indentation <= entry.indentation or not entry.has_markup or entry.text.endswith(":"):
        return False
    is_remark = line.text[0].islower() and len(line.text.split()) >= _MIN_REMARK_WORD_COUNT
    is_first_link = parse_link(line.text) is not None and "://" not in entry.text
    return is_first_link or (is_remark and not entry.text.islower())
