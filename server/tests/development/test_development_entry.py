import subprocess
import sys

import pytest

from dev.accounts import create_client
from dev.app import create_development_app
from dev.processes import build_environment, find_free_port
from dev.sample_data import DEMO_EMAIL, load_demo_accounts, load_starter_catalog
from dev.settings import SERVER_DIRECTORY
from tests.support.api_server import serve_app
from tests.support.responses import get_error
from tests.support.sharing import get_unread_count, list_connections

ORIGIN_HEADER = {"Origin": "http://localhost:8081"}


@pytest.fixture
def development_client(settings, runtime):
    with serve_app(create_development_app(settings)) as url, create_client(url) as client:
        yield client


def sign_in(client, email, code="000000"):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def test_test_login_is_exempt_from_rate_limits(development_client):
    assert all(sign_in(development_client, "ana@sayso.test").is_success for _ in range(65))


@pytest.mark.parametrize(
    ("email", "code"), [("ana@sayso.test", "123456"), ("ana@example.com", "000000")]
)
def test_test_login_needs_both_its_domain_and_its_code(development_client, email, code):
    assert get_error(sign_in(development_client, email, code)) == (400, "invalid_code")


def test_sandbox_receipt_grants_premium(development_client, account):
    response = development_client.post(
        "/subscription", json={"receipt": "sandbox"}, headers=account.client.headers
    )

    assert response.json()["isPremium"] is True


def test_only_the_development_app_allows_other_origins(development_client, client):
    header = "Access-Control-Allow-Origin"

    assert header in development_client.get("/health", headers=ORIGIN_HEADER).headers
    assert header not in client.get("/health", headers=ORIGIN_HEADER).headers


def test_demo_account_is_loaded_once(runtime, create_account):
    load_starter_catalog(runtime, [])

    load_demo_accounts(runtime)
    load_demo_accounts(runtime)

    demo = create_account(email=DEMO_EMAIL)
    assert (len(list_connections(demo)), get_unread_count(demo)) == (3, 2)


@pytest.mark.parametrize(
    ("variable", "url", "service"),
    [
        ("DATABASE_URL", "postgresql://ana:hunter2@127.0.0.1:{port}/sayso", "PostgreSQL"),
        ("REDIS_URL", "redis://:hunter2@127.0.0.1:{port}/0", "Redis"),
    ],
)
def test_stopped_service_is_reported_in_one_line(settings, variable, url, service):
    port = find_free_port()

    result = subprocess.run(
        [sys.executable, "-m", "dev", "prepare"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings) | {variable: url.format(port=port)},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert service in line and f"127.0.0.1:{port}" in line and "hunter2" not in line
