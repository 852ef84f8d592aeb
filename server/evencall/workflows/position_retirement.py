"""Retires a position. Its past calls stay, and no complete month changes."""

from dataclasses import dataclass
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import get_active_position, list_active_positions
from evencall.core.schedule.queries import find_complete_months, load_assignments_where
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import format_month
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.position import Position
from evencall.models.schedule import Assignment


@dataclass(frozen=True)
class RetirementPlan:
    position: Position
    end_date: date
    kept_call_count: int
    removed_slots: list[Slot]

    @property
    def removed_call_count(self) -> int:
        return len(self.removed_slots)


def plan_retirement(context: GroupContext, position_id: str) -> RetirementPlan:
    """The position ends with the current shift, or with its last call in a complete month."""
    position = get_active_position(context, position_id)
    if len(list_active_positions(context)) == 1:
        detail = f"position_id={position_id} is the only active position"
        raise ConflictError("last_position", detail)
    today = context.current_shift_date
    is_future_call = (Assignment.position_id == position_id) & (Assignment.date > today)
    slots = list(load_assignments_where(context, is_future_call))
    complete_months = find_complete_months(context, (format_month(slot.date) for slot in slots))
    locked_dates = [slot.date for slot in slots if format_month(slot.date) in complete_months]
    end_date = max(locked_dates, default=today)
    removed_slots = [slot for slot in slots if slot.date > end_date]
    return RetirementPlan(position, end_date, len(slots) - len(removed_slots), removed_slots)


def retire_position(context: GroupContext, position_id: str) -> None:
    plan = plan_retirement(context, position_id)
    write_assignments(context, dict.fromkeys(plan.removed_slots), ChangeKind.MANUAL)
    plan.position.end_date = plan.end_date
    context.publish_change(EventType.GROUP_CHANGED)
