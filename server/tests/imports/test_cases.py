"""Each file in cases/ is modelled on a class of fault that importers are known for."""

from pathlib import Path

import pytest

from tests.support.catalog import load_entries
from tests.support.imports import get_counts, pull_library

CASES_DIRECTORY = Path(__file__).parent / "cases"


@pytest.fixture
def import_case(account, import_file):
    """Import a case, and return its counts and the listed fields of every item."""

    def run(file_name, *fields):
        job = import_file(account, (CASES_DIRECTORY / file_name).read_bytes(), file_name)
        library = pull_library(account)
        names = {person["id"]: person["name"] for person in library["people"]}
        for item in library["items"]:
            item["doneDay"] = item["doneAt"] and item["doneAt"][:10]
            item["recommender"] = names.get(item["recommenderId"])
        return get_counts(job), {tuple(item[f] for f in fields) for item in library["items"]}

    return run


def test_read_book_without_date_is_done_without_done_at(import_case):
    assert import_case("goodreads_read_without_date.csv", "title", "status", "doneDay") == (
        (3, 0, 0),
        {
            ("Middlemarch", "done", None),
            ("Persuasion", "done", "2021-08-15"),
            ("Moby-Dick", "todo", None),
        },
    )


def test_books_without_isbn_match_by_title_without_series(runtime, import_case):
    entries = load_entries(
        runtime,
        {"category": "book", "title": "A Wizard of Earthsea", "creator": "Ursula K. Le Guin"},
        {"category": "book", "title": "Gaudy Night", "creator": "Dorothy L. Sayers"},
    )

    assert import_case("goodreads_empty_isbn.csv", "externalId") == (
        (2, 0, 0),
        {(entry.id,) for entry in entries},
    )


def test_imdb_title_types_decide_the_category(import_case):
    assert import_case("imdb_title_types.csv", "title", "category", "year") == (
        (5, 0, 0),
        {
            ("Fargo", "movie", 1996),
            ("Duel", "movie", 1971),
            ("Fargo", "tv", 2014),
            ("Band of Brothers", "tv", 2001),
            ("The Wire", "tv", 2002),
        },
    )


def test_letterboxd_list_description_is_not_an_item(import_case):
    assert import_case("letterboxd_list_preamble.csv", "title", "year", "status", "note") == (
        (2, 0, 0),
        {
            ("Tokyo Story", 1953, "todo", None),
            ("Paris, Texas", 1984, "todo", "Sam says the ending is worth it"),
        },
    )


def test_netflix_date_order_is_inferred_from_the_whole_file(import_case):
    assert import_case("netflix_day_first_dates.csv", "title", "doneDay") == (
        (3, 0, 0),
        {("Roma", "2022-02-28"), ("Okja", "2022-02-03"), ("Klaus", "2021-12-11")},
    )


def test_netflix_episodes_merge_into_unfinished_shows(import_case):
    assert import_case("netflix_colon_titles.csv", "title", "category", "status") == (
        (3, 2, 0),
        {
            ("Glass Onion: A Knives Out Mystery", "movie", "done"),
            ("Avatar: The Last Airbender", "tv", "todo"),
            ("Dark", "tv", "todo"),
        },
    )


def test_year_separates_movies_with_one_title(import_case):
    assert import_case("notes_title_with_year.txt", "title", "year") == (
        (4, 0, 0),
        {("Solaris", 1972), ("Solaris", 2002), ("Heat", 1995), ("Amélie", None)},
    )


def test_opml_with_bare_ampersands(import_case):
    assert import_case("opml_unescaped_ampersand.opml", "title", "category") == (
        (2, 0, 0),
        {("Salt & Pepper", "podcast"), ("Q&A Hour", "podcast")},
    )


def test_trakt_null_fields_and_one_id_for_a_show_and_a_movie(import_case):
    assert import_case("trakt_null_fields.json", "title", "category", "year") == (
        (3, 0, 0),
        {
            ("Untitled Harbor Drama", "tv", None),
            ("Untitled Desert Film", "movie", None),
            ("Winter Orchard", "movie", 2031),
        },
    )


def test_byte_order_mark_does_not_hide_the_header(import_case):
    assert import_case("generic_utf8_bom.csv", "title", "category", "recommender") == (
        (2, 0, 0),
        {("Beloved", "book", "Sam"), ("Kind of Blue", "music", "Zoë")},
    )


@pytest.mark.parametrize("path", sorted(CASES_DIRECTORY.glob("[a-z]*")), ids=lambda path: path.name)
def test_second_import_changes_nothing(account, import_file, path):
    import_file(account, path.read_bytes(), path.name)
    library = pull_library(account)

    job = import_file(account, path.read_bytes(), path.name)

    assert get_counts(job) == (0, job["total"], 0)
    assert pull_library(account) == library
