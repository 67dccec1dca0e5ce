from datetime import datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import update

from sayso.sharing.models import InboxEntry
from tests.support.responses import call_concurrently, get_error
from tests.support.sharing import (
    connect_accounts,
    deliver_item,
    get_unread_count,
    list_inbox,
    send_item,
    set_entry_state,
)

pytestmark = pytest.mark.usefixtures("connection")


def get_statuses(response):
    return [result["status"] for result in response.json()["results"]]


def send_many(sender, recipient, send_count):
    for _ in range(send_count):
        send_item(sender, recipient).raise_for_status()


def test_send_arrives_unread_with_sender_and_message(sam, priya):
    entry = deliver_item(sam, priya, message="See it big")

    assert (entry["senderName"], entry["message"]) == ("Sam", "See it big")
    assert (entry["payload"]["title"], entry["state"]) == ("Dune", "unread")


def test_send_hints_the_recipient(sam, priya, read_hints):
    send_item(sam, priya)

    assert read_hints() == [(str(priya.id), "inbox")]


def test_send_leaves_the_senders_library_unchanged(sam, priya):
    expected = sam.client.get("/sync/pull").json()["cursor"]

    send_item(sam, priya)

    assert sam.client.get("/sync/pull").json()["cursor"] == expected


def test_only_connections_receive_a_send(sam, priya, theo):
    unknown_user = SimpleNamespace(id=uuid4())

    response = send_item(sam, priya, theo, unknown_user, sam)

    assert get_statuses(response) == ["delivered"] + ["not_connected"] * 3
    assert list_inbox(theo) == list_inbox(sam) == []


def test_removal_stops_sends_and_leaves_delivered_entries(connection, sam, priya):
    entry = deliver_item(sam, priya)
    priya.client.delete(f"/connections/{connection['id']}")

    assert get_statuses(send_item(sam, priya)) == ["not_connected"]
    assert list_inbox(priya) == [entry]


def test_retried_send_arrives_once(sam, priya):
    send_id = str(uuid4())

    responses = call_concurrently(lambda _: send_item(sam, priya, id=send_id), range(6))

    assert [get_statuses(response) for response in responses] == [["delivered"]] * 6
    assert len(list_inbox(priya)) == 1


def test_repeated_recipient_receives_one_entry(sam, priya):
    assert get_statuses(send_item(sam, priya, priya)) == ["delivered"]
    assert len(list_inbox(priya)) == 1


def test_exactly_50_of_80_concurrent_sends_pass(sam, priya):
    responses = call_concurrently(lambda _: send_item(sam, priya), range(80))

    assert sorted(response.status_code for response in responses) == [200] * 50 + [429] * 30
    assert get_unread_count(priya) == 50


def test_send_that_would_pass_the_limit_is_refused_whole(sam, priya, theo):
    connect_accounts(sam, theo)
    send_many(sam, priya, 49)

    assert get_error(send_item(sam, priya, theo)) == (429, "send_limit_reached")
    assert (get_unread_count(priya), get_unread_count(theo)) == (49, 0)


def test_refusal_says_when_enough_deliveries_leave_the_window(sam, priya, theo):
    connect_accounts(sam, theo)
    send_many(sam, priya, 50)
    second_oldest_time = datetime.fromisoformat(list_inbox(priya)[-2]["sentAt"])

    retry_at = datetime.fromisoformat(send_item(sam, priya, theo).json()["retryAt"])

    assert retry_at == second_oldest_time + timedelta(hours=24)


def test_sending_resumes_after_24_hours(sam, priya, runtime):
    send_many(sam, priya, 50)
    with runtime.transaction() as session:
        session.execute(update(InboxEntry).values(sent_at=InboxEntry.sent_at - timedelta(hours=24)))

    assert send_item(sam, priya).is_success


def test_retry_of_the_last_allowed_send_succeeds(sam, priya):
    send_id = str(uuid4())
    send_many(sam, priya, 49)
    send_item(sam, priya, id=send_id)

    assert get_statuses(send_item(sam, priya, id=send_id)) == ["delivered"]


def test_thanks_carries_its_verdict(sam, priya):
    entry = deliver_item(sam, priya, kind="thanks", verdict="loved")

    assert (entry["kind"], entry["verdict"]) == ("thanks", "loved")


def test_thanks_counts_toward_the_limit(sam, priya):
    send_many(sam, priya, 49)
    send_item(sam, priya, kind="thanks", verdict="loved")

    assert get_error(send_item(sam, priya)) == (429, "send_limit_reached")


def test_message_limit_counts_code_points(sam, priya):
    assert deliver_item(sam, priya, message="🎬" * 280)["message"] == "🎬" * 280


@pytest.mark.parametrize(
    "fields",
    [
        {"message": "a" * 281},
        {"recipientIds": []},
        {"kind": "thanks"},
        {"verdict": "loved"},
        {"payload": {"category": "movie", "title": " "}},
        {"payload": {"category": "place", "title": "Ramiro", "lat": 91}},
    ],
)
def test_invalid_send_is_refused(sam, priya, fields):
    assert get_error(send_item(sam, priya, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize("url", ["https://example.com/pixel.png", f"/api/v1/artwork/{uuid4()}"])
def test_artwork_url_chosen_by_the_sender_is_dropped(sam, priya, url):
    payload = {"category": "movie", "title": "Dune", "artworkUrl": url}

    assert deliver_item(sam, priya, payload=payload)["payload"]["artworkUrl"] is None


def test_no_response_reveals_the_senders_email_note_or_reason(connection, sam, priya):
    payload = {"category": "book", "title": "Dune", "note": "secret", "reason": "secret"}
    entry = deliver_item(sam, priya, payload=payload)

    bodies = [str(connection), set_entry_state(priya, entry, "accepted").text]
    bodies += [priya.client.get(path).text for path in ("/inbox", "/connections", "/sync/pull")]

    assert not [body for body in bodies if "secret" in body or sam.email in body]


def test_sender_cannot_observe_a_dismissal(sam, priya, read_hints):
    send_id = str(uuid4())
    expected = send_item(sam, priya, id=send_id).json()

    set_entry_state(priya, list_inbox(priya)[0], "dismissed")

    assert send_item(sam, priya, id=send_id).json() == expected
    assert str(sam.id) not in dict(read_hints())
