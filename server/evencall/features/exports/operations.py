"""Builds the exports that can span years. Each function can run in a child process."""

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.tallies.table import build_tallies_tables
from evencall.domain.dates import DateRange, compute_tally_year
from evencall.features.exports.csv_file import render_csv
from evencall.features.exports.report import (
    ReportResponse,
    build_report_response,
    list_report_entries,
)
from evencall.features.exports.report_rows import build_entry_rows
from evencall.features.exports.rows import build_schedule_rows
from evencall.features.exports.schedule_table import load_schedule_table
from evencall.features.exports.workbook import render_report_workbook, render_schedule_workbook


def build_schedule_csv(context: GroupContext, dates: DateRange) -> bytes:
    return render_csv(build_schedule_rows(load_schedule_table(context, dates)))


def build_schedule_workbook(context: MemberContext, dates: DateRange) -> bytes:
    start_month = context.group.tally_start_month
    years = range(
        compute_tally_year(dates.start, start_month), compute_tally_year(dates.end, start_month) + 1
    )
    table = load_schedule_table(context, dates)
    return render_schedule_workbook(table, build_tallies_tables(context, years))


def build_report(context: GroupContext, dates: DateRange, member_id: str | None) -> ReportResponse:
    return build_report_response(load_schedule_table(context, dates, member_id), member_id)


def build_report_csv(context: GroupContext, dates: DateRange) -> bytes:
    table = load_schedule_table(context, dates)
    return render_csv(build_entry_rows(table, list_report_entries(table)))


def build_report_workbook(context: GroupContext, dates: DateRange) -> bytes:
    return render_report_workbook(load_schedule_table(context, dates))
