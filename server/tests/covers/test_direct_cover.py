import pytest

from tests.support.covers import (
    DATE,
    DURING_SHIFT,
    URGENT_PERIOD_START,
    list_segments,
    send_cover,
)
from tests.support.history import list_change_sets
from tests.support.schedules import fetch_day, fetch_month, send_assignment
from tests.support.swaps import read_error


def test_cover_without_times_takes_the_whole_shift(group, holder, ben_id):
    send_cover(group, ben_id)

    assert list_segments(group) == [(ben_id, "07:00")]
    assert group.get_assignees("2028-06") == {DATE: holder.id}


def test_time_before_the_hand_off_is_on_the_next_day(group, holder, ben_id):
    response = send_cover(group, ben_id, startTime="22:00", endTime="02:00")

    cover = response.json()["segments"][1]
    assert (cover["startsAt"], cover["endsAt"]) == ("2028-06-15T03:00:00Z", "2028-06-15T07:00:00Z")


def test_times_equal_to_the_hand_off_are_the_ends_of_the_shift(group, holder, ben_id):
    send_cover(group, ben_id, startTime="07:00", endTime="07:00")

    assert list_segments(group) == [(ben_id, "07:00")]


@pytest.mark.parametrize(
    ("start_time", "end_time"),
    [("08:00", "12:00"), ("12:00", "20:00"), ("15:00", "12:00"), ("12:00", "12:00")],
)
def test_hours_outside_the_shift_are_refused(group, ben_id, start_time, end_time):
    group.set_pattern(shifts=[{"days": ["wed"], "startTime": "09:00", "endTime": "19:00"}])

    response = send_cover(group, ben_id, startTime=start_time, endTime=end_time)

    assert read_error(response) == (422, "cover_outside_shift")


def test_date_without_a_slot_is_refused(group, ben_id):
    group.set_pattern(shifts=[{"days": ["mon"], "startTime": "09:00", "endTime": "19:00"}])

    assert read_error(send_cover(group, ben_id)) == (409, "position_inactive")


def test_cover_from_now_is_refused_after_the_shift(group, ben_id, clock):
    clock.set_time("2028-06-15T07:00-05:00")

    assert read_error(send_cover(group, ben_id, startsNow=True)) == (409, "cover_no_hours")


def test_repeated_cover_changes_nothing(group, holder, ben_id):
    send_cover(group, ben_id, startTime="13:00")

    send_cover(group, ben_id, startTime="13:00")

    assert [item["kind"] for item in list_change_sets(group)] == ["cover", "manual"]


def test_cover_by_the_holder_restores_their_hours(group, holder, ben_id):
    send_cover(group, ben_id)

    response = send_cover(group, holder.id, startTime="13:00", endTime="19:00")

    assert list_segments(group) == [(ben_id, "07:00"), (holder.id, "13:00"), (ben_id, "19:00")]
    assert response.json()["segments"][1]["coverId"] is None


def test_cover_stays_when_the_day_is_reassigned(group, holder, colleague, ben_id):
    send_cover(group, ben_id, startTime="13:00")

    send_assignment(group, DATE, colleague.id)

    assert list_segments(group) == [(colleague.id, "07:00"), (ben_id, "13:00")]


def test_cover_merges_into_the_call_of_its_own_member(group, holder, ben_id):
    send_cover(group, ben_id, startTime="13:00")

    send_assignment(group, DATE, ben_id)

    [segment] = fetch_day(group, DATE)["assignments"][0]["segments"]
    assert (segment["memberId"], segment["coverId"]) == (ben_id, None)


@pytest.mark.usefixtures("holder", "complete_month")
class TestCompleteMonth:
    @pytest.mark.parametrize(
        ("now", "expected"),
        [
            ("2028-06-13T06:59-05:00", (403, "month_locked")),
            (URGENT_PERIOD_START, (201, None)),
            (DURING_SHIFT, (201, None)),
            ("2028-06-15T07:00-05:00", (403, "month_locked")),
        ],
    )
    def test_staffed_shift_can_be_covered_only_while_urgent(
        self, group, editor, ben_id, clock, now, expected
    ):
        clock.set_time(now)

        assert read_error(send_cover(group, ben_id, editor.user)) == expected

    def test_open_slot_can_be_covered_at_any_time(self, group, editor, ben_id):
        send_cover(group, ben_id, editor.user, day="2028-06-20")

        assert list_segments(group, "2028-06-20") == [(ben_id, "07:00")]

    def test_only_the_open_hours_of_a_slot_are_covered(self, group, colleague, ben_id):
        send_cover(group, ben_id, day="2028-06-20", endTime="13:00")

        send_cover(group, colleague.id, day="2028-06-20")

        assert list_segments(group, "2028-06-20") == [(ben_id, "07:00"), (colleague.id, "13:00")]

    def test_month_stays_locked(self, group, ben_id, clock):
        clock.set_time(DURING_SHIFT)

        send_cover(group, ben_id, startsNow=True)

        assert fetch_month(group, "2028-06")["status"] == "complete"
        assert read_error(send_assignment(group, DATE, ben_id)) == (403, "month_locked")
