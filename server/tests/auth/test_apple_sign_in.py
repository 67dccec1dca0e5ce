import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from sayso.accounts.tasks import revoke_apple_tokens
from sayso.adapters.apple import AppleUnavailableError
from tests.support.apple_server import AppleServer, run_apple_server
from tests.support.responses import get_error

REFUSAL = (400, "invalid_apple_token")


@pytest.fixture
def apple(runtime):
    with run_apple_server(runtime) as server:
        yield server


def sign_in(client, credential):
    return client.post("/auth/apple", json=credential)


def get_user(client, credential):
    return sign_in(client, credential).raise_for_status().json()["user"]


def delete_apple_account(client, apple, **claims):
    token = sign_in(client, apple.create_credential(**claims)).json()["token"]
    client.delete("/account", headers={"Authorization": f"Bearer {token}"}).raise_for_status()


def test_subject_identifies_the_account_when_the_email_is_absent(client, apple):
    first_user = get_user(client, apple.create_credential())

    second_user = get_user(client, apple.create_credential(email=None, email_verified=None))

    assert second_user == first_user


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_links_to_the_existing_account(client, apple, account, email_verified):
    credential = apple.create_credential(email=account.email.upper(), email_verified=email_verified)

    assert get_user(client, credential)["id"] == str(account.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_gets_a_separate_account(client, apple, account, email_verified):
    credential = apple.create_credential(email=account.email, email_verified=email_verified)

    user = get_user(client, credential)

    assert user["id"] != str(account.id)
    assert user["email"] is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"nonce": "0" * 64},
        {"nonce": None},
        {"exp": 1},
        {"exp": None},
        {"key_id": "unknown"},
    ],
    ids=str,
)
def test_invalid_identity_token_is_refused(client, apple, overrides):
    assert get_error(sign_in(client, apple.create_credential(**overrides))) == REFUSAL


def test_wrong_signature_is_refused(client, apple):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert get_error(sign_in(client, apple.create_credential(key=other_key))) == REFUSAL


def test_malformed_identity_token_is_refused(client, apple):
    credential = apple.create_credential() | {"identityToken": "not a token"}

    assert get_error(sign_in(client, credential)) == REFUSAL


def test_credential_works_once(client, apple):
    credential = apple.create_credential()
    get_user(client, credential)

    assert get_error(sign_in(client, credential)) == REFUSAL


def test_authorization_code_of_another_user_is_refused(client, apple):
    other_code = apple.create_credential(sub="other-user")["authorizationCode"]
    credential = apple.create_credential() | {"authorizationCode": other_code}

    assert get_error(sign_in(client, credential)) == REFUSAL


def test_server_without_apple_settings_says_so(client):
    response = sign_in(client, AppleServer().create_credential())

    assert get_error(response) == (502, "apple_unavailable")


def test_unreachable_apple_is_not_reported_as_a_bad_token(client, runtime):
    with run_apple_server(runtime) as stopped_apple:
        credential = stopped_apple.create_credential()

    assert get_error(sign_in(client, credential)) == (502, "apple_unavailable")


def test_account_deletion_revokes_the_refresh_token_once(client, apple, run_jobs, runtime):
    delete_apple_account(client, apple)

    run_jobs()
    revoke_apple_tokens(runtime)

    assert apple.revoked_tokens == ["refresh-apple-user"]


def test_failed_revocation_is_done_by_the_periodic_job(client, apple, run_jobs, runtime):
    delete_apple_account(client, apple)
    apple.is_available = False
    with pytest.raises(AppleUnavailableError):
        run_jobs()
    apple.is_available = True

    revoke_apple_tokens(runtime)

    assert apple.revoked_tokens == ["refresh-apple-user"]


def test_refused_revocation_does_not_block_later_ones(client, apple, runtime):
    delete_apple_account(client, apple, sub="first")
    delete_apple_account(client, apple, sub="second")
    apple.refused_tokens.add("refresh-first")

    with pytest.raises(AppleUnavailableError):
        revoke_apple_tokens(runtime)

    assert apple.revoked_tokens == ["refresh-second"]
