from functools import partial

import pytest
from sqlalchemy import update

from evencall.models.user import User
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserClient
from tests.support.invites import list_invites, send_invite_email
from tests.support.members import fetch_members, remove_member


def accept_invite(user, token):
    return user.send("POST", f"/invites/{token}/accept").json()


def set_user_columns(user, **values):
    with user.runtime.begin_transaction() as transaction:
        transaction.session.execute(update(User).where(User.id == user.user_id).values(**values))


def test_preview_returns_group_and_role(invitee, token):
    assert invitee.fetch_json("GET", f"/invites/{token}/preview") == {
        "groupName": "Cardiology",
        "site": "",
        "inviterName": "Amara Okafor",
        "role": "schedule_editor",
        "displayName": "Felix Tran",
        "isExistingMember": False,
        "callSharePercent": 100,
    }


def test_preview_hides_group_from_another_address(client, token):
    response = UserClient(client).send("GET", f"/invites/{token}/preview")

    assert response.status_code == 403
    assert "Cardiology" not in response.text


def test_get_requests_do_not_consume_invite(client, group, invitee, token):
    client.get(f"/invites/{token}")
    invitee.fetch_json("GET", f"/invites/{token}/preview")

    assert accept_invite(invitee, token)["groupId"] == group.id


def test_accept_applies_call_share_and_covering_flag(group, mailer, invitee):
    token = send_invite_email(group, mailer, invitee.email, callSharePercent=0, isCovering=True)

    member_id = accept_invite(invitee, token)["memberId"]

    member = fetch_members(group)[member_id]
    assert (member["callSharePercent"], member["isCovering"]) == (0, True)


def test_accept_links_account_to_named_member(group, mailer, invitee):
    member_id = group.add_member("Dr. Tran", call_share_percent=50)
    expected = fetch_members(group)[member_id] | {"hasAccount": True}

    accept_invite(invitee, send_invite_email(group, mailer, invitee.email, memberId=member_id))

    assert list(fetch_members(group, invitee).values())[1:] == [expected]


def test_accept_does_not_link_member_with_same_name(group, invitee, token):
    member_id = group.add_member("Felix Tran")

    assert accept_invite(invitee, token)["memberId"] != member_id


def test_second_invite_as_someone_new_does_not_keep_earlier_link(group, mailer, invitee, ben_id):
    send_invite_email(group, mailer, invitee.email, memberId=ben_id)

    token = send_invite_email(group, mailer, invitee.email)

    assert accept_invite(invitee, token)["memberId"] != ben_id


def test_new_member_has_no_unread_message(group, owner, invitee, token):
    message = {"idempotencyKey": group.id, "body": "Before Felix joined"}
    owner.fetch_json("POST", f"{group.path}/messages", message)

    accept_invite(invitee, token)

    assert invitee.fetch_json("GET", f"{group.path}/messages/unread-count") == {"unreadCount": 0}


@pytest.mark.parametrize(
    ("name", "expected"), [("Felix Tran", "Felix Tran (2)"), ("F" * 60, "F" * 56 + " (2)")]
)
def test_accept_numbers_a_display_name_that_is_in_use(group, invitee, token, name, expected):
    group.add_member(name, user_id=UserClient(invitee.client).user_id)
    set_user_columns(invitee, display_name=name)

    preview = invitee.fetch_json("GET", f"/invites/{token}/preview")
    member_id = accept_invite(invitee, token)["memberId"]

    assert preview["displayName"] == fetch_members(group)[member_id]["displayName"] == expected


def test_accept_ignores_letter_case(invitee, token):
    set_user_columns(invitee, verified_email="Felix.TRAN@Clinic.example", verified_upn=None)

    assert "memberId" in accept_invite(invitee, token)


def test_accept_matches_verified_email_when_upn_differs(client, group, mailer):
    user = UserClient(client, "a@clinic.example")
    set_user_columns(user, verified_upn="a123@tenant.example")

    assert "memberId" in accept_invite(user, send_invite_email(group, mailer, "a@clinic.example"))


def test_accept_matches_verified_upn(invitee, token):
    set_user_columns(invitee, email="other@clinic.example", verified_email=None)

    assert "memberId" in accept_invite(invitee, token)


def test_accept_refuses_unverified_email(invitee, token):
    set_user_columns(invitee, verified_email=None, verified_upn="a123@tenant.example")

    assert accept_invite(invitee, token)["code"] == "invite_address_unverified"


def test_mismatch_reports_only_signed_in_address(client, token):
    error = accept_invite(UserClient(client, "other@clinic.example"), token)

    assert error["code"] == "invite_address_mismatch"
    assert error["parameters"] == {"signedInEmail": "other@clinic.example"}


def test_mismatch_does_not_consume_invite(client, invitee, token):
    accept_invite(UserClient(client), token)

    assert "memberId" in accept_invite(invitee, token)


def test_accept_succeeds_one_second_before_expiry(invitee, token, clock):
    clock.advance_time(days=7, seconds=-1)

    assert "memberId" in accept_invite(invitee, token)


def test_accept_refuses_invite_after_7_days(invitee, token, clock):
    clock.advance_time(days=7)

    assert accept_invite(invitee, token)["code"] == "invite_expired"


def test_accept_refuses_revoked_invite(owner, invitee, token, invite_path):
    owner.fetch_json("DELETE", invite_path)

    assert accept_invite(invitee, token)["code"] == "invite_revoked"


def test_accept_refuses_unknown_token(invitee):
    assert accept_invite(invitee, "unknown%00token")["code"] == "invite_not_found"


def test_accept_refuses_existing_member(group, invitee, token):
    group.add_signed_in_member(user=invitee)

    error = accept_invite(invitee, token)

    assert (error["code"], error["parameters"]) == ("already_member", {"groupId": group.id})


def test_removed_member_cannot_rejoin_with_used_link(group, invitee, token):
    remove_member(group, accept_invite(invitee, token)["memberId"])

    assert accept_invite(invitee, token)["code"] == "invite_used"


def test_removed_member_rejoins_with_new_invite(group, mailer, invitee, token):
    remove_member(group, accept_invite(invitee, token)["memberId"])

    assert "memberId" in accept_invite(invitee, send_invite_email(group, mailer, invitee.email))


def test_accept_revokes_invite_to_second_address_of_same_user(group, mailer, invitee, token):
    set_user_columns(invitee, verified_upn="a123@tenant.example")
    send_invite_email(group, mailer, "a123@tenant.example")

    accept_invite(invitee, token)

    assert list_invites(group) == []


@pytest.mark.parametrize("repetition", range(5))
def test_exactly_one_of_two_concurrent_accepts_succeeds(client, group, invitee, token, repetition):
    second_user = UserClient(client)
    set_user_columns(second_user, verified_email=invitee.email)

    results = run_concurrently(
        partial(accept_invite, invitee, token), partial(accept_invite, second_user, token)
    )

    assert {result.get("code") for result in results} == {None, "invite_used"}
    assert len(fetch_members(group)) == 2
