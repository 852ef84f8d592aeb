import csv
from datetime import date
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from evencall.models.position import Position
from tests.support.exports import fetch_export, send_export
from tests.support.members import remove_member
from tests.support.schedules import update_row
from tests.support.shift_inputs import WORKDAYS, build_shift

DATES = {"startDate": "2027-05-31", "endDate": "2027-06-01"}


def fetch_csv_rows(group):
    content = fetch_export(group, "schedule.csv", **DATES)
    return list(csv.reader(StringIO(content.decode("utf-8-sig"))))


def fetch_workbook(group, **dates):
    return load_workbook(BytesIO(fetch_export(group, "schedule.xlsx", **DATES | dates)))


def test_csv_has_row_per_date_and_column_per_position(group):
    group.assign_days({"2027-05-31": group.owner_member_id})
    group.assign_days({"2027-06-01": group.add_member("Núñez, José")}, group.add_position("Backup"))

    assert fetch_csv_rows(group) == [
        ["Date", "Day", "Holiday", "Primary", "Backup"],
        ["2027-05-31", "Monday", "Memorial Day", "Amara Okafor", ""],
        ["2027-06-01", "Tuesday", "", "", "Núñez, José"],
    ]


def test_csv_starts_with_byte_order_mark(group):
    assert fetch_export(group, "schedule.csv", **DATES).startswith(b"\xef\xbb\xbfDate")


@pytest.mark.parametrize("name", ["=1+1", "+Ben", "-Ben", "@Ben", "'=1+1"])
def test_csv_prefixes_formula_with_apostrophe(group, name):
    group.assign_days({"2027-05-31": group.add_member(name)}, group.add_position(name))

    assert [row[-1] for row in fetch_csv_rows(group)] == [f"'{name}", f"'{name}", ""]


def test_csv_keeps_only_worked_hours_of_removed_member(group, clock):
    member_id = group.add_member("Ben Lindqvist")
    group.assign_days(dict.fromkeys(DATES.values(), member_id))
    clock.set_time("2027-06-01T12:00-05:00")

    remove_member(group, member_id)

    assert [row[-1] for row in fetch_csv_rows(group)[1:]] == [
        "Ben Lindqvist",
        "Ben Lindqvist (from 07:00 until 12:00)\nOpen (from 12:00)",
    ]


def test_csv_omits_position_retired_before_range(group):
    update_row(group, Position, group.add_position("Echo"), end_date=date(2027, 5, 30))

    assert "Echo" not in fetch_csv_rows(group)[0]


def test_workbook_schedule_has_date_cells(group):
    group.assign_days({"2027-05-31": group.owner_member_id})

    _title, header, (day, *values), _last_row = fetch_workbook(group)["Schedule"].values

    assert header == ("Date", "Day", "Holiday", "Primary")
    assert [day.date(), *values] == [date(2027, 5, 31), "Monday", "Memorial Day", "Amara Okafor"]


def test_workbook_shows_only_draft_days_in_italics(group):
    group.mark_complete("2027-05")

    sheet = fetch_workbook(group)["Schedule"]

    assert [sheet["A3"].font.italic, sheet["A4"].font.italic] == [False, True]


@pytest.mark.parametrize("name", ["=1+1", "#N/A", "007", "<b>&"])
def test_workbook_stores_name_as_string(group, name):
    group.assign_days({"2027-05-31": group.add_member(name)})

    workbook = fetch_workbook(group)

    cells = [workbook["Schedule"]["D3"], workbook["Tallies"]["A4"]]
    assert [(cell.value, cell.data_type) for cell in cells] == [(name, "s")] * 2


def test_workbook_replaces_character_that_xml_forbids(group):
    group.assign_days({"2027-05-31": group.add_member("Ben\uffff")})

    assert fetch_workbook(group)["Schedule"]["D3"].value == "Ben\ufffd"


def test_workbook_has_whole_year_tallies_for_each_year_of_range(group):
    dates = ["2026-03-02", "2027-05-31", "2027-09-04"]
    group.assign_days(dict.fromkeys(dates, group.owner_member_id))

    _title, *rows = fetch_workbook(group, startDate="2026-12-31")["Tallies"].values

    assert [row[:7] for row in rows] == [
        ("Member", "Year", "Calls", "Fair share", "Difference", "Weekend days", "Holidays"),
        ("Amara Okafor", 2026, 1, 1, 0, 0, 0),
        ("Amara Okafor", 2027, 2, 2, 0, 1, 1),
    ]


def test_workbook_tallies_have_position_column_with_two_positions(group):
    group.add_position("Backup")

    _title, *rows = fetch_workbook(group)["Tallies"].values

    assert [row[2] for row in rows] == ["Position", "Primary", "Backup"]


def test_workbook_tallies_have_points_column_when_points_differ_from_calls(group):
    group.set_pattern(points={"tue": 1.5})
    group.assign_days({"2027-06-01": group.owner_member_id})

    _title, *rows = fetch_workbook(group)["Tallies"].values

    assert [row[2:5] for row in rows] == [("Calls", "Points", "Fair share"), (1, 1.5, 1.5)]


def test_workbook_states_hours_of_each_position(group):
    group.set_pattern(
        group.add_position("Clinic"), shifts=[build_shift("09:00", "19:00", WORKDAYS)]
    )

    _title, _header, *rows = fetch_workbook(group)["Hours"].values

    assert rows == [
        ("Primary", "every day from 7:00 AM to 7:00 AM the next day"),
        ("Clinic", "Mon–Fri from 9:00 AM to 7:00 PM"),
    ]


@pytest.mark.parametrize("end_date", ["2026-12-31", "2037-01-08"])
def test_export_returns_422_for_reversed_or_oversized_range(group, end_date):
    response = send_export(group, "schedule.csv", startDate="2027-01-01", endDate=end_date)

    assert (response.status_code, response.json()["code"]) == (422, "export_range_invalid")


def test_file_name_header_has_no_user_text(group):
    group.set_columns(name='心脏"; filename="x.exe')

    header = send_export(group, "schedule.xlsx", **DATES).headers["Content-Disposition"]

    assert header == 'attachment; filename="call-schedule-2027-05-31-to-2027-06-01.xlsx"'


def test_export_returns_429_after_30_requests(group):
    statuses = [send_export(group, "schedule.csv", **DATES).status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]
