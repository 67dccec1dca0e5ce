from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, update

from sayso.accounts.models import User
from sayso.library.models import Item
from sayso.sync.pull import read_page
from sayso.sync.schemas import MAX_CHANGE_COUNT, PullResponse
from tests.support.sync_client import SyncClient, build_change, build_season


def test_new_account_has_six_default_folders(device):
    folders = sorted(device.pull()["folders"], key=lambda folder: folder["sortIndex"])

    categories = ["movie", "tv", "book", "music", "podcast", "place"]
    assert [(folder["id"], folder["category"], folder["isDefault"]) for folder in folders] == [
        (device.get_folder_id(category), category, True) for category in categories
    ]


def test_pull_returns_only_records_written_after_the_cursor(device):
    device.save_item("Earlier")
    cursor = device.pull()["cursor"]
    device.save_item("Later")

    assert [item["title"] for item in device.pull(cursor)["items"]] == ["Later"]


def test_pull_without_changes_only_authenticates(device, record_queries):
    cursor = device.pull()["cursor"]

    with record_queries() as statements:
        page = device.pull(cursor)

    assert len(statements) == 1
    assert (page["cursor"], page["hasMore"]) == (cursor, False)


def test_pages_deliver_each_record_once(device):
    cursor = device.pull()["cursor"]
    changes = []
    for index in range(600):
        changes += [device.build_item(f"Item {index}"), build_change("person", name=f"P{index}")]
    for offset in range(0, len(changes), MAX_CHANGE_COUNT):
        device.apply(*changes[offset : offset + MAX_CHANGE_COUNT])

    pages = [page["items"] + page["people"] for page in device.pull_pages(cursor)]

    assert [len(page) for page in pages] == [1000, 200]
    assert {record["id"] for page in pages for record in page} == {c["id"] for c in changes}


def test_page_matches_the_published_schema(premium_device):
    item_id = premium_device.save_item("Dark", "tv")
    premium_device.apply(
        build_season(item_id, 1),
        build_change("recommenderNote", itemId=item_id),
        build_change("person", name="Sam"),
        build_change("person", name="Deleted", deleted=True),
        build_change("goal", target=2, deadline="2030-06-30"),
        build_change("rankedList", name="Best", itemIds=[item_id]),
    )

    page = premium_device.pull()

    expected_page = PullResponse.model_validate(page, by_name=False).model_dump()
    collections = [key for key, value in expected_page.items() if isinstance(value, list)]
    assert page.keys() == expected_page.keys()
    assert [page[key][0].keys() for key in collections] == [
        expected_page[key][0].keys() for key in collections
    ]


def test_write_after_authentication_sets_has_more(runtime, device):
    item_id = device.save_item()
    authenticated_version = int(device.pull()["cursor"])
    device.apply(build_change("item", item_id, note="Concurrent"))

    with runtime.transaction() as session:
        page = read_page(session, device.account.id, 0, authenticated_version)

    assert PullResponse.model_validate_json(page).has_more


@pytest.fixture
def cursor_before_restore(device, runtime):
    """A cursor that is ahead of the database, which lost an item in a restore from a backup."""
    backup_version = int(device.pull()["cursor"])
    device.save_item("Lost")
    cursor = device.pull()["cursor"]
    with runtime.transaction() as session:
        session.execute(delete(Item))
        session.execute(update(User).values(library_version=backup_version))
    return cursor


def test_restored_database_does_not_overwrite_a_devices_newer_records(
    device, cursor_before_restore
):
    assert device.pull(cursor_before_restore)["folders"] == []


def test_restored_database_delivers_every_later_write(device, cursor_before_restore):
    device.save_item("First")
    device.save_item("Second")

    items = device.pull(cursor_before_restore)["items"]

    assert {item["title"] for item in items} == {"First", "Second"}


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19])
def test_malformed_cursor_is_refused(account, cursor):
    assert account.client.get("/sync/pull", params={"since": cursor}).status_code == 422


def test_pull_omits_other_accounts_records(device, create_account):
    device.save_item()

    assert SyncClient(create_account()).pull()["items"] == []


def test_four_writers_and_a_polling_reader_lose_no_row(device, create_account):
    writers = [SyncClient(create_account(email=device.account.email)) for _ in range(4)]

    def write_items(writer):
        item_ids = [writer.save_item() for _ in range(25)]
        for item_id in item_ids:
            writer.apply(build_change("item", item_id, note="Edited"))
        return item_ids

    notes, cursor, is_writing = {}, None, True
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_items, writer) for writer in writers]
        while is_writing:
            is_writing = not all(future.done() for future in futures)
            for page in device.pull_pages(cursor):
                notes.update((item["id"], item["note"]) for item in page["items"])
                cursor = page["cursor"]

    assert notes == {item_id: "Edited" for future in futures for item_id in future.result()}
