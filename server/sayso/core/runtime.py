"""The resources of one process, shared by routes, jobs and commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from sayso.adapters.bundle import Adapters, build_adapters
from sayso.core.database import create_database_engine
from sayso.core.hints import HintPublisher, get_pending_hints
from sayso.core.jobs import create_celery, get_pending_jobs, send_jobs
from sayso.core.read_pool import ReadPool
from sayso.core.settings import Settings, load_settings


class Runtime:
    """Connections are opened on first use, so creating a Runtime needs no running service."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings)
        self.read_pool = ReadPool(settings)
        self.celery = create_celery(settings)
        self._hint_publisher = HintPublisher(settings)

    @contextmanager
    def transaction(self) -> Iterator[Session]:
        """Commit on exit, then send the session's hints and jobs. An exception rolls back.

        Open it inside the handler, not in a dependency, and never inside another transaction:
        a request that waits for a thread or a second connection while holding one can exhaust
        the pool.
        """
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        self._hint_publisher.publish(get_pending_hints(session))
        send_jobs(self.celery, get_pending_jobs(session))

    def close(self) -> None:
        self.read_pool.close()
        self.engine.dispose()
        self.celery.close()
        self._hint_publisher.close()


@contextmanager
def open_runtime() -> Iterator[Runtime]:
    """Build a Runtime from the environment, for an operator command."""
    settings = load_settings()
    runtime = Runtime(settings, build_adapters(settings))
    try:
        yield runtime
    finally:
        runtime.close()


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
