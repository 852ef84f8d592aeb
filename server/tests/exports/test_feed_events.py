import pytest

from tests.support.exports import (
    create_feed_url,
    fetch_calendar,
    list_event_dates,
    list_event_values,
)
from tests.support.factories import GroupFixture
from tests.support.members import remove_member
from tests.support.schedules import assign_owner, send_month_action
from tests.support.swaps import add_swap_client


@pytest.fixture
def own_url(owner):
    return create_feed_url(owner)


@pytest.fixture
def group_url(owner, group):
    return create_feed_url(owner, group)


def test_own_feed_has_only_own_calls_of_every_group(client, owner, group, own_url):
    assign_owner(group, "2027-02-01")
    group.assign_days({"2027-02-02": group.add_member("Ben Lindqvist")})
    group.mark_complete("2027-02")
    assign_owner(GroupFixture(owner, name="Renal"), "2027-02-03")

    summaries = list_event_values(client, own_url, "SUMMARY")

    assert summaries == ["On call: Cardiology", "On call: Renal (draft)"]


def test_group_feed_names_members_and_positions(client, group, group_url):
    assign_owner(group, "2027-02-01")
    group.assign_days({"2027-02-01": group.add_member("Ben Lund")}, group.add_position("Backup"))
    group.mark_complete("2027-02")

    summaries = list_event_values(client, group_url, "SUMMARY")

    assert summaries == ["Amara Okafor on call · Primary", "Ben Lund on call · Backup"]


def test_group_feed_excludes_other_groups(client, owner, group_url):
    assign_owner(GroupFixture(owner, name="Renal"), "2027-02-03")

    assert list_event_dates(client, group_url) == []


@pytest.mark.parametrize(
    ("day", "expected_lines"),
    [
        ("2027-11-06", "DTSTART:20271106T120000Z\r\nDTEND:20271107T130000Z"),
        ("2027-03-13", "DTSTART:20270313T130000Z\r\nDTEND:20270314T120000Z"),
    ],
)
def test_event_follows_daylight_saving_change(client, group, own_url, day, expected_lines):
    assign_owner(group, day)

    assert expected_lines in client.get(own_url).text


def test_consecutive_events_adjoin_when_shift_start_is_skipped(client, owner, own_url):
    assign_owner(GroupFixture(owner, shiftStart="02:30"), "2027-03-13", "2027-03-14")

    first, second = fetch_calendar(client, own_url).events

    assert first.end == second.start


def test_remaining_calls_keep_uids_when_first_is_removed(client, group, own_url):
    assign_owner(group, "2027-02-01", "2027-02-08", "2027-02-15")
    uids = list_event_values(client, own_url, "UID")

    group.assign_days({"2027-02-01": None})

    assert len(set(uids)) == 3
    assert list_event_values(client, own_url, "UID") == uids[1:]


def test_event_does_not_mark_day_busy(client, group, own_url):
    assign_owner(group, "2027-02-01")

    (event,) = fetch_calendar(client, own_url).events

    assert (event["TRANSP"], event["X-MICROSOFT-CDO-BUSYSTATUS"]) == ("TRANSPARENT", "FREE")


def test_each_month_status_change_increases_sequence(client, group, own_url):
    assign_owner(group, "2027-02-01")
    events = fetch_calendar(client, own_url).events

    for action in ("complete", "unlock"):
        send_month_action(group, "2027-02", action)
        events += fetch_calendar(client, own_url).events

    versions = [(event["STATUS"], event["SEQUENCE"]) for event in events]
    assert versions == [("TENTATIVE", 1), ("CONFIRMED", 2), ("TENTATIVE", 3)]


def test_reassignment_increases_sequence_of_same_uid(client, group, group_url):
    assign_owner(group, "2027-02-01")
    (before,) = fetch_calendar(client, group_url).events

    group.assign_days({"2027-02-01": group.add_member("Ben Lindqvist")})

    (after,) = fetch_calendar(client, group_url).events
    assert (after["UID"], after["SEQUENCE"]) == (before["UID"], before["SEQUENCE"] + 1)


def test_new_shift_start_increases_sequence(client, owner, group, own_url):
    assign_owner(group, "2027-02-01")
    details = {"name": "Cardiology", "timeZone": "America/Chicago", "shiftStart": "08:00"}

    owner.fetch_json("PUT", group.path, details)

    assert list_event_values(client, own_url, "SEQUENCE") == [2]


def test_given_day_moves_to_recipient_in_every_feed(client, group, group_url):
    group.set_columns(swap_approval="not_required")
    requester, recipient = add_swap_client(group), add_swap_client(group)
    group.assign_days({"2027-06-12": requester.id})

    recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "accept")

    assert list_event_dates(client, create_feed_url(requester.user)) == []
    assert list_event_dates(client, create_feed_url(recipient.user)) == ["2027-06-12"]
    expected_summary = f"{recipient.user.display_name} on call (draft)"
    assert list_event_values(client, group_url, "SUMMARY") == [expected_summary]


def test_group_feed_omits_removed_member_after_the_shift_in_progress(
    client, clock, group, group_url
):
    member_id = group.add_member("Ben Lindqvist")
    group.assign_days(dict.fromkeys(["2027-05-31", "2027-06-01", "2027-06-12"], member_id))
    group.mark_complete("2027-06")
    clock.set_time("2027-06-01T12:00-05:00")

    remove_member(group, member_id)

    assert list_event_dates(client, group_url) == ["2027-05-31", "2027-06-01"]


def test_feed_covers_90_past_days_and_730_future_days(client, group, own_url):
    assign_owner(group, "2026-10-16", "2026-10-17", "2029-01-14", "2029-01-15")

    assert list_event_dates(client, own_url) == ["2026-10-17", "2029-01-14"]


def test_description_names_holiday(client, group, own_url):
    assign_owner(group, "2027-11-25")

    assert list_event_values(client, own_url, "DESCRIPTION")[0].startswith("Thanksgiving\n")


def test_calendar_without_events_has_a_component(client, own_url):
    components = fetch_calendar(client, own_url).subcomponents

    assert [component.name for component in components] == ["VTIMEZONE"]


@pytest.mark.parametrize(
    "name", ["Ruiz, Carmen; MD \\ PhD", "A\\Ng", "李" * 60, "A\u2028END:VEVENT"]
)
def test_text_survives_escaping_and_folding(client, group, group_url, name):
    group.set_columns(site=name)
    assign_owner(group, "2027-02-01")

    assert list_event_values(client, group_url, "LOCATION") == [name]
    assert max(map(len, client.get(group_url).content.split(b"\r\n"))) <= 75
