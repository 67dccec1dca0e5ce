"""API errors. A feature declares its own by subclassing ApiError."""

from collections import defaultdict
from datetime import datetime
from typing import Any, ClassVar


class ApiError(Exception):
    """Answered as `{code, message}` with `status_code`. Raising it rolls the transaction back."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None, *, retry_at: datetime | None = None) -> None:
        self.message = message or self.default_message
        self.retry_at = retry_at
        super().__init__(self.message)


class SessionExpiredError(ApiError):
    status_code = 401
    code = "session_expired"
    default_message = "The bearer token is missing, invalid, expired or revoked."


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"
    default_message = "The account of this bearer token was deleted."


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"
    default_message = "This operation requires an active premium subscription."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    default_message = "The resource does not exist."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    default_message = "The resource does not support this HTTP method."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    default_message = "The request body exceeds the size limit."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    default_message = "The request does not match the schema."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    default_message = "The rate limit is exceeded until retryAt."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    default_message = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    default_message = "The database is unavailable. Retry later."


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
    default_message = "The media storage has no free space. Retry later."


def describe_errors(*errors: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, with each status's codes as an enum."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    all_errors: list[type[ApiError]] = [InvalidRequestError, *errors]
    for error in dict.fromkeys(all_errors):
        codes_by_status[error.status_code].append(error.code)
    return {status: _describe_response(codes) for status, codes in codes_by_status.items()}


def _describe_response(codes: list[str]) -> dict[str, Any]:
    schema = {
        "type": "object",
        "required": ["code", "message"],
        "properties": {
            "code": {"type": "string", "enum": codes},
            "message": {"type": "string"},
            "retryAt": {"type": "string", "format": "date-time"},
        },
    }
    return {"description": ", ".join(codes), "content": {"application/json": {"schema": schema}}}
