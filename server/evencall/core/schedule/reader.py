"""The one reader of who is on call."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, ColumnElement, Date, any_, bindparam, exists, func, select
from sqlalchemy.orm import Session, aliased

from evencall.core.contexts import GroupContext
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.open_days import SparseSchedule
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.segments import CoverPeriod
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.domain.slots import Slot
from evencall.models.cover import Cover
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position, build_position_definition
from evencall.models.schedule import Assignment

# How far ahead My schedule and the feeds read.
HORIZON = timedelta(days=730)

Holder, CoveringMember, MemberCover = aliased(Member), aliased(Member), aliased(Cover)

# Built once: constructing a statement costs more CPU time than executing it.
POSITIONS_QUERY = (
    select(Position.__table__)
    .where(Position.group_id.in_(bindparam("group_ids")))
    .order_by(Position.sort_order, Position.id)
)
# One row for each cover of a slot, or one for a slot without a cover.
CALLS_QUERY = (
    select(
        Assignment.position_id,
        Assignment.date,
        Assignment.member_id,
        Assignment.revision,
        Holder.removed_at,
        Cover.id.label("cover_id"),
        Cover.member_id.label("cover_member_id"),
        Cover.starts_at,
        Cover.ends_at,
        CoveringMember.removed_at.label("cover_member_removed_at"),
    )
    .select_from(Assignment)
    .outerjoin(Holder, Holder.id == Assignment.member_id)
    .outerjoin(
        Cover, (Cover.position_id == Assignment.position_id) & (Cover.date == Assignment.date)
    )
    .outerjoin(CoveringMember, CoveringMember.id == Cover.member_id)
    .where(Assignment.group_id.in_(bindparam("group_ids")))
    .order_by(Assignment.date, Assignment.position_id, Cover.id)
)
RANGE_QUERY = CALLS_QUERY.where(Assignment.date.between(bindparam("start"), bindparam("end")))
DATES_QUERY = CALLS_QUERY.where(Assignment.date == any_(bindparam("dates", type_=ARRAY(Date))))
MEMBERS_RANGE_QUERY = RANGE_QUERY.where(
    Assignment.group_id.in_(bindparam("unfiltered_group_ids"))
    | Assignment.member_id.in_(bindparam("member_ids"))
    | exists().where(
        MemberCover.position_id == Assignment.position_id,
        MemberCover.date == Assignment.date,
        MemberCover.member_id.in_(bindparam("member_ids")),
    )
)
IS_FILLED = (
    Assignment.member_id.is_not(None)
    & Holder.removed_at.is_(None)
    & CoveringMember.removed_at.is_(None)
)
# One row for each slot that names a holder or a cover.
NAMED_SLOTS = (
    RANGE_QUERY.with_only_columns(
        Assignment.position_id, Assignment.date, func.bool_and(IS_FILLED).label("is_filled")
    )
    .where(Assignment.member_id.is_not(None) | Cover.id.is_not(None))
    .group_by(Assignment.position_id, Assignment.date)
    .order_by(None)
    .subquery()
)
NAMED_DATES_QUERY = select(
    NAMED_SLOTS.c.position_id, NAMED_SLOTS.c.is_filled, func.array_agg(NAMED_SLOTS.c.date)
).group_by(NAMED_SLOTS.c.position_id, NAMED_SLOTS.c.is_filled)


def load_schedule(
    context: GroupContext,
    dates: DateRange | Collection[date],
    member_ids: Collection[str] | None = None,
) -> Schedule:
    return load_schedules(context.session, [context.group], dates, member_ids)[context.group.id]


def load_schedules(
    session: Session,
    groups: Sequence[Group],
    dates: DateRange | Collection[date],
    member_ids: Collection[str] | None = None,
) -> dict[str, Schedule]:
    """Return the schedules by group id, using two SQL statements.

    With `member_ids`, only the slots that those members hold or cover are loaded.
    """
    return load_calls(session, load_slot_calendars(session, groups), dates, member_ids)


def load_sparse_schedule(
    context: GroupContext, dates: DateRange, required_dates: DateRange
) -> SparseSchedule:
    """Load the calls of `required_dates`, and those of `dates` that can have open hours."""
    filled_dates: dict[str, set[date]] = defaultdict(set)
    loaded_dates = set(required_dates)
    parameters = {"group_ids": [context.group.id], "start": dates.start, "end": dates.end}
    for position_id, is_filled, days in context.session.execute(NAMED_DATES_QUERY, parameters):
        (filled_dates[position_id] if is_filled else loaded_dates).update(days)
    return SparseSchedule(load_schedule(context, loaded_dates), filled_dates)


def load_slot_calendar(context: GroupContext) -> SlotCalendar:
    return load_slot_calendars(context.session, [context.group])[context.group.id]


def load_slot_calendars(session: Session, groups: Sequence[Group]) -> dict[str, SlotCalendar]:
    positions_by_group: dict[str, dict[str, PositionDefinition]] = defaultdict(dict)
    session.flush()
    parameters = {"group_ids": [group.id for group in groups]}
    for row in session.connection().execute(POSITIONS_QUERY, parameters).all():
        positions_by_group[row.group_id][row.id] = build_position_definition(row)
    return {
        group.id: SlotCalendar(group.calendar, positions_by_group[group.id]) for group in groups
    }


def load_calls(
    session: Session,
    calendars: Mapping[str, SlotCalendar],
    dates: DateRange | Collection[date],
    member_ids: Collection[str] | None = None,
    unfiltered_group_ids: Collection[str] = (),
) -> dict[str, Schedule]:
    """Return the schedule of each of `calendars`, which are keyed by group id.

    `member_ids` does not limit the slots of `unfiltered_group_ids`.
    """
    parameters: dict[str, object] = {"group_ids": list(calendars)}
    if not isinstance(dates, DateRange):
        assert member_ids is None, "member_ids requires dates to be a DateRange"
        query, parameters["dates"] = DATES_QUERY, list(dates)
    else:
        query = RANGE_QUERY if member_ids is None else MEMBERS_RANGE_QUERY
        parameters |= {"start": dates.start, "end": dates.end, "member_ids": list(member_ids or ())}
        parameters["unfiltered_group_ids"] = list(unfiltered_group_ids)

    stored_calls: dict[str, dict[Slot, StoredCall]] = {group_id: {} for group_id in calendars}
    calls_by_position = {
        position_id: stored_calls[group_id]
        for group_id, calendar in calendars.items()
        for position_id in calendar.positions
    }
    removal_times: dict[str, datetime] = {}
    session.flush()
    for row in session.connection().execute(query, parameters).all():
        position_id, day, member_id, revision, removed_at, cover_id = row[:6]
        calls, slot = calls_by_position[position_id], Slot(position_id, day)
        call = calls.setdefault(slot, StoredCall(member_id, (), revision))
        if member_id and removed_at:
            removal_times[member_id] = removed_at
        if cover_id:
            cover = CoverPeriod(row.cover_member_id, row.starts_at, row.ends_at, cover_id)
            calls[slot] = call._replace(covers=(*call.covers, cover))
            if row.cover_member_removed_at:
                removal_times[cover.member_id] = row.cover_member_removed_at
    return {key: Schedule(calendars[key], stored_calls[key], removal_times) for key in calendars}


def compute_unfinished_dates(now: datetime) -> DateRange:
    """Return the dates of every shift, in any time zone, that may end after `now`."""
    return DateRange(now.date() - 2 * ONE_DAY, date.max)


def load_assigned_ranges(context: GroupContext) -> dict[str, DateRange]:
    """Return the first to the last assigned date of each position that has any."""

    def select_date(aggregate: ColumnElement[date]) -> ColumnElement[date]:
        is_assigned = (Assignment.position_id == Position.id) & Assignment.member_id.is_not(None)
        return select(aggregate).where(is_assigned).scalar_subquery()

    first_date, last_date = func.min(Assignment.date), func.max(Assignment.date)
    rows = context.session.execute(
        select(Position.id, select_date(first_date), select_date(last_date)).where(
            Position.group_id == context.group.id
        )
    )
    return {position_id: DateRange(start, end) for position_id, start, end in rows if start}


def load_call_spans(
    context: GroupContext, position_ids: Collection[str]
) -> dict[tuple[str, str], DateRange]:
    """Return each member's first to last assigned date, by (position_id, member_id)."""
    key_columns = (Assignment.position_id, Assignment.member_id)
    rows = context.session.execute(
        select(*key_columns, func.min(Assignment.date), func.max(Assignment.date))
        .where(Assignment.position_id.in_(position_ids))
        .group_by(*key_columns)
    )
    return {
        (position_id, member_id): DateRange(start, end)
        for position_id, member_id, start, end in rows
        if member_id
    }
