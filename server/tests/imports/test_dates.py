import pytest

from tests.support.imports import (
    build_csv,
    build_workbook,
    capture_parse_error,
    list_unused_cells,
    parse_rows,
    read_schedule,
)


def build_list(*dates):
    return build_csv([("Date", "Name"), *((text, "Doe") for text in dates)])


def parse_dates(*dates):
    return sorted(day for day, _, _ in parse_rows(build_list(*dates)))


@pytest.mark.parametrize(
    "text",
    [
        "2026/11/3",
        "20261103",
        "11-03-26",
        "11/3/2026 7:00 AM",
        "2026-11-03T07:00:00Z",
        "Tue 11/3/26",
        "11/3/26 (Tues)",
        "Tuesday, November 3rd, 2026",
        "Nov. 3, 2026",
        "3-Nov-26",
        "46329",
    ],
)
def test_date_spelling_is_parsed(text):
    assert parse_dates(text) == ["2026-11-03"]


def test_month_comes_first_where_both_orders_fit():
    assert parse_dates("3/4/2026") == ["2026-03-04"]


def test_one_day_first_date_decides_whole_file():
    assert parse_dates("3/4/2026", "13/4/2026") == ["2026-04-03", "2026-04-13"]


def test_weekday_column_decides_date_order():
    assert parse_rows(b"Date,Day,Name\n3/4/2026,Fri,Doe") == {("2026-04-03", None, "Doe")}


@pytest.mark.parametrize(
    ("dates", "expected_code"),
    [
        (["4/13/2026", "4/14/2026", "15/4/2026"], "import_date_invalid"),
        (["29/4/2026", "30/4/2026", "31/4/2026"], "import_date_invalid"),
        (["2026-02-27", "2026-02-28", "2026-02-29"], "import_date_invalid"),
        (["4/13/2026", "4/14/2026", "4/15/202"], "import_date_invalid"),
        (["4/13/2026", "4/14/2026", "4/15"], "import_year_missing"),
        (["4/13/2026", "4/14/2026", "15-Apr"], "import_year_missing"),
        (["4/13/2026", "4/14/2026", ""], "import_date_missing"),
        (["4/13/2026", "4/14/2026", "4/15/1926"], "import_date_out_of_range"),
        (["4/13/2026", "4/14/2026", "Mon 4/15/2026"], "import_weekday_mismatch"),
    ],
)
def test_invalid_date_is_refused_with_its_row(dates, expected_code):
    error = capture_parse_error(build_list(*dates))

    assert (error.code, error.parameters["row"]) == (expected_code, 4)


def test_leading_two_digit_year_is_not_read_as_day():
    content = build_list(*(f"26-11-{day:02}" for day in range(1, 31)))

    assert capture_parse_error(content).code == "import_year_ambiguous"


def test_dates_without_year_continue_from_title_into_next_year():
    content = b"Call 2026-27\nDate,Name\nDec 31,Doe\nJan 1,Doe"

    assert {day for day, _, _ in parse_rows(content)} == {"2026-12-31", "2027-01-01"}


@pytest.mark.parametrize("title", ["Call 2026-27", "Call 2026 – 2027", "March Call 2026/27"])
def test_file_that_starts_in_spring_under_two_year_title_needs_year(title):
    content = build_csv([[title], ["Date", "Name"], ["Mar 3", "Doe"], ["Jul 1", "Roe"]])

    schedule = read_schedule(content)

    assert schedule.entries == []
    assert capture_parse_error(content).code == "import_year_missing"


def test_chosen_year_applies_under_two_year_title():
    [entry] = read_schedule(b"Call 2026-27\nDate,Name\nMar 3,Doe", year=2027).entries

    assert str(entry.date) == "2027-03-03"


def test_repeated_two_year_title_does_not_return_to_first_year():
    months = ("Dec", "Jan", "Feb")
    sheets = {name: [["Call 2026-27"], ["Date", "Name"], [f"{name} 5", "Doe"]] for name in months}

    dates = {day for day, _, _ in parse_rows(build_workbook(sheets))}

    assert dates == {"2026-12-05", "2027-01-05", "2027-02-05"}


def test_year_of_date_above_header_is_not_year_of_title():
    content = b"Call 2026\n# Exported: 2025-02-16\nDate,Name\nNov 3,Doe"

    assert parse_rows(content) == {("2026-11-03", None, "Doe")}


@pytest.mark.parametrize("text", ["Nov 2, 16", "11/2, 16", "2, 9, 16", "Nov 2-4, 9, 2026"])
def test_list_of_days_is_reported_instead_of_read_as_another_date(text):
    schedule = read_schedule(build_list("11/1/2026", text, "11/20/2026"))

    assert text in [cell.text for cell in list_unused_cells(schedule)]


def test_two_digits_after_a_comma_are_the_year_if_three_dates_end_in_them():
    content = build_list("Dec 29, 26", "Dec 30, 26", "Dec 31, 26", "Jan 1, 27")

    dates = sorted(day for day, _, _ in parse_rows(content))

    assert dates == ["2026-12-29", "2026-12-30", "2026-12-31", "2027-01-01"]


def test_list_of_days_is_reported_among_dates_with_two_digit_years():
    schedule = read_schedule(build_list("Nov 3, 26", "Nov 4, 26", "Nov 5, 26", "Nov 2, 16"))

    assert "Nov 2, 16" in [cell.text for cell in list_unused_cells(schedule)]
    assert len(schedule.entries) == 3


def test_file_with_only_lists_of_days_has_no_entry():
    content = build_list("Nov 2, 16", "Nov 3, 17", "Nov 4, 18", "Nov 9, 16")

    assert read_schedule(content).entries == []
