import pytest
from sqlalchemy import func, select

from evencall.domain.dates import get_month_range
from evencall.features.schedules.jobs import alert_open_slots
from evencall.models.notice import Notice
from tests.support.schedules import assign_owner


def fill_month(group, month, *open_dates):
    dates = (day.isoformat() for day in get_month_range(month))
    assign_owner(group, *(day for day in dates if day not in open_dates))


def fetch_open_days(group):
    return group.owner.fetch_json("GET", f"{group.path}/open-days")


def fetch_open_dates(group):
    return [call["date"] for call in fetch_open_days(group)["firstCalls"]]


def count_alerts(group):
    with group.open_context() as context:
        return context.session.scalar(select(func.count()).where(Notice.kind == "slot_open"))


def test_list_has_the_calls_of_a_removed_member_in_every_complete_month(group, ben_id):
    dates = ["2027-02-10", "2027-03-10", "2027-04-10"]
    for day in dates:
        fill_month(group, day[:7])
        group.assign_days({day: ben_id})
        group.mark_complete(day[:7])

    group.owner.fetch_json("DELETE", f"{group.path}/members/{ben_id}")

    assert fetch_open_dates(group) == dates


def test_list_has_the_running_shift_and_no_past_day(group):
    fill_month(group, "2027-01", "2027-01-14", "2027-01-15")

    assert fetch_open_dates(group) == ["2027-01-15"]


def test_list_has_a_call_that_is_covered_only_in_part(group, ben_id):
    fill_month(group, "2027-03", "2027-03-10")
    group.add_cover("2027-03-10", ben_id, "2027-03-10T13:00-06:00")

    assert fetch_open_dates(group) == ["2027-03-10"]


def test_list_has_a_call_whose_earlier_cover_was_removed(group, ben_id):
    fill_month(group, "2027-03")
    group.add_cover("2027-03-10", ben_id)
    group.add_cover("2027-03-10", group.add_member("Carmen Ruiz"), "2027-03-10T13:00-06:00")

    group.owner.fetch_json("DELETE", f"{group.path}/members/{ben_id}")

    assert fetch_open_dates(group) == ["2027-03-10"]


def test_draft_month_with_only_a_cover_has_open_days(group, ben_id):
    group.add_cover("2027-03-10", ben_id)

    assert fetch_open_days(group)["dayCount"] == 30


def test_draft_month_without_a_call_has_no_open_days(group):
    assert fetch_open_days(group)["dayCount"] == 0


def test_complete_month_without_a_call_has_open_days(group):
    group.mark_complete("2027-02")

    assert fetch_open_days(group)["dayCount"] == 28


def test_block_that_ends_in_the_next_month_does_not_add_that_month(group):
    group.set_block("fri", "sat", "sun")
    fill_month(group, "2027-04")
    assign_owner(group, "2027-05-01", "2027-05-02")

    assert fetch_open_dates(group) == []


def test_day_without_a_slot_is_not_open(group):
    group.set_pattern(shifts=[{"days": ["mon"], "startTime": "09:00", "endTime": "19:00"}])
    assign_owner(group, "2027-02-01", "2027-02-08", "2027-02-15")

    assert fetch_open_dates(group) == ["2027-02-22"]


@pytest.mark.parametrize(("day", "expected"), [("2027-01-20", None), ("2027-01-26", "2027-02")])
def test_empty_month_is_reported_7_days_before_it_begins(group, clock, day, expected):
    fill_month(group, "2027-01")
    clock.set_time(f"{day}T12:00-06:00")

    assert fetch_open_days(group)["unfilledMonth"] == expected


def test_alert_reaches_only_schedulers(group, editor, runtime):
    group.add_signed_in_member()
    fill_month(group, "2027-01", "2027-01-20")

    alert_open_slots(runtime)

    assert group.list_notified_member_ids("slot_open") == {group.owner_member_id, editor.id}


def test_alert_is_sent_once_for_each_slot_when_it_is_7_days_away(group, runtime, clock):
    fill_month(group, "2027-01", "2027-01-20", "2027-01-24")
    counts = []

    for day in ("15", "16", "17", "18"):
        clock.set_time(f"2027-01-{day}T12:00-06:00")
        alert_open_slots(runtime)
        counts.append(count_alerts(group))

    assert counts == [1, 1, 2, 2]


def test_no_alert_is_sent_for_a_past_day(group, runtime):
    fill_month(group, "2027-01", "2027-01-14")

    alert_open_slots(runtime)

    assert count_alerts(group) == 0


def test_no_alert_is_sent_to_a_group_without_calls(group, runtime):
    alert_open_slots(runtime)

    assert count_alerts(group) == 0


def test_alert_is_sent_when_the_next_month_was_never_filled(group, runtime, clock):
    fill_month(group, "2027-01")
    clock.set_time("2027-01-26T12:00-06:00")

    alert_open_slots(runtime)

    assert count_alerts(group) == 1
