"""Holds validated records on disk between the two passes of a load."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import fields
from operator import attrgetter
from pathlib import Path

import orjson

from sayso.catalog.loading.batch import Incoming
from sayso.catalog.loading.merging import Entry
from sayso.catalog.loading.records import get_primary_source

# An array of values in field order is read back faster than an object.
_get_entry_values = attrgetter(*(field.name for field in fields(Entry)))


class Spool:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self.batch_count = 0
        self.paths_by_source: defaultdict[str, list[Path]] = defaultdict(list)

    def write_records(self, records: Iterable[Incoming]) -> None:
        """Write one batch for each source among `records`."""
        batches = defaultdict(list)
        for incoming in records:
            row = _get_entry_values(incoming.entry), incoming.record_key, incoming.is_enrichment
            batches[get_primary_source(incoming.entry.sources[0])].append(row)
        for source, batch in batches.items():
            path = self._directory / f"{self.batch_count}.json"
            path.write_bytes(orjson.dumps(batch))
            self.paths_by_source[source].append(path)
            self.batch_count += 1


def read_batch(path: Path) -> list[Incoming]:
    return [
        Incoming(Entry(*values), record_key, is_enrichment)
        for values, record_key, is_enrichment in orjson.loads(path.read_bytes())
    ]
