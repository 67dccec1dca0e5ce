"""The FastAPI dependency that authenticates a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sayso.auth.sessions import AuthenticatedUser, authenticate_token
from sayso.core.errors import SessionExpiredError
from sayso.core.runtime import CurrentRuntime

bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_request(
    runtime: CurrentRuntime,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedUser:
    if credentials is None:
        raise SessionExpiredError
    return await authenticate_token(runtime, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_request)]
