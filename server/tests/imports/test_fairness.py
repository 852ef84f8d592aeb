"""Tallies and holiday rotation after an import and after its undo."""

from itertools import cycle

import pytest

from evencall.domain.dates import get_month_range
from tests.support.autofill import get_previewed_assignees, preview_autofill
from tests.support.imports import apply_import, upload_rows

pytestmark = pytest.mark.usefixtures("ben_id")


def import_months(group, names_by_month, **choices):
    """Give each month's days to its names in turn; return the path that undoes the import."""
    rows = [
        row
        for month, names in names_by_month.items()
        for row in zip(get_month_range(month), cycle(names))
    ]
    result = apply_import(group, upload_rows(group, rows), **choices)
    return f"{group.path}/history/{result['changeSetId']}/undo"


def fetch_tally_rows(group, year=2026):
    tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")
    return tallies["positions"][0]["rows"]


def fetch_fair_shares(group):
    """Return the fair shares of 2026 in member order: Okafor, Lindqvist, then added members."""
    return [row["fairShare"] for row in fetch_tally_rows(group)]


def test_member_accrues_from_first_imported_month(group):
    import_months(group, {"2026-04": ["AO"], "2026-06": ["AO", "BL"], "2026-09": ["AO"]})

    assert [row["callCount"] for row in fetch_tally_rows(group)] == [75, 15]
    assert fetch_fair_shares(group) == [60, 30]


def test_member_absent_from_file_accrues_only_outside_it(group):
    import_months(group, {"2026-04": ["AO"]})
    group.assign_days({"2026-05-01": group.owner_member_id})

    assert fetch_fair_shares(group) == [30.5, 0.5]


def test_past_member_accrues_from_first_to_last_imported_month(group):
    months = {
        "2026-04": ["Jane Doe", "AO"],
        "2026-06": ["AO"],
        "2026-09": ["Doe"],
        "2026-11": ["AO"],
    }

    import_months(group, months, names=[{"nameIndex": 0, "action": "add_past_member"}])

    assert fetch_fair_shares(group) == [75, 0, 45]


@pytest.mark.parametrize("step", [1, -1])
def test_order_of_imports_does_not_change_fair_shares(group, step):
    for months in [{"2026-04": ["AO", "BL"]}, {"2026-06": ["AO"]}][::step]:
        import_months(group, months)

    assert fetch_fair_shares(group) == [30, 30]


def test_member_with_call_before_import_keeps_accruing(group, ben_id):
    group.assign_days({"2026-01-05": ben_id, "2026-01-06": ben_id})

    import_months(group, {"2026-04": ["AO"]})

    assert fetch_fair_shares(group) == [16, 16]


def test_member_made_ineligible_stops_accruing_imported_months(group):
    import_months(group, {"2026-11": ["BL"], "2027-04": ["AO"]})
    position = {"name": "Primary", "eligibleMemberIds": [group.owner_member_id]}

    group.owner.fetch_json("PUT", f"{group.path}/positions/{group.position_id}", position)

    assert [row["fairShare"] for row in fetch_tally_rows(group, 2027)] == [30, 0]


def test_undo_restores_tallies_and_holiday_history(group):
    group.assign_days({"2026-10-05": group.owner_member_id})
    expected = fetch_tally_rows(group)
    months = {"2026-09": ["Jane Doe"], "2026-11": ["Doe", "BL"]}
    undo_path = import_months(group, months, names=[{"nameIndex": 0, "action": "add_past_member"}])

    group.owner.fetch_json("POST", undo_path)

    assert fetch_tally_rows(group) == expected


def test_member_added_by_undone_import_leaves_fair_shares_unchanged(group):
    group.assign_days({"2026-10-05": group.owner_member_id})
    names = [{"nameIndex": 0, "action": "add_member"}]

    group.owner.fetch_json("POST", import_months(group, {"2026-09": ["Jane Doe"]}, names=names))

    assert fetch_fair_shares(group) == [0.5, 0.5]


def test_month_left_by_undo_keeps_imported_fair_shares(group):
    undo_path = import_months(group, {"2026-04": ["AO"], "2026-06": ["BL"]})
    group.mark_complete("2026-04")

    group.owner.fetch_json("POST", undo_path)

    assert fetch_fair_shares(group) == [30, 0]


def preview_thanksgiving_assignee(group):
    return get_previewed_assignees(preview_autofill(group, "2027-11"))["2027-11-25"]


def test_holiday_goes_to_member_without_it_in_import(group, ben_id):
    import_months(group, {"2026-11": ["BL", "AO"]})

    assert preview_thanksgiving_assignee(group) == ben_id


def test_undo_restores_holiday_rotation(group, ben_id):
    group.assign_days({"2025-11-27": group.owner_member_id})
    undo_path = import_months(group, {"2026-11": ["AO", "BL"]})
    assignee_after_import = preview_thanksgiving_assignee(group)

    group.owner.fetch_json("POST", undo_path)

    assert assignee_after_import == group.owner_member_id
    assert preview_thanksgiving_assignee(group) == ben_id
