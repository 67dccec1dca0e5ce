from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.accounts import create_client
from dev.processes import find_free_port
from sayso.adapters.mail import SmtpMailer
from sayso.auth.models import SignInCode
from sayso.core.clock import get_current_time
from sayso.core.rate_limits import RateLimitCounter
from tests.support.responses import call_concurrently, get_error
from tests.support.smtp_server import run_smtp_server

EMAIL = "ana@example.com"


def configure_mailer(runtime, smtp_server, **overrides):
    values = smtp_server.get_setting_values() | overrides
    runtime.adapters.mailer = SmtpMailer(runtime.settings.model_copy(update=values))


@pytest.fixture(autouse=True)
def smtp_server(runtime):
    with run_smtp_server() as server:
        configure_mailer(runtime, server)
        yield server


@pytest.fixture
def code(client, smtp_server):
    request_code(client).raise_for_status()
    return smtp_server.get_latest_code()


def request_code(client, email=EMAIL):
    return client.post("/auth/codes", json={"email": email})


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def get_wrong_code(code):
    return "111111" if code != "111111" else "222222"


def test_mailed_code_starts_a_session(client, code, api_url):
    result = submit_code(client, code).json()

    with create_client(api_url, result["token"]) as signed_in_client:
        assert signed_in_client.get("/account").json() == result["user"]
    assert result["user"]["email"] == EMAIL


def test_mail_has_the_headers_that_receivers_require(code, smtp_server):
    [message] = smtp_server.messages

    assert (message["From"], message["To"]) == ("Sayso <codes@example.com>", EMAIL)
    assert code in message["Subject"]
    assert message["Date"] and message["Message-ID"].endswith("@example.com>")


def test_new_account_has_only_the_default_folders(client, code):
    token = submit_code(client, code).json()["token"]

    library = client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"}).json()

    assert (len(library["folders"]), library["items"]) == (6, [])


def test_case_and_surrounding_spaces_select_the_same_account(client, code, create_account):
    account = create_account(email=EMAIL)

    response = submit_code(client, code, email="  Ana@EXAMPLE.com ")

    assert response.json()["user"]["id"] == str(account.id)


def test_code_works_once_under_concurrency(client, code):
    responses = call_concurrently(lambda _: submit_code(client, code), range(8))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_code_does_not_work_for_another_address(client, code):
    assert get_error(submit_code(client, code, "bo@example.com")) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(client, code, smtp_server):
    while smtp_server.get_latest_code() == code:
        request_code(client).raise_for_status()

    assert get_error(submit_code(client, code)) == (400, "invalid_code")
    assert submit_code(client, smtp_server.get_latest_code()).is_success


def test_expired_code_is_refused(client, code, runtime):
    with runtime.transaction() as session:
        session.execute(
            update(SignInCode).values(expires_at=SignInCode.expires_at - timedelta(minutes=10))
        )

    assert get_error(submit_code(client, code)) == (400, "code_expired")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        submit_code(client, get_wrong_code(code))

    assert submit_code(client, code).is_success


def test_concurrent_wrong_codes_get_five_attempts_and_disable_the_code(client, code):
    responses = call_concurrently(lambda _: submit_code(client, get_wrong_code(code)), range(12))

    assert [get_error(response) for response in responses].count((400, "invalid_code")) == 5
    assert get_error(submit_code(client, code)) == (429, "too_many_attempts")


def test_code_is_not_stored_in_clear_text(code, runtime):
    with runtime.transaction() as session:
        assert code.encode() not in session.scalar(select(SignInCode.code_digest))


def test_answers_do_not_reveal_whether_an_address_has_an_account(client, account, smtp_server):
    def get_answers(email):
        requested = request_code(client, email)
        submitted = submit_code(client, get_wrong_code(smtp_server.get_latest_code()), email)
        return [(response.status_code, response.text) for response in (requested, submitted)]

    assert get_answers(account.email) == get_answers("nobody@example.com")


def test_sixth_code_for_an_address_is_rate_limited(client):
    statuses = [request_code(client).status_code for _ in range(5)]
    response = request_code(client)

    assert statuses == [204] * 5
    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_rate_limit_ends_with_its_window(client, runtime):
    for _ in range(6):
        request_code(client)
    with runtime.transaction() as session:
        session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))

    assert request_code(client).is_success


def test_one_client_cannot_mail_many_addresses(client):
    statuses = [request_code(client, f"user{n}@example.com").status_code for n in range(31)]

    assert statuses == [204] * 30 + [429]


def test_one_client_cannot_try_codes_for_many_addresses(client):
    statuses = [submit_code(client, "123456", f"u{n}@example.com").status_code for n in range(61)]

    assert statuses == [400] * 60 + [429]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example.com\r\nBcc: bo@example.com",
        "ana@example.com, bo@example.com",
        "=?utf-8?q?bo?=@example.com",
        "a" * 400 + "@example.com",
    ],
)
def test_malformed_address_is_refused(client, smtp_server, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert smtp_server.messages == []


def test_refused_mail_is_reported_and_keeps_the_previous_code(client, code, smtp_server):
    smtp_server.behavior = "refuse"

    assert get_error(request_code(client)) == (502, "mail_unavailable")
    assert submit_code(client, code).is_success


def test_refused_mail_does_not_use_up_the_address_limit(client, smtp_server):
    smtp_server.behavior = "refuse"
    for _ in range(6):
        request_code(client)
    smtp_server.behavior = "accept"

    assert request_code(client).is_success


def test_hanging_smtp_server_times_out(client, runtime, smtp_server):
    configure_mailer(runtime, smtp_server, smtp_timeout_seconds=0.3)
    smtp_server.behavior = "hang"

    assert get_error(request_code(client)) == (502, "mail_unavailable")


def test_stopped_smtp_server_is_reported(client, runtime, smtp_server):
    configure_mailer(runtime, smtp_server, smtp_port=find_free_port())

    assert get_error(request_code(client)) == (502, "mail_unavailable")


def test_code_is_not_sent_unencrypted_when_starttls_is_missing(client, runtime, smtp_server):
    configure_mailer(runtime, smtp_server, smtp_security="starttls")

    assert get_error(request_code(client)) == (502, "mail_unavailable")
    assert smtp_server.messages == []


def test_production_app_has_no_test_login(client):
    assert get_error(submit_code(client, "000000", "demo@sayso.test")) == (400, "invalid_code")
