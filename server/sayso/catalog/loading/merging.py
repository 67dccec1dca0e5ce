"""Merges a source record into an entry, field by field."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import lru_cache
from hashlib import sha256

from sayso.catalog.credits import STARTER_SOURCE, get_credit
from sayso.catalog.identifiers import format_identifier
from sayso.catalog.loading.records import (
    MAX_ALTERNATIVE_TITLES,
    SourceRecord,
    get_primary_source,
)

# The fields of a group are replaced together. The first one says whether the group is set.
_FIELD_GROUPS = (
    ("title",),
    ("year",),
    ("creator",),
    ("description",),
    ("rating", "rating_source", "rating_votes"),
    ("popularity",),
    ("artwork_url",),
    ("trailer_url",),
    ("season_count",),
    ("address",),
    ("lat", "lng"),
)
_CURATED_FIELDS = ("title", "year", "creator", "description", "address")
# For a source that publishes no vote counts: more than a handful, fewer than a crowd.
_ASSUMED_RATING_VOTES = 20


@dataclass
class Entry:
    """A row of `catalog_entries` while it is being merged."""

    id: str
    category: str
    title: str
    alternative_titles: list[str]
    year: int | None
    creator: str | None
    description: str | None
    rating: float | None
    rating_source: str | None
    rating_votes: int | None
    popularity: float | None
    artwork_url: str | None
    artwork_name: str | None
    trailer_url: str | None
    season_count: int | None
    address: str | None
    lat: float | None
    lng: float | None
    identifiers: list[str]
    sources: list[str]
    field_sources: dict[str, str] = field(default_factory=dict)


def build_record_key(record: SourceRecord) -> str:
    """Return the identifier by which a later load recognizes `record`."""
    return f"record:{record.category}/{get_primary_source(record.source)}/{record.source_id}"


def build_entry_id(record: SourceRecord) -> str:
    """Return the UUID of the entry that `record` creates. It is the same in every database."""
    digest = sha256(build_record_key(record).encode()).hexdigest()
    return f"{digest[:8]}-{digest[8:12]}-8{digest[13:16]}-8{digest[17:20]}-{digest[20:32]}"


def list_identifiers(record: SourceRecord) -> list[str]:
    return list(dict.fromkeys(_iterate_identifiers(record)))


def create_entry(record: SourceRecord, artwork_name: str | None) -> Entry:
    """Return `record` as an entry of its own, with its popularity still on the source's scale."""
    has_rating = record.rating is not None
    return Entry(
        id=build_entry_id(record),
        category=record.category,
        title=record.title,
        alternative_titles=_list_other_titles(record.title, record.alternative_titles),
        year=record.year,
        creator=record.creator,
        description=record.description,
        rating=record.rating,
        rating_source=(record.rating_source or _name_rating_source(record.source))
        if has_rating
        else None,
        rating_votes=record.rating_votes if has_rating else None,
        popularity=record.popularity or None,
        artwork_url=record.artwork_url,
        artwork_name=artwork_name,
        trailer_url=record.trailer_url,
        season_count=record.season_count,
        address=record.address,
        lat=record.lat,
        lng=record.lng,
        identifiers=list_identifiers(record),
        sources=[record.source],
    )


def merge_entry(entry: Entry, incoming: Entry, record_key: str, *, is_enrichment: bool) -> None:
    """Update `entry` from `incoming`, the entry of the single record `record_key`."""
    source = get_primary_source(incoming.sources[0])
    first_source = get_primary_source(entry.sources[0])
    titles = [entry.title, *entry.alternative_titles, *incoming.alternative_titles]
    if not is_enrichment:
        titles.append(incoming.title)
    for name, *dependent_names in _FIELD_GROUPS:
        owner = entry.field_sources.get(name, first_source)
        if _should_replace(name, entry, incoming, owner, source):
            for field_name in (name, *dependent_names):
                setattr(entry, field_name, getattr(incoming, field_name))
            if source != owner:
                entry.field_sources = {**entry.field_sources, name: source}
    entry.artwork_name = incoming.artwork_name or entry.artwork_name
    entry.alternative_titles = _list_other_titles(entry.title, titles)
    entry.sources = list(dict.fromkeys([*entry.sources, *incoming.sources]))
    # The entry's own id already encodes the key of the record that created it.
    record_keys = [] if is_enrichment or incoming.id == entry.id else [record_key]
    entry.identifiers = list(
        dict.fromkeys([*entry.identifiers, *incoming.identifiers, *record_keys])
    )


def _should_replace(name: str, entry: Entry, incoming: Entry, owner: str, source: str) -> bool:
    """Decide whether `source` replaces the field `name`, which `owner` last set."""
    current_value, incoming_value = getattr(entry, name), getattr(incoming, name)
    if incoming_value is None:
        return False
    if current_value is None or source == owner:
        return True
    if name == "rating":
        return _count_votes(incoming) > _count_votes(entry)
    if name in ("popularity", "season_count"):
        return bool(incoming_value > current_value)
    return source == STARTER_SOURCE and name in _CURATED_FIELDS


def _count_votes(entry: Entry) -> int:
    return _ASSUMED_RATING_VOTES if entry.rating_votes is None else entry.rating_votes


def _iterate_identifiers(record: SourceRecord) -> Iterator[str]:
    for scheme, values in record.identifiers.items():
        for value in values if isinstance(values, list) else [values]:
            if value:
                yield format_identifier(scheme, value)


def _list_other_titles(title: str, titles: list[str]) -> list[str]:
    return [other for other in dict.fromkeys(titles) if other != title][:MAX_ALTERNATIVE_TITLES]


@lru_cache(maxsize=256)
def _name_rating_source(source: str) -> str:
    """Return the display name of a rating's source. Wikipedia publishes no ratings."""
    names = [name for name in source.split("+") if name != "wikipedia"]
    return " and ".join(get_credit(name).name for name in names or [source])
