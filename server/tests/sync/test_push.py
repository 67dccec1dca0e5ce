import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from sayso.sync.schemas import MAX_CHANGE_COUNT
from tests.support.sync_client import SyncClient, build_change, build_season, format_time

DONE_AT = "2024-03-01T20:00:00.000Z"


def move_to_future(change):
    return {**change, "updatedAt": format_time(datetime.now(UTC) + timedelta(days=365))}


def move_to_present(change):
    return {**change, "updatedAt": datetime.now(UTC).isoformat()}


def test_item_needs_only_category_title_and_folder(device):
    change = device.build_item("Arrival")

    assert device.push(change)[0]["status"] == "applied"
    item = device.pull_item(change["id"])
    assert (item["title"], item["status"], item["externalSource"]) == ("Arrival", "todo", "manual")
    assert item["createdAt"] == item["updatedAt"] == change["updatedAt"]


def test_every_item_field_round_trips(premium_device):
    fields = {
        "externalSource": "places",
        "externalId": "entry-1",
        "artworkUrl": "/api/v1/catalog/artwork/1",
        "description": "Custard tarts",
        "year": 1837,
        "creator": "Monks",
        "rating": 0,
        "ratingSource": "Wikidata",
        "trailerUrl": "https://example.com/trailer",
        "address": "Rua de Belém 84",
        "lat": 38.697,
        "lng": -9.203,
        "recommenderId": str(uuid4()),
        "reason": "Go early 🥐",
        "note": "'; DROP TABLE items; --\n\t\\N",
        "status": "done",
        "doneAt": DONE_AT,
        "link": "https://example.com/place",
        "photoId": str(uuid4()),
        "verdict": "notForMe",
        "verdictAsked": True,
        "createdAt": "2020-02-29T01:02:03.456Z",
    }

    item_id = premium_device.save_item("Pastéis de Belém", "place", **fields)

    assert premium_device.pull_item(item_id).items() >= fields.items()


def test_edits_to_distinct_fields_both_survive(device):
    item_id = device.save_item()
    earlier = build_change("item", item_id, note="Bring tissues")
    later = build_change("item", item_id, status="done", doneAt=DONE_AT)

    device.apply(later)
    device.apply(earlier)

    item = device.pull_item(item_id)
    assert (item["note"], item["status"]) == ("Bring tissues", "done")


def test_later_edit_of_a_field_wins_whatever_the_arrival_order(device):
    item_id = device.save_item()
    earlier = build_change("item", item_id, note="earlier")
    later = build_change("item", item_id, note="later")

    device.apply(later)
    device.apply(earlier)

    assert device.pull_item(item_id)["note"] == "later"


def test_later_arrival_wins_a_tie(device):
    first = build_change("item", device.save_item(), note="first")

    device.apply(first, {**first, "fields": {"note": "second"}})

    assert device.pull_item(first["id"])["note"] == "second"


def test_unchecking_clears_done_at(device):
    item_id = device.save_item(status="done", doneAt=DONE_AT)

    device.apply(build_change("item", item_id, status="todo"))

    assert device.pull_item(item_id)["doneAt"] is None


def test_status_and_done_at_are_decided_together(device):
    item_id = device.save_item(status="done", doneAt=DONE_AT)
    earlier = build_change("item", item_id, doneAt="2024-04-01T00:00:00.000Z")

    device.apply(build_change("item", item_id, status="todo"))
    device.apply(earlier)

    item = device.pull_item(item_id)
    assert (item["status"], item["doneAt"]) == ("todo", None)


def test_future_timestamp_does_not_block_later_edits(device):
    item_id = device.save_item()
    device.apply(move_to_future(build_change("item", item_id, note="fast clock")))

    device.apply(move_to_present(build_change("item", item_id, note="correct clock")))

    assert device.pull_item(item_id)["note"] == "correct clock"


def test_replayed_future_change_does_not_override_a_later_edit(device):
    item_id = device.save_item()
    future_change = move_to_future(build_change("item", item_id, note="fast clock"))
    device.apply(future_change)
    device.apply(move_to_present(build_change("item", item_id, note="correct clock")))

    device.apply(future_change)

    assert device.pull_item(item_id)["note"] == "correct clock"


def test_change_with_the_timestamp_of_a_clamped_change_is_not_a_replay(device):
    item_id = device.save_item()
    future_change = move_to_future(build_change("item", item_id, title="fast clock"))
    device.apply(future_change)
    device.apply(move_to_present(build_change("item", item_id, note="earlier")))

    device.apply({**future_change, "fields": {"note": "later"}})

    assert device.pull_item(item_id)["note"] == "later"


def test_replayed_push_writes_nothing(device):
    item = device.build_item("Dark", "tv")
    changes = [
        item,
        build_season(item["id"], 1),
        build_change("item", item["id"], note="Subtitles"),
    ]
    results = device.push(*changes)
    cursor = device.pull()["cursor"]

    assert device.push(*changes) == results
    assert device.pull()["cursor"] == cursor


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": None},
        {"title": "x" * 201},
        {"note": "x" * 2001},
        {"note": "nul\x00"},
        {"note": "lone surrogate \ud800"},
        {"category": "game"},
        {"rating": 10.1},
        {"rating": float("nan")},
        {"year": 2**31},
        {"artworkUrl": "https://example.com/tracker.gif"},
        {"trailerUrl": "javascript:alert(1)"},
        {"doneAt": "0001-01-01T00:00:00+10:00"},
        {"doneAt": "2024-01-01T00:00:00"},
        {"ownerId": str(uuid4())},
        {"\ud800": 1},
    ],
    ids=lambda fields: ascii(fields)[:40],
)
def test_invalid_change_is_rejected_alone(device, fields):
    invalid, valid = device.build_item(), device.build_item()
    invalid["fields"].update(fields)

    response = device.account.client.post(
        "/sync/push",
        content=json.dumps({"changes": [invalid, valid]}),
        headers={"Content-Type": "application/json"},
    )

    results = [(result["id"], result["code"]) for result in response.json()["results"]]
    assert results == [(invalid["id"], "invalid_change"), (valid["id"], None)]
    assert list(device.pull_records("items")) == [valid["id"]]


@pytest.mark.parametrize("change", [None, "text", {}, {"entity": "user", "id": 7}])
def test_malformed_change_is_rejected_without_an_id(device, change):
    [result] = device.push(change)

    assert (result["id"], result["code"]) == (None, "invalid_change")


def test_rejection_message_names_the_field(device):
    [result] = device.push(device.build_item(note="x" * 2001))

    assert result["message"].startswith("fields.note: ")


def test_length_limit_counts_code_points(device):
    item_id = device.save_item("🎬" * 200)

    assert device.pull_item(item_id)["title"] == "🎬" * 200


def test_push_over_the_change_limit_is_refused(device):
    changes = [device.build_item() for _ in range(MAX_CHANGE_COUNT + 1)]

    response = device.account.client.post("/sync/push", json={"changes": changes})

    assert response.status_code == 422


def test_edit_of_an_unknown_record_is_rejected(device):
    assert device.get_rejection_code(build_change("item", note="Lost")) == "record_not_found"


def test_season_id_must_be_derived_from_its_item(device):
    change = build_change("season", itemId=device.save_item("Dark", "tv"), number=1)

    assert device.get_rejection_code(change) == "invalid_change"


def test_push_publishes_one_hint(device, read_hints):
    device.apply(device.build_item(), device.build_item())

    assert read_hints() == [(str(device.account.id), "library")]


def test_query_count_does_not_grow_with_the_change_count(device, record_queries):
    def count_queries(item_count):
        items = [
            device.build_item(f"Show {i}", "tv", externalId=str(uuid4())) for i in range(item_count)
        ]
        with record_queries() as statements:
            device.apply(*items, *(build_season(item["id"], 1) for item in items))
        return len(statements)

    assert count_queries(100) == count_queries(2)


def test_guessed_id_cannot_edit_or_delete_another_accounts_record(device, create_account):
    item_id = device.save_item(note="Private")
    item = device.pull_item(item_id)

    SyncClient(create_account()).push(
        build_change("item", item_id, note="Overwritten"),
        build_change("item", item_id, deleted=True),
    )

    assert device.pull_item(item_id) == item


def test_guessed_id_cannot_read_another_accounts_record(device, create_account):
    item_id = device.save_item(note="Private")
    other_device = SyncClient(create_account())

    other_device.apply({**other_device.build_item("Other"), "id": item_id})

    assert other_device.pull_item(item_id)["note"] is None
    assert device.pull_item(item_id)["title"] == "Arrival"
