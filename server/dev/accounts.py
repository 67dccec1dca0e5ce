"""Signed-in accounts for tests and benchmarks."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import httpx

from sayso.accounts.creation import find_or_create_user
from sayso.auth.sessions import start_session
from sayso.core.clock import get_current_time
from sayso.core.runtime import Runtime

REQUEST_TIMEOUT_SECONDS = 60
# Shared because loading the certificate store for each client takes tens of milliseconds.
_SSL_CONTEXT = httpx.create_ssl_context()


@dataclass(frozen=True)
class SignedInAccount:
    id: UUID
    email: str
    token: str
    client: httpx.Client


def create_client(api_url: str, token: str | None = None) -> httpx.Client:
    """Create a client whose paths are relative to `api_url`, as in `client.get("/account")`."""
    return httpx.Client(
        base_url=api_url,
        headers={"Authorization": f"Bearer {token}"} if token else {},
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
        verify=_SSL_CONTEXT,
    )


def create_signed_in_account(
    runtime: Runtime,
    api_url: str,
    *,
    email: str | None = None,
    display_name: str | None = None,
    is_premium: bool = False,
) -> SignedInAccount:
    """Start a session. Passing the `email` of an existing account adds a second device."""
    email = email or f"{uuid4().hex[:12]}@example.com"
    with runtime.transaction() as session:
        user = find_or_create_user(session, email=email)
        user.display_name = display_name or user.display_name
        if is_premium:
            user.premium_until = get_current_time() + timedelta(days=30)
        token = start_session(session, runtime.settings, user.id)
    return SignedInAccount(user.id, email, token, create_client(api_url, token))
