import pytest

from evencall.domain.notices import NoticeKind
from evencall.features.request_rounds.jobs import remind_unanswered_members

ROUND_BODY = {"month": "2027-03", "monthCount": 3, "deadline": "2027-02-01"}
AFTER_DEADLINE = "2027-02-02T12:00-06:00"


@pytest.fixture
def round_path(group, owner, requester):
    request_round = owner.fetch_json("POST", f"{group.path}/request-rounds", ROUND_BODY)
    return f"{group.path}/request-rounds/{request_round['id']}"


def list_rounds(group, user):
    return user.fetch_json("GET", f"{group.path}/request-rounds")


def test_round_notifies_members_who_take_call(group, owner, requester):
    group.add_signed_in_member(call_share_percent=0)

    owner.fetch_json("POST", f"{group.path}/request-rounds", ROUND_BODY)

    assert group.list_notified_member_ids(NoticeKind.REQUESTS_ASKED) == {requester.id}


@pytest.mark.usefixtures("round_path")
@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"month": "2027-05"}, "request_round_overlaps"),
        ({"month": "2027-06", "deadline": "2027-01-14"}, "request_deadline_invalid"),
        ({"month": "2027-06", "deadline": "2027-09-01"}, "request_deadline_invalid"),
        ({"month": "2027-06", "monthCount": 13}, "invalid_input"),
    ],
)
def test_create_refuses_invalid_round(group, owner, fields, expected_code):
    response = owner.send("POST", f"{group.path}/request-rounds", {**ROUND_BODY, **fields})

    assert response.json()["code"] == expected_code


def test_answer_removes_round_from_unanswered_list(requester, round_path):
    [request_round] = requester.user.fetch_json("GET", "/me/request-rounds")

    requester.user.fetch_json("POST", f"{round_path}/answer")

    assert (request_round["startDate"], request_round["endDate"]) == ("2027-03-01", "2027-05-31")
    assert requester.user.fetch_json("GET", "/me/request-rounds") == []


def test_editor_sees_who_has_answered(group, owner, requester, round_path, ben_id):
    requester.user.fetch_json("POST", f"{round_path}/answer")

    assert list_rounds(group, owner)[0]["answers"] == [
        {"memberId": group.owner_member_id, "status": "waiting"},
        {"memberId": requester.id, "status": "answered"},
        {"memberId": ben_id, "status": "no_account"},
    ]
    assert list_rounds(group, requester.user)[0]["answers"] is None


@pytest.mark.usefixtures("round_path")
def test_round_is_not_listed_once_its_first_month_begins(group, owner, clock):
    clock.set_time("2027-03-01T12:00-06:00")

    assert list_rounds(group, owner) == []


def test_days_count_each_colleague_who_is_out_once(group, requester, round_path, ben_id, add_entry):
    add_entry(requester.user, startDate="2027-03-01", endDate="2027-03-01")
    group.add_time_off(ben_id, "2027-03-01", "2027-03-02")
    group.add_time_off(ben_id, "2027-03-02", "2027-03-02")
    group.add_time_off(group.owner_member_id, "2027-03-02", "2027-03-02", status="pending")
    group.add_time_off(ben_id, "2027-03-03", "2027-03-03", status="declined")
    group.add_time_off(ben_id, "2027-03-03", "2027-03-03", type="prefer_off")

    days = requester.user.fetch_json("GET", f"{round_path}/days")[:3]

    assert [(day["outCount"], day["hasViewerEntry"]) for day in days] == [
        (1, True),
        (2, False),
        (0, False),
    ]


@pytest.mark.parametrize(
    ("now", "is_reminded"),
    [("2027-01-30T06:00-06:00", False), ("2027-01-30T12:00-06:00", True), (AFTER_DEADLINE, False)],
)
def test_reminder_is_sent_two_days_before_deadline(
    group, owner, requester, round_path, runtime, clock, now, is_reminded
):
    owner.fetch_json("POST", f"{round_path}/answer")
    clock.set_time(now)

    remind_unanswered_members(runtime)

    notified_ids = group.list_notified_member_ids(NoticeKind.REQUESTS_REMINDER)
    assert notified_ids == ({requester.id} if is_reminded else set())


@pytest.mark.usefixtures("round_path")
@pytest.mark.parametrize(("complete_month_count", "is_asked"), [(2, True), (3, False)])
def test_member_is_asked_until_every_month_is_complete(
    group, requester, runtime, clock, complete_month_count, is_asked
):
    for month in ["2027-03", "2027-04", "2027-05"][:complete_month_count]:
        group.mark_complete(month)
    clock.set_time("2027-01-30T12:00-06:00")

    remind_unanswered_members(runtime)

    notified_ids = group.list_notified_member_ids(NoticeKind.REQUESTS_REMINDER)
    assert (requester.id in notified_ids) == is_asked
    assert bool(requester.user.fetch_json("GET", "/me/request-rounds")) == is_asked


def test_reminder_is_sent_once(owner, requester, round_path, runtime, clock, mailer):
    owner.fetch_json("POST", f"{round_path}/answer")
    clock.set_time("2027-01-30T12:00-06:00")
    mailer.messages.clear()

    remind_unanswered_members(runtime)
    remind_unanswered_members(runtime)

    assert [message["To"] for message in mailer.messages] == [requester.user.email]


@pytest.mark.usefixtures("round_path")
@pytest.mark.parametrize(
    ("now", "fields", "expected"),
    [
        ("2027-02-01T23:00-06:00", {}, False),
        (AFTER_DEADLINE, {}, True),
        (AFTER_DEADLINE, {"startDate": "2027-06-01", "endDate": "2027-06-02"}, False),
    ],
)
def test_request_after_deadline_is_late(requester, add_entry, clock, now, fields, expected):
    clock.set_time(now)

    assert add_entry(requester.user, **fields)["isLate"] is expected


@pytest.mark.usefixtures("round_path")
@pytest.mark.parametrize(("end_date", "expected"), [("2027-03-13", False), ("2027-03-15", True)])
def test_edit_after_deadline_is_late_if_it_adds_dates(
    requester, entry_path, vacation_body, clock, end_date, expected
):
    clock.set_time(AFTER_DEADLINE)

    entry = requester.user.fetch_json("PUT", entry_path, {**vacation_body, "endDate": end_date})

    assert entry["isLate"] is expected


def test_later_deadline_clears_late_mark(owner, round_path, add_entry, list_entries, clock):
    clock.set_time(AFTER_DEADLINE)
    add_entry(owner)

    owner.fetch_json("PUT", f"{round_path}/deadline", {"deadline": "2027-02-10"})

    assert list_entries(owner)[0]["isLate"] is False


def test_list_of_round_has_entries_in_its_months(owner, round_path, add_entry, list_entries):
    expected_id = add_entry(owner)["id"]
    add_entry(owner, startDate="2027-06-01", endDate="2027-06-02")

    entries = list_entries(owner, roundId=round_path.rpartition("/")[2])

    assert [entry["id"] for entry in entries] == [expected_id]
