"""Reads albums from the release-group JSON dump of MusicBrainz.

Its ratings, tags and genres are licensed for non-commercial use only, and are not read.
"""

import re
from collections.abc import Iterator, Sequence
from pathlib import Path

import orjson

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext, iterate_lines, list_files
from sayso.catalog.readers.values import parse_year

_FORMAT_NAME = "a MusicBrainz release-group dump"
_PRIMARY_TYPES = {"Album", "EP"}
_EXCLUDED_SECONDARY_TYPES = {"Audiobook", "Audio drama", "Interview", "Demo", "DJ-mix"}
_LINK_PATTERNS = {
    "wikidata": re.compile(r"wikidata\.org/wiki/(Q[0-9]+)"),
    "discogsMaster": re.compile(r"discogs\.com/master/([0-9]+)"),
}


def read_musicbrainz(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    for path in list_files(paths, "release*group*"):
        with context.open_member(path, "mbdump/release-group") as file:
            yield from context.parse_rows(
                path, _FORMAT_NAME, iterate_lines(path, file), _parse_line
            )


def _parse_line(line: bytes) -> SourceRecord | None:
    group = orjson.loads(line)
    if group["primary-type"] not in _PRIMARY_TYPES or not _EXCLUDED_SECONDARY_TYPES.isdisjoint(
        group["secondary-types"]
    ):
        return None
    urls = " ".join(
        (link.get("url") or {}).get("resource", "") for link in group.get("relations", [])
    )
    identifiers = {
        scheme: match[1]
        for scheme, pattern in _LINK_PATTERNS.items()
        if (match := pattern.search(urls))
    }
    return SourceRecord(
        category="music",
        source="musicbrainz",
        source_id=group["id"],
        title=group["title"],
        alternative_titles=[alias["name"] for alias in group.get("aliases", [])],
        year=parse_year(group["first-release-date"]),
        creator="".join(credit["name"] + credit["joinphrase"] for credit in group["artist-credit"]),
        artwork_url=f"https://coverartarchive.org/release-group/{group['id']}/front-500",
        identifiers={"musicbrainz": group["id"], **identifiers},
    )
