"""Reads the inbox and changes the state of its entries."""

from uuid import UUID

from sqlalchemy import func, literal, select, tuple_, update
from sqlalchemy.orm import Session

from sayso.core.errors import NotFoundError
from sayso.core.hints import publish_hint
from sayso.sharing import schemas
from sayso.sharing.models import InboxEntry


def list_entries(
    session: Session, user_id: UUID, cursor: UUID | None, page_size: int
) -> schemas.InboxPage:
    """Return entries that are not dismissed, newest first, after the entry with id `cursor`."""
    query = (
        select(InboxEntry)
        .where(InboxEntry.recipient_id == user_id, InboxEntry.state != "dismissed")
        .order_by(InboxEntry.sent_at.desc(), InboxEntry.id.desc())
        .limit(page_size + 1)
    )
    if cursor is not None:
        last_entry = get_entry(session, user_id, cursor)
        last_position = tuple_(literal(last_entry.sent_at), literal(last_entry.id))
        query = query.where(tuple_(InboxEntry.sent_at, InboxEntry.id) < last_position)
    entries = session.scalars(query).all()
    page = [schemas.InboxEntry.model_validate(entry) for entry in entries[:page_size]]
    has_more = len(entries) > page_size
    return schemas.InboxPage(entries=page, next_cursor=str(page[-1].id) if has_more else None)


def count_unread_entries(session: Session, user_id: UUID) -> int:
    is_unread = InboxEntry.state == "unread"
    query = select(func.count()).where(InboxEntry.recipient_id == user_id, is_unread)
    return session.execute(query).scalar_one()


def mark_entries_read(session: Session, user_id: UUID, entry_ids: list[UUID]) -> None:
    """Only the user's unread entries change. Other ids are ignored."""
    changed_ids = session.scalars(
        update(InboxEntry)
        .where(
            InboxEntry.recipient_id == user_id,
            InboxEntry.id.in_(entry_ids),
            InboxEntry.state == "unread",
        )
        .values(state="read")
        .returning(InboxEntry.id)
    ).all()
    if changed_ids:
        publish_hint(session, user_id, "inbox")


def get_entry(session: Session, user_id: UUID, entry_id: UUID) -> InboxEntry:
    entry = session.get(InboxEntry, entry_id)
    if entry is None or entry.recipient_id != user_id:
        raise NotFoundError
    return entry


def set_entry_state(session: Session, entry: InboxEntry, state: schemas.EntryState) -> None:
    if entry.state != state:
        entry.state = state
        publish_hint(session, entry.recipient_id, "inbox")
