"""IMDb watchlist, list and ratings exports."""

from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells, to_key
from sayso.imports.parsing.types import ImportRow
from sayso.imports.parsing.values import build_word_set, find_imdb_id, is_finished_status
from sayso.library.types import Category

# The first fragment that a title type contains decides. Fragments also cover translated types.
# An episode stays an item of its own: unlike in a viewing history, the user chose that episode.
_CATEGORY_BY_FRAGMENT: dict[str, Category] = {
    "podcast": "podcast",
    "musicvideo": "music",
    "serie": "tv",
    "episod": "tv",
}
_MOVIE_TYPES = build_word_set(
    "movie featurefilm documentary short shortfilm video tvmovie tvshort tvspecial"
)


def _parse_title_type(title_type: str) -> Category | None:
    for fragment, category in _CATEGORY_BY_FRAGMENT.items():
        if fragment in title_type:
            return category
    return "movie" if title_type in _MOVIE_TYPES else None


def _refine_row(row: ImportRow, cells: Cells) -> None:
    title_type = to_key(cells.get("titletype"))
    row.category = _parse_title_type(title_type)
    if title_type == "videogame":
        row.failure = "unsupported_type"
    row.added_at = row.added_at or row.done_at
    if imdb_id := find_imdb_id(cells.get("const")) or find_imdb_id(cells.get("url")):
        row.identifiers["imdb"] = imdb_id
        row.source_id = f"imdb:{imdb_id}"


IMDB = TableFormat(
    source="imdb",
    signature=("const", "titletype"),
    columns={
        "title": ("title",),
        "creator": ("directors",),
        "year": ("year",),
        "status": ("yourrating", "yourated"),
        "doneAt": ("daterated",),
        "addedAt": ("created",),
        "note": ("description",),
        "link": ("url",),
    },
    is_finished=lambda status: status[:1].isdigit() or is_finished_status(status),
    refine_row=_refine_row,
)
