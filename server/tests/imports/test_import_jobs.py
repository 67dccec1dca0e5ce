from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psutil
import pytest
from sqlalchemy import insert, text, update

from dev.processes import run_module, wait_until
from sayso.imports import runner
from sayso.imports.models import ImportedRow, ImportJob
from sayso.imports.parsing.rows import compute_row_key
from sayso.imports.row_plan import RowPlan
from sayso.imports.tasks import delete_expired_imports, resume_stalled_imports
from tests.support.imports import (
    build_numbered_csv,
    get_counts,
    get_job,
    parse_rows,
    pull_library,
    start_import,
    upload_file,
)


def backdate_jobs(runtime, age):
    with runtime.transaction() as session:
        session.execute(
            update(ImportJob).values(
                created_at=ImportJob.created_at - age, updated_at=ImportJob.updated_at - age
            )
        )


def count_blocked_queries(runtime):
    query = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event = 'transactionid'"
    )
    with runtime.transaction() as session:
        return session.scalar(text(query))


def kill_process_tree(process_id):
    process = psutil.Process(process_id)
    for member in [process, *process.children(recursive=True)]:
        member.kill()


def test_killed_worker_ends_with_every_row_exactly_once(runtime, settings, account, run_jobs):
    content = build_numbered_csv(runner.BATCH_SIZE + 10)
    job_id = start_import(account, content)
    last_row_key = compute_row_key(parse_rows(content)[-1])

    # An uncommitted ledger entry for the last row blocks the worker inside its second batch.
    with runtime.engine.connect() as blocker, run_module(settings, ["dev", "worker"]) as worker:
        blocker.execute(
            insert(ImportedRow).values(
                owner_id=account.id, row_key=last_row_key, item_id=account.id
            )
        )
        wait_until(lambda: count_blocked_queries(runtime))
        kill_process_tree(worker.pid)
    assert get_job(account, job_id)["added"] == runner.BATCH_SIZE

    backdate_jobs(runtime, timedelta(minutes=1))
    resume_stalled_imports(runtime)
    run_jobs()

    titles = sorted(item["title"] for item in pull_library(account)["items"])
    assert titles == sorted(content.splitlines()[1:])
    assert get_counts(get_job(account, job_id)) == (len(titles), 0, 0)


def test_concurrent_deliveries_write_every_row_once(runtime, account, monkeypatch):
    monkeypatch.setattr(runner, "BATCH_SIZE", 5)
    job_id = start_import(account, build_numbered_csv(50))

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: runner.run_import(runtime, job_id), range(3)))

    assert get_counts(get_job(account, job_id)) == (50, 0, 0)


def test_each_batch_publishes_a_progress_hint(account, run_jobs, read_hints, monkeypatch):
    monkeypatch.setattr(runner, "BATCH_SIZE", 2)
    start_import(account, build_numbered_csv(5))

    run_jobs()

    assert read_hints().count((str(account.id), "import")) == 3


def test_job_whose_message_was_lost_is_queued_again(runtime, account, run_jobs):
    job_id = start_import(account, "Title\nHeat\n")
    with runtime.celery.connection_for_write() as connection:
        connection.default_channel.queue_purge("celery")
    backdate_jobs(runtime, timedelta(minutes=1))

    resume_stalled_imports(runtime)
    run_jobs()

    assert get_job(account, job_id)["state"] == "done"


def test_job_that_keeps_failing_ends_in_error(runtime, account, monkeypatch):
    def raise_error(*_):
        raise RuntimeError

    monkeypatch.setattr(RowPlan, "write_batch", raise_error)
    job_id = start_import(account, build_numbered_csv(3))
    for _ in range(runner.MAX_ATTEMPT_COUNT):
        with pytest.raises(RuntimeError):
            runner.run_import(runtime, job_id)

    runner.run_import(runtime, job_id)

    job = get_job(account, job_id)
    assert (job["state"], get_counts(job)) == ("error", (0, 0, 3))


def test_abandoned_preview_expires_before_a_finished_job(runtime, account, import_file):
    preview_id = upload_file(account, "Title\nHeat\n").json()["id"]
    finished_id = import_file(account, "Title\nAlien\n")["id"]
    backdate_jobs(runtime, timedelta(days=2))

    delete_expired_imports(runtime)

    assert account.client.get(f"/imports/{preview_id}").status_code == 404
    assert account.client.get(f"/imports/{finished_id}").status_code == 200
