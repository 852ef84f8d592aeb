import pytest

from evencall.features.deleted_groups.jobs import erase_due_groups
from evencall.features.users.jobs import erase_due_accounts
from tests.support.database import read_all_rows
from tests.support.exports import create_feed_url
from tests.support.factories import GroupFixture, UserClient
from tests.support.invites import send_invite_email
from tests.support.members import fetch_members
from tests.support.public_page import get_public_url

DAY = "2027-02-10"


def delete_group(group):
    group.owner.fetch_json("DELETE", group.path)


def restore_group(group, user=None):
    return (user or group.owner).send("POST", f"/deleted-groups/{group.id}/restore")


@pytest.fixture
def read_everywhere(client, group, owner, mailer):
    """Returns whether each reader outside the group's own routes still sees the group."""
    other_group = GroupFixture(owner, name="Heart Center")
    for item in (group, other_group):
        item.assign_days({DAY: item.owner_member_id})
    public_url, feed_url = get_public_url(group), create_feed_url(owner, group)
    invitee = UserClient(client)
    token = send_invite_email(group, mailer, invitee.email)
    other_month_path = f"{other_group.path}/assignments?month={DAY[:7]}"
    return lambda: {
        "group": owner.send("GET", group.path).is_success,
        "group_list": group.id in owner.send("GET", "/groups").text,
        "my_schedule": group.id in owner.send("GET", "/me/schedule").text,
        "public_page": client.get(public_url).is_success,
        "feed": "VEVENT" in client.get(feed_url).text,
        "invite": invitee.send("GET", f"/invites/{token}/preview").is_success,
        "conflict": "external" in owner.send("GET", other_month_path).text,
    }


def test_deleted_group_disappears_from_every_reader(group, read_everywhere):
    delete_group(group)

    assert [name for name, is_visible in read_everywhere().items() if is_visible] == []


def test_restored_group_returns_to_every_reader(group, read_everywhere):
    delete_group(group)

    restore_group(group)

    assert [name for name, is_visible in read_everywhere().items() if not is_visible] == []


def test_restore_notifies_members_and_excludes_removed_ones(group, owner):
    member, removed = group.add_signed_in_member(), group.add_signed_in_member()
    owner.fetch_json("DELETE", f"{group.path}/members/{removed.id}")
    delete_group(group)

    restore_group(group)

    assert group.list_notified_member_ids("group_restored") == {member.id}
    assert removed.user.send("GET", group.path).status_code == 404


def test_only_owner_lists_and_restores(group, owner):
    manager = group.add_signed_in_member("member_manager").user
    delete_group(group)

    assert [item["id"] for item in owner.fetch_json("GET", "/deleted-groups")] == [group.id]
    assert manager.fetch_json("GET", "/deleted-groups") == []
    assert restore_group(group, manager).status_code == 404


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 204), (0, 404)])
def test_restore_works_for_14_days(runtime, clock, group, seconds, expected_status):
    delete_group(group)
    clock.advance_time(days=14, seconds=seconds)
    erase_due_groups(runtime)

    assert restore_group(group).status_code == expected_status


def test_member_erased_during_deletion_is_not_restored(runtime, clock, group):
    member = group.add_signed_in_member()
    member.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=7)
    delete_group(group)
    clock.advance_time(days=7)
    erase_due_accounts(runtime)

    restore_group(group)

    response = fetch_members(group)[member.id]
    assert (response["displayName"], response["isRemoved"]) == ("Former member", True)


def test_erasure_of_owner_erases_deleted_group(runtime, clock, group, owner):
    group.add_signed_in_member()
    owner.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=7)
    delete_group(group)
    clock.advance_time(days=7)

    erase_due_accounts(runtime)

    assert read_all_rows(runtime.engine)["groups"] == []
