"""Turns every exception into the API's `{code, message}` response."""

import json
import logging
import math

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from sayso.core.clock import get_current_time
from sayso.core.errors import (
    ApiError,
    BodyTooLargeError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

MAX_REPORTED_PROBLEMS = 5
MAX_PROBLEM_LENGTH = 200
ERRORS_BY_HTTP_STATUS: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: BodyTooLargeError,
}


def build_error_response(error: ApiError) -> Response:
    body = {"code": error.code, "message": error.message}
    headers = {}
    if error.retry_at is not None:
        body["retryAt"] = error.retry_at.isoformat()
        delay_seconds = (error.retry_at - get_current_time()).total_seconds()
        headers["Retry-After"] = str(max(1, math.ceil(delay_seconds)))
    if error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    # json.dumps escapes the lone surrogates that a validation message can quote.
    return Response(json.dumps(body), error.status_code, headers, "application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"[:MAX_PROBLEM_LENGTH]
            for problem in error.errors()[:MAX_REPORTED_PROBLEMS]
        ]
        return build_error_response(InvalidRequestError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> Response:
        error_type = ERRORS_BY_HTTP_STATUS.get(error.status_code, InvalidRequestError)
        response = build_error_response(error_type(error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> Response:
        cause = error.__cause__ or error
        logger.warning("Database operation failed with %s", type(cause).__name__)
        return build_error_response(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        return build_error_response(InternalError())
