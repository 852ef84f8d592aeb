import pytest

from tests.support.factories import GroupFixture
from tests.support.members import fetch_members

PROFILE = {"displayName": "Dr. Ben Lindqvist", "color": "#15803D", "isCovering": True}
CALL_SHARES = [{"startDate": None, "percent": 100}, {"startDate": "2027-01-10", "percent": 50}]
MEMBER_REQUESTS = [
    ("PUT", "", PROFILE),
    ("PUT", "/role", {"role": "view_only"}),
    ("PUT", "/call-shares", {"callShares": CALL_SHARES}),
    ("GET", "/removal", None),
    ("DELETE", "", None),
]


def fetch_actions(group, user):
    entries = user.fetch_json("GET", f"{group.path}/members")
    return {entry["id"]: entry["actions"] for entry in entries}


def test_view_only_member_updates_own_profile(group):
    member = group.add_signed_in_member()

    member.user.fetch_json("PUT", f"{group.path}/members/{member.id}", PROFILE)

    assert PROFILE.items() <= fetch_members(group)[member.id].items()


@pytest.mark.parametrize(("method", "suffix", "body"), MEMBER_REQUESTS)
def test_schedule_editor_gets_403_for_another_member(group, method, suffix, body):
    editor = group.add_signed_in_member("schedule_editor")
    path = f"{group.path}/members/{group.add_member('Ben Lindqvist')}{suffix}"

    assert editor.user.send(method, path, body).status_code == 403


@pytest.mark.parametrize(("method", "suffix", "body"), MEMBER_REQUESTS)
def test_member_manager_gets_403_for_owner(group, method, suffix, body):
    manager = group.add_signed_in_member("member_manager")
    path = f"{group.path}/members/{group.owner_member_id}{suffix}"

    assert manager.user.send(method, path, body).status_code == 403


@pytest.mark.parametrize(("method", "suffix", "body"), MEMBER_REQUESTS)
def test_member_of_another_group_returns_404(group, owner, method, suffix, body):
    other_member = GroupFixture(owner).add_signed_in_member()
    path = f"{group.path}/members/{other_member.id}{suffix}"

    assert owner.send(method, path, body).status_code == 404


def test_update_profile_returns_409_for_name_of_another_member(group, owner):
    path = f"{group.path}/members/{group.add_member('Ben Lindqvist')}"

    response = owner.send("PUT", path, PROFILE | {"displayName": "Amara Okafor"})

    assert response.json()["code"] == "member_name_taken"


def test_update_profile_accepts_unchanged_name(group, owner):
    path = f"{group.path}/members/{group.add_member(PROFILE['displayName'])}"

    assert owner.send("PUT", path, PROFILE).status_code == 204


def test_update_profile_returns_422_for_color_outside_palette(group, owner):
    path = f"{group.path}/members/{group.owner_member_id}"

    assert owner.send("PUT", path, PROFILE | {"color": "#FF0000"}).status_code == 422


def test_member_manager_changes_role_of_another_member(group):
    manager = group.add_signed_in_member("member_manager")
    member = group.add_signed_in_member()

    manager.user.fetch_json(
        "PUT", f"{group.path}/members/{member.id}/role", {"role": "schedule_editor"}
    )

    assert fetch_members(group)[member.id]["role"] == "schedule_editor"


def test_change_role_returns_403_for_own_role(group):
    manager = group.add_signed_in_member("member_manager")
    path = f"{group.path}/members/{manager.id}/role"

    assert manager.user.send("PUT", path, {"role": "schedule_editor"}).status_code == 403


def test_change_role_returns_422_for_owner_role(group, owner):
    path = f"{group.path}/members/{group.add_signed_in_member().id}/role"

    assert owner.send("PUT", path, {"role": "owner"}).status_code == 422


def test_replace_call_shares_stores_them_in_date_order(group, owner):
    path = f"{group.path}/members/{group.owner_member_id}/call-shares"

    owner.fetch_json("PUT", path, {"callShares": CALL_SHARES[::-1]})

    assert fetch_members(group)[group.owner_member_id]["callShares"] == CALL_SHARES


@pytest.mark.parametrize(
    "call_shares", [[], CALL_SHARES * 2, [{"startDate": None, "percent": 101}]]
)
def test_replace_call_shares_returns_422_for_invalid_list(group, owner, call_shares):
    path = f"{group.path}/members/{group.owner_member_id}/call-shares"

    assert owner.send("PUT", path, {"callShares": call_shares}).status_code == 422


def test_owner_actions_depend_on_account_of_each_member(group, owner):
    signed_in_id = group.add_signed_in_member().id
    unlinked_id = group.add_member("Felix Tran")

    assert fetch_actions(group, owner) == {
        group.owner_member_id: ["edit_profile", "edit_call_shares", "merge"],
        signed_in_id: [
            "edit_profile",
            "edit_call_shares",
            "change_role",
            "make_owner",
            "merge",
            "remove",
        ],
        unlinked_id: ["invite", "edit_profile", "edit_call_shares", "merge", "remove"],
    }


def test_view_only_member_has_actions_only_on_themselves(group):
    member = group.add_signed_in_member()

    assert fetch_actions(group, member.user) == {
        group.owner_member_id: [],
        member.id: ["edit_profile", "leave"],
    }
