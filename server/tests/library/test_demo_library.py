import pytest

from dev.demo_library import load_demo_library
from tests.support.sync_client import SyncClient


@pytest.fixture
def demo_device(runtime, create_account):
    account = create_account(is_premium=True)
    with runtime.transaction() as session:
        load_demo_library(session, account.id)
    return SyncClient(account)


def test_demo_library_has_every_category(demo_device):
    items = demo_device.pull_records("items").values()

    assert len(items) == 60
    assert len({item["category"] for item in items}) == 6


def test_loading_the_demo_library_again_writes_nothing(runtime, demo_device):
    cursor = demo_device.pull()["cursor"]

    with runtime.transaction() as session:
        load_demo_library(session, demo_device.account.id)

    assert demo_device.pull()["cursor"] == cursor
