"""The records that a pull delivers."""

from datetime import date, datetime
from uuid import UUID

from sayso.core.schemas import ApiModel
from sayso.library.types import Category, ExternalSource, ItemStatus, Verdict


class Record(ApiModel):
    id: UUID
    updated_at: datetime


class ItemRecord(Record):
    category: Category
    title: str
    external_source: ExternalSource
    external_id: str | None
    artwork_url: str | None
    description: str | None
    year: int | None
    creator: str | None
    rating: float | None
    rating_source: str | None
    trailer_url: str | None
    address: str | None
    lat: float | None
    lng: float | None
    recommender_id: UUID | None
    reason: str | None
    note: str | None
    folder_id: UUID
    status: ItemStatus
    done_at: datetime | None
    needs_enrichment: bool
    link: str | None
    photo_id: UUID | None
    verdict: Verdict | None
    verdict_asked: bool
    created_at: datetime


class SeasonRecord(Record):
    item_id: UUID
    number: int
    done: bool
    added_after_finish: bool


class RecommenderNoteRecord(Record):
    item_id: UUID
    person_id: UUID | None
    reason: str | None
    created_at: datetime


class PersonRecord(Record):
    name: str
    connection_user_id: UUID | None
    created_at: datetime


class FolderRecord(Record):
    name: str
    is_default: bool
    category: Category | None
    sort_index: int


class GoalRecord(Record):
    category: Category | None
    target: int
    deadline: date
    created_at: datetime


class RankedListRecord(Record):
    name: str
    item_ids: list[UUID]
    created_at: datetime
