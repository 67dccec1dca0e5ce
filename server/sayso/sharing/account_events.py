"""What sharing does when an account is renamed or deleted."""

from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from sayso.core.hints import publish_hint
from sayso.sharing.connections import get_connected_user_ids
from sayso.sharing.models import InboxEntry


def share_display_name(session: Session, user_id: UUID, display_name: str) -> None:
    """Show the new name to current connections. Former ones keep the name that they knew."""
    connected_user_ids = get_connected_user_ids(session, user_id)
    is_received_by_connection = InboxEntry.recipient_id.in_(connected_user_ids)
    _set_sender_name(session, user_id, display_name, is_received_by_connection)
    for connected_user_id in connected_user_ids:
        publish_hint(session, connected_user_id, "connections")


def anonymize_sender(session: Session, deleted_user_id: UUID) -> None:
    """Remove the user's name from the entries that they sent, which otherwise remain."""
    _set_sender_name(session, deleted_user_id, None)
    for connected_user_id in get_connected_user_ids(session, deleted_user_id):
        publish_hint(session, connected_user_id, "connections")


def _set_sender_name(
    session: Session, sender_id: UUID, name: str | None, *conditions: ColumnElement[bool]
) -> None:
    recipient_ids = session.scalars(
        update(InboxEntry)
        .where(InboxEntry.sender_id == sender_id, *conditions)
        .values(sender_name=name)
        .returning(InboxEntry.recipient_id)
    )
    for recipient_id in recipient_ids:
        publish_hint(session, recipient_id, "inbox")
