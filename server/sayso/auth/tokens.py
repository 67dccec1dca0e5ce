"""Signs and verifies session tokens."""

from datetime import UTC, datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt

from sayso.core.clock import get_current_time
from sayso.core.errors import SessionExpiredError
from sayso.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_ISSUER = "sayso"


class TokenClaims(NamedTuple):
    """What a token states. Only the database knows whether its session is revoked."""

    user_id: UUID
    session_id: UUID
    expires_at: datetime


def sign_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {
        "iss": TOKEN_ISSUER,
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_key(settings.require_secret_key()), TOKEN_ALGORITHM)


def verify_token(settings: Settings, token: str) -> TokenClaims:
    """Raise SessionExpiredError if `token` is malformed, forged or expired."""
    claims = _decode_token(settings.require_secret_key(), token)
    # `claims` may have been cached before it expired.
    if claims.expires_at <= get_current_time():
        raise SessionExpiredError
    return claims


@lru_cache(maxsize=10_000)
def _decode_token(secret: str, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[TOKEN_ALGORITHM],
            issuer=TOKEN_ISSUER,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise SessionExpiredError from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)


def _load_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, TOKEN_ALGORITHM)
