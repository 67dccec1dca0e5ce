from uuid import UUID, uuid4

import pytest

from sayso.catalog.schemas import CatalogResult
from sayso.library.cascades import delete_records
from sayso.library.models import Item
from sayso.library.saving import ItemDraft, save_items
from sayso.library.writer import open_library
from tests.support.sync_client import build_change


def build_entry(entry_id, **details):
    fields = {"id": entry_id, "category": "tv", "title": "Dark", **details}
    return CatalogResult(**dict.fromkeys(CatalogResult.model_fields) | fields)


@pytest.fixture
def save(runtime, account):
    def save_drafts(*drafts):
        with runtime.transaction() as session, open_library(session, account.id) as library:
            return save_items(library, drafts)

    return save_drafts


def test_unmatched_draft_is_saved_to_its_default_folder_for_enrichment(save, device):
    [result] = save(ItemDraft("book", "Circe"))

    item = device.pull_item(str(result.item_id))
    assert (item["folderId"], item["needsEnrichment"]) == (device.get_folder_id("book"), True)


def test_matched_draft_gains_details_and_seasons(save, device):
    entry = build_entry("dark", year=2017, creator="Catalog", season_count=2)

    [result] = save(ItemDraft("tv", "Dark", creator="Typed", entry=entry, status="done"))

    item = device.pull_item(str(result.item_id))
    assert (item["externalId"], item["year"], item["creator"]) == ("dark", 2017, "Typed")
    assert device.pull_seasons(item["id"]) == {1: True, 2: True}


def test_edit_from_a_slow_clock_overrides_a_saved_draft(save, device):
    [result] = save(ItemDraft("book", "Circe", note="Imported"))

    device.apply(build_change("item", str(result.item_id), note="Edited"))

    assert device.pull_item(str(result.item_id))["note"] == "Edited"


def test_place_is_refused_on_a_free_account(save, device):
    [result] = save(ItemDraft("place", "Ramiro"))

    assert result.status == "premium_required"
    assert device.pull_records("items") == {}


@pytest.mark.parametrize("is_same_batch", [True, False])
@pytest.mark.parametrize(
    ("first_fields", "second_fields", "expected_status"),
    [
        ({}, {"title": " DÁRK!"}, "duplicate"),
        ({"year": 2017}, {}, "duplicate"),
        ({"entry": build_entry("1")}, {}, "duplicate"),
        ({"entry": build_entry("1")}, {"title": "Other", "entry": build_entry("1")}, "duplicate"),
        ({"entry": build_entry("1")}, {"entry": build_entry("2")}, "added"),
        ({"year": 2017}, {"year": 1990}, "added"),
        ({"creator": "Ada Author"}, {"creator": "Other Writer"}, "added"),
        ({"address": "1 High Street"}, {"address": "9 Low Road"}, "added"),
        ({}, {"category": "movie"}, "added"),
        ({"title": "?"}, {"title": "!"}, "added"),
    ],
)
def test_duplicate_rule(save, first_fields, second_fields, expected_status, is_same_batch):
    first = ItemDraft(**{"category": "tv", "title": "Dark", **first_fields})
    second = ItemDraft(**{"category": "tv", "title": "Dark", **second_fields})

    results = save(first, second) if is_same_batch else save(first) + save(second)

    assert results[1].status == expected_status


def test_excluded_item_is_not_a_duplicate(save):
    first = ItemDraft("book", "Poems")

    results = save(first, ItemDraft("book", "Poems", excluded_item_ids={first.id}))

    assert [result.status for result in results] == ["added", "added"]


def test_known_duplicate_is_skipped_whatever_its_title(runtime, device):
    item_id = UUID(device.save_item("Renamed", "book"))

    with runtime.transaction() as session, open_library(session, device.account.id) as library:
        draft = ItemDraft("book", "Circe", duplicate_of=library.get(Item, item_id))
        [result] = save_items(library, [draft])

    assert (result.status, result.item_id) == ("duplicate", item_id)


def test_duplicate_gains_one_note_per_new_recommender(save, device):
    first_person_id, second_person_id = uuid4(), uuid4()
    [result] = save(ItemDraft("book", "Circe", recommender_id=first_person_id))

    for person_id in (first_person_id, second_person_id, second_person_id):
        save(ItemDraft("book", "Circe", recommender_id=person_id, reason="Witchy"))

    assert device.pull_recommender_notes() == [
        (str(result.item_id), str(second_person_id), "Witchy")
    ]


def test_deleted_item_is_not_a_duplicate(save, runtime, device):
    item_id = UUID(device.save_item("Circe", "book"))
    with runtime.transaction() as session, open_library(session, device.account.id) as library:
        delete_records(library, Item, [item_id])

    assert save(ItemDraft("book", "Circe"))[0].status == "added"


def test_failed_transaction_writes_nothing(runtime, device):
    cursor = device.pull()["cursor"]

    with pytest.raises(RuntimeError), runtime.transaction() as session:
        with open_library(session, device.account.id) as library:
            save_items(library, [ItemDraft("book", "Circe")])
        raise RuntimeError

    assert (device.pull()["cursor"], device.pull_records("items")) == (cursor, {})
