"""Runs server processes for benchmarks and fault tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import httpx

from dev.accounts import create_client
from dev.settings import SERVER_DIRECTORY
from sayso.app import API_PREFIX
from sayso.core.settings import Settings

T = TypeVar("T")
Process = subprocess.Popen[bytes]

POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate: Callable[[], T], timeout_seconds: float = 90) -> T:
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was not true within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that point a child process at the services of `settings`."""
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SAYSO_REDIS_KEY_PREFIX": settings.redis_key_prefix or "",
        "SAYSO_MEDIA_DIRECTORY": str(settings.media_directory),
        "SAYSO_SECRET_KEY": settings.require_secret_key(),
    }


@contextmanager
def run_module(
    settings: Settings, arguments: Sequence[str], log_path: Path | None = None
) -> Iterator[Process]:
    """Run `python -m <arguments>` for the duration of the block."""
    with (log_path or Path(os.devnull)).open("ab") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            stdout=log_file,
            stderr=log_file,
        )
        try:
            yield process
        finally:
            process.terminate()
            process.wait()


@contextmanager
def run_api(
    settings: Settings,
    command: Sequence[str] = ("dev", "api"),
    log_path: Path | None = None,
) -> Iterator[tuple[str, Process]]:
    """Start an API process on a free port. Yield its base URL and the process once it answers."""
    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}{API_PREFIX}"
    with run_module(settings, [*command, f"--port={port}"], log_path) as process:
        wait_for_api(api_url, process)
        yield api_url, process


def wait_for_api(api_url: str, process: Process) -> None:
    def is_healthy() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"the API process exited with status {process.returncode}")
        try:
            return client.get("/health").is_success
        except httpx.TransportError:
            return False

    with create_client(api_url) as client:
        wait_until(is_healthy)
