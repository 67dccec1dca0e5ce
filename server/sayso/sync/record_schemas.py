"""The records that a pull delivers."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer, WithJsonSchema

from sayso.core.schemas import ApiModel
from sayso.library.types import Category, ExternalSource, ItemStatus, Verdict


def _format_timestamp(moment: datetime) -> str:
    return moment.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# The form of JavaScript's `toISOString`, so that the app can order timestamps as strings.
IsoTimestamp = Annotated[
    datetime,
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Record(ApiModel):
    id: UUID
    updated_at: IsoTimestamp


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
    done_at: IsoTimestamp | None
    needs_enrichment: bool
    link: str | None
    photo_id: UUID | None
    verdict: Verdict | None
    verdict_asked: bool
    created_at: IsoTimestamp


class SeasonRecord(Record):
    item_id: UUID
    number: int
    done: bool


class RecommenderNoteRecord(Record):
    item_id: UUID
    person_id: UUID | None
    reason: str | None
    created_at: IsoTimestamp


class PersonRecord(Record):
    name: str
    connection_user_id: UUID | None
    created_at: IsoTimestamp


class FolderRecord(Record):
    name: str
    is_default: bool
    category: Category | None
    sort_index: int


class GoalRecord(Record):
    category: Category | None
    target: int
    deadline: date
    created_at: IsoTimestamp


class RankedListRecord(Record):
    name: str
    item_ids: list[UUID]
    created_at: IsoTimestamp
