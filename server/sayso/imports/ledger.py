"""Remembers which item each imported row became."""

from collections.abc import Iterable, Mapping
from uuid import UUID

import orjson
from sqlalchemy import select, text

from sayso.imports.models import ImportedRow
from sayso.library.models import Item
from sayso.library.query_plans import reuse_query_plans
from sayso.library.writer import LibraryWriter, match_any

_UPSERT_ROWS = text("""
    INSERT INTO imported_rows (owner_id, row_key, scheme, item_id)
    SELECT :owner_id, entry ->> 0, entry ->> 1, CAST(entry ->> 2 AS uuid)
    FROM jsonb_array_elements(CAST(:rows AS jsonb)) AS entry
    ON CONFLICT (owner_id, row_key) DO UPDATE SET item_id = excluded.item_id
""")


def find_imported_items(library: LibraryWriter, row_keys: Iterable[str]) -> dict[str, Item]:
    """Return by row key the live items that earlier rows became, or were merged into."""
    entries = library.session.execute(
        select(ImportedRow.row_key, ImportedRow.item_id).where(
            ImportedRow.owner_id == library.owner_id, match_any(ImportedRow.row_key, row_keys)
        )
    ).all()
    items = find_surviving_items(library, [item_id for _, item_id in entries])
    return {row_key: items[item_id] for row_key, item_id in entries if item_id in items}


def find_surviving_items(library: LibraryWriter, ids: Iterable[UUID]) -> dict[UUID, Item]:
    """Map each id to its live item, or to the live item that it was merged into."""
    items = library.load(Item, ids)
    merge_targets = {id_: item.merged_into_id for id_, item in items.items() if item.merged_into_id}
    survivors = find_surviving_items(library, merge_targets.values()) if merge_targets else {}
    return {
        **{id_: survivors[target] for id_, target in merge_targets.items() if target in survivors},
        **{id_: item for id_, item in items.items() if not item.is_deleted},
    }


def get_row_keys(library: LibraryWriter, scheme: str) -> dict[UUID, str]:
    """Return by item id the keys of the rows that had a source id in `scheme`."""
    query = select(ImportedRow.item_id, ImportedRow.row_key).where(
        ImportedRow.owner_id == library.owner_id, ImportedRow.scheme == scheme
    )
    return dict(library.session.execute(query).all())


def record_rows(library: LibraryWriter, entries: Mapping[str, tuple[str | None, UUID]]) -> None:
    """Store the (scheme, item id) of each row key, in one statement."""
    parameters = {
        "owner_id": library.owner_id,
        "rows": orjson.dumps([[key, *entry] for key, entry in entries.items()]).decode(),
    }
    with reuse_query_plans(library.session, len(entries)):
        library.session.execute(_UPSERT_ROWS, parameters)
