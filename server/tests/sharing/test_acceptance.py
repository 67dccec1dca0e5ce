import pytest
from PIL import Image

from sayso.catalog.loading.pipeline import load_catalog
from tests.support.catalog import load_entries, write_rows
from tests.support.responses import call_concurrently, get_error
from tests.support.sharing import deliver_item, list_inbox, send_item, set_entry_state
from tests.support.sync_client import SyncClient, build_change

pytestmark = pytest.mark.usefixtures("connection")

PLACE = {"category": "place", "title": "Ramiro", "address": "Lisbon", "lat": 38.7, "lng": -9.1}


@pytest.fixture
def library(priya):
    return SyncClient(priya)


def accept_entry(account, entry):
    return set_entry_state(account, entry, "accepted").raise_for_status().json()


def test_accepted_item_has_the_sender_as_recommender(sam, priya, library):
    entry = accept_entry(priya, deliver_item(sam, priya, message="See it big"))

    item = library.pull_item(entry["itemId"])
    person = library.pull_records("people")[item["recommenderId"]]
    assert (entry["state"], entry["isDuplicate"]) == ("accepted", False)
    assert (item["title"], item["reason"]) == ("Dune", "See it big")
    assert (person["name"], person["connectionUserId"]) == ("Sam", str(sam.id))


def test_accepting_fills_details_and_seasons_from_the_catalog(sam, priya, library, runtime):
    row = {"category": "tv", "title": "Dark", "description": "Time loops.", "seasonCount": 3}
    [show] = load_entries(runtime, row)
    payload = {"category": "tv", "title": "Dark", "externalId": show.id}

    item_id = accept_entry(priya, deliver_item(sam, priya, payload=payload))["itemId"]

    assert library.pull_item(item_id)["description"] == "Time loops."
    assert len(library.pull_seasons(item_id)) == 3


def test_entry_shows_the_catalogs_artwork(sam, priya, runtime, tmp_path):
    Image.new("RGB", (200, 300)).save(tmp_path / "poster.png")
    rows = [{"title": "Dune", "artworkFile": "poster.png"}]
    load_catalog(runtime, [write_rows(tmp_path / "catalog.jsonl", rows)])
    [result] = sam.client.get("/catalog/search?query=dune").json()["results"]

    entry = deliver_item(sam, priya, payload=result | {"externalId": result["id"]})

    assert entry["payload"]["artworkUrl"] == result["artworkUrl"] is not None


def test_external_id_of_another_category_is_ignored(sam, priya, library, runtime):
    [movie] = load_entries(runtime, {"title": "Dune"})
    payload = {"category": "book", "title": "Dune", "externalId": movie.id}

    item_id = accept_entry(priya, deliver_item(sam, priya, payload=payload))["itemId"]

    assert library.pull_item(item_id)["externalId"] is None


def test_concurrent_accepts_save_one_item_and_answer_alike(sam, priya, library):
    entry = deliver_item(sam, priya)

    results = call_concurrently(lambda _: accept_entry(priya, entry), range(5))

    assert results == [results[0]] * 5
    assert list(library.pull_records("items")) == [results[0]["itemId"]]


def test_duplicate_gains_a_recommender_note(sam, priya, library):
    item_id = library.save_item("Dune", note="Mine")

    entry = accept_entry(priya, deliver_item(sam, priya, message="See it big"))

    note = library.pull_records("recommenderNotes")[entry["recommenderNoteId"]]
    assert (entry["itemId"], entry["isDuplicate"]) == (item_id, True)
    assert (note["itemId"], note["reason"]) == (item_id, "See it big")


def test_linked_person_is_reused(sam, priya, library):
    person_id = library.apply(build_change("person", name="Sammy", connectionUserId=str(sam.id)))

    item_id = accept_entry(priya, deliver_item(sam, priya))["itemId"]

    assert library.pull_item(item_id)["recommenderId"] == person_id


def test_accepting_again_saves_an_item_that_was_deleted(sam, priya, library):
    entry = accept_entry(priya, deliver_item(sam, priya))
    library.apply(build_change("item", entry["itemId"], deleted=True))

    item_id = accept_entry(priya, entry)["itemId"]

    assert list(library.pull_records("items")) == [item_id]


def test_place_stays_in_the_inbox_of_a_free_account(sam, priya, library):
    entry = deliver_item(sam, priya, payload=PLACE)

    assert get_error(set_entry_state(priya, entry, "accepted")) == (403, "premium_required")
    assert list_inbox(priya) == [entry]
    assert library.pull_records("people") == {}


def test_premium_account_saves_a_place_with_its_location(sam, priya, library, create_account):
    create_account(email=priya.email, is_premium=True)

    item_id = accept_entry(priya, deliver_item(sam, priya, payload=PLACE))["itemId"]

    assert PLACE.items() <= library.pull_item(item_id).items()


def test_thanks_cannot_be_accepted(sam, priya):
    entry = deliver_item(sam, priya, kind="thanks", verdict="liked")

    assert get_error(set_entry_state(priya, entry, "accepted")) == (409, "not_a_recommendation")


def test_entry_of_a_deleted_sender_is_saved_without_a_recommender(sam, priya, library):
    send_item(sam, priya, message="See it big")
    sam.client.delete("/account")

    item = library.pull_item(accept_entry(priya, list_inbox(priya)[0])["itemId"])

    assert (item["recommenderId"], item["reason"]) == (None, "See it big")
