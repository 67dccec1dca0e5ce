"""Runs the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config

from sayso.core.settings import Settings


def build_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "sayso:migrations")
    return config


def migrate_database(settings: Settings) -> None:
    command.upgrade(build_alembic_config(settings), "head")
