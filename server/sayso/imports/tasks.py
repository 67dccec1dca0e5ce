from datetime import timedelta

from sqlalchemy import select, update

from sayso.core.clock import get_current_time
from sayso.core.jobs import Job, enqueue_job
from sayso.core.runtime import Runtime
from sayso.imports.models import ImportJob
from sayso.imports.runner import run_import
from sayso.imports.service import RUN_JOB_NAME, delete_job

STALL_TIMEOUT = timedelta(seconds=15)
PREVIEW_RETENTION_PERIOD = timedelta(days=1)
# Also the period during which an import can be undone.
JOB_RETENTION_PERIOD = timedelta(days=30)


def resume_stalled_imports(runtime: Runtime) -> None:
    """Queue the jobs whose worker died or whose message was lost."""
    now = get_current_time()
    statement = (
        update(ImportJob)
        .where(ImportJob.state == "running", ImportJob.updated_at < now - STALL_TIMEOUT)
        .values(updated_at=now)
        .returning(ImportJob.id)
    )
    with runtime.transaction() as session:
        for job_id in session.scalars(statement):
            enqueue_job(session, RUN_JOB_NAME, import_id=str(job_id))


def delete_expired_imports(runtime: Runtime) -> None:
    now = get_current_time()
    is_abandoned = (ImportJob.state == "parsing") & (
        ImportJob.created_at < now - PREVIEW_RETENTION_PERIOD
    )
    query = select(ImportJob).where(
        is_abandoned | (ImportJob.updated_at < now - JOB_RETENTION_PERIOD)
    )
    with runtime.transaction() as session:
        for job in session.scalars(query.with_for_update(skip_locked=True)):
            delete_job(runtime, session, job)


JOBS = [
    Job(RUN_JOB_NAME, run_import),
    Job("imports.resume_stalled", resume_stalled_imports, interval=STALL_TIMEOUT),
    Job("imports.delete_expired", delete_expired_imports, interval=timedelta(hours=1)),
]
