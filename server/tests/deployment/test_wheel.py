"""The built wheel, installed outside the checkout. It uses this environment's dependencies."""

import subprocess
import sys
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.accounts import create_client
from dev.databases import connect_to_postgres, drop_database
from dev.processes import build_environment, find_free_port, wait_for_api
from dev.settings import SERVER_DIRECTORY, load_development_settings
from sayso.app import API_PREFIX
from tests.support.catalog import write_rows
from tests.support.smtp_server import run_smtp_server
from tests.support.sync_client import build_change


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def install_directory(wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("installed")
    options = ["--quiet", "--no-deps", "--no-index", f"--target={directory}"]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, wheel_path], check=True)
    return directory


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def environment(install_directory, smtp_server, tmp_path):
    """Selects the installed package and a database that has no tables."""
    name = f"sayso_test_{uuid4().hex[:12]}"
    settings = load_development_settings(name).model_copy(update={"media_directory": tmp_path})
    with connect_to_postgres(settings) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    yield (
        build_environment(settings)
        | smtp_server.get_environment()
        | {"PYTHONPATH": str(install_directory)}
    )
    drop_database(settings)


@pytest.fixture
def installed_client(install_directory, environment, tmp_path):
    program = install_directory / "bin" / "sayso"
    catalog_path = write_rows(tmp_path / "catalog.jsonl", [{"title": "Arrival"}])
    for arguments in (["migrate"], ["catalog", "load", catalog_path]):
        subprocess.run([program, *arguments], cwd=tmp_path, env=environment, check=True)

    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}{API_PREFIX}"
    command = [program, "serve", f"--port={port}"]
    with subprocess.Popen(command, cwd=tmp_path, env=environment) as process:
        try:
            wait_for_api(api_url, process)
            with create_client(api_url) as client:
                yield client
        finally:
            process.terminate()


def test_wheel_holds_no_development_code(wheel_path):
    with ZipFile(wheel_path) as wheel:
        names = wheel.namelist()
        assert all(name.startswith("sayso") for name in names)
        assert [name for name in names if b"sayso.test" in wheel.read(name)] == []


def test_installed_wheel_serves_sign_in_search_and_sync(installed_client, smtp_server):
    client = installed_client
    smtp_server.sign_in(client, "ana@example.com")
    [result] = client.get("/catalog/search?query=arriv").json()["results"]
    folder_id = client.get("/sync/pull").json()["folders"][0]["id"]
    change = build_change("item", category="movie", title=result["title"], folderId=folder_id)

    client.post("/sync/push", json={"changes": [change]}).raise_for_status()

    assert [item["title"] for item in client.get("/sync/pull").json()["items"]] == ["Arrival"]


def test_server_exits_with_one_line_without_its_secret(install_directory, environment, tmp_path):
    result = subprocess.run(
        [install_directory / "bin" / "sayso", "serve"],
        cwd=tmp_path,
        env=environment | {"SAYSO_SECRET_KEY": ""},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1 and "SAYSO_SECRET_KEY" in line
