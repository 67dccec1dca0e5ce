import json

import pytest

from sayso.catalog.loading.pipeline import load_catalog
from tests.support.sync_client import SyncClient


@pytest.fixture
def device(account):
    return SyncClient(account)


@pytest.fixture
def load_entries(runtime, tmp_path):
    """Call with JSON Lines records; `source` and `sourceId` are filled in."""

    def load(*entries):
        path = tmp_path / "entries.jsonl"
        records = [
            {"source": "test", "sourceId": f"{entry['title']} {entry.get('year')}", **entry}
            for entry in entries
        ]
        path.write_text("\n".join(map(json.dumps, records)))
        load_catalog(runtime, [path])

    return load
