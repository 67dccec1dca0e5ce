"""Netflix viewing history, which has one row per movie or episode."""

import re
from collections import defaultdict

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import get_keys
from sayso.imports.parsing.types import ImportOptions, ParsedFile

# The colon between show, season and episode. French titles have a space before their own colons.
_SEPARATOR = re.compile(r"(?<!\s): ")
# The label is translated, so it is recognized by its shape: "Staffel 2", "2. Sezon", "第2季".
_SEASON_LABEL = re.compile(
    r"[^\d\s]{1,12}\s?\d{1,2}(?:\D.*)?|\d{1,2}\S{0,2}\s\S+"
    r"|(?:season|series|part|volume|book|chapter)\s\w+"
    r"|limited series|s[eé]rie limit\w+|mini[-\s]?(?:ss?[eé]ri|dizi)\w*|collection",
    re.IGNORECASE,
)
_EPISODE_LABEL = re.compile(
    r"(?:episode|épisode|episodio|episódio|folge|aflevering|odcinek|capítulo)\s\d+|pilot",
    re.IGNORECASE,
)
# Two titles that share a prefix are usually a movie and its sequel.
_MIN_UNLABELLED_EPISODE_COUNT = 3
_MAX_SEGMENT_COUNT = 8

_FORMAT = TableFormat(
    source="netflix",
    signature=("title", "date"),
    category="movie",
    columns={"title": ("title",), "doneAt": ("date",)},
)


def matches(document: Document) -> bool:
    return any(get_keys(record) == {"title", "date"} for record in document.leading_records)


def read(document: Document, options: ImportOptions) -> ParsedFile:
    parsed = _FORMAT.read(document, options)
    show_by_title = _find_shows({row.title for row in parsed.rows})
    # A hand-made list can have the same two columns, so the preview offers the choice.
    parsed.is_finished = options.is_finished is not False
    for row in parsed.rows:
        row.added_at = row.done_at
        if row.title in show_by_title:
            row.title, row.category = show_by_title[row.title], "tv"
        # Watched episodes do not complete a show.
        if row.category == "tv" or not parsed.is_finished:
            row.is_done, row.done_at = False, None
    return parsed


def _find_shows(titles: set[str]) -> dict[str, str]:
    """Map each title that is an episode to its show."""
    show_by_title: dict[str, str] = {}
    unlabelled_by_prefix: defaultdict[str, list[str]] = defaultdict(list)
    for title in titles:
        segments = _SEPARATOR.split(title, maxsplit=_MAX_SEGMENT_COUNT)
        show = _find_labelled_show(segments)
        if show is not None:
            show_by_title[title] = show
        elif len(segments) > 1:
            unlabelled_by_prefix[": ".join(segments[:-1])].append(title)

    labelled_shows = set(show_by_title.values())
    for prefix, episodes in unlabelled_by_prefix.items():
        # One title under a known show is usually its movie; several are its episodes.
        min_count = 2 if prefix in labelled_shows else _MIN_UNLABELLED_EPISODE_COUNT
        if len(episodes) >= min_count or not prefix:
            show_by_title.update(dict.fromkeys(episodes, prefix))
    return show_by_title


def _find_labelled_show(segments: list[str]) -> str | None:
    for index in range(1, len(segments)):
        segment = segments[index]
        # A final "Part 2" or "Volume 1" belongs to a movie: no episode follows it.
        has_episode = index < len(segments) - 1
        # A season can be named after its show: "Stranger Things: Stranger Things 2: MADMAX".
        is_season = _SEASON_LABEL.fullmatch(segment) or segment.startswith(segments[0])
        if (has_episode and is_season) or _EPISODE_LABEL.fullmatch(segment):
            return ": ".join(segments[:index])
    return None
