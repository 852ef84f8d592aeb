"""Loads the calendar that a subscription link serves."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, func, select

from evencall.core.schedule.queries import (
    HAS_OTHER_POSITION,
    HORIZON,
    IS_MONTH_COMPLETE,
    group_holiday_labels,
)
from evencall.domain.dates import DateRange, format_month
from evencall.features.feeds.serialization import Calendar, CalendarEvent
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.transaction import Transaction
from evencall.models.feed import Feed
from evencall.models.group import Group
from evencall.models.history import ChangeSet
from evencall.models.member import Member
from evencall.models.position import Position
from evencall.models.schedule import Assignment

HISTORY_WINDOW = timedelta(days=90)
DRAFT_NOTE = "Draft: this month is not final yet."
DELAY_NOTE = "Calendars can take a day to update. Evencall has the current schedule."

FEED_QUERY = select(Feed.user_id, Feed.group_id).where(Feed.token_hash == bindparam("token_hash"))
MEMBERSHIPS_QUERY = (
    select(Member.id, Group)
    .join(Group, Group.id == Member.group_id)
    .where(Member.user_id == bindparam("user_id"))
)
NAMES_QUERY = select(Member.id, Member.display_name).where(Member.group_id == bindparam("group_id"))
CALLS_QUERY = (
    select(
        Assignment.group_id,
        Assignment.position_id,
        Assignment.date,
        Assignment.member_id,
        Assignment.revision,
        Member.removed_at,
        Position.name.label("position_name"),
        HAS_OTHER_POSITION.label("has_other_position"),
        IS_MONTH_COMPLETE.label("is_month_complete"),
    )
    .join(Position, Position.id == Assignment.position_id)
    .join(Member, Member.id == Assignment.member_id)
    .where(
        Assignment.member_id.in_(bindparam("member_ids")),
        Assignment.date.between(bindparam("start"), bindparam("end")),
    )
    .order_by(Assignment.date, Position.sort_order, Position.id)
)
# Only the change sets that lock or unlock a month have one.
STATUS_CHANGE_COUNTS_QUERY = (
    select(ChangeSet.group_id, ChangeSet.month, func.count())
    .where(ChangeSet.group_id.in_(bindparam("group_ids")), ChangeSet.month >= bindparam("month"))
    .group_by(ChangeSet.group_id, ChangeSet.month)
)


def load_calendar(transaction: Transaction, token: str) -> Calendar:
    session = transaction.session
    feed = session.execute(FEED_QUERY, {"token_hash": hash_token(token)}).one_or_none()
    if feed is None:
        raise NotFoundError("feed_not_found", "no feed has this token")
    memberships = session.execute(MEMBERSHIPS_QUERY, {"user_id": feed.user_id}).all()
    group_by_id = {group.id: group for _, group in memberships}

    if feed.group_id is None:
        titles = {member_id: f"On call: {group.name}" for member_id, group in memberships}
        return Calendar("My call", transaction.now, _load_events(transaction, group_by_id, titles))
    if group := group_by_id.get(feed.group_id):
        names = session.execute(NAMES_QUERY, {"group_id": group.id})
        titles = {member_id: f"{display_name} on call" for member_id, display_name in names}
        events = _load_events(transaction, {group.id: group}, titles)
        return Calendar(f"{group.name} call", transaction.now, events)
    # The user left the group. An empty calendar clears their copy, which a 404 would preserve.
    return Calendar("Evencall", transaction.now, [])


def _load_events(
    transaction: Transaction, group_by_id: dict[str, Group], title_by_member: dict[str, str]
) -> list[CalendarEvent]:
    """Return an event for each call of the members in `title_by_member` that they still hold."""
    connection, today = transaction.session.connection(), transaction.now.date()
    dates = DateRange(today - HISTORY_WINDOW, today + HORIZON)
    holiday_labels = {key: group_holiday_labels(group, dates) for key, group in group_by_id.items()}
    count_rows = connection.execute(
        STATUS_CHANGE_COUNTS_QUERY,
        {"group_ids": list(group_by_id), "month": format_month(dates.start)},
    )
    status_change_counts = {(group_id, month): count for group_id, month, count in count_rows}
    calls = connection.execute(
        CALLS_QUERY, {"member_ids": list(title_by_member), "start": dates.start, "end": dates.end}
    )
    return [
        _build_event(
            call,
            group_by_id[call.group_id],
            title_by_member[call.member_id],
            holiday_labels[call.group_id][call.date],
            status_change_counts.get((call.group_id, format_month(call.date)), 0),
        )
        for call in calls.all()
        if call.date < group_by_id[call.group_id].compute_removal_date(call.removed_at)
    ]


def _build_event(
    call: Row[*tuple[Any, ...]],
    group: Group,
    title: str,
    holiday_labels: list[str],
    status_change_count: int,
) -> CalendarEvent:
    is_draft = not call.is_month_complete
    starts_at, ends_at = group.compute_shift_interval(call.date)
    summary = f"{title} · {call.position_name}" if call.has_other_position else title
    notes = [DRAFT_NOTE, DELAY_NOTE] if is_draft else [DELAY_NOTE]
    return CalendarEvent(
        uid=f"{call.position_id}-{call.date}@evencall",
        sequence=call.revision + status_change_count + group.revision,
        starts_at=starts_at,
        ends_at=ends_at,
        # Not every calendar shows STATUS:TENTATIVE.
        summary=f"{summary} (draft)" if is_draft else summary,
        location=group.site or group.name,
        description="\n".join(holiday_labels + notes),
        is_tentative=is_draft,
    )
