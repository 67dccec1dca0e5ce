"""Single-use invite codes."""

import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_user, lock_users
from sayso.core.clock import get_current_time
from sayso.core.errors import AccountDeletedError
from sayso.sharing import schemas
from sayso.sharing.connections import create_connection, get_connected_user_ids
from sayso.sharing.errors import (
    AlreadyConnectedError,
    DisplayNameRequiredError,
    InvalidInviteCodeError,
    OwnInviteCodeError,
)
from sayso.sharing.models import InviteCode

# Without the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)
# Spaces, any kind of dash, and the invisible marks that chat apps add to copied text.
_SEPARATORS = re.compile(r"\W")


def create_invite(session: Session, user_id: UUID) -> schemas.Invite:
    if lock_user(session, user_id).display_name is None:
        raise DisplayNameRequiredError
    expires_at = get_current_time() + INVITE_LIFETIME
    code = None
    while code is None:
        code = session.scalar(
            insert(InviteCode)
            .values(code=_generate_code(), owner_id=user_id, expires_at=expires_at)
            .on_conflict_do_nothing()
            .returning(InviteCode.code)
        )
    return schemas.Invite(code=code, expires_at=expires_at)


def find_current_invite(session: Session, user_id: UUID) -> schemas.Invite | None:
    invite = session.scalar(
        select(InviteCode)
        .where(
            InviteCode.owner_id == user_id,
            InviteCode.used_by_id.is_(None),
            InviteCode.expires_at > get_current_time(),
        )
        .order_by(InviteCode.expires_at.desc())
        .limit(1)
    )
    return schemas.Invite.model_validate(invite) if invite else None


def redeem_invite(session: Session, user_id: UUID, typed_code: str) -> schemas.Connection:
    """Connect the user to the code's owner. A refusal does not consume the code."""
    code = _SEPARATORS.sub("", typed_code).upper()
    owner_id = session.scalar(select(InviteCode.owner_id).where(InviteCode.code == code))
    if owner_id is None:
        raise InvalidInviteCodeError
    if owner_id == user_id:
        raise OwnInviteCodeError

    # The owner's lock serializes redemptions, so the code is read again under it.
    users = lock_users(session, [user_id, owner_id])
    if user_id not in users:
        raise AccountDeletedError
    invite = session.get(InviteCode, code)
    if invite is None or invite.expires_at <= get_current_time():
        raise InvalidInviteCodeError
    if owner_id in get_connected_user_ids(session, user_id):
        raise AlreadyConnectedError
    if invite.used_by_id is not None:
        raise InvalidInviteCodeError
    if users[user_id].display_name is None:
        raise DisplayNameRequiredError

    invite.used_by_id = user_id
    connection = create_connection(session, user_id, owner_id)
    return schemas.Connection(
        id=connection.id,
        user_id=owner_id,
        display_name=users[owner_id].display_name,
        created_at=connection.created_at,
    )


def _generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
