from calendar import FRIDAY, TUESDAY
from datetime import date

import pytest

from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.dates import get_month_range
from evencall.domain.notices import NoticeKind
from tests.support.factories import GroupFixture


@pytest.fixture
def tuesday_request(physician, preferences_path):
    body = {"excludedWeekdays": [TUESDAY]}
    return physician.user.fetch_json("PATCH", preferences_path, body)["exclusions"][0]


def exclude_weekdays(user, path, weekdays):
    """Return the resulting status of each excluded weekday."""
    exclusions = user.fetch_json("PATCH", path, {"excludedWeekdays": weekdays})["exclusions"]
    return {exclusion["weekday"]: exclusion["status"] for exclusion in exclusions}


def send_decision(group, exclusion, status):
    path = f"{group.path}/weekday-exclusions/{exclusion['id']}/decision"
    return group.owner.send("POST", path, {"status": status})


def list_weekday_exclusions(group, user):
    return user.fetch_json("GET", f"{group.path}/time-off")["weekdayExclusions"]


def test_exclusion_by_non_editor_is_pending(tuesday_request):
    assert tuesday_request["status"] == "pending"


def test_exclusion_by_editor_is_approved(owner, preferences_path):
    assert exclude_weekdays(owner, preferences_path, [FRIDAY]) == {FRIDAY: "approved"}


@pytest.mark.usefixtures("tuesday_request")
def test_request_notifies_editors(group):
    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_REQUESTED) == {group.owner_member_id}


def test_decision_notifies_requester(group, physician, tuesday_request):
    send_decision(group, tuesday_request, "approved")

    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_APPROVED) == {physician.id}


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approved", "approved"), ("declined", "pending")]
)
def test_resubmitted_weekday_is_requested_again_only_if_declined(
    group, physician, preferences_path, tuesday_request, decision, expected_status
):
    send_decision(group, tuesday_request, decision)

    statuses = exclude_weekdays(physician.user, preferences_path, [TUESDAY, FRIDAY])

    assert statuses == {TUESDAY: expected_status, FRIDAY: "pending"}


@pytest.mark.usefixtures("tuesday_request")
def test_omitted_weekday_is_deleted(physician, preferences_path):
    assert exclude_weekdays(physician.user, preferences_path, []) == {}


@pytest.mark.parametrize("weekdays", [[7], [-1], list(range(7))])
def test_update_returns_422_for_invalid_weekdays(owner, preferences_path, weekdays):
    assert owner.send("PATCH", preferences_path, {"excludedWeekdays": weekdays}).status_code == 422


@pytest.mark.usefixtures("tuesday_request")
def test_pending_exclusion_applies_from_request_date(group, physician):
    january = get_month_range("2027-01")
    with group.open_context() as context:
        availability = load_snapshot(context, january).availability_by_member[physician.id]

    excluded_dates = list(filter(availability.is_weekday_excluded, january))

    assert excluded_dates == [date(2027, 1, 19), date(2027, 1, 26)]


@pytest.mark.usefixtures("tuesday_request")
def test_request_lists_upcoming_calls_on_its_weekday(group, owner, physician):
    group.assign_days(dict.fromkeys(["2027-01-12", "2027-01-19", "2027-01-20"], physician.id))

    assert list_weekday_exclusions(group, owner)[0]["assignedDates"] == ["2027-01-19"]


@pytest.mark.usefixtures("tuesday_request")
def test_request_is_hidden_from_other_non_editors(group):
    assert list_weekday_exclusions(group, group.add_signed_in_member().user) == []


def test_decision_returns_404_for_exclusion_of_another_group(owner, tuesday_request):
    assert send_decision(GroupFixture(owner), tuesday_request, "approved").status_code == 404


def test_declined_exclusion_stays_visible_to_its_member(group, physician, tuesday_request):
    send_decision(group, tuesday_request, "declined")

    assert list_weekday_exclusions(group, physician.user)[0]["status"] == "declined"
