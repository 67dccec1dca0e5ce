import json

import pytest

from sayso.imports.errors import ImportFileError
from sayso.imports.limits import MAX_FILE_BYTES, MAX_UNPACKED_BYTES
from tests.support.imports import (
    build_archive,
    build_numbered_csv,
    format_day,
    parse_content,
    parse_rows,
    parse_titles,
)

CLEAN_CSV = "Title,Category,Recommended by\nAmélie,movie,Zoë\nDune,book,Sam\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_CSV.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_CSV.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_CSV.replace(",", "|"), id="pipes"),
        pytest.param(CLEAN_CSV.replace(",", " , "), id="padding"),
        pytest.param("sep=;\n" + CLEAN_CSV.replace(",", ";"), id="separator directive"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_CSV.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_CSV.encode("utf-8-sig"), id="BOM"),
        pytest.param(CLEAN_CSV.encode("utf-16"), id="UTF-16"),
        pytest.param(CLEAN_CSV.encode("cp1252"), id="cp1252"),
        pytest.param(CLEAN_CSV.replace("Title", " TITLE "), id="header case"),
        pytest.param(CLEAN_CSV.replace("Recommended by", "recommended_by"), id="snake case"),
        pytest.param("My list,,\n\n" + CLEAN_CSV, id="caption"),
        pytest.param(CLEAN_CSV.replace("\n", "\n\n,,\n"), id="blank rows"),
        pytest.param(CLEAN_CSV.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(CLEAN_CSV + "Title,Category,Recommended by\n", id="repeated header"),
        pytest.param(f"```csv\n{CLEAN_CSV}```", id="code fence"),
    ],
)
def test_resaved_csv_gives_the_same_rows(content):
    rows = [(row.title, row.category, row.recommender) for row in parse_rows(content)]

    assert rows == [("Amélie", "movie", "Zoë"), ("Dune", "book", "Sam")]


@pytest.mark.parametrize("title", ["Nuë Föbü-Beçdövä", "缆改糠剿" * 30, "@#$% →"])
def test_unusual_utf8_is_not_read_as_cp1252(title):
    assert parse_titles(f"Title\n{title}\n") == [title]


def test_file_without_header_keeps_its_first_row():
    assert parse_titles("Dune,book,read\nEmma,book,read\n") == ["Dune", "Emma"]


def test_single_column_keeps_unquoted_commas():
    assert parse_titles("Title\nParis, Texas\nHeat\nAlien\n") == ["Paris, Texas", "Heat", "Alien"]


def test_row_with_more_cells_than_the_header_fails():
    rows = parse_rows("Title,Year\nParis, Texas,1984\nHeat,1995\n")

    assert [row.failure for row in rows] == ["extra_cells", None]


def test_table_without_title_column_fails_every_row():
    parsed = parse_content("Date,Ran today,Slept\n2024-12-01,No,Yes\n2024-12-02,No,No\n")

    assert [row.failure for row in parsed.rows] == ["missing_title"] * 2


def test_mapping_overrides_and_excludes_columns():
    [row] = parse_rows("Title,Pick,Notes\nx,Heat,y\n", mapping={"title": "Pick", "note": None})

    assert (row.title, row.note) == ("Heat", None)


@pytest.mark.parametrize(
    ("options", "expected"),
    [({}, "movie"), ({"source": "readingSite"}, "book"), ({"default_category": "music"}, "music")],
)
def test_unknown_category_takes_the_default(options, expected):
    [row] = parse_rows("Title,Category\nBlue,gadget\n", **options)

    assert row.category == expected


@pytest.mark.parametrize(
    "value",
    [
        "2024-03-15",
        "2024/3/15",
        "15.03.2024",
        "3/15/24",
        "March 15, 2024 8:45 AM",
        "15-Mar-24",
        "45366",
        "2024-03-15T12:00:00Z",
        "2024-01-05 → 2024-03-15",
        "1710504000000",
    ],
)
def test_date_notations(value):
    [row] = parse_rows(f'Title,Date added\nHeat,"{value}"\n')

    assert format_day(row.added_at) == "2024-03-15"


def test_ambiguous_date_order_is_offered_as_a_choice():
    content = "Title,Date added,Note\nHeat,01/02/2024,\n"

    assert parse_content(content).date_order == "monthFirst"
    assert format_day(parse_rows(content, date_order="dayFirst")[0].added_at) == "2024-02-01"


def test_unreadable_date_is_reported_and_the_row_kept():
    [row] = parse_rows("Title,Date added\nHeat,last summer\n")

    assert (row.failure, row.warning) == (None, "date_unreadable")


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("Yes", True),
        ("TRUE", True),
        ("✓", True),
        ("Read", True),
        ("2024-03-15", True),
        ("No", False),
        ("Want to read", False),
        ("Reading", False),
        ("0", False),
        ("", False),
    ],
)
def test_status_values(status, expected):
    assert parse_rows(f"Title,Status\nHeat,{status}\n")[0].is_done is expected


def test_long_text_is_shortened_and_reported():
    [row] = parse_rows(f"Title,Note\n{'é' * 300},{'n' * 200_000}\n")

    assert (len(row.title), len(row.note), row.warning) == (200, 2000, "text_shortened")


def test_formula_escape_of_an_exported_cell_is_removed():
    assert parse_titles("Title,Note\n'=1+1,\n'Salem's Lot,\n") == ["=1+1", "'Salem's Lot"]


def test_repeated_row_contributes_its_progress():
    first, _ = parse_rows("Title,Done,Note\nHeat,no,First\nHeat,yes,Second\n")

    assert (first.is_done, first.note) == (True, "First\n\nSecond")


@pytest.mark.parametrize(
    "value",
    [
        ["Heat"],
        [{"title": "Heat"}],
        [{"Name": "Heat", "year": None}],
        [{"movie": {"title": "Heat"}}],
        {"tags": [1, 2], "data": {"items": [{"title": "Heat"}]}},
        {"title": "Heat"},
    ],
)
def test_json_shapes(value):
    assert parse_titles(json.dumps(value), "list.json") == ["Heat"]


def test_json_arrays_named_after_categories():
    rows = parse_rows('{"movies": ["Heat"], "books": [{"title": "Emma"}]}', "list.json")

    assert [(row.title, row.category) for row in rows] == [("Heat", "movie"), ("Emma", "book")]


def test_file_at_the_row_limit_is_accepted():
    assert len(parse_rows(build_numbered_csv(5000))) == 5000


@pytest.mark.parametrize(
    ("file_name", "content", "code"),
    [
        ("list.csv", build_numbered_csv(5001), "too_many_rows"),
        ("list.txt", build_numbered_csv(5001), "too_many_rows"),
        ("list.json", json.dumps(["Heat"] * 5001), "too_many_rows"),
        ("list.csv", "Title" + "\n" * 2_000_000, "too_many_rows"),
        ("list.csv", b"a" * (MAX_FILE_BYTES + 1), "file_too_large"),
        ("list.csv", "Title" + ",x" * 200, "too_many_columns"),
        ("list.csv", " \n", "empty_file"),
        ("list.csv", b"Title\n\x00\x81\x00", "unknown_encoding"),
        ("list.json", '[{"title": "Heat"', "malformed_json"),
        ("list.json", "[" * 100_000, "malformed_json"),
        ("list.json", '{"count": 1}', "no_list_found"),
        ("list.opml", "<opml><body>", "malformed_xml"),
        ("list.pdf", b"%PDF-1.7", "unsupported_file_type"),
        ("list.xlsx", build_archive({"xl/workbook.xml": ""}), "spreadsheet_workbook"),
        ("list.zip", build_archive({"a.csv": "Title\nHeat"})[:-30], "malformed_archive"),
        ("list.zip", build_archive({"photo.jpg": "x"}), "no_list_found"),
        ("list.zip", build_archive({"a.csv": " " * (MAX_UNPACKED_BYTES + 1)}), "archive_too_large"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 24 else "content",
)
def test_refused_file_names_the_cause(file_name, content, code):
    with pytest.raises(ImportFileError) as error:
        parse_content(content, file_name)

    assert error.value.code == code


def test_unclosed_quote_names_its_line():
    with pytest.raises(ImportFileError, match="line 3"):
        parse_content('Title,Year\nHeat,1995\n"Alien,1979\nDune,2021\n')


def test_chosen_source_must_fit_the_file():
    with pytest.raises(ImportFileError) as error:
        parse_content(CLEAN_CSV, source="goodreads")

    assert error.value.code == "source_mismatch"
