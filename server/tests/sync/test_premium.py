from datetime import UTC, datetime
from uuid import uuid4

import pytest

from sayso.accounts.models import User
from tests.support.sync_client import build_change

COLLECTIONS = {"item": "items", "folder": "folders", "goal": "goals", "rankedList": "rankedLists"}
NEW_FIELDS = {
    "item": {"category": "place", "title": "Ramiro", "folderId": str(uuid4())},
    "folder": {"name": "Holiday"},
    "goal": {"category": "book", "target": 2, "deadline": "2030-06-30"},
    "rankedList": {"name": "Best", "itemIds": [str(uuid4()), str(uuid4())]},
}
EDITED_FIELDS = {
    "item": {"note": "Book ahead"},
    "folder": {"name": "Trip"},
    "goal": {"target": 3},
    "rankedList": {"itemIds": NEW_FIELDS["rankedList"]["itemIds"][::-1]},
}

for_each_premium_entity = pytest.mark.parametrize("entity", COLLECTIONS)


@pytest.fixture
def expire_premium(runtime, premium_device):
    def expire():
        with runtime.transaction() as session:
            user = session.get(User, premium_device.account.id)
            user.premium_until = datetime(2020, 1, 1, tzinfo=UTC)

    return expire


@pytest.fixture
def lapsed_creation(premium_device, expire_premium, entity):
    """The change that created a premium record before the subscription lapsed."""
    change = build_change(entity, **NEW_FIELDS[entity])
    premium_device.apply(change)
    expire_premium()
    return change


@for_each_premium_entity
def test_free_account_cannot_create_a_premium_record(device, entity):
    change = build_change(entity, **NEW_FIELDS[entity])

    assert device.get_rejection_code(change) == "premium_required"
    assert change["id"] not in device.pull_records(COLLECTIONS[entity])


def test_free_account_cannot_turn_an_item_into_a_place(device):
    change = build_change("item", device.save_item(), category="place")

    assert device.get_rejection_code(change) == "premium_required"


def test_free_account_cannot_create_a_place_as_a_tombstone(device):
    change = build_change("item", deleted=True, **NEW_FIELDS["item"])

    assert device.get_rejection_code(change) == "premium_required"


def test_free_account_cannot_reorder_folders(device):
    change = build_change("folder", device.get_folder_id("movie"), sortIndex=9)

    assert device.get_rejection_code(change) == "premium_required"


@for_each_premium_entity
def test_premium_account_can_edit_a_premium_record(premium_device, entity):
    record_id = premium_device.apply(build_change(entity, **NEW_FIELDS[entity]))

    premium_device.apply(build_change(entity, record_id, **EDITED_FIELDS[entity]))

    record = premium_device.pull_records(COLLECTIONS[entity])[record_id]
    assert record.items() >= EDITED_FIELDS[entity].items()


@for_each_premium_entity
def test_lapsed_record_is_readable(premium_device, lapsed_creation, entity):
    record = premium_device.pull_records(COLLECTIONS[entity])[lapsed_creation["id"]]

    assert record.items() >= NEW_FIELDS[entity].items()


@for_each_premium_entity
def test_lapsed_record_is_not_editable(premium_device, lapsed_creation, entity):
    change = build_change(entity, lapsed_creation["id"], **EDITED_FIELDS[entity])

    assert premium_device.get_rejection_code(change) == "premium_required"


@for_each_premium_entity
def test_lapsed_record_is_deletable(premium_device, lapsed_creation, entity):
    premium_device.apply(build_change(entity, lapsed_creation["id"], deleted=True))

    assert lapsed_creation["id"] not in premium_device.pull_records(COLLECTIONS[entity])


@for_each_premium_entity
def test_deletion_of_a_lapsed_record_can_be_undone(premium_device, lapsed_creation, entity):
    premium_device.apply(build_change(entity, lapsed_creation["id"], deleted=True))

    premium_device.apply(build_change(entity, lapsed_creation["id"], deleted=False))

    assert lapsed_creation["id"] in premium_device.pull_records(COLLECTIONS[entity])


@for_each_premium_entity
def test_replay_after_a_lapse_is_still_applied(premium_device, lapsed_creation):
    assert premium_device.push(lapsed_creation)[0]["status"] == "applied"


@pytest.mark.parametrize("entity", ["item"])
def test_lapsed_place_cannot_gain_a_recommender_note(premium_device, lapsed_creation):
    change = build_change("recommenderNote", itemId=lapsed_creation["id"], reason="Prawns")

    assert premium_device.get_rejection_code(change) == "premium_required"


@pytest.mark.parametrize("entity", ["item"])
def test_lapsed_place_can_move_to_its_default_folder(premium_device, lapsed_creation):
    folder_id = premium_device.get_folder_id("place")

    premium_device.apply(build_change("item", lapsed_creation["id"], folderId=folder_id))

    assert premium_device.pull_item(lapsed_creation["id"])["folderId"] == folder_id


@pytest.mark.parametrize("entity", ["rankedList"])
def test_lapsed_ranked_list_can_drop_an_entry(premium_device, lapsed_creation):
    item_ids = NEW_FIELDS["rankedList"]["itemIds"][1:]

    [result] = premium_device.push(
        build_change("rankedList", lapsed_creation["id"], itemIds=item_ids)
    )

    assert result["status"] == "applied"


def test_movie_in_a_custom_folder_stays_editable_after_a_lapse(premium_device, expire_premium):
    folder_id = premium_device.apply(build_change("folder", name="Holiday"))
    item_id = premium_device.save_item(folderId=folder_id)
    expire_premium()

    premium_device.apply(build_change("item", item_id, note="Edited"))

    item = premium_device.pull_item(item_id)
    assert (item["note"], item["folderId"]) == ("Edited", folder_id)


@pytest.mark.parametrize("entity", ["folder"])
def test_item_cannot_move_into_a_lapsed_folder(premium_device, lapsed_creation):
    change = build_change("item", premium_device.save_item(), folderId=lapsed_creation["id"])

    assert premium_device.get_rejection_code(change) == "premium_required"


@pytest.mark.parametrize("entity", ["folder"])
def test_item_cannot_be_created_in_a_lapsed_folder(premium_device, lapsed_creation):
    change = premium_device.build_item(folderId=lapsed_creation["id"])

    assert premium_device.get_rejection_code(change) == "premium_required"


@pytest.mark.parametrize("entity", ["folder"])
def test_item_can_move_back_when_a_lapsed_folder_is_restored(premium_device, lapsed_creation):
    folder_id, item_id = lapsed_creation["id"], premium_device.save_item()
    premium_device.apply(build_change("folder", folder_id, deleted=True))

    premium_device.apply(
        build_change("folder", folder_id, deleted=False),
        build_change("item", item_id, folderId=folder_id),
    )

    assert premium_device.pull_item(item_id)["folderId"] == folder_id
