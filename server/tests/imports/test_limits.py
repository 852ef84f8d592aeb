import pytest

from evencall.features.imports import limits
from tests.support.imports import (
    build_workbook,
    capture_parse_error,
    parse_rows,
    rewrite_archive_entry,
)

WORKBOOK = build_workbook({"Call": [("Date", "Name"), ("2026-11-03", "Doe")]})
DATA_END = b"</sheetData>"


def replace_sheet_xml(old, new):
    path = "xl/worksheets/sheet1.xml"
    return rewrite_archive_entry(WORKBOOK, path, lambda xml: xml.replace(old, new))


@pytest.mark.parametrize(
    ("unit", "limit"),
    [
        (b"a", limits.FILE_SIZE),
        (b"\n", limits.ROW_COUNT),
        (b",", limits.CELL_COUNT),
        (b"a,", limits.COLUMN_COUNT),
    ],
)
def test_text_beyond_limit_is_refused(unit, limit):
    assert capture_parse_error(unit * (limit.maximum + 1)).parameters["name"] == limit.name


@pytest.mark.parametrize(
    ("xml", "repeat_count", "limit"),
    [
        (b" ", limits.UNPACKED_SIZE.maximum, limits.UNPACKED_SIZE),
        (b"<row><c><v>1</v></c></row>", limits.ROW_COUNT.maximum, limits.ROW_COUNT),
        (b'<row r="99"><c r="XFD99"><v>1</v></c></row>', 1, limits.CELL_COUNT),
    ],
)
def test_workbook_beyond_limit_is_refused(xml, repeat_count, limit):
    content = replace_sheet_xml(DATA_END, xml * repeat_count + DATA_END)

    assert capture_parse_error(content).parameters["name"] == limit.name


def test_sheet_whose_bounding_box_exceeds_memory_is_refused():
    far_cell = b'<row r="1000000"><c r="CA1000000"><v>1</v></c></row>'

    error = capture_parse_error(replace_sheet_xml(DATA_END, far_cell + DATA_END))

    assert error.code == "import_limit_exceeded"


def test_very_long_sqref_attribute_is_skipped():
    formatting = b'<conditionalFormatting sqref="' + b"A1 " * 3_000_000 + b'"/>'

    content = replace_sheet_xml(DATA_END, DATA_END + formatting)

    assert parse_rows(content) == {("2026-11-03", None, "Doe")}


def test_merged_range_of_whole_sheet_is_refused():
    merge = b'<mergeCells><mergeCell ref="A1:XFD1048576"/></mergeCells>'

    error = capture_parse_error(replace_sheet_xml(DATA_END, DATA_END + merge))

    assert error.parameters["name"] == "cell_count"


@pytest.mark.parametrize("dimension", [b"A1:A1", b"A1:XFD1048576"])
def test_declared_dimension_is_ignored(dimension):
    assert parse_rows(replace_sheet_xml(b"A1:B2", dimension)) == {("2026-11-03", None, "Doe")}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(WORKBOOK[:2000], id="truncated"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)) * 4, id="xls"),
    ],
)
def test_unreadable_content_is_refused(content):
    assert capture_parse_error(content).code == "import_file_unreadable"
