from dataclasses import replace
from datetime import UTC, date, datetime, time

import pytest

from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import get_month_range, get_year_range
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
from evencall.workflows.position_retirement import plan_retirement, retire_position
from evencall.workflows.settings_changes import SettingsChange, apply_settings_change
from tests.support.factories import GroupFixture
from tests.support.history import list_change_sets, write_change_set

YEAR_DATES = [day.isoformat() for day in get_year_range(2026)]


def test_change_set_has_actor_time_kind_and_both_members(group):
    member_id = group.add_member("Ben Lindqvist")
    group.assign_days({"2027-06-12": member_id})
    write_change_set(group, "manual", {"2027-06-12": group.owner_member_id})

    change_set = list_change_sets(group, group.add_signed_in_member().user)[0]

    assert change_set["kind"] == "manual"
    assert change_set["actorMemberId"] == group.owner_member_id
    assert change_set["createdAt"] == "2027-01-15T18:00:00Z"
    assert change_set["firstChanges"] == [
        {
            "positionId": group.position_id,
            "date": "2027-06-12",
            "previousMemberId": member_id,
            "newMemberId": group.owner_member_id,
            "coverChanges": [],
        }
    ]


def test_history_lists_lock_and_unlock_newest_first(group):
    group.owner.fetch_json("POST", f"{group.path}/months/2027-06/complete")
    group.owner.fetch_json("POST", f"{group.path}/months/2027-06/unlock")

    entries = [(item["kind"], item["month"]) for item in list_change_sets(group)]

    assert entries == [("unlock", "2027-06"), ("lock", "2027-06")]


def test_large_change_set_is_summarized(group):
    write_change_set(group, "import", dict.fromkeys(YEAR_DATES, group.owner_member_id))

    [change_set] = list_change_sets(group)

    assert (change_set["changeCount"], change_set["lastDate"]) == (365, "2026-12-31")
    assert [change["date"] for change in change_set["firstChanges"]] == YEAR_DATES[:6]


def test_second_history_page_is_unaffected_by_a_new_change(group):
    for day in get_month_range("2027-03"):
        group.assign_days({day.isoformat(): group.owner_member_id})
    path = f"{group.path}/history"
    first_page = group.owner.fetch_json("GET", path)
    group.assign_days({"2027-04-01": group.owner_member_id})

    page = group.owner.fetch_json("GET", path, params={"before": first_page["nextBefore"]})

    assert [change_set["lastDate"] for change_set in page["changeSets"]] == ["2027-03-01"]
    assert page["nextBefore"] is None


def test_change_pages_list_every_change_once(group):
    path = write_change_set(group, "import", dict.fromkeys(YEAR_DATES, group.owner_member_id))

    first_page = group.owner.fetch_json("GET", f"{path}/changes")
    last_page = group.owner.fetch_json("GET", f"{path}/changes?offset={first_page['nextOffset']}")

    assert [item["date"] for item in first_page["changes"] + last_page["changes"]] == YEAR_DATES
    assert last_page["nextOffset"] is None


def test_changes_of_one_date_are_in_position_order(group):
    position_ids = [group.position_id, *(group.add_position(name) for name in "BCDEF")]
    updates = {Slot(item, date(2027, 6, 12)): group.owner_member_id for item in position_ids}
    with group.open_context() as context:
        write_assignments(context, updates, ChangeKind.AUTOFILL)

    [change_set] = list_change_sets(group)

    assert [change["positionId"] for change in change_set["firstChanges"]] == position_ids


def test_history_excludes_other_groups(owner, group):
    group.assign_days({"2027-06-12": group.owner_member_id})

    assert list_change_sets(GroupFixture(owner)) == []


def test_changes_of_another_group_return_404(owner, group):
    path = write_change_set(group, "manual", {"2027-06-12": group.owner_member_id})

    response = owner.send("GET", f"{path.replace(group.id, GroupFixture(owner).id)}/changes")

    assert response.status_code == 404


def test_added_cover_has_its_member_and_local_times(group, ben_id):
    group.add_cover("2028-06-14", ben_id, "2028-06-14T13:00-05:00")

    [change] = list_change_sets(group)[0]["firstChanges"]

    expected = {"kind": "added", "memberId": ben_id, "startTime": "13:00", "endTime": None}
    assert change["coverChanges"] == [expected]


@pytest.mark.parametrize(("kept_count", "expected_kind"), [(1, "changed"), (0, "removed")])
def test_ended_and_removed_covers_are_listed_once(group, ben_id, kept_count, expected_kind):
    slot, ends_at = Slot(group.position_id, date(2028, 6, 14)), datetime(2028, 6, 15, tzinfo=UTC)
    group.add_cover("2028-06-14", ben_id)
    with group.open_context() as context:
        [cover] = load_schedule(context, [slot.date]).find_call(slot).covers
        covers = (replace(cover, ends_at=ends_at),) * kept_count
        write_assignments(context, {}, ChangeKind.COVER, {slot: covers})

    [change] = list_change_sets(group)[0]["firstChanges"]

    assert [item["kind"] for item in change["coverChanges"]] == [expected_kind]


def test_change_of_hand_off_names_the_setting_and_its_first_date(group):
    group.assign_days({"2027-01-10": group.owner_member_id})
    with group.open_context() as context:
        apply_settings_change(context, SettingsChange({"shift_start": time(17, 30)}), None)

    change_set = list_change_sets(group)[0]

    assert change_set["settingNames"] == ["shift_start"]
    assert change_set["effectiveDate"] == "2027-01-16"


def test_retirement_names_the_position(group):
    backup_id = group.add_position("Backup")
    with group.open_context() as context:
        retire_position(context, plan_retirement(context, backup_id))

    change_set = list_change_sets(group)[0]

    assert (change_set["kind"], change_set["positionId"]) == ("retirement", backup_id)
