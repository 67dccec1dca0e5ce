"""Builds and inserts new records in bulk, where the ORM would work per attribute and per record."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import TypeVar

import orjson
from sqlalchemy import ColumnDefault, text
from sqlalchemy.orm import Session, make_transient_to_detached

from sayso.library.models import SyncedRecord

RecordT = TypeVar("RecordT", bound=SyncedRecord)


@cache
def _get_column_defaults(model: type[SyncedRecord]) -> dict[str, object]:
    """Return a value for every column: the ORM would query for one that was never assigned."""
    return {
        column.name: column.default.arg if isinstance(column.default, ColumnDefault) else None
        for column in model.__table__.columns
    }


def build_record(model: type[RecordT], values: Mapping[str, object]) -> RecordT:
    """Return a transient record. Only the `values` with a validator raise attribute events."""
    defaults = _get_column_defaults(model)
    if unknown_names := values.keys() - defaults.keys():
        raise TypeError(f"{model.__name__} has no columns {sorted(unknown_names)}")
    record = model()
    vars(record).update(defaults, **values)
    for name in model.__mapper__.validators:
        if name in values:
            setattr(record, name, values[name])
    return record


def insert_records(
    session: Session, model: type[SyncedRecord], records: Sequence[SyncedRecord]
) -> None:
    """Insert `records`, which come from `build_record`, with one statement."""
    table = model.__tablename__
    column_names = _get_column_defaults(model).keys()
    rows = [
        {name: value for name in column_names if (value := values[name]) is not None}
        for values in map(vars, records)
    ]
    session.execute(
        text(
            f"INSERT INTO {table}"
            f" SELECT * FROM json_populate_recordset(NULL::{table}, CAST(:rows AS json))"
        ),
        {"rows": orjson.dumps(rows).decode()},
    )


def attach_records(session: Session, records: Sequence[SyncedRecord]) -> None:
    """Make the inserted `records` persistent, so that `session` tracks their later changes."""
    for record in records:
        make_transient_to_detached(record)
    session.add_all(records)
