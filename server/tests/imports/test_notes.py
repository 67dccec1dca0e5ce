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
        ("Heat ✅", {"title": "Heat", "is_done": True}),
        ("Heat (watched)", {"title": "Heat", "is_done": True}),
        ("Dark (2017–2020)", {"title": "Dark", "year": 2017}),
        ("Heat (1995, from Sam)", {"title": "Heat", "year": 1995, "recommender": "Sam"}),
        ("Heat (Michael Mann, 1995)", {"title": "Heat", "year": 1995, "note": "Michael Mann"}),
        ("- [[Heat (film)|Heat]]", {"title": "Heat"}),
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
        "Argentina, 1985",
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


@pytest.mark.parametrize(
    "heading", ["Books I want to read", "Books for the summer", "Book recs", "Novels in French"]
)
def test_unmarked_heading_after_a_blank_line_sets_the_category(heading):
    rows = parse_rows(f"TV\nDark\n\n{heading}\nEmma", "notes.txt")

    assert [(row.title, row.category) for row in rows] == [("Dark", "tv"), ("Emma", "book")]


@pytest.mark.parametrize("title", ["Our Song", "My Place", "Places in the Heart"])
def test_title_with_a_category_word_is_not_a_heading(title):
    assert parse_titles(f"Alien\n\n{title}\nHeat", "notes.txt") == ["Alien", title, "Heat"]


def test_first_line_without_a_category_can_name_the_list():
    assert parse_titles("Stuff to watch 🍿\n\nHeat\nAlien", "notes.txt") == ["Heat", "Alien"]


def test_subheading_inherits_from_its_heading():
    rows = parse_rows("# Watched\n## 2023\nHeat\n# From Sam\n## Horror\nAlien", "notes.md")

    assert [(row.is_done, row.recommender) for row in rows] == [(True, None), (False, "Sam")]


def test_attribution_below_a_title_belongs_to_it():
    rows = parse_rows("Dune\n- from Sam\nHeat", "notes.txt")

    assert [(row.title, row.recommender) for row in rows] == [("Dune", "Sam"), ("Heat", None)]


def test_indented_remark_and_link_belong_to_the_entry_above():
    [row] = parse_rows("- Heat\n  - see it on film\n  - https://example.com/a", "notes.md")

    assert (row.title, row.note, row.link) == ("Heat", "see it on film", "https://example.com/a")


def test_indented_titles_are_entries():
    assert parse_titles("- Alien\n  - Aliens", "notes.md") == ["Alien", "Aliens"]


def test_front_matter_comments_and_images_are_not_rows():
    content = "---\ntags: [film]\n---\n- Heat\n<!-- sorted -->\n![poster](a.jpg)\n- Alien"

    assert parse_titles(content, "notes.md") == ["Heat", "Alien"]


def test_list_between_rules_is_not_front_matter():
    assert parse_titles("---\nDune: Part Two\nHeat\n---", "notes.md") == ["Dune: Part Two", "Heat"]
