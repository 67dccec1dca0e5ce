import json

import pytest
from websockets import ConnectionClosed

from dev.processes import wait_until
from sayso.adapters.bundle import build_adapters
from sayso.app import create_app
from sayso.core.hints import publish_hint
from sayso.live import router
from tests.support.api_server import serve_app
from tests.support.live import open_authenticated_socket, open_socket, receive_type, wait_for_hint


def publish(runtime, account, hint_type):
    with runtime.transaction() as session:
        publish_hint(session, account.id, hint_type)


def wait_for_close(socket):
    with pytest.raises(ConnectionClosed) as closed:
        wait_for_hint(socket, "none")
    return closed.value.rcvd.code, closed.value.rcvd.reason


def test_hint_reaches_only_its_user(api_url, runtime, account, create_account):
    with open_authenticated_socket(api_url, account.token) as socket:
        # Skips the hints of every type that follow the hub's first subscription.
        publish(runtime, account, "library")
        wait_for_hint(socket, "library")

        publish(runtime, create_account(), "inbox")
        publish(runtime, account, "import")

        received_types = [receive_type(socket)]
        while received_types[-1] != "import":
            received_types.append(receive_type(socket))

    assert "inbox" not in received_types


def test_hint_crosses_api_instances(settings, account):
    with (
        serve_app(create_app(settings, build_adapters(settings))) as other_api_url,
        open_authenticated_socket(other_api_url, account.token) as socket,
    ):
        account.client.patch("/account", json={"displayName": "Ana"})

        wait_for_hint(socket, "account")


@pytest.mark.parametrize("message", [json.dumps({"token": "x"}), "{}", "not json", b"\x00"])
def test_invalid_first_message_closes_with_4401(api_url, message):
    with open_socket(api_url) as socket:
        socket.send(message)

        assert wait_for_close(socket) == (4401, "session_expired")


def test_silent_client_is_disconnected(api_url, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with open_socket(api_url) as socket:
        assert wait_for_close(socket) == (1008, "token_timeout")


def test_idle_connection_receives_pings(api_url, account, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.05)

    with open_authenticated_socket(api_url, account.token) as socket:
        wait_for_hint(socket, "ping")


def test_sign_out_closes_the_socket(api_url, account):
    with open_authenticated_socket(api_url, account.token) as socket:
        account.client.delete("/auth/sessions/current")

        assert wait_for_close(socket) == (4401, "session_expired")


def test_account_deletion_closes_the_socket_of_another_device(api_url, account, create_account):
    other_device = create_account(email=account.email)
    with open_authenticated_socket(api_url, other_device.token) as socket:
        account.client.delete("/account")

        assert wait_for_close(socket) == (4401, "account_deleted")


def test_open_socket_holds_no_database_connection(api_url, runtime, account):
    with open_authenticated_socket(api_url, account.token):
        assert wait_until(lambda: not runtime.engine.pool.checkedout())
