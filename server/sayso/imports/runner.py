"""Runs a job in batches.

A batch commits its records together with the job's counts, and the counts are the index of the
next row. A run that is killed or delivered twice therefore writes every row exactly once.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from sayso.core.clock import get_current_time
from sayso.core.errors import AccountDeletedError
from sayso.core.hints import publish_hint
from sayso.core.runtime import Runtime
from sayso.imports.errors import ImportFileError
from sayso.imports.models import ImportBatch, ImportJob
from sayso.imports.plan import BatchResult, ImportPlan
from sayso.imports.schemas import ImportCorrections
from sayso.imports.undo import list_created_ids
from sayso.imports.uploads import build_plan, get_upload_key, read_upload
from sayso.library.writer import open_library

BATCH_SIZE = 1000
MAX_ATTEMPT_COUNT = 5


def run_import(runtime: Runtime, import_id: str) -> None:
    job = _begin_attempt(runtime, UUID(import_id))
    if job is None:
        return
    try:
        corrections = ImportCorrections.model_validate(job.corrections)
        plan = build_plan(
            runtime, job.owner_id, read_upload(runtime, job), corrections, job.created_at
        )
    except (FileNotFoundError, ImportFileError):
        with runtime.transaction() as session:
            if running_job := _lock_running_job(session, job.id):
                _abort_job(runtime, session, running_job)
        return
    try:
        while _write_next_batch(runtime, job.owner_id, job.id, plan):
            pass
    except AccountDeletedError:
        return
    runtime.adapters.files.delete(get_upload_key(job))


def _lock_running_job(session: Session, job_id: UUID) -> ImportJob | None:
    job = session.get(ImportJob, job_id, with_for_update=True)
    return job if job and job.state == "running" else None


def _begin_attempt(runtime: Runtime, job_id: UUID) -> ImportJob | None:
    """Return the job unless it has ended, or has failed too often to be tried again."""
    with runtime.transaction() as session:
        job = session.get(ImportJob, job_id, with_for_update=True)
        if job is None or job.state == "parsing":
            return None
        if job.state != "running":
            # The previous run was killed between its last commit and this deletion.
            runtime.adapters.files.delete(get_upload_key(job))
            return None
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            _abort_job(runtime, session, job)
            return None
        job.attempt_count += 1
        job.updated_at = get_current_time()
        return job


def _abort_job(runtime: Runtime, session: Session, job: ImportJob) -> None:
    """End the job, counting the rows that it has not reached as failed."""
    job.failed += job.total - job.processed_count
    job.state = "error"
    runtime.adapters.files.delete(get_upload_key(job))
    publish_hint(session, job.owner_id, "import")


def _write_next_batch(runtime: Runtime, owner_id: UUID, job_id: UUID, plan: ImportPlan) -> bool:
    """Write one batch, and return whether rows remain."""
    with runtime.transaction() as session, open_library(session, owner_id) as library:
        job = _lock_running_job(session, job_id)
        if job is None:
            return False
        start_index = job.processed_count
        indexes = range(start_index, min(start_index + BATCH_SIZE, plan.row_count))
        result = plan.write_batch(library, indexes)
        session.add(_build_batch(job, start_index, result, list_created_ids(library)))
        job.added += result.added_count
        job.skipped += result.skipped_count
        job.failed += len(result.failed_rows)
        job.attempt_count = 0
        job.updated_at = get_current_time()
        if indexes.stop == plan.row_count:
            job.state = "done"
        publish_hint(session, owner_id, "import")
        return job.state == "running"


def _build_batch(
    job: ImportJob, start_index: int, result: BatchResult, created_ids: dict[str, list[str]]
) -> ImportBatch:
    return ImportBatch(
        job_id=job.id,
        start_index=start_index,
        created_ids=created_ids,
        failed_rows=[row.model_dump() for row in result.failed_rows],
        adjusted_rows=[row.model_dump() for row in result.adjusted_rows],
        unmatched_item_ids=result.unmatched_item_ids,
        omitted_record_count=result.omitted_record_count,
    )
