"""Downloads and the call report."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from math import ceil
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from evencall.core.access import GroupCaller, ParticipateAccess
from evencall.core.contexts import MemberContext
from evencall.core.group.public_link import get_public_link
from evencall.core.large_operations import estimate_slot_count, run_operation
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.schemas import CalendarDate, Id, Month
from evencall.features.exports import operations
from evencall.features.exports.pdf.month_page import render_month_pdf
from evencall.features.exports.pdf.poster import render_poster_pdf
from evencall.features.exports.report import ReportResponse
from evencall.features.exports.schedule_table import load_schedule_table
from evencall.infrastructure.errors import InvalidInputError
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

MAX_EXPORT_YEAR_COUNT = 10
MAX_EXPORT_DAY_COUNT = MAX_EXPORT_YEAR_COUNT * 366
MEDIA_TYPE_BY_EXTENSION = {
    "csv": "text/csv",
    "pdf": "application/pdf",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
# The CPU time of a slot in a CSV file or the report, relative to MAX_INLINE_SLOT_COUNT's slots.
TEXT_SLOT_WEIGHT = 0.25

router = APIRouter(tags=["exports"])


async def parse_export_dates(
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> DateRange:
    dates = DateRange(start_date, end_date)
    if not 1 <= len(dates) <= MAX_EXPORT_DAY_COUNT:
        detail = f"day_count={len(dates)}; expected 1 to {MAX_EXPORT_DAY_COUNT}"
        raise InvalidInputError("export_range_invalid", detail, {"limit": MAX_EXPORT_YEAR_COUNT})
    return dates


ExportDates = Annotated[DateRange, Depends(parse_export_dates)]


@router.get("/groups/{group_id}/exports/schedule.pdf", response_class=Response)
def export_month_pdf(access: ParticipateAccess, month: Month) -> Response:
    with _open_export_context(access) as context:
        table = load_schedule_table(context, get_month_range(month))
    return _build_download(render_month_pdf(table), f"call-schedule-{month}", "pdf")


@router.get("/groups/{group_id}/exports/poster.pdf", response_class=Response)
def export_poster_pdf(access: ParticipateAccess) -> Response:
    with _open_export_context(access) as context:
        group, public_url = context.group, get_public_link(context).url
    return _build_download(render_poster_pdf(group, public_url), "who-is-on-call", "pdf")


@router.get("/groups/{group_id}/exports/schedule.csv", response_class=Response)
def export_csv(access: ParticipateAccess, dates: ExportDates) -> Response:
    content = _run_export(access, operations.build_schedule_csv, dates, TEXT_SLOT_WEIGHT)
    return _build_download(content, _format_file_stem("schedule", dates), "csv")


@router.get("/groups/{group_id}/exports/schedule.xlsx", response_class=Response)
def export_workbook(access: ParticipateAccess, dates: ExportDates) -> Response:
    content = _run_export(access, operations.build_schedule_workbook, dates)
    return _build_download(content, _format_file_stem("schedule", dates), "xlsx")


@router.get("/groups/{group_id}/report")
def get_report(
    access: ParticipateAccess,
    dates: ExportDates,
    member_id: Annotated[Id | None, Query(alias="memberId")] = None,
) -> ReportResponse:
    build = partial(operations.build_report, dates=dates, member_id=member_id)
    return run_operation(access, build, partial(_count_slots, dates=dates, weight=TEXT_SLOT_WEIGHT))


@router.get("/groups/{group_id}/exports/report.csv", response_class=Response)
def export_report_csv(access: ParticipateAccess, dates: ExportDates) -> Response:
    content = _run_export(access, operations.build_report_csv, dates, TEXT_SLOT_WEIGHT)
    return _build_download(content, _format_file_stem("report", dates), "csv")


@router.get("/groups/{group_id}/exports/report.xlsx", response_class=Response)
def export_report_workbook(access: ParticipateAccess, dates: ExportDates) -> Response:
    content = _run_export(access, operations.build_report_workbook, dates)
    return _build_download(content, _format_file_stem("report", dates), "xlsx")


@contextmanager
def _open_export_context(access: GroupCaller) -> Iterator[MemberContext]:
    with access.open_context() as context:
        _enforce_export_limit(access, context)
        yield context


def _run_export(
    access: GroupCaller, build: Callable[..., bytes], dates: DateRange, slot_weight: float = 1
) -> bytes:
    """`build` takes a context and `dates`."""

    def count_slots(context: MemberContext) -> int:
        _enforce_export_limit(access, context)
        return _count_slots(context, dates, slot_weight)

    return run_operation(access, partial(build, dates=dates), count_slots)


def _count_slots(context: MemberContext, dates: DateRange, weight: float) -> int:
    return ceil(weight * estimate_slot_count(context, len(dates)))


def _enforce_export_limit(access: GroupCaller, context: MemberContext) -> None:
    user_id = str(context.actor.user_id)
    enforce_rate_limit(access.caller.runtime, RateLimit.EXPORTS_PER_USER, user_id)


def _format_file_stem(kind: str, dates: DateRange) -> str:
    return f"call-{kind}-{dates.start}-to-{dates.end}"


def _build_download(content: bytes, file_stem: str, extension: str) -> Response:
    """`file_stem` goes into a header unescaped, so it must contain no text that users typed."""
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.{extension}"'}
    return Response(content, headers=headers, media_type=MEDIA_TYPE_BY_EXTENSION[extension])
