"""Decides what each task of a file is: a position, a type of time off, or neither."""

import re
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from datetime import date

from evencall.core.roster.names import normalize_display_name
from evencall.domain.availability import TimeOffType
from evencall.domain.pattern_schemas import ShiftSchema
from evencall.domain.patterns import WEEKDAYS
from evencall.domain.position_labels import label_positions
from evencall.domain.slot_calendar import SlotCalendar
from evencall.features.imports.content import Hours, UploadContent
from evencall.features.imports.layouts.table import UNLABELED_RANGE_TASK
from evencall.features.imports.schemas import ImportChoices, ImportTaskResponse
from evencall.features.imports.sheets import normalize_heading
from evencall.infrastructure.errors import NotFoundError

TIME_OFF_PATTERNS = {
    TimeOffType.NO_CALL: re.compile(r"^no call$"),
    TimeOffType.VACATION: re.compile(r"\b(vacations?|vac|pto|leave)\b"),
    TimeOffType.CME: re.compile(r"\bcme\b"),
    TimeOffType.OUT: re.compile(r"^(out|away)$|\btime o(ut|ff)\b"),
}
# `Vacation coverage` is work.
DUTY_PATTERN = re.compile(r"(?<!^no )\b(call|cover|back ?up|relief)")
GENERIC_WORDS = {"on", "call"}
DAY_WORDS = {"weekday", "weekdays", "weekend", "weekends"}


def resolve_tasks(
    content: UploadContent, calendar: SlotCalendar, choices: ImportChoices
) -> list[ImportTaskResponse]:
    chosen_ids = {choice.position_id for choice in choices.tasks if choice.position_id}
    new_ids = {choice.id for choice in choices.new_positions}
    if unknown_ids := chosen_ids - calendar.positions.keys() - new_ids:
        raise NotFoundError("position_not_found", f"group has no position_id={min(unknown_ids)}")
    choice_by_index = {choice.task_index: choice for choice in choices.tasks}
    rows = [*content.rows, *(row for row, _, _ in content.cover_rows)]
    row_counts = Counter(task_index for _, task_index, _ in rows)
    tasks = []
    for index, position_id in enumerate(_match_positions(content.tasks, calendar)):
        name = content.tasks[index]
        time_off_type = _match_time_off_type(name)
        if choice := choice_by_index.get(index):
            position_id, time_off_type = choice.position_id, choice.time_off_type
        tasks.append(
            ImportTaskResponse(
                task_index=index,
                name=name or None,
                row_count=row_counts[index],
                position_id=position_id,
                time_off_type=None if position_id else time_off_type,
                shifts=_build_shifts(content.hours.get(index, {})),
            )
        )
    return tasks


def _match_time_off_type(task: str) -> TimeOffType | None:
    heading = normalize_heading(task)
    types = (key for key, pattern in TIME_OFF_PATTERNS.items() if pattern.search(heading))
    return None if DUTY_PATTERN.search(heading) else next(types, None)


def _match_positions(tasks: Sequence[str], calendar: SlotCalendar) -> list[str | None]:
    """Return the id of the position that each task evidently is, or None."""
    labels = label_positions(calendar)
    id_by_label = {normalize_display_name(label): key for key, label in labels.items()}
    exact_ids = [id_by_label.get(normalize_display_name(task)) for task in tasks]
    active_ids = [key for key in labels if calendar.positions[key].active_dates.end == date.max]
    unmatched_ids = [key for key in active_ids if key not in exact_ids]

    def match_inexactly(task: str) -> str | None:
        if _match_time_off_type(task) or task == UNLABELED_RANGE_TASK:
            return None
        is_generic = set(normalize_heading(task).split()) <= GENERIC_WORDS | DAY_WORDS
        if len(active_ids) == 1 and (is_generic or len(tasks) == 1):
            return active_ids[0]
        prefix = _normalize_task(task)
        matches = [key for key in unmatched_ids if _normalize_task(labels[key]).startswith(prefix)]
        return matches[0] if prefix and len(matches) == 1 else None

    return [key or match_inexactly(task) for key, task in zip(exact_ids, tasks, strict=True)]


def _normalize_task(name: str) -> str:
    """Return `backup` for `Back-up call`."""
    return "".join(word for word in normalize_heading(name).split() if word not in GENERIC_WORDS)


def _build_shifts(hours_by_weekday: Mapping[int, Hours]) -> list[ShiftSchema]:
    days_by_hours = defaultdict(list)
    for weekday, hours in hours_by_weekday.items():
        days_by_hours[hours].append(WEEKDAYS[weekday])
    return [
        ShiftSchema(days=days, start_time=f"{start:%H:%M}", end_time=f"{end:%H:%M}")
        for (start, end), days in days_by_hours.items()
    ]
