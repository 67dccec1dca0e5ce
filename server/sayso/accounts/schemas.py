from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sayso.core.schemas import ApiModel, TrimmedText

MAX_DISPLAY_NAME_LENGTH = 60
MAX_PUSH_TOKEN_LENGTH = 512


class Account(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    is_premium: bool
    premium_until: datetime | None
    created_at: datetime


class AccountUpdate(ApiModel):
    display_name: Annotated[TrimmedText, Field(max_length=MAX_DISPLAY_NAME_LENGTH)]


class PushSettings(ApiModel):
    push_token: Annotated[TrimmedText, Field(max_length=MAX_PUSH_TOKEN_LENGTH)] | None
    is_enabled: bool
