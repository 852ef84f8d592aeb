from functools import partial
from uuid import uuid4

import pytest

from evencall.features.users.jobs import erase_due_accounts
from evencall.workflows.account_erasure import erase_account
from tests.support.concurrency import run_concurrently, send_during_write
from tests.support.database import read_all_rows
from tests.support.factories import GroupFixture, UserClient
from tests.support.imports import upload_rows
from tests.support.invites import list_invites, send_invite_email
from tests.support.members import fetch_members, list_owner_ids, remove_member
from tests.support.notices import notify_members, register_device


@pytest.fixture
def member(client, group):
    return group.add_signed_in_member(user=UserClient(client, "felix.tran@clinic.example"))


@pytest.fixture
def erase_accounts(runtime, clock):
    def request_and_run_erasure(*users):
        for user in users:
            user.fetch_json("POST", "/me/deletion")
        clock.advance_time(days=14)
        erase_due_accounts(runtime)

    return request_and_run_erasure


def test_repeated_request_keeps_erasure_time(owner, clock):
    owner.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=3)

    assert owner.fetch_json("POST", "/me/deletion")["erasureAt"] == "2027-01-29T18:00:00Z"


def test_preview_names_outcome_for_each_group(group, member):
    group.assign_days({"2027-01-02": member.id, "2027-03-02": member.id})
    GroupFixture(member.user, name="Neurology").add_signed_in_member(user=group.owner)
    GroupFixture(member.user, name="Oncology").add_member("Ben Lindqvist")

    impacts = member.user.fetch_json("GET", "/me/deletion")["impacts"]

    fields = ("groupName", "outcome", "successorName", "upcomingCallCount")
    assert [[impact[field] for field in fields] for impact in impacts] == [
        ["Cardiology", "membership_ends", None, 1],
        ["Neurology", "ownership_passes", "Amara Okafor", 0],
        ["Oncology", "group_is_deleted", None, 0],
    ]


def test_account_exists_until_14_days_have_passed(runtime, owner, clock):
    owner.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14, seconds=-1)

    erase_due_accounts(runtime)

    assert owner.send("GET", "/me").status_code == 200


def test_cancelled_request_erases_nothing(runtime, owner, clock):
    owner.fetch_json("POST", "/me/deletion")
    owner.fetch_json("DELETE", "/me/deletion")
    clock.advance_time(days=15)

    erase_due_accounts(runtime)

    assert owner.send("GET", "/me").status_code == 200


def test_erasure_revokes_bearer_token(member, erase_accounts):
    erase_accounts(member.user)

    assert member.user.send("GET", "/me").status_code == 401


@pytest.mark.parametrize("is_removed_first", [False, True])
def test_erasure_leaves_no_personal_data_in_any_table(
    runtime, group, owner, member, mailer, erase_accounts, is_removed_first
):
    register_device(member.user)
    notify_members(group, member)
    member.user.fetch_json("PUT", "/me/feed")
    member.user.fetch_json("PUT", f"{group.path}/feed")
    upload_rows(group, [("2027-03-02", "Felix Tran")])
    message = {"idempotencyKey": str(uuid4()), "body": "Private message"}
    member.user.fetch_json("POST", f"{group.path}/messages", message)
    group.add_time_off(member.id, "2027-01-04", "2027-01-05", note="Private note")
    send_invite_email(GroupFixture(owner), mailer, member.user.email)
    if is_removed_first:
        remove_member(group, member.id)
    values = [member.user.user_id, member.user.email, "Felix Tran", "Private note", message["body"]]
    assert all(value in str(read_all_rows(runtime.engine)) for value in values)

    erase_accounts(member.user)

    dump = str(read_all_rows(runtime.engine))
    assert [value for value in values if value in dump] == []


def test_erasure_deletes_invites_that_the_user_sent(group, erase_accounts):
    manager = group.add_signed_in_member("member_manager")
    manager.user.fetch_json("POST", f"{group.path}/invites", {"emails": ["a@clinic.example"]})

    erase_accounts(manager.user)

    assert list_invites(group) == []


def test_erasure_keeps_messages_of_other_members(group, owner, member, erase_accounts):
    path = f"{group.path}/messages"
    message = owner.fetch_json("POST", path, {"idempotencyKey": str(uuid4()), "body": "Thanks"})

    erase_accounts(member.user)

    assert owner.fetch_json("GET", path)["messages"] == [message]


def test_past_day_keeps_assignee_named_former_member(group, member, erase_accounts):
    group.assign_days({"2027-01-02": member.id})

    erase_accounts(member.user)

    assignee_id = group.get_assignees("2027-01")["2027-01-02"]
    assert fetch_members(group)[assignee_id]["displayName"] == "Former member"


def test_erasure_opens_future_days_in_draft_months(group, member, erase_accounts):
    group.assign_days({"2027-03-02": member.id})

    erase_accounts(member.user)

    assert group.get_assignees("2027-03") == {}


def test_ownership_passes_to_earliest_member_of_highest_role(group, owner, member, erase_accounts):
    first_editor = group.add_signed_in_member("schedule_editor")
    group.add_signed_in_member("schedule_editor")

    erase_accounts(owner)

    assert list_owner_ids(group, member.user) == [first_editor.id]


def test_group_without_another_account_is_deleted(runtime, group, owner, erase_accounts):
    group.assign_days({"2027-03-02": group.add_member("Ben Lindqvist")})

    erase_accounts(owner)

    assert not any(read_all_rows(runtime.engine).values())


def test_group_is_deleted_when_successor_is_erased_too(runtime, owner, member, erase_accounts):
    erase_accounts(owner, member.user)

    assert not any(read_all_rows(runtime.engine).values())


@pytest.mark.parametrize("repetition", range(3))
def test_account_remains_exactly_if_concurrent_cancellation_succeeds(
    runtime, member, clock, repetition
):
    member.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    _, cancellation = run_concurrently(
        lambda: erase_due_accounts(runtime), lambda: member.user.send("DELETE", "/me/deletion")
    )

    assert member.user.send("GET", "/me").status_code == cancellation.status_code


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/groups", {"name": "Cardiology", "timeZone": "UTC"}),
        ("PUT", "/me/device", {"installationId": str(uuid4()), "platform": "ios"}),
        ("PUT", "/me/feed", None),
        ("PUT", "/me/notice-settings/email", {"isEnabled": False}),
    ],
)
def test_write_during_erasure_returns_401(runtime, owner, clock, method, path, body):
    owner.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    response = send_during_write(
        runtime,
        partial(erase_account, user_id=owner.user_id),
        partial(owner.send, method, path, body),
    )

    assert response.status_code == 401
