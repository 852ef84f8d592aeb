"""The stored data that a run reads. The Owner is the only member unless a test adds one."""

from datetime import date

import pytest

from evencall.models.position import Position
from tests.support.autofill import (
    add_colleagues,
    apply_autofill,
    get_position_proposal,
    get_previewed_assignees,
    preview_autofill,
)
from tests.support.factories import GroupFixture
from tests.support.schedules import assign_owner, update_row


def preview_assignees(group, month, **options):
    return get_previewed_assignees(preview_autofill(group, month, **options))


def set_prior_thanksgiving(group, member_id, year):
    path = f"{group.path}/members/{member_id}/prior-holidays/thanksgiving"
    group.owner.fetch_json("PUT", path, {"year": year})


@pytest.mark.parametrize(
    ("status", "is_available"), [("approved", False), ("pending", False), ("declined", True)]
)
def test_time_off_is_unavailable_unless_declined(group, status, is_available):
    group.add_time_off(group.owner_member_id, "2027-03-01", "2027-03-31", status=status)

    assert bool(preview_assignees(group, "2027-03")) == is_available


@pytest.fixture
def group_with_external_call(group):
    """The Owner is on call in another group from March 10 at 08:00, an hour after the hand-off."""
    assign_owner(GroupFixture(group.owner, shiftStart="08:00"), "2027-03-10")
    return group


def test_external_call_makes_both_overlapped_dates_unavailable(group_with_external_call):
    assignees = preview_assignees(group_with_external_call, "2027-03")

    assert assignees.keys().isdisjoint(["2027-03-10", "2027-03-11"])


def test_external_call_counts_once_toward_runs(group_with_external_call):
    group = group_with_external_call
    group.add_time_off(group.owner_member_id, "2027-03-01", "2027-03-08")
    group.add_time_off(group.owner_member_id, "2027-03-14", "2027-03-31")

    assert list(preview_assignees(group, "2027-03")) == ["2027-03-09", "2027-03-12", "2027-03-13"]


def test_call_in_a_position_retired_last_month_counts_toward_runs(group):
    backup_id = group.add_position("Backup")
    assign_owner(group, "2027-02-27", "2027-02-28", position_id=backup_id)
    update_row(group, Position, backup_id, end_date=date(2027, 2, 28))

    assert "2027-03-01" not in preview_assignees(group, "2027-03")


def test_replace_all_counts_the_calls_of_a_complete_month(group):
    assign_owner(group, "2027-03-30", "2027-03-31")
    group.mark_complete("2027-03")

    apply_autofill(group, "2027-03", monthCount=2, replacesAll=True)

    assert min(group.get_assignees("2027-04")) == "2027-04-02"


def test_position_is_filled_only_on_its_active_dates(group, member_ids):
    backup_id = group.add_position("Backup")
    update_row(group, Position, backup_id, start_date=date(2027, 3, 10), end_date=date(2027, 3, 12))

    apply_autofill(group, "2027-03")

    assigned_dates = list(group.get_assignees("2027-03", backup_id))
    assert assigned_dates == ["2027-03-10", "2027-03-11", "2027-03-12"]


def test_holiday_history_includes_prior_years(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    set_prior_thanksgiving(group, owner_id, 2025)
    set_prior_thanksgiving(group, colleague_id, 2024)

    assert preview_assignees(group, "2027-11")["2027-11-25"] == colleague_id


def test_replaced_holiday_is_not_holiday_history(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    set_prior_thanksgiving(group, colleague_id, 2024)
    assign_owner(group, "2027-11-25")

    run = preview_autofill(group, "2027-11", replacesAll=True)

    [holiday] = get_position_proposal(run)["holidays"]
    assert (holiday["memberId"], holiday["lastYear"]) == (owner_id, None)
