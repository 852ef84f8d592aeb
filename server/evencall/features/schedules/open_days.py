"""The list of every upcoming open day."""

from datetime import datetime

from evencall.core.contexts import GroupContext
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import HORIZON, load_sparse_schedule
from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.open_days import (
    ALERT_PERIOD,
    compute_imminent_dates,
    list_imminent_open_calls,
)
from evencall.features.schedules.month_view import build_assignment_response
from evencall.features.schedules.schemas import OpenCallResponse, OpenDaysResponse
from evencall.models.schedule import MonthStatus

MAX_LISTED_CALL_COUNT = 200


def compute_loaded_dates(now: datetime, last_instant: datetime) -> DateRange:
    """Return whole months, from ALERT_PERIOD before `now` to `last_instant` in any time zone."""
    dates = DateRange((now - ALERT_PERIOD).date(), last_instant.date()).add_margin(1)
    return DateRange(dates.start.replace(day=1), get_month_range(format_month(dates.end)).end)


def build_open_days_response(context: GroupContext) -> OpenDaysResponse:
    now = context.now
    dates = compute_loaded_dates(now, now + HORIZON)
    sparse_schedule = load_sparse_schedule(context, dates, compute_imminent_dates(now))
    schedule, all_months = sparse_schedule.schedule, set(map(format_month, dates))
    complete_months = find_complete_months(context, all_months)
    months = complete_months | sparse_schedule.find_scheduled_months(all_months)
    calls = sparse_schedule.list_open_calls(months, now)
    imminent_calls = list_imminent_open_calls(schedule, months, now)
    imminent_months = {format_month(call.slot.date) for call in imminent_calls}
    return OpenDaysResponse(
        day_count=len({call.slot.date for call in calls}),
        call_count=len(calls),
        first_calls=[
            OpenCallResponse(
                date=call.slot.date,
                month_status=(
                    MonthStatus.COMPLETE
                    if format_month(call.slot.date) in complete_months
                    else MonthStatus.DRAFT
                ),
                assignment=build_assignment_response(schedule.calendar.group, call, []),
            )
            for call in calls[:MAX_LISTED_CALL_COUNT]
        ],
        unfilled_month=min(imminent_months - months, default=None),
    )
