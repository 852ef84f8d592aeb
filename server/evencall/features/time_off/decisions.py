"""Approves and declines requests, and finds the dates that an approval would understaff."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.schedule.reader import HORIZON
from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.dates import DateRange
from evencall.domain.notices import NoticeKind
from evencall.domain.staffing import find_understaffed_dates
from evencall.features.time_off.notices import notify_members
from evencall.features.time_off.queries import get_entries
from evencall.features.time_off.schemas import SeenRequestInput
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.time_off import ApprovalStatus, TimeOff

NOTICE_KIND_BY_DECISION = {
    ApprovalStatus.APPROVED: NoticeKind.TIME_OFF_APPROVED,
    ApprovalStatus.DECLINED: NoticeKind.TIME_OFF_DECLINED,
}


def decide_requests(
    context: MemberContext, seen_by_id: Mapping[str, SeenRequestInput], status: ApprovalStatus
) -> None:
    """Decide all or none. Repeating a decision changes nothing and sends no second notice."""
    entries = get_entries(context, seen_by_id).values()
    for entry in entries:
        _require_decidable(entry, seen_by_id[entry.id])
    changed_entries = [entry for entry in entries if entry.status is not status]
    for entry in changed_entries:
        entry.status = status
    notify_members(context, NOTICE_KIND_BY_DECISION[status], changed_entries)
    if changed_entries:
        context.publish_change(EventType.SCHEDULE_CHANGED)


def _require_decidable(entry: TimeOff, seen: SeenRequestInput) -> None:
    for name in sorted(seen.model_fields_set & set(SeenRequestInput.model_fields)):
        value, expected = getattr(entry, name), getattr(seen, name)
        if value != expected:
            detail = f"time_off_id={entry.id} has {name}={value}; expected {expected}"
            raise ConflictError("time_off_changed", detail)
    if entry.period.is_wish:
        detail = f"time_off_id={entry.id} has type={entry.type}, which needs no approval"
        raise ConflictError("time_off_changed", detail)


def list_shortage_dates(context: MemberContext, time_off_ids: Collection[str]) -> list[date]:
    """Return the entries' coming dates that are understaffed if exactly these are also approved."""
    entries = get_entries(context, time_off_ids).values()
    horizon = DateRange(context.current_shift_date, context.current_shift_date + HORIZON)
    requested_dates = {day for entry in entries for day in entry.period.list_dates(horizon)}
    if not requested_dates:
        return []
    dates = DateRange(min(requested_dates), max(requested_dates))
    snapshot = load_snapshot(context, dates, includes_limits=False)
    availabilities = {
        member_id: replace(
            availability,
            time_off=[period for period in availability.time_off if not period.is_pending]
            + [entry.period for entry in entries if entry.member_id == member_id],
        )
        for member_id, availability in snapshot.availability_by_member.items()
    }
    snapshot = replace(snapshot, availability_by_member=availabilities)
    return sorted(find_understaffed_dates(snapshot, dates) & requested_dates)
