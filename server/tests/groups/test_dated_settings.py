"""What was worked never changes with a setting. The clock is at noon on 2027-01-15 in Chicago."""

import pytest

from tests.support.history import list_change_sets

PACIFIC_EVENING = {"timeZone": "America/Los_Angeles", "shiftStart": "17:30"}
WORKDAYS = ["mon", "tue", "wed", "thu", "fri"]
WORKDAY_SHIFTS = [{"days": WORKDAYS, "startTime": "07:00", "endTime": "07:00"}]


def fetch_assignments(group, day):
    month = group.owner.fetch_json("GET", f"{group.path}/assignments?month={day[:7]}")
    return next(item["assignments"] for item in month["days"] if item["date"] == day)


def fetch_interval(group, day):
    [assignment] = fetch_assignments(group, day)
    return assignment["shift"]["startsAt"], assignment["shift"]["endsAt"]


def fetch_tallies(group, year):
    return group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")["positions"][0]


def test_observed_dates_keep_worked_holiday(group, ben_id):
    group.assign_days({"2026-07-03": group.owner_member_id, "2026-07-04": ben_id})
    group.mark_complete("2026-07")

    group.owner.fetch_json("PUT", f"{group.path}/rules", {"usesObservedHolidays": True})

    rows = fetch_tallies(group, 2026)["rows"]
    assert [row["holidays"]["independence_day"]["lastYear"] for row in rows] == [None, 2026]


@pytest.mark.parametrize(
    "fields", [{"blocks": [{"days": ["fri", "sat", "sun"]}]}, {"points": {"fri": 2}}]
)
def test_blocks_and_points_do_not_recount_finished_year(group, ben_id, update_position, fields):
    group.assign_days({"2026-07-03": ben_id})
    expected = fetch_tallies(group, 2026)

    assert update_position(**fields).is_success

    assert fetch_tallies(group, 2026) == expected


def test_new_hand_off_keeps_worked_shift(group, ben_id, update_details):
    group.assign_days({"2026-12-25": ben_id})

    update_details(**PACIFIC_EVENING)

    assert fetch_interval(group, "2026-12-25") == ("2026-12-25T13:00:00Z", "2026-12-26T13:00:00Z")


def test_running_shift_ends_when_first_new_shift_starts(group, ben_id, update_details):
    group.assign_days({"2027-01-15": ben_id})

    update_details(**PACIFIC_EVENING)

    assert fetch_interval(group, "2027-01-15") == ("2027-01-15T13:00:00Z", "2027-01-17T01:30:00Z")
    assert fetch_interval(group, "2027-01-16")[0] == "2027-01-17T01:30:00Z"


def test_change_applies_to_every_date_while_no_call_was_worked(group, ben_id, update_details):
    group.assign_days({"2027-02-01": ben_id})

    update_details(shiftStart="08:00")

    assert fetch_interval(group, "2026-06-01")[0] == "2026-06-01T13:00:00Z"


def test_worked_cover_without_holder_keeps_its_hours(group, ben_id, update_details):
    group.add_cover("2026-12-25", ben_id)

    update_details(shiftStart="08:00")

    assert fetch_interval(group, "2026-12-25")[0] == "2026-12-25T13:00:00Z"


def test_earlier_effective_date_corrects_worked_shift(group, ben_id, update_details):
    group.assign_days({"2026-12-25": ben_id})

    update_details(shiftStart="08:00", effectiveDate="2026-12-01")

    assert fetch_interval(group, "2026-12-25")[0] == "2026-12-25T14:00:00Z"


@pytest.mark.usefixtures("worked_call")
def test_history_records_change(group, update_details):
    update_details(shiftStart="08:00")

    assert list_change_sets(group)[0]["kind"] == "settings"


@pytest.mark.usefixtures("worked_call")
def test_removed_slots_start_after_last_assigned_day(group, ben_id, update_position):
    group.assign_days({"2027-02-13": ben_id})

    update_position(shifts=WORKDAY_SHIFTS)

    assert [len(fetch_assignments(group, day)) for day in ("2027-02-13", "2027-02-14")] == [1, 0]


@pytest.mark.usefixtures("worked_call")
def test_new_holiday_removes_no_call_by_default(group, ben_id, update_details):
    group.set_pattern(skipsHolidays=True)
    group.assign_days({"2027-02-02": ben_id})

    update_details(holidays=[{"key": "custom_1", "label": "Retreat", "rule": "02-02"}])

    assert group.get_assignees("2027-02") == {"2027-02-02": ben_id}


def test_removed_call_does_not_return_with_its_slot(group, ben_id, update_position):
    group.assign_days({"2027-02-13": ben_id})
    update_position(shifts=WORKDAY_SHIFTS)

    update_position(shifts=[])

    assert group.get_assignees("2027-02") == {}


def test_only_members_whose_hours_move_are_notified(group, update_details):
    past, upcoming = group.add_signed_in_member(), group.add_signed_in_member()
    group.assign_days(
        {"2027-01-10": past.id, "2027-03-01": upcoming.id, "2027-03-02": group.owner_member_id}
    )

    update_details(shiftStart="08:00")

    assert group.list_notified_member_ids("settings_changed") == {upcoming.id}


def test_member_who_loses_one_call_and_has_another_moved_gets_one_notice(group, update_position):
    member = group.add_signed_in_member()
    group.assign_days(dict.fromkeys(["2027-01-22", "2027-01-23"], member.id))

    update_position(shifts=[WORKDAY_SHIFTS[0] | {"startTime": "17:00"}])

    assert group.list_notified_member_ids("settings_changed") == set()


def test_group_lists_change_that_starts_later(update_details):
    response = update_details(shiftStart="08:00", effectiveDate="2027-03-01")

    assert response.json()["upcomingChanges"] == [
        {
            "effectiveDate": "2027-03-01",
            "positionId": None,
            "settingNames": ["shift_start"],
            "previous": {"timeZone": "America/Chicago", "shiftStart": "07:00"},
        }
    ]


@pytest.mark.usefixtures("worked_call")
def test_restoring_previous_value_cancels_upcoming_change(update_details):
    update_details(shiftStart="08:00", effectiveDate="2027-03-01")

    assert update_details(shiftStart="07:00").json()["upcomingChanges"] == []
