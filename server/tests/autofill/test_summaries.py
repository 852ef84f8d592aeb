"""What a proposal says about the whole run."""

from datetime import date

from evencall.core.schedule.writer import write_assignments
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
from tests.support.autofill import (
    add_colleagues,
    apply_autofill,
    get_month_proposal,
    preview_autofill,
)
from tests.support.factories import GroupFixture
from tests.support.schedules import fetch_day


def test_run_on_a_full_month_changes_nothing(group, member_ids):
    apply_autofill(group, "2027-03")

    proposal = preview_autofill(group, "2027-03")["proposal"]

    assert (proposal["filledCount"], proposal["changedCount"]) == (0, 0)


def test_replace_all_counts_what_it_overwrites(group, member_ids):
    manager_id = group.add_member("Hana Sato", call_share_percent=0)
    kinds = [ChangeKind.MANUAL, ChangeKind.MANUAL, ChangeKind.SWAP, ChangeKind.IMPORT]
    with group.open_context() as context:
        for day, kind in enumerate(kinds, 1):
            write_assignments(
                context, {Slot(group.position_id, date(2027, 3, day)): manager_id}, kind
            )
    group.add_cover("2027-03-03", member_ids[1])

    run = preview_autofill(group, "2027-03", replacesAll=True)

    assert run["proposal"]["overwritten"] == {
        "autofillCount": 0,
        "manualCount": 2,
        "swapCount": 1,
        "importCount": 1,
        "coverCount": 1,
    }


def test_replace_all_removes_covers(group, member_ids):
    group.assign_days({"2027-03-03": member_ids[0]})
    group.add_cover("2027-03-03", member_ids[1], "2027-03-03T13:00-06:00")

    apply_autofill(group, "2027-03", replacesAll=True)

    assert len(fetch_day(group, "2027-03-03")["assignments"][0]["segments"]) == 1


def test_slot_that_is_covered_whole_gets_no_holder(group, member_ids):
    group.add_cover("2027-03-03", member_ids[1])

    apply_autofill(group, "2027-03")

    assert "2027-03-03" not in group.get_assignees("2027-03")


def test_days_blocked_by_call_at_another_site_are_counted(group, member_ids):
    other_group = GroupFixture(group.owner, shiftStart="08:00")
    other_group.assign_days({"2027-03-10": other_group.owner_member_id})

    month = get_month_proposal(preview_autofill(group, "2027-03"))

    assert month["externalCalls"] == [{"memberId": group.owner_member_id, "dayCount": 2}]


def test_requests_that_leave_a_holiday_open_are_listed_in_rotation_order(group):
    member_ids = add_colleagues(group, 3)
    group.assign_days({"2026-12-25": member_ids[0], "2025-12-25": member_ids[1]})
    for member_id in member_ids[:3]:
        group.add_time_off(member_id, "2027-12-24", "2027-12-25", status="pending")
    group.add_time_off(member_ids[3], "2027-12-25", "2027-12-25")
    group.add_time_off(member_ids[3], "2027-12-01", "2027-12-02", status="pending")

    requests = preview_autofill(group, "2027-12")["proposal"]["blockingRequests"]

    assert [(item["request"]["memberId"], item["lastYear"]) for item in requests] == [
        (member_ids[2], None),
        (member_ids[1], 2025),
        (member_ids[0], 2026),
    ]
    assert (requests[0]["openDates"], requests[0]["holidayLabel"]) == (["2027-12-25"], "Christmas")


def test_request_is_listed_although_its_member_is_proposed_for_the_day_before(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.set_columns(max_consecutive=1)
    group.add_time_off(owner_id, "2027-12-24", "2027-12-25")
    group.add_time_off(colleague_id, "2027-12-25", "2027-12-25", status="pending")

    requests = preview_autofill(group, "2027-12")["proposal"]["blockingRequests"]

    assert [item["request"]["memberId"] for item in requests] == [colleague_id]


def test_totals_add_up_a_members_positions(group):
    add_colleagues(group, 4)
    group.add_position("Backup")

    totals = preview_autofill(group, "2027-04")["proposal"]["totals"]

    assert [row["proposed"]["callCount"] for row in totals] == [12] * 5
