from datetime import date

from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import get_month_range, get_year_range
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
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
