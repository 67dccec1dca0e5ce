import json
from uuid import UUID, uuid4

import pytest

from sayso.library.ids import derive_default_folder_id, derive_season_id
from tests.support.imports import get_counts, get_items_by_title, pull_library, upload_file

CREATED_AT = "2024-05-01T08:00:00.000Z"


def build_record(**fields):
    return {"id": str(uuid4()), **fields}


def build_item(title, **fields):
    defaults = {"category": "movie", "folderId": str(uuid4()), "createdAt": CREATED_AT}
    return build_record(title=title, **(defaults | fields))


def serialize_backup(**collections):
    names = ("items", "seasons", "recommenderNotes", "people", "folders", "goals", "rankedLists")
    return json.dumps({"format": "sayso", "version": 1, **dict.fromkeys(names, ()), **collections})


def get_comparable_library(account):
    """Return the library without the values that differ between accounts."""
    library = pull_library(account)
    default_names = {f["id"]: f["category"] for f in library["folders"] if f["isDefault"]}
    for records in library.values():
        for record in records:
            del record["updatedAt"]
            for field in record.keys() & {"id", "folderId"}:
                record[field] = default_names.get(record[field], record[field])
        records.sort(key=lambda record: record["id"])
    return library


@pytest.fixture
def collections():
    sam = build_record(name="Sam", createdAt=CREATED_AT)
    priya = build_record(name="Priya", createdAt=CREATED_AT)
    folder = build_record(name="Date night", sortIndex=7)
    heat = build_item(
        "Heat",
        folderId=folder["id"],
        recommenderId=sam["id"],
        reason="The diner",
        note="Long",
        status="done",
        doneAt=CREATED_AT,
        verdict="loved",
        verdictAsked=True,
        rating=0,
        link="https://example.com/heat",
    )
    dark = build_item("Dark", category="tv", externalSource="catalog", externalId=str(uuid4()))
    season_id = str(derive_season_id(UUID(dark["id"]), 2))
    return {
        "items": [heat, dark, build_item("Heat"), build_item("Bufalina", category="place")],
        "seasons": [{"id": season_id, "itemId": dark["id"], "number": 2, "done": True}],
        "recommenderNotes": [build_record(itemId=heat["id"], personId=priya["id"], reason="Loud")],
        "people": [sam, priya],
        "folders": [folder],
        "goals": [build_record(category="book", target=3, deadline="2030-01-01")],
        "rankedLists": [build_record(name="Best", itemIds=[dark["id"], heat["id"]])],
    }


def test_every_field_of_every_record_is_restored(subscriber, import_file, collections):
    job = import_file(subscriber, serialize_backup(**collections), "sayso.json")

    assert (job["source"], get_counts(job)) == ("sayso", (4, 0, 0))
    for item in collections["items"][1:]:
        item["folderId"] = str(derive_default_folder_id(subscriber.id, item["category"]))
    library = pull_library(subscriber)
    for name, records in collections.items():
        restored = {record["id"]: record for record in library[name]}
        for record in records:
            assert record.items() <= restored[record["id"]].items()


def test_export_restored_into_a_new_account_is_an_equal_library(
    subscriber, create_account, import_file, collections
):
    import_file(subscriber, serialize_backup(**collections))
    new_account = create_account(is_premium=True)

    import_file(new_account, serialize_backup(**pull_library(subscriber)))

    assert get_comparable_library(new_account) == get_comparable_library(subscriber)


def test_second_restore_changes_nothing(subscriber, import_file, collections):
    import_file(subscriber, serialize_backup(**collections))
    library = pull_library(subscriber)

    job = import_file(subscriber, serialize_backup(**collections))

    assert get_counts(job) == (0, 4, 0)
    assert pull_library(subscriber) == library


def test_undo_removes_a_restore_and_it_can_be_repeated(subscriber, import_file, collections):
    empty_library = pull_library(subscriber)
    job = import_file(subscriber, serialize_backup(**collections))
    restored_library = get_comparable_library(subscriber)

    subscriber.client.post(f"/imports/{job['id']}/undo")
    assert pull_library(subscriber) == empty_library

    import_file(subscriber, serialize_backup(**collections))
    assert get_comparable_library(subscriber) == restored_library


def test_duplicate_of_a_saved_item_takes_its_place(subscriber, import_file, collections):
    import_file(subscriber, "Title,From\nHeat,sam\n")
    saved_id = get_items_by_title(subscriber)["Heat"]["id"]

    import_file(subscriber, serialize_backup(**collections))

    library = pull_library(subscriber)
    assert sorted(person["name"] for person in library["people"]) == ["Priya", "sam"]
    assert [note["itemId"] for note in library["recommenderNotes"]] == [saved_id]
    assert library["rankedLists"][0]["itemIds"][1] == saved_id


def test_free_account_restores_no_premium_record(account, import_file, collections):
    summary = import_file(account, serialize_backup(**collections))["summary"]

    assert [row["reason"] for row in summary["failedRows"]] == ["premium_required"]
    assert summary["omittedRecordCount"] == 3
    assert pull_library(account)["goals"] == []


def test_connection_link_is_not_restored(account, create_account, import_file):
    person = build_record(name="Sam", connectionUserId=str(create_account().id))

    import_file(account, serialize_backup(people=[person]))

    assert pull_library(account)["people"][0]["connectionUserId"] is None


def test_invalid_item_does_not_block_the_others(account, import_file):
    items = [build_item("Heat", artworkUrl="https://example.com/a.png"), 7, build_item("Alien")]

    assert get_counts(import_file(account, serialize_backup(items=items))) == (1, 0, 2)


def test_backup_beyond_the_import_limits_is_restored(account, import_file):
    items = [build_item(f"Title {index}", note="n" * 1100) for index in range(5001)]

    job = import_file(account, serialize_backup(items=items), path="/imports/backup")

    assert get_counts(job) == (5001, 0, 0)


def test_backup_route_keeps_the_limit_for_other_files(account):
    response = upload_file(account, "x" * (6 * 1024 * 1024), path="/imports/backup")

    assert response.json()["code"] == "file_too_large"


@pytest.mark.parametrize(
    ("fields", "code"),
    [({"version": 2}, "unsupported_backup_version"), ({"people": None}, "malformed_backup")],
)
def test_unreadable_backup_is_refused(account, fields, code):
    assert upload_file(account, serialize_backup(**fields)).json()["code"] == code
