import pytest

from tests.support.imports import parse_rows, parse_titles


@pytest.mark.parametrize(
    ("value", "expected"),
    [("Non-fiction book", "book"), ("Podcast episode", "podcast"), ("TV mini-series", "tv")],
)
def test_category_is_found_among_other_words(value, expected):
    assert parse_rows(f"Title,Type\nSerial,{value}\n")[0].category == expected


def test_year_after_the_title_is_the_year():
    rows = parse_rows("Title,From\nDune (1984),Sam\nDune (2021),Sam\n")

    assert [(row.title, row.year) for row in rows] == [("Dune", 1984), ("Dune", 2021)]


@pytest.mark.parametrize(
    ("status", "expected"), [("Yes - twice", True), ("Loved it", True), ("Read next", False)]
)
def test_status_in_the_writers_words(status, expected):
    assert parse_rows(f"Title,Status\nEmma,{status}\n")[0].is_done is expected


@pytest.mark.parametrize(
    ("value", "expected"), [("TBD", False), ("not yet", False), ("last summer", True)]
)
def test_date_column_without_a_date(value, expected):
    assert parse_rows(f"Title,Date read\nEmma,{value}\n")[0].is_done is expected


def test_name_beside_a_movie_column_is_not_the_title():
    assert parse_titles("Name,Movie,Why\nSam,Heat,The shootout\n") == ["Heat"]


def test_one_column_per_category_imports_every_cell():
    rows = parse_rows("Movies,Books,TV\nHeat,Emma,Dark\n,Beloved,\n")

    assert [(row.title, row.category) for row in rows] == [
        ("Heat", "movie"),
        ("Emma", "book"),
        ("Dark", "tv"),
        ("Beloved", "book"),
    ]


def test_rule_of_a_markdown_table_is_not_a_row():
    assert parse_titles("| Title | Year |\n|:---|---:|\n| Heat | 1995 |\n", "a.md") == ["Heat"]


def test_every_json_list_of_titles_is_imported():
    content = '{"watched": [{"title": "Heat"}], "next": [{"title": "Alien"}, {"title": "Ran"}]}'

    rows = parse_rows(content, "list.json")

    assert {row.title: row.is_done for row in rows} == {"Heat": True, "Alien": False, "Ran": False}
