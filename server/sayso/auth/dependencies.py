"""The FastAPI dependencies that authenticate a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from sayso.auth.session_reader import SessionReader
from sayso.auth.sessions import AuthenticatedUser, authenticate_token
from sayso.auth.tokens import verify_token
from sayso.core.errors import InvalidRequestError, SessionExpiredError
from sayso.core.runtime import CurrentRuntime, get_runtime

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    runtime: CurrentRuntime, credentials: BearerCredentials
) -> AuthenticatedUser:
    return await authenticate_token(runtime, _require_token(credentials))


async def open_session_reader(
    connection: HTTPConnection, credentials: BearerCredentials
) -> AsyncIterator[SessionReader]:
    """Authenticate a read-only route. No result is sent before its session is checked."""
    runtime = await get_runtime(connection)
    claims = verify_token(runtime.settings, _require_token(credentials))
    reader = SessionReader(runtime.read_pool, claims)
    try:
        yield reader
    except (RequestValidationError, InvalidRequestError):
        # As on every private route, a revoked session takes precedence over a bad parameter.
        await reader.require_session()
        raise
    await reader.require_session()


def _require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise SessionExpiredError
    return credentials.credentials


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_request)]
CurrentSessionReader = Annotated[SessionReader, Depends(open_session_reader, scope="function")]
