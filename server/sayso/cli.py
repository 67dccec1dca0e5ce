"""The `sayso` command."""

import json
import sys

import typer
from sqlalchemy.exc import OperationalError

from sayso.app import build_routes
from sayso.catalog.cli import cli as catalog_cli
from sayso.core.migration import migrate_database
from sayso.core.processes import run_api_server, run_celery_worker
from sayso.core.settings import ConfigurationError, load_settings
from sayso.premium.cli import cli as premium_cli

cli = typer.Typer(
    help="Run and maintain a Sayso server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(catalog_cli, name="catalog")
cli.add_typer(premium_cli, name="premium")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API with WORKERS processes."""
    load_settings().require_secret_key()
    run_api_server("sayso.main:app", host=host, port=port, process_count=workers)


@cli.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background jobs, the periodic ones included."""
    from sayso.worker import celery

    run_celery_worker(celery, pool="prefork", concurrency=concurrency)


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(load_settings())
    typer.echo("The database schema is up to date.")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no database and no settings."""
    typer.echo(json.dumps(build_routes().openapi(), indent=2))


def main() -> None:
    try:
        cli()
    except ConfigurationError as error:
        sys.exit(f"Invalid configuration: {error}")
    except OperationalError as error:
        sys.exit(f"PostgreSQL error: {str(error.orig).splitlines()[0]}")
