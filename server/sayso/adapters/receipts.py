"""Verification of store receipts. No vendor implementation ships; see docs/deployment.md."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sayso.core.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = 400
    code = "invalid_receipt"
    default_message = "The receipt does not prove an active subscription for this account."


class PurchasesUnavailableError(ApiError):
    status_code = 409
    code = "purchases_unavailable"
    default_message = "This server cannot verify receipts."


class ReceiptVerifier(Protocol):
    def verify(self, receipt: str, user_id: UUID) -> datetime:
        """Return the end of the period that `user_id` paid for.

        Raise InvalidReceiptError on a refusal, and PurchasesUnavailableError when the store
        cannot be reached.
        """
