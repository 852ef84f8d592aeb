"""A user's current and future calls in all of their groups."""

from collections.abc import Iterator, Sequence

from evencall.core.contexts import UserContext
from evencall.core.roster.members import list_member_contexts
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.reader import HORIZON, compute_unfinished_dates, load_schedules
from evencall.core.schedule.shift_schema import build_shift_response
from evencall.core.swaps.queries import list_slots_with_open_requests
from evencall.domain.dates import DateRange, format_month
from evencall.features.schedules.schemas import MyCallResponse, MyScheduleResponse


def build_my_schedule(context: UserContext) -> MyScheduleResponse:
    calls = [call for call in _generate_calls(context) if call.shift.ends_at > context.now]
    calls.sort(key=lambda call: call.shift.starts_at)
    _flag_overlaps(calls)
    return MyScheduleResponse(calls=calls)


def _generate_calls(context: UserContext) -> Iterator[MyCallResponse]:
    """Yield one item for each segment that the user works."""
    session, memberships = context.session, list_member_contexts(context)
    dates = DateRange(compute_unfinished_dates(context.now).start, context.now.date() + HORIZON)
    groups = [membership.group for membership in memberships]
    member_ids = [membership.actor.id for membership in memberships]
    schedules = load_schedules(session, groups, dates, member_ids)
    complete_months = find_complete_months_by_group(
        session, list(schedules), map(format_month, dates)
    )
    requested_slots = list_slots_with_open_requests(session, member_ids, context.now)
    for membership in memberships:
        group, schedule = membership.group, schedules[membership.group.id]
        holiday_labels = group.calendar.group_holiday_labels(dates)
        for call, segment in schedule.list_member_segments(membership.actor.id):
            position_id, day = call.slot
            zone = group.calendar.get_zone(day)
            yield MyCallResponse(
                group_id=group.id,
                group_name=group.name,
                site=group.site,
                time_zone=zone.key,
                is_covering=membership.actor.is_covering,
                position_id=position_id,
                position_name=schedule.calendar.find_position_label(call.slot),
                date=day,
                shift=build_shift_response(segment.starts_at, segment.ends_at, zone),
                holiday_labels=holiday_labels[day],
                is_draft=format_month(day) not in complete_months[group.id],
                has_overlap=False,
                has_swap_request=call.slot in requested_slots,
            )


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
