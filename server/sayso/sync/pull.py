"""Reads the records written after a cursor, one page at a time.

PostgreSQL renders each record as JSON, with the fields of its schema in `record_schemas`. That
takes a fraction of the time of building and serializing a Pydantic model per row.
"""

from functools import cache
from typing import Any
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from sayso.accounts.models import User
from sayso.core.clock import get_current_time
from sayso.library.models import SyncedRecord
from sayso.sync.entities import ENTITIES
from sayso.sync.schemas import EntityName

PAGE_SIZE = 1000

# The form of JavaScript's `toISOString`, so that the app can order timestamps as strings.
_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def read_page(session: Session, owner_id: UUID, since: int, library_version: int) -> bytes:
    """Return a `PullResponse`, as JSON, with the oldest `PAGE_SIZE` records after `since`.

    Every version up to `library_version` is committed, so the queries need no common snapshot: a
    record that is written meanwhile moves above the page, and `hasMore` becomes true.
    """
    page: dict[str, Any] = {entity.collection: [] for entity in ENTITIES.values()}
    page |= {"deletions": [], "cursor": str(library_version), "hasMore": False}
    if since < library_version:
        _fill_page(session, page, owner_id, since, library_version)
    page["serverTime"] = (
        get_current_time().isoformat(timespec="milliseconds").replace("+00:00", "Z")
    )
    return orjson.dumps(page)


def _fill_page(
    session: Session, page: dict[str, Any], owner_id: UUID, since: int, until: int
) -> None:
    connection = session.connection()
    parameters = {"owner_id": owner_id, "since": since, "until": until}
    groups = connection.execute(_build_group_query(), parameters).all()
    if sum(group.record_count for group in groups) == PAGE_SIZE:
        until = parameters["until"] = max(group.last_version for group in groups)

    for group in groups:
        if group.is_deleted:
            key, query = "deletions", _build_deletion_query(group.entity)
        else:
            key, query = ENTITIES[group.entity].collection, _build_record_query(group.entity)
        page[key] += map(orjson.Fragment, connection.scalars(query, parameters).all())

    latest_version = connection.scalar(select(User.library_version).where(User.id == owner_id))
    page |= {"cursor": str(until), "hasMore": until != latest_version}


@cache
def _build_group_query() -> Executable:
    """Count the page's records and deletions per entity, so that only those tables are read."""
    versions = union_all(
        *(
            select(literal(name).label("entity"), entity.model.is_deleted, entity.model.version)
            .where(_match_version_range(entity.model))
            .order_by(entity.model.version)
            .limit(PAGE_SIZE)
            for name, entity in ENTITIES.items()
        )
    )
    page = versions.order_by("version").limit(PAGE_SIZE).subquery()
    return select(
        page.c.entity,
        page.c.is_deleted,
        func.count().label("record_count"),
        func.max(page.c.version).label("last_version"),
    ).group_by(page.c.entity, page.c.is_deleted)


@cache
def _build_record_query(name: EntityName) -> Executable:
    model = ENTITIES[name].model
    columns = [
        _format_column(model.__table__.columns[field]).label(to_camel(field))
        for field in ENTITIES[name].record_schema.model_fields
    ]
    return _select_json(columns, _match_version_range(model) & ~model.is_deleted)


@cache
def _build_deletion_query(name: EntityName) -> Executable:
    model = ENTITIES[name].model
    columns = [literal(name).label("entity"), model.id, model.merged_into_id.label("survivingId")]
    return _select_json(columns, _match_version_range(model) & model.is_deleted)


def _select_json(columns: list[Any], condition: ColumnElement[bool]) -> Executable:
    rows = select(*columns).where(condition).subquery()
    return select(cast(func.row_to_json(rows.table_valued()), Text))


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), _TIMESTAMP_FORMAT)
    return column


def _match_version_range(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return (
        (model.owner_id == bindparam("owner_id"))
        & (model.version > bindparam("since"))
        & (model.version <= bindparam("until"))
    )
