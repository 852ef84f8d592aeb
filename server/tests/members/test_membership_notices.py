import pytest

from evencall.features.users.jobs import erase_due_accounts, warn_of_pending_erasures
from tests.support.factories import UserClient
from tests.support.invites import send_invite_email
from tests.support.members import list_owner_ids, remove_member, start_transfer
from tests.support.notices import add_member_with_device, list_pending_notices


def change_role(group, member_id, role="schedule_editor"):
    group.owner.fetch_json("PUT", f"{group.path}/members/{member_id}/role", {"role": role})


def transfer_group(group, member_id):
    group.owner.fetch_json("POST", start_transfer(group, member_id))


def delete_group(group, member_id):
    group.owner.fetch_json("DELETE", group.path)


@pytest.fixture
def member(group):
    return add_member_with_device(group)


@pytest.mark.parametrize(
    ("run_action", "expected_body"),
    [
        (change_role, "Your role in this group changed"),
        (transfer_group, "You are now the Owner of this group"),
        (remove_member, "You were removed from this group"),
        (delete_group, "This group and its schedule were deleted"),
    ],
)
def test_affected_member_gets_notice_and_email(group, member, mailer, run_action, expected_body):
    run_action(group, member.id)

    assert [notice["body"] for notice in list_pending_notices(member.user)] == [expected_body]
    assert [message["To"] for message in mailer.messages] == [member.user.email]


def test_unchanged_role_sends_nothing(group, member):
    change_role(group, member.id, "view_only")

    assert list_pending_notices(member.user) == []


def test_schedulers_are_warned_once_of_calls_after_erasure(runtime, group, owner, member, mailer):
    member.user.fetch_json("POST", "/me/deletion")
    warn_of_pending_erasures(runtime)
    assert mailer.messages == []
    group.assign_days({"2027-06-12": member.id})

    warn_of_pending_erasures(runtime)
    warn_of_pending_erasures(runtime)

    warnings = [message for message in mailer.messages if "is leaving" in message["Subject"]]
    assert [message["To"] for message in warnings] == [owner.email]


def test_only_editors_and_managers_see_pending_erasure(group, owner, member):
    erasure_at = member.user.fetch_json("POST", "/me/deletion")["erasureAt"]

    def fetch_erasure_time(user):
        return user.fetch_json("GET", f"{group.path}/members")[1]["erasureAt"]

    assert fetch_erasure_time(owner) == erasure_at
    assert fetch_erasure_time(group.add_signed_in_member().user) is None


def test_successor_is_who_signed_in_first(runtime, client, clock, group, owner, mailer, ben_id):
    first = group.add_signed_in_member()
    clock.advance_time(days=1)
    ben = UserClient(client)
    token = send_invite_email(group, mailer, ben.email, memberId=ben_id)
    ben.fetch_json("POST", f"/invites/{token}/accept")
    owner.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    assert list_owner_ids(group, ben) == [first.id]
    assert group.list_notified_member_ids("ownership_received") == {first.id}
