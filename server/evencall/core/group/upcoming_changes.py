"""The changes of dated settings that are saved but not yet in force."""

from collections.abc import Iterable
from dataclasses import fields
from datetime import date
from itertools import pairwise
from typing import Any

from evencall.core.contexts import GroupContext
from evencall.domain.group_calendar import CalendarSettings
from evencall.domain.pattern_schemas import BlockSchema, ShiftSchema, build_shift_schemas
from evencall.domain.patterns import PositionPattern
from evencall.domain.schemas import ApiModel
from evencall.domain.timeline import Timeline
from evencall.models.position import Position


class PreviousCalendarResponse(ApiModel):
    time_zone: str
    shift_start: str


class PreviousPatternResponse(ApiModel):
    shifts: list[ShiftSchema]
    blocks: list[BlockSchema]


class UpcomingChangeResponse(ApiModel):
    effective_date: date
    # Null for a setting of the group.
    position_id: str | None
    # Fields of CalendarSettings or of PositionPattern.
    setting_names: list[str]
    # The group's time zone and hand-off, or the position's shifts and blocks, until then.
    previous: PreviousCalendarResponse | PreviousPatternResponse


def list_upcoming_changes(
    context: GroupContext, positions: Iterable[Position]
) -> list[UpcomingChangeResponse]:
    timelines: dict[str | None, Timeline[Any]] = {None: context.group.calendar_settings}
    timelines |= {item.id: item.patterns for item in positions if item.end_date is None}
    today = context.current_shift_date
    changes = (
        UpcomingChangeResponse(
            effective_date=version.effective_date,
            position_id=position_id,
            setting_names=[
                field.name
                for field in fields(version.value)
                if getattr(version.value, field.name) != getattr(previous.value, field.name)
            ],
            previous=_build_previous_response(previous.value),
        )
        for position_id, timeline in timelines.items()
        for previous, version in pairwise(timeline.versions)
        if version.effective_date > today
    )
    return sorted(changes, key=lambda change: change.effective_date)


def _build_previous_response(
    value: CalendarSettings | PositionPattern,
) -> PreviousCalendarResponse | PreviousPatternResponse:
    if isinstance(value, PositionPattern):
        return PreviousPatternResponse(shifts=build_shift_schemas(value), blocks=value.blocks)
    shift_start = value.shift_start.isoformat("minutes")
    return PreviousCalendarResponse(time_zone=value.time_zone, shift_start=shift_start)
