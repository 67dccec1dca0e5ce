"""The fields that a change may carry, per entity. A change holds only the fields it edits."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from sayso.core.schemas import Text, TrimmedText
from sayso.library import types
from sayso.library.types import Category, ExternalSource, ItemStatus, Verdict

# An unknown field is refused, because ignoring it would acknowledge an edit that was not stored.
_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid", allow_inf_nan=False)

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda moment: moment.astimezone(UTC)),
]
Reason = Annotated[Text, Field(max_length=types.MAX_REASON_LENGTH)]
Url = Annotated[Text, Field(max_length=types.MAX_URL_LENGTH)]
Identifier = Annotated[Text, Field(max_length=200)]
ListName = Annotated[TrimmedText, Field(max_length=types.MAX_LIST_NAME_LENGTH)]


@with_config(_CONFIG)
class ItemFields(TypedDict, total=False):
    category: Category
    title: Annotated[TrimmedText, Field(max_length=types.MAX_TITLE_LENGTH)]
    external_source: ExternalSource
    external_id: Identifier | None
    artwork_url: Annotated[Url, Field(pattern=r"^/api/v1/")] | None
    description: Annotated[Text, Field(max_length=types.MAX_DESCRIPTION_LENGTH)] | None
    year: Annotated[int, Field(ge=-9999, le=9999)] | None
    creator: Annotated[Text, Field(max_length=types.MAX_CREATOR_LENGTH)] | None
    rating: Annotated[float, Field(ge=0, le=10)] | None
    rating_source: Identifier | None
    trailer_url: Annotated[Url, Field(pattern=r"^https?://")] | None
    address: Annotated[Text, Field(max_length=types.MAX_ADDRESS_LENGTH)] | None
    lat: Annotated[float, Field(ge=-90, le=90)] | None
    lng: Annotated[float, Field(ge=-180, le=180)] | None
    recommender_id: UUID | None
    reason: Reason | None
    note: Annotated[Text, Field(max_length=types.MAX_NOTE_LENGTH)] | None
    folder_id: UUID
    status: ItemStatus
    done_at: Timestamp | None
    needs_enrichment: bool
    link: Url | None
    photo_id: UUID | None
    verdict: Verdict | None
    verdict_asked: bool
    created_at: Timestamp


@with_config(_CONFIG)
class SeasonFields(TypedDict, total=False):
    item_id: UUID
    number: Annotated[int, Field(ge=1, le=types.MAX_SEASON_NUMBER)]
    done: bool
    added_after_finish: bool


@with_config(_CONFIG)
class RecommenderNoteFields(TypedDict, total=False):
    item_id: UUID
    person_id: UUID | None
    reason: Reason | None
    created_at: Timestamp


@with_config(_CONFIG)
class PersonFields(TypedDict, total=False):
    name: Annotated[TrimmedText, Field(max_length=types.MAX_PERSON_NAME_LENGTH)]
    connection_user_id: UUID | None
    created_at: Timestamp


@with_config(_CONFIG)
class FolderFields(TypedDict, total=False):
    name: ListName
    is_default: bool
    category: Category | None
    sort_index: Annotated[int, Field(ge=-1_000_000, le=1_000_000)]


@with_config(_CONFIG)
class GoalFields(TypedDict, total=False):
    category: Category | None
    target: Annotated[int, Field(ge=1, le=types.MAX_GOAL_TARGET)]
    deadline: date
    created_at: Timestamp


@with_config(_CONFIG)
class RankedListFields(TypedDict, total=False):
    name: ListName
    item_ids: Annotated[list[UUID], Field(max_length=types.MAX_RANKED_ITEM_COUNT)]
    created_at: Timestamp
