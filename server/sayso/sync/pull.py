"""Reads the records written after a cursor, one page at a time."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, func, literal, select, union_all
from sqlalchemy.orm import Session

from sayso.core.clock import get_current_time
from sayso.library.models import SyncedRecord
from sayso.sync.entities import ENTITIES
from sayso.sync.schemas import EntityName, PullResponse

PAGE_SIZE = 1000


def read_page(session: Session, owner_id: UUID, since: int, library_version: int) -> PullResponse:
    """Return the oldest `PAGE_SIZE` records with a version in (`since`, `library_version`].

    Every version up to `library_version` is committed, so the queries need no common snapshot: a
    record that is written meanwhile moves above the range and arrives with a later pull.
    """
    if since > library_version:
        # The cursor predates a restore of the database from a backup.
        since = 0
    version_range = {"owner_id": owner_id, "since": since, "until": library_version}
    summaries = (
        session.execute(_build_summary_query(), version_range).all()
        if since < library_version
        else []
    )
    if sum(summary.record_count for summary in summaries) == PAGE_SIZE:
        version_range["until"] = max(summary.last_version for summary in summaries)

    collections: dict[str, list[dict[str, Any]]] = {"deletions": []}
    for summary in summaries:
        result = session.execute(_build_record_query(summary.entity), version_range)
        columns = list(result.keys())
        rows = [dict(zip(columns, row, strict=True)) for row in result.all()]
        collections[ENTITIES[summary.entity].collection] = [r for r in rows if not r["is_deleted"]]
        collections["deletions"] += [
            {"entity": summary.entity, "id": row["id"], "surviving_id": row["merged_into_id"]}
            for row in rows
            if row["is_deleted"]
        ]
    return PullResponse.model_validate(
        {
            **collections,
            "cursor": str(version_range["until"]),
            "has_more": version_range["until"] != library_version,
            "server_time": get_current_time(),
        }
    )


def _match_version_range(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return (
        (model.owner_id == bindparam("owner_id"))
        & (model.version > bindparam("since"))
        & (model.version <= bindparam("until"))
    )


@cache
def _build_summary_query() -> Executable:
    """Count the page's records per entity, so that only tables with changes are read."""
    versions = union_all(
        *(
            select(literal(name).label("entity"), entity.model.version)
            .where(_match_version_range(entity.model))
            .order_by(entity.model.version)
            .limit(PAGE_SIZE)
            for name, entity in ENTITIES.items()
        )
    )
    page = versions.order_by("version").limit(PAGE_SIZE).subquery()
    return select(
        page.c.entity,
        func.count().label("record_count"),
        func.max(page.c.version).label("last_version"),
    ).group_by(page.c.entity)


@cache
def _build_record_query(name: EntityName) -> Executable:
    entity = ENTITIES[name]
    fields = (*entity.record_schema.model_fields, "is_deleted", "merged_into_id")
    columns = [entity.model.__table__.columns[field] for field in fields]
    return select(*columns).where(_match_version_range(entity.model))
