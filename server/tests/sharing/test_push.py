from datetime import timedelta

import pytest
from sqlalchemy import update

from sayso.adapters.push import PushTokenRejectedError, PushUnavailableError
from sayso.sharing.models import InboxEntry
from sayso.sharing.push import deliver_pending_pushes
from tests.support.sharing import deliver_item, get_unread_count, send_item, set_entry_state
from tests.support.sync_client import SyncClient, build_change

pytestmark = pytest.mark.usefixtures("connection")


class RecordingPushSender:
    def __init__(self):
        self.deliveries = []
        self.errors_by_token = {}

    def send(self, push_token, message):
        if push_token in self.errors_by_token:
            raise self.errors_by_token[push_token]
        self.deliveries.append((push_token, message))

    def list_tokens(self):
        return sorted(token for token, _ in self.deliveries)


@pytest.fixture
def push_sender(runtime, priya):
    runtime.adapters.push_sender = RecordingPushSender()
    register_device(priya, "phone")
    return runtime.adapters.push_sender


def register_device(account, token, is_enabled=True):
    body = {"pushToken": token, "isEnabled": is_enabled}
    account.client.put("/account/push", json=body).raise_for_status()


def test_notification_names_the_sender_and_the_item(sam, priya, push_sender, run_jobs):
    entry = deliver_item(sam, priya, message="See it big")

    run_jobs()

    [(_, message)] = push_sender.deliveries
    assert (message.title, message.body) == ("Sam recommends Dune", "See it big")
    assert (message.badge_count, message.inbox_entry_id) == (1, entry["id"])


def test_thanks_notification_states_the_verdict(sam, priya, push_sender, run_jobs):
    send_item(sam, priya, kind="thanks", verdict="loved")

    run_jobs()

    assert push_sender.deliveries[0][1].title == "Sam loved Dune"


def test_only_enabled_devices_are_notified(sam, priya, push_sender, run_jobs, create_account):
    register_device(create_account(email=priya.email), "tablet")
    register_device(create_account(email=priya.email), "muted", is_enabled=False)
    register_device(create_account(email=priya.email), None)
    register_device(sam, "sender")
    send_item(sam, priya)

    run_jobs()

    assert push_sender.list_tokens() == ["phone", "tablet"]


def test_badge_works_with_notifications_off(sam, priya, push_sender, run_jobs):
    register_device(priya, None, is_enabled=False)

    send_item(sam, priya)

    assert (run_jobs(), get_unread_count(priya)) == ([], 1)


def test_signed_out_device_is_not_notified(sam, priya, push_sender, run_jobs):
    send_item(sam, priya)
    priya.client.delete("/auth/sessions/current")

    run_jobs()

    assert push_sender.deliveries == []


def test_entry_that_was_already_read_is_not_notified(sam, priya, push_sender, run_jobs):
    set_entry_state(priya, deliver_item(sam, priya), "read")

    run_jobs()

    assert push_sender.deliveries == []


def test_day_old_entry_is_not_notified(sam, priya, push_sender, run_jobs, runtime):
    send_item(sam, priya)
    with runtime.transaction() as session:
        session.execute(update(InboxEntry).values(sent_at=InboxEntry.sent_at - timedelta(days=1)))

    run_jobs()

    assert push_sender.deliveries == []


def test_job_and_sweep_together_notify_once(sam, priya, push_sender, run_jobs, runtime):
    send_item(sam, priya)

    deliver_pending_pushes(runtime)
    run_jobs()

    assert push_sender.list_tokens() == ["phone"]


def test_retry_reaches_only_the_device_that_failed(
    sam, priya, push_sender, runtime, create_account
):
    register_device(create_account(email=priya.email), "tablet")
    push_sender.errors_by_token["phone"] = PushUnavailableError()
    send_item(sam, priya)
    deliver_pending_pushes(runtime)
    push_sender.errors_by_token.clear()

    deliver_pending_pushes(runtime)

    assert push_sender.list_tokens() == ["phone", "tablet"]


def test_rejected_token_is_removed(sam, priya, push_sender, run_jobs):
    push_sender.errors_by_token["phone"] = PushTokenRejectedError()
    send_item(sam, priya)

    run_jobs()

    assert priya.client.get("/account/push").json()["pushToken"] is None


def test_notification_uses_the_linked_persons_name(sam, priya, push_sender, run_jobs):
    SyncClient(priya).apply(build_change("person", name="Sammy", connectionUserId=str(sam.id)))
    send_item(sam, priya)

    run_jobs()

    assert push_sender.deliveries[0][1].title == "Sammy recommends Dune"
