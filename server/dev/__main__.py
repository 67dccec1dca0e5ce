"""Development commands: `python -m dev --help`."""

import sys
from pathlib import Path
from typing import Annotated

import psycopg
import typer
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.adapters import build_development_adapters
from dev.databases import connect_to_postgres, create_database, drop_database
from dev.sample_data import load_demo_accounts, load_starter_catalog
from dev.settings import load_development_settings
from sayso.core.processes import run_api_server, run_celery_worker
from sayso.core.runtime import Runtime
from sayso.core.settings import Settings
from sayso.jobs import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database(
    catalog: Annotated[
        list[Path] | None,
        typer.Option(exists=True, help="A JSON Lines file to load after the starter catalog."),
    ] = None,
    demo: Annotated[bool, typer.Option(help="Create demo@sayso.test if it is missing.")] = True,
) -> None:
    """Create and migrate the database, and load the starter catalog and the demo account."""
    settings = load_development_settings()
    _exit_unless_services_answer(settings)
    create_database(settings)
    runtime = Runtime(settings, build_development_adapters(settings))
    load_starter_catalog(runtime, catalog or [])
    if demo:
        load_demo_accounts(runtime)
    runtime.close()


@cli.command("api")
def serve_api(host: str = "127.0.0.1", port: int = 8000, log_requests: bool = False) -> None:
    """Serve the API with the test login and fake adapters."""
    run_api_server("dev.main:app", host=host, port=port, log_requests=log_requests)


@cli.command("worker")
def run_worker() -> None:
    """Run background jobs with fake adapters."""
    settings = load_development_settings()
    celery = create_worker(Runtime(settings, build_development_adapters(settings)))
    run_celery_worker(celery, pool="threads", concurrency=4)


@cli.command("drop")
def drop_development_database() -> None:
    """Drop the database and its Redis keys."""
    settings = load_development_settings()
    _exit_unless_services_answer(settings)
    drop_database(settings)


def _exit_unless_services_answer(settings: Settings) -> None:
    try:
        connect_to_postgres(settings).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        address = make_url(settings.database_url)
        sys.exit(f"Cannot reach PostgreSQL at {address} ({reason}). Start it or set DATABASE_URL.")
    try:
        with Redis.from_url(settings.redis_url, socket_timeout=5) as redis:
            redis.ping()
    except RedisError:
        sys.exit(
            f"Cannot reach Redis at {make_url(settings.redis_url)}. Start it or set REDIS_URL."
        )


cli(prog_name="python -m dev")
