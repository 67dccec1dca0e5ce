from typing import Annotated

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse
from sqlalchemy import select

from sayso.catalog.artwork.images import ARTWORK_NAME_PATTERN, get_artwork_key
from sayso.catalog.credits import list_credits
from sayso.catalog.entries import get_entries
from sayso.catalog.matching import find_identified_entry
from sayso.catalog.models import CatalogSource
from sayso.catalog.schemas import CatalogResults, SourceCredit, SourceCredits
from sayso.core.errors import NotFoundError, describe_errors
from sayso.core.runtime import CurrentRuntime
from sayso.core.schemas import Text

router = APIRouter(tags=["catalog"])
public_router = APIRouter(tags=["catalog"])


@router.get("/catalog/lookup")
def look_up_entry(
    runtime: CurrentRuntime,
    scheme: Annotated[str, Query(pattern=r"^[A-Za-z0-9]{1,40}$")],
    value: Annotated[Text, Query(min_length=1, max_length=300)],
) -> CatalogResults:
    """Find the entry with an external identifier. `results` has one entry or none."""
    with runtime.transaction() as session:
        entry = find_identified_entry(session, scheme, value)
    return CatalogResults(results=[entry] if entry else [])


@router.get("/catalog/entries/{entry_id}")
def get_catalog_entry(
    runtime: CurrentRuntime, entry_id: Annotated[str, Path(max_length=200)]
) -> CatalogResults:
    """Get the entry that an item's `externalId` names. `results` has one entry or none."""
    with runtime.transaction() as session:
        return CatalogResults(results=list(get_entries(session, [entry_id]).values()))


@router.get("/catalog/sources")
def list_catalog_sources(runtime: CurrentRuntime) -> SourceCredits:
    """List the credits of the sources that have been loaded."""
    with runtime.transaction() as session:
        source_credits = list_credits(session.scalars(select(CatalogSource.name)))
    return SourceCredits(sources=list(map(SourceCredit.model_validate, source_credits)))


@public_router.get(
    "/catalog/artwork/{name}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(NotFoundError)},
)
def get_catalog_artwork(
    runtime: CurrentRuntime, name: Annotated[str, Path(pattern=ARTWORK_NAME_PATTERN)]
) -> FileResponse:
    """Serve an image. Its name is a hash of its content, so it can be cached forever."""
    path = runtime.adapters.files.get_path(get_artwork_key(name))
    if not path.is_file():
        raise NotFoundError
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)
