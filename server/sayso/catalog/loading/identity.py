"""Decides whether a source record describes a work that the catalog already has."""

from collections.abc import Iterable

from sayso.catalog.agreement import compute_distance_km, do_addresses_agree, do_creators_agree
from sayso.catalog.identifiers import have_conflicting_identifiers
from sayso.catalog.loading.merging import Entry
from sayso.catalog.loading.records import get_primary_source
from sayso.catalog.lookup import EntrySummary

_MAX_PLACE_DISTANCE_KM = 0.15
# Sources date a book by different editions, and a podcast by different episodes.
_LOOSELY_DATED_CATEGORIES = ("book", "podcast")


def select_by_identifier(incoming: Entry, candidates: Iterable[EntrySummary]) -> str | None:
    """Select among `candidates`, which share an identifier with `incoming`, the closest one."""
    identifiers = set(incoming.identifiers)
    shared_counts = {}
    for candidate in candidates:
        if candidate.category != incoming.category:
            continue
        shared = identifiers.intersection(candidate.identifiers)
        # One Wikipedia article often covers a film and its sequels.
        is_weak = all(identifier.startswith("enwiki:") for identifier in shared)
        if not is_weak or not have_conflicting_identifiers(identifiers, candidate.identifiers):
            shared_counts[candidate.id] = len(shared)
    return max(sorted(shared_counts), key=shared_counts.__getitem__, default=None)


def select_by_title(incoming: Entry, candidates: Iterable[EntrySummary]) -> str | None:
    """Select among `candidates`, which share a title with `incoming`, the one confirmed best."""
    scores = {
        candidate.id: score
        for candidate in candidates
        if (score := _score_agreement(incoming, candidate)) > 0
    }
    best_ids = [entry_id for entry_id, score in scores.items() if score == max(scores.values())]
    return best_ids[0] if len(best_ids) == 1 else None


def has_source(entry: Entry | EntrySummary, source: str) -> bool:
    return get_primary_source(source) in map(get_primary_source, entry.sources)


def _score_agreement(incoming: Entry, candidate: EntrySummary) -> int:
    """Return how strongly the details say that both are one work. Zero or less means no."""
    if incoming.category == "place":
        return int(_is_same_place(incoming, candidate))
    if have_conflicting_identifiers(incoming.identifiers, candidate.identifiers):
        return 0
    score = 0
    if incoming.creator and candidate.creator:
        if not do_creators_agree(incoming.creator, candidate.creator):
            return 0
        score += 2
    if incoming.year is not None and candidate.year is not None:
        # A festival premiere and a release often fall in consecutive years.
        difference = abs(incoming.year - candidate.year)
        if difference > 1 and incoming.category not in _LOOSELY_DATED_CATEGORIES:
            return 0
        score += difference == 0
    return score


def _is_same_place(incoming: Entry, candidate: EntrySummary) -> bool:
    if (
        incoming.lat is not None
        and incoming.lng is not None
        and candidate.lat is not None
        and candidate.lng is not None
    ):
        distance_km = compute_distance_km(incoming.lat, incoming.lng, candidate.lat, candidate.lng)
        return distance_km <= _MAX_PLACE_DISTANCE_KM
    if incoming.address and candidate.address:
        return do_addresses_agree(incoming.address, candidate.address)
    return False
