"""Issues and checks session tokens."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import Connection, bindparam, select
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
    return jwt.encode(claims, _load_key(settings), TOKEN_ALGORITHM)


def authenticate_token(runtime: Runtime, token: str) -> AuthenticatedUser:
    """Resolve `token` in one query. Raise SessionExpiredError or AccountDeletedError."""
    try:
        claims = jwt.decode(
            token,
            _load_key(runtime.settings),
            algorithms=[TOKEN_ALGORITHM],
            issuer=TOKEN_ISSUER,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise SessionExpiredError from None

    return runtime.run_read(
        lambda connection: _load_user(connection, UUID(claims["sub"]), UUID(claims["sid"]))
    )


def _load_user(connection: Connection, user_id: UUID, session_id: UUID) -> AuthenticatedUser:
    row = connection.execute(_AUTHENTICATION_QUERY, {"session_id": session_id}).first()
    if row is not None:
        return AuthenticatedUser(*row)
    is_tombstone = DeletedAccount.user_id_digest == hash_user_id(user_id)
    deleted_at = connection.scalar(select(DeletedAccount.deleted_at).where(is_tombstone))
    raise AccountDeletedError if deleted_at else SessionExpiredError


def hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.require_secret_key(), TOKEN_ALGORITHM)
