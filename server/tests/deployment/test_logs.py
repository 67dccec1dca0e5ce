"""The production entry points log no code, token, note, search text or email address."""

import pytest
from sqlalchemy import text

from dev.accounts import create_client
from dev.databases import create_temporary_database
from dev.processes import run_api, run_module, wait_until
from sayso.adapters.bundle import build_adapters
from sayso.core.runtime import Runtime
from tests.support.live import open_authenticated_socket
from tests.support.smtp_server import run_smtp_server
from tests.support.sync_client import build_change

EMAIL = "private.person@example.com"
PRIVATE_TEXT = "Confidential"


@pytest.fixture
def own_runtime():
    """A database whose schema the test may damage."""
    with create_temporary_database("sayso_test") as settings:
        runtime = Runtime(settings, build_adapters(settings))
        yield runtime
        runtime.close()


@pytest.fixture
def smtp_server(monkeypatch):
    with run_smtp_server() as server:
        for name, value in server.get_environment().items():
            monkeypatch.setenv(name, value)
        yield server


def break_item_inserts(runtime):
    """PostgreSQL's message for a failed check quotes the whole row."""
    with runtime.transaction() as session:
        session.execute(text("ALTER TABLE items ADD CHECK (false)"))


def test_logs_hold_no_private_data_even_after_errors(own_runtime, smtp_server, tmp_path):
    settings, log_path = own_runtime.settings, tmp_path / "server.log"
    break_item_inserts(own_runtime)
    with (
        run_module(settings, ["sayso", "worker", "--concurrency=1"], log_path),
        run_api(settings, ["sayso", "serve"], log_path) as (api_url, _),
        create_client(api_url) as client,
    ):
        code, token = smtp_server.sign_in(client, EMAIL)
        smtp_server.behavior = "refuse"
        client.post("/auth/codes", json={"email": EMAIL})
        with open_authenticated_socket(api_url, token):
            client.get("/places/search", params={"query": PRIVATE_TEXT, "lat": 38.7223, "lng": 9})
        files = {"file": ("list.csv", f"title,note\nDune,{PRIVATE_TEXT}")}
        client.post(f"/imports/{client.post('/imports', files=files).json()['id']}/start")
        folder_id = client.get("/sync/pull").json()["folders"][0]["id"]
        item = build_change(
            "item", title="Dune", category="movie", folderId=folder_id, note=PRIVATE_TEXT
        )
        assert client.post("/sync/push", json={"changes": [item]}).status_code == 500
        wait_until(lambda: "raised unexpected" in log_path.read_text())

    log = log_path.read_text()
    assert "/places/search" in log and "Exception in ASGI application" in log
    assert [value for value in (EMAIL, code, token, PRIVATE_TEXT, "38.7223") if value in log] == []
