"""Loads the calendar that a subscription link serves."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select

from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.reader import HORIZON, load_schedules
from evencall.domain.dates import DateRange, format_month
from evencall.features.feeds.serialization import Calendar, CalendarEvent
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.transaction import Transaction
from evencall.models.feed import Feed
from evencall.models.group import Group
from evencall.models.history import ChangeSet
from evencall.models.member import Member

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
    session, today, groups = transaction.session, transaction.now.date(), list(group_by_id.values())
    dates = DateRange(today - HISTORY_WINDOW, today + HORIZON)
    schedules = load_schedules(session, groups, dates, title_by_member)
    complete_months = find_complete_months_by_group(
        session, list(group_by_id), map(format_month, dates)
    )
    count_rows = session.execute(
        STATUS_CHANGE_COUNTS_QUERY,
        {"group_ids": list(group_by_id), "month": format_month(dates.start)},
    )
    status_change_counts = {(group_id, month): count for group_id, month, count in count_rows}
    events = []
    for group in groups:
        schedule, holiday_labels = schedules[group.id], group.calendar.group_holiday_labels(dates)
        for call in schedule.list_staffed_calls():
            position_id, day = call.slot
            is_draft = format_month(day) not in complete_months[group.id]
            notes = [DRAFT_NOTE, DELAY_NOTE] if is_draft else [DELAY_NOTE]
            status_change_count = status_change_counts.get((group.id, format_month(day)), 0)
            position_label = schedule.calendar.find_position_label(call.slot)
            for index, segment in enumerate(call.segments):
                if segment.member_id not in title_by_member:
                    continue
                summary = " · ".join(
                    filter(None, (title_by_member[segment.member_id], position_label))
                )
                event = CalendarEvent(
                    uid=f"{position_id}-{day}{f'-{index}' if index else ''}@evencall",
                    sequence=call.revision + status_change_count + group.revision,
                    starts_at=segment.starts_at,
                    ends_at=segment.ends_at,
                    # Not every calendar shows STATUS:TENTATIVE.
                    summary=f"{summary} (draft)" if is_draft else summary,
                    location=group.site or group.name,
                    description="\n".join(holiday_labels[day] + notes),
                    is_tentative=is_draft,
                )
                events.append(event)
    return sorted(events, key=lambda event: event.starts_at)
