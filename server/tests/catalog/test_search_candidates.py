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
    load_rows(runtime, *build_rows("Tide {}", 50), {"title": "The Tightrope Walker"})
    assert search_titles("the ti")[0] == "The Tightrope Walker"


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
