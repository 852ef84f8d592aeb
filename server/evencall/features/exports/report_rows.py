"""The cell values of the call report's files. The first row of each result is its header."""

from collections.abc import Sequence

from evencall.domain.position_labels import label_positions
from evencall.features.exports.report import ReportEntry, sum_amounts, sum_by_key
from evencall.features.exports.rows import Rows
from evencall.features.exports.schedule_table import ScheduleTable

# In the order of the fields of Amounts.
AMOUNT_HEADINGS = ("Calls", "Hours", "Weekend days", "Holidays", "Points")


def build_entry_rows(table: ScheduleTable, entries: Sequence[ReportEntry]) -> Rows:
    labels = label_positions(table.calendar)
    rows: Rows = [["Member", "Month", "Position", "Status", *AMOUNT_HEADINGS]]
    rows.extend(
        [
            table.member_by_id[entry.member_id].display_name,
            entry.month,
            labels[entry.position_id],
            "Final" if entry.month in table.complete_months else "Draft",
            *sum_amounts([entry]),
        ]
        for entry in entries
    )
    return rows


def build_member_rows(table: ScheduleTable, entries: Sequence[ReportEntry]) -> Rows:
    """The last row is the total."""
    rows: Rows = [["Member", *AMOUNT_HEADINGS]]
    for member_id, amounts in sum_by_key(entries, lambda entry: entry.member_id).items():
        rows.append([table.member_by_id[member_id].display_name, *amounts])
    rows.append(["Total", *sum_amounts(entries)])
    return rows
