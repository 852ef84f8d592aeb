from datetime import date

import pytest

from evencall.domain.dates import DateRange
from tests.support.covers import list_segments, send_cover
from tests.support.schedules import list_conflict_kinds
from tests.support.swaps import read_error

pytestmark = pytest.mark.usefixtures("approval_not_required")

DATE = "2027-06-12"
EVERY_DAY = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]


def set_hours(group, start_time, end_time, position_id=None):
    shift = {"days": EVERY_DAY, "startTime": start_time, "endTime": end_time}
    group.set_pattern(position_id, shifts=[shift])


def list_colleague_conflict_kinds(requester, member_id):
    colleagues = requester.fetch_options(DATE)["choices"][0]["colleagues"]
    return next(list_conflict_kinds(item) for item in colleagues if item["memberId"] == member_id)


@pytest.mark.parametrize(
    ("time", "expected"), [("18:59", (201, None)), ("19:00", (409, "swap_shift_started"))]
)
def test_night_can_be_swapped_until_its_own_start(group, requester, clock, time, expected):
    set_hours(group, "19:00", "07:00")
    clock.set_time(f"{DATE}T{time}-05:00")

    assert read_error(requester.send_swap(DATE)) == expected


def test_request_closes_when_a_shift_starts_before_the_hand_off(group, requester, clock):
    set_hours(group, "05:00", "13:00")
    requester.create_swap(DATE)

    clock.set_time(f"{DATE}T05:00-05:00")

    assert requester.list_statuses() == ["shift_started"]


def test_block_with_a_gap_moves_without_the_day_between(group, requester, recipient, ben_id):
    group.set_block("fri", "sun")
    group.assign_days({"2027-06-11": requester.id, DATE: ben_id, "2027-06-13": requester.id})

    swap_id = requester.create_swap(("2027-06-11", "2027-06-13"), recipient.id)
    recipient.send_action(swap_id, "accept")

    expected = {"2027-06-11": recipient.id, DATE: ben_id, "2027-06-13": recipient.id}
    assert group.get_assignees("2027-06") == expected


def test_block_of_four_weeks_moves_whole(group, requester, recipient):
    group.set_pattern(blocks=[{"days": EVERY_DAY, "weekCount": 4, "firstDate": "2027-08-02"}])
    dates = [day.isoformat() for day in DateRange(date(2027, 8, 2), date(2027, 8, 29))]
    group.assign_days(dict.fromkeys(dates, requester.id))

    recipient.send_action(requester.create_swap((dates[0], dates[-1]), recipient.id), "accept")

    assert group.get_assignees("2027-08") == dict.fromkeys(dates, recipient.id)


def test_running_block_offers_its_remaining_days(group, requester, clock):
    group.set_block("fri", "sat", "sun")
    group.assign_days(dict.fromkeys(["2027-06-11", "2027-06-13"], requester.id))
    clock.set_time("2027-06-11T08:00-05:00")

    [choice] = requester.fetch_options("2027-06-11")["choices"]

    assert choice["call"]["dates"] == [DATE, "2027-06-13"]


def test_short_rest_warns_and_does_not_block(group, requester, recipient):
    set_hours(group, "07:00", "19:00")
    night_id = group.add_position("Night")
    set_hours(group, "19:00", "07:00", night_id)
    group.assign_days({"2027-06-11": recipient.id}, night_id)

    assert list_colleague_conflict_kinds(requester, recipient.id) == ["rest_hours"]
    assert requester.send_swap(DATE, recipient.id).status_code == 201


def test_exceeded_limit_warns_and_does_not_block(group, owner, requester, recipient):
    limit = {"maxCount": 1, "unit": "calls", "period": "month"}
    owner.fetch_json("POST", f"{group.path}/limits", limit)
    group.assign_days({"2027-06-22": recipient.id})

    assert list_colleague_conflict_kinds(requester, recipient.id) == ["limit_exceeded"]
    assert requester.send_swap(DATE, recipient.id).status_code == 201


def test_request_lists_the_cover_that_stays(group, requester, recipient, ben_id):
    send_cover(group, ben_id, day=DATE, startTime="13:00")

    [cover] = requester.send_swap(DATE, recipient.id).json()["call"]["covers"]

    assert (cover["memberId"], cover["startTime"]) == (ben_id, "13:00")


def test_cover_stays_after_a_swap(group, requester, recipient, ben_id):
    send_cover(group, ben_id, day=DATE, startTime="13:00")

    recipient.send_action(requester.create_swap(DATE, recipient.id), "accept")

    assert list_segments(group, DATE) == [(recipient.id, "07:00"), (ben_id, "13:00")]
