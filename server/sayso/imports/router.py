from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, Request, UploadFile
from starlette.datastructures import UploadFile as FormFile

from sayso.auth.dependencies import CurrentUser
from sayso.core.errors import (
    BodyTooLargeError,
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    StorageFullError,
    describe_errors,
)
from sayso.core.rate_limits import RateLimit, enforce_rate_limit
from sayso.core.runtime import CurrentRuntime
from sayso.imports import service
from sayso.imports.errors import ImportFileError, ImportStateError
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.types import Source
from sayso.imports.schemas import ImportCorrections, ImportDetails, ImportList, ImportStatus
from sayso.imports.undo import undo_job
from sayso.library.types import Category

PARSE_RATE_LIMIT = RateLimit("import_parse", max_hits=600, window=timedelta(hours=1))

router = APIRouter(prefix="/imports", tags=["imports"])

ImportId = Annotated[UUID, Path(alias="importId")]

_PARSE_ERRORS = (*ImportFileError.__subclasses__(), BodyTooLargeError, RateLimitedError)
_BACKUP_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}


async def receive_backup(_: CurrentUser, request: Request) -> Document:
    """Read the form after authentication. FastAPI would spool a declared one before that."""
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, FormFile):
            raise InvalidRequestError("body.file: a file is required")
        return Document(service.clean_file_name(file.filename), await file.read())


@router.post("", responses=describe_errors(*_PARSE_ERRORS, StorageFullError))
def create_import(
    file: UploadFile,
    user: CurrentUser,
    runtime: CurrentRuntime,
    source: Annotated[Source | None, Form()] = None,
    default_category: Annotated[Category | None, Form(alias="defaultCategory")] = None,
) -> ImportDetails:
    """Upload a file of up to 5 MB and get its preview. The library does not change yet."""
    enforce_rate_limit(runtime, PARSE_RATE_LIMIT, user.id)
    document = Document(service.clean_file_name(file.filename), file.file.read())
    corrections = ImportCorrections(source=source, default_category=default_category)
    return service.create_job(runtime, user.id, document, corrections)


@router.post(
    "/backup",
    responses=describe_errors(*_PARSE_ERRORS, StorageFullError),
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _BACKUP_FORM_SCHEMA}},
        }
    },
)
def create_backup_import(
    document: Annotated[Document, Depends(receive_backup)],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> ImportDetails:
    """Like `POST /imports`, but accepts a Sayso export of up to 64 MB."""
    enforce_rate_limit(runtime, PARSE_RATE_LIMIT, user.id)
    return service.create_job(runtime, user.id, document, ImportCorrections())


@router.get("")
def list_imports(user: CurrentUser, runtime: CurrentRuntime) -> ImportList:
    """List the most recent imports that were started, newest first."""
    with runtime.transaction() as session:
        jobs = service.list_started_jobs(session, user.id)
    return ImportList(imports=[ImportStatus.model_validate(job) for job in jobs])


@router.get("/{importId}", responses=describe_errors(NotFoundError))
def get_import(import_id: ImportId, user: CurrentUser, runtime: CurrentRuntime) -> ImportDetails:
    with runtime.transaction() as session:
        return service.describe_job(session, service.get_job(session, user.id, import_id))


@router.patch(
    "/{importId}", responses=describe_errors(*_PARSE_ERRORS, NotFoundError, ImportStateError)
)
def correct_import(
    import_id: ImportId, body: ImportCorrections, user: CurrentUser, runtime: CurrentRuntime
) -> ImportDetails:
    """Change the preview. Omitted fields keep their values; `mapping` is replaced as a whole."""
    enforce_rate_limit(runtime, PARSE_RATE_LIMIT, user.id)
    return service.correct_job(runtime, user.id, import_id, body)


@router.post(
    "/{importId}/start", responses=describe_errors(*_PARSE_ERRORS, NotFoundError, ImportStateError)
)
def start_import(
    import_id: ImportId,
    user: CurrentUser,
    runtime: CurrentRuntime,
    body: ImportCorrections | None = None,
) -> ImportDetails:
    enforce_rate_limit(runtime, PARSE_RATE_LIMIT, user.id)
    return service.start_job(runtime, user.id, import_id, body)


@router.post("/{importId}/undo", responses=describe_errors(NotFoundError, ImportStateError))
def undo_import(import_id: ImportId, user: CurrentUser, runtime: CurrentRuntime) -> ImportDetails:
    with runtime.transaction() as session:
        return service.describe_job(session, undo_job(session, user.id, import_id))
