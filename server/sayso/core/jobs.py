"""Background jobs: how a feature declares one, and how it is queued."""

import logging
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from sayso.core.settings import Settings

logger = logging.getLogger(__name__)

JobCall = tuple[str, dict[str, str]]

BROKER_TIMEOUT_SECONDS = 2
# How long a job that a killed worker had reserved waits before another worker receives it.
VISIBILITY_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Job:
    """A function that the worker calls as `function(runtime, **arguments)`.

    It must be idempotent, because a job is delivered again when its worker dies. It is retried
    with backoff on a database outage and on `retry_on`. With `interval` it also runs periodically.
    """

    name: str
    function: Callable[..., None]
    interval: timedelta | None = None
    retry_on: tuple[type[Exception], ...] = ()


def enqueue_job(session: Session, job_name: str, **arguments: str) -> None:
    """Queue the job once `session` commits.

    While Redis is down the call is dropped, so work that must happen also needs a row in the
    database and a periodic job that finds it.
    """
    get_pending_jobs(session).append((job_name, arguments))


def get_pending_jobs(session: Session) -> list[JobCall]:
    jobs: list[JobCall] = session.info.setdefault("jobs", [])
    return jobs


def create_celery(settings: Settings) -> Celery:
    celery = Celery("sayso", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_namespace,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery


def send_jobs(celery: Celery, jobs: Iterable[JobCall]) -> None:
    try:
        for job_name, arguments in jobs:
            celery.send_task(job_name, kwargs=arguments)
    except (OperationalError, RedisError) as error:
        logger.warning("Could not queue jobs after %s", type(error).__name__)
