import csv
from io import BytesIO, StringIO
from random import Random

import pytest
from openpyxl import load_workbook

from tests.support.exports import fetch_export
from tests.support.factories import GroupFixture
from tests.support.members import remove_member
from tests.support.random_actions import RandomActions
from tests.support.shift_inputs import build_shift

DATES = {"startDate": "2027-05-01", "endDate": "2027-06-30"}
TALLY_FIELDS = ("callCount", "weekendCount", "holidayCount", "points")
FIELDS = ("callCount", "hourCount", "weekendCount", "holidayCount", "points")


def fetch_report(group, **query):
    return group.owner.fetch_json("GET", f"{group.path}/report", params=DATES | query)


def index_rows(rows):
    return {row["key"]: tuple(row[field] for field in FIELDS) for row in rows}


@pytest.fixture
def night_id(group, ben_id):
    """Amara has Memorial Day, and a Saturday of which Ben covers 18 hours. Ben has one night."""
    night_id = group.add_position("Night")
    group.set_pattern(night_id, shifts=[build_shift("19:00", "07:00")], points={"tue": 0.5})
    group.assign_days(dict.fromkeys(["2027-05-31", "2027-06-12"], group.owner_member_id))
    group.add_cover("2027-06-12", ben_id, "2027-06-12T13:00-05:00")
    group.assign_days({"2027-06-01": ben_id}, night_id)
    group.mark_complete("2027-05")
    return night_id


def test_cover_counts_by_its_hours(group, ben_id, night_id):
    assert index_rows(fetch_report(group)["members"]) == {
        ben_id: (1.75, 30, 0.75, 0, 1.25),
        group.owner_member_id: (1.25, 30, 0.25, 1, 1.25),
    }


def test_report_divides_total_by_month_and_by_position(group, night_id):
    report = fetch_report(group)

    assert [report["total"][field] for field in FIELDS] == [3, 60, 1, 1, 2.5]
    assert index_rows(report["months"]) == {
        "2027-05": (1, 24, 0, 1, 1),
        "2027-06": (2, 36, 1, 0, 1.5),
    }
    assert index_rows(report["positions"]) == {
        group.position_id: (2, 48, 1, 1, 2),
        night_id: (1, 12, 0, 0, 0.5),
    }


def test_report_lists_draft_months(group, night_id):
    assert fetch_report(group)["draftMonths"] == ["2027-06"]


def test_member_report_omits_hours_of_colleague_in_same_shift(group, ben_id, night_id):
    report = fetch_report(group, memberId=ben_id)

    assert index_rows(report["months"]) == {"2027-06": (1.75, 30, 0.75, 0, 1.25)}


def test_range_can_end_within_month(group, night_id):
    assert fetch_report(group, endDate="2027-06-11")["total"]["callCount"] == 2


def test_hours_follow_daylight_saving(group):
    group.assign_days({"2027-03-13": group.owner_member_id})

    assert fetch_report(group, startDate="2027-03-01")["total"]["hourCount"] == 23


def test_removed_member_keeps_worked_hours(group, ben_id):
    group.assign_days(dict.fromkeys(["2027-01-15", "2027-01-20"], ben_id))

    remove_member(group, ben_id)

    assert fetch_report(group, startDate="2027-01-01")["members"][0]["hourCount"] == 5


def test_member_of_another_group_has_empty_report(owner, group):
    other_group = GroupFixture(owner)
    other_group.assign_days({"2027-05-03": other_group.owner_member_id})

    assert fetch_report(group, memberId=other_group.owner_member_id)["members"] == []


def test_totals_equal_tallies_after_random_actions(group, clock, model_transport):
    model_transport.is_failing = True
    clock.set_time("2027-12-20T12:00-06:00")
    actions = RandomActions(group, clock, Random(0))
    actions.fill_months()
    for _ in range(25):
        actions.run_action()
    tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year=2027")
    tally_rows = tallies["totals"] or tallies["positions"][0]["rows"]

    report = fetch_report(group, startDate=tallies["startDate"], endDate=tallies["endDate"])

    assert report["members"]
    assert {row["key"]: [row[name] for name in TALLY_FIELDS] for row in report["members"]} == {
        row["memberId"]: [row[name] for name in TALLY_FIELDS]
        for row in tally_rows
        if row["callCount"]
    }


def test_csv_has_row_per_member_month_and_position(group, night_id):
    content = fetch_export(group, "report.csv", **DATES).decode("utf-8-sig")

    assert content.splitlines() == [
        "Member,Month,Position,Status,Calls,Hours,Weekend days,Holidays,Points",
        "Ben Lindqvist,2027-06,Primary,Draft,0.75,18.0,0.75,0,0.75",
        "Ben Lindqvist,2027-06,Night,Draft,1.0,12.0,0,0,0.5",
        "Amara Okafor,2027-05,Primary,Final,1.0,24.0,0,1,1.0",
        "Amara Okafor,2027-06,Primary,Draft,0.25,6.0,0.25,0,0.25",
    ]


def test_workbook_has_member_totals(group, night_id):
    workbook = load_workbook(BytesIO(fetch_export(group, "report.xlsx", **DATES)))

    title, _header, *rows = workbook["By member"].values

    assert title[0].endswith("Jun 30, 2027: Cardiology (includes draft months)")
    assert rows == [
        ("Ben Lindqvist", 1.75, 30, 0.75, 0, 1.25),
        ("Amara Okafor", 1.25, 30, 0.25, 1, 1.25),
        ("Total", 3, 60, 1, 1, 2.5),
    ]


def test_files_store_name_as_text(group):
    group.assign_days({"2027-05-03": group.add_member("=1+1")})

    rows = list(csv.reader(StringIO(fetch_export(group, "report.csv", **DATES).decode())))
    workbook = load_workbook(BytesIO(fetch_export(group, "report.xlsx", **DATES)))

    assert rows[1][0] == "'=1+1"
    assert [sheet["A3"].data_type for sheet in workbook] == ["s", "s"]


def test_workbook_of_range_without_calls_has_zero_total(group):
    workbook = load_workbook(BytesIO(fetch_export(group, "report.xlsx", **DATES)))

    assert list(workbook["By member"].values)[-1] == ("Total", 0, 0, 0, 0, 0)
