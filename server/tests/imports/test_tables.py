from datetime import date

import pytest

from tests.support.imports import build_csv, build_workbook, capture_parse_error, parse_rows


@pytest.mark.parametrize(
    ("content", "expected_position"),
    [
        (b"2026-11-03,Jane Doe", None),
        (b"Call schedule\nJane Doe,2026-11-03", None),
        (b"On call,When\nJane Doe,2026-11-03", None),
        (b"Date,Name,Pager,Comments\n2026-11-03,Jane Doe,x12,traded", None),
        (b"Date,Last name,First name\n2026-11-03,Doe,Jane", None),
        (b"Date,Name\n2026-11-03,Jane Doe\n2026-11-04,TBD\n2026-11-05,-\nTotal,1", None),
        (b"Date,Name\nNovember 2026\nDate,Name\n2026-11-03,Jane Doe", None),
        (b"Staff,Task name,Date\nJane Doe,Echo,2026-11-03", "Echo"),
        (b"Date,Primary,After hours\n2026-11-03,,Jane Doe", "After hours"),
        (b"Date,Primary,Backup\n2026-11-03,TBD,Jane Doe", "Backup"),
        (b"Date,Day,Night\n2026-11-03,Jane Doe,", "Day"),
        (b"Date,Day,Holiday,On Call,Phone,Notes\n2026-11-03,Tue,Vote,Jane Doe,x1,late", None),
        (b"Date,Staff ID,Name\n2026-11-03,EMP001,Jane Doe", None),
        (b"Week,Date,Name\n2026-11-02,2026-11-03,Jane Doe", None),
        (b"November 2026\nDay,Name\n1,\n2,\n3,Jane Doe", None),
    ],
)
def test_table_form_gives_one_assignment(content, expected_position):
    assert parse_rows(content) == {("2026-11-03", expected_position, "Jane Doe")}


def test_repeated_header_can_reorder_positions():
    content = b"Date,Primary,Backup\n11/30/26,Doe,\nDate,Backup,Primary\n12/1/26,Doe,"

    assert parse_rows(content) == {
        ("2026-11-30", "Primary", "Doe"),
        ("2026-12-01", "Backup", "Doe"),
    }


def test_two_names_for_one_date_are_both_returned():
    content = b"Date,Name\n2026-11-03,Doe\n2026-11-03,Roe"

    assert {name for _, _, name in parse_rows(content)} == {"Doe", "Roe"}


def test_surnames_that_are_calendar_words_are_names():
    content = b"Date,Name\n2026-11-03,Sun\n2026-11-04,May\n2026-11-05,Day\n2026-11-06,Sun"

    assert [name for _, _, name in sorted(parse_rows(content))] == ["Sun", "May", "Day", "Sun"]


def test_merged_name_applies_to_each_row():
    rows = [("Date", "Name"), ("2026-11-07", "Doe"), ("2026-11-08",)]

    assert len(parse_rows(build_workbook({"Call": rows}, ["B2:B3"]))) == 2


def test_sheet_of_decimal_totals_is_skipped():
    sheets = {"Call": [("2026-11-07", "Doe")], "Totals": [("Doe", 11.3, -1.5)]}

    assert parse_rows(build_workbook(sheets)) == {("2026-11-07", None, "Doe")}


def test_sheets_not_named_for_periods_are_separate_tasks():
    rows = [("Date", "Name"), ("2026-11-07", "Doe")]
    content = build_workbook({"Call": rows, "Vacation": rows})

    assert {task for _, task, _ in parse_rows(content)} == {"Call", "Vacation"}


@pytest.mark.parametrize(
    "content",
    [
        b"Start,End,Name\n2026-11-02,2026-11-08,Doe",
        b"From,To,Name\n11/2/26,11/8/26,Doe",
        b"2026-11-02,2026-11-08,Doe",
        b"Week of,Name\n2026-11-02,Doe",
        b'Week,Name\n"Nov 2-8, 2026",Doe',
        b"Week,Name\n2-8 Nov 2026,Doe",
        b"Week,Name\n11/2 to 11/8/26,Doe",
        b"Call 2026\nWeek,Name\n11/2-11/8,Doe",
        b"Start,End,Name\n2026-11-02 07:00,2026-11-09 07:00,Doe",
    ],
)
def test_week_row_gives_each_of_its_days(content):
    assert parse_rows(content) == {(f"2026-11-{day:02}", None, "Doe") for day in range(2, 9)}


def test_last_day_of_range_belongs_to_row_that_starts_on_it():
    content = b"Week,Name\n11/2/26 - 11/9/26,Doe\n11/9/26 - 11/16/26,Roe"

    assert {name for day, _, name in parse_rows(content) if day == "2026-11-09"} == {"Roe"}


def test_weekend_row_ends_on_sunday():
    dates = {day for day, _, _ in parse_rows(b"Weekend,Name\n2026-11-06,Doe")}

    assert dates == {"2026-11-06", "2026-11-07", "2026-11-08"}


def test_reversed_range_is_refused():
    content = b"Start,End,Name\n2026-11-09,2026-11-02,Doe"

    assert capture_parse_error(content).code == "import_date_range"


@pytest.mark.parametrize(
    "content",
    [
        b"Date,Name,Date,Name\n2026-11-01,Doe,2026-12-01,Roe",
        b"Name,Date,,Name,Date\nDoe,2026-11-01,,Roe,2026-12-01",
        b"Nov 2026,,Dec 2026\nDay,Name,Day,Name\n1,Doe,1,Roe\n2,,2\n3,,3",
    ],
)
def test_months_side_by_side_keep_their_names(content):
    assert parse_rows(content) == {("2026-11-01", None, "Doe"), ("2026-12-01", None, "Roe")}


def test_six_months_side_by_side_are_list():
    dates = [date(2026, month, 1) for month in range(1, 7)]
    row = [cell for day in dates for cell in (day, f"{day:%a}", "Doe")]

    content = build_csv([["Date", "Day", "Name"] * 6, row])

    assert parse_rows(content) == {(str(day), None, "Doe") for day in dates}


def test_initials_that_resemble_weekdays_are_names():
    content = b"Date,Primary,Backup\n11/2/26,,MO\n11/3/26,,TH\n11/4/26,,SA"

    assert [name for _, _, name in sorted(parse_rows(content))] == ["MO", "TH", "SA"]


def test_undated_rows_that_alternate_with_dated_rows_are_second_line():
    content = "Date,Name\n" + "".join(f"11/{day}/26,Doe\n,Roe\n" for day in range(1, 4))

    assert {row[1:] for row in parse_rows(content.encode())} == {(None, "Doe"), ("Line 2", "Roe")}


def test_two_columns_of_one_heading_are_two_tasks():
    content = b"Date,Backup,Backup\n2026-11-03,Doe,Roe"

    assert {row[1:] for row in parse_rows(content)} == {("Backup", "Doe"), ("Backup (2)", "Roe")}


def test_headings_are_people_where_cells_are_tasks():
    content = b"Date,Doe,Roe\n2026-11-03,Call,Vacation"

    assert {row[1:] for row in parse_rows(content)} == {("Call", "Doe"), ("Vacation", "Roe")}


def test_unclosed_quotation_mark_is_refused_with_its_row():
    error = capture_parse_error(b'Date,Name\n2026-11-03,"Doe\n2026-11-04,Roe\n')

    assert (error.code, error.parameters["row"]) == ("import_quote_unbalanced", 2)
