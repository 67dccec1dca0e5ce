"""Gives items their details from the catalog, without overwriting what the user typed."""

from collections.abc import Container, Sequence

from sayso.catalog.entries import get_entries
from sayso.catalog.matching import MatchQuery, match_entries
from sayso.catalog.schemas import CatalogResult
from sayso.library.models import Item
from sayso.library.seasons import add_missing_seasons
from sayso.library.writer import LibraryWriter

# The fields of a group describe one fact, so they are filled together or not at all.
_DETAIL_GROUPS = (
    ("artwork_url",),
    ("description",),
    ("year",),
    ("creator",),
    ("rating", "rating_source"),
    ("trailer_url",),
    ("address",),
    ("lat", "lng"),
)
# Users cannot edit these, so they always follow the catalog.
_CATALOG_OWNED_FIELDS = ("artwork_url", "rating", "trailer_url")
_MATCH_INPUT_FIELDS = ("category", "title", "year", "creator", "address")


def build_match_values(entry: CatalogResult, protected_fields: Container[str]) -> dict[str, object]:
    """Return the item fields that a match with `entry` sets, except `protected_fields`."""
    values: dict[str, object] = {
        "external_source": "places" if entry.category == "place" else "catalog",
        "external_id": entry.id,
        "needs_enrichment": False,
    }
    for group in _DETAIL_GROUPS:
        if group[0] not in protected_fields and getattr(entry, group[0]) is not None:
            values.update((field, getattr(entry, field)) for field in group)
    return values


def enrich_changed_items(library: LibraryWriter) -> None:
    """Enrich the flagged items that `library` created, restored or made easier to match."""
    items = library.list_changed(Item, *_MATCH_INPUT_FIELDS, "needs_enrichment", "is_deleted")
    enrich_items(library, [item for item in items if item.needs_enrichment and not item.is_deleted])


def enrich_items(library: LibraryWriter, items: Sequence[Item]) -> None:
    """Add details and seasons from each item's catalog entry. Other items stay as they are."""
    season_counts = {}
    for item, entry in _find_entries(library, items):
        if entry and entry.category == item.category:
            library.update(item, **build_match_values(entry, _list_protected_fields(item)))
            if entry.season_count:
                season_counts[item] = entry.season_count
    add_missing_seasons(library, season_counts)


def _find_entries(
    library: LibraryWriter, items: Sequence[Item]
) -> list[tuple[Item, CatalogResult | None]]:
    external_ids = {item: item.external_id for item in items if item.external_id}
    unmatched_items = [item for item in items if not item.external_id]
    queries = [
        MatchQuery(item.category, item.title, item.year, item.creator, item.address)
        for item in unmatched_items
    ]
    entries = get_entries(library.session, external_ids.values()) if external_ids else {}
    matches = match_entries(library.session, queries) if queries else []
    return [
        *((item, entries.get(external_id)) for item, external_id in external_ids.items()),
        *zip(unmatched_items, matches, strict=True),
    ]


def _list_protected_fields(item: Item) -> set[str]:
    """Return the editable details that have a value or were cleared since saving or matching."""
    times = item.field_times
    match_time = max(times.get("category", 0), times.get("external_id", 0))
    return {
        field
        for field, *_ in _DETAIL_GROUPS
        if field not in _CATALOG_OWNED_FIELDS
        and (getattr(item, field) not in (None, "") or times.get(field, 0) > match_time)
    }
