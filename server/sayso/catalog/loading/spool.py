"""Holds validated records on disk between the two passes of a load."""

from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path

import orjson

from sayso.catalog.loading.batch import Incoming
from sayso.catalog.loading.merging import Entry
from sayso.catalog.loading.records import get_primary_source


class Spool:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self.batch_count = 0
        self.paths_by_source: defaultdict[str, list[Path]] = defaultdict(list)

    def write_records(self, records: Iterable[Incoming]) -> None:
        """Write one batch for each source among `records`."""
        batches = defaultdict(list)
        for incoming in records:
            batches[get_primary_source(incoming.entry.sources[0])].append(incoming)
        for source, batch in batches.items():
            path = self._directory / f"{self.batch_count}.json"
            path.write_bytes(orjson.dumps(batch))
            self.paths_by_source[source].append(path)
            self.batch_count += 1


def read_batch(path: Path) -> list[Incoming]:
    # The values are in field order. Matching parsed keys to keyword parameters is far slower.
    return [
        Incoming(Entry(*row["entry"].values()), row["record_key"], row["is_enrichment"])
        for row in orjson.loads(path.read_bytes())
    ]
