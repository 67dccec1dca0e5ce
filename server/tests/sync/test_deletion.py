import pytest

from tests.support.sync_client import build_change, build_season


def test_deletion_reaches_other_devices(device):
    item_id = device.save_item()
    cursor = device.pull()["cursor"]

    device.apply(build_change("item", item_id, deleted=True))

    assert device.pull(cursor)["deletions"] == [
        {"entity": "item", "id": item_id, "survivingId": None}
    ]


def test_deletion_wins_over_a_later_edit(device):
    item_id = device.save_item()
    deletion = build_change("item", item_id, deleted=True)
    device.apply(build_change("item", item_id, note="Before the deletion arrives"))

    device.apply(deletion)
    device.apply(build_change("item", item_id, note="After the deletion arrives"))

    assert device.pull_records("items") == {}


def test_replayed_creation_does_not_restore(device):
    creation = device.build_item()
    device.apply(creation, build_change("item", creation["id"], deleted=True))

    device.apply(creation)

    assert device.pull_records("items") == {}


def test_deleting_an_unknown_record_succeeds(device):
    assert device.push(build_change("item", deleted=True))[0]["status"] == "applied"


def test_restore_keeps_edits_made_while_deleted(device):
    item_id = device.save_item(reason="Original")
    device.apply(build_change("item", item_id, deleted=True))
    device.apply(build_change("item", item_id, note="Concurrent"))

    device.apply(build_change("item", item_id, deleted=False))

    item = device.pull_item(item_id)
    assert (item["reason"], item["note"]) == ("Original", "Concurrent")


def test_replayed_restore_loses_to_a_newer_deletion(device):
    item_id = device.save_item()
    device.apply(build_change("item", item_id, deleted=True))
    restore = build_change("item", item_id, deleted=False)
    device.apply(restore)
    device.apply(build_change("item", item_id, deleted=True))

    device.apply(restore)

    assert device.pull_records("items") == {}


@pytest.fixture
def show_id(device):
    show_id = device.save_item("Dark", "tv")
    device.apply(
        build_season(show_id, 1, done=True),
        build_change("recommenderNote", itemId=show_id, reason="Twisty"),
    )
    return show_id


def test_deleting_an_item_deletes_its_seasons_and_notes(device, show_id):
    device.apply(build_change("item", show_id, deleted=True))

    assert (device.pull_seasons(show_id), device.pull_recommender_notes()) == ({}, [])


def test_season_added_to_a_deleted_item_is_deleted(device, show_id):
    device.apply(build_change("item", show_id, deleted=True))

    device.apply(build_season(show_id, 2))

    assert device.pull_seasons(show_id) == {}


def test_restoring_an_item_restores_its_seasons_and_notes(device, show_id):
    device.apply(build_change("item", show_id, deleted=True))

    device.apply(build_change("item", show_id, deleted=False))

    assert device.pull_seasons(show_id) == {1: True}
    assert device.pull_recommender_notes() == [(show_id, None, "Twisty")]


def test_restoring_an_item_leaves_a_separately_deleted_note_deleted(device, show_id):
    [note_id] = device.pull_records("recommenderNotes")
    device.apply(build_change("item", show_id, deleted=True))
    device.apply(build_change("recommenderNote", note_id, deleted=True))

    device.apply(build_change("item", show_id, deleted=False))

    assert device.pull_recommender_notes() == []


def test_deleting_a_person_keeps_their_items_and_reasons(device):
    person_id = device.apply(build_change("person", name="Sam"))
    item_id = device.save_item(recommenderId=person_id, reason="First")
    device.apply(build_change("recommenderNote", itemId=item_id, personId=person_id, reason="Next"))

    device.apply(build_change("person", person_id, deleted=True))

    item = device.pull_item(item_id)
    assert (item["recommenderId"], item["reason"]) == (None, "First")
    assert device.pull_recommender_notes() == [(item_id, None, "Next")]


def test_reference_to_a_record_that_is_not_pushed_yet_is_kept(device):
    person = build_change("person", name="Sam")

    item_id = device.save_item(recommenderId=person["id"])
    device.apply(person)

    assert device.pull_item(item_id)["recommenderId"] == person["id"]


def test_deleting_a_folder_moves_its_items_to_their_default_folders(premium_device):
    folder_id = premium_device.apply(build_change("folder", name="Holiday"))
    book_id = premium_device.save_item("Circe", "book", folderId=folder_id)

    premium_device.apply(build_change("folder", folder_id, deleted=True))

    assert premium_device.pull_item(book_id)["folderId"] == premium_device.get_folder_id("book")


def test_restoring_a_folder_moves_its_items_back(premium_device):
    folder_id = premium_device.apply(build_change("folder", name="Holiday"))
    item_id = premium_device.save_item(folderId=folder_id)
    premium_device.apply(build_change("folder", folder_id, deleted=True))

    premium_device.apply(build_change("folder", folder_id, deleted=False))

    assert premium_device.pull_item(item_id)["folderId"] == folder_id


@pytest.mark.parametrize("edit", [{"deleted": True}, {"name": "Films"}, {"isDefault": False}])
def test_default_folder_is_immutable(premium_device, edit):
    change = build_change("folder", premium_device.get_folder_id("movie"), **edit)

    assert premium_device.get_rejection_code(change) == "default_folder_immutable"


def test_custom_folder_cannot_claim_to_be_default(premium_device):
    change = build_change("folder", name="Mine", isDefault=True)

    assert premium_device.get_rejection_code(change) == "invalid_change"
