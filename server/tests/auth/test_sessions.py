from datetime import timedelta

import jwt
import pytest
from sqlalchemy import delete

from sayso.accounts.models import User
from sayso.auth import tokens
from sayso.auth.sessions import SESSION_LIFETIME
from sayso.core.clock import get_current_time
from tests.support.responses import get_error


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def sign_again(token, secret, **claim_overrides):
    claims = jwt.decode(token, options={"verify_signature": False}) | claim_overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(claims, jwt.Key.load(secret, "HS256"), "HS256")


def test_sign_out_revokes_only_the_calling_session(account, create_account):
    other_device = create_account(email=account.email)

    account.client.delete("/auth/sessions/current").raise_for_status()

    assert get_error(account.client.get("/account")) == (401, "session_expired")
    assert other_device.client.get("/account").is_success


@pytest.mark.parametrize("claims", [{"exp": 1}, {"exp": None}, {"iss": "other"}, {"sid": None}])
def test_token_with_invalid_claims_is_refused(client, account, settings, claims):
    token = sign_again(account.token, settings.require_secret_key(), **claims)

    assert get_error(get_account(client, token)) == (401, "session_expired")


def test_token_that_was_accepted_before_is_refused_after_it_expires(account, monkeypatch):
    account.client.get("/account").raise_for_status()
    expired_at = get_current_time() + SESSION_LIFETIME + timedelta(seconds=1)
    monkeypatch.setattr(tokens, "get_current_time", lambda: expired_at)

    assert get_error(account.client.get("/account")) == (401, "session_expired")


def test_token_signed_with_another_secret_is_refused(client, account):
    token = sign_again(account.token, "another-secret-0123456789abcdefghij")

    assert get_error(get_account(client, token)) == (401, "session_expired")


@pytest.mark.parametrize("header", [b"Bearer x", b"Bearer \xe9.\xe9.\xe9", b"Basic YTpi"])
def test_malformed_authorization_header_is_refused(client, header):
    response = client.get("/account", headers={b"Authorization": header})

    assert get_error(response) == (401, "session_expired")


def test_account_lost_in_a_restore_is_not_reported_as_deleted(account, runtime):
    with runtime.transaction() as session:
        session.execute(delete(User))

    assert get_error(account.client.get("/account")) == (401, "session_expired")


def test_authentication_takes_one_query(account, record_queries):
    with record_queries() as statements:
        account.client.get("/account").raise_for_status()

    assert len(statements) == 1
