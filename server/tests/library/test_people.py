from uuid import uuid4

import pytest

from sayso.library.account_events import unlink_people
from sayso.library.people import find_or_create_linked_person, find_or_create_people
from sayso.library.writer import open_library
from tests.support.sync_client import build_change


@pytest.fixture
def call_with_library(runtime, account):
    def call(function, *arguments):
        with runtime.transaction() as session, open_library(session, account.id) as library:
            return function(library, *arguments)

    return call


def test_name_reuses_a_person_whatever_its_case(call_with_library, device):
    sam_id = device.apply(build_change("person", name="Sam"))

    person_ids = call_with_library(find_or_create_people, ["SAM ", "Noor", "noor"])

    assert str(person_ids["SAM "]) == sam_id
    assert person_ids["Noor"] == person_ids["noor"]


def test_linked_person_is_reused_under_their_own_name(call_with_library, device):
    user_id = uuid4()
    mum_id = device.apply(build_change("person", name="Mum", connectionUserId=str(user_id)))

    assert str(call_with_library(find_or_create_linked_person, user_id, "Helen")) == mum_id


def test_unlinked_namesake_is_linked(call_with_library, device):
    user_id = uuid4()
    sam_id = device.apply(build_change("person", name="sam"))

    call_with_library(find_or_create_linked_person, user_id, "Sam")

    assert device.pull_records("people")[sam_id]["connectionUserId"] == str(user_id)


def test_namesake_linked_to_another_user_is_not_reused(call_with_library, device):
    sam_id = device.apply(build_change("person", name="Sam", connectionUserId=str(uuid4())))

    assert str(call_with_library(find_or_create_linked_person, uuid4(), "Sam")) != sam_id


def test_unlinking_keeps_the_name_and_reaches_devices(runtime, device, create_account):
    friend = create_account()
    device.apply(build_change("person", name="Sam", connectionUserId=str(friend.id)))
    cursor = device.pull()["cursor"]

    with runtime.transaction() as session:
        unlink_people(session, friend.id)

    [person] = device.pull(cursor)["people"]
    assert (person["name"], person["connectionUserId"]) == ("Sam", None)
