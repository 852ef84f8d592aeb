"""The positions that an import adds. Until Apply, each has the id that the editor gave it."""

from collections.abc import Iterable
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.roster.eligibility import grant_eligibility
from evencall.core.roster.members import list_active_members
from evencall.domain.dates import DateRange
from evencall.domain.patterns import PositionPattern
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.domain.timeline import create_timeline
from evencall.features.imports.schemas import NewPositionChoice
from evencall.infrastructure.events import EventType
from evencall.workflows.position_creation import create_positions


def include_new_positions(
    calendar: SlotCalendar, choices: Iterable[NewPositionChoice]
) -> SlotCalendar:
    """The new positions start on date.max, which the plan moves to the first call of each."""
    positions = {
        choice.id: PositionDefinition(
            id=choice.id,
            name=choice.name,
            is_public=True,
            call_in_line="",
            tally_id=choice.id,
            active_dates=DateRange(date.max, date.max),
            patterns=create_timeline(PositionPattern(**choice.collect_pattern_values())),
        )
        for choice in choices
    }
    return SlotCalendar(calendar.group, {**calendar.positions, **positions})


def create_new_position(context: GroupContext, choice: NewPositionChoice, start_date: date) -> str:
    """Return the id of the position, for which every member is eligible."""
    [position] = create_positions(context, [choice], start_date=start_date)
    member_ids = [member.id for member in list_active_members(context)]
    grant_eligibility(context, [position.id], member_ids)
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)
    return position.id
