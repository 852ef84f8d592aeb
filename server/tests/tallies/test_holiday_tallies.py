import pytest

from evencall.domain.holidays import HolidayDefinition
from tests.support.factories import GroupFixture


def send_prior_year(group, member_id, year, holiday_key="thanksgiving"):
    path = f"{group.path}/members/{member_id}/prior-holidays/{holiday_key}"
    return group.owner.send("PUT", path, {"year": year})


@pytest.mark.parametrize(
    ("year", "expected"), [(2023, (0, None)), (2025, (1, 2024)), (2027, (2, 2026))]
)
def test_holiday_tally_runs_to_end_of_requested_year(group, member_id, fetch_row, year, expected):
    group.assign_days({"2024-12-25": member_id, "2026-12-25": member_id})

    christmas = fetch_row(year)["holidays"]["christmas"]

    assert (christmas["count"], christmas["lastYear"]) == expected


def test_new_years_day_observed_in_previous_year_is_counted_once(group, member_id, fetch_row):
    group.set_calendar(uses_observed_holidays=True)
    group.assign_days({"2027-12-31": member_id, "2028-01-01": member_id})

    rows = [fetch_row(2027), fetch_row(2028)]

    assert [row["holidayCount"] for row in rows] == [1, 0]
    expected_tally = {"count": 1, "lastYear": 2028, "priorYear": None}
    assert [row["holidays"]["new_years_day"] for row in rows] == [expected_tally] * 2


def test_two_holidays_on_one_date_are_one_holiday_call(group, member_id, fetch_row):
    holidays = [
        {"key": "christmas_eve", "label": "Christmas Eve", "rule": "12-24"},
        {"key": "christmas", "label": "Christmas", "rule": "12-25"},
    ]
    group.set_calendar(
        uses_observed_holidays=True, holidays=tuple(HolidayDefinition(**item) for item in holidays)
    )
    group.assign_days({"2027-12-24": member_id})

    row = fetch_row()

    assert row["holidayCount"] == 1
    assert [holiday["lastYear"] for holiday in row["holidays"].values()] == [2027, 2027]


def test_prior_year_counts_as_worked(group, member_id, fetch_row):
    send_prior_year(group, member_id, 2024)

    expected_tally = {"count": 1, "lastYear": 2024, "priorYear": 2024}
    assert fetch_row()["holidays"]["thanksgiving"] == expected_tally


def test_prior_year_that_is_also_assigned_is_counted_once(group, member_id, fetch_row):
    group.assign_days({"2026-11-26": member_id})
    send_prior_year(group, member_id, 2026)

    assert fetch_row()["holidays"]["thanksgiving"]["count"] == 1


@pytest.mark.parametrize("new_year", [2021, None])
def test_prior_year_is_replaced(group, member_id, fetch_row, new_year):
    send_prior_year(group, member_id, 2024)
    send_prior_year(group, member_id, new_year)

    assert fetch_row()["holidays"]["thanksgiving"]["lastYear"] == new_year


def test_prior_year_after_current_year_is_refused(group, member_id):
    assert send_prior_year(group, member_id, 2028).json()["code"] == "prior_year_in_future"


def test_prior_year_of_untracked_holiday_is_refused(group, member_id):
    assert send_prior_year(group, member_id, 2024, "easter").json()["code"] == "holiday_not_tracked"


def test_prior_year_returns_404_for_member_of_another_group(owner, member_id):
    assert send_prior_year(GroupFixture(owner), member_id, 2024).status_code == 404
