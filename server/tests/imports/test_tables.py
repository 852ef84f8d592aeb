import pytest

from tests.support.imports import build_workbook, capture_parse_error, parse_rows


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
        (b"Date,Day,Holiday,Status,Backup\n2026-11-03,Tue,Election Day,Jane Doe,", "Status"),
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
        b"Start,End,Name\n2026-11-02,2026-11-09,Doe",
        b"From,To,Name\n2026-11-02,2026-11-09,Doe",
        b"Week of,Name\n2026-11-02,Doe",
        b"Date,Name,Date,Name\n2026-11-01,Doe,2026-12-01,Roe",
    ],
)
def test_row_with_several_dates_is_refused(content):
    assert capture_parse_error(content).code == "import_date_range"


def test_unclosed_quotation_mark_is_refused_with_its_row():
    error = capture_parse_error(b'Date,Name\n2026-11-03,"Doe\n2026-11-04,Roe\n')

    assert (error.code, error.parameters["row"]) == ("import_quote_unbalanced", 2)
