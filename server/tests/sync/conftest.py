import pytest

from tests.support.sync_client import SyncClient


@pytest.fixture
def device(account):
    return SyncClient(account)


@pytest.fixture
def premium_device(create_account):
    return SyncClient(create_account(is_premium=True))
