"""Reads entries in the form that the API and other features use."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from uuid import UUID

from pydantic.alias_generators import to_camel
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
_JSON_KEYS = [to_camel(name) for name in CatalogResult.model_fields]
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
    return {row[0]: CatalogResult.model_validate(build_result_json(row)) for row in rows}


def build_result_json(row: Sequence[object]) -> dict[str, object]:
    """Convert a row of RESULT_COLUMNS to the JSON form of a CatalogResult."""
    return dict(zip(_JSON_KEYS, row, strict=True))
