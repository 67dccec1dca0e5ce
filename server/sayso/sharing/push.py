"""Queues and delivers the push notifications of inbox entries."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from sayso.adapters.push import PushMessage, PushTokenRejectedError, PushUnavailableError
from sayso.auth.models import DeviceSession
from sayso.core.clock import get_current_time
from sayso.core.jobs import enqueue_job
from sayso.core.runtime import Runtime
from sayso.library.models import Person
from sayso.library.types import Verdict
from sayso.sharing.inbox import count_unread_entries
from sayso.sharing.models import InboxEntry, PushDelivery

DELIVER_PUSH = "sharing.deliver_push"

MAX_NOTIFICATION_AGE = timedelta(days=1)
MAX_SWEEP_SIZE = 1000
VERBS_BY_VERDICT: dict[Verdict | None, str] = {
    None: "recommends",
    "loved": "loved",
    "liked": "liked",
    "notForMe": "tried",
}


def queue_push_deliveries(session: Session, entry_ids: list[UUID]) -> None:
    """Record one delivery per entry and enabled device of its recipient, each with its own job."""
    devices = (
        select(InboxEntry.id, DeviceSession.id)
        .join(DeviceSession, DeviceSession.user_id == InboxEntry.recipient_id)
        .where(
            InboxEntry.id.in_(entry_ids),
            DeviceSession.notifications_enabled,
            DeviceSession.push_token.is_not(None),
        )
        # Keeps a concurrent sign-out from violating the foreign key.
        .with_for_update(read=True, key_share=True, of=DeviceSession)
    )
    columns = (PushDelivery.entry_id, PushDelivery.device_session_id)
    statement = insert(PushDelivery).from_select(columns, devices).returning(*columns)
    for entry_id, session_id in session.execute(statement):
        enqueue_job(session, DELIVER_PUSH, entry_id=str(entry_id), session_id=str(session_id))


def deliver_push(runtime: Runtime, entry_id: str, session_id: str) -> None:
    """Send one pending notification. PushUnavailableError leaves it pending."""
    push_sender = runtime.adapters.push_sender
    rejected_token = None
    with runtime.transaction() as session:
        delivery = session.get(
            PushDelivery, (UUID(entry_id), UUID(session_id)), with_for_update={"skip_locked": True}
        )
        if delivery is None:
            return
        entry = session.get_one(InboxEntry, delivery.entry_id)
        device = session.get_one(DeviceSession, delivery.device_session_id)
        if push_sender and device.push_token and _should_notify(entry, device):
            try:
                push_sender.send(device.push_token, _build_message(session, entry))
            except PushTokenRejectedError:
                rejected_token = device.push_token
        session.delete(delivery)
    if rejected_token is not None:
        _remove_push_token(runtime, rejected_token)


def deliver_pending_pushes(runtime: Runtime) -> None:
    """Deliver the notifications whose job was lost or ran out of retries."""
    with runtime.transaction() as session:
        deliveries = session.scalars(select(PushDelivery).limit(MAX_SWEEP_SIZE)).all()
    for delivery in deliveries:
        with suppress(PushUnavailableError):
            deliver_push(runtime, str(delivery.entry_id), str(delivery.device_session_id))


def _should_notify(entry: InboxEntry, device: DeviceSession) -> bool:
    return (
        device.notifications_enabled
        and entry.state == "unread"
        and entry.sender_id is not None
        and entry.sent_at > get_current_time() - MAX_NOTIFICATION_AGE
    )


def _build_message(session: Session, entry: InboxEntry) -> PushMessage:
    linked_person_name = session.scalar(
        select(Person.name)
        .where(
            Person.owner_id == entry.recipient_id,
            Person.connection_user_id == entry.sender_id,
            ~Person.is_deleted,
        )
        .order_by(Person.created_at)
    )
    sender_name = linked_person_name or entry.sender_name
    default_body = "Thanks for the tip!" if entry.kind == "thanks" else "It's in your inbox."
    return PushMessage(
        title=f"{sender_name} {VERBS_BY_VERDICT[entry.verdict]} {entry.payload['title']}",
        body=entry.message or default_body,
        badge_count=count_unread_entries(session, entry.recipient_id),
        inbox_entry_id=str(entry.id),
    )


def _remove_push_token(runtime: Runtime, push_token: str) -> None:
    with runtime.transaction() as session:
        session.execute(
            update(DeviceSession)
            .where(DeviceSession.push_token == push_token)
            .values(push_token=None)
        )
