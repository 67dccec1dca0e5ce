"""Netflix viewing history, which has one row per movie or episode."""

import re
from collections import defaultdict
from datetime import datetime, timedelta
from itertools import pairwise

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells, get_keys
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile

# The colon between show, season and episode. French titles have a space before their own colons.
_SEPARATOR = re.compile(r"(?<!\s): ")
# The label is translated, so it is recognized by its shape: "Staffel 2", "2. Sezon", "第2季".
_SEASON_LABEL = re.compile(
    r"[^\d\s]{1,12}\s?\d{1,2}(?:\D.*)?|\d{1,2}\S{0,2}\s\S+"
    r"|(?:season|series|part|volume|book|chapter)\s\w+"
    r"|\S+ season|the \w+ (?:season|year)"
    r"|limited series|s[eé]rie limit\w+|mini[-\s]?(?:ss?[eé]ri|dizi)\w*|collection",
    re.IGNORECASE,
)
_EPISODE_LABEL = re.compile(
    r"(?:episode|épisode|episodio|episódio|folge|aflevering|odcinek|capítulo)\s\d+|pilot[eo]?",
    re.IGNORECASE,
)
# Two titles that share a prefix are usually a movie and its sequel.
_MIN_UNLABELLED_EPISODE_COUNT = 3
# Episodes are watched in quick succession, unlike a franchise's films or a comedian's specials.
_MAX_EPISODE_INTERVAL = timedelta(days=7)
_MAX_SEGMENT_COUNT = 8

_HISTORY = TableFormat(
    source="netflix",
    signature=("title", "date"),
    category="movie",
    columns={"title": ("title",), "doneAt": ("date",)},
)


def _refine_activity_row(row: ImportRow, cells: Cells) -> None:
    # Trailers and previews that played on their own.
    if cells.get("supplementalvideotype"):
        row.failure = "unsupported_type"


# ViewingActivity.csv of the account data.
_ACTIVITY = TableFormat(
    source="netflix",
    signature=("title", "starttime", "supplementalvideotype"),
    category="movie",
    columns={"title": ("title",), "doneAt": ("starttime",)},
    refine_row=_refine_activity_row,
)


def matches(document: Document) -> bool:
    is_history = any(get_keys(record) == {"title", "date"} for record in document.leading_records)
    return is_history or _ACTIVITY.matches(document)


def read(document: Document, options: ImportOptions) -> ParsedFile:
    parsed = (_ACTIVITY if _ACTIVITY.matches(document) else _HISTORY).read(document, options)
    show_by_title = _find_shows({row.title: row.done_at for row in parsed.rows})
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


def _find_shows(date_by_title: dict[str, datetime | None]) -> dict[str, str]:
    """Map each title that is an episode to its show."""
    show_by_title: dict[str, str] = {}
    unlabelled_by_prefix: defaultdict[str, list[str]] = defaultdict(list)
    for title in date_by_title:
        segments = _SEPARATOR.split(title, maxsplit=_MAX_SEGMENT_COUNT)
        show = _find_labelled_show(segments)
        if show is not None:
            show_by_title[title] = show
        elif len(segments) > 1:
            unlabelled_by_prefix[": ".join(segments[:-1])].append(title)

    labelled_shows = set(show_by_title.values())
    for prefix, episodes in unlabelled_by_prefix.items():
        parent = prefix.rpartition(": ")[0]
        dates = [date_by_title[title] for title in episodes]
        # A stray "Show: Named season: Episode". Several of them can be a spin-off.
        if (
            parent
            and parent in labelled_shows
            and prefix not in labelled_shows
            and len(episodes) == 1
        ):
            show_by_title.update(dict.fromkeys(episodes, parent))
        elif not prefix or _is_episode_run(dates, is_known_show=prefix in labelled_shows):
            show_by_title.update(dict.fromkeys(episodes, prefix))
    return show_by_title


def _is_episode_run(dates: list[datetime | None], *, is_known_show: bool) -> bool:
    """Whether the unlabelled titles of one prefix, watched on `dates`, are episodes."""
    # One title under a known show is usually its movie; several are its episodes.
    if is_known_show:
        return len(dates) > 1
    intervals = [later - earlier for earlier, later in pairwise(sorted(filter(None, dates)))]
    shortest_interval = min(intervals, default=timedelta())
    return (
        len(dates) >= _MIN_UNLABELLED_EPISODE_COUNT and shortest_interval <= _MAX_EPISODE_INTERVAL
    )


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
