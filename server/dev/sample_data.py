"""Fills the development database."""

from pathlib import Path

from sqlalchemy import select

from sayso.accounts.creation import find_or_create_user
from sayso.accounts.models import User
from sayso.core.runtime import Runtime

DEMO_EMAIL = "demo@sayso.test"


def load_catalog(runtime: Runtime, extra_paths: list[Path]) -> None:
    """Load the starter catalog, then `extra_paths`."""


def load_demo_accounts(runtime: Runtime) -> None:
    """Create the demo account, unless it exists."""
    with runtime.transaction() as session:
        if session.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
        user = find_or_create_user(session, email=DEMO_EMAIL)
        user.display_name = "Alex"
