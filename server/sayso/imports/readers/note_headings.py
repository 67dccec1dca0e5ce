"""Recognizes the headings of a note, and what they say about the entries below them."""

import re
from dataclasses import dataclass

from sayso.imports.parsing.values import (
    FINISHED_WORDS,
    build_word_set,
    find_category,
    is_category_name,
    parse_category,
    split_words,
)
from sayso.imports.readers.note_lines import NoteLine
from sayso.library.types import Category

_MAX_HEADING_LENGTH = 200
# Below the six levels of Markdown.
_UNMARKED_HEADING_LEVEL = 7

_MARKED_HEADING = re.compile(r"#{1,6}(?: |$).*|.*:(?:\*\*)?")
_RECOMMENDER_HEADING = re.compile(r"(?:^| )(?i:from|recommended by) ([^\W\d][\w'’. -]{0,58})$")
_LIST_PHRASE = re.compile(
    r"\b(?:to (?:watch|read|see|listen|try|visit|eat)|(?:watch)?list|recs|recommendations)\b"
)
# Words that can accompany a category in a heading, such as "My movies to watch".
_HEADING_WORDS = FINISHED_WORDS | build_word_set(
    "my our to and watch see listen try visit eat go check out list watchlist todo already"
    " recommended recommendations recs"
)
# "Books I want to read", "Restaurants in Lisbon". "Places in the Heart" is a title.
_QUALIFIED_CATEGORY = re.compile(r"(\w+|tv shows) (?:i|we|to|for|(?:in|from|near)(?! the ))\b")
_UNNAMED_LIST = re.compile(r"(?:stuff|things) to (?:watch|read|see|listen|try|check)\b")
_PENDING_WORDS = build_word_set(
    "to not haven never must should next unwatched unread watchlist todo"
)


@dataclass(frozen=True)
class Section:
    """What a heading says about the entries below it. The whole note is the section of level 0."""

    level: int = 0
    parent: "Section | None" = None
    category: Category | None = None
    recommender: str | None = None
    is_finished: bool = False


def is_heading(lines: list[NoteLine], index: int) -> bool:
    line = lines[index]
    text = line.text[:_MAX_HEADING_LENGTH].casefold()
    if line.has_markup:
        return _is_category_heading(text) and line.text.endswith(":")
    words = split_words(text)
    is_state = words in (["watched"], ["finished"], ["to", "watch"], ["to", "read"], ["watchlist"])
    if is_state or _is_category_heading(text) or _MARKED_HEADING.fullmatch(line.text):
        return True
    if index == len(lines) - 1:
        return False
    if index == 0 and _is_list_title(text, line, lines[1]):
        return True
    follows_blank_line = index == 0 or lines[index - 1].number < line.number - 1
    starts_block = follows_blank_line and lines[index + 1].number == line.number + 1
    qualified = _QUALIFIED_CATEGORY.match(text)
    return starts_block and qualified is not None and is_category_name(qualified[1])


def read_heading(text: str, previous: Section) -> Section:
    """A subheading inherits from its heading. A city or a genre keeps the previous category."""
    level = len(text) - len(text.lstrip("#")) or _UNMARKED_HEADING_LEVEL
    parent = previous
    while parent.parent and parent.level >= level:
        parent = parent.parent
    heading = text.strip("#*_: ")
    words = set(split_words(heading))
    match = _RECOMMENDER_HEADING.search(heading)
    is_finished = parent.is_finished or bool(words & FINISHED_WORDS)
    return Section(
        level=level,
        parent=parent,
        category=find_category(heading) or parent.category or previous.category,
        recommender=match[1] if match and match[1][0].isupper() else parent.recommender,
        is_finished=is_finished and not words & _PENDING_WORDS,
    )


def _is_category_heading(text: str) -> bool:
    """Whether `text` is like "Film", "My movies" or "Book recs". "Our Song" is a title."""
    words = split_words(text)
    subject = [word for word in words if word not in _HEADING_WORDS]
    if not subject or not all(map(parse_category, subject)):
        return False
    return (
        subject == words
        or any(map(is_category_name, subject))
        or _LIST_PHRASE.search(text) is not None
    )


def _is_list_title(text: str, first: NoteLine, second: NoteLine) -> bool:
    """Whether the first line names the list, such as "Indian movies to watch"."""
    names_category = any(parse_category(word) and word.endswith("s") for word in split_words(text))
    has_list_phrase = _LIST_PHRASE.search(text) is not None
    is_set_apart = second.number > first.number + 1
    return (
        second.has_markup
        or _UNNAMED_LIST.match(text) is not None
        or (names_category and (has_list_phrase or is_set_apart))
    )
