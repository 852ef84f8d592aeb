import csv
import re
from io import StringIO

from evencall.features.exports.rows import CellValue, Rows

# Also matches text that already has the apostrophe, so that an import can always remove one.
FORMULA_PATTERN = re.compile(r"'*[=+\-@]")


def render_csv(rows: Rows) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(_escape_formula, row) for row in rows)
    # Excel reads a file as UTF-8 only if it has a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: CellValue) -> CellValue:
    return f"'{value}" if isinstance(value, str) and FORMULA_PATTERN.match(value) else value
