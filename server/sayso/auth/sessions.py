"""Starts device sessions and resolves them to users."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sayso.accounts.models import DeletedAccount, User, is_premium_active
from sayso.auth.models import DeviceSession
from sayso.auth.tokens import TokenClaims, sign_token, verify_token
from sayso.core.clock import get_current_time
from sayso.core.errors import AccountDeletedError, SessionExpiredError
from sayso.core.read_pool import ReadPool
from sayso.core.runtime import Runtime
from sayso.core.settings import Settings

SESSION_LIFETIME = timedelta(days=365)

_AUTHENTICATION_QUERY = (
    select(
        User.id,
        DeviceSession.id.label("session_id"),
        User.email,
        User.display_name,
        User.premium_until,
        User.library_version,
        User.created_at,
    )
    .join(DeviceSession, DeviceSession.user_id == User.id)
    .where(DeviceSession.id == bindparam("session_id"))
)
_TOMBSTONE_QUERY = select(DeletedAccount.deleted_at).where(
    DeletedAccount.user_id_digest == bindparam("digest")
)


@dataclass(frozen=True)
class AuthenticatedUser:
    """The user's row as it was at authentication. Lock the row before a dependent write."""

    id: UUID
    session_id: UUID
    email: str | None
    display_name: str | None
    premium_until: datetime | None
    library_version: int
    created_at: datetime

    @property
    def is_premium(self) -> bool:
        return is_premium_active(self.premium_until)


def start_session(session: Session, settings: Settings, user_id: UUID) -> str:
    """Create a device session and return its bearer token."""
    device_session = DeviceSession(
        user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(device_session)
    session.flush()
    return sign_token(settings, TokenClaims(user_id, device_session.id, device_session.expires_at))


async def authenticate_token(runtime: Runtime, token: str) -> AuthenticatedUser:
    return await fetch_session_user(runtime.read_pool, verify_token(runtime.settings, token))


async def fetch_session_user(pool: ReadPool, claims: TokenClaims) -> AuthenticatedUser:
    """Resolve `claims` in one query. Raise SessionExpiredError or AccountDeletedError."""
    rows = await pool.fetch_rows(_AUTHENTICATION_QUERY, {"session_id": claims.session_id})
    if not rows:
        raise await fetch_revocation_error(pool, claims)
    return AuthenticatedUser(*rows[0])


async def fetch_revocation_error(
    pool: ReadPool, claims: TokenClaims
) -> AccountDeletedError | SessionExpiredError:
    """Return the error that tells why the session of `claims` no longer exists."""
    is_deleted = await pool.fetch_rows(_TOMBSTONE_QUERY, {"digest": hash_user_id(claims.user_id)})
    return AccountDeletedError() if is_deleted else SessionExpiredError()


def hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()
