"""Converts each source's own popularity measure to one scale from 0 to 100.

Votes, list counts and page views are not comparable, but ranks are: the hundredth best-known film
is about as well known as the hundredth best-known book.
"""

import math
from collections import Counter
from collections.abc import Mapping

from sayso.catalog.credits import STARTER_SOURCE
from sayso.catalog.models import MIN_RANKED_POPULARITY

# Leaves the top of the scale to the starter catalog, whose titles are chosen for being well known.
_DUMP_RANK_OFFSET = 30
_BUCKETS_PER_E_FOLD = 200


def compute_bucket(popularity: float) -> int:
    """Return the histogram bucket of a positive `popularity`. Buckets are 0.5% wide."""
    return round(math.log(popularity) * _BUCKETS_PER_E_FOLD)


class PopularityScale:
    """Scores the popularity values of one source in one category, given their histogram."""

    def __init__(self, source: str, histogram: Mapping[int, int]) -> None:
        self._source = source
        self._histogram = Counter(histogram)
        self._scores: dict[int, float] = {}

    def compute_score(self, popularity: float) -> float:
        bucket = compute_bucket(popularity)
        if bucket not in self._scores:
            higher_count = sum(count for other, count in self._histogram.items() if other > bucket)
            rank = higher_count + (max(self._histogram[bucket], 1) + 1) / 2
            self._scores[bucket] = round(self._score_rank(rank), 1)
        return self._scores[bucket]

    def _score_rank(self, rank: float) -> float:
        if self._source == STARTER_SOURCE:
            return 100 - 9 * math.log10(rank)
        return max(100 - 14 * math.log10(rank + _DUMP_RANK_OFFSET), MIN_RANKED_POPULARITY)
