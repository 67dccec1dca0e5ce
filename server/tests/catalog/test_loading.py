import gzip
import json

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from dev.processes import build_environment
from sayso.catalog.loading import batch, pipeline
from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.loading.report import DumpFormatError
from sayso.catalog.readers.formats import DumpFormat
from sayso.cli import cli
from tests.support.catalog import complete_row, load_entries, load_rows, write_rows
from tests.support.sync_client import SyncClient, build_change, build_season

LINE = json.dumps(complete_row({"title": "Dune"})).encode()


@pytest.fixture
def run_load(runtime, settings):
    def run(*arguments):
        command = ["catalog", "load", *map(str, arguments)]
        return CliRunner().invoke(cli, command, env=build_environment(settings))

    return run


def test_directory_of_plain_and_gzipped_files_is_loaded(runtime, tmp_path):
    write_rows(tmp_path / "a.jsonl", [{"title": "Arrival"}])
    (tmp_path / "b.jsonl.gz").write_bytes(gzip.compress(LINE))
    (tmp_path / "README.md").write_text("Not a catalog.")
    assert load_catalog(runtime, [tmp_path]).added_count == 2


def test_byte_order_mark_and_blank_lines_are_ignored(runtime, tmp_path):
    (tmp_path / "a.jsonl").write_bytes(b"\xef\xbb\xbf" + LINE + b"\r\n\r\n")
    report = load_catalog(runtime, [tmp_path])
    assert (report.added_count, report.rejected_count) == (1, 0)


def test_text_with_array_and_json_syntax_is_stored_unchanged(runtime, read_entries):
    text = 'a "b" \\ {c},\tNULL'
    row = {
        "title": text,
        "sourceId": text,
        "alternativeTitles": ["NULL"],
        "identifiers": {"x": text},
    }
    load_rows(runtime, row, {**row, "source": "other"})
    assert [(entry.title, entry.alternative_titles) for entry in read_entries()] == [
        (text, ["NULL"])
    ]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": " "}, "title"),
        ({"title": "a\x00"}, "title"),
        ({"title": "\u200b"}, "no visible character"),
        ({"title": "a" * 201}, "title"),
        ({"category": "game"}, "category"),
        ({"rating": 11}, "rating"),
        ({"lat": 10}, "lat and lng"),
        ({"artworkFile": "missing.png"}, "artworkFile"),
    ],
)
def test_bad_row_is_reported_and_the_others_load(runtime, fields, expected_message):
    report = load_rows(runtime, {"title": "Bad", "sourceId": "1", **fields}, {"title": "Dune"})
    assert (report.added_count, report.rejected_count) == (1, 1)
    assert "catalog.jsonl, row 1" in report.rejection_examples[0]
    assert expected_message in report.rejection_examples[0]


def test_artwork_file_outside_the_directory_is_rejected(runtime, tmp_path):
    (tmp_path / "private.png").touch()
    (tmp_path / "dump").mkdir()
    rows = [{"title": "Dune"}, {"title": "Bad", "artworkFile": "../private.png"}]
    report = load_catalog(runtime, [write_rows(tmp_path / "dump" / "a.jsonl", rows)])
    assert (report.added_count, report.rejected_count) == (1, 1)


def test_trailer_that_is_not_a_web_address_is_dropped(runtime):
    (entry,) = load_entries(runtime, {"title": "Dune", "trailerUrl": "javascript:alert(1)"})
    assert entry.trailer_url is None


@pytest.mark.parametrize("dump_format", DumpFormat)
def test_file_of_another_format_is_refused_by_name(runtime, tmp_path, dump_format):
    path = tmp_path / "notes.txt"
    path.write_text("Watch Dune\nRead Emma\n")
    with pytest.raises(DumpFormatError, match=r"notes\.txt"):
        load_catalog(runtime, [path], dump_format)


def test_truncated_file_loads_nothing(runtime, tmp_path, read_entries):
    write_rows(tmp_path / "a.jsonl", [{"title": "Arrival"}])
    (tmp_path / "b.jsonl.gz").write_bytes(gzip.compress((LINE + b"\n") * 100)[:-10])
    with pytest.raises(DumpFormatError, match=r"b\.jsonl\.gz"):
        load_catalog(runtime, [tmp_path])
    assert read_entries() == []


def test_search_answers_while_its_entry_is_being_rewritten(runtime, search_titles, monkeypatch):
    load_rows(runtime, {"title": "Dune"})
    titles_during_load = []
    insert_entries = batch.insert_entries

    def search_and_insert(session, entries):
        titles_during_load.extend(search_titles("dune"))
        insert_entries(session, entries)

    monkeypatch.setattr(batch, "insert_entries", search_and_insert)
    assert load_rows(runtime, {"title": "Dune", "rating": 8}).updated_count == 1
    assert titles_during_load == ["Dune"]


def test_no_transaction_of_the_load_holds_back_its_vacuum(runtime, monkeypatch):
    count_transactions = text("""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND state = 'idle in transaction'
    """)
    transaction_counts = []

    def record_transaction_count(engine):
        with engine.connect() as connection:
            transaction_counts.append(connection.scalar(count_transactions))

    monkeypatch.setattr(pipeline, "vacuum_catalog_tables", record_transaction_count)
    load_rows(runtime, {"title": "Dune"})
    assert transaction_counts == [0]


def test_command_prints_the_counts_and_the_bad_rows(run_load, tmp_path):
    result = run_load(write_rows(tmp_path / "a.jsonl", [{"title": "Dune"}, {"title": ""}]))
    assert "Added 1, updated 0, unchanged 0, unmatched 0, rejected 1." in result.output
    assert "Rejected a.jsonl, row 2: title" in result.output


def test_command_fails_on_a_file_of_another_format(run_load, tmp_path):
    result = run_load(write_rows(tmp_path / "a.jsonl", [{"title": "Dune"}]), "--format=overture")
    assert result.exit_code == 1
    assert "a.jsonl is not Overture Places GeoJSON" in result.output


def test_command_gives_a_saved_show_new_seasons_and_keeps_edits(
    runtime, account, run_load, tmp_path
):
    show = {"category": "tv", "title": "Dark", "seasonCount": 1}
    (entry,) = load_entries(runtime, show)
    sync = SyncClient(account)
    item_id = sync.save_item("Dark", "tv", externalSource="catalog", externalId=entry.id)
    sync.apply(build_season(item_id, 1, done=True), build_change("item", item_id, title="Dunkel"))
    run_load(write_rows(tmp_path / "a.jsonl", [{**show, "seasonCount": 2, "rating": 8.7}]))
    item = sync.pull_item(item_id)
    assert (item["title"], item["rating"]) == ("Dunkel", 8.7)
    assert sync.pull_seasons(item_id) == {1: True, 2: False}


def test_command_matches_an_unmatched_item(account, run_load, tmp_path):
    sync = SyncClient(account)
    item_id = sync.save_item("Dune", needsEnrichment=True)
    run_load(write_rows(tmp_path / "a.jsonl", [{"title": "Dune", "year": 2021}]))
    item = sync.pull_item(item_id)
    assert (item["year"], item["needsEnrichment"]) == (2021, False)
