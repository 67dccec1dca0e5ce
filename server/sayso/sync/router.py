from typing import Annotated

from fastapi import APIRouter, Query, Response

from sayso.auth.dependencies import CurrentUser
from sayso.core.runtime import CurrentRuntime
from sayso.library.writer import open_library
from sayso.sync.pull import read_page
from sayso.sync.push import apply_changes
from sayso.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[
    str, Query(pattern=r"^[0-9]{1,18}$", description="The `cursor` of the previous pull.")
]


@router.post("/push")
def push_changes(body: PushRequest, user: CurrentUser, runtime: CurrentRuntime) -> PushResponse:
    """Apply changes in order. Repeating a push has no further effect."""
    with runtime.transaction() as session, open_library(session, user.id) as library:
        return PushResponse(results=apply_changes(library, body.changes))


@router.get("/pull", response_model=PullResponse)
def pull_changes(user: CurrentUser, runtime: CurrentRuntime, since: Cursor = "0") -> Response:
    """Return one page of the records written and deleted after `since`."""
    with runtime.transaction() as session:
        page = read_page(session, user.id, int(since), user.library_version)
    return Response(page, media_type="application/json")
