"""The editor's corrections replace what was detected."""

from tests.support.imports import build_csv, build_workbook, read_sample, read_schedule

WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"]


def read_entries(content, **correction):
    schedule = read_schedule(content, sheets=[{"sheetIndex": 0, **correction}])
    return [(str(entry.date), entry.task, entry.name) for entry in schedule.entries]


def build_columns(roles):
    return [{"columnIndex": index, "role": role} for index, role in roles.items()]


def test_year_completes_dates_without_one():
    schedule = read_schedule(read_sample("error-no-year.csv"), year=2026)

    assert (len(schedule.entries), str(schedule.entries[0].date)) == (61, "2026-11-01")


def test_year_overrides_title():
    schedule = read_schedule(read_sample("year-in-title.csv"), year=2025)

    assert schedule.entries[0].date.year == 2025


def test_year_advances_across_sheets_named_for_months():
    sheets = {"Dec": [WEEKDAYS, range(6, 13), ["Doe"]], "Jan": [WEEKDAYS, range(3, 10), ["Doe"]]}
    content = build_workbook({name: list(map(list, rows)) for name, rows in sheets.items()})

    entries = read_schedule(content, year=2026).entries

    assert [str(entry.date) for entry in entries] == ["2026-12-06", "2027-01-03"]


def test_month_dates_calendar_without_title():
    content = build_csv([WEEKDAYS, range(6, 13), ["Doe"]])

    assert read_entries(content, month="2026-12") == [("2026-12-06", "", "Doe")]


def test_column_role_turns_names_into_tasks():
    content = b"Date,Where,Who\n2026-11-03,North,Doe"

    assert read_entries(content, columns=build_columns({1: "task"})) == [
        ("2026-11-03", "North", "Doe")
    ]


def test_column_role_turns_ignored_column_into_names():
    content = b"Date,Status\n2026-11-03,Doe"

    assert read_entries(content, columns=build_columns({1: "name"})) == [("2026-11-03", "", "Doe")]


def test_chosen_date_column_replaces_detected_one():
    content = b"Date,Worked,Name\n2026-10-01,2026-11-03,Doe"

    assert read_entries(content, columns=build_columns({1: "date"})) == [("2026-11-03", "", "Doe")]


def test_layout_swaps_people_and_tasks():
    content = build_csv([["", *(f"12/{day}/2026" for day in range(13, 20))], ["Doe", "North"]])

    assert read_entries(content, layout="staff_rows") == [("2026-12-13", "North", "Doe")]


def test_skipped_sheet_gives_no_entry():
    assert read_entries(read_sample("list.csv"), layout="skip") == []


def test_role_of_absent_column_has_no_effect():
    content = b"Date,Name\n2026-11-03,Doe"

    assert read_entries(content, columns=build_columns({9: "date"})) == [("2026-11-03", "", "Doe")]
