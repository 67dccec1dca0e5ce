"""A lock blocks the write, so that the API is killed in mid-transaction."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import text

from dev.accounts import create_client
from dev.processes import run_api, wait_until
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
