"""Reads entries in the form that the API and other features use."""

from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from sqlalchemy import Connection, text
from sqlalchemy.orm import Session

from sayso.catalog.arrays import format_array
from sayso.catalog.schemas import CatalogResult

ARTWORK_PATH_PREFIX = "/api/v1/catalog/artwork/"

_RESULTS = text(f"""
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
    return fetch_results(session.connection(), valid_ids)


def fetch_results(connection: Connection, ids: list[str]) -> dict[str, CatalogResult]:
    """Return the entries by id. Each of `ids` must be a well-formed UUID."""
    if not ids:
        return {}
    rows = connection.execute(_RESULTS, {"ids": format_array(ids)})
    names = list(rows.keys())
    return {
        row[0]: CatalogResult.model_validate(dict(zip(names, row, strict=True)))
        for row in rows.all()
    }
