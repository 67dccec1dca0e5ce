"""Creates, corrects, starts and describes import jobs."""

from pathlib import PurePosixPath
from urllib.parse import unquote
from uuid import UUID, uuid4

from anyio import from_thread
from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.accounts.locks import lock_user
from sayso.core.clock import get_current_time
from sayso.core.errors import NotFoundError
from sayso.core.jobs import enqueue_job
from sayso.core.runtime import Runtime
from sayso.imports.errors import ImportStateError
from sayso.imports.models import ImportBatch, ImportJob
from sayso.imports.parsing.document import Document
from sayso.imports.plan import ImportPlan
from sayso.imports.schemas import ImportCorrections, ImportDetails, ImportSummary
from sayso.imports.uploads import build_plan, get_upload_key, read_upload

RUN_JOB_NAME = "imports.run"
MAX_PREVIEW_COUNT = 10
MAX_LISTED_JOB_COUNT = 10
MAX_FILE_NAME_LENGTH = 200


def clean_file_name(name: str | None) -> str:
    """Return the end of the base name, where the extension is, in printable characters."""
    # React Native's FormData percent-encodes the name.
    printable = "".join(filter(str.isprintable, unquote(name or "")[-MAX_FILE_NAME_LENGTH:]))
    return PurePosixPath(printable).name


def create_job(
    runtime: Runtime, owner_id: UUID, document: Document, corrections: ImportCorrections
) -> ImportDetails:
    """Parse `document` and store it with its preview. Nothing is stored if it is refused."""
    now = get_current_time()
    plan = build_plan(runtime, owner_id, document, corrections, now)
    job = ImportJob(
        id=uuid4(), owner_id=owner_id, file_name=document.name, created_at=now, updated_at=now
    )
    with runtime.transaction() as session:
        _store_preview(session, job, plan, corrections)
        lock_user(session, owner_id)
        _delete_oldest_previews(runtime, session, owner_id)
        session.add(job)
    # The row is written first, so that clean-up finds every stored file.
    from_thread.run(runtime.adapters.files.save, get_upload_key(job), document.data)
    return ImportDetails.model_validate(job)


def correct_job(
    runtime: Runtime, owner_id: UUID, job_id: UUID, corrections: ImportCorrections
) -> ImportDetails:
    """Apply the fields that are set in `corrections`, and build the preview again."""
    with runtime.transaction() as session:
        job = get_job(session, owner_id, job_id)
    _require_preview_state(job)
    changes = corrections.model_dump(exclude_unset=True)
    merged = ImportCorrections.model_validate(job.corrections | changes)
    try:
        document = read_upload(runtime, job)
    except FileNotFoundError as error:
        raise NotFoundError("The uploaded file has expired.") from error
    plan = build_plan(runtime, owner_id, document, merged, job.created_at)
    with runtime.transaction() as session:
        job = get_job(session, owner_id, job_id, with_lock=True)
        _require_preview_state(job)
        _store_preview(session, job, plan, merged)
    return ImportDetails.model_validate(job)


def start_job(
    runtime: Runtime, owner_id: UUID, job_id: UUID, corrections: ImportCorrections | None
) -> ImportDetails:
    """Queue the job. Starting it again changes nothing, so the request can be retried."""
    if corrections and corrections.model_fields_set:
        with runtime.transaction() as session:
            is_started = get_job(session, owner_id, job_id).state != "parsing"
        if not is_started:
            correct_job(runtime, owner_id, job_id, corrections)
    with runtime.transaction() as session:
        job = get_job(session, owner_id, job_id, with_lock=True)
        if job.state == "parsing":
            job.state = "running"
            job.updated_at = get_current_time()
            enqueue_job(session, RUN_JOB_NAME, import_id=str(job.id))
        return describe_job(session, job)


def get_job(
    session: Session, owner_id: UUID, job_id: UUID, *, with_lock: bool = False
) -> ImportJob:
    job = session.get(ImportJob, job_id, with_for_update=with_lock or None)
    if job is None or job.owner_id != owner_id:
        raise NotFoundError
    return job


def list_started_jobs(session: Session, owner_id: UUID) -> list[ImportJob]:
    query = select(ImportJob).where(ImportJob.owner_id == owner_id, ImportJob.state != "parsing")
    newest_first = query.order_by(ImportJob.created_at.desc()).limit(MAX_LISTED_JOB_COUNT)
    return list(session.scalars(newest_first))


def list_batches(session: Session, job: ImportJob) -> list[ImportBatch]:
    query = select(ImportBatch).where(ImportBatch.job_id == job.id)
    return list(session.scalars(query.order_by(ImportBatch.start_index)))


def describe_job(session: Session, job: ImportJob) -> ImportDetails:
    details = ImportDetails.model_validate(job)
    if job.state in ("done", "error"):
        batches = list_batches(session, job)
        details.summary = ImportSummary.model_validate(
            {
                "failed_rows": [row for batch in batches for row in batch.failed_rows],
                "adjusted_rows": [row for batch in batches for row in batch.adjusted_rows],
                "unmatched_item_ids": [id_ for b in batches for id_ in b.unmatched_item_ids],
                "omitted_record_count": sum(batch.omitted_record_count for batch in batches),
            }
        )
    return details


def delete_job(runtime: Runtime, session: Session, job: ImportJob) -> None:
    runtime.adapters.files.delete(get_upload_key(job))
    session.delete(job)


def _require_preview_state(job: ImportJob) -> None:
    if job.state != "parsing":
        raise ImportStateError("The import has already started.")


def _store_preview(
    session: Session, job: ImportJob, plan: ImportPlan, corrections: ImportCorrections
) -> None:
    job.source = plan.source
    job.total = plan.row_count
    job.corrections = corrections.model_dump(mode="json")
    job.preview = plan.build_preview(session).model_dump(mode="json")


def _delete_oldest_previews(runtime: Runtime, session: Session, owner_id: UUID) -> None:
    """Make room for one more preview, which bounds the storage that one user can take."""
    query = select(ImportJob).where(ImportJob.owner_id == owner_id, ImportJob.state == "parsing")
    oldest = query.order_by(ImportJob.created_at.desc()).offset(MAX_PREVIEW_COUNT - 1)
    for job in session.scalars(oldest.with_for_update()):
        delete_job(runtime, session, job)
