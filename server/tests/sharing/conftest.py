import pytest

from tests.support.sharing import connect_accounts


@pytest.fixture
def sam(create_account):
    return create_account(display_name="Sam")


@pytest.fixture
def priya(create_account):
    return create_account(display_name="Priya")


@pytest.fixture
def theo(create_account):
    return create_account(display_name="Theo")


@pytest.fixture
def connection(sam, priya):
    """Connects Sam and Priya. Theo is connected to nobody."""
    return connect_accounts(sam, priya)
