"""Reads and writes entries in bulk, together with their rows in the search tables.

Rows travel as one JSON document per statement, which costs far less Python time than COPY.
"""

from dataclasses import fields

import orjson
from psycopg.types.json import Jsonb
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from sayso.catalog.arrays import format_array
from sayso.catalog.loading.merging import Entry
from sayso.catalog.loading.search_rows import build_title_rows
from sayso.catalog.terms import MIN_TYPO_LENGTH, STEM_LENGTH, build_typo_keys

_STEM_BATCH_SIZE = 25_000
_DETAIL_COLUMNS = ", ".join(field.name for field in fields(Entry) if field.name != "id")

_SELECT_ENTRIES = text(f"""
    SELECT entry.* FROM unnest(CAST(:ids AS uuid[])) AS query(id), LATERAL (
        SELECT CAST(id AS text) AS id, {_DETAIL_COLUMNS} FROM catalog_entries
        WHERE id = query.id FOR UPDATE
    ) AS entry
""")
_DELETE_ENTRIES = text("""
    WITH titles AS (DELETE FROM catalog_titles WHERE entry_id = ANY(CAST(:ids AS uuid[])))
    DELETE FROM catalog_entries WHERE id = ANY(CAST(:ids AS uuid[]))
""")
_INSERT_ENTRIES = text("""
    INSERT INTO catalog_entries
    SELECT * FROM jsonb_populate_recordset(CAST(NULL AS catalog_entries), CAST(:rows AS jsonb))
""")
_INSERT_TITLES = text("""
    INSERT INTO catalog_titles
    SELECT * FROM jsonb_populate_recordset(CAST(NULL AS catalog_titles), CAST(:rows AS jsonb))
""")
_SELECT_NEW_STEMS = text(f"""
    SELECT left(word, {STEM_LENGTH}) FROM catalog_titles, string_to_table(words, ' ') AS word
    WHERE length(word) >= {MIN_TYPO_LENGTH}
    EXCEPT SELECT string_to_table(stems, ' ') FROM catalog_stems
""")
_INSERT_STEMS = text("""
    INSERT INTO catalog_stems (typo_key, stems)
    SELECT typo_key, string_agg(stem, ' ')
    FROM unnest(CAST(:typo_keys AS integer[]), CAST(:stems AS text[])) AS added(typo_key, stem)
    GROUP BY typo_key ORDER BY typo_key
    ON CONFLICT (typo_key) DO UPDATE SET stems = catalog_stems.stems || ' ' || excluded.stems
""")


def fetch_entries(session: Session, ids: set[str]) -> dict[str, Entry]:
    """Return and lock the entries of `ids` that exist."""
    rows = session.execute(_SELECT_ENTRIES, {"ids": format_array(sorted(ids))}).mappings()
    return {row["id"]: Entry(**row) for row in rows}


def delete_entries(session: Session, ids: list[str]) -> None:
    if ids:
        session.execute(_DELETE_ENTRIES, {"ids": format_array(ids)})


def insert_entries(session: Session, entries: list[Entry]) -> None:
    title_rows = [row for entry in entries for row in build_title_rows(entry)]
    session.execute(_INSERT_ENTRIES, {"rows": Jsonb(entries, orjson.dumps)})
    session.execute(_INSERT_TITLES, {"rows": Jsonb(title_rows, orjson.dumps)})


def update_vocabulary(session: Session) -> None:
    """Add the stems of the words that `catalog_stems` lacks."""
    stems = session.scalars(_SELECT_NEW_STEMS, execution_options={"stream_results": True})
    for batch in stems.partitions(_STEM_BATCH_SIZE):
        rows = [(key, stem) for stem in batch for key in build_typo_keys(stem)]
        parameters = {
            "typo_keys": format_array(key for key, _ in rows),
            "stems": format_array(stem for _, stem in rows),
        }
        session.execute(_INSERT_STEMS, parameters)


def vacuum_catalog_tables(engine: Engine) -> None:
    """Merge the GIN pending lists, reclaim replaced rows, and enable index-only scans."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(
            text("VACUUM (TRUNCATE false) catalog_entries, catalog_titles, catalog_stems")
        )
