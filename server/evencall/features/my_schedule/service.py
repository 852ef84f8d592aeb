"""A user's current and future calls in all of their groups."""

from collections.abc import Iterable, Sequence

from sqlalchemy import select

from evencall.core.contexts import MemberContext, UserContext
from evencall.core.roster.members import list_member_contexts
from evencall.core.roster.time_off import load_time_off_periods
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.reader import (
    HORIZON,
    compute_unfinished_dates,
    load_calls,
    load_slot_calendars,
)
from evencall.core.swaps.queries import list_unresolved_swaps_of_members
from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import ONE_DAY, DateRange, format_month
from evencall.domain.schedule import Schedule
from evencall.domain.slots import Slot
from evencall.features.my_schedule.changes import load_unseen_changes
from evencall.features.my_schedule.group_calls import GroupCalls
from evencall.features.my_schedule.schemas import MyCallResponse, MyScheduleResponse
from evencall.models.member import Member
from evencall.models.swap import SwapRequest


def build_my_schedule(context: UserContext) -> MyScheduleResponse:
    memberships = list_member_contexts(context)
    member_ids = [membership.actor.id for membership in memberships]
    group_ids = [membership.group.id for membership in memberships]
    dates = DateRange(compute_unfinished_dates(context.now).start, context.now.date() + HORIZON)
    sources = _load_group_calls(context, memberships, dates)
    changes = load_unseen_changes(context, member_ids)

    def merge_lists(lists: Iterable[Iterable[MyCallResponse]]) -> list[MyCallResponse]:
        items = (call for calls in lists for call in calls if call.shift.ends_at > context.now)
        return sorted(items, key=lambda call: (call.shift.starts_at, call.position_id))

    schedule = MyScheduleResponse(
        calls=merge_lists(source.generate_worked_calls() for source in sources),
        covered_calls=merge_lists(source.generate_covered_calls() for source in sources),
        lost_calls=merge_lists(
            source.generate_lost_calls(changes.known_slots) for source in sources
        ),
        last_change_id=changes.last_id,
    )
    for call in schedule.calls + schedule.covered_calls:
        call.change = changes.marks.get(Slot(call.position_id, call.date))
    _flag_overlaps(schedule.calls)
    periods = load_time_off_periods(context.session, group_ids, dates)
    _flag_absences(schedule.calls, [item for key in member_ids for item in periods[key]])
    calendars = {source.membership.group.id: source.schedule.calendar for source in sources}
    swaps = list_unresolved_swaps_of_members(context.session, group_ids, member_ids)
    open_swaps = [swap for swap in swaps if swap.is_open(calendars[swap.group_id], context.now)]
    _flag_requests(schedule.calls, open_swaps, member_ids)
    return schedule


def _load_group_calls(
    context: UserContext, memberships: Sequence[MemberContext], dates: DateRange
) -> list[GroupCalls]:
    session = context.session
    calendars = load_slot_calendars(session, [membership.group for membership in memberships])
    # The start of a running block shows that its remaining days are a continuation.
    margin = max((calendar.max_block_day_count for calendar in calendars.values()), default=0)
    dates = DateRange(dates.start - margin * ONE_DAY, dates.end)
    schedules = load_calls(session, calendars, dates, [item.actor.id for item in memberships])
    months = find_complete_months_by_group(session, list(schedules), map(format_month, dates))
    names = _load_cover_party_names(context, schedules.values())
    return [
        GroupCalls(
            item,
            schedules[item.group.id],
            months[item.group.id],
            item.group.calendar.group_holiday_labels(dates),
            names,
        )
        for item in memberships
    ]


def _load_cover_party_names(context: UserContext, schedules: Iterable[Schedule]) -> dict[str, str]:
    member_ids = {
        member_id
        for schedule in schedules
        for call in schedule.stored_calls.values()
        for cover in call.covers
        for member_id in (call.member_id, cover.member_id)
        if member_id
    }
    query = select(Member.id, Member.display_name).where(Member.id.in_(member_ids))
    return {row.id: row.display_name for row in context.session.execute(query)}


def _flag_overlaps(calls: Sequence[MyCallResponse]) -> None:
    """`calls` is in start order."""
    running_calls: list[MyCallResponse] = []
    for call in calls:
        running_calls = [
            item for item in running_calls if item.shift.ends_at > call.shift.starts_at
        ]
        for other in running_calls:
            call.has_overlap = other.has_overlap = True
        running_calls.append(call)


def _flag_absences(calls: Sequence[MyCallResponse], periods: Sequence[TimeOffPeriod]) -> None:
    absences = [period for period in periods if period.is_absence]
    for call in calls:
        call.absence_type = next((item.type for item in absences if call.date in item.dates), None)


def _flag_requests(
    calls: Sequence[MyCallResponse], swaps: Sequence[SwapRequest], member_ids: Sequence[str]
) -> None:
    swap_slots = {slot for swap in swaps if not swap.is_cover for slot in swap.slots}
    cover_slots = {
        swap.slots[0] for swap in swaps if swap.is_cover and swap.requester_member_id in member_ids
    }
    for call in calls:
        slot = Slot(call.position_id, call.date)
        call.has_swap_request, call.has_cover_request = slot in swap_slots, slot in cover_slots
