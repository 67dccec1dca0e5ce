import pytest
from sqlalchemy import text

from sayso.library.models import Item
from sayso.library.saving import ItemDraft, save_items
from sayso.library.writer import open_library

ITEM_COUNT = 3000
LOOKUP_COUNT = 5

READ_ROW_COUNT = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'items'"
)


def save_books(runtime, account, count):
    drafts = [ItemDraft("book", f"book {index}") for index in range(count)]
    with runtime.transaction() as session, open_library(session, account.id) as library:
        save_items(library, drafts)
    return drafts


@pytest.fixture
def drafts(runtime, account, create_account):
    """Some items of a library that grew after PostgreSQL gathered its statistics."""
    save_books(runtime, create_account(), 50)
    with runtime.transaction() as session:
        session.execute(text("ANALYZE items"))
    return save_books(runtime, account, ITEM_COUNT)[:LOOKUP_COUNT]


def load_by_id(library, drafts):
    return library.load(Item, [draft.id for draft in drafts]).values()


def find_by_title(library, drafts):
    return library.find_by(Item, Item.normalized_title, [draft.title for draft in drafts])


def update_notes(library, drafts):
    for item in load_by_id(library, drafts):
        library.update(item, note="Edited")
    library.flush()


@pytest.mark.parametrize("operation", [load_by_id, find_by_title, update_notes])
def test_lookup_does_not_read_the_whole_library(runtime, account, drafts, operation):
    with runtime.transaction() as session, open_library(session, account.id) as library:
        initial_row_count = session.scalar(READ_ROW_COUNT)

        operation(library, drafts)

        assert session.scalar(READ_ROW_COUNT) - initial_row_count < ITEM_COUNT


@pytest.mark.parametrize("look_up", [load_by_id, find_by_title])
def test_lookup_omits_another_users_records(runtime, account, create_account, look_up):
    drafts = save_books(runtime, create_account(), 1)

    with runtime.transaction() as session, open_library(session, account.id) as library:
        assert list(look_up(library, drafts)) == []
