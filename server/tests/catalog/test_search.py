import asyncio

import pytest

from dev.databases import create_temporary_database
from dev.settings import SERVER_DIRECTORY
from sayso.adapters.bundle import build_adapters
from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.search.service import search_entries
from sayso.core.runtime import Runtime
from tests.support.catalog import load_rows

OBSCURE_TITLES = [
    *(
        "The",
        "Love",
        "Up",
        "Godfather",
        "Matrix Revisited",
        "Harry",
        "Potter's Field",
        "Dune Girl",
        "Tarantino",
    ),
    *("L'Avventura Nuova", "Rocky II", "÷", "100% Wolf", "M*A*S*H Bloopers", "Брат"),
    *("Heaven Sent", "Heavy Rain", "Heavy Water"),
]


@pytest.fixture(scope="module")
def find_titles():
    """Searches the starter catalog and a dump of obscure namesakes, loaded once for the module."""
    with create_temporary_database("sayso_test") as settings:
        runtime = Runtime(settings, build_adapters(settings))
        load_catalog(runtime, [SERVER_DIRECTORY / "data" / "starter-catalog"])
        load_rows(runtime, *({"title": title, "year": 1961} for title in OBSCURE_TITLES))

        def find_titles(text, category="movie"):
            results = asyncio.run(search_entries(runtime.read_pool, text, category))
            return [f"{result['title']} ({result['year']})" for result in results]

        yield find_titles
        runtime.close()


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("interst", "Interstellar (2014)"),
        ("shaw redem", "The Shawshank Redemption (1994)"),
        ("AMELIE", "Amélie (2001)"),
        ("schindlers list", "Schindler's List (1993)"),
        ("walle", "WALL·E (2008)"),
        ("spiderman into", "Spider-Man: Into the Spider-Verse (2018)"),
        ("mash bloop", "M*A*S*H Bloopers (1961)"),
        ("avventura nuova", "L'Avventura Nuova (1961)"),
        ("rocky 2", "Rocky II (1961)"),
        ("godfather 2", "The Godfather Part II (1974)"),
        ("twelve angry men", "12 Angry Men (1957)"),
        ("dune 2", "Dune: Part Two (2024)"),
        ("doctor strangelove", "Dr. Strangelove (1964)"),
        ("100% wolf", "100% Wolf (1961)"),
        ("÷", "÷ (1961)"),
    ],
)
def test_finds_partial_and_differently_spelled_titles(find_titles, query, expected):
    assert find_titles(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("incepton", "Inception (2010)"),
        ("onception", "Inception (2010)"),
        ("incpetion", "Inception (2010)"),
        ("jawz", "Jaws (1975)"),
        ("jws", "Jaws (1975)"),
        ("teh matrix", "The Matrix (1999)"),
        ("thematrix", "The Matrix (1999)"),
        ("the dark night", "The Dark Knight (2008)"),
        ("shawshenk", "The Shawshank Redemption (1994)"),
        ("intrestel", "Interstellar (2014)"),
        ("arrival vileneuve", "Arrival (2016)"),
        ("prisoner of askaban", "Harry Potter and the Prisoner of Azkaban (2004)"),
    ],
)
def test_tolerates_one_typo(find_titles, query, expected):
    assert find_titles(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [("godfather", "The Godfather (1972)"), ("the inception", "Inception (2010)")],
)
def test_leading_article_is_optional(find_titles, query, expected):
    assert find_titles(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("dune 1984", "Dune (1984)"),
        ("dune 2021", "Dune (2021)"),
        ("dune by david lynch", "Dune (1984)"),
        ("lynch dune", "Dune (1984)"),
        ("blade runner 2049", "Blade Runner 2049 (2017)"),
        ("parasite 2020", "Parasite (2019)"),
        ("arrival movie", "Arrival (2016)"),
    ],
)
def test_words_after_the_title_select_the_entry(find_titles, query, expected):
    assert find_titles(query)[0] == expected


def test_misspelled_creator_is_not_hidden_by_a_similar_title(find_titles):
    assert "Pulp Fiction (1994)" in find_titles("tarantnio")


def test_creator_alone_lists_their_works(find_titles):
    assert {"Inception (2010)", "Interstellar (2014)"} <= set(find_titles("christopher nolan")[:5])


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("기생충", "Parasite (2019)"),
        ("千と千尋の神隠し", "Spirited Away (2001)"),
        ("神隠し", "Spirited Away (2001)"),
        ("брат", "Брат (1961)"),
    ],
)
def test_finds_original_titles_in_other_scripts(find_titles, query, expected):
    assert find_titles(query)[0] == expected


@pytest.mark.parametrize("query", ["the", "love", "up"])
def test_short_common_query_puts_a_well_known_title_first(find_titles, query):
    assert "(1961)" not in find_titles(query, None)[0]


def test_article_and_one_letter_complete_to_titles_that_start_so(find_titles):
    assert all(title.startswith("The M") for title in find_titles("the m")[:2])


def test_obscure_title_typed_in_full_comes_first(find_titles):
    assert find_titles("harry")[0] == "Harry (1961)"


def test_well_known_title_beats_an_obscure_prefix_match(find_titles):
    assert find_titles("potter")[0].startswith("Harry Potter")


def test_category_restricts_the_results(find_titles):
    assert find_titles("dune", "book")[0] == "Dune (1965)"
    assert "Dune (2021)" not in find_titles("dune", "book")


def test_search_without_a_category_covers_all_works(find_titles):
    assert {"Dune (1965)", "Dune (2021)"} <= set(find_titles("dune", None)[:3])


def test_search_without_a_category_omits_places(find_titles):
    assert find_titles("katz's delicatessen", None) == []


@pytest.mark.parametrize("query", ["qzxwv", "%", "_", "\\", '"{', " ", "\ufdfa" * 200])
def test_query_that_matches_nothing_has_no_results(find_titles, query):
    assert find_titles(query) == []


@pytest.mark.parametrize(("query", "is_found"), [("dune", False), ("d'une", True)])
def test_elided_word_matches_only_with_its_apostrophe(find_titles, query, is_found):
    # The original title is "Anatomie d'une chute".
    assert ("Anatomy of a Fall (2023)" in find_titles(query)) is is_found


def test_category_restricts_the_results_of_several_long_words(find_titles):
    assert "Dune (1965)" in find_titles("frank herbert", "book")
    assert "Dune (1965)" not in find_titles("frank herbert", "movie")


def test_popular_title_one_typo_away_precedes_obscure_completions(find_titles):
    assert find_titles("heav")[0] == "Heat (1995)"


@pytest.mark.parametrize(
    ("query", "expected"), [("the wre", "The Wire (2002)"), ("dak", "Dark (2017)")]
)
def test_four_letter_title_tolerates_a_missing_letter(find_titles, query, expected):
    assert find_titles(query, "tv")[0] == expected
