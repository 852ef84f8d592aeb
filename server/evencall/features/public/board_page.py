"""Renders a board: the "On call now" part of several groups' public pages."""

from collections.abc import Sequence

from fastapi.responses import HTMLResponse
from sqlalchemy import bindparam, select

from evencall.core.roster.display_names import load_display_names
from evencall.domain.formatting import format_time
from evencall.features.public.board_layout import compute_board_layout
from evencall.features.public.live_pages import set_refresh_header
from evencall.features.public.on_call_card import build_on_call_card
from evencall.features.public.schedule import (
    UPCOMING_DAY_COUNT,
    PublicSchedule,
    load_public_calendars,
    load_public_schedules,
)
from evencall.infrastructure.pages import render_page
from evencall.infrastructure.transaction import Transaction
from evencall.models.board import Board, BoardEntry
from evencall.models.group import Group

# Enough to find the next member of most groups that take call by the day.
NEAR_DAY_COUNT = 2

# One row for each entry, or one for a board without entries.
BOARD_QUERY = (
    select(Board.name, BoardEntry.id, Group)
    .outerjoin(BoardEntry, BoardEntry.board_id == Board.id)
    .outerjoin(Group, Group.public_token_hash == BoardEntry.public_token_hash)
    .where(Board.token_hash == bindparam("token_hash"))
)


def render_board_page(transaction: Transaction, token_hash: str) -> HTMLResponse | None:
    rows = transaction.session.execute(BOARD_QUERY, {"token_hash": token_hash}).all()
    if not rows:
        return None
    groups = [group for _, _, group in rows if group]
    groups.sort(key=lambda group: (group.name.casefold(), group.site.casefold(), group.id))
    schedules = _load_schedules(transaction, groups)
    turns = (turn for schedule in schedules for turn in schedule.on_call.list_turns())
    member_ids = (key for turn in turns for key in (turn.member_id, turn.covered_member_id))
    names = load_display_names(transaction.session, member_ids)
    cards = [build_on_call_card(schedule, names) for schedule in schedules]
    local_time = groups[0].calendar.compute_local_time(transaction.now) if groups else None
    unavailable_count = len(rows) - len(groups) if rows[0].id else 0
    response = render_page(
        "public_board.html",
        board_name=rows[0].name,
        cards=cards,
        unavailable_count=unavailable_count,
        layout=compute_board_layout(rows[0].name, cards, unavailable_count > 0),
        date_label=local_time and f"{local_time:%A, %B} {local_time.day}",
        render_time=local_time and format_time(local_time),
    )
    set_refresh_header(response, schedules)
    return response


def _load_schedules(transaction: Transaction, groups: Sequence[Group]) -> list[PublicSchedule]:
    """Load UPCOMING_DAY_COUNT days only for the groups that need more than NEAR_DAY_COUNT."""
    session, calendars = transaction.session, load_public_calendars(transaction, groups)
    schedules = load_public_schedules(session, calendars, NEAR_DAY_COUNT)
    incomplete = [item.calendar for item in schedules if not item.on_call.is_complete]
    schedules += load_public_schedules(session, incomplete, UPCOMING_DAY_COUNT)
    return list({item.calendar.group.id: item for item in schedules}.values())
