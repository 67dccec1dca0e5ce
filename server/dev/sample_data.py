"""Fills the development database with the starter catalog and the demo account."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.demo_library import load_demo_library
from dev.settings import SERVER_DIRECTORY
from sayso.accounts.creation import find_or_create_user
from sayso.accounts.models import User
from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.matching import MatchQuery, match_entries
from sayso.core.clock import get_current_time
from sayso.core.runtime import Runtime
from sayso.library.people import find_or_create_linked_person
from sayso.library.types import Category, Verdict
from sayso.library.writer import open_library
from sayso.sharing.connections import create_connection
from sayso.sharing.models import InboxEntry
from sayso.sharing.schemas import Payload, SendRequest
from sayso.sharing.sends import send_item

STARTER_CATALOG_DIRECTORY = SERVER_DIRECTORY / "data" / "starter-catalog"
DEMO_EMAIL = "demo@sayso.test"
# Each can sign in as <name>@sayso.test.
CONNECTION_NAMES = ("Sam", "Priya", "Theo")
# Sender, category, title, message, verdict, hours since it was sent.
INBOX_ROWS: list[tuple[str, Category, str, str | None, Verdict | None, int]] = [
    ("Priya", "movie", "Parasite", "Read nothing about it first. Trust me.", None, 2),
    ("Sam", "book", "Pachinko", "Four generations, and I missed them all after.", None, 20),
    ("Theo", "tv", "The Bear", "You were right about episode seven.", "loved", 50),
    ("Theo", "music", "In Rainbows", None, None, 120),
]
UNREAD_PERIOD = timedelta(days=1)


def load_starter_catalog(runtime: Runtime, extra_paths: list[Path]) -> None:
    load_catalog(runtime, [STARTER_CATALOG_DIRECTORY, *extra_paths])


def load_demo_accounts(runtime: Runtime) -> None:
    """Create the demo account with its library, connections and inbox, unless it exists."""
    with runtime.transaction() as session:
        if session.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
        user = find_or_create_user(session, email=DEMO_EMAIL)
        user.display_name = "Alex"
        user.premium_until = get_current_time() + timedelta(days=365)
        session.flush()
        load_demo_library(session, user.id)
        sender_ids = {name: _add_connection(session, user.id, name) for name in CONNECTION_NAMES}
        _fill_inbox(session, user.id, sender_ids)


def _add_connection(session: Session, user_id: UUID, name: str) -> UUID:
    connected_user = find_or_create_user(session, email=f"{name.lower()}@sayso.test")
    connected_user.display_name = name
    create_connection(session, user_id, connected_user.id)
    with open_library(session, user_id) as library:
        find_or_create_linked_person(library, connected_user.id, name)
    return connected_user.id


def _fill_inbox(session: Session, user_id: UUID, sender_ids: dict[str, UUID]) -> None:
    for sender_name, category, title, message, verdict, age_hours in INBOX_ROWS:
        payload = Payload(category=category, title=title)
        if match := match_entries(session, [MatchQuery(category, title)])[0]:
            payload = Payload(**match.model_dump(), external_id=match.id)
        request = SendRequest(
            id=uuid4(),
            recipient_ids=[user_id],
            kind="thanks" if verdict else "recommendation",
            verdict=verdict,
            payload=payload,
            message=message,
        )
        send_item(session, sender_ids[sender_name], request, with_push=False)
        age = timedelta(hours=age_hours)
        session.execute(
            update(InboxEntry)
            .where(InboxEntry.send_id == request.id)
            .values(
                sent_at=get_current_time() - age, state="unread" if age < UNREAD_PERIOD else "read"
            )
        )
