"""Adds positions, to a new group or to an existing one."""

from collections.abc import Sequence
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_positions
from evencall.core.group.settings_inputs import MAX_ACTIVE_POSITION_COUNT, NamedPatternInput
from evencall.core.roster.names import normalize_display_name
from evencall.domain.patterns import PositionPattern
from evencall.domain.timeline import create_timeline
from evencall.infrastructure.errors import ConflictError
from evencall.models.position import Position

# Includes retired positions.
MAX_STORED_POSITION_COUNT = 60


def create_positions(
    context: GroupContext,
    inputs: Sequence[NamedPatternInput],
    *,
    is_public: bool = True,
    start_date: date | None = None,
    tally_id: str | None = None,
) -> list[Position]:
    """The new positions have no members, and share the tally `tally_id` or that of the first."""
    positions = list(list_positions(context))
    for item in inputs:
        _enforce_position_limits(positions)
        require_unique_name(positions, item.name)
        position = Position(
            group_id=context.group.id,
            name=item.name,
            sort_order=positions[-1].sort_order + 1 if positions else 0,
            is_public=is_public,
            start_date=start_date,
            patterns=create_timeline(PositionPattern(**item.collect_pattern_values())),
            tally_position_id=tally_id,
        )
        context.session.add(position)
        context.session.flush()
        positions.append(position)
        tally_id = tally_id or position.id
    return positions[-len(inputs) :]


def require_unique_name(other_positions: Sequence[Position], name: str) -> None:
    key = normalize_display_name(name)
    for other in other_positions:
        if other.end_date is None and normalize_display_name(other.name) == key:
            raise ConflictError("position_name_taken", f"position_id={other.id} has the same name")


def _enforce_position_limits(positions: Sequence[Position]) -> None:
    active_count = sum(position.end_date is None for position in positions)
    if active_count >= MAX_ACTIVE_POSITION_COUNT:
        detail = f"active_count={active_count}; expected fewer than {MAX_ACTIVE_POSITION_COUNT}"
        raise ConflictError("position_limit_reached", detail, {"limit": MAX_ACTIVE_POSITION_COUNT})
    if len(positions) >= MAX_STORED_POSITION_COUNT:
        detail = f"stored_count={len(positions)}; expected fewer than {MAX_STORED_POSITION_COUNT}"
        parameters = {"limit": MAX_STORED_POSITION_COUNT}
        raise ConflictError("stored_position_limit_reached", detail, parameters)
