import pytest

from sayso.core.migration import migrate_database
from tests.faults.services import run_postgres
from tests.support.responses import get_error
from tests.support.sync_client import SyncClient


@pytest.fixture(scope="module")
def postgres(settings):
    with run_postgres() as instance:
        migrate_database(settings.model_copy(update={"database_url": instance.url}))
        yield instance


@pytest.fixture
def api(postgres, start_api):
    return start_api(database_url=postgres.url)


def test_outage_is_reported_as_503_and_not_as_an_invalid_session(api, postgres):
    postgres.stop()
    errors = [get_error(api.sam.client.get(path)) for path in ("/health", "/sync/pull")]
    postgres.start()

    assert errors == [(503, "service_unavailable")] * 2


def test_first_request_after_a_crash_succeeds_with_nothing_lost(api, postgres):
    library = SyncClient(api.sam)
    item_id = library.save_item()

    postgres.stop()
    postgres.start()

    assert list(library.pull_records("items")) == [item_id]
