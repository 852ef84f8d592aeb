from tests.support.factories import UserClient
from tests.support.invites import send_invite_email
from tests.support.members import fetch_members


def test_accepting_invite_creates_membership_with_invited_role(client, group, mailer):
    token = send_invite_email(group, mailer, "x@example.org", role="schedule_editor")

    result = UserClient(client, "x@example.org").fetch_json("POST", f"/invites/{token}/accept")

    assert fetch_members(group)[result["memberId"]]["role"] == "schedule_editor"


def test_reusing_invite_link_returns_409(client, group, mailer):
    token = send_invite_email(group, mailer, "x@example.org", role="schedule_editor")
    invitee = UserClient(client, "x@example.org")
    invitee.fetch_json("POST", f"/invites/{token}/accept")

    response = invitee.send("POST", f"/invites/{token}/accept")

    assert (response.status_code, response.json()["code"]) == (409, "invite_used")
