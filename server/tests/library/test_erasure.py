from datetime import timedelta

import pytest
from sqlalchemy import text

from sayso.library import erasure
from sayso.library.tasks import JOBS
from sayso.sync.entities import ENTITIES
from tests.support.sync_client import build_change, build_season

ITEM_TEXT_FIELDS = ("creator", "address", "description", "reason", "note", "link", "externalId")
SECRET_FIELDS = {
    "item": {"title": "secret", **dict.fromkeys(ITEM_TEXT_FIELDS, "secret")},
    "recommenderNote": {"reason": "secret"},
    "person": {"name": "secret"},
    "folder": {"name": "secret"},
    "rankedList": {"name": "secret"},
}


@pytest.fixture
def device(premium_device):
    return premium_device


@pytest.fixture
def erase_tombstones(runtime, monkeypatch):
    """Call to run the job as if the retention period had passed."""

    def erase():
        monkeypatch.setattr(erasure, "RETENTION_PERIOD", timedelta(0))
        erasure.erase_expired_tombstones(runtime)

    return erase


def dump_table(runtime, entity):
    table = ENTITIES[entity].model.__tablename__
    with runtime.transaction() as session:
        return "\n".join(session.scalars(text(f"SELECT t::text FROM {table} t")))


def save_deleted_item(device, **fields):
    return device.apply(build_change("item", device.save_item(**fields), deleted=True))


def test_erasure_runs_periodically():
    assert [job.function for job in JOBS if job.interval] == [erasure.erase_expired_tombstones]


@pytest.mark.parametrize("entity", SECRET_FIELDS)
def test_expired_tombstone_loses_its_text(device, runtime, erase_tombstones, entity):
    required_fields = {
        "item": {"category": "book", "folderId": device.get_folder_id("book")},
        "recommenderNote": {"itemId": device.save_item()},
    }
    creation = build_change(entity, **required_fields.get(entity, {}), **SECRET_FIELDS[entity])
    device.apply(creation, build_change(entity, creation["id"], deleted=True))

    erase_tombstones()

    assert "secret" not in dump_table(runtime, entity)


def test_recent_deletion_can_be_undone_whatever_its_timestamp(device, runtime):
    item_id = save_deleted_item(device, note="Kept")
    erasure.erase_expired_tombstones(runtime)

    device.apply(build_change("item", item_id, deleted=False))

    assert device.pull_item(item_id)["note"] == "Kept"


def test_restored_item_is_not_erased(device, erase_tombstones):
    item_id = save_deleted_item(device, note="Kept")
    device.apply(build_change("item", item_id, deleted=False))

    erase_tombstones()

    assert device.pull_item(item_id)["note"] == "Kept"


def test_erased_record_still_reaches_other_devices_as_a_deletion(device, erase_tombstones):
    item_id = save_deleted_item(device)

    erase_tombstones()

    assert [deletion["id"] for deletion in device.pull()["deletions"]] == [item_id]


def test_erased_record_cannot_be_restored(device, erase_tombstones):
    item_id = save_deleted_item(device)
    erase_tombstones()

    device.apply(build_change("item", item_id, deleted=False))

    assert device.pull_records("items") == {}


def test_edit_of_an_erased_record_is_not_stored(device, runtime, erase_tombstones):
    item_id = save_deleted_item(device)
    erase_tombstones()

    device.apply(build_change("item", item_id, note="secret"))

    assert "secret" not in dump_table(runtime, "item")


def test_merged_item_keeps_forwarding_edits(device, erase_tombstones):
    first_id = device.save_item(externalId="arrival")
    second_id = device.save_item(externalId="arrival", note="Draft")
    erase_tombstones()

    device.apply(build_change("item", second_id, note="Final"))

    assert device.pull_item(first_id)["note"] == "Final"


def test_merged_item_is_erased_with_its_survivor(device, runtime, erase_tombstones):
    first_id = device.save_item(externalId="arrival")
    device.save_item(externalId="arrival", note="secret")
    device.apply(build_change("item", first_id, deleted=True))

    erase_tombstones()

    assert "secret" not in dump_table(runtime, "item")


def test_season_can_be_added_again_after_the_retention_period(device, erase_tombstones):
    show_id = device.save_item("Dark", "tv")
    device.apply(build_change("season", device.apply(build_season(show_id, 1)), deleted=True))
    erase_tombstones()

    device.apply(build_season(show_id, 1))

    assert device.pull_seasons(show_id) == {1: False}
