"""The preview counts who works a shift, which a cover can make someone other than its holder."""

from tests.support.autofill import apply_autofill, get_position_proposal, preview_autofill
from tests.support.members import remove_member

MONTH, DAY, EVENING = "2027-11", "2027-11-25", "2027-11-25T19:00-06:00"


def list_partly_open_dates(run):
    return [day["date"] for day in get_position_proposal(run)["days"] if day["isPartlyOpen"]]


def test_kept_day_is_partly_open_after_its_cover_is_removed(group, member_ids):
    group.assign_days({DAY: member_ids[0]})
    group.add_cover(DAY, member_ids[1], EVENING)
    remove_member(group, member_ids[1])

    assert list_partly_open_dates(preview_autofill(group, MONTH)) == [DAY]


def test_day_with_a_cover_is_not_partly_open_once_it_has_a_holder(group, member_ids):
    group.add_cover(DAY, member_ids[1], EVENING)

    assert list_partly_open_dates(preview_autofill(group, MONTH)) == []


def test_pinned_holder_is_credited_with_the_hours_of_a_removed_cover(group, member_ids):
    group.assign_days({DAY: member_ids[0]})
    group.add_cover(DAY, member_ids[1], EVENING)
    remove_member(group, member_ids[1])
    pin = {"positionId": group.position_id, "date": DAY, "memberId": member_ids[2]}

    run = apply_autofill(group, MONTH, pins=[pin])

    assert list_partly_open_dates(run) == []
    assert [row["proposed"]["callCount"] for row in run["proposal"]["totals"]] == [10, 10, 10]


def test_spread_counts_a_covered_call_for_the_member_who_works_it(group, member_ids):
    for day in ("2027-11-02", "2027-11-09", "2027-11-16"):
        group.assign_days({day: member_ids[0]})
        group.add_cover(day, member_ids[1])

    spread = get_position_proposal(preview_autofill(group, MONTH))["spread"]

    assert (spread["kind"], spread["minCallCount"], spread["maxCallCount"]) == ("even", 7, 8)


def test_covered_holiday_names_the_member_who_works_it(group, member_ids):
    group.assign_days({DAY: member_ids[0]})
    group.add_cover(DAY, member_ids[1])

    [holiday] = get_position_proposal(preview_autofill(group, MONTH))["holidays"]

    assert (holiday["memberId"], holiday["reason"]) == (member_ids[1], "kept")
