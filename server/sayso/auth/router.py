from typing import Annotated

from fastapi import APIRouter, Depends, Request

from sayso.adapters.apple import AppleUnavailableError, InvalidAppleTokenError
from sayso.adapters.mail import MailUnavailableError
from sayso.auth import service
from sayso.auth.apple_identity import verify_apple_credential
from sayso.auth.dependencies import CurrentUser
from sayso.auth.email_verifier import CLIENT_SIGN_IN_LIMIT, EmailVerifier
from sayso.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from sayso.auth.schemas import AppleSignIn, CodeRequest, EmailSignIn, SignInResult
from sayso.core.errors import RateLimitedError, describe_errors
from sayso.core.rate_limits import ClientKey, enforce_rate_limit
from sayso.core.runtime import CurrentRuntime

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = APIRouter(prefix="/auth", tags=["auth"])


async def get_email_verifier(request: Request) -> EmailVerifier:
    verifier: EmailVerifier = request.app.state.email_verifier
    return verifier


Verifier = Annotated[EmailVerifier, Depends(get_email_verifier)]


@public_router.post(
    "/codes", status_code=204, responses=describe_errors(RateLimitedError, MailUnavailableError)
)
async def request_code(body: CodeRequest, verifier: Verifier, client_key: ClientKey) -> None:
    """Mail a one-time code. The answer is the same whether or not the address has an account."""
    await verifier.send_code(body.email, client_key)


@public_router.post(
    "/sessions",
    responses=describe_errors(
        InvalidCodeError, CodeExpiredError, TooManyAttemptsError, RateLimitedError
    ),
)
def sign_in_with_code(
    body: EmailSignIn, verifier: Verifier, client_key: ClientKey, runtime: CurrentRuntime
) -> SignInResult:
    """Start a session. The first sign-in of an address creates its account."""
    verifier.verify_code(body.email, body.code, client_key)
    with runtime.transaction() as session:
        return service.sign_in_by_email(session, runtime.settings, body.email)


@public_router.post(
    "/apple",
    responses=describe_errors(InvalidAppleTokenError, AppleUnavailableError, RateLimitedError),
)
def sign_in_with_apple(
    body: AppleSignIn, client_key: ClientKey, runtime: CurrentRuntime
) -> SignInResult:
    """Start a session. Only a verified email address links to an existing account."""
    if runtime.adapters.apple_client is None:
        raise AppleUnavailableError
    enforce_rate_limit(runtime, CLIENT_SIGN_IN_LIMIT, client_key)
    identity = verify_apple_credential(runtime.adapters.apple_client, body)
    with runtime.transaction() as session:
        return service.sign_in_by_apple(session, runtime.settings, identity)


@router.delete("/sessions/current", status_code=204)
def sign_out(user: CurrentUser, runtime: CurrentRuntime) -> None:
    """Revoke the calling session and its push token."""
    with runtime.transaction() as session:
        service.sign_out(session, user.id, user.session_id)
