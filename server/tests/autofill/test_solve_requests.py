"""What the model service receives."""

from datetime import date

import pytest

from evencall.models.position import Position
from tests.support.autofill import apply_autofill, get_previewed_assignees, preview_autofill
from tests.support.factories import GroupFixture
from tests.support.schedules import update_row


@pytest.fixture
def capture_request(group, model_transport):
    def preview_and_get_request(month, **options):
        preview_autofill(group, month, **options)
        return model_transport.solve_requests[-1]

    return preview_and_get_request


def get_candidate(request, member_id):
    return next(row for row in request.positions[0].candidates if row.member_id == member_id)


def test_request_has_no_names(member_ids, capture_request):
    body = capture_request("2027-11").model_dump_json().lower()

    assert [name for name in ("okafor", "lindqvist", "cardiology") if name in body] == []


def test_month_targets_follow_call_shares(group, capture_request):
    group.add_member("Ben Lindqvist", call_share_percent=50)

    candidates = capture_request("2027-04").positions[0].candidates

    assert [candidate.month_target for candidate in candidates] == [20, 10]


def test_year_targets_subtract_calls_outside_the_month(group, capture_request):
    member_id = group.add_member("Ben Lindqvist")
    group.assign_days(dict.fromkeys(["2027-02-05", "2027-02-06", "2027-09-11"], member_id))

    candidate = get_candidate(capture_request("2027-04"), member_id)

    assert candidate.year_target == (30 + 3) / 2 - 3
    assert candidate.weekend_target == (8 + 2) / 2 - 2
    assert candidate.friday_target == (5 + 1) / 2 - 1


def test_member_added_after_later_months_were_filled_accrues_only_in_the_range(
    group, member_ids, capture_request
):
    apply_autofill(group, "2027-03", monthCount=3)
    hire_id = group.add_member("Hana Sato")

    candidate = get_candidate(capture_request("2027-04", replacesAll=True), hire_id)

    assert (candidate.month_target, candidate.year_target) == (6, 6)


def test_second_month_targets_count_the_first_proposal(group, member_ids, model_transport):
    run = preview_autofill(group, "2027-03", monthCount=2)

    march_count = list(get_previewed_assignees(run).values()).count(member_ids[0])
    candidate = get_candidate(model_transport.solve_requests[1], member_ids[0])
    assert candidate.year_target == (31 + 30) / 4 - march_count


def test_january_has_the_december_proposal_as_fixed_assignments(group, member_ids, model_transport):
    run = preview_autofill(group, "2027-12", monthCount=2)

    last_fixed = model_transport.solve_requests[1].positions[0].fixed_assignments[-1]
    assert last_fixed.date == date(2027, 12, 31)
    assert last_fixed.member_id == get_previewed_assignees(run)["2027-12-31"]


def test_replace_all_counts_the_calls_of_a_complete_month(group, capture_request):
    group.assign_days({"2027-03-31": group.owner_member_id})
    group.mark_complete("2027-03")

    request = capture_request("2027-03", monthCount=2, replacesAll=True)

    assert [row.date for row in request.positions[0].fixed_assignments] == [date(2027, 3, 31)]


def test_year_targets_restart_in_january(member_ids, capture_request):
    candidates = capture_request("2027-12", monthCount=2).positions[0].candidates

    assert {candidate.year_target for candidate in candidates} == {31 / 4}


def test_holiday_history_includes_years_before_the_group_used_the_app(group, capture_request):
    path = f"{group.path}/members/{group.owner_member_id}/prior-holidays/thanksgiving"
    group.owner.fetch_json("PUT", path, {"year": 2024})
    group.assign_days({"2026-12-25": group.owner_member_id})

    candidate = get_candidate(capture_request("2027-11"), group.owner_member_id)

    assert (candidate.holiday_last_year, candidate.holiday_count) == ({"thanksgiving": 2024}, 2)


def test_replaced_holiday_is_not_holiday_history(group, capture_request):
    group.assign_days({"2027-11-25": group.owner_member_id})

    candidate = get_candidate(capture_request("2027-11", replacesAll=True), group.owner_member_id)

    assert (candidate.holiday_last_year, candidate.holiday_count) == ({}, 0)


@pytest.mark.parametrize(
    ("has_holiday_cap", "expected_allowances"), [(True, [2, 3, 3, 3]), (False, [None] * 4)]
)
def test_holiday_allowance_is_share_rounded_up_plus_one_minus_holidays_held(
    group, member_ids, capture_request, has_holiday_cap, expected_allowances
):
    group.set_columns(has_holiday_cap=has_holiday_cap)
    group.assign_days({"2026-12-25": member_ids[1], "2027-07-04": member_ids[0]})

    candidates = capture_request("2027-11").positions[0].candidates

    assert [candidate.holiday_allowance for candidate in candidates] == expected_allowances


@pytest.mark.parametrize(
    ("status", "expected_day_count"), [("approved", 5), ("pending", 5), ("declined", 0)]
)
def test_time_off_is_unavailable_unless_declined(
    group, capture_request, status, expected_day_count
):
    group.add_time_off(group.owner_member_id, "2027-03-10", "2027-03-14", status=status)

    assert len(capture_request("2027-03").members[0].unavailable_dates) == expected_day_count


@pytest.fixture
def member_with_external_call(group, capture_request):
    other_group = GroupFixture(group.owner, shiftStart="08:00")
    other_group.assign_days({"2027-03-10": other_group.owner_member_id})
    return capture_request("2027-03").members[0]


def test_external_call_makes_both_overlapped_dates_unavailable(member_with_external_call):
    assert member_with_external_call.unavailable_dates == [date(2027, 3, 10), date(2027, 3, 11)]


def test_external_call_counts_once_toward_runs(member_with_external_call):
    assert member_with_external_call.external_call_dates == [date(2027, 3, 10)]


@pytest.mark.parametrize(
    ("avoids_eve", "expected_dates"), [(True, [date(2027, 3, 31)]), (False, [])]
)
def test_time_off_eve_is_sent_only_if_the_group_avoids_it(
    group, capture_request, avoids_eve, expected_dates
):
    group.set_columns(avoids_time_off_eve=avoids_eve)
    group.add_time_off(group.owner_member_id, "2027-04-01", "2027-04-05")

    assert capture_request("2027-03").members[0].time_off_eve_dates == expected_dates


def test_call_in_a_position_retired_last_month_counts_toward_runs(group, capture_request):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-02-28": group.owner_member_id}, backup_id)
    update_row(group, Position, backup_id, end_date=date(2027, 2, 28))

    assert capture_request("2027-03").members[0].external_call_dates == [date(2027, 2, 28)]


def test_position_is_filled_only_on_its_active_dates(group, member_ids):
    backup_id = group.add_position("Backup")
    update_row(group, Position, backup_id, start_date=date(2027, 3, 10), end_date=date(2027, 3, 12))

    apply_autofill(group, "2027-03")

    assigned_dates = list(group.get_assignees("2027-03", backup_id))
    assert assigned_dates == ["2027-03-10", "2027-03-11", "2027-03-12"]
