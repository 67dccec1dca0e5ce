"""Splits a note into lines without their list markup."""

import re
from dataclasses import dataclass
from itertools import islice

from sayso.imports.limits import MAX_ROW_COUNT
from sayso.imports.parsing.rows import check_row_count

_MAX_LINE_LENGTH = 4000
_MAX_LINE_COUNT = 10 * MAX_ROW_COUNT

_LIST_MARKUP = re.compile(
    r"(?:> ?)*"
    r"(?P<bullet>[-*+–—](?: |$)|-(?=[^\W\d]|\[)|[•◦▪●○‣⁃·] ?|\d{1,4}[.)](?: |$)|\d{1,3}\))?"
    r"(?:(?P<checked>\[[xX✓✔]\]|[✓✔✅☑☒]\ufe0f?)|(?P<unchecked>\[ ?\]|[☐⬜◻]\ufe0f?))? ?"
)
# A horizontal rule, a comment or an image.
_DECORATION = re.compile(r"[-=_*~`#| ]*|<!--.*-->|!\[[^\]]*+\]\S*")
# The YAML block that note apps put first. Its keys are in lower case.
_FRONT_MATTER = re.compile(r"---\n(?:[a-z_-]++:.*+\n(?:[ \t].*+\n)*+)++---$", re.MULTILINE)


@dataclass(frozen=True)
class NoteLine:
    number: int
    text: str
    indentation: int
    has_markup: bool
    is_checked: bool


def split_lines(text: str) -> list[str]:
    """Split `text` with its front matter blanked, so that the line numbers stay the same."""
    front_matter = _FRONT_MATTER.match(text)
    if front_matter:
        text = "\n" * front_matter[0].count("\n") + text[front_matter.end() :]
    return text.split("\n")


def strip_markup(raw_lines: list[str]) -> list[NoteLine]:
    """Return the lines that have content, without bullets, numbering and checkboxes."""
    numbered = ((number, text) for number, text in enumerate(raw_lines, start=1) if text.strip())
    candidates = list(islice(numbered, _MAX_LINE_COUNT + 1))
    if len(candidates) > _MAX_LINE_COUNT:
        check_row_count(len(candidates))
    lines = []
    for number, raw_text in candidates:
        text = " ".join(raw_text[:_MAX_LINE_LENGTH].split())
        markup = _LIST_MARKUP.match(text)
        if markup and not _DECORATION.fullmatch(content := text[markup.end() :]):
            indentation = len(raw_text) - len(raw_text.lstrip())
            has_markup = any(markup.groups())
            lines.append(
                NoteLine(number, content, indentation, has_markup, bool(markup["checked"]))
            )
    return lines
