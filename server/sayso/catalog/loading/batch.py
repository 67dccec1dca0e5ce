"""Merges one batch of records into the stored entries."""

from collections import defaultdict
from copy import copy
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.catalog.loading.identity import (
    Known,
    exclude_same_source,
    select_by_identifier,
    select_by_title,
)
from sayso.catalog.loading.merging import Entry, merge_entry
from sayso.catalog.loading.records import get_primary_source
from sayso.catalog.loading.report import LoadReport
from sayso.catalog.loading.tables import delete_entries, fetch_entries, insert_entries
from sayso.catalog.lookup import find_by_identifiers, find_by_title_keys
from sayso.catalog.normalization import build_title_key, normalize_text


class Incoming(NamedTuple):
    """A source record in the shape of an entry."""

    entry: Entry
    record_key: str
    is_enrichment: bool


def write_batch(session: Session, batch: list[Incoming], report: LoadReport) -> None:
    """Create or update an entry for each record of `batch`, within the current transaction."""
    entries = fetch_entries(session, [incoming.entry.id for incoming in batch])
    target_ids = _resolve_targets(session, batch, set(entries))
    entries |= fetch_entries(session, list(set(filter(None, target_ids)) - set(entries)))
    stored_entries = {entry_id: copy(entry) for entry_id, entry in entries.items()}
    for incoming, target_id in zip(batch, target_ids, strict=True):
        if target_id is None:
            report.unmatched_count += 1
        elif target_id not in entries:
            entries[target_id] = incoming.entry
            report.added_count += 1
        else:
            entry = entries[target_id]
            previous = copy(entry)
            merge_entry(
                entry, incoming.entry, incoming.record_key, is_enrichment=incoming.is_enrichment
            )
            report.updated_count += entry != previous
            report.unchanged_count += entry == previous
    changed = [entry for entry in entries.values() if entry != stored_entries.get(entry.id)]
    delete_entries(session, [entry.id for entry in changed if entry.id in stored_entries])
    insert_entries(session, changed)


def _resolve_targets(
    session: Session, batch: list[Incoming], stored_ids: set[UUID]
) -> list[UUID | None]:
    """Return for each record the id of the entry that it updates or creates."""
    unknown = [incoming for incoming in batch if incoming.entry.id not in stored_ids]
    index = _KnownEntries(session, unknown)
    return [
        incoming.entry.id if incoming.entry.id in stored_ids else index.resolve_target(incoming)
        for incoming in batch
    ]


class _KnownEntries:
    """The stored entries that a batch may merge into, and those that the batch itself creates."""

    def __init__(self, session: Session, batch: list[Incoming]) -> None:
        self._title_keys = {
            incoming.record_key: _list_title_keys(incoming.entry) for incoming in batch
        }
        identifiers = [key for i in batch for key in (i.record_key, *i.entry.identifiers)]
        title_keys = [key for keys in self._title_keys.values() for key in keys]
        self._by_identifier: defaultdict[str, list[Known]] = defaultdict(list)
        self._by_title_key: defaultdict[tuple[str, str], list[Known]] = defaultdict(list)
        for identifier, entries in find_by_identifiers(session, identifiers).items():
            self._by_identifier[identifier] += entries
        for title_key, entries in find_by_title_keys(session, title_keys).items():
            self._by_title_key[title_key] += entries
        self._claims: dict[tuple[UUID, str], str] = {}

    def resolve_target(self, incoming: Incoming) -> UUID | None:
        entry, record_key = incoming.entry, incoming.record_key
        if record_key in self._by_identifier:
            return self._by_identifier[record_key][0].id
        title_keys = self._title_keys[record_key]
        related = [k for key in entry.identifiers for k in self._by_identifier.get(key, ())]
        if incoming.is_enrichment:
            return select_by_identifier(entry, related)
        target_id = select_by_identifier(entry, exclude_same_source(entry, related))
        namesakes = [k for key in title_keys for k in self._by_title_key.get(key, ())]
        if target_id is None and namesakes:
            target_id = select_by_title(entry, exclude_same_source(entry, namesakes))
        if target_id is not None and self._claim_entry(target_id, incoming):
            return target_id
        for identifier in (record_key, *entry.identifiers):
            self._by_identifier[identifier].append(entry)
        for title_key in title_keys:
            self._by_title_key[title_key].append(entry)
        return entry.id

    def _claim_entry(self, entry_id: UUID, incoming: Incoming) -> bool:
        """Let only one record of each source join an entry within the batch."""
        claim = entry_id, get_primary_source(incoming.entry.sources[0])
        return self._claims.setdefault(claim, incoming.record_key) == incoming.record_key


def _list_title_keys(entry: Entry) -> set[tuple[str, str]]:
    return {
        (entry.category, build_title_key(normalize_text(title)))
        for title in (entry.title, *entry.alternative_titles)
    }
