"""Splits one line of a note into title, year, creator, recommender, remark and link."""

import re
from datetime import UTC, datetime

from sayso.imports.parsing.types import ImportRow, TitleReading
from sayso.imports.parsing.values import FINISHED_WORDS, join_paragraphs, parse_category
from sayso.library.types import Category

_MARKDOWN_LINK = re.compile(r"\[([^\[\]]++)\]\((https?://(?:[^\s()]|\([^\s()]*+\))++)\)")
_WIKI_LINK = re.compile(r"\[\[(?:[^\[\]|]*+\|)?([^\[\]]++)\]\]")
_BARE_LINK = re.compile(r"[<(]?(https?://(?:[^\s()<>]|\([^\s()]*+\))++)[>)]?")
_EMPHASIS = re.compile(r"(?<![\w*])(\*\*|__|\*|_|~~)(?=\S)([^*_~]++)\1(?![\w*])")
_DASH = re.compile(r" (?:--?|–|—) ")
_PARENTHESES = re.compile(r" [(\[] ?([^()\[\]]++)[)\]]")
_YEAR = re.compile(r"(?:1[5-9]|20)\d\d")
# The end of a show's run: "2017-2020", "2017-".
_RANGE_END = re.compile(r"(?<=^\d{4}) ?[-–] ?(?:\d\d|\d{4})?(?=,|$)")
_TRAILING_CHECK_MARK = re.compile(r" ?[✓✔✅☑]\ufe0f?$")
_RECOMMENDER = re.compile(
    r"(?:from|via|(?:rec|rec'd|recd|recommended|suggested) (?:by|from)):? ([^:,;]++)[:,;]? ?(.*)",
    re.IGNORECASE,
)
_INLINE_RECOMMENDER = re.compile(
    r"(?:,? (?=(?:recommended|suggested) by )|, (?=from ))(?![^()]*+\))"
)
_QUOTED = re.compile(r'["“]([^"“”]++)["”]')
_PRONOUNS = frozenset(["me", "you", "us", "him", "her", "them", "myself"])
_MAX_NAME_WORD_COUNT = 5
_MAX_SEGMENT_COUNT = 8
_MAX_YEARS_AHEAD = 10


def parse_entry(number: int, text: str, list_category: Category | None) -> ImportRow:
    """Parse `text`. Whatever might belong to the title stays in it."""
    text, check_mark_count = _TRAILING_CHECK_MARK.subn("", text)
    row = ImportRow(number, title="", is_done=text.startswith("~~") or check_mark_count > 0)
    text = _EMPHASIS.sub(r"\2", _extract_links(row, _WIKI_LINK.sub(r"\1", text)))
    text = _INLINE_RECOMMENDER.sub(" - ", text, count=1)
    text = _extract_remarks(row, text)
    text = _PARENTHESES.sub(
        lambda match: _extract_parentheses(row, match), text, count=_MAX_SEGMENT_COUNT
    )
    row.title = text.strip(" -–—:,") or row.link or text
    if row.note and row.note.casefold() in FINISHED_WORDS:
        row.is_done, row.note = True, None
    _extract_creator(row, row.category or list_category)
    if quoted := _QUOTED.fullmatch(row.title):
        row.title = quoted[1]
    if row.recommender and row.note and not row.reason:
        row.reason, row.note = row.note, None
    return row


def is_attribution(text: str) -> bool:
    """Whether `text` only names a recommender. "From Hell" is capitalized, and is a title."""
    return text[:1].islower() and _RECOMMENDER.fullmatch(text) is not None and not text.islower()


def _extract_links(row: ImportRow, text: str) -> str:
    links = [match[2] for match in _MARKDOWN_LINK.finditer(text)]
    text = _MARKDOWN_LINK.sub(r"\1", text)
    links += _BARE_LINK.findall(text)
    if not links:
        return text
    row.link, row.note = links[0], join_paragraphs(*links[1:])
    return " ".join(_BARE_LINK.sub("", text).split())


def _extract_remarks(row: ImportRow, text: str) -> str:
    """Split at the first dash that introduces a year, a recommender or a lower-case remark."""
    title, *segments = _DASH.split(text, maxsplit=_MAX_SEGMENT_COUNT)
    is_lower_case_title = title.islower()
    for index, segment in enumerate(segments):
        if _is_year(segment) and row.year is None:
            row.year = int(segment)
        elif segment.startswith("by "):
            title = f"{title} {segment}"
        elif _extract_recommender(row, " - ".join(segments[index:])):
            break
        elif segment[:1].islower() and (not is_lower_case_title or len(segment.split()) > 2):
            row.note = join_paragraphs(" - ".join(segments[index:]), row.note)
            break
        else:
            title = f"{title} - {segment}"
    return title


def _extract_parentheses(row: ImportRow, match: re.Match[str]) -> str:
    """Return what remains in the title of one parenthesized group."""
    content = match[1].strip()
    parts = _RANGE_END.sub("", content).split(", ")
    year = next(filter(_is_year, parts), None)
    if year:
        row.year = int(year)
        content = ", ".join(part for part in parts if part != year)
    if not content:
        return ""
    if category := parse_category(content):
        row.category = category
    elif content.startswith("by "):
        row.creator = content.removeprefix("by ")
    elif _extract_recommender(row, content):
        pass
    elif year or content[:1].islower():
        row.note = join_paragraphs(content, row.note)
    else:
        return match[0]
    return ""


def _extract_recommender(row: ImportRow, text: str) -> bool:
    attribution, *remarks = _DASH.split(text, maxsplit=1)
    match = _RECOMMENDER.fullmatch(attribution)
    if match is None or len(match[1].split()) > _MAX_NAME_WORD_COUNT:
        return False
    # A subtitle such as "From Russia with Love" is capitalized and longer than a name.
    if attribution.startswith("From ") and len(match[1].split()) > 2:
        return False
    row.recommender = match[1]
    row.reason = " - ".join(filter(None, [match[2], *remarks])) or None
    return True


def _extract_creator(row: ImportRow, category: Category | None) -> None:
    """Split "Title by Author". The catalog later decides in favor of the other reading."""
    if row.creator:
        return
    title, _, name = row.title.rpartition(" by ")
    if title and _is_name(name, allows_single_word=category in ("book", "music")):
        row.alternative = TitleReading(row.title)
        row.title, row.creator = title.rstrip(","), name
        return
    if not title:
        title, _, name = row.title.rpartition(" - ")
    if title:
        row.alternative = TitleReading(title, name)


def _is_name(text: str, *, allows_single_word: bool) -> bool:
    words = text.split()
    if not words or text.casefold() in _PRONOUNS or words[0] in ("the", "a", "an", "your", "my"):
        return False
    return allows_single_word or (len(words) > 1 and words[0] not in ("Your", "My"))


def _is_year(text: str) -> bool:
    return bool(_YEAR.fullmatch(text)) and int(text) <= datetime.now(UTC).year + _MAX_YEARS_AHEAD
