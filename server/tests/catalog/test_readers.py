"""Each test writes a small dump in the layout that its publisher uses."""

import bz2
import gzip
import json
import sqlite3
import tarfile
from contextlib import closing

import pytest

from sayso.catalog.readers.formats import DumpFormat
from tests.support.catalog import assert_fields, join_json_lines

OMDB_TABLES = {
    "all_movies": [
        '"id","name","parent_id","date"',
        r'"1","Lola rennt",\N,"1998-08-20"',
        r'"3","N",\N,\N',
    ],
    "all_series": ['"id","name","parent_id","date"', r'"2","The Wire",\N,"2008-03-09"'],
    "all_seasons": [
        '"id","name","parent_id","date"',
        '"20","Season 1","2","2002-09-08"',
        '"21","Season 2","2","2003-08-24"',
        r'"22","Specials","2",\N',
    ],
    "all_votes": ['"movie_id","vote_average","votes_count"', '"1","7.2857","70"', '"2","10","1"'],
    "all_movie_aliases_iso": [
        '"movie_id","name","language_iso_639_1","official_translation"',
        '"1","Run Lola Run","en","1"',
    ],
    "movie_abstracts_en": ['"movie_id","abstract"', r'"1","\"Lola\" runs."'],
    "movie_links": [
        '"source","key","movie_id","language_iso_639_1"',
        '"imdbmovie","tt0130827","1","xx"',
    ],
    "image_ids": [
        '"image_id","object_id","object_type","image_version"',
        r'"8","1","Person",\N',
        r'"9","1","Movie",\N',
    ],
    "trailers": [
        '"trailer_id","key","movie_id","language_iso_639_1","source"',
        '"1","abcdefghijk","1","en","youtube"',
    ],
    "all_casts": ['"movie_id","person_id","job_id","role","position"', r'"1","5","21",\N,"1"'],
    "all_people": ['"id","name"', '"5","Tom Tykwer"'],
}


@pytest.fixture
def omdb_entries(tmp_path, load_directory):
    for name, lines in OMDB_TABLES.items():
        (tmp_path / f"{name}.csv.bz2").write_bytes(bz2.compress("\n".join(lines).encode()))
    return {entry.title: entry for entry in load_directory(DumpFormat.OMDB)}


def test_omdb_joins_the_tables_of_a_movie(omdb_entries):
    assert_fields(
        omdb_entries["Run Lola Run"],
        alternative_titles=["Lola rennt"],
        year=1998,
        creator="Tom Tykwer",
        description='"Lola" runs.',
        rating=7.3,
        rating_source="omdb.org",
        artwork_url="https://www.omdb.org/image/default/9.jpeg",
        trailer_url="https://www.youtube.com/watch?v=abcdefghijk",
        identifiers=["omdb:1", "imdb:tt0130827"],
    )


def test_omdb_series_has_its_first_year_and_no_specials(omdb_entries):
    assert_fields(omdb_entries["The Wire"], category="tv", year=2002, season_count=2)


def test_omdb_rating_of_one_vote_is_dropped(omdb_entries):
    assert omdb_entries["The Wire"].rating is None


def test_tvmaze_combines_an_index_page_with_aired_seasons(tmp_path, load_directory):
    show = {
        "id": 1,
        "name": "Dark",
        "premiered": "2017-12-01",
        "summary": "<p><b>Dark</b>, a mystery.</p><p>Past &amp; future.</p>",
        "rating": {"average": 8.2},
        "weight": 98,
        "image": None,
        "externals": {"imdb": None},
    }
    seasons = [{"premiereDate": date} for date in ("2017-12-01", "2019-06-21", "2099-01-01", None)]
    (tmp_path / "page-0.json").write_text(json.dumps([show]))
    (tmp_path / "page-1.json").write_text("[]")
    (tmp_path / "show-1.json").write_text(json.dumps({**show, "_embedded": {"seasons": seasons}}))
    (entry,) = load_directory(DumpFormat.TVMAZE)
    assert_fields(
        entry, year=2017, description="Dark, a mystery. Past & future.", rating=8.2, season_count=2
    )


def test_openlibrary_joins_the_works_that_have_readers(tmp_path, load_directory):
    work = {
        "key": "/works/OL1W",
        "title": "Dune",
        "authors": [{"author": {"key": "/authors/OL1A"}}],
        "covers": [-1, 7],
        "description": {"type": "/type/text", "value": "Sand."},
    }
    edition = {"key": "/books/OL1M", "works": [{"key": "/works/OL1W"}]}
    documents = {
        "work": [work, {"key": "/works/OL2W", "title": "Unread"}],
        "author": [{"key": "/authors/OL1A", "name": "Frank Herbert"}],
        "edition": [
            {**edition, "publish_date": "August 2, 2005", "isbn_10": ["0441013597"]},
            {**edition, "publish_date": "1965"},
        ],
    }
    for name, rows in documents.items():
        lines = [f"/type/{name}\t{row['key']}\t1\t2020-01-01\t{json.dumps(row)}\n" for row in rows]
        (tmp_path / f"ol_dump_{name}s_latest.txt.gz").write_bytes(
            gzip.compress("".join(lines).encode())
        )
    ratings = [f"/works/OL1W\t\\N\t{rating}\t2020-01-01\n" for rating in (5, 4, 3)]
    (tmp_path / "ol_dump_ratings_latest.txt").write_text("".join(ratings))
    (entry,) = load_directory(DumpFormat.OPENLIBRARY)
    assert_fields(
        entry,
        year=1965,
        creator="Frank Herbert",
        description="Sand.",
        rating=8,
        artwork_url="https://covers.openlibrary.org/b/id/7-L.jpg?default=false",
        identifiers=["openlibrary:OL1W", "isbn13:9780441013593"],
    )


def test_musicbrainz_reads_albums_without_their_ratings(tmp_path, tmp_path_factory, load_directory):
    album = {
        "id": "a1",
        "title": "Raising Sand",
        "primary-type": "Album",
        "secondary-types": [],
        "first-release-date": "2007-10-23",
        "artist-credit": [
            {"name": "Robert Plant", "joinphrase": " & "},
            {"name": "Alison Krauss", "joinphrase": ""},
        ],
        "relations": [
            {"url": {"resource": "https://www.wikidata.org/wiki/Q1"}},
            {"type": "tribute"},
        ],
        "rating": {"value": 4.5},
    }
    member_path = tmp_path_factory.mktemp("member") / "lines"
    member_path.write_text(
        join_json_lines([album, {**album, "id": "s1", "primary-type": "Single"}])
    )
    with tarfile.open(tmp_path / "release-group.tar.xz", "w:xz") as archive:
        archive.add(__file__, "README")
        archive.add(member_path, "mbdump/release-group")
    (entry,) = load_directory(DumpFormat.MUSICBRAINZ)
    assert_fields(
        entry,
        creator="Robert Plant & Alison Krauss",
        year=2007,
        rating=None,
        identifiers=["musicbrainz:a1", "wikidata:Q1"],
    )


def test_podcastindex_reads_live_feeds_without_email_addresses(
    tmp_path, tmp_path_factory, load_directory
):
    database_path = tmp_path_factory.mktemp("member") / "feeds.db"
    with closing(sqlite3.connect(database_path)) as database:
        database.executescript("""
            CREATE TABLE podcasts (id, podcastGuid, title, itunesAuthor, description, imageUrl,
                itunesId, popularityScore, episodeCount, dead);
            INSERT INTO podcasts VALUES
                (1, 'g1', 'Tides', 'Sea Radio', '<p>Waves. host@example.com</p>', '', '', 9, 5, 0),
                (2, 'g2', 'Ended', '', '', '', 12, 1, 5, 1);
        """)
    with tarfile.open(tmp_path / "podcastindex_feeds.db.tgz", "w:gz") as archive:
        archive.add(database_path, "./podcastindex_feeds.db")
    (entry,) = load_directory(DumpFormat.PODCASTINDEX)
    assert_fields(
        entry,
        title="Tides",
        creator="Sea Radio",
        description="Waves.",
        identifiers=["podcastGuid:g1"],
    )


@pytest.mark.parametrize(
    ("header", "separator", "footer"),
    [
        ("", "\n", "\n"),
        ('{"type": "FeatureCollection", "features": [\n', ",\n", "]}"),
        ('{"type": "FeatureCollection", "features": [\n', ",\n", "\n]}\n"),
        ('{"type": "FeatureCollection", "features": [', ",", "]}"),
    ],
)
def test_overture_reads_open_food_places(tmp_path, load_directory, header, separator, footer):
    place = {
        "names": {"primary": "Fika"},
        "taxonomy": {"hierarchy": ["food_and_drink", "cafe"]},
        "confidence": 0.9,
        "sources": [{"dataset": "meta"}],
        "addresses": [{"freeform": "1 Main St", "locality": "Oslo", "region": None}],
    }
    exclusions = [
        {"taxonomy": {"hierarchy": ["shopping"]}},
        {"confidence": 0.2},
        {"operating_status": "permanently_closed"},
    ]
    features = [
        {
            "type": "Feature",
            "id": str(index),
            "geometry": {"coordinates": [10.75, 59.91]},
            "properties": place | changes,
        }
        for index, changes in enumerate([*exclusions, {}])
    ]
    (tmp_path / "places.geojson").write_text(header + join_json_lines(features, separator) + footer)
    (entry,) = load_directory(DumpFormat.OVERTURE)
    assert_fields(entry, title="Fika", address="1 Main St, Oslo", lat=59.91, lng=10.75)
