from datetime import timedelta

from fastapi import APIRouter

from sayso.accounts.schemas import Account
from sayso.adapters.receipts import InvalidReceiptError, PurchasesUnavailableError
from sayso.auth.dependencies import CurrentUser
from sayso.core.clock import get_current_time
from sayso.core.errors import RateLimitedError, describe_errors
from sayso.core.rate_limits import RateLimit, enforce_rate_limit
from sayso.core.runtime import CurrentRuntime
from sayso.premium.schemas import ReceiptSubmission
from sayso.premium.service import extend_premium

router = APIRouter(tags=["premium"])

RECEIPT_LIMIT = RateLimit("receipts-per-user", 60, timedelta(hours=1))


@router.post(
    "/subscription",
    responses=describe_errors(InvalidReceiptError, PurchasesUnavailableError, RateLimitedError),
)
def submit_receipt(body: ReceiptSubmission, user: CurrentUser, runtime: CurrentRuntime) -> Account:
    """Grant the period that the receipt proves. A refusal changes nothing."""
    verifier = runtime.adapters.receipt_verifier
    if verifier is None:
        raise PurchasesUnavailableError
    enforce_rate_limit(runtime, RECEIPT_LIMIT, user.id)
    premium_until = verifier.verify(body.receipt, user.id)
    if premium_until <= get_current_time():
        raise InvalidReceiptError
    with runtime.transaction() as session:
        return Account.model_validate(extend_premium(session, user.id, premium_until))
