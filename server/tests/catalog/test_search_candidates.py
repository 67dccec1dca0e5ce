"""Search reads a bounded number of titles. These catalogs have more matches than that."""

from tests.support.catalog import load_rows


def build_rows(title_format, count, **fields):
    return [{"title": title_format.format(number), **fields} for number in range(count)]


def test_best_known_completion_leads_whatever_its_alphabetical_position(runtime, search_titles):
    load_rows(
        runtime,
        *build_rows("Other {}", 3000, popularity=10),
        *build_rows("Storm Alley {}", 100),
        {"title": "Storm Zone Seven", "popularity": 1},
    )
    assert search_titles("stor")[0] == "Storm Zone Seven"


def test_completions_without_the_typed_article_leave_room_for_those_with_it(runtime, search_titles):
    load_rows(
        runtime, *build_rows("Tide {} of the Sea", 50), {"title": "The Tightrope Walker of Paris"}
    )
    assert search_titles("the ti")[0] == "The Tightrope Walker of Paris"


def test_popular_completion_is_found_behind_many_completions_and_word_matches(
    runtime, search_titles
):
    load_rows(
        runtime,
        *build_rows("Christmas {}", 250),
        *build_rows("Film {}", 25, creator="Chris Lee", popularity=10),
        {"title": "Chronicle", "popularity": 9},
    )
    assert search_titles("chr")[0] == "Chronicle"


def test_branches_of_a_chain_fill_the_results(runtime, search):
    branches = [
        {"category": "place", "title": "Fika", "address": f"{n} Main St"} for n in range(30)
    ]
    load_rows(runtime, *branches)
    assert len(search("fika", "/places/search")) == 20


def test_completions_are_not_counted_again_as_word_matches(runtime, search_titles):
    load_rows(runtime, *build_rows("Storm {}", 10), *build_rows("Perfect Winter Storm {}", 10))
    assert len(search_titles("storm")) == 20


def test_well_known_word_match_is_found_among_many_completions(runtime, search_titles):
    load_rows(runtime, *build_rows("Storm {}", 50), {"title": "Perfect Storm", "popularity": 1})
    assert search_titles("storm")[0] == "Perfect Storm"


def test_well_known_place_is_found_among_many_unranked_ones(runtime, search_titles):
    load_rows(
        runtime,
        *build_rows("Pizza Corner {}", 250, category="place"),
        {"category": "place", "title": "Pizzeria Bianco", "popularity": 1},
    )
    assert search_titles("pizz", path="/places/search")[0] == "Pizzeria Bianco"


def test_abbreviated_title_needs_no_spelling_correction(runtime, search, record_queries):
    load_rows(runtime, {"title": "The Shawshank Redemption"})
    with record_queries() as statements:
        search("shaw redem")
    assert len(statements) == 1
