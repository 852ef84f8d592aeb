import pytest

from evencall.features.imports.options import KnownNames, ReadingOptions
from evencall.features.imports.parser import parse_schedule
from tests.support.imports import (
    fetch_preview,
    list_unused_cells,
    parse_rows,
    read_schedule,
    upload_rows,
)

DATES = ",".join(f"11/{day}/2026" for day in range(2, 7))
GRID_CALLS = {("2026-11-02", "Call", "Ann Lee"), ("2026-11-03", "Call", "Bo Chen")}


def collect_calls(schedule):
    return {(str(entry.date), entry.task, entry.name) for entry in schedule.entries}


def read_with_names(text, **names):
    known_names = KnownNames(**{key: frozenset(values) for key, values in names.items()})
    return parse_schedule(text.encode(), ReadingOptions(), known_names)


@pytest.mark.parametrize(
    "text",
    [
        f"{DATES},Name\nCall,,,,,Ann Lee\n,Call,,,,Bo Chen",
        f"Last,First,{DATES}\nLee,Ann,Call\nChen,Bo,,Call",
        f"First name,Last name,{DATES}\nAnn,Lee,Call\nBo,Chen,,Call",
    ],
)
def test_staff_grid_finds_name_columns(text):
    schedule = read_schedule(text.encode())

    assert collect_calls(schedule) == GRID_CALLS
    assert list_unused_cells(schedule) == []


@pytest.mark.parametrize(
    ("text", "columns"),
    [
        (f"{DATES}\nCall,,,,,Ann Lee\n,Call,,,,Bo Chen", []),
        (f"Team,{DATES}\nA,Call,,,,,Ann Lee\nB,,Call,,,,Bo Chen", [(6, "name")]),
        (f",,{DATES}\nLee,Ann,Call\nChen,Bo,,Call", [(1, "first_name")]),
        ("Name,11/2/2026,11/3/2026\nAnn Lee,Call\nBo Chen,,Call", []),
    ],
)
def test_staff_grid_can_be_corrected(text, columns):
    roles = [{"columnIndex": index, "role": role} for index, role in columns]
    correction = {"sheetIndex": 0, "layout": "staff_rows", "columns": roles}

    assert collect_calls(read_schedule(text.encode(), sheets=[correction])) == GRID_CALLS


def test_name_list_right_of_calendar_is_offered_but_not_used():
    schedule = read_schedule(f"{DATES},Doctor\nLee,Chen,Lee,Chen,Lee,Ann Lee".encode())

    assert {entry.name for entry in schedule.entries} == {"Lee", "Chen"}
    assert schedule.readings[0].roles == {5: "ignore"}


@pytest.mark.parametrize(
    "text",
    [
        "Date,Ann Lee,Bo Chen\n11/2/2026,1st,\n11/3/2026,,1st",
        f",{DATES}\nAnn Lee,1st\nBo Chen,,1st",
    ],
)
def test_member_names_identify_staff_grid(text):
    schedule = read_with_names(text, members=["ann lee", "bo chen"])

    assert collect_calls(schedule) == {(day, "1st", name) for day, _, name in GRID_CALLS}


@pytest.mark.parametrize(
    "text",
    [
        "Year,Month,Day,Name\n2026,12,1,Lee\n2026,12,2,Chen\n2027,1,1,Diaz",
        "Call 2026\nMonth,Day,Name\nDecember,1,Lee\n,2,Chen\nJanuary,1,Diaz",
        "Call 2026-27\nDay,Dec,Jan\n1,Lee,Diaz\n2,Chen,\n31,,",
    ],
)
def test_day_numbers_take_month_from_column(text):
    assert parse_rows(text.encode()) == {
        ("2026-12-01", None, "Lee"),
        ("2026-12-02", None, "Chen"),
        ("2027-01-01", None, "Diaz"),
    }


def test_year_of_training_is_not_read_as_month():
    rows = parse_rows(b"November 2026\nDay,Name,Year\n1,Lee,2\n2,Chen,3\n3,Diaz,2")

    assert {day[:7] for day, _, _ in rows} == {"2026-11"}


def test_rows_under_mistyped_month_are_listed():
    schedule = read_schedule(b"2026\nMonth,Day,Name\nNovember,1,Lee\nDcember,2,Chen\n,3,Diaz")

    assert [entry.name for entry in schedule.entries] == ["Lee"]
    assert {"Chen", "Diaz"} <= {cell.text for cell in list_unused_cells(schedule)}


def test_position_above_each_list_is_its_task():
    text = "Primary\nDate,Name\n11/2/26,Lee\n\nBackup\nDate,Name\n11/2/26,Diaz"

    assert collect_calls(read_with_names(text, positions=["primary", "backup"])) == {
        ("2026-11-02", "Primary", "Lee"),
        ("2026-11-02", "Backup", "Diaz"),
    }


@pytest.mark.parametrize("remark", ["(pm)", "(night only)", "(vacation)", "[off]"])
def test_remark_that_restricts_call_leaves_name_undecided(group, ben_id, remark):
    upload_path = upload_rows(group, [["2027-06-12", f"Ben Lindqvist {remark}"]])

    [name] = fetch_preview(group, upload_path)["names"]

    assert (name["action"], name["candidateMemberIds"]) == (None, [ben_id])


@pytest.mark.parametrize(
    "remark", ["(Amara Okafor)", "(Okafor covering)", "[AO]", "(covered by X)"]
)
def test_remark_that_names_another_person_leaves_name_undecided(group, ben_id, remark):
    upload_path = upload_rows(group, [["2027-06-12", f"Ben Lindqvist {remark}"]])

    [name] = fetch_preview(group, upload_path)["names"]

    assert (name["action"], name["candidateMemberIds"]) == (None, [ben_id])
