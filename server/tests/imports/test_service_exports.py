import json

import pytest

from tests.support.imports import build_archive, format_day, parse_content, parse_rows, parse_titles

LETTERBOXD_FILMS = "Date,Name,Year,Letterboxd URI\n2020-01-05,Heat,1995,https://boxd.it/a\n"
LETTERBOXD_DIARY = (
    "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date\n"
    "2020-01-06,Heat,1995,https://boxd.it/entry,4,,,2020-01-04\n"
)
LIBRARYTHING_HEADER = "Book Id\tTitle\tSort Character\tPrimary Author\tDate Read\tISBN\tSubjects\n"


def test_goodreads_row():
    [row] = parse_rows(
        "Book Id,Title,Author,ISBN,ISBN13,Year Published,Original Publication Year,"
        "Exclusive Shelf,My Review,Private Notes,Recommended By\n"
        '7,Odyssey,Homer   of Chios,"=""0140268863""","=""""",1997,-700,epics,'
        "Long<br/>but <b>good</b> &amp; wise,Borrowed,Sam\n"
    )

    assert (row.creator, row.year, row.recommender) == ("Homer of Chios", -700, "Sam")
    assert row.note == "Borrowed\n\nLong\nbut good & wise"
    assert row.identifiers == {"goodreads": "7", "isbn13": "9780140268867"}


def test_storygraph_finishes_only_read_books():
    rows = parse_rows(
        "Title,Authors,ISBN/UID,Read Status,Last Date Read\n"
        "Emma,Jane Austen,B08FHBV4ZX,read,2024/03/20\n"
        "Ulysses,James Joyce,,did-not-finish,2023/06/15\n"
    )

    assert [(row.is_done, format_day(row.done_at)) for row in rows] == [
        (True, "2024-03-20"),
        (False, None),
    ]


def test_librarything_has_literal_quotes_and_invalid_bytes():
    line = '1\t"53 jours" à Paris\t2\tPerec, Georges\t[2007-05-08]\t[2070291340]\t'
    [row] = parse_rows((LIBRARYTHING_HEADER + line).encode() + b"Caf\xe9\n", "library.tsv")

    assert (row.title, row.creator) == ('"53 jours" à Paris', "Georges Perec")
    assert format_day(row.done_at) == "2007-05-08"


def test_librarything_resaved_with_quoting():
    content = LIBRARYTHING_HEADER + '1\t"Guns, Germs"\t1\t"Diamond, Jared"\t\t\t\n'

    assert parse_titles(content, "library.tsv") == ["Guns, Germs"]


@pytest.mark.parametrize(
    ("file_name", "options", "expected"),
    [
        ("watched.csv", {}, True),
        ("watchlist.csv", {}, False),
        ("renamed.csv", {"is_finished": True}, True),
    ],
)
def test_letterboxd_watched_state_is_a_choice(file_name, options, expected):
    parsed = parse_content(LETTERBOXD_FILMS, file_name, **options)

    assert (parsed.is_finished, parsed.rows[0].is_done) == (expected, expected)


def test_letterboxd_archive_gives_one_row_per_film():
    parsed = parse_content(
        build_archive(
            {
                "profile.csv": "Date Joined,Username,Location\n2019-01-01,someone,Paris\n",
                "watched.csv": LETTERBOXD_FILMS,
                "diary.csv": LETTERBOXD_DIARY,
                "watchlist.csv": LETTERBOXD_FILMS.replace("Heat", "Casino"),
                "deleted/diary.csv": LETTERBOXD_DIARY.replace("Heat", "Removed"),
            }
        )
    )

    assert parsed.source == "letterboxd"
    assert [(row.title, row.is_done, format_day(row.done_at)) for row in parsed.rows] == [
        ("Heat", True, "2020-01-04"),
        ("Casino", False, None),
    ]


def test_imdb_layout_of_2017():
    [row] = parse_rows(
        '"position","const","created","Title","Title type","You rated"\n'
        '"1","tt0185906","Fri Nov  7 09:07:24 2014","Band of Brothers","Mini-Series","9"\n'
    )

    assert (row.category, row.is_done, format_day(row.added_at)) == ("tv", True, "2014-11-07")
    assert row.identifiers == {"imdb": "tt0185906"}


def test_imdb_video_game_fails():
    [row] = parse_rows("Const,Title,Title Type\ntt2140553,A Game,Video Game\n")

    assert row.failure == "unsupported_type"


def test_trakt_episode_becomes_its_unfinished_show():
    entry = {
        "type": "episode",
        "watched_at": "2026-04-01T11:10:00.000Z",
        "episode": {"title": "Pilot", "ids": {"trakt": 2}},
        "show": {"title": "Dark", "year": 2017, "ids": {"trakt": 1, "imdb": "tt5753856"}},
    }

    [row] = parse_rows(json.dumps([entry]), "history.json")

    assert (row.title, row.category, row.is_done) == ("Dark", "tv", False)


@pytest.mark.parametrize(
    ("titles", "expected"),
    [
        (["Lupin\u00a0: Le retour: Saison\u00a01: Matthieu 7:13"], {("Lupin : Le retour", "tv")}),
        (["Maid: Limited Series: Ponies"], {("Maid", "tv")}),
        (["Stranger Things: Stranger Things 2: Chapter One: MADMAX"], {("Stranger Things", "tv")}),
        (["Lupin: Część 2: Rozdział 6", "Lupin: 1. Kısım: Pilot"], {("Lupin", "tv")}),
        (
            ["Star Wars: Episode VIII: The Last Jedi"],
            {("Star Wars: Episode VIII: The Last Jedi", "movie")},
        ),
        (["Bodyguard: Episode 1"], {("Bodyguard", "tv")}),
        (["Beef: Birds", "Beef: Rapture", "Beef: Cry"], {("Beef", "tv")}),
        (
            ["Kill Bill: Vol. 1", "Kill Bill: Vol. 2"],
            {("Kill Bill: Vol. 1", "movie"), ("Kill Bill: Vol. 2", "movie")},
        ),
    ],
)
def test_netflix_titles(titles, expected):
    rows = parse_rows("Title,Date\n" + "".join(f'"{title}",1/14/23\n' for title in titles))

    assert {(row.title, row.category) for row in rows} == expected


def test_exportify_with_translated_columns():
    [row] = parse_rows(
        "URI du titre,Nom du titre,URI de l'artiste,Nom de l'artiste,Date de sortie,Ajouté par\n"
        "spotify:track:abc,River,spotify:artist:def,Joni Mitchell,1971-06-22,account123\n"
    )

    assert (row.title, row.creator, row.year, row.recommender) == (
        "River",
        "Joni Mitchell",
        1971,
        None,
    )


def test_spotify_library_leaves_out_banned_sections():
    library = {
        "tracks": [{"artist": "Joni Mitchell", "track": "River"}],
        "shows": [{"name": "Serial", "publisher": "Serial Productions"}],
        "bannedTracks": [{"artist": "Anyone", "track": "Banned"}],
    }

    rows = parse_rows(json.dumps(library), "YourLibrary.json")

    assert [(row.title, row.category) for row in rows] == [
        ("River", "music"),
        ("Serial", "podcast"),
    ]


def test_opml_feed_url_is_only_kept_as_the_podcast_guid():
    [row] = parse_rows('<opml><outline title="News" xmlUrl="https://podnews.net/rss/"/></opml>')

    assert row.identifiers == {"podcastGuid": "9b024349-ccf0-5f69-a609-6b82873eab3c"}
    assert "podnews" not in repr(row)


def test_opml_entities_are_not_expanded():
    content = (
        '<!DOCTYPE opml [<!ENTITY a "expanded">]><opml><outline text="&a;" xmlUrl="x"/></opml>'
    )

    assert parse_titles(content, "feeds.opml") == ["&a;"]


def test_maps_list_and_saved_places_agree_on_the_place_id():
    [listed] = parse_rows(
        "Title,Note,URL,Tags,Comment\n,,,,\n"
        "Bufalina,Go early,https://www.google.com/maps/place/Bufalina/data=!1s0x1:0xff,,\n"
    )
    feature = {
        "geometry": {"coordinates": [-97.7, 30.2]},
        "properties": {
            "google_maps_url": "http://maps.google.com/?cid=255",
            "location": {"name": "Bufalina"},
        },
    }
    [saved] = parse_rows(json.dumps({"type": "FeatureCollection", "features": [feature]}), "a.json")

    assert (listed.note, listed.source_id) == ("Go early", saved.source_id)
    assert (saved.lat, saved.lng) == (30.2, -97.7)


def test_keep_archive_skips_trashed_notes():
    def build_note(**fields):
        return json.dumps({"userEditedTimestampUsec": 1690866308447000, **fields})

    rows = parse_rows(
        build_archive(
            {
                "Keep/a.json": build_note(
                    title="Books", listContent=[{"text": "Emma", "isChecked": True}]
                ),
                "Keep/b.json": build_note(isTrashed=True, textContent="Deleted"),
                "Keep/Labels.txt": "Label",
            }
        )
    )

    assert [(row.title, row.category, row.is_done) for row in rows] == [("Emma", "book", True)]


def test_notion_archive_reads_the_complete_copy_of_a_database():
    stem = f"Books {'a1' * 16}"
    archive = build_archive(
        {
            f"{stem}.csv": "Name\nEmma\n",
            f"{stem}_all.csv": "Name,Read\nEmma,Yes\n",
            "Emma.md": "Text",
        }
    )

    parsed = parse_content(archive)

    assert parsed.source == "notion"
    assert [(row.title, row.category, row.is_done) for row in parsed.rows] == [
        ("Emma", "book", True)
    ]


@pytest.mark.parametrize(
    ("title_type", "expected"),
    [("Serie de TV", "tv"), ("Mini-série télévisée", "tv"), ("Fernsehserie", "tv")],
)
def test_imdb_series_type_can_be_translated(title_type, expected):
    [row] = parse_rows(f"Const,Title,Title Type\ntt0000001,Dark,{title_type}\n")

    assert row.category == expected


def test_letterboxd_list_is_not_finished_because_of_its_name():
    content = "Position,Name,Year,URL,Description\n1,Ran,1985,https://boxd.it/a,\n"

    assert parse_rows(content, "never-watched.csv")[0].is_done is False


@pytest.mark.parametrize(
    ("attributes", "expected"),
    [
        ('text="example.com/feed?auth=secret"', ""),
        ('text="Bonus (https://example.com/feed?auth=secret)"', ""),
        ('text="https://example.com/feed?auth=secret" title="Bonus"', "Bonus"),
    ],
)
def test_feed_url_never_becomes_the_title(attributes, expected):
    outline = f'<outline {attributes} xmlUrl="https://example.com/feed?auth=secret"/>'

    assert parse_rows(f"<opml>{outline}</opml>", "feeds.opml")[0].title == expected


def test_netflix_account_data_merges_episodes_and_fails_trailers():
    rows = parse_rows(
        "Profile Name,Start Time,Title,Supplemental Video Type\n"
        "Sam,2020-01-02 20:00:00,Dark: Season 1: Secrets (Episode 1),\n"
        "Sam,2020-01-03 20:00:00,Roma (Trailer),TRAILER\n"
    )

    assert (rows[0].title, rows[0].category) == ("Dark", "tv")
    assert rows[1].failure == "unsupported_type"


def test_netflix_seasons_with_names_are_one_show():
    rows = parse_rows(
        "Title,Date\n"
        "Harbor: The Ninth Year: Low Tide,1/14/23\n"
        "Harbor: The Tenth Year: High Tide,1/15/23\n"
        "Harbor: Lost Tapes: Fog,1/16/23\n"
    )

    assert {(row.title, row.category) for row in rows} == {("Harbor", "tv")}


def test_netflix_titles_with_one_prefix_watched_months_apart_are_movies():
    titles = ["Comic: First Set", "Comic: Second Set", "Comic: Third Set"]
    lines = [f"{title},{month}/14/23\n" for title, month in zip(titles, (1, 5, 9), strict=True)]

    assert parse_titles("Title,Date\n" + "".join(lines)) == titles
