from uuid import uuid4

import pytest

from tests.support.sync_client import build_change

CONNECTION_ID = str(uuid4())


def save_person(device, name="Sam", **fields):
    return device.apply(build_change("person", name=name, **fields))


@pytest.mark.parametrize("name", ["Zoë", "ZOË", "Zoe\u0308"])
def test_second_person_with_a_name_is_merged_into_the_first(device, name):
    first_id = save_person(device, "Zoë")

    [result] = device.push(build_change("person", name=name))

    assert (result["status"], result["survivingId"]) == ("merged", first_id)
    assert list(device.pull_records("people")) == [first_id]


def test_recommendations_follow_the_merge(device):
    first_id = save_person(device)
    second = build_change("person", name="Sam")
    item = device.build_item(recommenderId=second["id"])

    device.apply(second, item)

    assert device.pull_item(item["id"])["recommenderId"] == first_id


def test_later_reference_to_the_merged_person_reaches_the_survivor(device):
    first_id, second_id = save_person(device), save_person(device)
    item_id = device.save_item()

    device.apply(build_change("recommenderNote", itemId=item_id, personId=second_id))

    assert device.pull_recommender_notes() == [(item_id, first_id, None)]


def test_one_recommendation_saved_on_two_devices_is_credited_once(device):
    device.save_item(externalId="arrival", recommenderId=save_person(device))
    second = build_change("person", name="Sam")

    device.apply(second, device.build_item(externalId="arrival", recommenderId=second["id"]))

    assert device.pull_recommender_notes() == []


def test_survivor_gains_the_connection_link(device):
    first_id = save_person(device)

    save_person(device, connectionUserId=CONNECTION_ID)

    assert device.pull_records("people")[first_id]["connectionUserId"] == CONNECTION_ID


def test_later_rename_of_the_merged_person_reaches_the_survivor(device):
    first_id, second_id = save_person(device), save_person(device)

    device.apply(build_change("person", second_id, name="Samantha"))

    assert device.pull_records("people")[first_id]["name"] == "Samantha"


def test_namesakes_linked_to_different_connections_stay_separate(device):
    save_person(device, connectionUserId=CONNECTION_ID)
    save_person(device, connectionUserId=str(uuid4()))

    assert len(device.pull_records("people")) == 2


def test_name_of_a_deleted_person_can_be_used_again(device):
    device.apply(build_change("person", save_person(device), deleted=True))

    second_id = save_person(device)

    assert list(device.pull_records("people")) == [second_id]
