"""Builds what the caller may see of time off entries."""

from collections.abc import Sequence
from datetime import date

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.roster.availability_access import can_edit_availability, is_editor
from evencall.core.roster.request_rounds import list_rounds
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.schedule import Schedule
from evencall.features.time_off.copies import load_copies
from evencall.features.time_off.schemas import MAX_DAY_COUNT, TimeOffResponse
from evencall.models.request_round import RequestRound
from evencall.models.time_off import ApprovalStatus, TimeOff


def build_time_off_responses(
    context: MemberContext, entries: Sequence[TimeOff]
) -> list[TimeOffResponse]:
    dates_by_entry = {entry.id: _list_blocked_dates(context, entry) for entry in entries}
    schedule = load_schedule(context, {day for dates in dates_by_entry.values() for day in dates})
    copies_by_link = load_copies(context, entries)
    rounds = list_rounds(context)

    def build_response(entry: TimeOff) -> TimeOffResponse:
        period, dates = entry.period, dates_by_entry[entry.id]
        can_edit = can_edit_availability(context, entry.member_id)
        group_ids = sorted({item.group_id for item in copies_by_link[entry.link_id]})
        return TimeOffResponse(
            id=entry.id,
            member_id=entry.member_id,
            status=entry.status,
            start_date=entry.start_date,
            end_date=entry.end_date,
            type=entry.type,
            position_ids=entry.position_ids,
            days=list(period.days),
            weeks_of_month=entry.weeks_of_month,
            note=(entry.note or "") if can_edit else None,
            group_ids=group_ids if entry.member_id == context.actor.id else None,
            assigned_dates=_list_assigned_dates(schedule, entry, dates),
            is_late=_is_entry_late(context, entry, rounds),
            can_edit=can_edit,
            can_decide=is_editor(context) and not period.is_wish,
        )

    return list(map(build_response, entries))


def _is_entry_late(context: GroupContext, entry: TimeOff, rounds: Sequence[RequestRound]) -> bool:
    request_date = context.group.calendar.compute_shift_date(entry.extended_at or entry.created_at)
    return any(
        request_date > item.deadline and entry.period.list_dates(item.dates) for item in rounds
    )


def _list_blocked_dates(context: GroupContext, entry: TimeOff) -> list[date]:
    """A repeating entry can be unbounded, so only its next MAX_DAY_COUNT days are listed."""
    period, start = entry.period, entry.start_date
    if period.is_wish or entry.status is ApprovalStatus.DECLINED:
        return []
    if period.is_repeating:
        start = max(start, context.current_shift_date)
    return period.list_dates(DateRange(start, start + (MAX_DAY_COUNT - 1) * ONE_DAY))


def _list_assigned_dates(schedule: Schedule, entry: TimeOff, dates: Sequence[date]) -> list[date]:
    period = entry.period
    slots = (call.slot for call, _ in schedule.list_member_segments(entry.member_id))
    call_dates = {slot.date for slot in slots if period.includes_slot(slot)}
    return [day for day in dates if day in call_dates]
