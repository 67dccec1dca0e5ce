"""Reads entries in the form that the API and other features use."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from sayso.catalog.arrays import format_array
from sayso.catalog.schemas import CatalogResult

ARTWORK_PATH_PREFIX = "/api/v1/catalog/artwork/"

# The columns of `catalog_entries` for the fields of CatalogResult, in their order.
RESULT_COLUMNS = f"""
    CAST(id AS text), category, title, year, creator, '{ARTWORK_PATH_PREFIX}' || artwork_name,
    description, rating, rating_source, trailer_url, season_count, address, lat, lng
"""
_FIELD_NAMES = list(CatalogResult.model_fields)
_SELECT_RESULTS = text(
    f"SELECT {RESULT_COLUMNS} FROM catalog_entries WHERE id = ANY(CAST(:ids AS uuid[]))"
)


def get_entries(session: Session, ids: Iterable[str]) -> dict[str, CatalogResult]:
    """Return the entries by id. An unknown or malformed id is absent from the result."""
    valid_ids = []
    for entry_id in set(ids):
        with suppress(ValueError):
            valid_ids.append(str(UUID(entry_id)))
    return fetch_results(session, valid_ids)


def fetch_results(session: Session, ids: list[str]) -> dict[str, CatalogResult]:
    """Return the entries by id. Each of `ids` must be a well-formed UUID."""
    rows = session.execute(_SELECT_RESULTS, {"ids": format_array(ids)}).all() if ids else []
    return {result.id: result for result in map(parse_result, rows)}


def parse_result(row: Sequence[object]) -> CatalogResult:
    """Convert a row of RESULT_COLUMNS."""
    return CatalogResult.model_validate(dict(zip(_FIELD_NAMES, row, strict=True)))
