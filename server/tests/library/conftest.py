import pytest

from tests.support.sync_client import SyncClient


@pytest.fixture
def device(account):
    return SyncClient(account)
