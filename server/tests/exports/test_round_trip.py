from datetime import date
from itertools import cycle

import pytest

from evencall.domain.dates import DateRange
from evencall.features.imports.parser import parse_schedule_file
from tests.support.exports import fetch_export
from tests.support.factories import GroupFixture
from tests.support.imports import apply_import, upload_file
from tests.support.members import remove_member

DATES = DateRange(date(2026, 12, 20), date(2027, 1, 10))
NAMES = [
    *("=1+1", "+Ben", "-Ben", "@Ben", "'=Ben", "'t Hooft", "007"),
    *("Ruiz, Carmen", 'Robert "Bob" Lee', "Lund; MD", "Park/Kim", "Dr. May", "Sunday"),
    *("Nguyễn Thị Hồng", "李明", "A" * 60),
]


@pytest.mark.parametrize("file_name", ["schedule.csv", "schedule.xlsx"])
@pytest.mark.parametrize("added_position_names", [[], ["=Backup", "Name"]])
def test_export_parses_to_same_assignments(group, file_name, added_position_names):
    members = cycle([(group.add_member(name), name) for name in NAMES])
    position_ids = {name: group.add_position(name) for name in added_position_names}
    # The parser returns position_name=None for a file with one column of names.
    position_ids["Primary" if position_ids else None] = group.position_id
    expected = set()
    for position_name, position_id in position_ids.items():
        calls = list(zip(DATES, members, strict=False))
        group.assign_days({str(day): member_id for day, (member_id, _) in calls}, position_id)
        expected |= {(day, position_name, name) for day, (_, name) in calls}
    content = fetch_export(group, file_name, startDate="2026-12-01", endDate="2027-01-31")

    parsed = parse_schedule_file(file_name, content)

    assert {(item.date, item.position_name, item.member_name) for item in parsed} == expected


@pytest.mark.parametrize("file_name", ["schedule.csv", "schedule.xlsx"])
def test_open_rest_of_shift_imports_as_open(group, ben_id, file_name):
    dates = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
    group.assign_days(dict.fromkeys(["2027-01-14", "2027-01-15"], ben_id))
    remove_member(group, ben_id)
    other_group = GroupFixture(group.owner)
    other_group.add_member("Ben Lindqvist")

    apply_import(other_group, upload_file(other_group, fetch_export(group, file_name, **dates)))

    exports = [fetch_export(item, "schedule.csv", **dates) for item in (group, other_group)]
    assert exports[0] == exports[1]
    assert b"Open (from 12:00)" in exports[1]
