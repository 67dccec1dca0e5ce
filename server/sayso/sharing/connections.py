"""Connections between users. Creating or removing one locks both users."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, or_, select
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_users
from sayso.accounts.models import User
from sayso.core.errors import NotFoundError
from sayso.core.hints import publish_hint
from sayso.sharing import schemas
from sayso.sharing.models import Connection


def list_connections(session: Session, user_id: UUID) -> list[schemas.Connection]:
    rows = session.execute(
        select(Connection.id, User.id.label("user_id"), User.display_name, Connection.created_at)
        .join(User, User.id == _select_other_user_id(user_id))
        .where(_involves_user(user_id))
        .order_by(Connection.created_at, Connection.id)
    )
    return [schemas.Connection.model_validate(row) for row in rows]


def get_connected_user_ids(session: Session, user_id: UUID) -> set[UUID]:
    query = select(_select_other_user_id(user_id)).where(_involves_user(user_id))
    return set(session.scalars(query))


def create_connection(session: Session, first_user_id: UUID, second_user_id: UUID) -> Connection:
    """The caller holds the locks of both users, who are not yet connected."""
    user_a_id, user_b_id = sorted([first_user_id, second_user_id])
    connection = Connection(user_a_id=user_a_id, user_b_id=user_b_id)
    session.add(connection)
    session.flush()
    publish_hint(session, user_a_id, "connections")
    publish_hint(session, user_b_id, "connections")
    return connection


def remove_connection(session: Session, user_id: UUID, connection_id: UUID) -> None:
    connection = session.scalar(
        select(Connection).where(Connection.id == connection_id, _involves_user(user_id))
    )
    if connection is None:
        raise NotFoundError
    # The locks wait for sends in progress, so none is delivered after the removal commits.
    for locked_user_id in lock_users(session, [connection.user_a_id, connection.user_b_id]):
        publish_hint(session, locked_user_id, "connections")
    session.execute(delete(Connection).where(Connection.id == connection_id))


def _involves_user(user_id: UUID) -> ColumnElement[bool]:
    return or_(Connection.user_a_id == user_id, Connection.user_b_id == user_id)


def _select_other_user_id(user_id: UUID) -> ColumnElement[UUID]:
    return case((Connection.user_a_id == user_id, Connection.user_b_id), else_=Connection.user_a_id)
