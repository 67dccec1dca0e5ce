"""Reads and writes entries in bulk, together with their rows in the search tables."""

from collections.abc import Iterable, Sequence
from dataclasses import fields
from operator import attrgetter
from typing import cast
from uuid import UUID

import psycopg
from psycopg.rows import TupleRow
from sqlalchemy import Table, text
from sqlalchemy.orm import Session

from sayso.catalog.loading.merging import Entry
from sayso.catalog.loading.search_rows import TitleRow, build_title_rows
from sayso.catalog.models import CatalogTitle
from sayso.catalog.terms import MIN_TYPO_LENGTH, STEM_LENGTH, build_typo_keys

_ENTRY_COLUMNS = [field.name for field in fields(Entry)]
_ENTRY_TYPES = (
    "uuid text text text[] int4 text text float8 text int4 float8 text text text int4 text "
    "float8 float8 text[] text[] jsonb"
)
_TITLE_TYPES = "uuid int2 text text text text text float4 float8 float8 int4[] int4[]"

_SELECT_ENTRIES = text(f"""
    SELECT entry.* FROM unnest(CAST(:ids AS uuid[])) AS query(id), LATERAL (
        SELECT {", ".join(_ENTRY_COLUMNS)} FROM catalog_entries WHERE id = query.id FOR UPDATE
    ) AS entry
""")
_DELETE_ENTRIES = text("""
    WITH entries AS (
        DELETE FROM catalog_entries WHERE id = ANY(CAST(:ids AS uuid[])) RETURNING id, identifiers
    ), titles AS (
        DELETE FROM catalog_titles WHERE entry_id = ANY(CAST(:ids AS uuid[]))
    )
    DELETE FROM catalog_identifiers
    WHERE (identifier, entry_id) IN (SELECT unnest(identifiers), id FROM entries)
""")
_INSERT_STEMS = text("""
    INSERT INTO catalog_stems (typo_key, stem)
    SELECT * FROM unnest(CAST(:typo_keys AS integer[]), CAST(:stems AS text[]))
    ON CONFLICT DO NOTHING
""")


def fetch_entries(session: Session, ids: list[UUID]) -> dict[UUID, Entry]:
    """Return and lock the entries of `ids` that exist."""
    rows = session.execute(_SELECT_ENTRIES, {"ids": ids}).mappings()
    return {row["id"]: Entry(**row) for row in rows}


def delete_entries(session: Session, ids: list[UUID]) -> None:
    if ids:
        session.execute(_DELETE_ENTRIES, {"ids": ids})


def insert_entries(session: Session, entries: list[Entry]) -> None:
    entry_rows = map(attrgetter(*_ENTRY_COLUMNS), entries)
    _copy_rows(session, "catalog_entries", _ENTRY_COLUMNS, _ENTRY_TYPES, entry_rows)
    identifier_rows = ((key, entry.id) for entry in entries for key in entry.identifiers)
    _copy_rows(
        session, "catalog_identifiers", ("identifier", "entry_id"), "text uuid", identifier_rows
    )
    title_rows = [row for entry in entries for row in build_title_rows(entry)]
    _copy_rows(session, "catalog_titles", TitleRow._fields, _TITLE_TYPES, title_rows)
    _insert_stems(session, title_rows)


def optimize_tables(session: Session) -> None:
    """Merge the GIN pending lists, which every search would scan, and update the statistics."""
    for index in cast(Table, CatalogTitle.__table__).indexes:
        if index.dialect_options["postgresql"]["using"] == "gin":
            statement = text("SELECT gin_clean_pending_list(CAST(:name AS regclass))")
            session.execute(statement, {"name": index.name})
    session.execute(
        text("ANALYZE catalog_entries (id), catalog_identifiers, catalog_stems, catalog_titles")
    )


def _insert_stems(session: Session, title_rows: list[TitleRow]) -> None:
    stems = {word[:STEM_LENGTH] for row in title_rows for word in row.words.split()}
    rows = [
        (typo_key, stem)
        for stem in stems
        if len(stem) >= MIN_TYPO_LENGTH and not stem.isdigit()
        for typo_key in build_typo_keys(stem)
    ]
    parameters = {"typo_keys": [row[0] for row in rows], "stems": [row[1] for row in rows]}
    session.execute(_INSERT_STEMS, parameters)


def _copy_rows(
    session: Session,
    table_name: str,
    columns: Sequence[str],
    column_types: str,
    rows: Iterable[Sequence[object]],
) -> None:
    connection = cast(
        psycopg.Connection[TupleRow], session.connection().connection.driver_connection
    )
    statement = f"COPY {table_name} ({', '.join(columns)}) FROM STDIN (FORMAT binary)"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.set_types(column_types.split())
        for row in rows:
            copy.write_row(row)
