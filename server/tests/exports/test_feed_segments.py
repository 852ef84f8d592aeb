from datetime import date

import pytest

from tests.support.exports import create_feed_url, fetch_calendar, list_event_values
from tests.support.members import remove_member
from tests.support.shift_inputs import WORKDAYS, build_shift

DAY = "2027-02-01"


@pytest.fixture
def url(owner, group):
    group.assign_days({DAY: group.owner_member_id})
    group.mark_complete("2027-02")
    return create_feed_url(owner, group)


def enable_all_day(group):
    return group.owner.send("PATCH", f"{group.path}/feed", {"isAllDay": True})


def test_cover_has_own_event_that_names_holder(client, group, ben_id, url):
    group.add_cover(DAY, ben_id, f"{DAY}T13:00-06:00")

    holder_event, cover_event = fetch_calendar(client, url).events

    assert holder_event.end == cover_event.start
    assert cover_event["SUMMARY"] == "Ben Lindqvist on call · covering for Amara Okafor"


def test_own_feed_describes_hours_of_cover(client, owner, group, ben_id, url):
    group.add_cover(DAY, ben_id, f"{DAY}T13:00-06:00")

    (description,) = list_event_values(client, create_feed_url(owner), "DESCRIPTION")

    assert description.startswith("7 AM–1 PM: Amara Okafor\n1 PM–7 AM: Ben Lindqvist\n")


def test_holder_keeps_uid_when_start_of_shift_is_covered(client, group, ben_id, url):
    (before,) = fetch_calendar(client, url).events

    group.add_cover(DAY, ben_id, None, f"{DAY}T13:00-06:00")

    cover_event, after = fetch_calendar(client, url).events
    assert cover_event["UID"] != after["UID"] == before["UID"]
    assert after["SEQUENCE"] > before["SEQUENCE"]


def test_each_segment_has_distinct_uid(client, group, ben_id, url):
    group.add_cover(DAY, ben_id, f"{DAY}T13:00-06:00", f"{DAY}T15:00-06:00")

    assert len(set(list_event_values(client, url, "UID"))) == 3


def rename_owner(group):
    body = {"displayName": "Amara Bello", "color": "#2563EB", "isCovering": False}
    group.owner.fetch_json("PUT", f"{group.path}/members/{group.owner_member_id}", body)


def add_position(group):
    group.owner.fetch_json("POST", f"{group.path}/positions", {"name": "Backup"})


def rename_position(group):
    group.owner.fetch_json("PUT", f"{group.path}/positions/{group.position_id}", {"name": "First"})


def shorten_shift(group):
    group.set_pattern(shifts=[build_shift("17:00", "07:00")])


@pytest.mark.parametrize(
    "apply_change", [rename_owner, add_position, rename_position, shorten_shift, enable_all_day]
)
def test_change_increases_sequence(client, group, url, apply_change):
    (before,) = list_event_values(client, url, "SEQUENCE")

    apply_change(group)

    assert list_event_values(client, url, "SEQUENCE")[0] > before


def test_removal_increases_sequence_of_shortened_event(client, group, ben_id, url):
    group.assign_days({"2027-01-15": ben_id})
    before = fetch_calendar(client, url).events[0]

    remove_member(group, ben_id)

    after = fetch_calendar(client, url).events[0]
    assert after.end < before.end
    assert after["SEQUENCE"] > before["SEQUENCE"]


def test_all_day_event_has_one_date_and_same_uid(client, group, url):
    uids = list_event_values(client, url, "UID")

    enable_all_day(group)

    assert "DTSTART;VALUE=DATE:20270201\r\nDTEND;VALUE=DATE:20270202" in client.get(url).text
    assert list_event_values(client, url, "UID") == uids


def test_all_day_event_of_partial_day_states_hours(client, group, url):
    group.set_pattern(shifts=[build_shift("17:00", "07:00", WORKDAYS)])

    enable_all_day(group)

    assert list_event_values(client, url, "SUMMARY") == ["Amara Okafor on call · 5 PM–7 AM"]


def test_all_day_event_of_cover_after_midnight_is_on_next_date(client, group, ben_id, url):
    group.add_cover(DAY, ben_id, "2027-02-02T02:00-06:00")

    enable_all_day(group)

    assert fetch_calendar(client, url).events[1].start == date(2027, 2, 2)


def test_all_day_option_does_not_create_link(group):
    assert enable_all_day(group).status_code == 404
