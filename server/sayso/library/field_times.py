"""Per-field last-write-wins: when each field of a record was last written, in epoch microseconds.

A field without a time was never written by a device, so any edit to it wins.
"""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from zlib import crc32

from sayso.library.models import SyncedRecord

ValueT = TypeVar("ValueT")

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_CLAMPED_TIME_COUNT = 64


def convert_to_microseconds(moment: datetime) -> int:
    return (moment - _EPOCH) // timedelta(microseconds=1)


def convert_to_datetime(microseconds: int) -> datetime:
    return _EPOCH + timedelta(microseconds=microseconds)


def _build_replay_keys(sent_time: int, sent_values: Mapping[str, object]) -> list[str]:
    """Return a key per field, since a device can resend a change with only some of its fields."""
    return [f"{sent_time}:{crc32(repr(entry).encode())}" for entry in sent_values.items()]


def clamp_time(
    record: SyncedRecord | None, sent_time: int, sent_values: Mapping[str, object], now: int
) -> int:
    """Limit `sent_time` to `now`. A replayed change gets the time of its first delivery."""
    if record and record.clamped_times:
        for key in _build_replay_keys(sent_time, sent_values):
            if key in record.clamped_times:
                return record.clamped_times[key]
    return min(sent_time, now)


def store_clamped_time(
    record: SyncedRecord, sent_time: int, sent_values: Mapping[str, object], clamped_time: int
) -> None:
    if sent_time != clamped_time:
        new_entries = dict.fromkeys(_build_replay_keys(sent_time, sent_values), clamped_time)
        entries = {**record.clamped_times, **new_entries}.items()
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
