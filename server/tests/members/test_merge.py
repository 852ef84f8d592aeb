from datetime import date

import pytest

from evencall.core.roster.references import list_reference_columns, move_references
from evencall.core.schedule.reader import load_schedule
from evencall.models.metadata import load_metadata
from evencall.models.prior_holiday import PriorHoliday
from tests.support.database import read_all_rows
from tests.support.factories import GroupFixture
from tests.support.imports import apply_import, undo_import, upload_rows
from tests.support.members import fetch_members, remove_member
from tests.support.populated_group import create_populated_group


def send_merge(group, kept_id, merged_id, method="POST", **body):
    path = f"{group.path}/members/{kept_id}/merges/{merged_id}"
    return group.owner.send(method, path, body if method == "POST" else None)


def count_rows(runtime):
    return {name: len(rows) for name, rows in read_all_rows(runtime.engine).items()}


@pytest.fixture
def duplicate_id(group):
    return group.add_member("Dr. Ben Lindqvist")


def test_every_foreign_key_to_members_is_moved():
    columns = {
        key.parent
        for table in load_metadata().sorted_tables
        for key in table.foreign_keys
        if key.target_fullname == "members.id"
    }

    assert columns - set(list_reference_columns()) == set()


def test_no_row_of_any_table_keeps_moved_id_or_is_lost(runtime, owner):
    group, ids = create_populated_group(owner)
    for source_id in (ids["member_id"], group.owner_member_id):
        target_id = group.add_member(
            f"Target {source_id}", position_ids=[], call_start_date=date.max
        )
        expected_counts = count_rows(runtime)

        with group.open_context() as context:
            move_references(context, source_id, target_id)

        rows = read_all_rows(runtime.engine)
        assert [name for name in rows if source_id in repr(rows[name])] == ["members"]
        assert count_rows(runtime) == expected_counts


def test_merge_keeps_calls_of_both_entries_in_final_month(group, ben_id, duplicate_id):
    group.assign_days({"2027-02-01": ben_id, "2027-02-03": duplicate_id})
    group.mark_complete("2027-02")

    send_merge(group, ben_id, duplicate_id)

    assert group.get_assignees("2027-02") == {"2027-02-01": ben_id, "2027-02-03": ben_id}
    assert duplicate_id not in fetch_members(group)


def test_merge_keeps_later_year_of_each_prior_holiday(runtime, group, ben_id, duplicate_id):
    entries = [(ben_id, "christmas", 2020), (duplicate_id, "christmas", 2024)]
    with group.open_context() as context:
        context.session.add_all(
            PriorHoliday(group_id=group.id, member_id=member_id, holiday_key=key, year=year)
            for member_id, key, year in [*entries, (duplicate_id, "labor_day", 2021)]
        )

    send_merge(group, ben_id, duplicate_id)

    rows = read_all_rows(runtime.engine)["prior_holidays"]
    assert [(row.member_id, row.year) for row in rows] == [(ben_id, 2024), (ben_id, 2021)]


def test_merge_removes_number_from_name(group, ben_id):
    kept_id = group.add_member("Ben Lindqvist (2)")

    send_merge(group, kept_id, ben_id)

    assert fetch_members(group)[kept_id]["displayName"] == "Ben Lindqvist"


def test_merge_sums_tallies(group, owner, ben_id, duplicate_id):
    group.assign_days(
        {"2027-01-01": duplicate_id, "2027-01-04": ben_id, "2027-01-06": duplicate_id}
    )

    send_merge(group, ben_id, duplicate_id)

    [tally] = owner.fetch_json("GET", f"{group.path}/tallies?year=2027")["positions"]
    [row] = [row for row in tally["rows"] if row["memberId"] == ben_id]
    assert (row["callCount"], row["fairShare"]) == (3, 1.5)


def test_preview_lists_clashes(group, ben_id, duplicate_id):
    group.assign_days(
        {"2027-02-01": ben_id, "2027-02-02": duplicate_id, "2027-02-09": duplicate_id}
    )
    group.assign_days({"2027-02-01": duplicate_id}, group.add_position("Backup"))
    group.add_time_off(ben_id, "2027-02-08", "2027-02-12")

    assert send_merge(group, ben_id, duplicate_id, "GET").json() == {
        "displayName": "Ben Lindqvist",
        "movedCallCount": 3,
        "restoredDates": [],
        "clashes": [
            {"date": "2027-02-01", "kind": "overlap"},
            {"date": "2027-02-09", "kind": "time_off"},
        ],
        "erasesPersonalData": False,
        "holdsPersonalData": False,
    }


def test_merge_refuses_plan_that_changed(group, ben_id, duplicate_id):
    seen = send_merge(group, ben_id, duplicate_id, "GET").json()
    group.assign_days({"2027-02-09": duplicate_id})

    assert send_merge(group, ben_id, duplicate_id, seen=seen).json()["code"] == "form_stale"


def test_merge_refuses_entry_with_account(group, ben_id):
    response = send_merge(group, ben_id, group.add_signed_in_member().id)

    assert response.json()["code"] == "merged_member_has_account"


def test_merge_returns_404_for_itself_and_for_other_group(group, owner, ben_id):
    for merged_id in (ben_id, GroupFixture(owner).add_member("Ben Lindqvist")):
        assert send_merge(group, ben_id, merged_id).status_code == 404


def test_returning_member_has_zero_fair_share_while_removed(group, clock, ben_id):
    clock.set_time("2027-02-10T12:00-06:00")
    remove_member(group, ben_id)
    clock.set_time("2027-06-01T12:00-05:00")
    new_member_id = group.add_member("Ben Lindqvist", call_share_percent=50)

    send_merge(group, new_member_id, ben_id)

    shares = fetch_members(group)[new_member_id]["callShares"]
    expected = [(None, 100), ("2027-02-11", 0), ("2027-06-01", 50)]
    assert [tuple(share.values()) for share in shares] == expected


def test_hours_after_removal_stay_open(group, clock, ben_id):
    group.assign_days({"2027-02-10": ben_id})
    clock.set_time("2027-02-10T13:00-06:00")
    remove_member(group, ben_id)
    new_member_id = group.add_member("Ben Lindqvist")

    send_merge(group, new_member_id, ben_id)

    with group.open_context() as context:
        [call] = load_schedule(context, [date(2027, 2, 10)]).list_staffed_calls()
    assert call.compute_fractions() == {new_member_id: 0.25}


@pytest.mark.parametrize(("is_same_user", "expected_note"), [(True, "Surgery"), (False, "")])
def test_private_note_passes_only_to_same_account(runtime, group, is_same_user, expected_note):
    member = group.add_signed_in_member()
    group.add_time_off(member.id, "2026-12-01", "2026-12-05", note="Surgery")
    remove_member(group, member.id)
    kept = group.add_signed_in_member(user=member.user if is_same_user else None)

    send_merge(group, kept.id, member.id)

    [row] = read_all_rows(runtime.engine)["time_off"]
    assert (row.member_id, row.note) == (kept.id, expected_note)


def test_undo_of_import_keeps_member_who_received_imported_duplicate(group, ben_id):
    path = upload_rows(group, [("2027-02-01", "Jane Doe")])
    result = apply_import(group, path, names=[{"nameIndex": 0, "action": "add_member"}])
    send_merge(group, ben_id, group.get_assignees("2027-02")["2027-02-01"])

    undo_import(group, result)

    assert ben_id in fetch_members(group)


def test_older_duplicate_keeps_its_past_shares_and_its_leave(group, clock):
    duplicate_id = group.add_member("Dr. Omar Dup", call_share_percent=50)
    leave = {"startDate": "2027-08-01", "endDate": "2027-08-31"}
    body = {"callShares": [{"startDate": None, "percent": 50}], "leaves": [leave]}
    group.owner.fetch_json("PUT", f"{group.path}/members/{duplicate_id}/call-shares", body)
    clock.set_time("2027-06-01T12:00-05:00")
    kept_id = group.add_member("Omar Dup")

    send_merge(group, kept_id, duplicate_id)

    shares = fetch_members(group)[kept_id]["callShares"]
    expected = [(None, 50), ("2027-06-01", 100), ("2027-08-01", 0), ("2027-09-01", 100)]
    assert [tuple(share.values()) for share in shares] == expected


def test_member_does_not_cover_own_call_after_merge(group, ben_id):
    group.assign_days({"2027-02-01": ben_id})
    group.add_cover("2027-02-01", group.owner_member_id, "2027-02-01T13:00-06:00")

    send_merge(group, group.owner_member_id, ben_id)

    schedule = group.owner.fetch_json("GET", "/me/schedule")
    assert (len(schedule["calls"]), schedule["coveredCalls"]) == (1, [])
