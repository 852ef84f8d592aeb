"""What a cell's text is read as, and how it is listed otherwise."""

from datetime import time

import pytest

from tests.support.imports import build_csv, build_workbook, list_unused_cells, read_schedule

CALENDAR_TOP = [["November 2026"], ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"]]


def read_calendar_cell(text):
    return read_schedule(build_csv([*CALENDAR_TOP, range(1, 8), [text]]))


def list_unused_texts(schedule):
    return [(cell.row_number, cell.text, cell.reason) for cell in list_unused_cells(schedule)]


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("Chen (from 12:00)", time(12), None),
        ("Chen from 5:00pm", time(17), None),
        ("Chen\n(after 5 p.m.)", time(17), None),
        ("Chen until noon", None, time(12)),
        ("Chen 7a-7p", time(7), time(19)),
        ("Chen 0700-1930", time(7), time(19, 30)),
        ("Chen (from 22:00 until 02:00)", time(22), time(2)),
        ("P: Chen (from 12:00)", time(12), None),
    ],
)
def test_name_with_time_is_cover(text, expected_start, expected_end):
    [entry] = read_calendar_cell(text).entries

    assert (entry.name, entry.cover) == ("Chen", (expected_start, expected_end))


@pytest.mark.parametrize("separator", ["\n", " / ", "; "])
def test_holder_and_cover_share_cell(separator):
    entries = read_calendar_cell(f"Doe{separator}Chen (from 12:00)").entries

    assert [(entry.name, bool(entry.cover)) for entry in entries] == [
        ("Doe", False),
        ("Chen", True),
    ]


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("#DIV/0!", "error_value"),
        ("#N/A", "error_value"),
        ("TBD", "open_day"),
        ("OPEN", "open_day"),
        ("Thanksgiving", "note"),
        ("Chen from 5:00", "time_unclear"),
        ("Meeting 7:30 in room B", "time_unclear"),
        ("555-0100", "not_recognized"),
    ],
)
def test_text_that_is_no_name_is_listed(text, expected_reason):
    schedule = read_calendar_cell(text)

    assert (schedule.entries, list_unused_texts(schedule)) == ([], [(4, text, expected_reason)])


def test_error_value_of_workbook_is_listed():
    content = build_workbook({"Call": [("Date", "Name"), ("2026-11-03", "#DIV/0!")]})

    assert list_unused_texts(read_schedule(content)) == [(2, "#DIV/0!", "error_value")]


def test_holiday_beside_day_number_is_listed_as_note():
    rows = [*CALENDAR_TOP, [22, 23, 24, 25, "26 Thanksgiving\nDoe", 27, 28]]

    assert list_unused_texts(read_schedule(build_csv(rows))) == [(3, "Thanksgiving", "note")]


def test_row_with_invalid_date_is_listed_and_others_are_read():
    schedule = read_schedule(b"Date,Name\n11/30/2026,Doe\n11/31/2026,Roe")

    assert [entry.name for entry in schedule.entries] == ["Doe"]
    assert (3, "Roe", "date_unreadable") in list_unused_texts(schedule)


def test_cell_of_ignored_column_is_listed_with_its_letter():
    [cell] = list_unused_cells(read_schedule(b"Date,Name,,Notes\n11/30/2026,Doe,,Roe covers"))

    assert (cell.column_letter, cell.text, cell.reason) == ("D", "Roe covers", "column_ignored")


@pytest.mark.parametrize("text", ["(open)", "T.B.D.", "TBD?", "**OPEN**"])
def test_open_day_marker_with_punctuation_is_not_a_name(text):
    assert list_unused_texts(read_calendar_cell(text)) == [(4, text, "open_day")]
