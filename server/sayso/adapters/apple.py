"""Apple's side of Sign in with Apple: signing keys, code exchange and token revocation."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

import httpx
import jwt

from sayso.core.clock import get_current_time
from sayso.core.errors import ApiError
from sayso.core.settings import ConfigurationError, Settings

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleUnavailableError(ApiError):
    status_code = 502
    code = "apple_unavailable"
    default_message = "Sign in with Apple is not configured, or Apple did not answer."


class InvalidAppleTokenError(ApiError):
    status_code = 400
    code = "invalid_apple_token"
    default_message = "The identity token, nonce or authorization code is not valid."


@dataclass(frozen=True)
class AppleGrant:
    subject: str
    refresh_token: str


class AppleClient(Protocol):
    """Each method raises AppleUnavailableError when Apple cannot be reached."""

    client_id: str

    def get_signing_key(self, identity_token: str) -> jwt.PyJWK:
        """Return the key that the token's header names, or raise InvalidAppleTokenError."""

    def exchange_code(self, authorization_code: str) -> AppleGrant:
        """Redeem the single-use code, or raise InvalidAppleTokenError."""

    def revoke_token(self, refresh_token: str) -> None: ...


class HttpAppleClient:
    def __init__(self, settings: Settings, base_url: str = APPLE_ISSUER) -> None:
        if not (
            settings.apple_client_id
            and settings.apple_team_id
            and settings.apple_key_id
            and settings.apple_private_key
        ):
            raise ConfigurationError(
                "SAYSO_APPLE_CLIENT_ID, SAYSO_APPLE_TEAM_ID, SAYSO_APPLE_KEY_ID and "
                "SAYSO_APPLE_PRIVATE_KEY must be set together"
            )
        self.client_id = settings.apple_client_id
        self._team_id = settings.apple_team_id
        self._key_id = settings.apple_key_id
        self._private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        self._base_url = base_url
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)

    def get_signing_key(self, identity_token: str) -> jwt.PyJWK:
        try:
            return self._key_client.get_signing_key_from_jwt(identity_token)
        except jwt.PyJWKClientConnectionError:
            raise AppleUnavailableError from None
        except jwt.PyJWTError:
            raise InvalidAppleTokenError from None

    def exchange_code(self, authorization_code: str) -> AppleGrant:
        response = self._post_form(
            "/auth/token", code=authorization_code, grant_type="authorization_code"
        )
        if _is_invalid_grant(response):
            raise InvalidAppleTokenError
        _require_success(response)
        tokens = response.json()
        # This token came straight from Apple over TLS, so its signature adds nothing.
        claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
        return AppleGrant(subject=claims["sub"], refresh_token=tokens["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        response = self._post_form(
            "/auth/revoke", token=refresh_token, token_type_hint="refresh_token"
        )
        # A token that Apple no longer knows needs no revocation.
        if not _is_invalid_grant(response):
            _require_success(response)

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        credentials = {"client_id": self.client_id, "client_secret": self._create_client_secret()}
        try:
            return httpx.post(
                self._base_url + path, data=credentials | fields, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except httpx.TransportError:
            raise AppleUnavailableError from None

    def _create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._team_id,
            "sub": self.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._key_id})


def _is_invalid_grant(response: httpx.Response) -> bool:
    return response.status_code == 400 and response.json().get("error") == "invalid_grant"


def _require_success(response: httpx.Response) -> None:
    if not response.is_success:
        logger.warning("Apple answered %s with %d", response.url.path, response.status_code)
        raise AppleUnavailableError(f"Apple answered with HTTP status {response.status_code}.")
