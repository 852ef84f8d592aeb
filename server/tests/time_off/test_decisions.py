"""Deciding several requests at once, and the warning of too few members."""

import pytest

APRIL_DATES = {"startDate": "2027-04-01", "endDate": "2027-04-02"}


@pytest.fixture
def send_decisions(group):
    def send_request(entries, status="approved"):
        body = {"status": status, "entries": entries}
        return group.owner.send("POST", f"{group.path}/time-off/decisions", body)

    return send_request


@pytest.fixture
def fetch_shortage(group):
    def send_request(*entries):
        params = {"id": [entry["id"] for entry in entries]}
        path = f"{group.path}/time-off/shortage"
        return group.owner.fetch_json("GET", path, params=params)["dates"]

    return send_request


def test_several_requests_are_decided_with_one_email(
    owner, requester, add_entry, send_decisions, list_entries, mailer
):
    entries = [add_entry(requester.user), add_entry(requester.user, **APRIL_DATES)]

    send_decisions(entries)

    assert [entry["status"] for entry in list_entries(owner)] == ["approved", "approved"]
    assert [message["To"] for message in mailer.messages] == [requester.user.email]


def test_one_changed_request_refuses_all(owner, requester, add_entry, send_decisions, list_entries):
    entries = [add_entry(requester.user), add_entry(requester.user) | APRIL_DATES]

    assert send_decisions(entries).status_code == 409
    assert [entry["status"] for entry in list_entries(owner)] == ["pending", "pending"]


def test_shortage_lists_date_without_available_member(group, requester, add_entry, fetch_shortage):
    group.add_time_off(group.owner_member_id, "2027-04-02", "2027-04-09")

    assert fetch_shortage(add_entry(requester.user, **APRIL_DATES)) == ["2027-04-02"]


def test_shortage_counts_only_selected_requests(group, requester, add_entry, fetch_shortage):
    group.set_columns(max_consecutive=7)
    group.add_position("Backup")
    entries = [add_entry(user) for user in (requester.user, group.add_signed_in_member().user)]

    assert fetch_shortage(entries[0]) == []
    assert len(fetch_shortage(*entries)) == 5


@pytest.mark.parametrize(("end_date", "expected_count"), [("2027-03-11", 0), ("2027-03-12", 3)])
def test_shortage_applies_consecutive_limit(
    group, requester, add_entry, fetch_shortage, end_date, expected_count
):
    group.set_columns(max_consecutive=2)

    assert len(fetch_shortage(add_entry(requester.user, endDate=end_date))) == expected_count


def test_shortage_allows_one_member_to_take_a_block(group, requester, add_entry, fetch_shortage):
    group.set_columns(max_consecutive=2)
    group.set_block("fri", "sat", "sun")

    assert fetch_shortage(add_entry(requester.user, startDate="2027-03-12")) == []
