import pytest

from sayso.catalog.loading import pipeline
from tests.support.catalog import load_entries, load_rows

DUNE = {"source": "first", "sourceId": "1", "title": "Dune", "year": 2021}
OTHER_DUNE = {**DUNE, "source": "second"}


def test_loading_again_changes_nothing(runtime):
    load_rows(runtime, DUNE, OTHER_DUNE)
    report = load_rows(runtime, DUNE, OTHER_DUNE)
    assert (report.added_count, report.updated_count, report.unchanged_count) == (0, 0, 2)


def test_entry_id_is_derived_from_the_source_record(runtime):
    assert load_entries(runtime, DUNE)[0].id == "9f1b3890-425e-8838-8e82-f64728b2d9f5"


def test_corrected_record_updates_its_entry_in_place(runtime, search):
    (entry,) = load_entries(runtime, DUNE)
    load_rows(runtime, {**DUNE, "title": "Arrakis", "year": 2020})
    assert [(result["id"], result["year"]) for result in search("arrakis")] == [(entry.id, 2020)]


def test_merged_record_is_recognized_after_its_title_changes(runtime, read_entries):
    load_rows(runtime, DUNE, OTHER_DUNE)
    load_rows(runtime, {**OTHER_DUNE, "title": "Arrakis", "year": 1900})
    assert [(entry.title, entry.year) for entry in read_entries()] == [("Dune", 2021)]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({}, {"title": "DUNE"}),
        ({"identifiers": {"imdb": "tt1"}}, {"title": "Duna", "identifiers": {"imdb": "tt1"}}),
        ({}, {"title": "Duna", "alternativeTitles": ["Dune"]}),
        ({"creator": "Denis Villeneuve"}, {"creator": "Villeneuve, Denis", "year": 2020}),
        (
            {"category": "place", "lat": 38.71, "lng": -9.14},
            {"category": "place", "lat": 38.7102, "lng": -9.1401},
        ),
    ],
)
def test_same_work_from_two_sources_becomes_one_entry(runtime, read_entries, first, second):
    (entry,) = load_entries(runtime, {**DUNE, **first})
    load_rows(runtime, {**OTHER_DUNE, **second})
    assert [str(stored.id) for stored in read_entries()] == [entry.id]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({}, {"year": 1984}),
        ({}, {"year": None}),
        ({}, {"category": "book"}),
        ({}, {"source": "first", "sourceId": "2"}),
        ({"creator": "Denis Villeneuve"}, {"creator": "David Lynch"}),
        ({"identifiers": {"imdb": "tt1"}}, {"identifiers": {"imdb": "tt2"}}),
        (
            {"identifiers": {"enwiki": "Dune", "imdb": "tt1"}},
            {"identifiers": {"enwiki": "Dune", "imdb": "tt2"}},
        ),
        (
            {"category": "place", "lat": 38.71, "lng": -9.14},
            {"category": "place", "lat": 38.72, "lng": -9.14},
        ),
    ],
)
def test_different_works_of_one_title_stay_apart(runtime, read_entries, first, second):
    load_rows(runtime, {**DUNE, **first}, {**OTHER_DUNE, **second})
    assert len(read_entries()) == 2


def test_only_one_record_of_a_source_joins_an_entry(runtime, read_entries):
    load_rows(runtime, DUNE, OTHER_DUNE, {**OTHER_DUNE, "sourceId": "2"})
    assert sorted(entry.sources for entry in read_entries()) == [["first", "second"], ["second"]]


def test_second_source_fills_only_empty_fields(runtime, read_entries):
    load_rows(runtime, {**DUNE, "description": "First."})
    load_rows(runtime, {**OTHER_DUNE, "description": "Second.", "creator": "Denis Villeneuve"})
    (entry,) = read_entries()
    assert (entry.description, entry.creator) == ("First.", "Denis Villeneuve")


def test_starter_catalog_replaces_the_text_of_a_dump(runtime, read_entries):
    load_rows(runtime, {**DUNE, "description": "Dump."})
    load_rows(runtime, {**DUNE, "source": "sayso", "description": "Starter."})
    load_rows(runtime, {**DUNE, "description": "Dump, revised."})
    assert read_entries()[0].description == "Starter."


@pytest.mark.parametrize("step", [1, -1])
def test_rating_with_more_votes_wins_in_either_order(runtime, read_entries, step):
    rows = [
        {**DUNE, "rating": 5, "ratingVotes": 3},
        {**OTHER_DUNE, "rating": 8, "ratingVotes": 900},
    ]
    load_rows(runtime, *rows[::step])
    (entry,) = read_entries()
    assert (entry.rating, entry.rating_source) == (8, "second")


def test_older_source_does_not_remove_seasons(runtime, read_entries):
    load_rows(runtime, {**DUNE, "seasonCount": 2}, {**OTHER_DUNE, "seasonCount": 3})
    load_rows(runtime, {**DUNE, "seasonCount": 2})
    assert read_entries()[0].season_count == 3


def test_enrichment_record_creates_no_entry(runtime, read_entries):
    report = load_rows(runtime, {**DUNE, "isEnrichment": True})
    assert (report.unmatched_count, read_entries()) == (1, [])


def test_record_repeated_in_concurrent_batches_creates_one_entry(runtime, monkeypatch):
    monkeypatch.setattr(pipeline, "BATCH_SIZE", 1)
    report = load_rows(runtime, *[DUNE] * 12)
    assert (report.added_count, report.unchanged_count) == (1, 11)


def test_popularity_is_comparable_between_categories(runtime, search_titles):
    books = [
        {"category": "book", "title": f"Storm Book {rank}", "popularity": 9e6 / rank}
        for rank in range(1, 9)
    ]
    films = [{"title": f"Storm Film {rank}", "popularity": 9 - rank} for rank in range(1, 9)]
    load_rows(runtime, *books, *films)
    assert set(search_titles("storm")[:2]) == {"Storm Book 1", "Storm Film 1"}


def test_small_update_is_ranked_among_the_whole_dump(runtime, read_entries):
    rows = [{"title": f"Storm {votes}", "popularity": votes} for votes in range(1, 30)]
    load_rows(runtime, *rows)
    assert load_rows(runtime, rows[0]).unchanged_count == 1
