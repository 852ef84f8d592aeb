import pytest

from evencall.core.roster.creation import MAX_MEMBER_COUNT
from tests.support.members import fetch_members, remove_member


def post_members(group, *display_names, **fields):
    body = {"members": [{"displayName": name, **fields} for name in display_names]}
    return group.owner.send("POST", f"{group.path}/members", body)


def fill_group(group):
    names = [f"Member {number}" for number in range(MAX_MEMBER_COUNT - 1)]
    return post_members(group, *names).json()["memberIds"]


def test_add_members_returns_ids_in_input_order(group):
    member_ids = post_members(group, "Carmen Ruiz", "Ben Lindqvist").json()["memberIds"]

    members = fetch_members(group)
    assert [members[key]["displayName"] for key in member_ids] == ["Carmen Ruiz", "Ben Lindqvist"]


def test_add_members_assigns_distinct_colors(group):
    post_members(group, "Carmen Ruiz", "Ben Lindqvist", "Dev Mehta")

    assert len({member["color"] for member in fetch_members(group).values()}) == 4


def test_add_members_stores_dated_call_share(group):
    response = post_members(group, "Dev Mehta", callSharePercent=50, callStartDate="2027-07-01")

    member = fetch_members(group)[response.json()["memberIds"][0]]
    assert member["callShares"] == [{"startDate": "2027-07-01", "percent": 50}]


@pytest.mark.parametrize("duplicate_name", ["amara  OKAFOR", "Ben Lindqvist"])
def test_add_members_writes_nothing_if_one_name_is_in_use(group, duplicate_name):
    response = post_members(group, "Ben Lindqvist", duplicate_name)

    assert response.json()["code"] == "member_name_taken"
    assert len(fetch_members(group)) == 1


def test_add_members_accepts_name_of_removed_member(group):
    remove_member(group, group.add_member("Ben Lindqvist"))

    assert post_members(group, "Ben Lindqvist").status_code == 201


@pytest.mark.parametrize("display_name", [" ", "x" * 61, "Ben\x00", "Ben\nLindqvist"])
def test_add_members_returns_422_for_invalid_name(group, display_name):
    assert post_members(group, display_name).status_code == 422


def test_add_members_returns_409_above_member_limit(group):
    fill_group(group)

    assert post_members(group, "Ben Lindqvist").json()["code"] == "member_limit_reached"


def test_member_limit_excludes_removed_members(group):
    remove_member(group, fill_group(group)[0])

    assert post_members(group, "Ben Lindqvist").status_code == 201
