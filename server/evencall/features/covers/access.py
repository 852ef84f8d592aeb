"""Who may change a call's covers directly. Responses and writes use the same rules."""

from dataclasses import dataclass

from evencall.core.contexts import MemberContext
from evencall.core.schedule.months import find_complete_months
from evencall.domain.covers import (
    Interval,
    get_shift_interval,
    is_shift_urgent,
    list_member_intervals,
    truncate_to_minute,
)
from evencall.domain.dates import format_month
from evencall.domain.permissions import Permission
from evencall.domain.schedule import ResolvedCall
from evencall.domain.segments import CoverPeriod
from evencall.features.covers.schemas import CoverAction


@dataclass(frozen=True)
class CoverAccess:
    context: MemberContext
    call: ResolvedCall
    # The month is complete, and the shift is neither running nor about to start.
    is_locked: bool

    @property
    def is_editor(self) -> bool:
        return self.context.has_permission(Permission.EDIT_SCHEDULE)

    @property
    def is_holder(self) -> bool:
        return self.call.member_id == self.context.actor.id

    def list_assignable_intervals(self, interval: Interval) -> list[Interval]:
        """Only the open hours of a locked call can be assigned."""
        if self.is_locked:
            return list_member_intervals(self.call, None, interval)
        return [] if interval.is_empty else [interval]

    def list_actions(self, cover: CoverPeriod) -> list[CoverAction]:
        """A holder can take back hours that are ahead. Only an editor can erase worked ones."""
        minute = truncate_to_minute(self.context.now)
        shift = get_shift_interval(self.call.definition)
        starts_at, ends_at = shift.compute_overlap(cover.starts_at, cover.ends_at)
        is_cover_of_open_slot = self.call.member_id is None and minute < ends_at
        if not (self.is_editor or self.is_holder) or (self.is_locked and not is_cover_of_open_slot):
            return []
        actions = [CoverAction.END] if starts_at < minute < ends_at else []
        if self.is_editor or minute <= starts_at:
            actions.append(CoverAction.REMOVE)
        return actions


def load_cover_access(context: MemberContext, call: ResolvedCall) -> CoverAccess:
    is_complete = bool(find_complete_months(context, [format_month(call.slot.date)]))
    is_locked = is_complete and not is_shift_urgent(call.definition, context.now)
    return CoverAccess(context, call, is_locked)
