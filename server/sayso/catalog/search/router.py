"""The search routes, which CurrentSessionReader authenticates in place of the private router."""

from typing import Annotated

import orjson
from fastapi import APIRouter, Query, Response

from sayso.auth.dependencies import CurrentSessionReader
from sayso.catalog.schemas import CatalogResults, Category
from sayso.catalog.search.query import Location
from sayso.catalog.search.service import search_entries
from sayso.core.errors import (
    AccountDeletedError,
    InvalidRequestError,
    SessionExpiredError,
    describe_errors,
)
from sayso.core.schemas import Text

router = APIRouter(
    tags=["catalog"], responses=describe_errors(SessionExpiredError, AccountDeletedError)
)

QueryText = Annotated[Text, Query(min_length=1, max_length=200)]


@router.get("/catalog/search", response_model=CatalogResults)
async def search_catalog(
    reader: CurrentSessionReader, query: QueryText, category: Category | None = None
) -> Response:
    """Search one category, or without `category` all of them except places."""
    return _build_response(await search_entries(reader, query, category))


@router.get("/places/search", response_model=CatalogResults)
async def search_places(
    reader: CurrentSessionReader,
    query: QueryText,
    lat: Annotated[float | None, Query(ge=-90, le=90)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180)] = None,
) -> Response:
    """Search places by name and address. `lat` and `lng` favor nearby ones and are not stored."""
    location = None if lat is None or lng is None else Location(lat, lng)
    if location is None and lat != lng:
        raise InvalidRequestError("lat and lng must be given together.")
    return _build_response(await search_entries(reader, query, "place", location))


def _build_response(results: list[dict[str, object]]) -> Response:
    """Skip the response model, since the loader has validated every entry."""
    return Response(orjson.dumps({"results": results}), media_type="application/json")
