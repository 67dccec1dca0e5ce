"""The credits that the catalog's sources require."""

from collections.abc import Iterable
from typing import NamedTuple

STARTER_SOURCE = "sayso"


class Credit(NamedTuple):
    name: str
    license: str | None = None
    url: str | None = None


_CREDITS = {
    "omdb.org": Credit("omdb.org", "CC BY 2.0 DE", "https://www.omdb.org"),
    "tvmaze": Credit("TVmaze", "CC BY-SA", "https://www.tvmaze.com"),
    "openlibrary": Credit("Open Library", None, "https://openlibrary.org"),
    "musicbrainz": Credit("MusicBrainz", "CC0", "https://musicbrainz.org"),
    "podcastindex": Credit("Podcast Index", None, "https://podcastindex.org"),
    "overture": Credit(
        "Overture Maps Foundation",
        "CDLA-Permissive-2.0; Foursquare data Apache-2.0",
        "https://overturemaps.org",
    ),
    "wikidata": Credit("Wikidata", "CC0", "https://www.wikidata.org"),
    "wikipedia": Credit("Wikipedia", "CC BY-SA 4.0", "https://en.wikipedia.org"),
    "goodbooks-10k": Credit(
        "Goodreads (goodbooks-10k)",
        "CC BY-SA 4.0",
        "https://github.com/zygmuntz/goodbooks-10k",
    ),
    "openbrewerydb": Credit("Open Brewery DB", "MIT", "https://www.openbrewerydb.org"),
    "purarue-albums": Credit("purarue/albums", "MIT", "https://github.com/purarue/albums"),
}
# The starter catalog copies ratings, addresses and identifiers from these.
_STARTER_ORIGINS = (
    *("omdb.org", "tvmaze", "wikipedia", "goodbooks-10k"),
    *("purarue-albums", "podcastindex", "overture"),
)


def list_credits(sources: Iterable[str]) -> list[Credit]:
    """Return the distinct credits that entries from `sources` require, sorted by name."""
    names = set(sources)
    if STARTER_SOURCE in names:
        names = names.union(_STARTER_ORIGINS) - {STARTER_SOURCE}
    return sorted(set(map(get_credit, names)), key=lambda credit: credit.name.casefold())


def get_credit(source: str) -> Credit:
    """Return the credit of `source`, which may carry a release suffix as in "overture-2026-08"."""
    return _CREDITS.get(source) or _CREDITS.get(source.partition("-")[0]) or Credit(source)
