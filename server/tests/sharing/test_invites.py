import re
from datetime import datetime, timedelta

from sqlalchemy import select, update

from sayso.core.clock import get_current_time
from sayso.sharing.models import InviteCode
from sayso.sharing.tasks import delete_expired_invites
from tests.support.responses import call_concurrently, get_error
from tests.support.sharing import create_invite_code, list_connections, redeem_code


def list_names(account):
    return [connection["displayName"] for connection in list_connections(account)]


def expire_invites(runtime):
    with runtime.transaction() as session:
        session.execute(update(InviteCode).values(expires_at=get_current_time()))


def test_invite_has_eight_unambiguous_characters_and_lasts_seven_days(sam):
    invite = sam.client.post("/invites").json()

    lifetime = datetime.fromisoformat(invite["expiresAt"]) - get_current_time()
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", invite["code"])
    assert timedelta(days=6, hours=23) < lifetime <= timedelta(days=7)


def test_redemption_connects_both_users(sam, priya):
    connection = redeem_code(priya, create_invite_code(sam)).json()

    assert list_connections(priya) == [connection]
    assert (list_names(priya), list_names(sam)) == (["Sam"], ["Priya"])


def test_redemption_hints_both_users(sam, priya, read_hints):
    redeem_code(priya, create_invite_code(sam))

    assert {(str(sam.id), "connections"), (str(priya.id), "connections")} <= set(read_hints())


def test_code_ignores_case_spaces_and_hyphens(sam, priya):
    code = create_invite_code(sam).lower()

    assert redeem_code(priya, f" {code[:2]}-{code[2:4]} {code[4:6]}–{code[6:]}\n").is_success


def test_code_ignores_the_invisible_marks_of_pasted_text(sam, priya):
    assert redeem_code(priya, f"\u200e{create_invite_code(sam)}\u200b").is_success


def test_own_code_is_refused(sam):
    assert get_error(redeem_code(sam, create_invite_code(sam))) == (400, "own_invite_code")


def test_expired_code_is_refused(sam, priya, runtime):
    code = create_invite_code(sam)
    expire_invites(runtime)

    assert get_error(redeem_code(priya, code)) == (400, "invalid_invite_code")


def test_already_connected_does_not_consume_the_code(connection, sam, priya, theo):
    code = create_invite_code(sam)

    assert get_error(redeem_code(priya, code)) == (409, "already_connected")
    assert redeem_code(theo, code).is_success


def test_used_code_cannot_restore_a_removed_connection(sam, priya):
    code = create_invite_code(sam)
    connection = redeem_code(priya, code).json()
    sam.client.delete(f"/connections/{connection['id']}")

    assert get_error(redeem_code(priya, code)) == (400, "invalid_invite_code")


def test_users_racing_for_one_code_make_one_connection(sam, create_account):
    code = create_invite_code(sam)
    invitees = [create_account(display_name="Guest") for _ in range(6)]

    responses = call_concurrently(lambda invitee: redeem_code(invitee, code), invitees)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5
    assert len(list_connections(sam)) == 1


def test_users_redeeming_each_others_codes_make_one_connection(sam, priya):
    attempts = [(sam, create_invite_code(priya)), (priya, create_invite_code(sam))]

    responses = call_concurrently(lambda attempt: redeem_code(*attempt), attempts)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_guessing_is_rate_limited_even_for_a_valid_code(sam, priya):
    statuses = [redeem_code(priya, "22222222").status_code for _ in range(10)]

    assert statuses == [400] * 10
    assert get_error(redeem_code(priya, create_invite_code(sam))) == (429, "rate_limited")


def test_guessing_from_many_accounts_is_rate_limited_per_client(create_account):
    guessers = [create_account() for _ in range(7)]

    statuses = [redeem_code(g, "22222222").status_code for g in guessers for _ in range(9)]

    assert statuses == [400] * 60 + [429] * 3


def test_successful_redemptions_are_not_rate_limited(priya, create_account):
    codes = [create_invite_code(create_account(display_name="Guest")) for _ in range(12)]

    assert all(redeem_code(priya, code).is_success for code in codes)


def test_display_name_is_required_on_both_sides(account, sam):
    expected = (409, "display_name_required")

    assert get_error(account.client.post("/invites")) == expected
    assert get_error(redeem_code(account, create_invite_code(sam))) == expected


def test_current_invite_is_the_newest_unused_one(sam, priya):
    assert sam.client.get("/invites/current").json() == {"invite": None}
    _, unused_code, used_code = (create_invite_code(sam) for _ in range(3))
    redeem_code(priya, used_code)

    assert sam.client.get("/invites/current").json()["invite"]["code"] == unused_code


def test_removal_is_mutual(connection, sam, priya):
    sam.client.delete(f"/connections/{connection['id']}").raise_for_status()

    assert (list_connections(sam), list_connections(priya)) == ([], [])


def test_clean_up_deletes_only_expired_invites(sam, runtime):
    create_invite_code(sam)
    expire_invites(runtime)
    valid_code = create_invite_code(sam)

    delete_expired_invites(runtime)

    with runtime.transaction() as session:
        assert session.scalars(select(InviteCode.code)).all() == [valid_code]
