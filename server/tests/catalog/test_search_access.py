"""Search checks the session in its own statement, not through the private router."""

import pytest

from tests.support.catalog import load_rows
from tests.support.responses import get_error

PATHS = ["/catalog/search", "/places/search"]


@pytest.fixture(autouse=True)
def catalog(runtime):
    load_rows(runtime, {"title": "Dune"}, {"category": "place", "title": "Dune"})


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("query", ["dune", "no such title", " "])
def test_search_is_refused_right_after_sign_out(account, search, path, query):
    search(query, path)

    account.client.delete("/auth/sessions/current").raise_for_status()

    assert get_error(account.client.get(path, params={"query": query})) == (401, "session_expired")


@pytest.mark.parametrize("parameters", [{"query": ""}, {"query": "dune", "lat": 1}])
def test_revoked_session_is_reported_before_an_invalid_parameter(account, parameters):
    account.client.delete("/auth/sessions/current").raise_for_status()

    response = account.client.get("/places/search", params=parameters)

    assert get_error(response) == (401, "session_expired")


@pytest.mark.parametrize("path", PATHS)
def test_search_reports_a_deleted_account(account, path):
    account.client.delete("/account").raise_for_status()

    assert get_error(account.client.get(path, params={"query": "dune"})) == (401, "account_deleted")


@pytest.mark.parametrize("path", PATHS)
def test_search_and_its_authentication_take_one_query(search, record_queries, path):
    with record_queries() as statements:
        search("dune", path)

    assert len(statements) == 1
