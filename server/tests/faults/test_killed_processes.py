"""Each test blocks a write with a lock, so that the process is killed in mid-transaction."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import replace

import httpx
import psutil
import pytest
from sqlalchemy import text

from dev.accounts import create_client
from dev.processes import run_api, run_module, wait_until
from tests.support.populated_account import upload_import
from tests.support.sync_client import SyncClient, build_season

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = CAST(:table_name AS regclass) "
    "AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


@contextmanager
def block_writes(runtime, table_name):
    """Yield a function that waits until another connection is blocked on the table."""
    with runtime.transaction() as session:
        session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        parameters = {"table_name": table_name}
        yield lambda: wait_until(lambda: session.scalar(BLOCKED_QUERY_COUNT, parameters))


def test_push_to_a_killed_api_is_atomic_and_can_be_retried(settings, runtime, account):
    library = SyncClient(account)
    shows = [library.build_item(f"Show {index}", "tv") for index in range(20)]
    changes = [*shows, *(build_season(show["id"], 1) for show in shows)]

    with (
        run_api(settings) as (api_url, api_process),
        create_client(api_url, account.token) as client,
        ThreadPoolExecutor() as executor,
        block_writes(runtime, "seasons") as wait_until_blocked,
    ):
        push = executor.submit(SyncClient(replace(account, client=client)).push, *changes)
        wait_until_blocked()
        api_process.kill()
        with pytest.raises(httpx.TransportError):
            push.result()

    assert library.pull_records("items") == {}
    library.apply(*changes)
    assert len(library.pull_records("items")) == len(library.pull_records("seasons")) == 20


def test_import_of_a_killed_worker_is_finished_by_another(settings, runtime, account):
    rows = "\n".join(f"Title {index},book" for index in range(30))
    import_id = upload_import(account, {"file": ("list.csv", f"title,category\n{rows}")})

    with (
        run_module(settings, ["dev", "worker"]) as worker,
        block_writes(runtime, "items") as wait_until_blocked,
    ):
        account.client.post(f"/imports/{import_id}/start").raise_for_status()
        wait_until_blocked()
        kill_process_tree(worker.pid)

    with run_module(settings, ["dev", "worker"]):
        wait_until(lambda: account.client.get(f"/imports/{import_id}").json()["state"] == "done")

    assert len(SyncClient(account).pull_records("items")) == 30


def kill_process_tree(process_id):
    parent = psutil.Process(process_id)
    for process in [parent, *parent.children(recursive=True)]:
        process.kill()
