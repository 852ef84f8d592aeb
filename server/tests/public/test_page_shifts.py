"""The clock starts on Friday, January 15, 2027, at noon in the group's time zone."""

import pytest

from tests.support.members import remove_member
from tests.support.public_page import PublicPage
from tests.support.shift_inputs import WORKDAYS, build_shift


@pytest.fixture
def weekday_service(group, ben_id):
    group.set_pattern(shifts=[build_shift("09:00", "19:00", WORKDAYS)])
    group.assign_days({"2027-01-15": group.owner_member_id})
    group.assign_days({f"2027-01-{day}": ben_id for day in (*range(18, 23), *range(25, 30))})


@pytest.fixture
def day_and_night(group, ben_id):
    night_id = group.add_position("Night")
    group.set_pattern(shifts=[build_shift("07:00", "19:00")])
    group.set_pattern(night_id, shifts=[build_shift("19:00", "07:00")])
    group.assign_days(dict.fromkeys(["2027-01-15", "2027-01-16"], group.owner_member_id))
    group.assign_days({"2027-01-15": ben_id}, night_id)


@pytest.fixture
def afternoon_cover(group, ben_id):
    group.assign_days({"2027-01-15": group.owner_member_id})
    group.mark_complete("2027-01")
    group.add_cover("2027-01-15", ben_id, "2027-01-15T13:00-06:00")


def test_page_states_next_start_when_no_position_is_running(group, clock, weekday_service):
    clock.set_time("2027-01-16T12:00-06:00")

    expected = "Nobody is on call now Next: Ben Lindqvist, from Monday at 9:00 AM"
    assert PublicPage(group).on_call_now == expected


def test_day_without_slot_is_blank(group, weekday_service):
    page = PublicPage(group)

    assert page.days[:3] == ["Today Amara Okafor 9 AM–7 PM", "Sat, Jan 16", "Sun, Jan 17"]
    assert "<em>" not in page.html


def test_next_member_has_start_time_after_gap(group, weekday_service):
    expected = "Until today at 7:00 PM Next: Ben Lindqvist, from Monday at 9:00 AM"
    assert PublicPage(group).on_call_now.endswith(expected)


def test_page_states_that_no_slot_is_within_two_weeks(group):
    group.set_pattern(shifts=[build_shift("07:00", "07:00", ["holiday"])])

    assert PublicPage(group).on_call_now.endswith("There is no call in the next two weeks.")


@pytest.mark.parametrize(
    ("instant", "expected_text"),
    [
        ("15T18:59", "Primary Amara Okafor Until today at 7:00 PM Next: Ben Lindqvist (Night)"),
        ("16T03:00", "Night Ben Lindqvist Until today at 7:00 AM Next: Amara Okafor (Primary)"),
    ],
)
def test_only_running_position_is_on_call_now(group, clock, day_and_night, instant, expected_text):
    clock.set_time(f"2027-01-{instant}-06:00")

    assert PublicPage(group).on_call_now == f"On call now {expected_text}"


def test_private_position_is_not_named_as_next(group, day_and_night):
    night_id = group.owner.fetch_json("GET", group.path)["positions"][1]["id"]
    body = {"name": "Night", "isPublic": False}

    group.owner.fetch_json("PUT", f"{group.path}/positions/{night_id}", body)

    assert "Lindqvist" not in PublicPage(group).html


def test_consecutive_days_of_one_member_end_with_the_last(group, ben_id):
    group.assign_days({f"2027-01-{day}": group.owner_member_id for day in range(15, 22)})
    group.assign_days({"2027-01-22": ben_id})

    expected = "Until Fri, Jan 22 at 7:00 AM Next: Ben Lindqvist"
    assert PublicPage(group).on_call_now.endswith(expected)


def test_call_that_ends_after_listed_days_has_no_exact_end(group):
    group.assign_days({f"2027-01-{day}": group.owner_member_id for day in range(15, 32)})

    assert PublicPage(group).on_call_now.endswith("At least until Sat, Jan 30 at 7:00 AM")


def test_holder_is_on_call_until_cover_starts(group, afternoon_cover):
    expected = "On call now Amara Okafor Until today at 1:00 PM Next: Ben Lindqvist"
    assert PublicPage(group).on_call_now == expected


def test_running_cover_names_holder_and_end(group, clock, afternoon_cover):
    clock.set_time("2027-01-15T13:00-06:00")

    expected = "On call now Ben Lindqvist Covering for Amara Okafor Until tomorrow at 7:00 AM"
    assert PublicPage(group).on_call_now.startswith(expected)


def test_day_lists_each_segment(group, afternoon_cover):
    expected = "Today Amara Okafor 7 AM–1 PM Ben Lindqvist 1 PM–7 AM, covering for Amara Okafor"
    assert PublicPage(group).days[0] == expected


def test_segment_that_starts_after_midnight_has_its_weekday(group, ben_id):
    group.add_cover("2027-01-15", ben_id, "2027-01-16T02:30-06:00")

    expected = "Today Not assigned 7 AM–2:30 AM Ben Lindqvist Sat 2:30 AM–7 AM"
    assert PublicPage(group).days[0] == expected


def test_removal_keeps_hours_that_were_worked(group, ben_id):
    group.assign_days({"2027-01-15": ben_id})

    remove_member(group, ben_id)

    assert PublicPage(group).days[0] == "Today Ben Lindqvist 7 AM–12 PM Not assigned 12 PM–7 AM"


def test_page_refreshes_when_cover_starts(group, clock, afternoon_cover):
    clock.set_time("2027-01-15T12:59:45-06:00")

    assert PublicPage(group).response.headers["Refresh"] == "15"


@pytest.mark.parametrize("instant", ["2027-01-15T18:59:45", "2027-01-18T08:59:45"])
def test_page_refreshes_when_shift_ends_or_starts(group, clock, weekday_service, instant):
    clock.set_time(f"{instant}-06:00")

    assert PublicPage(group).response.headers["Refresh"] == "15"
