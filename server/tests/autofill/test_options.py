from collections import Counter

import pytest

from tests.support.autofill import apply_autofill, get_month_proposal, preview_autofill


def assign_whole_month(group, month, member_id):
    """`month` has 31 days."""
    group.assign_days({f"{month}-{day:02}": member_id for day in range(1, 32)})


def test_assigned_days_are_kept_and_count_toward_the_month(group, member_ids):
    kept = {f"2027-03-{day:02}": member_ids[1] for day in range(1, 17, 2)}
    group.assign_days(kept)

    apply_autofill(group, "2027-03")

    assignees = group.get_assignees("2027-03")
    assert {day for day, member_id in assignees.items() if member_id == member_ids[1]} == set(kept)


def test_replace_all_reassigns_assigned_days(group, member_ids):
    assign_whole_month(group, "2027-03", member_ids[1])

    apply_autofill(group, "2027-03", replacesAll=True)

    assert sorted(Counter(group.get_assignees("2027-03").values()).values()) == [7, 8, 8, 8]


def test_replace_all_keeps_exactly_the_shifts_that_have_begun(group, member_ids, clock):
    manager_id = group.add_member("Hana Sato", call_share_percent=0)
    assign_whole_month(group, "2027-01", manager_id)
    clock.set_time("2027-01-16T06:59-06:00")

    apply_autofill(group, "2027-01", replacesAll=True)

    assignees = group.get_assignees("2027-01")
    kept_dates = [day for day, member_id in assignees.items() if member_id == manager_id]
    assert kept_dates == [f"2027-01-{day:02}" for day in range(1, 16)]


def test_replace_all_opens_a_day_that_nobody_can_take(group):
    group.assign_days({"2027-03-10": group.owner_member_id})
    group.add_time_off(group.owner_member_id, "2027-03-10", "2027-03-10")

    apply_autofill(group, "2027-03", replacesAll=True)

    assert "2027-03-10" not in group.get_assignees("2027-03")


def test_replace_all_does_not_change_adjacent_months(group, member_ids):
    group.assign_days({"2027-02-28": member_ids[1], "2027-04-01": member_ids[2]})

    apply_autofill(group, "2027-03", replacesAll=True)

    assert group.get_assignees("2027-02") == {"2027-02-28": member_ids[1]}
    assert group.get_assignees("2027-04") == {"2027-04-01": member_ids[2]}


def test_complete_month_in_the_range_is_not_changed(group, member_ids):
    group.assign_days({"2027-04-10": member_ids[1]})
    group.mark_complete("2027-04")

    run = apply_autofill(group, "2027-03", monthCount=3, replacesAll=True)

    assert [month["isComplete"] for month in run["proposal"]["months"]] == [False, True, False]
    assert group.get_assignees("2027-04") == {"2027-04-10": member_ids[1]}
    assert len(group.get_assignees("2027-05")) == 31


def test_past_days_of_a_month_without_calls_are_filled_by_default(group, member_ids):
    apply_autofill(group, "2027-01")

    assert len(group.get_assignees("2027-01")) == 31


@pytest.mark.parametrize(("options", "expected_count"), [({}, 18), ({"fillsPastDays": True}, 31)])
def test_past_open_days_of_a_month_with_calls_stay_open_unless_asked(
    group, member_ids, options, expected_count
):
    group.assign_days({"2027-01-02": member_ids[1]})

    apply_autofill(group, "2027-01", **options)

    assert len(group.get_assignees("2027-01")) == expected_count


def test_without_past_days_the_fill_starts_at_the_shift_in_progress(group, member_ids):
    apply_autofill(group, "2027-01", fillsPastDays=False)

    assert list(group.get_assignees("2027-01")) == [f"2027-01-{day}" for day in range(15, 32)]


def test_preview_lists_past_open_dates(group, member_ids):
    group.assign_days({f"2027-01-{day:02}": member_ids[day % 4] for day in range(1, 13)})

    run = preview_autofill(group, "2027-01")

    assert get_month_proposal(run)["pastOpenDates"] == ["2027-01-13", "2027-01-14"]
