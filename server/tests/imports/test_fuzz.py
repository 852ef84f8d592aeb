"""For any content, the parser returns valid assignments or raises ScheduleFileError."""

import io
from zipfile import ZipFile

from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.parser import parse_schedule_file
from tests.support.imports import VALID_SAMPLE_NAMES, build_csv, read_sample, rewrite_archive_entry

KEYWORDS = ["", "Date", "Day", "Task", "Last name", "Total", "Mon", "Doe", "P: Doe", "May 2026"]
cells = st.one_of(
    st.sampled_from(KEYWORDS),
    st.integers(0, 99_999),
    st.dates(),
    st.from_regex(r"\d{1,2}/\d{1,2}(/\d{2,4})?", fullmatch=True),
    st.text(st.characters(codec="utf-8"), max_size=8),
)
LAYOUT_ROWS = [
    ["Date", "Day", "Name"],
    ["11/1/26", "Sun", "Doe"],
    ["November 2026"],
    list("SMTWTFS"),
    list(range(1, 8)),
    [f"11/{day}/26" for day in range(1, 8)],
    ["Doe", 1, 1, "Call", 2, 2, "11-1-26", 700, 700],
]
edits = st.lists(
    st.tuples(
        st.integers(0, 50_000),
        st.integers(0, 4),
        st.binary(max_size=4) | st.text("0123456789-/AZ", max_size=12).map(str.encode),
    ),
    min_size=1,
    max_size=4,
)


def apply_edits(content, edit_list):
    for offset, deleted_count, inserted in edit_list:
        index = offset % len(content)
        content = content[:index] + inserted + content[index + deleted_count :]
    return content


def assert_valid_outcome(content):
    try:
        assignments = parse_schedule_file("schedule", content)
    except ScheduleFileError as error:
        assert error.detail.encode()
    else:
        assert assignments
        assert all(2000 <= item.date.year <= 2099 and item.member_name for item in assignments)


@given(st.lists(st.sampled_from(LAYOUT_ROWS) | st.lists(cells, max_size=9), max_size=8))
def test_generated_rows_have_valid_outcome(rows):
    assert_valid_outcome(build_csv(rows))


@given(st.sampled_from(VALID_SAMPLE_NAMES), edits)
def test_edited_bytes_have_valid_outcome(name, edit_list):
    assert_valid_outcome(apply_edits(read_sample(name), edit_list))


# Each example starts a process.
@settings(max_examples=25)
@given(st.sampled_from(["columns.xlsx", "month-grid.xlsx", "qgenda.xlsx"]), edits, st.data())
def test_edited_workbook_xml_has_valid_outcome(name, edit_list, data):
    content = read_sample(name)
    path = data.draw(st.sampled_from(ZipFile(io.BytesIO(content)).namelist()))

    assert_valid_outcome(
        rewrite_archive_entry(content, path, lambda xml: apply_edits(xml, edit_list))
    )
