import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from dev.adapters import ConsoleMailer, ConsolePushSender
from dev.processes import wait_until
from sayso.accounts.locks import lock_user
from sayso.accounts.models import User
from sayso.accounts.tasks import delete_files_of_deleted_accounts
from sayso.adapters.files import get_user_key
from sayso.core.database import Base
from tests.support.populated_account import populate_account, upload_import, upload_photo
from tests.support.responses import call_concurrently, get_error
from tests.support.sharing import list_connections, list_inbox, send_item, set_entry_state
from tests.support.sync_client import SyncClient, build_change


@pytest.fixture
def friend(create_account):
    return create_account(display_name="Priya")


@pytest.fixture
def leaver(create_account, friend, runtime, client, run_jobs):
    runtime.adapters.mailer = ConsoleMailer()
    account = create_account(display_name="Samwise", is_premium=True)
    populate_account(account, friend)
    account.client.post(f"/imports/{upload_import(account)}/start").raise_for_status()
    run_jobs()
    runtime.adapters.push_sender = ConsolePushSender()
    send_item(friend, account)
    client.post("/auth/codes", json={"email": account.email}).raise_for_status()
    return account


def dump_tables(runtime):
    """Return the text of all rows by table, for every table that the database has."""
    with runtime.transaction() as session:
        names = session.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
        return {
            name: "\n".join(session.scalars(text(f'SELECT t::text FROM "{name}" t')))
            for name in names.all()
        }


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


def test_fixture_has_a_row_in_every_table_but_the_catalogs(leaver, runtime):
    empty_tables = [name for name, rows in dump_tables(runtime).items() if not rows]

    assert [name for name in empty_tables if not name.startswith("catalog")] == ["deleted_accounts"]


def test_no_table_mentions_the_user_after_deletion(leaver, runtime):
    leaver.client.delete("/account").raise_for_status()

    traces = (str(leaver.id), leaver.email, "Samwise", "Twisty", "Arrival")
    tables = dump_tables(runtime)
    assert [(name, trace) for name in tables for trace in traces if trace in tables[name]] == []
    assert tables["push_deliveries"] == tables["import_batches"] == ""


def test_every_reference_to_users_follows_a_deletion():
    actions = {
        key.ondelete
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users"
    }

    assert actions == {"CASCADE", "SET NULL"}


def test_deletion_removes_only_the_users_files(leaver, friend, settings):
    friend_photo_id = upload_photo(friend)
    assert len(list_media_files(settings)) == 3

    leaver.client.delete("/account")

    [remaining_path] = list_media_files(settings)
    assert friend_photo_id in remaining_path.name


def test_periodic_job_removes_an_upload_that_raced_with_deletion(account, friend, runtime):
    friend_photo_id = upload_photo(friend)
    account.client.delete("/account")
    asyncio.run(runtime.adapters.files.save(get_user_key(account.id, "late"), b"photo"))

    delete_files_of_deleted_accounts(runtime)

    [remaining_path] = list_media_files(runtime.settings)
    assert friend_photo_id in remaining_path.name


def test_sent_entries_remain_without_a_sender(leaver, friend):
    leaver.client.delete("/account")

    [entry] = list_inbox(friend)
    assert (entry["senderId"], entry["senderName"]) == (None, None)
    assert list_connections(friend) == []


def test_linked_person_keeps_the_name_and_loses_the_link(leaver, friend):
    set_entry_state(friend, list_inbox(friend)[0], "accepted")
    cursor = SyncClient(friend).pull()["cursor"]

    leaver.client.delete("/account")

    [person] = SyncClient(friend).pull(cursor)["people"]
    assert (person["name"], person["connectionUserId"]) == ("Samwise", None)


def test_other_device_is_told_that_the_account_was_deleted(account, create_account):
    other_device = create_account(email=account.email)

    account.client.delete("/account")

    assert get_error(other_device.client.get("/sync/pull")) == (401, "account_deleted")


def test_address_can_start_a_new_account(account, create_account):
    account.client.delete("/account")

    assert create_account(email=account.email).id != account.id


def test_deletion_during_sends_causes_no_server_error(leaver, friend):
    requests = [lambda: send_item(friend, leaver), lambda: send_item(leaver, friend)] * 6
    requests.insert(6, lambda: leaver.client.delete("/account"))

    responses = call_concurrently(lambda request: request(), requests)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert {entry["senderName"] for entry in list_inbox(friend)} == {None}


def count_lock_waits(runtime):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with runtime.transaction() as session:
        return session.scalar(query)


def test_deletion_locks_a_former_connection_in_id_order(create_account, runtime):
    first, second = sorted([create_account(), create_account()], key=lambda account: account.id)
    SyncClient(first).apply(build_change("person", name="Sam", connectionUserId=str(second.id)))

    with ThreadPoolExecutor() as executor, runtime.transaction() as session:
        lock_user(session, first.id)
        executor.submit(second.client.delete, "/account")
        wait_until(lambda: count_lock_waits(runtime))

        assert session.get(User, second.id, with_for_update={"skip_locked": True}) is not None
