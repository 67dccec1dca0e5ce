from uuid import uuid4

import pytest

from tests.support.sync_client import build_change, build_season

SAM, PRIYA = str(uuid4()), str(uuid4())
DONE_AT = "2024-03-01T20:00:00.000Z"


def save_show(device, **fields):
    return device.save_item("Dark", "tv", externalId="dark", **fields)


def test_second_save_of_a_catalog_entry_is_merged_into_the_first(device):
    first_id = save_show(device)
    second = device.build_item("Dark", "tv", externalId="dark")

    [result] = device.push(second)

    assert (result["status"], result["survivingId"]) == ("merged", first_id)
    page = device.pull()
    assert [item["id"] for item in page["items"]] == [first_id]
    assert page["deletions"] == [{"entity": "item", "id": second["id"], "survivingId": first_id}]


@pytest.mark.parametrize("external_id", [None, ""])
def test_empty_external_id_is_never_a_key(device, external_id):
    device.save_item(externalId=external_id)
    device.save_item(externalId=external_id)

    assert len(device.pull_records("items")) == 2


def test_same_external_id_in_another_category_is_not_a_duplicate(device):
    device.save_item("Dune", "movie", externalId="1")
    device.save_item("Dune", "book", externalId="1")

    assert len(device.pull_records("items")) == 2


def test_deleted_item_can_be_saved_again(device):
    device.apply(build_change("item", save_show(device), deleted=True))

    second_id = save_show(device)

    assert list(device.pull_records("items")) == [second_id]


def test_restored_item_is_merged_into_one_saved_meanwhile(device):
    first_id = save_show(device, note="Kept")
    device.apply(build_change("item", first_id, deleted=True))
    second_id = save_show(device)

    device.apply(build_change("item", first_id, deleted=False))

    assert {id_: item["note"] for id_, item in device.pull_records("items").items()} == {
        second_id: "Kept"
    }


def test_merge_keeps_both_recommenders(device):
    first_id = save_show(device, recommenderId=SAM, reason="Twisty")

    save_show(device, recommenderId=PRIYA, reason="Moody")

    assert device.pull_item(first_id)["reason"] == "Twisty"
    assert device.pull_recommender_notes() == [(first_id, PRIYA, "Moody")]


def test_merge_does_not_repeat_an_equal_recommendation_or_note(device):
    first_id = save_show(device, recommenderId=SAM, reason="Twisty", note="Subtitles")

    save_show(device, recommenderId=SAM, reason="Twisty", note="Subtitles")

    assert device.pull_item(first_id)["note"] == "Subtitles"
    assert device.pull_recommender_notes() == []


def test_merge_keeps_both_notes(device):
    first_id = save_show(device, note="First")

    save_show(device, note="Second")

    assert device.pull_item(first_id)["note"] == "First\n\nSecond"


def test_merge_keeps_a_note_that_exceeds_the_limit_as_recommender_notes(device):
    first_id = save_show(device, note="a" * 2000)

    save_show(device, note="b" * 1000 + "c" * 1000)

    assert device.pull_item(first_id)["note"] == "a" * 2000
    assert sorted(note[2] for note in device.pull_recommender_notes()) == ["b" * 1000, "c" * 1000]


def test_merge_keeps_the_done_state_with_its_seasons(device):
    first_id = save_show(device)
    device.apply(build_season(first_id, 1))

    save_show(device, status="done", doneAt=DONE_AT, verdict="loved")

    item = device.pull_item(first_id)
    assert (item["status"], item["doneAt"], item["verdict"]) == ("done", DONE_AT, "loved")
    assert device.pull_seasons(first_id) == {1: True}


def test_merge_into_a_finished_show_leaves_a_newer_season_unchecked(device):
    first_id = save_show(device, status="done")
    device.apply(build_season(first_id, 1, done=True))
    second = device.build_item("Dark", "tv", externalId="dark")

    device.apply(second, build_season(second["id"], 1), build_season(second["id"], 2))

    assert device.pull_seasons(first_id) == {1: True, 2: False}


def test_merge_combines_seasons(device):
    first_id = save_show(device)
    device.apply(build_season(first_id, 1, done=True), build_season(first_id, 2))
    second = device.build_item("Dark", "tv", externalId="dark")
    seasons = [build_season(second["id"], number, done=number == 2) for number in (1, 2, 3)]

    device.apply(second, *seasons)

    assert device.pull_seasons(first_id) == {1: True, 2: True, 3: False}
    assert device.pull_seasons(second["id"]) == {}


def test_replayed_duplicate_adds_nothing(device):
    save_show(device, recommenderId=SAM, note="First")
    second = device.build_item("Dark", "tv", externalId="dark", recommenderId=PRIYA, note="Second")
    results = device.push(second)
    cursor = device.pull()["cursor"]

    assert device.push(second) == results
    assert device.pull()["cursor"] == cursor


def test_later_check_off_of_the_duplicate_reaches_the_survivor(device):
    first_id, second_id = save_show(device), save_show(device)

    device.apply(build_change("item", second_id, status="done", doneAt=DONE_AT))

    assert device.pull_item(first_id)["doneAt"] == DONE_AT


def test_later_recommender_of_the_duplicate_becomes_one_note(device):
    first_id, second_id = save_show(device, recommenderId=SAM), save_show(device)

    device.apply(build_change("item", second_id, recommenderId=PRIYA))
    device.apply(build_change("item", second_id, reason="Moody"))

    assert device.pull_item(first_id)["recommenderId"] == SAM
    assert device.pull_recommender_notes() == [(first_id, PRIYA, "Moody")]


def test_later_note_edit_of_the_duplicate_replaces_only_its_own_text(device):
    first_id, second_id = save_show(device, note="First"), save_show(device, note="Second")

    device.apply(build_change("item", second_id, note="Second, edited"))

    assert device.pull_item(first_id)["note"] == "First\n\nSecond, edited"


def test_later_season_edit_of_the_duplicate_reaches_the_survivor(device):
    first_id, second_id = save_show(device), save_show(device)
    season_id = device.apply(build_season(second_id, 1), build_season(second_id, 2))

    device.apply(build_change("season", season_id, done=True))

    assert device.pull_seasons(first_id) == {1: True, 2: False}


def test_later_recommender_note_on_the_duplicate_moves_to_the_survivor(device):
    first_id, second_id = save_show(device), save_show(device)

    device.apply(build_change("recommenderNote", itemId=second_id, personId=SAM))

    assert device.pull_recommender_notes() == [(first_id, SAM, None)]


def test_ranked_list_entries_follow_the_merge(premium_device):
    first_id, other_id = save_show(premium_device), premium_device.save_item()
    second_id = premium_device.save_item("Dark", "tv")
    ranked_ids = [second_id, other_id, first_id]
    list_id = premium_device.apply(build_change("rankedList", name="Best", itemIds=ranked_ids))

    premium_device.apply(build_change("item", second_id, externalId="dark"))

    assert premium_device.pull_records("rankedLists")[list_id]["itemIds"] == [first_id, other_id]


@pytest.mark.parametrize("deleted", [True, False])
def test_deleting_or_restoring_the_duplicate_leaves_only_the_survivor(device, deleted):
    first_id, second_id = save_show(device), save_show(device)

    device.apply(build_change("item", second_id, deleted=deleted))

    assert list(device.pull_records("items")) == [first_id]


def test_edit_follows_a_chain_of_merges(device):
    first_id, second_id = save_show(device), save_show(device)
    last_id = device.save_item("Dark Matter", "tv", externalId="dark-matter")
    device.apply(build_change("item", first_id, externalId="dark-matter"))

    [result] = device.push(build_change("item", second_id, verdict="liked"))

    assert result["survivingId"] == last_id
    assert device.pull_item(last_id)["verdict"] == "liked"
