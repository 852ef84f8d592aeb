from datetime import date

import pytest
from sqlalchemy import delete

from evencall.features.schedules.month_view import render_month_json
from evencall.models.member import Member
from evencall.models.position import Eligibility, Position
from tests.support.factories import GroupFixture
from tests.support.schedules import fetch_day, fetch_month, list_conflict_kinds, update_row


def fetch_conflict_kinds(group, day):
    return list_conflict_kinds(fetch_day(group, day)["assignments"][0])


def fetch_position_ids(group, day):
    return [item["positionId"] for item in fetch_day(group, day)["assignments"]]


def test_new_month_is_a_draft_of_open_days(group):
    month = fetch_month(group, "2028-02")

    assert month["status"] == "draft"
    assert [day["assignments"][0]["memberId"] for day in month["days"]] == [None] * 29


@pytest.mark.parametrize("month", ["2000-01", "2099-12"])
def test_first_and_last_supported_months_are_readable(group, month):
    assert len(fetch_month(group, month)["days"]) == 31


@pytest.mark.parametrize("month", ["2027-13", "1999-12", "2027-1", ""])
def test_invalid_month_returns_422(group, owner, month):
    assert owner.send("GET", f"{group.path}/assignments?month={month}").status_code == 422


def test_shift_across_end_of_daylight_saving_has_instants_and_local_labels(group):
    assert fetch_day(group, "2027-11-06")["shift"] == {
        "startsAt": "2027-11-06T12:00:00Z",
        "endsAt": "2027-11-07T13:00:00Z",
        "startTime": "07:00",
        "endTime": "07:00",
        "startZone": "CDT",
        "endZone": "CST",
        "endDate": "2027-11-07",
        "dateStartsAt": "2027-11-06T05:00:00Z",
    }


def test_skipped_shift_start_is_labeled_with_the_time_that_clocks_show(owner):
    group = GroupFixture(owner, shiftStart="02:30")

    assert fetch_day(group, "2027-03-14")["shift"]["startTime"] == "03:30"


def test_holiday_is_shown_on_its_actual_date_by_default(group):
    assert fetch_day(group, "2028-01-01")["holidayLabels"] == ["New Year’s Day"]


def test_observed_new_years_day_is_shown_only_on_december_31(group):
    group.set_calendar(uses_observed_holidays=True)

    assert fetch_day(group, "2027-12-31")["holidayLabels"] == ["New Year’s Day"]
    assert fetch_day(group, "2028-01-01")["holidayLabels"] == []


def test_observed_christmas_and_christmas_eve_share_one_assignment(owner):
    holidays = [
        {"key": "christmas_eve", "label": "Christmas Eve", "rule": "12-24"},
        {"key": "christmas", "label": "Christmas", "rule": "12-25"},
    ]
    group = GroupFixture(owner, holidays=holidays)
    group.set_calendar(uses_observed_holidays=True)

    day = fetch_day(group, "2027-12-24")

    assert (day["holidayLabels"], len(day["assignments"])) == (["Christmas Eve", "Christmas"], 1)


def test_member_with_overlapping_time_off_is_out_once(group, ben_id):
    group.add_time_off(ben_id, "2027-02-25", "2027-03-10")
    group.add_time_off(ben_id, "2027-03-10", "2027-03-12", type="cme")

    assert fetch_day(group, "2027-03-10")["outMemberIds"] == [ben_id]


@pytest.mark.parametrize("columns", [{"type": "no_call"}, {"status": "declined"}])
def test_no_call_and_declined_entries_are_not_out(group, ben_id, columns):
    group.add_time_off(ben_id, "2027-03-10", "2027-03-10", **columns)

    assert fetch_day(group, "2027-03-10")["outMemberIds"] == []


def test_time_off_entered_after_the_assignment_is_a_conflict(group, ben_id):
    group.assign_days({"2027-03-10": ben_id})
    group.add_time_off(ben_id, "2027-03-09", "2027-03-12")

    assert fetch_conflict_kinds(group, "2027-03-10") == ["time_off"]


def test_run_that_starts_in_the_previous_month_is_a_conflict(group, ben_id):
    group.assign_days(dict.fromkeys(["2027-02-27", "2027-02-28", "2027-03-01"], ben_id))

    assert fetch_conflict_kinds(group, "2027-03-01") == ["consecutive_limit"]


def test_overlapping_call_in_another_group_is_a_conflict(group, owner):
    other_group = GroupFixture(owner, shiftStart="19:00")
    other_group.assign_days({"2027-03-09": other_group.owner_member_id})
    group.assign_days({"2027-03-10": group.owner_member_id})

    assert fetch_conflict_kinds(group, "2027-03-10") == ["external_call"]


def test_ended_eligibility_flags_only_shifts_that_have_not_ended(group, ben_id):
    group.assign_days({"2027-01-14": ben_id, "2027-01-15": ben_id})
    with group.open_context() as context:
        context.session.execute(delete(Eligibility).filter_by(member_id=ben_id))

    assert fetch_conflict_kinds(group, "2027-01-14") == []
    assert fetch_conflict_kinds(group, "2027-01-15") == ["not_eligible"]


def test_turning_weekend_blocks_on_does_not_flag_past_weekends(group, ben_id):
    group.assign_days({"2027-01-09": ben_id, "2027-01-10": group.owner_member_id})
    group.set_block("sat", "sun")

    assert fetch_conflict_kinds(group, "2027-01-09") == []


def test_shift_in_progress_is_open_from_the_removal_of_its_member(group, ben_id, clock):
    group.assign_days({"2027-01-14": ben_id, "2027-01-15": ben_id})
    update_row(group, Member, ben_id, removed_at=clock.now)

    segments = fetch_day(group, "2027-01-15")["assignments"][0]["segments"]

    assert [(item["memberId"], item["startTime"]) for item in segments] == [
        (ben_id, "07:00"),
        (None, "12:00"),
    ]


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-15T12:00Z", ["consecutive_limit"]),
        ("2027-04-01T22:59-11:00", ["consecutive_limit"]),
        ("2027-04-01T23:00-11:00", []),
        ("2027-06-01T12:00Z", []),
    ],
)
def test_undated_conflict_of_last_date_ends_with_its_shift(owner, clock, now, expected):
    group = GroupFixture(owner, timeZone="Pacific/Pago_Pago", shiftStart="23:00", maxConsecutive=1)
    group.assign_days(dict.fromkeys(["2027-03-30", "2027-03-31"], group.owner_member_id))

    clock.set_time(now)

    assert fetch_conflict_kinds(group, "2027-03-31") == expected


@pytest.mark.parametrize("month", ["2026-12", "2027-02"])
def test_unchanged_past_or_future_month_is_serialized_once(group, clock, month):
    with group.open_context() as context:
        first_body = render_month_json(context, month)

    clock.advance_time(days=1)

    with group.open_context() as context:
        assert render_month_json(context, month) is first_body


def test_position_is_listed_only_on_its_active_dates(group):
    backup_id = group.add_position("Backup")
    update_row(group, Position, backup_id, start_date=date(2027, 3, 10))

    assert fetch_position_ids(group, "2027-03-09") == [group.position_id]
    assert fetch_position_ids(group, "2027-03-10") == [group.position_id, backup_id]


def test_inactive_position_is_not_listed_even_with_a_stored_assignment(group, ben_id):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-03-10": ben_id}, backup_id)
    update_row(group, Position, backup_id, end_date=date(2027, 1, 15))

    assert fetch_position_ids(group, "2027-03-10") == [group.position_id]


def test_weekday_position_has_no_slot_on_saturday(group):
    weekdays = ["mon", "tue", "wed", "thu", "fri"]
    group.set_pattern(shifts=[{"days": weekdays, "startTime": "09:00", "endTime": "19:00"}])

    assert fetch_position_ids(group, "2027-03-13") == []


def test_covered_call_keeps_its_holder_and_lists_both_members(group, ben_id):
    group.assign_days({"2028-06-14": group.owner_member_id})
    group.add_cover("2028-06-14", ben_id, "2028-06-14T13:00-05:00")

    [assignment] = fetch_day(group, "2028-06-14")["assignments"]

    assert assignment["memberId"] == group.owner_member_id
    assert [(item["memberId"], item["endTime"]) for item in assignment["segments"]] == [
        (group.owner_member_id, "13:00"),
        (ben_id, "07:00"),
    ]


def test_conflict_of_a_cover_names_the_covering_member(group, ben_id):
    group.assign_days({"2027-03-10": group.owner_member_id})
    group.add_cover("2027-03-10", ben_id, "2027-03-10T13:00-06:00")
    group.add_time_off(ben_id, "2027-03-10", "2027-03-10")

    [conflict] = fetch_day(group, "2027-03-10")["assignments"][0]["conflicts"]

    assert conflict["memberId"] == ben_id


def test_days_of_a_block_have_the_same_block_start_date(group):
    group.set_block("fri", "sat", "sun")

    days = fetch_month(group, "2027-03")["days"][10:14]

    start_dates = [day["assignments"][0]["blockStartDate"] for day in days]
    assert start_dates == [None, "2027-03-12", "2027-03-12", "2027-03-12"]
