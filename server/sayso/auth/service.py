"""Starts and ends sessions for a verified identity."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from sayso.accounts.creation import find_or_create_user
from sayso.accounts.models import User
from sayso.accounts.schemas import Account
from sayso.auth.apple_identity import AppleIdentity
from sayso.auth.models import DeviceSession
from sayso.auth.schemas import SignInResult
from sayso.auth.sessions import start_session
from sayso.core.hints import publish_hint
from sayso.core.settings import Settings


def sign_in_by_email(session: Session, settings: Settings, email: str) -> SignInResult:
    return _sign_in(session, settings, find_or_create_user(session, email=email))


def sign_in_by_apple(session: Session, settings: Settings, identity: AppleIdentity) -> SignInResult:
    user = find_or_create_user(
        session, email=identity.verified_email, apple_subject=identity.subject
    )
    if user.apple_subject in (None, identity.subject):
        user.apple_subject = identity.subject
        user.apple_refresh_token = identity.refresh_token
    return _sign_in(session, settings, user)


def sign_out(session: Session, user_id: UUID, session_id: UUID) -> None:
    session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    # The hint makes each of the user's WebSockets check its session again.
    publish_hint(session, user_id, "account")


def _sign_in(session: Session, settings: Settings, user: User) -> SignInResult:
    token = start_session(session, settings, user.id)
    return SignInResult(token=token, user=Account.model_validate(user))
