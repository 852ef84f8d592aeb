import pytest
from sqlalchemy import text

from evencall.features.users.jobs import erase_due_accounts
from evencall.models.member import Member
from tests.support.members import fetch_members, remove_member
from tests.support.public_page import PublicPage

PROFILE = {"displayName": "Ben Lindqvist", "color": "#15803D", "isCovering": False}


def put_profile(group, member_id, **fields):
    return group.owner.send("PUT", f"{group.path}/members/{member_id}", PROFILE | fields)


def post_member(group, display_name):
    body = {"members": [{"displayName": display_name}]}
    return group.owner.send("POST", f"{group.path}/members", body)


@pytest.fixture
def member(group):
    """Has an account and a phone number."""
    member = group.add_signed_in_member()
    put_profile(group, member.id, phoneNumber="555\u2013010\u20130142 x204")
    return member


@pytest.mark.parametrize("name", ["Amara Okafor\u200b", "Amara Oka\u200dfor", "\ufeffAmara Okafor"])
def test_invisible_character_does_not_make_new_name(group, name):
    assert post_member(group, name).json()["code"] == "member_name_taken"


@pytest.mark.parametrize("name", ["\u200b", "\u3164", "\u200d \u2800"])
def test_invisible_name_returns_422(group, ben_id, name):
    assert post_member(group, name).status_code == 422
    assert put_profile(group, ben_id, displayName=name).status_code == 422


def test_members_with_same_surname_keep_whole_name_as_short_name(group):
    group.add_member("Ada Park")
    group.add_member("Jin Park")

    short_names = [member["shortName"] for member in fetch_members(group).values()]

    assert short_names == ["Okafor", "Ada Park", "Jin Park"]


def test_share_entered_after_leave_applies_on_return(group, owner, ben_id):
    path = f"{group.path}/members/{ben_id}/call-shares"
    leave = {"startDate": "2027-01-20", "endDate": "2027-01-27"}
    owner.fetch_json(
        "PUT", path, {"callShares": [{"startDate": None, "percent": 100}], "leaves": [leave]}
    )
    ben = fetch_members(group)[ben_id]

    shares = [*ben["baseCallShares"], {"startDate": "2027-01-15", "percent": 50}]
    owner.fetch_json("PUT", path, {"callShares": shares, "leaves": ben["leaves"]})

    assert [tuple(share.values()) for share in fetch_members(group)[ben_id]["callShares"]] == [
        (None, 100),
        ("2027-01-15", 50),
        ("2027-01-20", 0),
        ("2027-01-28", 50),
    ]


def test_colleague_reads_phone_number_and_uri(group, member):
    response = fetch_members(group, group.add_signed_in_member().user)[member.id]

    assert response["phoneNumber"] == "555-010-0142 ext. 204"
    assert response["phoneUri"] == "tel:5550100142,204"


@pytest.mark.parametrize(("fields", "has_number"), [({}, True), ({"phoneNumber": ""}, False)])
def test_only_empty_text_removes_phone_number(group, member, fields, has_number):
    put_profile(group, member.id, **fields)

    assert bool(fetch_members(group)[member.id]["phoneUri"]) is has_number


def test_phone_number_is_encrypted(runtime, member):
    with runtime.engine.connect() as connection:
        rows = connection.execute(text("SELECT members::text FROM members")).scalars()

    assert "010-0142" not in "".join(rows)


def test_public_page_has_no_phone_number(group, member, clock):
    group.assign_days({clock().date().isoformat(): member.id})

    assert "0142" not in PublicPage(group).html


def test_removal_hides_phone_number(group, member):
    remove_member(group, member.id)

    response = fetch_members(group)[member.id]
    assert (response["phoneNumber"], response["phoneUri"]) == ("", None)


def test_account_erasure_erases_phone_number(runtime, clock, group, member):
    member.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    with group.open_context() as context:
        assert context.session.get(Member, member.id).phone_number is None
