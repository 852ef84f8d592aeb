"""What a merge of two entries would do."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from evencall.core.contexts import MemberContext
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.suspended_time_off import list_restorable_time_off
from evencall.core.roster.time_off import load_time_off_periods
from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.dates import DateRange
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.segments import Segment
from evencall.infrastructure.errors import ConflictError, NotFoundError
from evencall.models.member import Member
from evencall.models.time_off import ApprovalStatus, TimeOff
from evencall.workflows.merge_restoration import plan_restoration

ALL_DATES = DateRange(date.min, date.max)


class ClashKind(StrEnum):
    # Both entries are on call at the same time, or a restored call overlaps one in another group.
    OVERLAP = "overlap"
    # One entry has a call during the other's time off.
    TIME_OFF = "time_off"


@dataclass(frozen=True, order=True)
class Clash:
    date: date
    kind: ClashKind


@dataclass(frozen=True)
class MergePlan:
    kept: Member
    merged: Member
    moved_call_count: int
    clashes: list[Clash]
    # The calls that the removal of `merged` opened, and that return.
    restored: Schedule
    # The entries that the removal of `merged` suspended, and that return.
    restored_time_off: list[TimeOff]

    @property
    def restored_dates(self) -> list[date]:
        return sorted({slot.date for slot in self.restored.stored_calls})

    @property
    def display_name(self) -> str:
        """An account that joined as `Felix Tran (2)` gets the name that its duplicate held."""
        numbered_pattern = re.escape(self.merged.display_name) + r" \(\d+\)"
        is_numbered = re.fullmatch(numbered_pattern, self.kept.display_name, re.IGNORECASE)
        return (
            self.merged if is_numbered and not self.merged.removed_at else self.kept
        ).display_name

    @property
    def erases_personal_data(self) -> bool:
        """What one account wrote in private, or under its name, never passes to another."""
        user_ids = {self.kept.data_owner_user_id, self.merged.data_owner_user_id}
        return len(user_ids - {None}) > 1

    @property
    def holds_personal_data(self) -> bool:
        """Whether the data stays until an invite is accepted, and then only for its own account."""
        has_data = bool(self.merged.data_owner_user_id) and not self.erases_personal_data
        return has_data and not self.kept.user_id


def plan_merge(context: MemberContext, kept_id: str, merged_id: str) -> MergePlan:
    """The merged entry is one without access: added by name, or removed."""
    kept = authorize_action(context, kept_id, MemberAction.MERGE)
    merged = context.session.get(Member, merged_id)
    if merged is None or merged.group_id != context.group.id or merged is kept:
        raise NotFoundError("member_not_found", f"group has no other member_id={merged_id}")
    if merged.user_id:
        raise ConflictError("merged_member_has_account", f"member_id={merged_id} has access")

    schedule = load_schedule(context, ALL_DATES, [kept_id, merged_id])
    kept_segments, merged_segments = map(schedule.list_member_segments, (kept_id, merged_id))
    moved_call_count = len({call.slot for call, _ in merged_segments})
    restored = plan_restoration(context, merged_id)
    restored_segments = restored.list_member_segments(merged_id)
    merged_segments = merged_segments + restored_segments
    clashes = _find_overlaps(kept_segments + merged_segments)
    clashes |= _find_external_overlaps(context, kept_id, restored_segments)
    time_off = load_time_off_periods(context.session, [context.group.id], ALL_DATES)
    restored_time_off = list_restorable_time_off(context, merged_id, kept_id)
    time_off[merged_id] += (
        entry.period for entry in restored_time_off if entry.status is not ApprovalStatus.DECLINED
    )
    for segments, other_id in ((kept_segments, merged_id), (merged_segments, kept_id)):
        clashes.update(
            Clash(call.slot.date, ClashKind.TIME_OFF)
            for call, _ in segments
            for period in time_off[other_id]
            if not period.is_wish and period.includes_slot(call.slot)
        )
    return MergePlan(kept, merged, moved_call_count, sorted(clashes), restored, restored_time_off)


def _find_external_overlaps(
    context: MemberContext, member_id: str, segments: list[tuple[ResolvedCall, Segment]]
) -> set[Clash]:
    days = [call.slot.date for call, _ in segments]
    if not days:
        return set()
    dates = DateRange(min(days), max(days))
    availabilities = load_snapshot(context, dates, includes_limits=False).availability_by_member
    return {
        Clash(call.slot.date, ClashKind.OVERLAP)
        for duty in availabilities[member_id].external_duties
        for call, segment in segments
        if duty.starts_at < segment.ends_at and segment.starts_at < duty.ends_at
    }


def _find_overlaps(segments: list[tuple[ResolvedCall, Segment]]) -> set[Clash]:
    clashes = set()
    end_by_member: dict[str | None, datetime] = {}
    for call, segment in sorted(segments, key=lambda item: item[1].starts_at):
        other_ends = (end for key, end in end_by_member.items() if key != segment.member_id)
        if any(end > segment.starts_at for end in other_ends):
            clashes.add(Clash(call.slot.date, ClashKind.OVERLAP))
        latest_end = end_by_member.get(segment.member_id, segment.ends_at)
        end_by_member[segment.member_id] = max(latest_end, segment.ends_at)
    return clashes
