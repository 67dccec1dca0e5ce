"""The order of matches whose popularity is equal."""

from tests.support.catalog import load_rows


def test_several_completions_precede_a_title_one_typo_away(runtime, search_titles):
    titles = ["Heat", "Heaven Can Wait", "Heavenly Creatures", "Heavy Metal Parking Lot"]
    load_rows(runtime, *({"title": title} for title in titles))
    assert search_titles("heav")[-1] == "Heat"


def test_completion_precedes_a_work_whose_creator_has_the_word(runtime, search_titles):
    load_rows(runtime, {"title": "Arrival", "creator": "Sam Lee"}, {"title": "Samsara Diaries"})
    assert search_titles("sam") == ["Samsara Diaries", "Arrival"]


def test_whole_name_of_a_creator_precedes_part_of_one(runtime, search_titles):
    load_rows(
        runtime,
        {"title": "Pink Moon", "creator": "Nick Drake", "year": 1972},
        {"title": "Take Care", "creator": "Drake"},
    )
    assert search_titles("drake") == ["Take Care", "Pink Moon"]
