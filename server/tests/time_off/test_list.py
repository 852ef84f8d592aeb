import pytest
from sqlalchemy import text

from evencall.features.time_off.schemas import PAGE_SIZE

INSERT_ENTRIES = text("""
    INSERT INTO time_off (id, group_id, member_id, start_date, end_date, type, status, created_at)
    SELECT gen_random_uuid(), group_id, id, '2027-03-01', '2027-03-02', 'out', 'approved', now()
    FROM members, generate_series(0, 65535) WHERE id = :member_id
""")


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


def test_declined_entry_is_visible_to_its_member(owner, requester, send_decision, list_entries):
    send_decision(owner, "declined")

    assert [entry["status"] for entry in list_entries(requester.user)] == ["declined"]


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


def test_entry_lists_date_on_which_member_covers_a_colleague(
    group, requester, pending_entry, list_entries
):
    group.assign_days({"2027-03-11": group.owner_member_id, "2027-03-12": requester.id})
    group.add_cover("2027-03-11", requester.id)
    group.add_cover("2027-03-12", group.owner_member_id)

    assert list_entries(requester.user)[0]["assignedDates"] == ["2027-03-11"]


@pytest.mark.usefixtures("pending_entry")
def test_list_filters_by_member(group, owner, requester, add_entry, list_entries):
    add_entry(owner)

    entries = list_entries(owner, memberId=requester.id)

    assert [entry["memberId"] for entry in entries] == [requester.id]


def test_pages_have_each_entry_once_with_pending_first(group, owner, pending_entry):
    for _ in range(PAGE_SIZE):
        group.add_time_off(group.owner_member_id, "2027-02-01", "2027-02-02")
    path = f"{group.path}/time-off"

    first_page = owner.fetch_json("GET", path)
    last_page = owner.fetch_json("GET", path, params={"offset": first_page["nextOffset"]})

    entry_ids = [entry["id"] for entry in first_page["entries"] + last_page["entries"]]
    assert (entry_ids[0], len(set(entry_ids))) == (pending_entry["id"], PAGE_SIZE + 1)
    assert (len(last_page["entries"]), last_page["nextOffset"]) == (1, None)


def test_list_succeeds_with_more_entries_than_sql_parameters(group, owner, list_entries):
    with group.open_context() as context:
        context.session.execute(INSERT_ENTRIES, {"member_id": group.owner_member_id})

    assert len(list_entries(owner)) == PAGE_SIZE
