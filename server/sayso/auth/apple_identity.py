"""Verifies a Sign in with Apple credential."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

import jwt

from sayso.accounts.emails import normalize_email
from sayso.adapters.apple import APPLE_ISSUER, AppleClient, InvalidAppleTokenError
from sayso.auth.schemas import AppleSignIn

CLOCK_SKEW_TOLERANCE = timedelta(seconds=30)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None
    refresh_token: str


def verify_apple_credential(apple_client: AppleClient, credential: AppleSignIn) -> AppleIdentity:
    """Check the identity token, then redeem the authorization code, which Apple accepts once."""
    try:
        claims = jwt.decode(
            credential.identity_token,
            apple_client.get_signing_key(credential.identity_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=apple_client.client_id,
            leeway=CLOCK_SKEW_TOLERANCE,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidAppleTokenError from None
    if claims["nonce"] != hashlib.sha256(credential.nonce.encode()).hexdigest():
        raise InvalidAppleTokenError

    grant = apple_client.exchange_code(credential.authorization_code)
    # Without this check, anyone's fresh code would let a captured identity token be replayed.
    if grant.subject != claims["sub"]:
        raise InvalidAppleTokenError

    # Apple sends this claim as either a boolean or a string.
    is_verified = claims.get("email_verified") in (True, "true")
    email = normalize_email(claims["email"]) if is_verified and claims.get("email") else None
    return AppleIdentity(claims["sub"], email, grant.refresh_token)
