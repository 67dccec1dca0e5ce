from datetime import timedelta
from typing import Annotated
from uuid import UUID

from anyio import from_thread
from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from sayso.artwork.errors import FileTooLargeError, InvalidImageError
from sayso.artwork.images import MEDIA_TYPE, convert_photo
from sayso.artwork.keys import get_photo_key
from sayso.auth.dependencies import CurrentUser
from sayso.core.errors import (
    BodyTooLargeError,
    NotFoundError,
    RateLimitedError,
    StorageFullError,
    describe_errors,
)
from sayso.core.rate_limits import RateLimit, enforce_rate_limit
from sayso.core.runtime import CurrentRuntime

MAX_PHOTO_BYTES = 5 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("photo_upload", max_hits=200, window=timedelta(hours=1))

router = APIRouter(prefix="/artwork", tags=["artwork"])

PhotoId = Annotated[UUID, Path(alias="photoId")]


@router.put(
    "/{photoId}",
    status_code=204,
    responses=describe_errors(
        FileTooLargeError, BodyTooLargeError, InvalidImageError, RateLimitedError, StorageFullError
    ),
)
def upload_photo(
    photo_id: PhotoId, file: UploadFile, user: CurrentUser, runtime: CurrentRuntime
) -> None:
    """Store a photo under an id that the app chose. Repeating the upload replaces the photo."""
    enforce_rate_limit(runtime, UPLOAD_RATE_LIMIT, user.id)
    content = file.file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise FileTooLargeError(f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    key = get_photo_key(user.id, photo_id)
    from_thread.run(runtime.adapters.files.save, key, convert_photo(content))


@router.get(
    "/{photoId}",
    response_class=FileResponse,
    responses={200: {"content": {MEDIA_TYPE: {}}}, **describe_errors(NotFoundError)},
)
def get_photo(photo_id: PhotoId, user: CurrentUser, runtime: CurrentRuntime) -> FileResponse:
    path = runtime.adapters.files.get_path(get_photo_key(user.id, photo_id))
    if not path.is_file():
        raise NotFoundError
    headers = {"Cache-Control": "private, max-age=31536000, immutable"}
    return FileResponse(path, media_type=MEDIA_TYPE, headers=headers)
