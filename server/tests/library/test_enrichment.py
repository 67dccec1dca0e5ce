import pytest

from sayso.library.refresh import refresh_libraries
from tests.support.catalog import load_rows
from tests.support.sync_client import build_change

DONE_AT = "2024-03-01T20:00:00.000Z"
BOOK = {
    "category": "book",
    "title": "Test Book",
    "year": 2001,
    "creator": "Ada Author",
    "description": "From the catalog.",
    "rating": 7.5,
    "ratingSource": "Test",
}
SHOW = {"category": "tv", "title": "Test Show", "year": 2020, "seasonCount": 2}


def save_typed(device, entry, **fields):
    return device.save_item(entry["title"], entry["category"], needsEnrichment=True, **fields)


def reload_rows(runtime, *rows):
    load_rows(runtime, *rows)
    refresh_libraries(runtime)


def test_typed_item_gains_its_details_in_the_push(device, runtime):
    load_rows(runtime, BOOK)

    item = device.pull_item(save_typed(device, BOOK))

    assert item.items() >= BOOK.items()
    assert (item["needsEnrichment"], item["externalSource"]) == (False, "catalog")


def test_item_without_the_flag_stays_as_typed(device, runtime):
    load_rows(runtime, BOOK)

    assert device.pull_item(device.save_item("Test Book", "book"))["externalId"] is None


def test_ambiguous_title_stays_unmatched(device, runtime):
    load_rows(runtime, BOOK, {**BOOK, "year": 1950, "creator": "Other Writer"})

    item = device.pull_item(save_typed(device, BOOK))

    assert (item["externalId"], item["needsEnrichment"]) == (None, True)


def test_conflicting_creator_stays_unmatched(device, runtime):
    load_rows(runtime, BOOK)

    assert device.pull_item(save_typed(device, BOOK, creator="Other Writer"))["externalId"] is None


def test_correcting_the_title_matches_again(device, runtime):
    load_rows(runtime, BOOK)
    item_id = save_typed(device, {**BOOK, "title": "Tset Book"})

    device.apply(build_change("item", item_id, title="Test Book"))

    assert device.pull_item(item_id)["year"] == 2001


def test_typed_value_is_not_overwritten(device, runtime):
    load_rows(runtime, BOOK)

    item = device.pull_item(save_typed(device, BOOK, description="Mine"))

    assert (item["description"], item["year"]) == ("Mine", 2001)


def test_edit_made_before_the_enrichment_arrived_wins(device, runtime):
    load_rows(runtime, BOOK)
    item_id = save_typed(device, BOOK)

    device.apply(build_change("item", item_id, description="Mine"))

    assert device.pull_item(item_id)["description"] == "Mine"


def test_replayed_creation_does_not_undo_the_enrichment(device, runtime):
    load_rows(runtime, BOOK)
    creation = device.build_item(
        "Test Book", "book", needsEnrichment=True, externalId=None, year=None
    )
    device.apply(creation)
    cursor = device.pull()["cursor"]

    device.apply(creation)

    assert device.pull()["cursor"] == cursor
    assert device.pull_item(creation["id"])["year"] == 2001


def test_match_that_reveals_a_duplicate_merges_the_two(device, runtime):
    load_rows(runtime, BOOK)
    first_id = save_typed(device, BOOK, note="First")

    save_typed(device, {**BOOK, "title": "test book"}, note="Second")

    notes = {id_: item["note"] for id_, item in device.pull_records("items").items()}
    assert notes == {first_id: "First\n\nSecond"}


def test_typed_show_gains_its_seasons(device, runtime):
    load_rows(runtime, SHOW)

    assert device.pull_seasons(save_typed(device, SHOW)) == {1: False, 2: False}


@pytest.mark.parametrize(("status", "new_status"), [("todo", "done"), ("done", "todo")])
def test_status_edit_extends_to_seasons_that_the_device_had_not_pulled(
    device, runtime, status, new_status
):
    load_rows(runtime, SHOW)
    item_id = save_typed(device, SHOW, status=status)

    device.apply(build_change("item", item_id, status=new_status))

    assert device.pull_seasons(item_id) == dict.fromkeys([1, 2], new_status == "done")


def test_refresh_matches_an_item_that_was_unknown(device, runtime):
    item_id = save_typed(device, BOOK)
    cursor = device.pull()["cursor"]

    reload_rows(runtime, BOOK)

    assert [(item["id"], item["year"]) for item in device.pull(cursor)["items"]] == [
        (item_id, 2001)
    ]


def test_refresh_adds_new_details(device, runtime):
    load_rows(runtime, SHOW)
    item_id = save_typed(device, SHOW)

    reload_rows(runtime, {**SHOW, "description": "New"})

    assert device.pull_item(item_id)["description"] == "New"


@pytest.mark.parametrize(
    ("field", "old_value", "new_value"),
    [("rating", 7.5, 8.1), ("trailerUrl", "https://example.com/old", "https://example.com/new")],
)
def test_refresh_updates_a_detail_that_users_cannot_edit(
    device, runtime, field, old_value, new_value
):
    load_rows(runtime, {**BOOK, field: old_value})
    item_id = save_typed(device, BOOK)

    reload_rows(runtime, {**BOOK, field: new_value})

    assert device.pull_item(item_id)[field] == new_value


def test_refresh_leaves_a_cleared_field_empty(device, runtime):
    load_rows(runtime, BOOK)
    item_id = save_typed(device, BOOK)
    device.apply(build_change("item", item_id, creator=None))

    reload_rows(runtime, BOOK)

    assert device.pull_item(item_id)["creator"] is None


def test_refresh_does_not_repeat_a_removed_match(device, runtime):
    load_rows(runtime, BOOK)
    item_id = save_typed(device, BOOK)
    device.apply(build_change("item", item_id, externalId=None, needsEnrichment=False))

    reload_rows(runtime, BOOK)

    assert device.pull_item(item_id)["externalId"] is None


def test_refresh_adds_a_new_season_to_a_show_in_progress(device, runtime):
    load_rows(runtime, SHOW)
    item_id = save_typed(device, SHOW)
    season_ids = {s["number"]: id_ for id_, s in device.pull_records("seasons").items()}
    device.apply(build_change("season", season_ids[1], done=True))

    reload_rows(runtime, {**SHOW, "seasonCount": 3})

    assert device.pull_seasons(item_id) == {1: True, 2: False, 3: False}


def test_typed_show_that_is_finished_gains_checked_seasons(device, runtime):
    load_rows(runtime, SHOW)

    assert device.pull_seasons(save_typed(device, SHOW, status="done")) == {1: True, 2: True}


@pytest.fixture
def renewed_show_id(device, runtime):
    """A finished show to which a refresh added a third season."""
    load_rows(runtime, SHOW)
    item_id = save_typed(device, SHOW, status="done", doneAt=DONE_AT)
    reload_rows(runtime, {**SHOW, "seasonCount": 3})
    return item_id


def test_refresh_keeps_a_finished_show_finished(device, renewed_show_id):
    assert device.pull_item(renewed_show_id)["doneAt"] == DONE_AT


def test_new_season_of_a_finished_show_is_unchecked(device, renewed_show_id):
    assert device.pull_seasons(renewed_show_id) == {1: True, 2: True, 3: False}


def test_new_season_of_a_finished_show_is_marked_as_added_later(device, renewed_show_id):
    seasons = device.pull_records("seasons").values()

    assert [season["number"] for season in seasons if season["addedAfterFinish"]] == [3]


def test_offline_check_off_leaves_a_season_released_meanwhile_unchecked(device, runtime):
    load_rows(runtime, SHOW)
    item_id = save_typed(device, SHOW)
    checks = [build_change("season", id_, done=True) for id_ in device.pull_records("seasons")]
    reload_rows(runtime, {**SHOW, "seasonCount": 3})

    device.apply(build_change("item", item_id, status="done"), *checks)

    assert device.pull_seasons(item_id) == {1: True, 2: True, 3: False}


def test_refresh_does_not_recreate_a_deleted_season(device, runtime):
    load_rows(runtime, {**SHOW, "seasonCount": 1})
    item_id = save_typed(device, SHOW)
    [season_id] = device.pull_records("seasons")
    device.apply(build_change("season", season_id, deleted=True))

    reload_rows(runtime, {**SHOW, "seasonCount": 1})

    assert device.pull_seasons(item_id) == {}


def test_refresh_without_new_details_writes_nothing(device, runtime):
    load_rows(runtime, BOOK, SHOW)
    save_typed(device, BOOK)
    save_typed(device, SHOW)
    cursor = device.pull()["cursor"]

    reload_rows(runtime, BOOK, SHOW)

    assert device.pull()["cursor"] == cursor
