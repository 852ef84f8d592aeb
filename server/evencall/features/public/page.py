"""Renders a group's public page."""

from fastapi.responses import HTMLResponse
from sqlalchemy import bindparam, select

from evencall.core.roster.display_names import load_display_names
from evencall.domain.formatting import format_time
from evencall.domain.segment_labels import list_named_member_ids
from evencall.features.public.day_list import build_day_list
from evencall.features.public.live_pages import set_refresh_header
from evencall.features.public.on_call_card import build_on_call_card
from evencall.features.public.page_layout import PageLayout
from evencall.features.public.schedule import (
    UPCOMING_DAY_COUNT,
    load_public_calendars,
    load_public_schedules,
)
from evencall.infrastructure.pages import render_page
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group

GROUP_QUERY = select(Group).where(Group.public_token_hash == bindparam("token_hash"))


def render_public_page(transaction: Transaction, token_hash: str) -> HTMLResponse | None:
    session = transaction.session
    group = session.scalar(GROUP_QUERY, {"token_hash": token_hash})
    if group is None:
        return None
    (calendar,) = load_public_calendars(transaction, [group])
    (schedule,) = load_public_schedules(session, [calendar], UPCOMING_DAY_COUNT)
    names = load_display_names(session, list_named_member_ids(schedule.calls))
    card, days = build_on_call_card(schedule, names), build_day_list(schedule, names)
    position_count = len(calendar.position_ids)
    response = render_page(
        "public_schedule.html",
        card=card,
        days=days,
        position_count=position_count,
        layout=PageLayout(card, [lines for _, lines in days], position_count),
        date_label=f"{calendar.today:%A, %B} {calendar.today.day}",
        render_time=format_time(group.calendar.compute_local_time(transaction.now)),
    )
    set_refresh_header(response, [schedule])
    return response
