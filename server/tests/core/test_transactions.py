from uuid import uuid4

import pytest

from sayso import jobs
from sayso.core.hints import publish_hint
from sayso.core.jobs import Job, enqueue_job


def test_hint_is_published_once_after_commit(runtime, read_hints):
    user_id = uuid4()

    with runtime.transaction() as session:
        publish_hint(session, user_id, "library")
        publish_hint(session, user_id, "library")
        assert read_hints() == []

    assert read_hints() == [(str(user_id), "library")]


def test_rollback_discards_hints_and_jobs(runtime, read_hints, run_jobs):
    with pytest.raises(ZeroDivisionError), runtime.transaction() as session:
        publish_hint(session, uuid4(), "library")
        enqueue_job(session, "test.record", value="a")
        raise ZeroDivisionError

    assert read_hints() == []
    assert run_jobs() == []


@pytest.fixture
def recorded_values():
    values = []
    jobs.JOBS.append(Job("test.record", lambda _runtime, value: values.append(value)))
    yield values
    jobs.JOBS.pop()


def test_job_receives_its_arguments_after_commit(recorded_values, runtime, run_jobs):
    with runtime.transaction() as session:
        enqueue_job(session, "test.record", value="a")

    run_jobs()

    assert recorded_values == ["a"]
