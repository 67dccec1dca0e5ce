from datetime import datetime, timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from dev.adapters import SandboxReceiptVerifier
from dev.processes import build_environment
from sayso.accounts.models import User
from sayso.cli import cli
from sayso.core.clock import get_current_time
from tests.support.responses import get_error


@pytest.fixture
def run_command(settings):
    return lambda *arguments: CliRunner().invoke(cli, arguments, env=build_environment(settings))


def accept_receipts_until(runtime, premium_until):
    runtime.adapters.receipt_verifier = SimpleNamespace(verify=lambda *_: premium_until)


def submit_receipt(account, receipt="sandbox"):
    return account.client.post("/subscription", json={"receipt": receipt})


def get_account(account):
    return account.client.get("/account").json()


def test_production_server_grants_nothing_for_the_sandbox_receipt(account):
    assert get_error(submit_receipt(account)) == (409, "purchases_unavailable")
    assert get_account(account)["isPremium"] is False


def test_verified_receipt_grants_its_period(account, runtime, read_hints):
    premium_until = get_current_time() + timedelta(days=30)
    accept_receipts_until(runtime, premium_until)

    user = submit_receipt(account).json()

    assert user["isPremium"] is True
    assert datetime.fromisoformat(user["premiumUntil"]) == premium_until
    assert (str(account.id), "account") in read_hints()


def test_refused_receipt_does_not_downgrade_a_subscriber(create_account, runtime):
    subscriber = create_account(is_premium=True)
    runtime.adapters.receipt_verifier = SandboxReceiptVerifier()

    assert get_error(submit_receipt(subscriber, "forged")) == (400, "invalid_receipt")
    assert get_account(subscriber)["isPremium"] is True


def test_older_receipt_does_not_shorten_a_subscription(create_account, runtime):
    subscriber = create_account(is_premium=True)
    expected = get_account(subscriber)["premiumUntil"]
    accept_receipts_until(runtime, get_current_time() + timedelta(days=1))

    assert submit_receipt(subscriber).json()["premiumUntil"] == expected


def test_expired_receipt_is_refused(account, runtime):
    accept_receipts_until(runtime, get_current_time() - timedelta(days=1))

    assert get_error(submit_receipt(account)) == (400, "invalid_receipt")


def test_premium_lapses_at_premium_until(create_account, runtime):
    subscriber = create_account(is_premium=True)
    with runtime.transaction() as session:
        session.execute(update(User).values(premium_until=get_current_time()))

    assert get_account(subscriber)["isPremium"] is False


def test_operator_grants_premium_by_address(account, run_command):
    result = run_command("premium", "grant", account.email.upper(), "--days", "7")

    premium_until = datetime.fromisoformat(get_account(account)["premiumUntil"])
    assert result.exit_code == 0
    assert (premium_until - get_current_time()).days == 6


def test_grant_for_an_unknown_address_fails(runtime, run_command):
    result = run_command("premium", "grant", "nobody@example.com")

    assert result.exit_code == 2
    assert "no account has this address" in result.output
