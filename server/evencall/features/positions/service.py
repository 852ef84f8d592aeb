from collections.abc import Sequence
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import (
    get_active_position,
    get_position,
    list_active_positions,
    list_positions,
)
from evencall.core.roster.eligibility import set_eligible_members
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import load_assigned_ranges
from evencall.domain.dates import ONE_DAY
from evencall.domain.patterns import PositionPattern
from evencall.domain.timeline import create_timeline
from evencall.features.positions.schemas import MAX_ACTIVE_POSITION_COUNT, PositionInput
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.position import Position
from evencall.workflows.settings_changes import SettingsChange, apply_settings_change

# Includes retired positions.
MAX_STORED_POSITION_COUNT = 60


def compute_default_start_date(context: GroupContext) -> date | None:
    """Return the first date from which a new position opens no past or scheduled day.

    A group without assignments has no such day, so its positions need no start date.
    """
    last_dates = [dates.end for dates in load_assigned_ranges(context).values()]
    if not last_dates:
        return None
    return max(max(last_dates) + ONE_DAY, context.current_shift_date)


def create_position(context: GroupContext, body: PositionInput) -> Position:
    positions = list_positions(context)
    _enforce_position_limits(positions)
    position = Position(
        group_id=context.group.id,
        name=body.name,
        sort_order=positions[-1].sort_order + 1,
        is_public=body.is_public,
        start_date=body.start_date or body.effective_date or compute_default_start_date(context),
        patterns=create_timeline(PositionPattern(**body.collect_pattern_values())),
    )
    _require_unique_name(context, position.id, body.name)
    context.session.add(position)
    context.session.flush()
    _set_tally_position(context, position, body.tally_position_id)
    member_ids = body.eligible_member_ids or [member.id for member in list_members(context)]
    set_eligible_members(context, position.id, member_ids)
    context.publish_change(EventType.GROUP_CHANGED)
    return position


def update_position(context: GroupContext, position_id: str, body: PositionInput) -> None:
    position = get_active_position(context, position_id)
    _require_unique_name(context, position_id, body.name)
    position.name = body.name
    position.is_public = body.is_public
    if body.start_date:
        _require_no_call_before(context, position_id, body.start_date)
        position.start_date = body.start_date
    if "tally_position_id" in body.model_fields_set:
        _set_tally_position(context, position, body.tally_position_id)
    change = SettingsChange(body.collect_pattern_values(), position)
    apply_settings_change(context, change, body.effective_date)
    if body.eligible_member_ids:
        set_eligible_members(context, position_id, body.eligible_member_ids)
    context.publish_change(EventType.GROUP_CHANGED)


def reorder_positions(context: GroupContext, position_ids: list[str]) -> None:
    """Retired positions keep their sort_order, so past days keep their layout."""
    reordered = [get_active_position(context, position_id) for position_id in position_ids]
    sort_order_by_id = {item.id: item.sort_order for item in list_active_positions(context)}
    if sorted(position_ids) != sorted(sort_order_by_id):
        detail = f"position_ids={position_ids}; expected each active position once"
        raise ConflictError("position_order_stale", detail)
    for position, sort_order in zip(reordered, sort_order_by_id.values(), strict=True):
        position.sort_order = sort_order
    context.publish_change(EventType.GROUP_CHANGED)


def _set_tally_position(context: GroupContext, position: Position, other_id: str | None) -> None:
    """The positions that share the tally of `position` follow it."""
    tally_id = get_position(context, other_id).definition.tally_id if other_id else position.id
    for item in list_positions(context):
        if position.id in (item.id, item.tally_position_id):
            item.tally_position_id = tally_id if tally_id != item.id else None


def _enforce_position_limits(positions: Sequence[Position]) -> None:
    active_count = sum(position.end_date is None for position in positions)
    if active_count >= MAX_ACTIVE_POSITION_COUNT:
        detail = f"active_count={active_count}; expected fewer than {MAX_ACTIVE_POSITION_COUNT}"
        raise ConflictError("position_limit_reached", detail, {"limit": MAX_ACTIVE_POSITION_COUNT})
    if len(positions) >= MAX_STORED_POSITION_COUNT:
        detail = f"stored_count={len(positions)}; expected fewer than {MAX_STORED_POSITION_COUNT}"
        parameters = {"limit": MAX_STORED_POSITION_COUNT}
        raise ConflictError("stored_position_limit_reached", detail, parameters)


def _require_unique_name(context: GroupContext, position_id: str, name: str) -> None:
    for other in list_active_positions(context):
        if other.id != position_id and other.name.casefold() == name.casefold():
            raise ConflictError("position_name_taken", f"position_id={other.id} has the same name")


def _require_no_call_before(context: GroupContext, position_id: str, start_date: date) -> None:
    dates = load_assigned_ranges(context).get(position_id)
    if dates and dates.start < start_date:
        detail = f"start_date={start_date} is after the first assigned date={dates.start}"
        raise ConflictError("position_start_too_late", detail, {"date": dates.start.isoformat()})
