"""Brings saved items up to date after the catalog changes."""

from contextlib import suppress

from sqlalchemy import select

from sayso.core.errors import AccountDeletedError
from sayso.core.runtime import Runtime
from sayso.library.enrichment import enrich_items
from sayso.library.merging import merge_duplicates
from sayso.library.models import Item
from sayso.library.writer import open_library


def refresh_libraries(runtime: Runtime) -> None:
    """Give matched items new details and seasons, and match the others again.

    Each library has its own transaction, so no user waits for another's refresh.
    """
    is_refreshable = Item.needs_enrichment | Item.external_id.is_not(None)
    with runtime.transaction() as session:
        query = select(Item.owner_id).where(is_refreshable, ~Item.is_deleted).distinct()
        owner_ids = session.scalars(query).all()
    for owner_id in owner_ids:
        with (
            suppress(AccountDeletedError),
            runtime.transaction() as session,
            open_library(session, owner_id) as library,
        ):
            enrich_items(library, library.find(Item, is_refreshable))
            merge_duplicates(library)
