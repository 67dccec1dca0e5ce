"""Settings with local defaults."""

import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from sayso.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/sayso_dev"
DEVELOPMENT_SECRET_KEY = "development-only-secret-0123456789abcdef"


def load_development_settings(database_name: str | None = None) -> Settings:
    """Read the environment. `database_name` selects another database on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    if database_name is not None:
        url = url.set(database=database_name)
    return Settings(
        database_url=url.render_as_string(hide_password=False),
        secret_key=SecretStr(DEVELOPMENT_SECRET_KEY),
    )
