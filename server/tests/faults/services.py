"""PostgreSQL and Redis instances that a test may stop, unlike the shared ones."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from redis import Redis, RedisError

from dev.processes import find_free_port, wait_until


class RedisInstance:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(self._is_answering)

    def stop(self):
        """Kill the server, which loses all its data."""
        self._process.kill()
        self._process.wait()

    def suspend(self):
        """Keep connections open without answering."""
        self._process.send_signal(signal.SIGSTOP)

    def _is_answering(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.ping()
        except RedisError:
            return False


class PostgresInstance:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None
        if self._user:
            shutil.chown(directory, self._user)
        self._run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync")

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")

    def stop(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        if Path(self._directory, "postmaster.pid").exists():
            self._run("pg_ctl", "stop", "--wait", "--mode=immediate")

    def _run(self, program, *arguments):
        subprocess.run(
            [find_postgres_program(program), f"--pgdata={self._directory}", *arguments],
            cwd=self._directory,
            user=self._user,
            stdout=subprocess.DEVNULL,
            check=True,
        )


def find_postgres_program(name):
    """Debian keeps the server programs off PATH."""
    path = shutil.which(name) or max(
        Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default=None
    )
    assert path, f"{name} is not on PATH"
    return path


@contextmanager
def run_instance(instance):
    instance.start()
    try:
        yield instance
    finally:
        instance.stop()


@contextmanager
def run_postgres():
    with TemporaryDirectory() as directory, run_instance(PostgresInstance(directory)) as postgres:
        yield postgres
