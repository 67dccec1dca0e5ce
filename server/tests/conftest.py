"""Fixtures for a real API on PostgreSQL and Redis. Each test starts with empty tables."""

import shutil
from contextlib import ExitStack, contextmanager
from unittest.mock import patch

import pytest
from hypothesis import settings as hypothesis_settings
from redis import Redis
from sqlalchemy import event

from dev.accounts import create_client, create_signed_in_account
from dev.databases import create_temporary_database
from sayso.adapters.bundle import build_adapters
from sayso.app import create_app
from sayso.core.database import Base
from sayso.core.hints import get_hint_channel
from sayso.core.read_pool import ReadPool
from sayso.jobs import JOBS
from tests.support.api_server import serve_app
from tests.support.sync_client import SyncClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database("sayso_test") as settings:
        yield settings


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, build_adapters(settings))


@pytest.fixture(scope="session")
def api_url(app):
    with serve_app(app) as url:
        yield url


@pytest.fixture
def runtime(app, settings):
    """The API's own Runtime. A test may replace the fields of `runtime.adapters`."""
    runtime = app.state.runtime
    runtime.adapters = build_adapters(settings)
    with runtime.transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    with runtime.celery.connection_for_write() as connection:
        connection.default_channel.queue_purge("celery")
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()
    return runtime


@pytest.fixture
def client(runtime, api_url):
    """An httpx client with no bearer token."""
    with create_client(api_url) as client:
        yield client


@pytest.fixture
def create_account(runtime, api_url):
    """Call with optional `email`, `display_name` and `is_premium`."""
    with ExitStack() as stack:

        def create(**options):
            account = create_signed_in_account(runtime, api_url, **options)
            stack.callback(account.client.close)
            return account

        yield create


@pytest.fixture
def account(create_account):
    """A free account with `id`, `email`, `token` and an authenticated `client`."""
    return create_account()


@pytest.fixture
def device(account):
    """A SyncClient of `account`."""
    return SyncClient(account)


@pytest.fixture
def premium_device(create_account):
    return SyncClient(create_account(is_premium=True))


@pytest.fixture
def run_jobs(runtime):
    """Call to run the jobs queued in Redis, in this process. Returns their names."""
    jobs_by_name = {job.name: job for job in JOBS}

    def run():
        job_names = []
        with runtime.celery.connection_for_read() as connection:
            while message := connection.default_channel.basic_get("celery", no_ack=True):
                _, arguments, _ = message.payload
                job_names.append(message.headers["task"])
                jobs_by_name[job_names[-1]].function(runtime, **arguments)
        return job_names

    return run


@pytest.fixture
def read_hints(settings):
    """Call to get the (user id string, hint type) pairs published since the last call."""
    channel = get_hint_channel(settings)
    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        subscription = redis.pubsub()
        subscription.subscribe(channel)
        subscription.get_message(timeout=30)

        def read():
            hints = []
            subscription.ping()
            while (message := subscription.get_message(timeout=30))["type"] == "message":
                hints += [tuple(line.split()) for line in message["data"].splitlines()]
            return hints

        yield read
        subscription.close()


@pytest.fixture
def record_queries(runtime):
    """Use as `with record_queries() as statements:` to collect the SQL that is executed."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        async def fetch_recorded_rows(statement, parameters):
            statements.append(str(statement))
            return await ReadPool.fetch_rows(runtime.read_pool, statement, parameters)

        event.listen(runtime.engine, "before_cursor_execute", append_statement)
        try:
            with patch.object(runtime.read_pool, "fetch_rows", fetch_recorded_rows):
                yield statements
        finally:
            event.remove(runtime.engine, "before_cursor_execute", append_statement)

    return record
