"""Each sample gives its expected result, as provided and as other programs save it."""

import csv
import io
import re
from datetime import datetime

import pytest
from dateutil.parser import parse
from openpyxl import load_workbook

from evencall.features.imports.errors import ScheduleFileError
from tests.support.imports import (
    EXPECTED_BY_SAMPLE,
    VALID_SAMPLE_NAMES,
    build_csv,
    build_workbook,
    parse_rows,
    read_sample,
)

DATE_PATTERN = re.compile(r"\d+[-/]\d+[-/]\d+")


def load_sample_rows(name):
    """Return the rows of all sheets but Totals, in one list."""
    content = read_sample(name)
    if name.endswith(".xlsx"):
        sheets = [item for item in load_workbook(io.BytesIO(content)) if item.title != "Totals"]
        return [list(row) for sheet in sheets for row in sheet.values]
    encoding, delimiter = ("cp1252", ";") if "windows" in name else ("utf-8", ",")
    return list(csv.reader(content.decode(encoding).splitlines(), delimiter=delimiter))


def map_cells(rows, cell_type, convert):
    return [
        [convert(cell) if isinstance(cell, cell_type) else cell for cell in row] for row in rows
    ]


def respell_dates(rows, template):
    """Rewrite each date cell, and each date with a year within a text."""

    def replace_dates(text):
        return DATE_PATTERN.sub(lambda match: template.format(parse(match[0])), text)

    return build_csv(map_cells(map_cells(rows, str, replace_dates), datetime, template.format))


SAVED_FORMS = {
    "xlsx": lambda rows: build_workbook({"Sheet1": rows}),
    "utf8_bom": lambda rows: build_csv(rows, "utf-8-sig"),
    "windows_semicolon": lambda rows: build_csv(rows, "cp1252", delimiter=";"),
    "utf16_tab": lambda rows: build_csv(rows, "utf-16", delimiter="\t"),
    "quoted_cr": lambda rows: build_csv(rows, quoting=csv.QUOTE_ALL, lineterminator="\r"),
    "title_rows": lambda rows: build_csv([["Riverside"], ["Printed:", "1/5/2027"], [], *rows]),
    "footer": lambda rows: build_csv([*rows, [], ["Prepared by", "Carmen Ruiz"]]),
    "blank_rows": lambda rows: build_csv([item for row in rows for item in (row, [])]),
    "blank_columns": lambda rows: build_csv([["", *row[:1], "", *row[1:], ""] for row in rows]),
    "padded": lambda rows: build_csv(map_cells(rows, str, " {}\xa0".format)),
    "long_dates": lambda rows: respell_dates(rows, "{:%A, %B %d, %Y}"),
    "day_first": lambda rows: respell_dates(rows, "{:%d.%m.%Y}"),
}


def get_expected_rows(name):
    return set(map(tuple, EXPECTED_BY_SAMPLE[name]))


@pytest.mark.parametrize("name", VALID_SAMPLE_NAMES)
def test_sample_gives_expected_rows(name):
    assert parse_rows(read_sample(name), name) == get_expected_rows(name)


@pytest.mark.parametrize("form", SAVED_FORMS)
@pytest.mark.parametrize("name", VALID_SAMPLE_NAMES)
def test_resaved_sample_gives_expected_rows(name, form):
    content = SAVED_FORMS[form](load_sample_rows(name))

    assert parse_rows(content) == get_expected_rows(name)


@pytest.mark.parametrize("name", VALID_SAMPLE_NAMES)
def test_upper_case_sample_gives_upper_case_rows(name):
    content = build_csv(map_cells(load_sample_rows(name), str, str.upper))

    assert parse_rows(content) == set(
        map(tuple, map_cells(EXPECTED_BY_SAMPLE[name], str, str.upper))
    )


def test_xls_workbook_gives_dates_and_merged_names():
    assert parse_rows(read_sample("merged.xls"), "merged.xls") == {
        ("2026-11-07", None, "José Núñez"),
        ("2026-11-08", None, "José Núñez"),
    }


@pytest.mark.parametrize("name", ["error-no-year.csv", "error-invalid-date.csv"])
def test_invalid_sample_is_refused_with_cause(name):
    with pytest.raises(ScheduleFileError, match=EXPECTED_BY_SAMPLE[name]["error"]):
        parse_rows(read_sample(name), name)
