from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from sayso.core.schemas import ApiModel, Text, TrimmedText
from sayso.library.types import (
    MAX_ADDRESS_LENGTH,
    MAX_CREATOR_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
    Category,
    Verdict,
)

EntryKind = Literal["recommendation", "thanks"]
EntryState = Literal["unread", "read", "accepted", "dismissed"]

MAX_MESSAGE_LENGTH = 280
MAX_RECIPIENT_COUNT = 50
MAX_ENTRY_ID_COUNT = 500


class Invite(ApiModel):
    code: str
    expires_at: datetime


class CurrentInvite(ApiModel):
    invite: Invite | None


class InviteRedemption(ApiModel):
    code: Annotated[Text, Field(max_length=64, description="Case, spaces and hyphens are ignored.")]


class Connection(ApiModel):
    id: UUID
    user_id: UUID
    display_name: str
    created_at: datetime


class ConnectionList(ApiModel):
    connections: list[Connection]


class Payload(ApiModel):
    """What identifies an item. Any other key, such as a note or reason, is discarded."""

    category: Category
    title: Annotated[TrimmedText, Field(max_length=MAX_TITLE_LENGTH)]
    external_id: Annotated[Text, Field(max_length=200)] | None = None
    artwork_url: Annotated[Text, Field(max_length=MAX_URL_LENGTH)] | None = Field(
        default=None, description="The server replaces it with the catalog's for `externalId`."
    )
    year: Annotated[int, Field(ge=-9999, le=9999)] | None = None
    creator: Annotated[Text, Field(max_length=MAX_CREATOR_LENGTH)] | None = None
    address: Annotated[Text, Field(max_length=MAX_ADDRESS_LENGTH)] | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None


class SendRequest(ApiModel):
    id: UUID = Field(description="An idempotency key: each recipient receives it at most once.")
    recipient_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)]
    kind: EntryKind = "recommendation"
    verdict: Verdict | None = None
    payload: Payload
    message: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] | None = None

    @model_validator(mode="after")
    def _require_verdict_only_for_thanks(self) -> Self:
        if (self.kind == "thanks") != (self.verdict is not None):
            raise ValueError("verdict must be set when, and only when, kind is 'thanks'")
        return self


class SendResult(ApiModel):
    recipient_id: UUID
    status: Literal["delivered", "not_connected"]


class SendResults(ApiModel):
    results: list[SendResult]


class InboxEntry(ApiModel):
    id: UUID
    kind: EntryKind
    verdict: Verdict | None
    sender_id: UUID | None
    sender_name: str | None = Field(description="Null when the sender deleted their account.")
    payload: Payload
    message: str | None
    state: EntryState
    sent_at: datetime
    item_id: UUID | None = Field(description="The item that accepting the entry saved or found.")
    is_duplicate: bool = Field(description="Whether that item was in the library beforehand.")
    recommender_note_id: UUID | None = Field(description="The note that a duplicate gained.")


class InboxPage(ApiModel):
    entries: list[InboxEntry]
    next_cursor: str | None


class UnreadCount(ApiModel):
    count: int


class EntryIds(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_ENTRY_ID_COUNT)]


class EntryUpdate(ApiModel):
    state: EntryState
