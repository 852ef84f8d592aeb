import pytest


@pytest.mark.usefixtures("pending_entry")
@pytest.mark.parametrize(
    ("role", "expected_note"),
    [("schedule_editor", "Family wedding"), ("member_manager", None), ("view_only", None)],
)
def test_note_of_colleague_is_visible_only_to_editors(group, list_entries, role, expected_note):
    viewer = group.add_signed_in_member(role)

    assert list_entries(viewer.user)[0]["note"] == expected_note


@pytest.mark.usefixtures("pending_entry")
def test_note_is_visible_to_its_member(requester, list_entries):
    assert list_entries(requester.user)[0]["note"] == "Family wedding"


def test_declined_entry_is_hidden_from_other_non_editors(group, owner, send_decision, list_entries):
    send_decision(owner, "declined")

    assert list_entries(group.add_signed_in_member().user) == []


@pytest.mark.usefixtures("pending_entry")
def test_entry_lists_covered_calls_of_its_member(group, requester, list_entries):
    call_dates = ["2027-03-09", "2027-03-10", "2027-03-14", "2027-03-15"]
    group.assign_days(dict.fromkeys(call_dates, requester.id))
    group.assign_days({"2027-03-12": group.owner_member_id})

    assert list_entries(requester.user)[0]["assignedDates"] == ["2027-03-10", "2027-03-14"]


def test_declined_entry_lists_no_covered_calls(group, requester, send_decision, list_entries):
    group.assign_days({"2027-03-10": requester.id})
    send_decision(group.owner, "declined")

    assert list_entries(requester.user)[0]["assignedDates"] == []


def test_default_list_omits_ended_entries_unless_pending(group, owner, list_entries):
    group.add_time_off(group.owner_member_id, "2026-12-01", "2026-12-02", status="pending")
    group.add_time_off(group.owner_member_id, "2027-01-10", "2027-01-14")
    group.add_time_off(group.owner_member_id, "2027-01-11", "2027-01-15")

    assert [entry["endDate"] for entry in list_entries(owner)] == ["2026-12-02", "2027-01-15"]


def test_year_list_has_entries_that_overlap_the_year(group, owner, list_entries):
    group.add_time_off(group.owner_member_id, "2025-12-20", "2025-12-31")
    group.add_time_off(group.owner_member_id, "2025-12-30", "2026-01-01")
    group.add_time_off(group.owner_member_id, "2027-01-01", "2027-01-02")

    assert [entry["endDate"] for entry in list_entries(owner, year=2026)] == ["2026-01-01"]
