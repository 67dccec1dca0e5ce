"""The data that readers receive and produce."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from sayso.library.types import Category, Verdict

Source = Literal[
    "csv",
    "readingSite",
    "notes",
    "json",
    "goodreads",
    "storygraph",
    "librarything",
    "letterboxd",
    "imdb",
    "trakt",
    "netflix",
    "spotify",
    "opml",
    "googleMaps",
    "notion",
    "keep",
    "sayso",
]
MappedField = Literal[
    "title",
    "creator",
    "year",
    "category",
    "status",
    "doneAt",
    "addedAt",
    "recommender",
    "reason",
    "note",
    "comment",
    "review",
    "verdict",
    "address",
    "link",
]
DateOrder = Literal["dayFirst", "monthFirst"]
RowFailure = Literal[
    "missing_title", "unsupported_type", "extra_cells", "invalid_record", "premium_required"
]
RowWarning = Literal["text_shortened", "date_unreadable", "year_unreadable"]


@dataclass(frozen=True)
class ImportOptions:
    """The user's corrections to the preview. An unset value is inferred from the file."""

    source: Source | None = None
    default_category: Category | None = None
    # Overrides of the detected mapping. A value of None excludes the field.
    mapping: Mapping[MappedField, str | None] = field(default_factory=dict)
    date_order: DateOrder | None = None
    is_finished: bool | None = None


@dataclass(frozen=True, slots=True)
class TitleReading:
    """One interpretation of a line of free text."""

    title: str
    creator: str | None = None


@dataclass(slots=True)
class ImportRow:
    """One entry of a file. `number` is the row or line that the user sees in an editor."""

    number: int
    title: str
    category: Category | None = None
    creator: str | None = None
    year: int | None = None
    is_done: bool = False
    done_at: datetime | None = None
    added_at: datetime | None = None
    recommender: str | None = None
    reason: str | None = None
    note: str | None = None
    verdict: Verdict | None = None
    link: str | None = None
    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    # "<scheme>:<id>". Rows with different ids in one scheme are distinct even if their titles are
    # equal, so it stays unset where the source identifies a log entry instead of the title.
    source_id: str | None = None
    # Catalog identifiers by scheme, such as {"imdb": "tt0111161"}.
    identifiers: dict[str, str] = field(default_factory=dict)
    # Replaces `title` in catalog matching, such as a book title without its series.
    match_title: str | None = None
    # Replaces `title` and `creator` if only this reading matches the catalog.
    alternative: TitleReading | None = None
    failure: RowFailure | None = None
    warning: RowWarning | None = None


@dataclass
class ParsedFile:
    """The rows of a file, and the choices that produced them.

    A choice is None where it does not apply to the file, and the preview then omits it.
    """

    source: Source
    rows: list[ImportRow]
    columns: list[str] = field(default_factory=list)
    mapping: dict[MappedField, str] = field(default_factory=dict)
    default_category: Category | None = None
    date_order: DateOrder | None = None
    is_finished: bool | None = None
