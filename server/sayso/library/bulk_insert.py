"""Inserts new records with one statement, where the ORM would send one per record."""

from collections.abc import Sequence

import orjson
from sqlalchemy import inspect, text
from sqlalchemy.orm import Session, make_transient_to_detached

from sayso.library.models import SyncedRecord


def insert_records(
    session: Session, model: type[SyncedRecord], records: Sequence[SyncedRecord]
) -> None:
    """Insert `records`, which are in no session, and add them to `session` as persistent."""
    table = model.__tablename__
    column_names = [column.name for column in model.__table__.columns]
    rows = []
    for record in records:
        values = inspect(record).dict
        # The ORM would otherwise query for each attribute that was never assigned.
        rows.append({name: values.setdefault(name, None) for name in column_names})
    session.execute(
        text(
            f"INSERT INTO {table}"
            f" SELECT * FROM json_populate_recordset(NULL::{table}, CAST(:rows AS json))"
        ),
        {"rows": orjson.dumps(rows).decode()},
    )
    for record in records:
        make_transient_to_detached(record)
    session.add_all(records)
