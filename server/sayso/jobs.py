"""Registers every feature's background jobs with Celery."""

from celery import Celery
from sqlalchemy.exc import OperationalError

from sayso.accounts import tasks as accounts
from sayso.artwork import tasks as artwork
from sayso.core.clock import get_current_time
from sayso.core.jobs import Job
from sayso.core.runtime import Runtime
from sayso.imports import tasks as imports
from sayso.sharing import tasks as sharing

JOBS = [*accounts.JOBS, *artwork.JOBS, *sharing.JOBS, *imports.JOBS]

MAX_RETRY_COUNT = 8
# Below the broker's visibility timeout, past which a waiting retry would be delivered twice.
MAX_RETRY_DELAY_SECONDS = 60


def create_worker(runtime: Runtime) -> Celery:
    runtime.celery.conf.beat_schedule = {}
    for job in JOBS:
        _register_job(runtime, job)
    return runtime.celery


def _register_job(runtime: Runtime, job: Job) -> None:
    @runtime.celery.task(
        name=job.name,
        shared=False,
        autoretry_for=(OperationalError, *job.retry_on),
        max_retries=MAX_RETRY_COUNT,
        retry_backoff=2,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    )
    def run_job(**arguments: str) -> None:
        job.function(runtime, **arguments)

    if job.interval is not None:
        runtime.celery.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval,
            # Due at once, so that frequent restarts cannot postpone a daily job forever.
            "last_run_at": get_current_time() - job.interval,
            "options": {"expires": job.interval.total_seconds()},
        }
