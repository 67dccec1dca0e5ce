"""Issues and checks session tokens."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sayso.accounts.models import DeletedAccount, User, is_premium_active
from sayso.auth.models import DeviceSession
from sayso.core.clock import get_current_time
from sayso.core.errors import AccountDeletedError, SessionExpiredError
from sayso.core.runtime import Runtime
from sayso.core.settings import Settings

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"
TOKEN_ISSUER = "sayso"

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
    claims = {
        "iss": TOKEN_ISSUER,
        "sub": str(user_id),
        "sid": str(device_session.id),
        "exp": device_session.expires_at,
    }
    return jwt.encode(claims, _load_key(settings.require_secret_key()), TOKEN_ALGORITHM)


async def authenticate_token(runtime: Runtime, token: str) -> AuthenticatedUser:
    """Resolve `token` in one query. Raise SessionExpiredError or AccountDeletedError."""
    try:
        claims = jwt.decode(
            token,
            _load_key(runtime.settings.require_secret_key()),
            algorithms=[TOKEN_ALGORITHM],
            issuer=TOKEN_ISSUER,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise SessionExpiredError from None

    rows = await runtime.read_pool.fetch_rows(_AUTHENTICATION_QUERY, {"session_id": claims["sid"]})
    if rows:
        return AuthenticatedUser(*rows[0])
    digest = hash_user_id(UUID(claims["sub"]))
    is_deleted = await runtime.read_pool.fetch_rows(_TOMBSTONE_QUERY, {"digest": digest})
    raise AccountDeletedError if is_deleted else SessionExpiredError


def hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()


@lru_cache(maxsize=1)
def _load_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, TOKEN_ALGORITHM)
