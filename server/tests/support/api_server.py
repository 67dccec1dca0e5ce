"""Serves an app over real HTTP from a thread of the test process."""

import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from dev.processes import wait_until
from sayso.app import API_PREFIX


@contextmanager
def serve_app(app):
    """Yield the base URL of the API."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=600))
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}{API_PREFIX}"
        finally:
            server.should_exit = True
            thread.join()
