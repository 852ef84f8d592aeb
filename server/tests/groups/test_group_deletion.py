from uuid import uuid4

import pytest
from sqlalchemy import func, select

from evencall.models.metadata import load_metadata
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture, UserClient
from tests.support.public_page import get_public_url

TABLES = load_metadata().sorted_tables


def count_rows_by_table(runtime):
    with runtime.engine.connect() as connection:
        return {
            table.name: connection.scalar(select(func.count()).select_from(table))
            for table in TABLES
        }


def cascades_from_groups(table):
    return table.name == "groups" or any(
        key.ondelete == "CASCADE" and cascades_from_groups(key.referred_table)
        for key in table.foreign_key_constraints
        if key.referred_table is not table
    )


def populate_group(group, colleague):
    owner_id = group.owner_member_id
    member_id = group.add_signed_in_member(user=colleague).id
    group.assign_days({"2027-02-10": owner_id})
    group.add_time_off(member_id, "2027-02-20", "2027-02-21")
    group.mark_complete("2027-02")
    call = {"positionId": group.position_id, "startDate": "2027-02-10", "endDate": "2027-02-10"}
    message_body = {"idempotencyKey": str(uuid4()), "body": "Hello"}
    message = group.owner.fetch_json("POST", f"{group.path}/messages", message_body)
    for method, path_suffix, body in [
        ("POST", "/autofill", {"month": "2027-03"}),
        ("POST", "/invites", {"emails": ["x@example.org"]}),
        ("POST", "/ownership-transfers", {"memberId": member_id}),
        ("POST", "/swaps", {"call": call, "recipientMemberId": member_id}),
        ("PUT", "/messages/read-marker", {"messageId": message["id"]}),
        ("PUT", f"/members/{owner_id}/prior-holidays/christmas", {"year": 2025}),
        ("PATCH", f"/members/{owner_id}/preferences", {"excludedWeekdays": [0]}),
    ]:
        group.owner.fetch_json(method, group.path + path_suffix, body)


def test_deletion_erases_all_rows_of_the_group_and_no_others(client, runtime, group):
    colleague = UserClient(client)
    populate_group(group, colleague)
    expected_row_counts = count_rows_by_table(runtime)
    deleted_group = GroupFixture(group.owner)
    populate_group(deleted_group, colleague)

    group.owner.fetch_json("DELETE", deleted_group.path)

    assert count_rows_by_table(runtime) == expected_row_counts


@pytest.mark.parametrize("column_name", ["group_id", "member_id", "position_id", "notice_id"])
def test_every_table_with_group_data_cascades_from_groups(column_name):
    tables = [table for table in TABLES if column_name in table.columns]

    assert [table.name for table in tables if not cascades_from_groups(table)] == []


def test_deletion_event_names_former_members(group, event_bus):
    member = group.add_signed_in_member()
    group.add_member("Carmen Ruiz")

    group.owner.fetch_json("DELETE", group.path)

    expected_user_ids = sorted([group.owner.user_id, member.user.user_id])
    assert event_bus.events[-1].recipient_user_ids == expected_user_ids


def test_deletion_revokes_public_link(client, group):
    url = get_public_url(group)

    group.owner.fetch_json("DELETE", group.path)

    assert client.get(url).status_code == 404


def test_one_of_two_concurrent_deletions_succeeds(group):
    def send_deletion():
        return group.owner.send("DELETE", group.path).status_code

    assert sorted(run_concurrently(send_deletion, send_deletion)) == [204, 404]
