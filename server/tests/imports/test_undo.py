import pytest

from tests.support.imports import get_items_by_title, pull_library
from tests.support.sync_client import SyncClient, build_change, build_season


def undo_import(account, job):
    account.client.post(f"/imports/{job['id']}/undo").raise_for_status()


@pytest.mark.parametrize("fields", [{"note": "See it on film"}, {"status": "done"}])
def test_edited_item_is_kept(account, import_file, fields):
    job = import_file(account, "Title\nHeat\nAlien\n")
    item_id = get_items_by_title(account)["Heat"]["id"]
    SyncClient(account).apply(build_change("item", item_id, **fields))

    undo_import(account, job)

    assert list(get_items_by_title(account)) == ["Heat"]


def test_item_with_only_new_details_is_removed(account, import_file):
    job = import_file(account, "Title\nHeat\n")
    item_id = get_items_by_title(account)["Heat"]["id"]
    SyncClient(account).apply(build_change("item", item_id, year=1995, externalId="heat-1995"))

    undo_import(account, job)

    assert get_items_by_title(account) == {}


def test_show_with_a_checked_season_is_kept(account, import_file):
    job = import_file(account, "Title,Type\nDark,tv\n")
    item_id = get_items_by_title(account)["Dark"]["id"]
    SyncClient(account).apply(build_season(item_id, 1, done=True))

    undo_import(account, job)

    assert list(get_items_by_title(account)) == ["Dark"]


def test_item_that_gained_a_recommender_is_kept_with_all_of_them(account, import_file):
    job = import_file(account, "Title,From\nHeat,Sam\nHeat,Noor\n")
    import_file(account, "Title,From\nHeat,Priya\n")
    library = pull_library(account)

    undo_import(account, job)

    assert pull_library(account) == library


def test_earlier_item_that_merged_into_an_imported_one_is_kept(account, import_file):
    client = SyncClient(account)
    earlier_id = client.save_item("That heist film", note="See it on film")
    job = import_file(account, "Title\nHeat\n")
    imported_id = get_items_by_title(account)["Heat"]["id"]
    client.apply(build_change("item", imported_id, externalId="heat-1995"))
    client.apply(build_change("item", earlier_id, externalId="heat-1995"))

    undo_import(account, job)

    assert [item["note"] for item in pull_library(account)["items"]] == ["See it on film"]


def test_ranked_item_is_kept(subscriber, import_file):
    job = import_file(subscriber, "Title\nHeat\n")
    item_id = get_items_by_title(subscriber)["Heat"]["id"]
    SyncClient(subscriber).apply(build_change("rankedList", name="Best", itemIds=[item_id]))

    undo_import(subscriber, job)

    assert list(get_items_by_title(subscriber)) == ["Heat"]
