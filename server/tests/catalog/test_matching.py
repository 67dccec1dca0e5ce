import pytest

from sayso.catalog.agreement import do_creators_agree
from sayso.catalog.matching import MatchQuery, match_entries
from tests.support.catalog import load_rows

# (category, title, year, creator)
NAMESAKES = [
    ("movie", "Dune", 1984, "David Lynch"),
    ("movie", "Dune", 2021, "Denis Villeneuve"),
    ("book", "Dune", 1965, "Frank Herbert"),
    ("movie", "The Thing", 1982, "John Carpenter"),
    ("movie", "The Thing", 2011, None),
    ("movie", "Funny Games", 1997, "Michael Haneke"),
    ("movie", "Funny Games", 2007, "Michael Haneke"),
    ("movie", "Crash", 1996, "David Cronenberg"),
    ("movie", "Crash", 2004, "Paul Haggis"),
    ("movie", "Batman", 1989, "Tim Burton"),
    ("movie", "The Batman", 2022, "Matt Reeves"),
    ("movie", "The Suicide Squad", 2021, "James Gunn"),
    ("movie", "Swan Song", 2021, "Benjamin Cleary"),
    ("movie", "Swan Song", 2021, "Todd Stephens"),
    ("movie", "Amélie", 2001, "Jean-Pierre Jeunet"),
    ("tv", "The Office", 2001, "Ricky Gervais, Stephen Merchant"),
    ("tv", "The Office", 2005, "Greg Daniels"),
    ("music", "Weezer", 1994, "Weezer"),
    ("music", "Weezer", 2001, "Weezer"),
    ("book", "The Hobbit", 1937, "J.R.R. Tolkien"),
]


@pytest.fixture
def match(runtime):
    """Call with queries to get the (year, creator) of each one's match, or None."""
    keys = ("category", "title", "year", "creator")
    load_rows(runtime, *(dict(zip(keys, namesake, strict=True)) for namesake in NAMESAKES))

    def match(*queries):
        with runtime.transaction() as session:
            return [
                entry and (entry.year, entry.creator) for entry in match_entries(session, queries)
            ]

    return match


def test_no_combination_of_true_details_picks_a_wrong_namesake(match):
    for category, title, year, creator in NAMESAKES:
        queries = [
            MatchQuery(category, title, year=query_year, creator=query_creator)
            for query_year in (year, None)
            for query_creator in (creator, None)
        ]
        assert set(match(*queries)) <= {(year, creator), None}, title


def test_year_and_creator_together_match_every_namesake(match):
    queries = [MatchQuery(*namesake) for namesake in NAMESAKES]
    assert match(*queries) == [namesake[2:] for namesake in NAMESAKES]


@pytest.mark.parametrize(
    "query",
    [
        MatchQuery("movie", "Dune"),
        MatchQuery("movie", "Dune", year=2000),
        MatchQuery("movie", "Dune", year=1984, creator="Denis Villeneuve"),
        MatchQuery("movie", "Funny Games", creator="Michael Haneke"),
        MatchQuery("movie", "Swan Song", year=2021),
        MatchQuery("movie", "The Thing", creator="Christian Nyby"),
        MatchQuery("movie", "Suicide Squad"),
        MatchQuery("movie", "Amelia"),
        MatchQuery("book", "Dune", creator="Frank Miller"),
        MatchQuery("tv", "Dune"),
        MatchQuery("movie", ""),
    ],
    ids=repr,
)
def test_ambiguous_or_conflicting_query_stays_unmatched(match, query):
    assert match(query) == [None]


@pytest.mark.parametrize(
    ("query", "expected_year"),
    [
        (MatchQuery("movie", "amelie"), 2001),
        (MatchQuery("book", "Dune"), 1965),
        (MatchQuery("movie", "Batman"), 1989),
        (MatchQuery("movie", "Batman", year=2022), 2022),
        (MatchQuery("movie", "Dune", creator="Villeneuve"), 2021),
        (MatchQuery("tv", "The Office", creator="Stephen Merchant"), 2001),
        (MatchQuery("book", "Hobbit, The", creator="Tolkien, J. R. R."), 1937),
    ],
    ids=repr,
)
def test_unambiguous_query_is_matched(match, query, expected_year):
    assert match(query)[0][0] == expected_year


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("T. S. Eliot", "George Eliot", False),
        ("E. Bronte", "Charlotte Brontë", False),
        ("Queen", "Queen Latifah", False),
        ("James", "James Taylor", False),
        ("C. Bronte", "Charlotte Brontë", True),
        ("Herbert", "Herbert, Frank", True),
        ("Beatles", "The Beatles", True),
        ("Ursula Le Guin", "Ursula K. Le Guin", True),
    ],
)
def test_creators_agree_only_when_surname_and_initials_do(first, second, expected):
    assert do_creators_agree(first, second) == do_creators_agree(second, first) == expected


def test_identifier_matches_despite_another_title(runtime, match):
    load_rows(runtime, {"title": "Oldboy", "year": 2003, "identifiers": {"imdb": "tt0364569"}})
    assert match(MatchQuery("movie", "올드보이", identifiers={"imdb": "tt0364569"})) == [
        (2003, None)
    ]


def test_conflicting_identifier_prevents_a_title_match(runtime, match):
    load_rows(runtime, {"title": "Oldboy", "year": 2003, "identifiers": {"imdb": "tt0364569"}})
    assert match(MatchQuery("movie", "Oldboy", identifiers={"imdb": "tt1321511"})) == [None]


def test_address_selects_a_branch(runtime):
    addresses = ["7 Carmine St, New York", "150 E 14th St, New York"]
    load_rows(runtime, *({"category": "place", "title": "Joe's", "address": a} for a in addresses))
    with runtime.transaction() as session:
        (entry,) = match_entries(
            session, [MatchQuery("place", "Joes", address="7 Carmine Street, NY")]
        )
    assert entry.address == addresses[0]
