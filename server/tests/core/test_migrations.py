import asyncio
from contextlib import closing

from alembic import command

from dev.databases import create_temporary_database
from sayso.adapters.bundle import build_adapters
from sayso.catalog.search.service import search_entries
from sayso.core.migration import build_alembic_config
from sayso.core.runtime import Runtime
from tests.support.catalog import load_rows


def test_migrations_match_the_models(settings):
    command.check(build_alembic_config(settings))


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database("sayso_test") as settings:
        config = build_alembic_config(settings)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)


def test_places_loaded_at_revision_0005_are_found_after_the_upgrade():
    with (
        create_temporary_database("sayso_test") as settings,
        closing(Runtime(settings, build_adapters(settings))) as runtime,
    ):
        config = build_alembic_config(settings)
        command.downgrade(config, "0005")
        load_rows(runtime, {"category": "place", "title": "Pizzeria Bianco", "popularity": 1})

        command.upgrade(config, "head")

        results = asyncio.run(search_entries(runtime.read_pool, "bianco", "place"))
        assert [result["title"] for result in results] == ["Pizzeria Bianco"]
