from datetime import date

import pytest
from sqlalchemy import select

from evencall.models.member import Member
from evencall.models.position import Position
from evencall.models.schedule import Assignment
from tests.support.factories import GroupFixture
from tests.support.history import list_change_sets
from tests.support.schedules import send_assignment, update_row


def test_save_stores_the_assignee_with_source_manual(group, ben_id):
    send_assignment(group, "2027-03-10", ben_id)

    with group.open_context() as context:
        row = context.session.scalars(select(Assignment)).one()
    assert (row.date, row.member_id, row.source) == (date(2027, 3, 10), ben_id, "manual")


def test_save_with_null_member_leaves_the_day_open(group, ben_id):
    group.assign_days({"2027-03-10": ben_id})

    send_assignment(group, "2027-03-10", None)

    assert group.get_assignees("2027-03") == {}


def test_save_publishes_schedule_changed(group, ben_id, event_bus):
    event_bus.events.clear()

    send_assignment(group, "2027-03-10", ben_id)

    assert [event.type for event in event_bus.events] == ["schedule_changed"]


def test_save_succeeds_despite_a_conflict(group, ben_id):
    group.add_time_off(ben_id, "2027-03-10", "2027-03-10")

    assert send_assignment(group, "2027-03-10", ben_id).status_code == 204


def test_save_returns_404_for_member_of_another_group(group, owner):
    other_member_id = GroupFixture(owner).owner_member_id

    assert send_assignment(group, "2027-03-10", other_member_id).status_code == 404


def test_save_returns_404_for_position_of_another_group(group, owner):
    other_position_id = GroupFixture(owner).position_id

    response = send_assignment(group, "2027-03-10", None, positionId=other_position_id)

    assert response.status_code == 404


def test_save_returns_404_for_removed_member(group, ben_id, clock):
    update_row(group, Member, ben_id, removed_at=clock.now)

    assert send_assignment(group, "2027-03-10", ben_id).status_code == 404


def test_save_is_refused_on_a_date_on_which_the_position_is_inactive(group, ben_id):
    update_row(group, Position, group.position_id, end_date=date(2027, 3, 9))

    assert send_assignment(group, "2027-03-10", ben_id).json()["code"] == "position_inactive"


def send_day(group, member_id_by_position):
    assignments = [
        {"positionId": position_id, "date": "2027-03-10", "memberId": member_id}
        for position_id, member_id in member_id_by_position.items()
    ]
    return group.owner.send("PATCH", f"{group.path}/assignments", {"assignments": assignments})


def test_save_of_two_positions_is_one_change_set(group, ben_id):
    backup_id = group.add_position("Backup")

    send_day(group, {group.position_id: ben_id, backup_id: group.owner_member_id})

    assert [item["changeCount"] for item in list_change_sets(group)] == [2]


def test_save_of_two_positions_writes_neither_if_one_is_refused(group, ben_id, clock):
    backup_id = group.add_position("Backup")
    update_row(group, Member, ben_id, removed_at=clock.now)

    response = send_day(group, {group.position_id: group.owner_member_id, backup_id: ben_id})

    assert (response.status_code, group.get_assignees("2027-03")) == (404, {})


@pytest.mark.usefixtures("weekend_blocks")
class TestWeekendBlock:
    def test_save_assigns_the_whole_block_across_a_month_end(self, group, ben_id):
        send_assignment(group, "2027-05-01", ben_id, includesBlock=True)

        assignees = group.get_assignees("2027-04") | group.get_assignees("2027-05")
        assert assignees == dict.fromkeys(["2027-04-30", "2027-05-01", "2027-05-02"], ben_id)

    def test_save_returns_422_for_unknown_field(self, group, ben_id):
        response = send_assignment(group, "2027-03-13", ben_id, includesWeekendBlock=True)

        assert (response.status_code, group.get_assignees("2027-03")) == (422, {})

    def test_save_assigns_one_day_by_default(self, group, ben_id):
        send_assignment(group, "2027-03-13", ben_id)

        assert list(group.get_assignees("2027-03")) == ["2027-03-13"]

    def test_save_skips_block_days_in_a_complete_month(self, group, ben_id):
        group.mark_complete("2027-04")

        response = send_assignment(group, "2027-05-01", ben_id, includesBlock=True)

        assert (response.status_code, group.get_assignees("2027-04")) == (204, {})

    def test_save_skips_earlier_block_days_whose_shift_has_begun(self, group, ben_id, clock):
        clock.set_time("2027-03-12T12:00-06:00")

        send_assignment(group, "2027-03-14", ben_id, includesBlock=True)

        assert list(group.get_assignees("2027-03")) == ["2027-03-13", "2027-03-14"]
