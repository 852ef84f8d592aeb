"""Computes what an import writes. The preview and Apply use the same plan."""

import hashlib
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.members import list_members, load_removal_dates
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import DateRange, format_month
from evencall.domain.permissions import Permission
from evencall.domain.slots import Assignments, Slot
from evencall.features.imports.matching import match_tasks
from evencall.features.imports.name_resolution import NameResolver
from evencall.features.imports.schemas import (
    ImportChoices,
    ImportNameResponse,
    ImportNewMemberResponse,
    ImportSkipReason,
    ImportTaskResponse,
    NameAction,
)
from evencall.features.imports.uploads import UploadContent
from evencall.infrastructure.errors import NotFoundError
from evencall.models.position import Position
from evencall.models.schedule_import import ImportUpload


@dataclass
class ImportPlan:
    """Until Apply, a member who is to be added has the id of their entry in `new_members`."""

    positions_by_id: dict[str, Position]
    tasks: list[ImportTaskResponse]
    names: list[ImportNameResponse]
    new_members: list[ImportNewMemberResponse]
    stored: Assignments
    # Each mapping below is in date order.
    writes: Assignments = field(default_factory=dict)
    # The slots that hold another member. They are in `writes` only if the editor asked.
    overwrites: Assignments = field(default_factory=dict)
    # The file's people and the editor's choice among them.
    duplicates: dict[Slot, tuple[list[str], str | None]] = field(default_factory=dict)
    unchanged_count: int = 0
    skip_counts: Counter[ImportSkipReason] = field(default_factory=Counter)

    @property
    def can_apply(self) -> bool:
        return bool(self.writes) and all(name.action for name in self.names)

    def compute_position_ranges(self) -> dict[str, DateRange]:
        dates_by_position = defaultdict(list)
        for slot in self.writes:
            dates_by_position[slot.position_id].append(slot.date)
        return {key: DateRange(dates[0], dates[-1]) for key, dates in dates_by_position.items()}

    def compute_earlier_start_dates(self) -> dict[str, date]:
        """Return the new start date of each position that gets a call before its current one."""
        return {
            position_id: dates.start
            for position_id, dates in self.compute_position_ranges().items()
            if not self.positions_by_id[position_id].is_active_on(dates.start)
        }

    def compute_hash(self) -> str:
        lines = [member.model_dump_json() for member in self.new_members]
        for slot, member_id in self.writes.items():
            lines.append(f"{slot.position_id} {slot.date} {self.stored.get(slot)} {member_id}")
        return hashlib.sha256("\n".join(lines).encode()).hexdigest()


def build_plan(context: MemberContext, upload: ImportUpload, choices: ImportChoices) -> ImportPlan:
    if any(choice.action is NameAction.ADD_MEMBER for choice in choices.names):
        context.require_permission(Permission.MANAGE_MEMBERS)
    content = UploadContent.model_validate_json(upload.content)
    positions = list_positions(context)
    tasks = _resolve_tasks(content, positions, choices)
    name_indexes_by_slot = _group_names_by_slot(content, tasks, positions)
    row_counts = Counter(index for indexes in name_indexes_by_slot.values() for index in indexes)
    name_choices = {
        item.name_index: item for item in choices.names if item.name_index in row_counts
    }
    resolver = NameResolver(content.names, list_members(context), name_choices)
    names = {index: resolver.resolve_name(index, row_counts) for index in row_counts}
    plan = ImportPlan(
        positions_by_id={position.id: position for position in positions},
        tasks=tasks,
        names=sorted(names.values(), key=lambda item: item.name.casefold()),
        new_members=resolver.new_members,
        stored=load_schedule(
            context, DateRange(content.rows[0][0], content.rows[-1][0])
        ).assignments,
    )
    member_ids_by_slot = {
        slot: list(dict.fromkeys(filter(None, (names[index].member_id for index in indexes))))
        for slot, indexes in name_indexes_by_slot.items()
        if all(names[index].action for index in indexes)
    }
    _classify_slots(context, plan, member_ids_by_slot, choices)
    return plan


def _resolve_tasks(
    content: UploadContent, positions: Sequence[Position], choices: ImportChoices
) -> list[ImportTaskResponse]:
    chosen_ids = {choice.task_index: choice.position_id for choice in choices.tasks}
    if unknown_ids := set(filter(None, chosen_ids.values())) - {item.id for item in positions}:
        raise NotFoundError("position_not_found", f"group has no position_id={min(unknown_ids)}")
    row_counts = Counter(task_index for _, task_index, _ in content.rows)
    return [
        ImportTaskResponse(
            task_index=index,
            name=content.tasks[index] or None,
            row_count=row_counts[index],
            position_id=chosen_ids.get(index, matched_id),
        )
        for index, matched_id in enumerate(match_tasks(content.tasks, positions))
    ]


def _group_names_by_slot(
    content: UploadContent, tasks: Sequence[ImportTaskResponse], positions: Sequence[Position]
) -> dict[Slot, list[int]]:
    """On a date when a task's position is inactive, an active one of the same name takes it."""
    candidates_by_id = {
        position.id: [position]
        + [other for other in positions if other.name.casefold() == position.name.casefold()]
        for position in positions
    }
    name_indexes_by_slot = defaultdict(list)
    for day, task_index, name_index in content.rows:
        if position_id := tasks[task_index].position_id:
            active_ids = (
                item.id for item in candidates_by_id[position_id] if item.is_active_on(day)
            )
            name_indexes_by_slot[Slot(next(active_ids, position_id), day)].append(name_index)
    return name_indexes_by_slot


def _classify_slots(
    context: MemberContext,
    plan: ImportPlan,
    member_ids_by_slot: Mapping[Slot, list[str]],
    choices: ImportChoices,
) -> None:
    months = {format_month(slot.date) for slot in member_ids_by_slot}
    complete_months = find_complete_months(context, months)
    chosen_ids = {Slot(item.position_id, item.date): item.member_id for item in choices.duplicates}
    past_member_ids = [member.id for member in plan.new_members if member.is_past]
    removal_dates = load_removal_dates(context)
    removal_dates.update(dict.fromkeys(past_member_ids, context.current_shift_date))

    def classify_slot(slot: Slot, member_ids: list[str]) -> None:
        if member_ids == [plan.stored.get(slot)]:
            plan.unchanged_count += 1
        elif format_month(slot.date) in complete_months:
            plan.skip_counts[ImportSkipReason.MONTH_COMPLETE] += 1
        elif slot.date > (plan.positions_by_id[slot.position_id].end_date or date.max):
            plan.skip_counts[ImportSkipReason.POSITION_RETIRED] += 1
        elif not member_ids:
            plan.skip_counts[ImportSkipReason.NAME_SKIPPED] += 1
        elif len(member_ids) > 1:
            chosen_id = chosen_ids[slot] if chosen_ids.get(slot) in member_ids else None
            plan.duplicates[slot] = (member_ids, chosen_id)
            if chosen_id:
                classify_slot(slot, [chosen_id])
        elif slot.date >= removal_dates.get(member_ids[0], date.max):
            plan.skip_counts[ImportSkipReason.MEMBER_REMOVED] += 1
        else:
            if slot in plan.stored:
                plan.overwrites[slot] = member_ids[0]
            if slot not in plan.stored or choices.overwrites_assigned:
                plan.writes[slot] = member_ids[0]

    for slot, member_ids in member_ids_by_slot.items():
        classify_slot(slot, member_ids)
