"""Alembic's entry point."""

from importlib import import_module

from alembic import context
from sqlalchemy import func, select

from sayso.core.database import Base, create_database_engine
from sayso.core.settings import load_settings

MODEL_MODULES = [
    "sayso.core.rate_limits",
    "sayso.accounts.models",
    "sayso.auth.models",
    "sayso.catalog.models",
    "sayso.library.models",
    "sayso.sharing.models",
    "sayso.imports.models",
]
MIGRATION_LOCK_ID = 1

for module_name in MODEL_MODULES:
    import_module(module_name)

engine = create_database_engine(context.config.attributes.get("settings") or load_settings())
with engine.begin() as connection:
    # Serializes machines that start at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
