"""Merges one batch of records, all from one source, into the stored entries."""

from copy import copy
from dataclasses import dataclass

from sqlalchemy.orm import Session

from sayso.catalog.loading.identity import has_source, select_by_identifier, select_by_title
from sayso.catalog.loading.merging import Entry, merge_entry
from sayso.catalog.loading.report import LoadReport
from sayso.catalog.loading.tables import delete_entries, fetch_entries, insert_entries
from sayso.catalog.lookup import EntrySummary, find_by_identifiers, find_by_title_keys
from sayso.catalog.normalization import build_title_key, normalize_text


@dataclass
class Incoming:
    """A source record in the shape of an entry."""

    entry: Entry
    record_key: str
    is_enrichment: bool


def write_batch(session: Session, batch: list[Incoming]) -> LoadReport:
    """Create or update an entry for each record of `batch`, within the current transaction."""
    entries = fetch_entries(session, {incoming.entry.id for incoming in batch})
    target_ids = _find_targets(session, [i for i in batch if i.entry.id not in entries])
    entries |= fetch_entries(session, set(target_ids.values()))
    stored_entries = {entry_id: copy(entry) for entry_id, entry in entries.items()}
    report = LoadReport()
    for incoming in batch:
        entry = entries.get(target_ids.get(incoming.record_key, ""))
        if entry is None or not _can_join(incoming, entry):
            entry = entries.get(incoming.entry.id)
        if entry is not None:
            previous = copy(entry)
            merge_entry(
                entry, incoming.entry, incoming.record_key, is_enrichment=incoming.is_enrichment
            )
            report.updated_count += entry != previous
            report.unchanged_count += entry == previous
        elif incoming.is_enrichment:
            report.unmatched_count += 1
        else:
            entries[incoming.entry.id] = incoming.entry
            report.added_count += 1
    changed = [entry for entry in entries.values() if entry != stored_entries.get(entry.id)]
    delete_entries(session, [entry.id for entry in changed if entry.id in stored_entries])
    insert_entries(session, changed)
    return report


def _can_join(incoming: Incoming, entry: Entry | EntrySummary) -> bool:
    """An entry holds one record per source, because a source tells its own works apart."""
    return (
        incoming.is_enrichment
        or incoming.record_key in entry.identifiers
        or not has_source(entry, incoming.entry.sources[0])
    )


def _find_targets(session: Session, batch: list[Incoming]) -> dict[str, str]:
    """Return by record key the id of the entry, created by another source, that a record joins."""
    title_keys = [_list_title_keys(incoming) for incoming in batch]
    by_title_key = find_by_title_keys(session, [key for keys in title_keys for key in keys])
    by_identifier = find_by_identifiers(
        session, [key for i in batch for key in (i.record_key, *i.entry.identifiers)]
    )
    target_ids = {}
    for incoming, keys in zip(batch, title_keys, strict=True):
        entry = incoming.entry
        related = [other for key in entry.identifiers for other in by_identifier.get(key, ())]
        namesakes = [other for key in keys for other in by_title_key.get(key, ())]
        target_id = None
        if incoming.record_key in by_identifier:
            target_id = by_identifier[incoming.record_key][0].id
        elif related or namesakes:
            target_id = select_by_identifier(
                entry, [other for other in related if _can_join(incoming, other)]
            ) or select_by_title(
                entry, [other for other in namesakes if _can_join(incoming, other)]
            )
        if target_id is not None:
            target_ids[incoming.record_key] = target_id
    return target_ids


def _list_title_keys(incoming: Incoming) -> list[tuple[str, str]]:
    entry = incoming.entry
    titles = () if incoming.is_enrichment else (entry.title, *entry.alternative_titles)
    return [(entry.category, build_title_key(normalize_text(title))) for title in titles]
