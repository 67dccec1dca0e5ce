import pytest

from tests.support.catalog import load_entries
from tests.support.imports import (
    build_numbered_csv,
    get_counts,
    get_items_by_title,
    get_job,
    pull_library,
    start_import,
    upload_file,
)
from tests.support.sync_client import SyncClient, build_change

MAPS_URL = "https://www.google.com/maps/place/x/data=!1s0x1:0x"


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


def test_summary_counts_added_skipped_and_failed_rows(account, import_file):
    titles = ["A", "B", "C", "a", "D", "", "E", "B", "F", "G"]
    job = import_file(account, "Title,Category\n" + "".join(f"{t},book\n" for t in titles))

    assert (job["state"], job["total"], get_counts(job)) == ("done", 10, (7, 2, 1))
    assert job["summary"]["failedRows"] == [{"number": 7, "title": "", "reason": "missing_title"}]


def test_preview_describes_the_file_without_changing_the_library(account):
    job = upload_file(account, "Name,Who,Done\nHeat,Sam,yes\n,Sam,no\n").json()

    assert (job["state"], job["source"], job["total"]) == ("parsing", "csv", 2)
    assert job["preview"]["mapping"] == {"title": "Name", "recommender": "Who", "status": "Done"}
    assert (job["preview"]["defaultCategory"], job["preview"]["invalidRowCount"]) == ("movie", 1)
    assert [(row["title"], row["isDone"]) for row in job["preview"]["rows"]] == [("Heat", True)]
    assert pull_library(account)["items"] == []


def test_percent_encoded_file_name_is_decoded(account):
    job = upload_file(account, "Title\nEmma\n", "My%20Books%20%C3%A9.csv").json()

    assert (job["fileName"], job["preview"]["defaultCategory"]) == ("My Books é.csv", "book")


def test_corrections_accumulate_until_the_start(account, run_jobs):
    job_id = upload_file(account, "Title,Pick\nx,Emma\n").json()["id"]

    account.client.patch(f"/imports/{job_id}", json={"mapping": {"title": "Pick"}})
    account.client.post(f"/imports/{job_id}/start", json={"defaultCategory": "book"})
    run_jobs()

    assert get_items_by_title(account)["Emma"]["category"] == "book"


def test_refused_correction_keeps_the_preview(account):
    job = upload_file(account, "Title\nHeat\n").json()

    response = account.client.patch(f"/imports/{job['id']}", json={"mapping": {"title": "Other"}})

    assert response.json()["code"] == "unknown_column"
    assert get_job(account, job["id"]) == job


def test_started_import_cannot_be_corrected(account):
    job_id = start_import(account, "Title\nHeat\n")

    assert account.client.patch(f"/imports/{job_id}", json={}).status_code == 409


def test_repeated_start_queues_one_job(account, run_jobs):
    job_id = start_import(account, "Title\nHeat\n")

    account.client.post(f"/imports/{job_id}/start", json={"source": "csv"}).raise_for_status()

    assert run_jobs() == ["imports.run"]


def test_refused_file_stores_nothing(account, settings):
    response = upload_file(account, build_numbered_csv(5001))

    assert (response.status_code, response.json()["code"]) == (422, "too_many_rows")
    assert list_stored_files(settings) == []


def test_upload_is_deleted_when_the_job_ends(account, import_file, settings):
    import_file(account, "Title\nHeat\n")

    assert list_stored_files(settings) == []


def test_only_the_newest_previews_are_stored(account, settings):
    for _ in range(12):
        upload_file(account, "Title\nHeat\n")

    assert len(list_stored_files(settings)) == 10


def test_file_without_rows_ends(account, import_file):
    assert import_file(account, "Title,Year\n")["state"] == "done"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/start"), ("POST", "/undo")]
)
def test_import_of_another_user_is_not_found(account, create_account, method, suffix):
    job_id = upload_file(account, "Title\nHeat\n").json()["id"]

    response = create_account().client.request(method, f"/imports/{job_id}{suffix}", json={})

    assert response.status_code == 404


def test_list_has_only_started_imports(account):
    upload_file(account, "Title\nHeat\n")
    job_id = start_import(account, "Title\nAlien\n")

    assert [job["id"] for job in account.client.get("/imports").json()["imports"]] == [job_id]


def test_identifier_matches_before_the_title(runtime, account, import_file):
    [entry] = load_entries(
        runtime, {"title": "Dragon Tattoo", "rating": 7.8, "identifiers": {"imdb": "tt1132620"}}
    )

    import_file(account, "Const,Title,Title Type\ntt1132620,Män som hatar kvinnor,movie\n")

    item = get_items_by_title(account)["Män som hatar kvinnor"]
    assert (item["externalId"], item["rating"]) == (entry.id, 7.8)


def test_ambiguous_title_stays_as_typed_and_is_listed_for_review(runtime, account, import_file):
    load_entries(runtime, {"title": "Solaris", "year": 1972}, {"title": "Solaris", "year": 2002})

    job = import_file(account, "Title\nSolaris\n")

    item = get_items_by_title(account)["Solaris"]
    assert (item["externalId"], item["externalSource"]) == (None, "import")
    assert job["summary"]["unmatchedItemIds"] == [item["id"]]


def test_catalog_decides_whether_by_introduces_an_author(runtime, account, import_file):
    load_entries(runtime, {"category": "book", "title": "Bird by Bird", "creator": "Anne Lamott"})

    import_file(account, "Books:\nBird by Bird\n", "notes.txt")

    assert get_items_by_title(account)["Bird by Bird"]["creator"] == "Anne Lamott"


def test_date_added_is_kept(account, import_file):
    import_file(account, "Title,Date added\nHeat,2019-03-04\n")

    assert get_items_by_title(account)["Heat"]["createdAt"].startswith("2019-03-04")


def test_skipped_row_adds_its_new_recommender_once(account, import_file):
    import_file(account, "Title,From\nHeat,Sam\n")
    for _ in range(2):
        import_file(account, "Title,From,Why\nHeat,Priya,The diner scene\n")

    assert [note["reason"] for note in pull_library(account)["recommenderNotes"]] == [
        "The diner scene"
    ]


def test_row_is_recognized_after_its_item_was_renamed(account, import_file):
    import_file(account, "Title\nHeet\n")
    item_id = get_items_by_title(account)["Heet"]["id"]
    SyncClient(account).apply(build_change("item", item_id, title="Heat"))

    assert list(get_items_by_title(account)) == ["Heat"]
    assert get_counts(import_file(account, "Title\nHeet\n")) == (0, 1, 0)


def test_places_with_one_name_and_different_ids_are_distinct(create_account, import_file):
    account = create_account(is_premium=True)

    def build_list(*ids):
        return "Title,Note,URL\n" + "".join(f"Starbucks,,{MAPS_URL}{id_}\n" for id_ in ids)

    assert get_counts(import_file(account, build_list(1, 2, 1))) == (2, 1, 0)
    assert get_counts(import_file(account, build_list(2, 3))) == (1, 1, 0)


def test_place_fails_on_a_free_account(account, import_file):
    job = import_file(account, "Title,Category,From\nBufalina,restaurant,Sam\n")

    assert [row["reason"] for row in job["summary"]["failedRows"]] == ["premium_required"]
    assert pull_library(account)["people"] == []


def test_undo_removes_only_what_the_import_created(account, import_file):
    import_file(account, "Title,From\nHeat,Sam\n")
    library = pull_library(account)
    job = import_file(account, "Title,From\nHeat,Priya\nAlien,Sam\n")

    response = account.client.post(f"/imports/{job['id']}/undo")

    assert response.json()["isUndone"] is True
    assert pull_library(account) == library


def test_undo_keeps_a_person_who_is_credited_elsewhere(account, import_file):
    job = import_file(account, "Title,From\nHeat,Sam\n")
    person_id = get_items_by_title(account)["Heat"]["recommenderId"]
    SyncClient(account).save_item("Alien", recommenderId=person_id)

    account.client.post(f"/imports/{job['id']}/undo")

    assert [person["name"] for person in pull_library(account)["people"]] == ["Sam"]


def test_file_can_be_imported_again_after_undo(account, import_file):
    job = import_file(account, "Title\nHeat\n")
    account.client.post(f"/imports/{job['id']}/undo")

    assert get_counts(import_file(account, "Title\nHeat\n")) == (1, 0, 0)


def test_running_import_cannot_be_undone(account):
    job_id = start_import(account, "Title\nHeat\n")

    assert account.client.post(f"/imports/{job_id}/undo").status_code == 409
