from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.clock import get_current_time
from sayso.core.database import Base
from sayso.library.types import Verdict
from sayso.sharing.schemas import EntryKind, EntryState


class Connection(Base):
    """A mutual link, stored once with the lower user id first."""

    __tablename__ = "connections"
    __table_args__ = (
        UniqueConstraint("user_a_id", "user_b_id"),
        CheckConstraint("user_a_id < user_b_id", name="ordered_users"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class InviteCode(Base):
    __tablename__ = "invite_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # CASCADE, because SET NULL would make a used code valid again.
    used_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class InboxEntry(Base):
    __tablename__ = "inbox_entries"
    __table_args__ = (
        UniqueConstraint("sender_id", "send_id", "recipient_id"),
        Index("ix_inbox_entries_sent", "sender_id", "sent_at"),
        Index("ix_inbox_entries_received", "recipient_id", "sent_at", "id"),
        Index("ix_inbox_entries_unread", "recipient_id", postgresql_where=text("state = 'unread'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The sender's idempotency key.
    send_id: Mapped[UUID]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The sender's display name when the two were last connected. None after account deletion.
    sender_name: Mapped[str | None]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[EntryKind] = mapped_column(Text)
    verdict: Mapped[Verdict | None] = mapped_column(Text)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    message: Mapped[str | None]
    state: Mapped[EntryState] = mapped_column(Text, default="unread")
    sent_at: Mapped[datetime]
    # The result of the latest acceptance.
    item_id: Mapped[UUID | None]
    is_duplicate: Mapped[bool] = mapped_column(default=False)
    recommender_note_id: Mapped[UUID | None]


class PushDelivery(Base):
    """A notification that one device has yet to receive. It outlives a lost Celery message."""

    __tablename__ = "push_deliveries"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("inbox_entries.id", ondelete="CASCADE"), primary_key=True
    )
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
