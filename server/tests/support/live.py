"""A client for the hint WebSocket."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

TIMEOUT_SECONDS = 60


def open_socket(api_url):
    url = f"{api_url.replace('http', 'ws', 1)}/live"
    return connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS)


def receive_type(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["type"]


def wait_for_hint(socket, hint_type):
    """Skip other hints, but fail on a ping: it means that nothing came for a whole interval."""
    while (received_type := receive_type(socket)) != hint_type:
        assert received_type != "ping", f"no {hint_type} hint arrived"


@contextmanager
def open_authenticated_socket(api_url, token):
    with open_socket(api_url) as socket:
        socket.send(json.dumps({"token": token}))
        assert receive_type(socket) == "ready"
        yield socket
