"""Records which sources a load used, and builds their popularity scales."""

from collections import Counter, defaultdict

from sqlalchemy.orm import Session

from sayso.catalog.loading.popularity import PopularityScale, compute_bucket
from sayso.catalog.loading.records import SourceRecord, get_primary_source
from sayso.catalog.models import CatalogSource

SourceKey = tuple[str, str]
"""(source name, category)"""


class SourceStatistics:
    def __init__(self) -> None:
        self._histograms: defaultdict[SourceKey, Counter[int]] = defaultdict(Counter)
        self._credited_sources: set[SourceKey] = set()

    def add_records(self, records: list[SourceRecord]) -> None:
        for record in records:
            self._credited_sources.add((record.source, record.category))
            if record.popularity:
                key = get_primary_source(record.source), record.category
                self._histograms[key][compute_bucket(record.popularity)] += 1

    def save_scales(self, session: Session) -> dict[SourceKey, PopularityScale]:
        """Store the sources and return the scale of each.

        A load under half the size of the stored histogram is an update, and is ranked by that
        histogram. Otherwise its few records would all count as the source's best known.
        """
        keys = {
            (name, category)
            for source, category in self._credited_sources
            for name in source.split("+")
        }
        scales = {}
        for name, category in keys:
            source = session.get(CatalogSource, (name, category)) or CatalogSource(
                name=name, category=category, popularity_histogram={}
            )
            histogram = self._histograms[name, category]
            if 2 * histogram.total() >= sum(source.popularity_histogram.values()):
                source.popularity_histogram = {str(key): n for key, n in histogram.items()}
            session.add(source)
            stored = {int(bucket): count for bucket, count in source.popularity_histogram.items()}
            scales[name, category] = PopularityScale(name, stored)
        return scales
