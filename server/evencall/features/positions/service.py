from collections.abc import Sequence
from datetime import date

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import (
    find_date_without_position,
    get_active_position,
    get_position,
    list_active_positions,
    list_positions,
)
from evencall.core.group.responses import build_group_response
from evencall.core.roster.eligibility import set_eligible_members
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import load_assigned_ranges, load_schedule
from evencall.core.stale_forms import require_unchanged
from evencall.core.swaps.closing import close_impossible_swaps
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.features.positions.schemas import CreatePositionInput, PositionInput
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.position import Position
from evencall.workflows.position_creation import create_positions, require_unique_name
from evencall.workflows.settings_changes import apply_settings_change, set_position_start_date
from evencall.workflows.settings_plans import SettingsChange


def compute_default_start_date(context: GroupContext) -> date | None:
    """Return the first date from which a new position opens no past or scheduled day.

    A group without assignments has no such day, so its positions need no start date.
    """
    last_dates = [dates.end for dates in load_assigned_ranges(context).values()]
    if not last_dates:
        return None
    return max(max(last_dates) + ONE_DAY, context.current_shift_date)


def create_position(context: GroupContext, body: CreatePositionInput) -> None:
    positions = create_positions(
        context,
        [body, *body.companions],
        is_public=body.is_public,
        start_date=body.start_date or body.effective_date or compute_default_start_date(context),
        tally_id=_find_tally_id(context, body.tally_position_id),
    )
    member_ids = body.eligible_member_ids or [member.id for member in list_members(context)]
    for position in positions:
        set_eligible_members(context, position.id, member_ids)
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)


def update_position(context: MemberContext, position_id: str, body: PositionInput) -> None:
    position = get_active_position(context, position_id)
    responses = build_group_response(context).positions
    require_unchanged(body, next(item for item in responses if item.id == position_id))
    others = [item for item in list_positions(context) if item is not position]
    require_unique_name(others, body.name)
    change = SettingsChange(body.collect_pattern_values(), position)
    apply_settings_change(context, change, body.effective_date, body.preview_hash)
    if body.name != position.name:
        position.name = body.name
        context.group.revision += 1
    position.is_public = body.is_public
    if body.start_date and body.start_date != position.start_date:
        _require_no_call_before(context, position_id, body.start_date)
        dropped_dates = DateRange(position.start_date or date.min, body.start_date - ONE_DAY)
        _require_other_position(others, dropped_dates)
        set_position_start_date(context, position, body.start_date)
    if "tally_position_id" in body.model_fields_set:
        _set_tally_position(context, position, body.tally_position_id)
    if body.eligible_member_ids:
        set_eligible_members(context, position_id, body.eligible_member_ids)
        close_impossible_swaps(context)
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


def _find_tally_id(context: GroupContext, position_id: str | None) -> str | None:
    return get_position(context, position_id).definition.tally_id if position_id else None


def _set_tally_position(context: GroupContext, position: Position, other_id: str | None) -> None:
    """The positions that share the tally of `position` follow it."""
    tally_id = _find_tally_id(context, other_id) or position.id
    for item in list_positions(context):
        if position.id in (item.id, item.tally_position_id):
            item.tally_position_id = tally_id if tally_id != item.id else None


def _require_no_call_before(context: GroupContext, position_id: str, start_date: date) -> None:
    calls = load_schedule(context, DateRange(date.min, start_date - ONE_DAY)).list_staffed_calls()
    if dates := [call.slot.date for call in calls if call.slot.position_id == position_id]:
        detail = f"start_date={start_date} is after the first assigned date={dates[0]}"
        raise ConflictError("position_start_too_late", detail, {"date": dates[0].isoformat()})


def _require_other_position(others: Sequence[Position], dates: DateRange) -> None:
    """Refuse to leave one of `dates` without any position."""
    if day := find_date_without_position((item.definition.active_dates for item in others), dates):
        detail = f"start_date={dates.end + ONE_DAY} leaves date={day} without a position"
        raise ConflictError("position_start_leaves_gap", detail)
