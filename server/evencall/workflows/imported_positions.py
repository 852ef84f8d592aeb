"""Removes the positions that an import added and restores the first days that it moved."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import any_, delete, exists, select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import find_date_without_position, get_position, list_positions
from evencall.core.schedule.change_sets import IS_CHANGE_IN_EFFECT
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import DateRange
from evencall.domain.slots import Slot
from evencall.infrastructure.events import EventType
from evencall.models.history import AssignmentChange, ChangeSet
from evencall.models.limit import CallLimit
from evencall.models.position import Position
from evencall.models.schedule_import import ImportedPosition
from evencall.models.time_off import TimeOff
from evencall.workflows.settings_changes import set_position_start_date


@dataclass
class PositionUndoPlan:
    removed_ids: list[str] = field(default_factory=list)
    # By position id.
    start_dates: dict[str, date] = field(default_factory=dict)


def plan_position_undo(
    context: GroupContext, change_set_id: int, restored_slots: Collection[Slot]
) -> PositionUndoPlan:
    """A first day that was changed since stays. No call, and no date, loses its position."""
    plan = PositionUndoPlan()
    rows = context.session.execute(
        select(ImportedPosition, Position)
        .join(Position)
        .where(
            ImportedPosition.change_set_id == change_set_id,
            ImportedPosition.start_date == Position.start_date,
        )
        .order_by(Position.sort_order)
    ).all()
    if not rows:
        return plan
    active_dates = {item.id: item.definition.active_dates for item in list_positions(context)}
    for record, position in rows:
        dates = active_dates.pop(position.id)
        is_added = record.previous_start_date is None
        if (
            is_added
            and not find_date_without_position(active_dates.values(), dates)
            and not _is_referenced(context, position.id, change_set_id, restored_slots)
        ):
            plan.removed_ids.append(position.id)
            continue
        limit_dates = (
            record.previous_start_date,
            position.end_date,
            find_date_without_position(active_dates.values(), dates),
            _find_first_call_date(context, position.id, dates, restored_slots),
        )
        start_date = min(filter(None, limit_dates), default=context.current_shift_date)
        if start_date > dates.start:
            plan.start_dates[position.id] = start_date
        active_dates[position.id] = DateRange(max(start_date, dates.start), dates.end)
    return plan


def apply_position_undo(context: GroupContext, change_set_id: int, plan: PositionUndoPlan) -> None:
    """Call after the slots are restored."""
    for position_id, start_date in plan.start_dates.items():
        set_position_start_date(context, get_position(context, position_id), start_date)
        record = context.session.get_one(ImportedPosition, (change_set_id, position_id))
        record.start_date = start_date
    if plan.removed_ids:
        context.session.execute(delete(Position).where(Position.id.in_(plan.removed_ids)))
        context.group.revision += 1
    if plan.removed_ids or plan.start_dates:
        context.publish_change(EventType.GROUP_CHANGED)


def _find_first_call_date(
    context: GroupContext, position_id: str, dates: DateRange, restored_slots: Collection[Slot]
) -> date | None:
    calls = load_schedule(context, dates).list_staffed_calls()
    slots = (call.slot for call in calls if call.slot not in restored_slots)
    return min((slot.date for slot in slots if slot.position_id == position_id), default=None)


def _is_referenced(
    context: GroupContext, position_id: str, change_set_id: int, restored_slots: Collection[Slot]
) -> bool:
    """Return whether a change that stays in effect, a rule or another position names it."""
    changes = context.session.execute(
        select(AssignmentChange.change_set_id, AssignmentChange.date)
        .join(ChangeSet)
        .where(
            ChangeSet.group_id == context.group.id,
            ChangeSet.id >= change_set_id,
            AssignmentChange.position_id == position_id,
            IS_CHANGE_IN_EFFECT,
        )
    ).all()
    if any(
        key != change_set_id or Slot(position_id, day) not in restored_slots for key, day in changes
    ):
        return True
    is_in_rule = [
        exists().where(model.group_id == context.group.id, any_(model.position_ids) == position_id)
        for model in (CallLimit, TimeOff)
    ]
    is_tally = exists().where(Position.tally_position_id == position_id)
    return any(context.session.execute(select(is_tally, *is_in_rule)).one())
