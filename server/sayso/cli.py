"""The `sayso` command."""

import json
import sys

import typer
from sqlalchemy.exc import OperationalError

from sayso.app import build_routes
from sayso.catalog.cli import cli as catalog_cli
from sayso.core.migration import migrate_database
from sayso.core.settings import ConfigurationError, load_settings

cli = typer.Typer(
    help="Run and maintain a Sayso server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(catalog_cli, name="catalog")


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
