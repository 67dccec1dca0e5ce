import pytest

from dev.processes import run_module, wait_until
from sayso import jobs
from sayso.core.clock import get_current_time
from sayso.core.jobs import Job
from sayso.core.rate_limits import RateLimitCounter
from sayso.core.runtime import Runtime


@pytest.fixture
def create_worker(runtime, monkeypatch):
    def create(job):
        monkeypatch.setattr(jobs, "JOBS", [job])
        return jobs.create_worker(Runtime(runtime.settings, runtime.adapters))

    return create


def build_flaky_job(attempts, retry_on):
    def fail_twice(_runtime):
        attempts.append(None)
        if len(attempts) <= 2:
            raise ConnectionError

    return Job("test.flaky", fail_twice, retry_on=retry_on)


@pytest.mark.parametrize(("retry_on", "expected_count"), [((ConnectionError,), 3), ((), 1)])
def test_job_is_retried_only_on_its_declared_errors(create_worker, retry_on, expected_count):
    attempts = []
    celery = create_worker(build_flaky_job(attempts, retry_on))

    celery.tasks["test.flaky"].apply()

    assert len(attempts) == expected_count


def test_every_periodic_job_is_scheduled(runtime):
    celery = jobs.create_worker(Runtime(runtime.settings, runtime.adapters))

    assert set(celery.conf.beat_schedule) == {job.name for job in jobs.JOBS if job.interval}


def test_starting_worker_runs_periodic_jobs_at_once(runtime, settings):
    with runtime.transaction() as session:
        session.add(RateLimitCounter(key_digest=b"key", hit_count=1, expires_at=get_current_time()))

    def is_counter_deleted():
        with runtime.transaction() as session:
            return session.get(RateLimitCounter, b"key") is None

    with run_module(settings, ["dev", "worker"]):
        assert wait_until(is_counter_deleted)
