"""The readers, in order of detection: specific formats first."""

from collections.abc import Callable
from typing import NamedTuple

from sayso.imports.errors import SourceMismatchError
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.types import ImportOptions, ParsedFile, Source
from sayso.imports.readers import (
    generic_csv,
    generic_json,
    google_maps,
    keep,
    letterboxd,
    librarything,
    netflix,
    notes,
    opml,
    spotify,
    trakt,
)
from sayso.imports.readers.goodreads import GOODREADS
from sayso.imports.readers.imdb import IMDB
from sayso.imports.readers.storygraph import STORYGRAPH


class Reader(NamedTuple):
    matches: Callable[[Document], bool]
    read: Callable[[Document, ImportOptions], ParsedFile]


READERS: dict[Source, Reader] = {
    # First, because no other reader can decode its invalid bytes.
    "librarything": Reader(librarything.matches, librarything.read),
    "opml": Reader(opml.matches, opml.read),
    "goodreads": Reader(GOODREADS.matches, GOODREADS.read),
    "storygraph": Reader(STORYGRAPH.matches, STORYGRAPH.read),
    "letterboxd": Reader(letterboxd.matches, letterboxd.read),
    "imdb": Reader(IMDB.matches, IMDB.read),
    "trakt": Reader(trakt.matches, trakt.read),
    "spotify": Reader(spotify.matches, spotify.read),
    "googleMaps": Reader(google_maps.matches, google_maps.read),
    "keep": Reader(keep.matches, keep.read),
    "notion": Reader(generic_csv.matches_notion, generic_csv.read),
    "netflix": Reader(netflix.matches, netflix.read),
    "json": Reader(generic_json.matches, generic_json.read),
    "csv": Reader(generic_csv.matches, generic_csv.read),
    "notes": Reader(lambda document: True, notes.read),
}
# The sources that accept any text, so that the user can always choose them.
GENERIC_SOURCES: frozenset[Source] = frozenset(["csv", "notion", "json", "notes"])
_READING_SITES: tuple[Source, ...] = ("librarything", "goodreads", "storygraph")


def detect_source(document: Document) -> Source:
    return next(source for source, reader in READERS.items() if reader.matches(document))


def resolve_source(document: Document, requested: Source | None) -> Source:
    """Return the source whose reader handles `document`, given the user's choice."""
    if requested is None:
        return detect_source(document)
    if requested == "readingSite":
        detected = detect_source(document)
        return detected if detected in (*_READING_SITES, "json") else "csv"
    if requested in GENERIC_SOURCES or (
        requested in READERS and READERS[requested].matches(document)
    ):
        return requested
    raise SourceMismatchError(f"The file is not an export of {requested}.")
