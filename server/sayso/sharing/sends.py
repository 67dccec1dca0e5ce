"""Delivers an item or a thank-you to connections."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_user
from sayso.catalog.entries import get_entries
from sayso.catalog.schemas import CatalogResult
from sayso.core.clock import get_current_time
from sayso.core.hints import publish_hint
from sayso.sharing.connections import get_connected_user_ids
from sayso.sharing.errors import SendLimitReachedError
from sayso.sharing.models import InboxEntry
from sayso.sharing.push import queue_push_deliveries
from sayso.sharing.schemas import Payload, SendRequest, SendResult

MAX_DELIVERIES_PER_WINDOW = 50
DELIVERY_WINDOW = timedelta(hours=24)


def send_item(
    session: Session, sender_id: UUID, request: SendRequest, *, with_push: bool
) -> list[SendResult]:
    """Deliver to each connected recipient who has not yet received `request.id`."""
    # The lock makes the idempotency check and the limit check atomic with the insert.
    sender = lock_user(session, sender_id)
    now = get_current_time()
    recipient_ids = list(dict.fromkeys(request.recipient_ids))
    delivered_ids = set(
        session.scalars(
            select(InboxEntry.recipient_id).where(
                InboxEntry.sender_id == sender_id, InboxEntry.send_id == request.id
            )
        )
    )
    new_ids = get_connected_user_ids(session, sender_id).intersection(recipient_ids) - delivered_ids

    if new_ids:
        _enforce_delivery_limit(session, sender_id, len(new_ids), now)
        payload = _replace_artwork(session, request.payload).model_dump()
        entries = [
            InboxEntry(
                send_id=request.id,
                sender_id=sender_id,
                sender_name=sender.display_name,
                recipient_id=recipient_id,
                kind=request.kind,
                verdict=request.verdict,
                payload=payload,
                message=(request.message or "").strip() or None,
                sent_at=now,
            )
            for recipient_id in new_ids
        ]
        session.add_all(entries)
        session.flush()
        for recipient_id in new_ids:
            publish_hint(session, recipient_id, "inbox")
        if with_push:
            queue_push_deliveries(session, [entry.id for entry in entries])

    delivered_ids |= new_ids
    return [
        SendResult(
            recipient_id=recipient_id,
            status="delivered" if recipient_id in delivered_ids else "not_connected",
        )
        for recipient_id in recipient_ids
    ]


def find_catalog_entry(session: Session, payload: Payload) -> CatalogResult | None:
    """Return the entry that `payload.external_id` names, if it is in the payload's category."""
    if not payload.external_id:
        return None
    entry = get_entries(session, [payload.external_id]).get(payload.external_id)
    return entry if entry and entry.category == payload.category else None


def _enforce_delivery_limit(
    session: Session, sender_id: UUID, delivery_count: int, now: datetime
) -> None:
    """The send fits when at most `MAX_DELIVERIES_PER_WINDOW - delivery_count` are in the window."""
    blocking_sent_at = session.scalar(
        select(InboxEntry.sent_at)
        .where(InboxEntry.sender_id == sender_id, InboxEntry.sent_at > now - DELIVERY_WINDOW)
        .order_by(InboxEntry.sent_at.desc())
        .offset(MAX_DELIVERIES_PER_WINDOW - delivery_count)
        .limit(1)
    )
    if blocking_sent_at is not None:
        raise SendLimitReachedError(retry_at=blocking_sent_at + DELIVERY_WINDOW)


def _replace_artwork(session: Session, payload: Payload) -> Payload:
    """A URL that the sender chose could track the recipient, so only the catalog's is used."""
    entry = find_catalog_entry(session, payload)
    return payload.model_copy(update={"artwork_url": entry.artwork_url if entry else None})
