from datetime import date

import pytest

from evencall.core.group.positions import get_position


def list_march_dates(first_day, last_day):
    return [f"2027-03-{day:02}" for day in range(first_day, last_day + 1)]


def test_calls_are_counted_by_weekday_within_the_year(group, member_id, fetch_row):
    dates = ["2026-12-31", "2027-03-01", "2027-03-06", "2027-03-07", "2027-03-08", "2028-01-01"]
    group.assign_days(dict.fromkeys(dates, member_id))

    row = fetch_row()

    assert (row["callCount"], row["weekendCount"]) == (4, 2)
    assert row["weekdayCounts"] == [2, 0, 0, 0, 0, 1, 1]


def test_completing_a_month_twice_counts_its_calls_once(group, owner, member_id, fetch_row):
    group.assign_days(dict.fromkeys(list_march_dates(1, 5), member_id))

    for action in ("complete", "unlock", "complete"):
        owner.fetch_json("POST", f"{group.path}/months/2027-03/{action}")

    assert fetch_row()["callCount"] == 5


def test_reassigned_day_is_not_counted_for_previous_assignee(group, member_id, fetch_row):
    group.assign_days({"2027-03-01": member_id})
    group.assign_days({"2027-03-01": group.owner_member_id})

    assert fetch_row()["callCount"] == 0


@pytest.mark.parametrize(("call_count", "expected"), [(2, (1, False)), (3, (1.5, True))])
def test_highlight_requires_excess_above_1(group, member_id, fetch_row, call_count, expected):
    group.assign_days(dict.fromkeys(list_march_dates(1, call_count), member_id))

    row = fetch_row()

    assert (row["excess"], row["isAboveFairShare"]) == expected


def test_fair_share_follows_call_share(group, fetch_tables):
    half_time_id = group.add_member("Grace Whitfield", call_share_percent=50)
    group.assign_days(dict.fromkeys(list_march_dates(1, 30), group.owner_member_id))

    assert fetch_tables()[group.position_id][half_time_id]["fairShare"] == 10


def test_new_member_has_zero_fair_share_of_days_assigned_before_joining(group, fetch_tables):
    group.assign_days(dict.fromkeys(list_march_dates(1, 20), group.owner_member_id))
    new_member_id = group.add_member("Grace Whitfield")
    group.assign_days(dict.fromkeys(list_march_dates(21, 30), group.owner_member_id))

    assert fetch_tables()[group.position_id][new_member_id]["fairShare"] == 5


def test_removed_member_is_listed_only_in_years_with_calls(group, member_id, fetch_tables):
    group.assign_days({"2026-05-01": member_id})
    group.owner.fetch_json("DELETE", f"{group.path}/members/{member_id}")

    assert member_id in fetch_tables(2026)[group.position_id]
    assert member_id not in fetch_tables(2027)[group.position_id]


def test_positions_are_counted_separately(group, member_id, fetch_tables):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-03-01": member_id})
    group.assign_days(dict.fromkeys(list_march_dates(4, 5), member_id), backup_id)

    call_counts = {key: rows[member_id]["callCount"] for key, rows in fetch_tables().items()}

    assert call_counts == {group.position_id: 1, backup_id: 2}


def test_position_omits_ineligible_member_without_calls(group, fetch_tables):
    backup_id = group.add_position("Backup")
    group.add_member("Grace Whitfield", position_ids=[group.position_id])

    assert list(fetch_tables()[backup_id]) == [group.owner_member_id]


def test_retired_position_is_listed_only_in_years_with_calls(group, member_id, fetch_tables):
    backup_id = group.add_position("Backup")
    group.assign_days({"2026-05-01": member_id}, backup_id)
    with group.open_context() as context:
        get_position(context, backup_id).end_date = date(2026, 6, 30)

    assert list(fetch_tables(2026)) == [group.position_id, backup_id]
    assert list(fetch_tables(2027)) == [group.position_id]


def test_overlapping_time_off_counts_each_out_day_once(group, member_id, fetch_row):
    group.add_time_off(member_id, "2027-03-01", "2027-03-05")
    group.add_time_off(member_id, "2027-03-02", "2027-03-03")
    group.add_time_off(member_id, "2027-03-04", "2027-03-08", type="cme")

    row = fetch_row()

    assert row["outDayCount"] == 8
    assert row["outDayCountsByType"] == {"vacation": 5, "out": 0, "cme": 3}


@pytest.mark.parametrize(
    ("columns", "expected_count"),
    [({"status": "pending"}, 2), ({"status": "declined"}, 0), ({"type": "no_call"}, 0)],
)
def test_out_days_depend_on_status_and_type(group, member_id, fetch_row, columns, expected_count):
    group.add_time_off(member_id, "2027-03-01", "2027-03-02", **columns)

    assert fetch_row()["outDayCount"] == expected_count


def test_out_days_are_split_at_year_end(group, member_id, fetch_row):
    group.add_time_off(member_id, "2026-12-30", "2027-01-03")

    assert [fetch_row(year)["outDayCount"] for year in (2026, 2027)] == [2, 3]
