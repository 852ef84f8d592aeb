"""Ben has calls in three complete months, and is removed six hours into the first."""

import pytest

from tests.support.autofill import get_previewed_assignees, preview_autofill
from tests.support.members import remove_member
from tests.support.schedules import fetch_day, send_month_action

CALL_DATES = ["2027-01-15", "2027-02-10", "2027-03-10"]


@pytest.fixture(autouse=True)
def removed_member(group, ben_id, clock):
    group.assign_days(dict.fromkeys(CALL_DATES, ben_id))
    group.add_cover("2027-02-20", ben_id, "2027-02-20T13:00-06:00")
    group.assign_days({"2027-02-20": group.owner_member_id})
    for day in CALL_DATES:
        group.mark_complete(day[:7])
    clock.set_time("2027-01-15T13:00-06:00")
    remove_member(group, ben_id)


def list_member_ids(group, day):
    return [item["memberId"] for item in fetch_day(group, day)["assignments"][0]["segments"]]


@pytest.mark.parametrize("day", CALL_DATES[1:])
def test_future_day_is_open(group, day):
    assert list_member_ids(group, day) == [None]


def test_hours_that_member_covered_are_open_and_do_not_return_to_the_holder(group):
    assert list_member_ids(group, "2027-02-20") == [group.owner_member_id, None]


def test_tallies_credit_only_the_hours_worked(group, ben_id):
    tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year=2027")

    counts = {row["memberId"]: row["callCount"] for row in tallies["positions"][0]["rows"]}

    assert counts[ben_id] == 0.25


def test_autofill_fills_opened_day_after_unlock(group):
    group.add_member("Carmen Ruiz")
    send_month_action(group, "2027-03", "unlock")

    assert get_previewed_assignees(preview_autofill(group, "2027-03"))["2027-03-10"]
