"""The dump formats that can be loaded."""

from collections.abc import Callable, Iterator, Sequence
from enum import StrEnum
from pathlib import Path

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext
from sayso.catalog.readers.json_lines import read_json_lines
from sayso.catalog.readers.musicbrainz import read_musicbrainz
from sayso.catalog.readers.omdb import read_omdb
from sayso.catalog.readers.openlibrary import read_openlibrary
from sayso.catalog.readers.overture import read_overture
from sayso.catalog.readers.podcastindex import read_podcastindex
from sayso.catalog.readers.tvmaze import read_tvmaze
from sayso.catalog.readers.wikidata import read_wikidata
from sayso.catalog.readers.wikipedia import read_wikipedia


class DumpFormat(StrEnum):
    JSONL = "jsonl"
    OMDB = "omdb"
    TVMAZE = "tvmaze"
    OPENLIBRARY = "openlibrary"
    MUSICBRAINZ = "musicbrainz"
    PODCASTINDEX = "podcastindex"
    OVERTURE = "overture"
    WIKIDATA = "wikidata"
    WIKIPEDIA = "wikipedia"


READERS: dict[DumpFormat, Callable[[Sequence[Path], ReadContext], Iterator[SourceRecord]]] = {
    DumpFormat.JSONL: read_json_lines,
    DumpFormat.OMDB: read_omdb,
    DumpFormat.TVMAZE: read_tvmaze,
    DumpFormat.OPENLIBRARY: read_openlibrary,
    DumpFormat.MUSICBRAINZ: read_musicbrainz,
    DumpFormat.PODCASTINDEX: read_podcastindex,
    DumpFormat.OVERTURE: read_overture,
    DumpFormat.WIKIDATA: read_wikidata,
    DumpFormat.WIKIPEDIA: read_wikipedia,
}
