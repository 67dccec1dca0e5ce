import pytest
from sqlalchemy import select

from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.models import CatalogEntry


@pytest.fixture
def search(account):
    """Call with a query and optional parameters to get the results of /catalog/search."""

    def search(query, path="/catalog/search", **parameters):
        response = account.client.get(path, params={"query": query, **parameters})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    return search


@pytest.fixture
def search_titles(search):
    return lambda query, **parameters: [result["title"] for result in search(query, **parameters)]


@pytest.fixture
def read_entries(runtime):
    """Call to get all stored entries, ordered by title and year."""

    def read():
        with runtime.transaction() as session:
            query = select(CatalogEntry).order_by(CatalogEntry.title, CatalogEntry.year)
            return session.scalars(query).all()

    return read


@pytest.fixture
def load_directory(runtime, tmp_path, read_entries):
    """Call with a format to load `tmp_path` and get all entries."""

    def load(dump_format):
        assert load_catalog(runtime, [tmp_path], dump_format).rejection_examples == []
        return read_entries()

    return load
