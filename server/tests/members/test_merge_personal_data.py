"""A merge into an entry without an account keeps personal data for the account that wrote it."""

from uuid import uuid4

import pytest

from evencall.features.users.jobs import erase_due_accounts
from tests.support.database import read_all_rows
from tests.support.factories import UserClient
from tests.support.invites import send_invite_email
from tests.support.members import fetch_members, remove_member

ACCOUNT_RANK = [1, 2, 3, 4, 5, 6, 7]
EDITOR_RANK = [7, 6, 5, 4, 3, 2, 1]


def set_phone_number(group, member_id, phone_number):
    member = fetch_members(group)[member_id]
    body = {name: member[name] for name in ("displayName", "color", "isCovering")}
    path = f"{group.path}/members/{member_id}"
    group.owner.fetch_json("PUT", path, {**body, "phoneNumber": phone_number})


def set_weekday_rank(group, user, member_id, rank):
    user.fetch_json("PATCH", f"{group.path}/members/{member_id}/preferences", {"weekdayRank": rank})


@pytest.fixture
def removed(group):
    member = group.add_signed_in_member()
    group.add_time_off(member.id, "2027-03-01", "2027-03-05", note="Surgery")
    message = {"idempotencyKey": str(uuid4()), "body": "On my way"}
    member.user.fetch_json("POST", f"{group.path}/messages", message)
    set_phone_number(group, member.id, "555-010-0111")
    set_weekday_rank(group, member.user, member.id, ACCOUNT_RANK)
    remove_member(group, member.id)
    return member


@pytest.fixture
def kept_id(group, removed):
    kept_id = group.add_member("Felix Tran")
    group.owner.fetch_json("POST", f"{group.path}/members/{kept_id}/merges/{removed.id}", {})
    return kept_id


def list_personal_texts(runtime):
    rows = read_all_rows(runtime.engine)
    notes = [row.note for row in rows["time_off"] if row.note]
    return notes + [row.body for row in rows["messages"]]


def accept_invite(group, mailer, user, member_id):
    token = send_invite_email(group, mailer, user.email, memberId=member_id)
    user.fetch_json("POST", f"/invites/{token}/accept")


def test_data_stays_when_same_account_joins(runtime, group, mailer, removed, kept_id):
    accept_invite(group, mailer, removed.user, kept_id)

    assert list_personal_texts(runtime) == ["Surgery", "On my way"]


def test_data_is_erased_when_another_account_joins(runtime, client, group, mailer, kept_id):
    accept_invite(group, mailer, UserClient(client), kept_id)

    assert list_personal_texts(runtime) == []


def test_data_is_erased_by_second_merge_into_another_account(runtime, group, owner, kept_id):
    path = f"{group.path}/members/{group.add_signed_in_member().id}/merges/{kept_id}"

    owner.fetch_json("POST", path, {})

    assert list_personal_texts(runtime) == []


def test_merge_gives_former_account_no_access(group, removed, kept_id):
    assert removed.user.send("GET", group.path).status_code == 404


def test_account_erasure_erases_data_and_keeps_entry(runtime, group, clock, removed, kept_id):
    removed.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    assert list_personal_texts(runtime) == []
    assert fetch_members(group)[kept_id]["weekdayRank"] is None
    assert not fetch_members(group)[kept_id]["isRemoved"]


def test_resaved_phone_number_is_erased_when_another_account_joins(client, group, mailer, kept_id):
    set_phone_number(group, kept_id, "555-010-0111")

    accept_invite(group, mailer, UserClient(client), kept_id)

    assert fetch_members(group)[kept_id]["phoneNumber"] == ""


def test_data_entered_before_merge_survives_erasure(runtime, group, owner, clock, removed):
    kept_id = group.add_member("Felix Tran")
    set_phone_number(group, kept_id, "555-010-0122")
    group.add_time_off(kept_id, "2027-05-01", "2027-05-05", note="Boards")
    set_weekday_rank(group, owner, kept_id, EDITOR_RANK)
    owner.fetch_json("POST", f"{group.path}/members/{kept_id}/merges/{removed.id}", {})
    removed.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    assert list_personal_texts(runtime) == ["Boards"]
    assert fetch_members(group)[kept_id]["phoneNumber"] == "555-010-0122"
    assert fetch_members(group)[kept_id]["weekdayRank"] == EDITOR_RANK


@pytest.mark.parametrize(("rank", "expected"), [(EDITOR_RANK, EDITOR_RANK), (ACCOUNT_RANK, None)])
def test_rank_saved_after_merge_survives_erasure_only_if_changed(
    runtime, group, owner, clock, removed, kept_id, rank, expected
):
    set_weekday_rank(group, owner, kept_id, rank)
    removed.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    assert fetch_members(group)[kept_id]["weekdayRank"] == expected


def test_data_entered_after_merge_survives_another_account(runtime, client, group, mailer, kept_id):
    set_phone_number(group, kept_id, "555-010-0122")
    group.add_time_off(kept_id, "2027-05-01", "2027-05-05", note="Boards")

    accept_invite(group, mailer, UserClient(client), kept_id)

    assert list_personal_texts(runtime) == ["Boards"]
    assert fetch_members(group)[kept_id]["phoneNumber"] == "555-010-0122"


def test_data_is_erased_after_a_further_merge(runtime, client, group, owner, mailer, kept_id):
    last_id = group.add_member("Felix T")
    owner.fetch_json("POST", f"{group.path}/members/{last_id}/merges/{kept_id}", {})

    accept_invite(group, mailer, UserClient(client), last_id)

    assert list_personal_texts(runtime) == []
    assert fetch_members(group)[last_id]["phoneNumber"] == ""
