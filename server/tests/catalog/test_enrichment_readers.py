import pytest

from sayso.catalog.readers.formats import DumpFormat
from tests.support.catalog import assert_fields, join_json_lines, load_rows


def build_statement(value, **qualifier_ids):
    qualifiers = {
        name: [{"datavalue": {"value": {"id": item_id}}}] for name, item_id in qualifier_ids.items()
    }
    return {"rank": "normal", "mainsnak": {"datavalue": {"value": value}}, "qualifiers": qualifiers}


def write_wikidata_dump(directory, **film_fields):
    claims = {
        "P31": [build_statement({"id": "Q11424"})],
        "P345": [build_statement("tt1")],
        "P57": [build_statement({"id": "Q2"})],
        "P444": [build_statement("87%", P447="Q105584"), build_statement("74/100", P447="Q150248")],
        "P1651": [build_statement("whole_movie"), build_statement("the_trailer", P3831="Q622550")],
    }
    entities = [
        {"type": "item", "id": "Q2", "labels": {"mul": {"value": "Christopher Nolan"}}},
        {
            "type": "item",
            "id": "Q1",
            "labels": {"en": {"value": "Inception"}},
            "claims": claims,
            **film_fields,
        },
    ]
    (directory / "latest-all.json").write_text("[\n" + join_json_lines(entities, ",\n") + "\n]\n")


def test_wikidata_enriches_an_entry_by_identifier(runtime, tmp_path, load_directory):
    load_rows(runtime, {"title": "Origen", "identifiers": {"imdb": "tt1"}})
    write_wikidata_dump(tmp_path)
    (entry,) = load_directory(DumpFormat.WIKIDATA)
    assert_fields(
        entry,
        creator="Christopher Nolan",
        rating=7.4,
        rating_source="Metacritic",
        trailer_url="https://www.youtube.com/watch?v=the_trailer",
    )


@pytest.mark.parametrize(
    ("sitelinks", "expected_count"), [({"enwiki": {"title": "Inception"}}, 1), ({}, 0)]
)
def test_wikidata_adds_only_films_with_an_article(
    tmp_path, load_directory, sitelinks, expected_count
):
    write_wikidata_dump(tmp_path, sitelinks=sitelinks)
    assert len(load_directory(DumpFormat.WIKIDATA)) == expected_count


def test_wikipedia_adds_a_description_and_popularity(runtime, tmp_path, load_directory):
    load_rows(runtime, {"category": "music", "title": "Blue", "identifiers": {"wikidata": "Q1"}})
    article = {
        "namespace": 0,
        "title": "Blue (album)",
        "opening_text": "An album.",
        "popularity_score": 1e-6,
    }
    lines = [
        {"index": {"_id": 1}},
        article | {"wikibase_item": "Q1"},
        {"index": {"_id": 2}},
        article | {"wikibase_item": "Q2"},
    ]
    (tmp_path / "enwiki_content-00000.json").write_text(join_json_lines(lines))
    (entry,) = load_directory(DumpFormat.WIKIPEDIA)
    assert_fields(entry, title="Blue", description="An album.")
    assert entry.popularity > 50
