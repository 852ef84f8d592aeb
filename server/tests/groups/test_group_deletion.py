import pytest

from evencall.features.deleted_groups.jobs import erase_due_groups
from evencall.models.metadata import load_metadata
from tests.support.concurrency import run_concurrently
from tests.support.database import read_all_rows
from tests.support.populated_group import create_populated_group
from tests.support.public_page import get_public_url

ACCOUNT_TABLE_NAMES = ["users", "login_sessions", "device_tokens", "stored_replies"]
# A board belongs to an account, and reports an erased group as unavailable.
BOARD_TABLE_NAMES = ["boards", "board_entries"]
TABLES = [table for table in load_metadata().sorted_tables if table.name not in BOARD_TABLE_NAMES]


def cascades_from_groups(table):
    return table.name == "groups" or any(
        key.ondelete == "CASCADE" and cascades_from_groups(key.referred_table)
        for key in table.foreign_key_constraints
        if key.referred_table is not table
    )


def erase_groups_after(runtime, clock, **delay):
    clock.advance_time(**delay)
    erase_due_groups(runtime)


def test_erasure_deletes_all_rows_of_the_group_and_no_others(runtime, clock, owner):
    create_populated_group(owner)
    erase_groups_after(runtime, clock, days=14)
    expected_rows = read_all_rows(runtime.engine)
    deleted_group, _ = create_populated_group(owner)
    rows = read_all_rows(runtime.engine)
    expected_rows |= {name: rows[name] for name in ACCOUNT_TABLE_NAMES}

    owner.fetch_json("DELETE", deleted_group.path)
    erase_groups_after(runtime, clock, days=14)

    actual_rows = read_all_rows(runtime.engine)
    assert all(actual_rows[table.name] == expected_rows[table.name] for table in TABLES)


def test_erasure_removes_name_of_the_group_from_boards(runtime, clock, owner):
    group, _ = create_populated_group(owner)

    owner.fetch_json("DELETE", group.path)
    erase_groups_after(runtime, clock, days=14)

    entries = read_all_rows(runtime.engine)["board_entries"]
    assert [entry.group_name for entry in entries] == ["Deleted group"]


@pytest.mark.parametrize("column_name", ["group_id", "member_id", "position_id", "notice_id"])
def test_every_table_with_group_data_cascades_from_groups(column_name):
    tables = [table for table in TABLES if column_name in table.columns]

    assert [table.name for table in tables if not cascades_from_groups(table)] == []


def test_deletion_event_names_former_members(group, event_bus):
    member = group.add_signed_in_member()
    group.add_member("Carmen Ruiz")

    group.owner.fetch_json("DELETE", group.path)

    expected_user_ids = sorted([group.owner.user_id, member.user.user_id])
    events = [event for event in event_bus.events if event.group_id == group.id]
    assert events[-1].recipient_user_ids == expected_user_ids


def test_deletion_revokes_public_link(client, group):
    url = get_public_url(group)

    group.owner.fetch_json("DELETE", group.path)

    assert client.get(url).status_code == 404


def test_one_of_two_concurrent_deletions_succeeds(group):
    def send_deletion():
        return group.owner.send("DELETE", group.path).status_code

    assert sorted(run_concurrently(send_deletion, send_deletion)) == [204, 404]
