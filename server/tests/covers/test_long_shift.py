"""The last shift before a later hand-off is over 24 hours long, so some times occur twice in it."""

import pytest

from tests.support.covers import DATE, DURING_SHIFT, list_segments, send_cover
from tests.support.schedules import fetch_day


def change_settings(group, clock, **fields):
    clock.set_time(DURING_SHIFT)
    body = {"name": "Cardiology", "timeZone": "America/Chicago", **fields}
    group.owner.fetch_json("PUT", group.path, body)


@pytest.mark.parametrize("day", [DATE, "2028-06-15"])
def test_dates_select_among_repeated_times(group, clock, holder, ben_id, day):
    change_settings(group, clock, shiftStart="17:30")

    send_cover(group, ben_id, startDate=day, startTime="15:00", endDate=day, endTime="17:00")

    cover = fetch_day(group, DATE)["assignments"][0]["segments"][1]
    assert (cover["startDate"], cover["endDate"], cover["endTime"]) == (day, day, "17:00")


def test_times_are_in_the_zone_in_which_the_shift_is_shown(group, clock, holder, ben_id):
    change_settings(group, clock, timeZone="America/Los_Angeles")

    send_cover(group, ben_id, startTime="03:00")

    assert list_segments(group) == [(holder.id, "07:00"), (ben_id, "03:00")]


def test_date_outside_the_shift_is_refused(group, holder, ben_id):
    response = send_cover(group, ben_id, startDate="2028-06-15", startTime="15:00")

    assert response.json()["code"] == "cover_outside_shift"
