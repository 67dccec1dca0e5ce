"""Per-field last-write-wins: when each field of a record was last written, in epoch microseconds.

A field without a time was never written by a device, so any edit to it wins.
"""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from typing import TypeVar

from sayso.library.models import SyncedRecord

ValueT = TypeVar("ValueT")

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_CLAMPED_TIME_COUNT = 32


def convert_to_microseconds(moment: datetime) -> int:
    return (moment - _EPOCH) // timedelta(microseconds=1)


def convert_to_datetime(microseconds: int) -> datetime:
    return _EPOCH + timedelta(microseconds=microseconds)


def clamp_time(record: SyncedRecord | None, sent_time: int, now: int) -> int:
    """Limit `sent_time` to `now`. A replayed change gets the time of its first delivery."""
    clamped_times = record.clamped_times if record else {}
    return clamped_times.get(str(sent_time), min(sent_time, now))


def store_clamped_time(record: SyncedRecord, sent_time: int, clamped_time: int) -> None:
    if sent_time != clamped_time:
        entries = {**record.clamped_times, str(sent_time): clamped_time}.items()
        oldest_first = sorted(entries, key=lambda entry: entry[1])
        record.clamped_times = dict(oldest_first[-_MAX_CLAMPED_TIME_COUNT:])


def select_winning_values(
    record: SyncedRecord, values: Mapping[str, ValueT], time: int
) -> dict[str, ValueT]:
    """Return the `values` whose field has no write after `time`. The later arrival wins a tie."""
    times = record.field_times
    return {field: value for field, value in values.items() if time >= times.get(field, time)}


def set_field_times(record: SyncedRecord, fields: Iterable[str], time: int) -> None:
    record.field_times = {**record.field_times, **dict.fromkeys(fields, time)}


def advance_field_times(record: SyncedRecord, fields: Iterable[str]) -> None:
    """Order a write by the server directly after each field's last write by a device.

    A replay of that device write then loses, while every later edit still wins.
    """
    times = record.field_times
    record.field_times = {
        **times,
        **{field: times[field] + 1 for field in fields if field in times},
    }
