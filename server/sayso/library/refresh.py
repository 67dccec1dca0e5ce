"""Brings saved items up to date after the catalog changes."""

from sqlalchemy import select

from sayso.core.runtime import Runtime
from sayso.library.enrichment import enrich_items
from sayso.library.merging import merge_duplicates
from sayso.library.models import Item
from sayso.library.writer import LibraryWriter, update_libraries

_IS_REFRESHABLE = Item.needs_enrichment | Item.external_id.is_not(None)


def refresh_libraries(runtime: Runtime) -> None:
    """Give matched items new details and seasons, and match the others again."""
    owner_query = select(Item.owner_id).where(_IS_REFRESHABLE, ~Item.is_deleted).distinct()
    update_libraries(runtime, owner_query, _refresh_library)


def _refresh_library(library: LibraryWriter) -> None:
    enrich_items(library, library.find(Item, _IS_REFRESHABLE))
    merge_duplicates(library)
