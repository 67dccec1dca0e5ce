"""The synced records. All writes go through `sayso.library.writer`.

References between records have no foreign key: a device may push a record before the one that it
refers to, and a deleted record remains as a tombstone.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from sayso.catalog.normalization import normalize_text
from sayso.core.clock import get_current_time
from sayso.core.database import Base
from sayso.library.types import Category, ExternalSource, ItemStatus, Verdict

# The columns that begin an index in every table that has them.
LOOKUP_COLUMN_NAMES = ("id", "item_id", "external_id", "normalized_title")
# Normalization can expand a title past the size limit of a btree entry.
_MAX_NORMALIZED_TITLE_LENGTH = 400


def normalize_title(title: str) -> str:
    """Return the value that duplicate titles share. A title of symbols only is its own key."""
    return (normalize_text(title) or title)[:_MAX_NORMALIZED_TITLE_LENGTH]


def _build_record_indexes(table_name: str) -> tuple[Index, Index]:
    # Every version is positive. The predicate reserves the index for pulls: PostgreSQL would
    # otherwise choose it for an update by primary key, and read all of the owner's rows.
    is_versioned = text("version > 0")
    return (
        Index(f"ix_{table_name}_id", "id"),
        Index(f"ix_{table_name}_version", "owner_id", "version", postgresql_where=is_versioned),
    )


class SyncedRecord(Base):
    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The owner's `library_version` at the last write; unique among the owner's records.
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # The server's time of the deletion, from which `sayso.library.erasure` counts.
    deleted_at: Mapped[datetime | None]
    is_erased: Mapped[bool] = mapped_column(default=False)
    # Set on the tombstone of a duplicate; later edits are forwarded to this id.
    merged_into_id: Mapped[UUID | None]
    # Field name -> time of its last write by a device, in epoch microseconds.
    field_times: Mapped[dict[str, int]] = mapped_column(JSONB, default={})
    # Replay key of a write with a future timestamp -> its clamped time, so a replay clamps alike.
    clamped_times: Mapped[dict[str, int]] = mapped_column(JSONB, default={})
    # Field name -> id of the deleted parent that overwrote it, so a restore can revert it.
    cascade_sources: Mapped[dict[str, str]] = mapped_column(JSONB, default={})

    @validates("is_deleted")
    def _update_deletion_state(self, _field: str, is_deleted: bool) -> bool:
        self.deleted_at = get_current_time() if is_deleted else None
        self.is_erased = False
        return is_deleted


class Item(SyncedRecord):
    __tablename__ = "items"
    __table_args__ = (
        *_build_record_indexes("items"),
        Index("ix_items_external_id", "external_id", text("(owner_id::text)")),
        Index("ix_items_normalized_title", "normalized_title", text("(owner_id::text)")),
    )

    category: Mapped[Category] = mapped_column(Text)
    title: Mapped[str]
    normalized_title: Mapped[str]
    external_source: Mapped[ExternalSource] = mapped_column(Text, default="manual")
    external_id: Mapped[str | None]
    artwork_url: Mapped[str | None]
    description: Mapped[str | None]
    year: Mapped[int | None]
    creator: Mapped[str | None]
    rating: Mapped[float | None]
    rating_source: Mapped[str | None]
    trailer_url: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    recommender_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    note: Mapped[str | None]
    folder_id: Mapped[UUID]
    status: Mapped[ItemStatus] = mapped_column(Text, default="todo")
    done_at: Mapped[datetime | None]
    needs_enrichment: Mapped[bool] = mapped_column(default=False)
    link: Mapped[str | None]
    photo_id: Mapped[UUID | None]
    verdict: Mapped[Verdict | None] = mapped_column(Text)
    verdict_asked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @validates("title")
    def _update_normalized_title(self, _field: str, title: str) -> str:
        self.normalized_title = normalize_title(title)
        return title


class Season(SyncedRecord):
    __tablename__ = "seasons"
    __table_args__ = (
        *_build_record_indexes("seasons"),
        Index("ix_seasons_item_id", "item_id"),
    )

    item_id: Mapped[UUID]
    number: Mapped[int]
    done: Mapped[bool] = mapped_column(default=False)
    # Such a season does not reopen its show by being unchecked.
    added_after_finish: Mapped[bool] = mapped_column(default=False)


class RecommenderNote(SyncedRecord):
    __tablename__ = "recommender_notes"
    __table_args__ = (
        *_build_record_indexes("recommender_notes"),
        Index("ix_recommender_notes_item_id", "item_id"),
    )

    item_id: Mapped[UUID]
    person_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    created_at: Mapped[datetime]


class Person(SyncedRecord):
    __tablename__ = "people"
    __table_args__ = (
        *_build_record_indexes("people"),
        Index("ix_people_connection_user_id", "connection_user_id"),
    )

    name: Mapped[str]
    connection_user_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class Folder(SyncedRecord):
    __tablename__ = "folders"
    __table_args__ = _build_record_indexes("folders")

    name: Mapped[str]
    is_default: Mapped[bool] = mapped_column(default=False)
    category: Mapped[Category | None] = mapped_column(Text)
    sort_index: Mapped[int] = mapped_column(default=0)


class Goal(SyncedRecord):
    __tablename__ = "goals"
    __table_args__ = _build_record_indexes("goals")

    category: Mapped[Category | None] = mapped_column(Text)
    target: Mapped[int]
    deadline: Mapped[date]
    created_at: Mapped[datetime]


class RankedList(SyncedRecord):
    __tablename__ = "ranked_lists"
    __table_args__ = _build_record_indexes("ranked_lists")

    name: Mapped[str]
    item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=[])
    created_at: Mapped[datetime]
