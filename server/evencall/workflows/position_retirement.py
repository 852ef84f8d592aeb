"""Retires a position. Its past calls stay, and no complete month changes."""

from dataclasses import dataclass
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import get_active_position, list_active_positions
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedule
from evencall.domain.dates import ONE_DAY, format_month
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.position import Position
from evencall.workflows.settings_changes import remove_calls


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
    """The position ends with the current day, or with its last call in a complete month."""
    position = get_active_position(context, position_id)
    if len(list_active_positions(context)) == 1:
        detail = f"position_id={position_id} is the only active position"
        raise ConflictError("last_position", detail)
    schedule = load_schedule(context, compute_unfinished_dates(context.now))
    calls = [
        call for slot, call in schedule.staffed_calls.items() if slot.position_id == position_id
    ]
    slots = [call.slot for call in calls if call.definition.starts_at > context.now]
    complete_months = find_complete_months(context, (format_month(slot.date) for slot in slots))
    locked_dates = [slot.date for slot in slots if format_month(slot.date) in complete_months]
    started_dates = [call.slot.date for call in calls if call.definition.starts_at <= context.now]
    others = [item for item in list_active_positions(context) if item is not position]
    # No date is left without a position: this one stays until another has started.
    successor_start = min(item.start_date or date.min for item in others)
    end_date = max([context.current_shift_date, *started_dates, *locked_dates])
    if successor_start > end_date:
        end_date = successor_start - ONE_DAY
    removed_slots = [slot for slot in slots if slot.date > end_date]
    return RetirementPlan(position, end_date, len(slots) - len(removed_slots), removed_slots)


def retire_position(context: GroupContext, plan: RetirementPlan) -> None:
    remove_calls(
        context,
        plan.removed_slots,
        ChangeKind.RETIREMENT,
        position_id=plan.position.id,
        effective_date=plan.end_date + ONE_DAY,
    )
    plan.position.end_date = plan.end_date
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)
