import pytest

from tests.support.sharing import (
    deliver_item,
    get_unread_count,
    list_inbox,
    send_item,
    set_entry_state,
)

pytestmark = pytest.mark.usefixtures("connection")


def mark_read(account, *entries):
    ids = [entry["id"] for entry in entries]
    account.client.post("/inbox/read", json={"ids": ids}).raise_for_status()


def get_page(account, **parameters):
    page = account.client.get("/inbox", params={"limit": 2, **parameters}).json()
    return [entry["message"] for entry in page["entries"]], page["nextCursor"]


def test_paging_neither_skips_nor_repeats_while_the_inbox_changes(sam, priya):
    entries = [deliver_item(sam, priya, message=message) for message in "abcd"]
    first_messages, cursor = get_page(priya)
    send_item(sam, priya, message="e")
    set_entry_state(priya, entries[2], "dismissed")

    assert first_messages == ["d", "c"]
    assert get_page(priya, cursor=cursor) == (["b", "a"], None)


def test_marking_read_lowers_the_unread_count(sam, priya):
    entries = [deliver_item(sam, priya) for _ in range(3)]

    mark_read(priya, *entries[:2])

    assert get_unread_count(priya) == 1


def test_marking_read_does_not_undo_an_acceptance(sam, priya):
    entry = deliver_item(sam, priya)
    set_entry_state(priya, entry, "accepted")

    mark_read(priya, entry)

    assert list_inbox(priya)[0]["state"] == "accepted"


def test_marking_read_ignores_another_users_entries(sam, priya):
    mark_read(sam, deliver_item(sam, priya))

    assert get_unread_count(priya) == 1


def test_dismissal_hides_the_entry_until_it_is_undone(sam, priya):
    entry = deliver_item(sam, priya)

    set_entry_state(priya, entry, "dismissed")
    assert (list_inbox(priya), get_unread_count(priya)) == ([], 0)

    set_entry_state(priya, entry, "read")
    assert list_inbox(priya) == [entry | {"state": "read"}]


def test_connection_sees_a_changed_display_name(sam, priya):
    send_item(sam, priya)

    sam.client.patch("/account", json={"displayName": "Samira"})

    assert list_inbox(priya)[0]["senderName"] == "Samira"


def test_former_connection_does_not_see_a_changed_display_name(connection, sam, priya):
    send_item(sam, priya)
    sam.client.delete(f"/connections/{connection['id']}")

    sam.client.patch("/account", json={"displayName": "Samira"})

    assert list_inbox(priya)[0]["senderName"] == "Sam"


def test_query_count_does_not_grow_with_the_inbox(sam, priya, record_queries):
    for _ in range(20):
        send_item(sam, priya)

    with record_queries() as statements:
        list_inbox(priya)

    assert len(statements) == 2
