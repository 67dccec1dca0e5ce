"""The single write path to a user's library."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager, suppress
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Text, and_, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

from sayso.accounts.locks import lock_user
from sayso.accounts.models import User
from sayso.core.clock import get_current_time
from sayso.core.errors import AccountDeletedError
from sayso.core.hints import publish_hint
from sayso.core.runtime import Runtime
from sayso.library import field_times
from sayso.library.bulk_insert import attach_records, build_record, insert_records
from sayso.library.models import LOOKUP_COLUMN_NAMES, SyncedRecord
from sayso.library.query_plans import reuse_query_plans

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`, which takes one bind parameter for any number of values."""
    return column == any_(literal(list(values), ARRAY(column.type)))


class LibraryWriter:
    """Reads and writes one user's records, giving each write the user's next version.

    Create it with `open_library`, which holds the user's row lock until the transaction ends.
    Versions therefore commit in order, and a pull cursor cannot skip a record.
    """

    def __init__(self, session: Session, user: User) -> None:
        self.session = session
        self.owner_id = user.id
        self.is_premium = user.is_premium
        self.version = user.library_version
        self.now = get_current_time()
        self.now_microseconds = field_times.convert_to_microseconds(self.now)
        # None marks an id that is known to have no row.
        self._records: dict[type, dict[UUID, SyncedRecord | None]] = defaultdict(dict)
        self._changed_fields: dict[type, dict[SyncedRecord, set[str]]] = defaultdict(dict)
        self._unsaved_records: dict[type[SyncedRecord], list[SyncedRecord]] = defaultdict(list)

    def load(self, model: type[RecordT], ids: Iterable[UUID]) -> dict[UUID, RecordT]:
        """Return the records with these ids, tombstones included, in at most one query."""
        records = cast("dict[UUID, RecordT | None]", self._records[model])
        requested_ids = list(ids)
        if uncached_ids := set(requested_ids).difference(records):
            records.update(dict.fromkeys(uncached_ids))
            with self.session.no_autoflush:
                self._query(model, self._match_values(model, model.id, uncached_ids))
        return {id_: record for id_ in requested_ids if (record := records[id_])}

    def get(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        return self.load(model, [record_id]).get(record_id)

    def find(
        self, model: type[RecordT], *conditions: ColumnElement[bool], include_deleted: bool = False
    ) -> list[RecordT]:
        """Return the records that satisfy `conditions`, this writer's own writes included."""
        self.flush()
        is_owned = model.owner_id == self.owner_id
        if include_deleted:
            return self._query(model, is_owned, *conditions)
        return self._query(model, is_owned, ~model.is_deleted, *conditions)

    def find_by(
        self, model: type[RecordT], column: InstrumentedAttribute[Any], values: Iterable[object]
    ) -> list[RecordT]:
        """Return the live records whose `column` holds one of `values`."""
        distinct_values = set(values)
        if not distinct_values:
            return []
        self.flush()
        condition = self._match_values(model, column, distinct_values)
        return self._query(model, condition, ~model.is_deleted)

    def list_changed(self, model: type[RecordT], *fields: str) -> list[RecordT]:
        """Return the records that this writer created, or in which it changed one of `fields`."""
        return [
            cast("RecordT", record)
            for record, changed_fields in self._changed_fields[model].items()
            if not changed_fields.isdisjoint(("id", *fields))
        ]

    def create(self, model: type[RecordT], record_id: UUID, /, **values: object) -> RecordT:
        values.update(owner_id=self.owner_id, id=record_id, version=self._advance_version())
        values.setdefault("updated_at", self.now)
        if hasattr(model, "created_at"):
            values.setdefault("created_at", values["updated_at"])
        record = build_record(model, values)
        self._unsaved_records[model].append(record)
        self._records[model][record_id] = record
        self._changed_fields[model][record] = {"id"}
        return record

    def update(self, record: SyncedRecord, /, **values: object) -> None:
        """Write `values` on the server's behalf. Any later edit by a device overrides them."""
        if previous_values := self._assign(record, values):
            field_times.advance_field_times(record, previous_values)

    def apply_edit(
        self, record: SyncedRecord, values: Mapping[str, object], time: int
    ) -> dict[str, Any]:
        """Write the `values` that a device edited at `time`, where no later write exists.

        Returns the previous value of each field that changed.
        """
        winning_values = field_times.select_winning_values(record, values, time)
        field_times.set_field_times(record, winning_values, time)
        record.cascade_sources = {
            field: parent_id
            for field, parent_id in record.cascade_sources.items()
            if field not in winning_values
        }
        previous_values = self._assign(record, winning_values)
        if winning_values:
            edited_at = field_times.convert_to_datetime(time)
            self._assign(record, {"updated_at": max(record.updated_at, edited_at)})
        return previous_values

    def flush(self, *, is_final: bool = False) -> None:
        """Write the pending changes. With `is_final`, the session does not track new records."""
        insert_count = sum(map(len, self._unsaved_records.values()))
        update_count = sum(isinstance(record, SyncedRecord) for record in self.session.dirty)
        with reuse_query_plans(self.session, insert_count + update_count):
            while self._unsaved_records:
                model, records = self._unsaved_records.popitem()
                insert_records(self.session, model, records)
                if not is_final:
                    attach_records(self.session, records)
            self.session.flush()

    def _assign(self, record: SyncedRecord, values: Mapping[str, object]) -> dict[str, Any]:
        previous_values = {}
        for field, value in values.items():
            if (previous_value := getattr(record, field)) != value:
                previous_values[field] = previous_value
                setattr(record, field, value)
        if previous_values:
            record.version = self._advance_version()
            self._changed_fields[type(record)].setdefault(record, set()).update(previous_values)
        return previous_values

    def _advance_version(self) -> int:
        """Return the next version, which is at least the current time in microseconds.

        A database restored from a backup therefore never repeats a version that a device pulled.
        """
        self.version = max(self.version + 1, self.now_microseconds)
        return self.version

    def _match_values(
        self,
        model: type[SyncedRecord],
        column: InstrumentedAttribute[Any],
        values: Iterable[object],
    ) -> ColumnElement[bool]:
        """Match the owner's records whose `column` holds one of `values`.

        PostgreSQL expects an owner to have few rows and would read them all. Comparing the owner
        as text rules out the indexes that begin with `owner_id`, which leaves that of `column`.
        """
        if column.key in LOOKUP_COLUMN_NAMES:
            is_owned = model.owner_id.cast(Text) == str(self.owner_id)
        else:
            is_owned = model.owner_id == self.owner_id
        return and_(is_owned, match_any(column, values))

    def _query(self, model: type[RecordT], *conditions: ColumnElement[bool]) -> list[RecordT]:
        """Load and cache records. `conditions` must restrict them to the owner."""
        records = list(self.session.scalars(select(model).where(*conditions)))
        self._records[model].update((record.id, record) for record in records)
        return records


@contextmanager
def open_library(session: Session, user_id: UUID) -> Iterator[LibraryWriter]:
    """Lock the user's library for writing. The caller's transaction commits the writes."""
    user = lock_user(session, user_id)
    library = LibraryWriter(session, user)
    yield library
    if library.version != user.library_version:
        user.library_version = library.version
        publish_hint(session, user_id, "library")
    library.flush(is_final=True)


def update_libraries(
    runtime: Runtime, owner_query: Executable, update_library: Callable[[LibraryWriter], None]
) -> None:
    """Call `update_library` for each user id that `owner_query` returns.

    Each library has its own transaction, so no user waits for another's update.
    """
    with runtime.transaction() as session:
        owner_ids = session.scalars(owner_query).all()
    for owner_id in owner_ids:
        with (
            suppress(AccountDeletedError),
            runtime.transaction() as session,
            open_library(session, owner_id) as library,
        ):
            update_library(library)
