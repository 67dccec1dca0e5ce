import pytest
from sqlalchemy import func, select, update

from sayso.accounts.creation import find_or_create_user
from sayso.accounts.tasks import delete_expired_credentials
from sayso.auth.models import DeviceSession
from sayso.core.clock import get_current_time
from tests.support.responses import call_concurrently, get_error

ENABLED_PUSH = {"pushToken": "phone-1", "isEnabled": True}


def test_display_name_is_trimmed_and_stored(account):
    account.client.patch("/account", json={"displayName": " Zoë "})

    assert account.client.get("/account").json()["displayName"] == "Zoë"


@pytest.mark.parametrize("name", ["", "   ", "a" * 61, "a\x00b", None])
def test_invalid_display_name_is_refused(account, name):
    response = account.client.patch("/account", json={"displayName": name})

    assert get_error(response) == (422, "invalid_request")
    assert "displayName" in response.json()["message"]


def test_account_update_cannot_grant_premium(account):
    body = {"displayName": "Ana", "isPremium": True, "premiumUntil": "2999-01-01T00:00:00Z"}

    assert account.client.patch("/account", json=body).json()["isPremium"] is False


def test_concurrent_first_sign_ins_create_one_account(runtime):
    def get_user_id(_):
        with runtime.transaction() as session:
            return find_or_create_user(session, email="ana@example.com").id

    assert len(set(call_concurrently(get_user_id, range(8)))) == 1


def test_push_settings_belong_to_one_session(account, create_account):
    other_device = create_account(email=account.email)
    settings = {"pushToken": "phone-1", "isEnabled": False}

    account.client.put("/account/push", json=settings)

    assert account.client.get("/account/push").json() == settings
    assert other_device.client.get("/account/push").json() == {"pushToken": None, "isEnabled": True}


def test_push_token_moves_to_the_latest_session_on_a_phone(account, create_account):
    account.client.put("/account/push", json=ENABLED_PUSH)

    create_account().client.put("/account/push", json=ENABLED_PUSH).raise_for_status()

    assert account.client.get("/account/push").json()["pushToken"] is None


def test_clean_up_deletes_only_expired_sessions(account, create_account, runtime):
    expired_account = create_account()
    with runtime.transaction() as session:
        session.execute(
            update(DeviceSession)
            .where(DeviceSession.user_id == expired_account.id)
            .values(expires_at=get_current_time())
        )

    delete_expired_credentials(runtime)

    with runtime.transaction() as session:
        assert session.scalar(select(func.count(DeviceSession.id))) == 1
    assert account.client.get("/account").is_success
