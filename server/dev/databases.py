"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from redis import Redis

from dev.settings import load_development_settings
from sayso.core.database import CONNECT_TIMEOUT_SECONDS
from sayso.core.migration import migrate_database
from sayso.core.settings import Settings


def connect_to_postgres(settings: Settings) -> psycopg.Connection[TupleRow]:
    """Connect to the server's maintenance database."""
    url = settings.sqlalchemy_url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database(settings: Settings) -> None:
    """Create the database unless it exists, and migrate it."""
    name = str(settings.sqlalchemy_url.database)
    with connect_to_postgres(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    migrate_database(settings)


def drop_database(settings: Settings) -> None:
    """Drop the database and its Redis keys."""
    name = sql.Identifier(str(settings.sqlalchemy_url.database))
    with connect_to_postgres(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(match=f"{settings.redis_namespace}*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[Settings]:
    """Yield settings for a new migrated database, Redis namespace and media directory."""
    with TemporaryDirectory(prefix=f"{name_prefix}_") as media_directory:
        settings = load_development_settings(f"{name_prefix}_{uuid4().hex[:12]}").model_copy(
            update={"media_directory": Path(media_directory), "redis_key_prefix": None}
        )
        try:
            create_database(settings)
            yield settings
        finally:
            drop_database(settings)
