import pytest

from tests.support.imports import parse_rows, parse_titles

FIELDS = ("title", "year", "creator", "recommender", "reason", "note", "link", "is_done")


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("- Heat", {"title": "Heat"}),
        ("• Heat  ", {"title": "Heat"}),
        ("12. Heat", {"title": "Heat"}),
        ("* [ ] Heat", {"title": "Heat"}),
        ("- [x] Heat", {"title": "Heat", "is_done": True}),
        ("☑ Heat", {"title": "Heat", "is_done": True}),
        ("- ~~Heat~~", {"title": "Heat", "is_done": True}),
        ("**Heat** (1995)", {"title": "Heat", "year": 1995}),
        (
            "[Heat](https://example.com/a_(b))",
            {"title": "Heat", "link": "https://example.com/a_(b)"},
        ),
        ("Heat https://example.com/a", {"title": "Heat", "link": "https://example.com/a"}),
        (
            "https://example.com/a",
            {"title": "https://example.com/a", "link": "https://example.com/a"},
        ),
        ("Emma by Jane Austen", {"title": "Emma", "creator": "Jane Austen"}),
        ("Bird by Bird by Anne Lamott", {"title": "Bird by Bird", "creator": "Anne Lamott"}),
        ("Heat - from Sam", {"title": "Heat", "recommender": "Sam"}),
        ("Heat (via Aunt May)", {"title": "Heat", "recommender": "Aunt May"}),
        ("Heat, recommended by Sam", {"title": "Heat", "recommender": "Sam"}),
        (
            "Heat (1995) — from Sam: see it big",
            {"title": "Heat", "year": 1995, "recommender": "Sam", "reason": "see it big"},
        ),
        ("Heat - the best shootout", {"title": "Heat", "note": "the best shootout"}),
        ("Heat (too long)", {"title": "Heat", "note": "too long"}),
    ],
)
def test_line_is_split_into_fields(line, expected):
    [row] = parse_rows(line, "notes.txt")

    assert {field: getattr(row, field) for field in FIELDS if getattr(row, field)} == expected


@pytest.mark.parametrize(
    "title",
    [
        "1917",
        "2001: A Space Odyssey",
        "12 Angry Men",
        "Blade Runner 2049",
        "(500) Days of Summer",
        "Birdman (Or the Unexpected Virtue of Ignorance)",
        "Stand by Me",
        "North by Northwest",
        "Call Me by Your Name",
        "Escape from New York",
        "Mission: Impossible - Fallout",
        "007 - From Russia with Love",
        "M*A*S*H",
        "Book Club",
        "The Truman Show",
        "[REC]",
    ],
)
def test_title_is_not_split(title):
    assert parse_titles(f"{title}\nHeat", "notes.txt") == [title, "Heat"]


def test_headings_set_the_category():
    rows = parse_rows("# Books\n## Classics\nEmma\n\nTV shows:\nDark\n\nPodcasts\nSerial", "a.md")

    assert [(row.title, row.category) for row in rows] == [
        ("Emma", "book"),
        ("Dark", "tv"),
        ("Serial", "podcast"),
    ]


def test_heading_names_the_recommender():
    rows = parse_rows("From Sam:\n- Heat\n\nOthers:\n- Alien", "notes.txt")

    assert [row.recommender for row in rows] == ["Sam", None]


def test_heading_marks_its_entries_finished():
    rows = parse_rows("# Books to read\nEmma\n# Already read\nDune", "notes.txt")

    assert [row.is_done for row in rows] == [False, True]


def test_unmarked_first_line_names_the_list():
    assert parse_titles("French movies to watch\n\nAmélie\nLa Haine", "a.txt") == [
        "Amélie",
        "La Haine",
    ]


def test_file_name_suggests_the_category():
    assert parse_rows("Bufalina", "places to eat.md")[0].category == "place"


def test_rules_and_empty_bullets_are_not_rows():
    assert parse_titles("- Heat\n---\n- \n- [ ]\n- Alien", "notes.md") == ["Heat", "Alien"]
