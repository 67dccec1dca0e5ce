"""Changes to an account and to its devices."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_user
from sayso.accounts.models import User
from sayso.accounts.schemas import PushSettings
from sayso.auth.models import DeviceSession
from sayso.core.errors import SessionExpiredError
from sayso.core.hints import publish_hint
from sayso.sharing.account_events import share_display_name


def rename_user(session: Session, user_id: UUID, display_name: str) -> User:
    user = lock_user(session, user_id)
    user.display_name = display_name
    share_display_name(session, user_id, display_name)
    publish_hint(session, user_id, "account")
    return user


def get_push_settings(session: Session, session_id: UUID) -> PushSettings:
    device = session.get(DeviceSession, session_id)
    if device is None:
        raise SessionExpiredError
    return PushSettings(push_token=device.push_token, is_enabled=device.notifications_enabled)


def set_push_settings(session: Session, session_id: UUID, settings: PushSettings) -> None:
    if settings.push_token is not None:
        _release_push_token(session, settings.push_token)
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == session_id)
        .values(push_token=settings.push_token, notifications_enabled=settings.is_enabled)
    )


def _release_push_token(session: Session, push_token: str) -> None:
    """A phone that signed out offline must not keep receiving its previous user's pushes."""
    # Serializes sessions that register the same token, which has a unique index.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(push_token, 0))))
    session.execute(
        update(DeviceSession).where(DeviceSession.push_token == push_token).values(push_token=None)
    )
