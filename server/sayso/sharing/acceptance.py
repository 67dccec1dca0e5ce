"""Saves an inbox entry into the recipient's library."""

from uuid import UUID

from sqlalchemy.orm import Session

from sayso.catalog.matching import MatchQuery, match_entries
from sayso.catalog.schemas import CatalogResult
from sayso.core.errors import PremiumRequiredError
from sayso.library.models import Item
from sayso.library.people import find_or_create_linked_person
from sayso.library.saving import ItemDraft, save_items
from sayso.library.writer import LibraryWriter, open_library
from sayso.sharing.errors import NotARecommendationError
from sayso.sharing.inbox import get_entry, set_entry_state
from sayso.sharing.models import InboxEntry
from sayso.sharing.schemas import Payload
from sayso.sharing.sends import find_catalog_entry


def accept_entry(session: Session, user_id: UUID, entry_id: UUID) -> InboxEntry:
    """Accepting again changes nothing, unless the saved item has since been deleted."""
    with open_library(session, user_id) as library:
        entry = get_entry(session, user_id, entry_id)
        if entry.kind != "recommendation":
            raise NotARecommendationError
        saved_item = library.get(Item, entry.item_id) if entry.item_id else None
        if entry.state != "accepted" or saved_item is None or saved_item.is_deleted:
            [result] = save_items(library, [_build_draft(library, entry)])
            if result.status == "premium_required":
                raise PremiumRequiredError
            entry.item_id = result.item_id
            entry.is_duplicate = result.status == "duplicate"
            entry.recommender_note_id = result.recommender_note_id
        set_entry_state(session, entry, "accepted")
    return entry


def _build_draft(library: LibraryWriter, entry: InboxEntry) -> ItemDraft:
    payload = Payload.model_validate(entry.payload)
    recommender_id = None
    if entry.sender_id is not None and entry.sender_name is not None:
        recommender_id = find_or_create_linked_person(library, entry.sender_id, entry.sender_name)
    return ItemDraft(
        **payload.model_dump(by_alias=False, exclude={"external_id", "artwork_url"}),
        entry=_match_payload(library.session, payload),
        recommender_id=recommender_id,
        reason=entry.message,
    )


def _match_payload(session: Session, payload: Payload) -> CatalogResult | None:
    query = MatchQuery(
        payload.category, payload.title, payload.year, payload.creator, payload.address
    )
    return find_catalog_entry(session, payload) or match_entries(session, [query])[0]
