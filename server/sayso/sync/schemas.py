from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from sayso.core.schemas import ApiModel
from sayso.sync import field_schemas
from sayso.sync import record_schemas as records

MAX_CHANGE_COUNT = 500
_MAX_MESSAGE_LENGTH = 300

EntityName = Literal["item", "season", "recommenderNote", "person", "folder", "goal", "rankedList"]
RejectionCode = Literal[
    "invalid_change", "record_not_found", "premium_required", "default_folder_immutable"
]


class BaseChange(ApiModel):
    id: UUID
    updated_at: field_schemas.Timestamp
    deleted: bool | None = Field(
        default=None, description="True deletes, false restores, and absent is an edit."
    )


class ItemChange(BaseChange):
    entity: Literal["item"]
    fields: field_schemas.ItemFields = Field(default_factory=field_schemas.ItemFields)


class SeasonChange(BaseChange):
    entity: Literal["season"]
    fields: field_schemas.SeasonFields = Field(default_factory=field_schemas.SeasonFields)


class RecommenderNoteChange(BaseChange):
    entity: Literal["recommenderNote"]
    fields: field_schemas.RecommenderNoteFields = Field(
        default_factory=field_schemas.RecommenderNoteFields
    )


class PersonChange(BaseChange):
    entity: Literal["person"]
    fields: field_schemas.PersonFields = Field(default_factory=field_schemas.PersonFields)


class FolderChange(BaseChange):
    entity: Literal["folder"]
    fields: field_schemas.FolderFields = Field(default_factory=field_schemas.FolderFields)


class GoalChange(BaseChange):
    entity: Literal["goal"]
    fields: field_schemas.GoalFields = Field(default_factory=field_schemas.GoalFields)


class RankedListChange(BaseChange):
    entity: Literal["rankedList"]
    fields: field_schemas.RankedListFields = Field(default_factory=field_schemas.RankedListFields)


Change = Annotated[
    ItemChange
    | SeasonChange
    | RecommenderNoteChange
    | PersonChange
    | FolderChange
    | GoalChange
    | RankedListChange,
    Field(discriminator="entity"),
]


@dataclass(frozen=True)
class InvalidChange:
    """Takes the place of a change that failed validation, so that it is rejected alone."""

    id: UUID | None
    message: str


def _validate_change(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"][1:])) or "change"
        message = f"{location}: {first_error['msg']}"
    change_id = None
    if isinstance(value, dict):
        with suppress(ValueError):
            change_id = UUID(str(value.get("id")))
    return InvalidChange(change_id, message[:_MAX_MESSAGE_LENGTH])


class PushRequest(ApiModel):
    changes: list[Annotated[Change, WrapValidator(_validate_change)]] = Field(
        max_length=MAX_CHANGE_COUNT
    )


class ChangeResult(ApiModel):
    id: UUID | None = Field(description="Null when the change had no valid id.")
    status: Literal["applied", "merged", "rejected"]
    code: RejectionCode | None = None
    message: str | None = None
    surviving_id: UUID | None = None


class PushResponse(ApiModel):
    results: list[ChangeResult] = Field(description="One per change, in request order.")


class Deletion(ApiModel):
    entity: EntityName
    id: UUID
    surviving_id: UUID | None = Field(description="Set when the record was merged into another.")


class PullResponse(ApiModel):
    items: list[records.ItemRecord]
    seasons: list[records.SeasonRecord]
    recommender_notes: list[records.RecommenderNoteRecord]
    people: list[records.PersonRecord]
    folders: list[records.FolderRecord]
    goals: list[records.GoalRecord]
    ranked_lists: list[records.RankedListRecord]
    deletions: list[Deletion]
    cursor: str
    has_more: bool
    server_time: datetime
