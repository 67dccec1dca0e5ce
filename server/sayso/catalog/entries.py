"""Reads entries in the form that the API and other features use."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from sayso.catalog.arrays import format_array
from sayso.catalog.schemas import CatalogResult

ARTWORK_PATH_PREFIX = "/api/v1/catalog/artwork/"

RESULTS_STATEMENT = text(f"""
    SELECT CAST(id AS text) AS id, category, title, year, creator,
        '{ARTWORK_PATH_PREFIX}' || artwork_name AS artwork_url, description, rating, rating_source,
        trailer_url, season_count, address, lat, lng
    FROM catalog_entries WHERE id = ANY(CAST(:ids AS uuid[]))
""")


def get_entries(session: Session, ids: Iterable[str]) -> dict[str, CatalogResult]:
    """Return the entries by id. An unknown or malformed id is absent from the result."""
    valid_ids = []
    for entry_id in set(ids):
        with suppress(ValueError):
            valid_ids.append(str(UUID(entry_id)))
    return fetch_results(session, valid_ids)


def fetch_results(session: Session, ids: list[str]) -> dict[str, CatalogResult]:
    """Return the entries by id. Each of `ids` must be a well-formed UUID."""
    rows = session.execute(RESULTS_STATEMENT, {"ids": format_array(ids)}).all() if ids else []
    return parse_results(rows)


def parse_results(rows: Iterable[Sequence[Any]]) -> dict[str, CatalogResult]:
    """Convert the rows of RESULTS_STATEMENT, whose columns are in the order of the fields."""
    names = list(CatalogResult.model_fields)
    return {
        row[0]: CatalogResult.model_validate(dict(zip(names, row, strict=True))) for row in rows
    }
