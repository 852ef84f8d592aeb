from datetime import date

import pytest

from tests.support.imports import build_csv, build_workbook, capture_parse_error, parse_rows

TITLE = ["December 2026"]
HEADER = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"]
SECOND_WEEK = list(range(6, 13))
LAST_WEEK = list(range(27, 32))


@pytest.mark.parametrize(
    "rows",
    [
        [["Cardiology call, Dec. 2026"], HEADER, SECOND_WEEK, ["Doe"]],
        [["Call 2026"], ["December"], HEADER, SECOND_WEEK, ["Doe"]],
        [TITLE, HEADER, ["6 St Nicholas", *SECOND_WEEK[1:]], ["Doe", "-"]],
        [TITLE, HEADER, ["6 St Nicholas\nDoe", *SECOND_WEEK[1:]]],
        [TITLE, HEADER, ["6 Doe", *SECOND_WEEK[1:]]],
        [TITLE, HEADER, SECOND_WEEK, ["Christmas Eve"], ["Doe"]],
        [HEADER, ["12/6/26\nDoe", *(f"12/{day}/26" for day in SECOND_WEEK[1:])]],
        [["Week of", *HEADER], ["12/6/26", "Doe"]],
        [[date(2026, 12, 1)], HEADER, SECOND_WEEK, ["Doe"]],
        [["Dec-26"], list("SMTWTFS"), SECOND_WEEK, ["Doe"]],
        [TITLE, HEADER, ["6\nDoe", *SECOND_WEEK[1:]]],
        [TITLE, list("MTWTFSS"), [None, *range(1, 7)], [*[None] * 6, "Doe"]],
        [HEADER, [date(2026, 12, day) for day in SECOND_WEEK], ["Doe"]],
        [TITLE, HEADER, SECOND_WEEK, ["Doe"], LAST_WEEK, ["-"], [], ["Roe", "555-0100"]],
    ],
)
def test_calendar_form_gives_one_assignment(rows):
    assert parse_rows(build_workbook({"Call": rows})) == {("2026-12-06", None, "Doe")}


def test_sheet_name_supplies_month():
    content = build_workbook({"Dec 2026": [HEADER, SECOND_WEEK, ["Doe"]]})

    assert parse_rows(content) == {("2026-12-06", None, "Doe")}


def test_days_of_adjacent_months_keep_their_month():
    rows = [TITLE, HEADER, [29, 30, *range(1, 6)], ["Doe"], [*LAST_WEEK, 1, 2], [*[""] * 6, "Roe"]]

    assert parse_rows(build_csv(rows)) == {("2026-11-29", None, "Doe"), ("2027-01-02", None, "Roe")}


def test_name_merged_across_week_applies_to_each_day():
    content = build_workbook({"Call": [TITLE, HEADER, SECOND_WEEK, ["Doe"]]}, ["A1:G1", "A4:G4"])

    assert parse_rows(content) == {(f"2026-12-{day:02}", None, "Doe") for day in SECOND_WEEK}


def test_column_left_of_days_names_task():
    rows = [["Task", *(f"12/{day}/2026" for day in range(1, 32))], ["Backup", "", "Doe"]]

    assert parse_rows(build_csv(rows)) == {("2026-12-02", "Backup", "Doe")}


def test_qgenda_export_with_merged_headings_is_read():
    dates = [f"December {day}, 2026" for day in SECOND_WEEK]
    rows = [[cell for value in row for cell in (value, None)] for row in (HEADER, dates)]
    column_pairs = ["AB", "CD", "EF", "GH", "IJ", "KL", "MN"]
    merged_ranges = [f"{left}{row}:{right}{row}" for left, right in column_pairs for row in (1, 2)]
    content = build_workbook({"Page 1": [*rows, [*[None] * 12, "Doe", "Echo"]]}, merged_ranges)

    assert parse_rows(content) == {("2026-12-12", "Echo", "Doe")}


@pytest.mark.parametrize(
    ("rows", "expected_code"),
    [
        ([HEADER, SECOND_WEEK], "import_month_missing"),
        ([["December"], HEADER, SECOND_WEEK], "import_year_missing"),
        ([["December 2025"], HEADER, SECOND_WEEK], "import_calendar_mismatch"),
        ([TITLE, HEADER, [*LAST_WEEK, 32]], "import_calendar_mismatch"),
        ([TITLE, HEADER, LAST_WEEK, range(10, 17)], "import_calendar_mismatch"),
        ([TITLE, HEADER[::-1], SECOND_WEEK], "import_weekday_header_invalid"),
        ([TITLE, ["Snu", *HEADER[1:]], SECOND_WEEK], "import_weekday_header_invalid"),
    ],
)
def test_inconsistent_calendar_is_refused(rows, expected_code):
    assert capture_parse_error(build_csv([*rows, ["Doe"]])).code == expected_code


def test_months_side_by_side_keep_their_names():
    rows = [
        ["November 2026", *[""] * 7, "December 2026"],
        [*HEADER, "", *HEADER],
        [*range(8, 15), "", *SECOND_WEEK],
        ["Doe", *[""] * 7, "Roe"],
    ]

    assert parse_rows(build_csv(rows)) == {("2026-11-08", None, "Doe"), ("2026-12-06", None, "Roe")}


def test_unlabelled_second_row_is_its_own_task_even_below_blank_cell():
    rows = [TITLE, HEADER, SECOND_WEEK, ["", *["Doe"] * 6], ["Roe"] * 7]

    assert {row[1:] for row in parse_rows(build_csv(rows))} == {(None, "Doe"), ("Line 2", "Roe")}


def test_staff_grid_with_day_numbers_takes_month_from_title():
    rows = [TITLE, ["", *range(1, 32)], ["Doe", "", "Call"]]

    assert parse_rows(build_csv(rows)) == {("2026-12-02", "Call", "Doe")}


def test_arrow_repeats_name_of_day_before():
    rows = [TITLE, HEADER, SECOND_WEEK, ["Doe", "→"]]

    assert parse_rows(build_csv(rows)) == {("2026-12-06", None, "Doe"), ("2026-12-07", None, "Doe")}


def test_hours_in_left_column_name_task():
    rows = [TITLE, ["", *HEADER], ["", *SECOND_WEEK], ["7p-7a", "Doe"]]

    assert parse_rows(build_csv(rows)) == {("2026-12-06", "7p-7a", "Doe")}
