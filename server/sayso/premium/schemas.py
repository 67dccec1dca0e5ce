from typing import Annotated

from pydantic import Field

from sayso.core.schemas import ApiModel, TrimmedText

MAX_RECEIPT_LENGTH = 60_000


class ReceiptSubmission(ApiModel):
    receipt: Annotated[TrimmedText, Field(max_length=MAX_RECEIPT_LENGTH)]
