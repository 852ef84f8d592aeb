import pytest

from tests.support.invites import list_invites, read_invite_token, send_invite_email


def fetch_suggestions(group, *emails):
    body = {"recipients": [{"email": email} for email in emails]}
    links = group.owner.fetch_json("POST", f"{group.path}/invite-suggestions", body)
    return {link["email"]: link["memberId"] for link in links}


def post_links(group, member_id_by_email):
    links = [{"email": email, "memberId": key} for email, key in member_id_by_email.items()]
    body = {"emails": ["a@x.org", "b@x.org", "c@x.org"], "links": links}
    return group.owner.send("POST", f"{group.path}/invites", body)


def test_each_member_without_account_is_suggested_once(group, ben_id):
    emails = ["blindqvist@x.org", "ben.lindqvist@x.org", "amara.okafor@x.org"]

    assert fetch_suggestions(group, *emails) == {"blindqvist@x.org": ben_id}


def test_member_of_earlier_invite_is_suggested(group, mailer, ben_id):
    send_invite_email(group, mailer, "e123@x.org", memberId=ben_id)

    assert fetch_suggestions(group, "e123@x.org") == {"e123@x.org": ben_id}


def test_list_links_only_chosen_addresses(group, ben_id):
    post_links(group, {"b@x.org": ben_id})

    assert [invite["memberId"] for invite in list_invites(group)] == [None, ben_id, None]


@pytest.mark.parametrize("emails", [["a@x.org", "b@x.org"], ["unlisted@x.org"]])
def test_ambiguous_links_return_422(group, ben_id, emails):
    assert post_links(group, dict.fromkeys(emails, ben_id)).status_code == 422


@pytest.fixture(params=["demotion", "removal", "departure"])
def suspended_token(request, group, owner, invitee, mailer):
    """The token of an invite whose sender can no longer invite."""
    manager = group.add_signed_in_member("member_manager")
    body = {"emails": [invitee.email], "role": "member_manager"}
    manager.user.fetch_json("POST", f"{group.path}/invites", body)
    token, path = read_invite_token(mailer.messages[-1]), f"{group.path}/members/{manager.id}"
    user, *arguments = {
        "demotion": (owner, "PUT", f"{path}/role", {"role": "view_only"}),
        "removal": (owner, "DELETE", path),
        "departure": (manager.user, "POST", f"{group.path}/leave"),
    }[request.param]
    user.fetch_json(*arguments)
    return token


def test_invite_of_former_manager_stops_working(client, invitee, suspended_token):
    response = invitee.send("POST", f"/invites/{suspended_token}/accept")

    assert response.json()["code"] == "invite_suspended"
    assert client.get(f"/invites/{suspended_token}").status_code == 410


def test_another_manager_resends_suspended_invite(group, owner, invitee, mailer, suspended_token):
    [invite] = list_invites(group)

    owner.fetch_json("POST", f"{group.path}/invites/{invite['id']}/resend")

    token = read_invite_token(mailer.messages[-1])
    assert invitee.send("POST", f"/invites/{token}/accept").status_code == 200
