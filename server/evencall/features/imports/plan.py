"""Computes what an import writes. The preview and Apply use the same plan."""

import hashlib
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import list_members
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_calls, load_slot_calendar
from evencall.domain.dates import DateRange, format_month
from evencall.domain.permissions import Permission
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import Slot
from evencall.features.imports.calls import TimedMember
from evencall.features.imports.content import ContentRow, UploadContent
from evencall.features.imports.name_resolution import NameResolver
from evencall.features.imports.new_positions import include_new_positions
from evencall.features.imports.schemas import (
    ImportChoices,
    ImportNameResponse,
    ImportNewMemberResponse,
    ImportTaskResponse,
    NameAction,
    NewPositionChoice,
)
from evencall.features.imports.slot_changes import SlotChanges, SlotComparer, SlotPeople
from evencall.features.imports.tasks import resolve_tasks
from evencall.features.imports.time_off import PlannedTimeOff, TimeOffDay, plan_time_off


@dataclass(frozen=True)
class ImportPlan:
    """Until Apply, a member who is to be added has the id of their entry in `new_members`."""

    tasks: list[ImportTaskResponse]
    names: list[ImportNameResponse]
    new_members: list[ImportNewMemberResponse]
    new_positions: list[NewPositionChoice]
    # From the file's first call to its last; empty if it has none.
    dates: DateRange
    # The stored calls on `dates`, in a calendar that has `new_positions` and `start_dates`.
    schedule: Schedule
    # The first call of each position that is new, or that gets one before its first day.
    start_dates: dict[str, date]
    changes: SlotChanges
    time_off: list[PlannedTimeOff]

    @property
    def can_apply(self) -> bool:
        has_change = bool(self.changes.writes or self.time_off)
        return has_change and all(name.action for name in self.names)

    def apply_writes(self, schedule: Schedule) -> Schedule:
        """Return `schedule` as it would be after the import."""
        stored_calls = {**schedule.stored_calls, **self.changes.writes}
        return replace(schedule, calendar=self.schedule.calendar, stored_calls=stored_calls)

    def compute_hash(self) -> str:
        lines = [item.model_dump_json() for item in (*self.new_members, *self.new_positions)]
        lines += map(str, self.time_off)
        for slot, call in self.changes.writes.items():
            stored = self.schedule.staffed_calls.get(slot)
            previous = stored and (stored.member_id, stored.covers)
            lines.append(
                f"{slot.position_id} {slot.date} {previous} {call.member_id} {call.covers}"
            )
        return hashlib.sha256("\n".join(lines).encode()).hexdigest()


def build_plan(
    context: MemberContext, content: UploadContent, choices: ImportChoices
) -> ImportPlan:
    if any(choice.action is NameAction.ADD_MEMBER for choice in choices.names):
        context.require_permission(Permission.MANAGE_MEMBERS)
    if choices.new_positions:
        context.require_permission(Permission.MANAGE_GROUP)
    calendar, members = load_slot_calendar(context), list_members(context)
    tasks = resolve_tasks(content, calendar, choices)
    chosen_ids = {task.position_id for task in tasks}
    new_positions = {item.id: item for item in choices.new_positions if item.id in chosen_ids}
    calendar = include_new_positions(calendar, new_positions.values())
    rows = [*content.rows, *(row for row, _, _ in content.cover_rows)]
    call_rows = [row for row in rows if tasks[row[1]].position_id]
    time_off_rows = [row for row in rows + content.hand_off_rows if tasks[row[1]].time_off_type]
    row_counts = Counter(name_index for _, _, name_index in call_rows + time_off_rows)
    name_choices = {
        item.name_index: item for item in choices.names if item.name_index in row_counts
    }
    resolver = NameResolver(content.names, members, name_choices)
    names = {index: resolver.resolve_name(index, row_counts) for index in row_counts}

    call_dates = {day for day, _, _ in call_rows}
    dates = DateRange(min(call_dates, default=date.max), max(call_dates, default=date.min))
    unbounded_calendar = _move_start_dates(calendar, dict.fromkeys(calendar.positions, date.min))
    [schedule] = load_calls(context.session, {context.group.id: unbounded_calendar}, dates).values()
    removal_times = {item.id: item.removed_at for item in members if item.removed_at}
    removal_times |= {item.id: context.now for item in resolver.new_members if item.is_past}
    complete_months = find_complete_months(context, map(format_month, call_dates))
    comparer = SlotComparer(schedule, complete_months, removal_times, choices)
    for slot, people in _group_people_by_slot(content, tasks, names, calendar):
        comparer.add_slot(slot, people)

    first_dates = {slot.position_id: slot.date for slot in reversed(comparer.changes.writes)}
    start_dates = {
        key: day
        for key, day in first_dates.items()
        if not calendar.positions[key].is_active_on(day)
    }
    return ImportPlan(
        tasks=tasks,
        names=sorted(names.values(), key=lambda item: item.name.casefold()),
        new_members=resolver.new_members,
        new_positions=list(new_positions.values()),
        dates=dates,
        schedule=replace(schedule, calendar=_move_start_dates(calendar, start_dates)),
        start_dates=start_dates,
        changes=comparer.changes,
        time_off=plan_time_off(context, _list_time_off_days(time_off_rows, tasks, names)),
    )


def _move_start_dates(calendar: SlotCalendar, start_dates: Mapping[str, date]) -> SlotCalendar:
    positions = dict(calendar.positions)
    for key, day in start_dates.items():
        active_dates = DateRange(day, positions[key].active_dates.end)
        positions[key] = replace(positions[key], active_dates=active_dates)
    return SlotCalendar(calendar.group, positions)


def _group_people_by_slot(
    content: UploadContent,
    tasks: Sequence[ImportTaskResponse],
    names: Mapping[int, ImportNameResponse],
    calendar: SlotCalendar,
) -> Iterator[tuple[Slot, SlotPeople]]:
    """Yield the slots in date order, except those with a name that is still to be decided."""
    positions = calendar.positions.values()
    # On a date when a task's position is inactive, an active one of the same name takes it.
    candidates_by_id = {
        item.id: [item, *(other for other in positions if other.name.lower() == item.name.lower())]
        for item in positions
    }
    people_by_slot: dict[Slot, SlotPeople] = defaultdict(SlotPeople)
    undecided_slots = set()
    whole_rows = ((row, None, None) for row in content.rows)
    for (day, task_index, name_index), start_time, end_time in (*whole_rows, *content.cover_rows):
        if not (position_id := tasks[task_index].position_id):
            continue
        active_ids = (item.id for item in candidates_by_id[position_id] if item.is_active_on(day))
        slot, name = Slot(next(active_ids, position_id), day), names[name_index]
        people = people_by_slot[slot]
        if not name.action:
            undecided_slots.add(slot)
        elif name.member_id and (start_time or end_time):
            people.timed_members.append(TimedMember(name.member_id, start_time, end_time))
        elif name.member_id:
            people.holder_ids.append(name.member_id)
    for slot in sorted(people_by_slot, key=lambda slot: slot.date):
        if slot not in undecided_slots:
            yield slot, people_by_slot[slot]


def _list_time_off_days(
    rows: Sequence[ContentRow],
    tasks: Sequence[ImportTaskResponse],
    names: Mapping[int, ImportNameResponse],
) -> list[TimeOffDay]:
    return [
        TimeOffDay(member_id, time_off_type, day)
        for day, task_index, name_index in rows
        if (member_id := names[name_index].member_id)
        and (time_off_type := tasks[task_index].time_off_type)
    ]
