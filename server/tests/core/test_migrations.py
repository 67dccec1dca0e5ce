from alembic import command

from dev.databases import create_temporary_database
from sayso.core.migration import build_alembic_config


def test_migrations_match_the_models(settings):
    command.check(build_alembic_config(settings))


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database("sayso_test") as settings:
        config = build_alembic_config(settings)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
