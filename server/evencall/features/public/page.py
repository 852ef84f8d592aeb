"""Renders the public page and its two error pages."""

import logging
from datetime import date
from math import ceil

from fastapi.responses import HTMLResponse

from evencall.domain.formatting import format_time
from evencall.domain.phone_numbers import build_phone_uri
from evencall.domain.time_zones import format_time_zone
from evencall.features.public.schedule import PublicSchedule, load_public_schedule
from evencall.infrastructure.database import DATABASE_UNAVAILABLE_ERRORS
from evencall.infrastructure.pages import render_message_page, render_page
from evencall.infrastructure.runtime import Runtime

REFRESH_INTERVAL_SECONDS = 60
RETRY_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


def render_public_page(runtime: Runtime, token: str) -> HTMLResponse:
    try:
        with runtime.begin_transaction(is_read_only=True) as transaction:
            schedule = load_public_schedule(transaction, token)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.error("database is unavailable for the public page: %s", error)
        return _render_unavailable_page()
    return _render_schedule_page(schedule) if schedule else _render_not_found_page()


def _render_schedule_page(schedule: PublicSchedule) -> HTMLResponse:
    group, today = schedule.group, schedule.listed_dates.start
    _, shift_end = group.calendar.compute_shift_interval(schedule.shift_date)
    local_shift_end = group.calendar.compute_local_time(shift_end)
    response = render_page(
        "public_schedule.html",
        group_name=group.name,
        date_label=f"{today:%A, %B} {today.day}",
        time_zone_label=format_time_zone(group.calendar.get_zone(today).key, today.year),
        render_time=format_time(group.calendar.compute_local_time(schedule.now)),
        hand_off_time=format_time(local_shift_end),
        is_hand_off_today=local_shift_end.date() == today,
        call_in_line=group.call_in_line,
        phone_uri=group.call_in_line and build_phone_uri(group.call_in_line),
        position_count=len(schedule.positions),
        current_calls=schedule.list_current_calls(),
        days=[(_format_date(day), schedule.list_calls(day)) for day in schedule.listed_dates],
    )
    seconds_to_hand_off = ceil((shift_end - schedule.now).total_seconds())
    response.headers["Refresh"] = str(min(REFRESH_INTERVAL_SECONDS, seconds_to_hand_off))
    return response


def _render_not_found_page() -> HTMLResponse:
    message = "This link or QR code is no longer in use. Ask the office for the current one."
    return render_message_page(404, "Schedule not found", message)


def _render_unavailable_page() -> HTMLResponse:
    message = (
        "We can’t show who is on call right now. This page tries again by itself every "
        f"{RETRY_INTERVAL_SECONDS} seconds. If it is urgent, call the office or the hospital."
    )
    response = render_message_page(503, "Schedule unavailable", message)
    response.headers["Refresh"] = response.headers["Retry-After"] = str(RETRY_INTERVAL_SECONDS)
    return response


def _format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}"
