from io import BytesIO

import pytest
from PIL import Image

from sayso.catalog.loading.pipeline import load_catalog
from tests.support.catalog import load_entries, load_rows, write_rows

LISBON = {"lat": 38.71, "lng": -9.14}
OSLO = {"lat": 59.91, "lng": 10.75}


def build_place(title, address, location):
    return {"category": "place", "title": title, "address": address, **location}


def test_result_has_the_details_of_the_entry(runtime, search):
    details = {
        "category": "tv",
        "title": "Dark",
        "year": 2017,
        "creator": "Baran bo Odar",
        "description": "Children vanish.",
        "rating": 8.7,
        "ratingSource": "TVmaze",
        "trailerUrl": "https://video.example/dark",
        "seasonCount": 3,
    }
    (entry,) = load_entries(runtime, details)
    empty_details = dict.fromkeys(["artworkUrl", "address", "lat", "lng"])
    assert search("dark") == [{"id": entry.id, **details, **empty_details}]


def test_artwork_address_of_another_host_is_not_returned(runtime, search):
    load_rows(runtime, {"title": "Dark", "artworkUrl": "https://images.example/dark.jpg"})
    assert search("dark")[0]["artworkUrl"] is None


def test_local_artwork_is_resized_and_served_without_a_token(runtime, search, client, tmp_path):
    Image.new("RGB", (1200, 1800), "red").save(tmp_path / "poster.png")
    path = write_rows(tmp_path / "a.jsonl", [{"title": "Dark", "artworkFile": "poster.png"}])
    load_catalog(runtime, [path])
    response = client.get(search("dark")[0]["artworkUrl"].removeprefix("/api/v1"))
    assert Image.open(BytesIO(response.content)).size == (600, 900)


def test_unknown_artwork_is_not_found(client):
    assert client.get(f"/catalog/artwork/{'0' * 32}.jpg").status_code == 404


def test_results_are_limited_to_twenty(runtime, search):
    load_rows(runtime, *({"title": f"Storm {number}"} for number in range(50)))
    assert len(search("storm")) == 20


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/catalog/search", {"query": ""}),
        ("/catalog/search", {"query": "a" * 201}),
        ("/catalog/search", {"query": "a\x00"}),
        ("/catalog/search", {"query": "a", "category": "game"}),
        ("/places/search", {"query": "a", "lat": 10}),
        ("/places/search", {"query": "a", "lat": 91, "lng": 0}),
        ("/places/search", {"query": "a", "lat": "nan", "lng": 0}),
    ],
)
def test_invalid_parameters_are_refused(account, path, parameters):
    assert account.client.get(path, params=parameters).json()["code"] == "invalid_request"


@pytest.mark.parametrize(("location", "expected"), [(LISBON, "Lisbon"), (OSLO, "Oslo")])
def test_location_puts_the_nearest_namesake_first(runtime, search, location, expected):
    load_rows(runtime, build_place("Fika", "Lisbon", LISBON), build_place("Fika", "Oslo", OSLO))
    assert search("fika", "/places/search", **location)[0]["address"] == expected


def test_nearby_branch_is_found_among_many_distant_ones(runtime, search):
    branches = [build_place("Fika", f"Lisbon {number}", LISBON) for number in range(100)]
    load_rows(runtime, *branches, build_place("Fika", "Oslo", OSLO))
    assert search("fika", "/places/search", **OSLO)[0]["address"] == "Oslo"


def test_nearby_word_match_beats_a_distant_exact_name(runtime, search):
    load_rows(
        runtime, build_place("Pizza", "Lisbon", LISBON), build_place("Nora's Pizza", "Oslo", OSLO)
    )
    assert search("pizza", "/places/search", **OSLO)[0]["address"] == "Oslo"


def test_location_does_not_hide_a_distant_place(runtime, search):
    load_rows(runtime, build_place("Cervejaria Ramiro", "Lisbon", LISBON))
    assert len(search("ramiro", "/places/search", **OSLO)) == 1


def test_city_in_the_query_selects_the_place(runtime, search):
    load_rows(runtime, build_place("Fika", "Lisbon", LISBON), build_place("Fika", "Oslo", OSLO))
    assert search("fika oslo", "/places/search")[0]["address"] == "Oslo"


@pytest.mark.parametrize(
    ("scheme", "value", "expected"),
    [
        ("isbn13", "9780441013593", ["Dune"]),
        ("isbn10", "0-441-01359-7", ["Dune"]),
        ("imdb", "tt1", []),
    ],
)
def test_lookup_by_identifier(runtime, account, scheme, value, expected):
    load_rows(
        runtime, {"category": "book", "title": "Dune", "identifiers": {"isbn13": "9780441013593"}}
    )
    response = account.client.get("/catalog/lookup", params={"scheme": scheme, "value": value})
    assert [result["title"] for result in response.json()["results"]] == expected


def test_entry_is_read_by_id(runtime, account):
    (entry,) = load_entries(runtime, {"title": "Dune"})
    assert (
        account.client.get(f"/catalog/entries/{entry.id}").json()["results"][0]["title"] == "Dune"
    )


def test_malformed_entry_id_has_no_result(account):
    assert account.client.get("/catalog/entries/unknown").json() == {"results": []}


def test_sources_credit_only_what_was_loaded(runtime, account):
    load_rows(runtime, {"title": "Dune", "source": "omdb.org+wikipedia"})
    sources = account.client.get("/catalog/sources").json()["sources"]
    assert [(source["name"], source["license"]) for source in sources] == [
        ("omdb.org", "CC BY 2.0 DE"),
        ("Wikipedia", "CC BY-SA 4.0"),
    ]
