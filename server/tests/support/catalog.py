"""Loads catalog entries for a test."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from sayso.catalog.entries import get_entries
from sayso.catalog.loading.merging import build_entry_id
from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.loading.records import SourceRecord


def complete_row(row):
    """Add the keys that a JSON Lines row needs: by default a movie of the source "test"."""
    details = [row.get(key) for key in ("title", "year", "creator", "address")]
    return {"category": "movie", "source": "test", "sourceId": json.dumps(details), **row}


def write_rows(path, rows):
    path.write_text("".join(json.dumps(complete_row(row)) + "\n" for row in rows))
    return path


def load_rows(runtime, *rows):
    """Load `rows`, which have the keys of the JSON Lines format, and return the report."""
    with TemporaryDirectory() as directory:
        return load_catalog(runtime, [write_rows(Path(directory) / "catalog.jsonl", rows)])


def load_entries(runtime, *rows):
    """Load `rows` and return the entry that each one created."""
    report = load_rows(runtime, *rows)
    assert report.rejection_examples == []
    ids = [build_entry_id(SourceRecord(**complete_row(row))) for row in rows]
    with runtime.transaction() as session:
        entries = get_entries(session, ids)
    return [entries[entry_id] for entry_id in ids]


def assert_fields(entry, **expected):
    assert {name: getattr(entry, name) for name in expected} == expected


def join_json_lines(documents, separator="\n"):
    return separator.join(map(json.dumps, documents))
