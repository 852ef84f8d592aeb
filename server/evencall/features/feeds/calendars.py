"""Loads the calendar that a subscription link serves."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import bindparam, func, select

from evencall.core.roster.display_names import load_display_names
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.reader import HORIZON, load_schedules
from evencall.domain.dates import DateRange, format_month
from evencall.domain.segment_labels import list_named_member_ids
from evencall.features.feeds.events import EventSource
from evencall.features.feeds.serialization import Calendar, CalendarEvent
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.transaction import Transaction
from evencall.models.feed import Feed
from evencall.models.group import Group
from evencall.models.history import ChangeSet
from evencall.models.member import Member
from evencall.models.user import User

HISTORY_WINDOW = timedelta(days=90)

FEED_QUERY = select(Feed, User).join(User).where(Feed.token_hash == bindparam("token_hash"))
MEMBERSHIPS_QUERY = (
    select(Group, Member.id)
    .join(Member, Member.group_id == Group.id)
    .where(Member.user_id == bindparam("user_id"))
    .order_by(Group.created_at, Group.id)
)
# Only the change sets that lock or unlock a month have one.
STATUS_CHANGE_COUNTS_QUERY = (
    select(ChangeSet.group_id, ChangeSet.month, func.count())
    .where(ChangeSet.group_id.in_(bindparam("group_ids")), ChangeSet.month >= bindparam("month"))
    .group_by(ChangeSet.group_id, ChangeSet.month)
)


def load_calendar(transaction: Transaction, token: str) -> Calendar:
    session = transaction.session
    row = session.execute(FEED_QUERY, {"token_hash": hash_token(token)}).first()
    if row is None:
        raise NotFoundError("feed_not_found", "no feed has this token")
    feed, user = row
    # An empty calendar clears a subscriber's copy, which a 404 would preserve.
    empty_calendar = Calendar("Evencall", transaction.now, [])
    if user.disabled_at or not transaction.settings.allows_tenant(user.tenant_id):
        return empty_calendar
    memberships = dict(session.execute(MEMBERSHIPS_QUERY, {"user_id": user.id}).all())

    if feed.group_id is None:
        return Calendar("My call", transaction.now, _load_events(transaction, feed, memberships))
    if group := next((item for item in memberships if item.id == feed.group_id), None):
        events = _load_events(transaction, feed, {group: None})
        return Calendar(f"{group.name} call", transaction.now, events)
    return empty_calendar


def _load_events(
    transaction: Transaction, feed: Feed, member_id_by_group: Mapping[Group, str | None]
) -> list[CalendarEvent]:
    """A member id of None selects every member of the group."""
    session, today, groups = transaction.session, transaction.now.date(), list(member_id_by_group)
    dates = DateRange(today - HISTORY_WINDOW, today + HORIZON)
    group_ids = [group.id for group in groups]
    own_ids = None if feed.group_id else list(filter(None, member_id_by_group.values()))
    schedules = load_schedules(session, groups, dates, own_ids)
    calls = [call for item in schedules.values() for call in item.staffed_calls.values()]
    names = load_display_names(session, list_named_member_ids(calls))
    complete_months = find_complete_months_by_group(session, group_ids, map(format_month, dates))
    status_change_counts: defaultdict[str, dict[str | None, int]] = defaultdict(dict)
    parameters = {"group_ids": group_ids, "month": format_month(dates.start)}
    for group_id, month, count in session.execute(STATUS_CHANGE_COUNTS_QUERY, parameters):
        status_change_counts[group_id][month] = count
    sources = (
        EventSource(
            feed=feed,
            group=group,
            schedule=schedules[group.id],
            member_id=member_id,
            name_by_member=names,
            holiday_labels=group.calendar.group_holiday_labels(dates),
            complete_months=complete_months[group.id],
            status_change_counts=status_change_counts[group.id],
        )
        for group, member_id in member_id_by_group.items()
    )
    events = (event for source in sources for event in source.generate_events())
    return sorted(events, key=lambda event: event.start)
