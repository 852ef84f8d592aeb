"""Reads comma-, semicolon-, tab- and pipe-separated text."""

import csv
import io
import re
from itertools import islice

from charset_normalizer import from_bytes

from evencall.features.imports.dates import split_date
from evencall.features.imports.errors import UnreadableFileError
from evencall.features.imports.sheets import Row, Sheet, SizeCounter, build_sheet, normalize_cells

# Among all encodings, a short Windows-1252 file is often detected as another code page.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The comma has the lowest priority in a tie, because it also occurs in names and dates.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 20_000
SAMPLE_ROW_COUNT = 200
# The apostrophe with which an export keeps a spreadsheet from evaluating the cell.
FORMULA_ESCAPE_PATTERN = re.compile(r"^'(?='*[=+\-@])")


def read_delimited_text(content: bytes) -> Sheet:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise UnreadableFileError(f"content is in none of encodings={ENCODINGS}")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda item: _score_delimiter(text[:SAMPLE_LENGTH], item))
    # Without `strict`, an unclosed quotation mark turns all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    counter = SizeCounter()
    cells_by_row_number = {}
    try:
        for values in reader:
            counter.add_row(values)
            if cells := normalize_cells([FORMULA_ESCAPE_PATTERN.sub("", item) for item in values]):
                cells_by_row_number[counter.row_count] = cells
    except csv.Error as error:
        row = Row("", counter.row_count + 1, {})
        raise row.build_error("import_quote_unbalanced", "unbalanced quotation mark") from error
    return build_sheet("", cells_by_row_number)


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return the number of whole dates that `delimiter` isolates, and of rows that it splits."""
    reader = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
    split_rows = [values for values in islice(reader, SAMPLE_ROW_COUNT) if len(values) > 1]
    dates = (split_date(value.strip()) for values in split_rows for value in values)
    return sum(bool(parts and parts.year) for parts in dates), len(split_rows)
