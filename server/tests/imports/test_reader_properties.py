"""Any input gives storable rows or an ImportFileError."""

import csv
import io
import json
from pathlib import Path

from hypothesis import given, settings
from hypothesis import strategies as st

from sayso.imports.errors import ImportFileError
from sayso.imports.parsing.rows import compute_row_key
from tests.support.imports import build_archive, parse_rows

CASES = [
    (path.name, path.read_bytes())
    for path in sorted((Path(__file__).parent / "cases").glob("[a-z]*"))
]
HEADERS = [
    "Title,Year,Status,Date added,Link,Note",
    "Book Id,Title,Exclusive Shelf,Date Read,ISBN,My Review",
    "Title,Authors,ISBN/UID,Read Status,Last Date Read,Review",
    "Title,Sort Character,Primary Author,Date Read,ISBN,Work id",
    "Date,Name,Year,Letterboxd URI,Rating,Watched Date",
    "Const,Title,Title Type,Your Rating,Created,URL",
    "Title,Note,URL,Comment",
    "Title,Date",
]
JSON_KEYS = (
    "title movie show ids trakt year watched_at notes tracks bannedTracks track uri"
    " features geometry coordinates properties name listContent text textContent"
)

fragments = st.sampled_from(
    [
        *"\"',;\t\n:-()[]#*&\0²",
        " by ",
        " - from ",
        ": Season 1: ",
        "1995",
        "9" * 30,
        "31/12/99",
        "Mar",
        "&#0;",
        "https://",
        "https://www.google.com/maps/",
        "spotify:track:a",
        "2024-01-01T00:00+23:59",
    ]
)
texts = st.lists(fragments | st.text(max_size=5), max_size=8).map("".join)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: (
        st.lists(children, max_size=3)
        | st.dictionaries(st.sampled_from(JSON_KEYS.split()), children, max_size=4)
    ),
    max_leaves=12,
)


def check_rows(content, file_name):
    try:
        rows = parse_rows(content, file_name)
    except ImportFileError as error:
        assert error.message
        return
    for row in rows:
        assert row.failure or (row.title and row.category and compute_row_key(row))
        assert len(row.title) <= 200
        for text in (row.title, row.creator, row.recommender, row.reason, row.note, row.link):
            assert b"\0" not in (text or "").encode()


@given(st.binary(max_size=200), st.sampled_from(["a.csv", "a.json", "a.txt", ""]))
def test_arbitrary_bytes(content, file_name):
    check_rows(content, file_name)


@settings(max_examples=200)
@given(texts)
def test_arbitrary_notes(content):
    check_rows(content.replace("\0", ""), "notes.txt")


@settings(max_examples=200)
@given(st.sampled_from(HEADERS), st.lists(st.lists(texts, max_size=6), max_size=3))
def test_arbitrary_cells_under_known_headers(header, records):
    output = io.StringIO()
    csv.writer(output).writerows([[cell.replace("\0", "") for cell in cells] for cells in records])

    check_rows(f"{header}\n{output.getvalue()}", "list.csv")


@given(json_values)
def test_arbitrary_json_in_known_formats(value):
    for document in (
        value,
        [{"movie": {"ids": {"trakt": value}, "title": value, "year": value}}, value],
        {"tracks": [value], "bannedTracks": []},
        {"type": "FeatureCollection", "features": [value, {"geometry": {"coordinates": value}}]},
        {"userEditedTimestampUsec": 1, "listContent": [value], "createdTimestampUsec": value},
    ):
        check_rows(json.dumps(document), "list.json")


@settings(max_examples=300)
@given(st.sampled_from([*CASES, ("a.zip", build_archive(dict(CASES[:2])))]), st.data())
def test_damaged_files(case, data):
    file_name, content = case
    start = data.draw(st.integers(0, len(content)))
    insertion = data.draw(st.binary(max_size=4))

    check_rows(content[:start] + insertion + content[start + len(insertion) :], file_name)
