from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import islice

from evencall.core.contexts import GroupContext
from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.slots import Slot
from evencall.features.imports import schemas
from evencall.features.imports.conflicts import find_conflicts
from evencall.features.imports.plan import ImportPlan
from evencall.features.imports.schemas import MAX_LISTED_ITEM_COUNT


def build_preview_response(
    context: GroupContext, plan: ImportPlan
) -> schemas.ImportPreviewResponse:
    changes, result = plan.changes, plan.apply_writes(plan.schedule)
    additions = [item for item in changes.writes.items() if item[0] not in changes.overwrites]
    duplicates = islice(changes.duplicates.items(), schemas.MAX_LISTED_DUPLICATE_COUNT)
    overwrites = islice(changes.overwrites.items(), schemas.MAX_LISTED_OVERWRITE_COUNT)
    conflicts = find_conflicts(context, plan, result)
    open_slots = _list_open_slots(plan, result)
    new_position_ids = {item.id for item in plan.new_positions}
    return schemas.ImportPreviewResponse(
        tasks=plan.tasks,
        names=plan.names,
        new_members=plan.new_members,
        new_positions=[
            schemas.ImportNewPositionResponse(
                id=item.id, name=item.name, start_date=plan.start_dates.get(item.id)
            )
            for item in plan.new_positions
        ],
        additions=_list_changes(plan.schedule, additions[:MAX_LISTED_ITEM_COUNT]),
        addition_count=len(additions),
        overwrites=_list_changes(plan.schedule, overwrites),
        overwrite_count=len(changes.overwrites),
        duplicates=[
            schemas.ImportDuplicateResponse(
                **slot._asdict(), member_ids=member_ids, chosen_member_id=chosen_id
            )
            for slot, (member_ids, chosen_id) in duplicates
        ],
        duplicate_count=len(changes.duplicates),
        time_off=[
            schemas.ImportTimeOffResponse.model_validate(entry)
            for entry in plan.time_off[:MAX_LISTED_ITEM_COUNT]
        ],
        time_off_count=len(plan.time_off),
        conflicts=[
            schemas.ImportConflictResponse(
                **slot._asdict(),
                member_id=member_id,
                conflicts=list(map(ConflictResponse.model_validate, items)),
            )
            for (slot, member_id), items in islice(conflicts.items(), MAX_LISTED_ITEM_COUNT)
        ],
        conflict_count=len(conflicts),
        open_slots=_list_slots(open_slots),
        open_slot_count=len(open_slots),
        unchanged_count=changes.unchanged_count,
        skips=[
            schemas.ImportSkipResponse(
                reason=reason, slots=_list_slots(slots), slot_count=len(slots)
            )
            for reason, slots in sorted(changes.skips.items())
        ],
        earlier_position_starts=[
            schemas.ImportPositionStartResponse(position_id=position_id, start_date=start_date)
            for position_id, start_date in plan.start_dates.items()
            if position_id not in new_position_ids
        ],
        changes_current_shift=any(
            call.find_segment(context.now)
            for slot in changes.writes
            if (call := result.staffed_calls.get(slot))
        ),
        write_count=len(changes.writes),
        can_apply=plan.can_apply,
        plan_hash=plan.compute_hash(),
    )


def _list_open_slots(plan: ImportPlan, result: Schedule) -> list[Slot]:
    """Return the slots of the imported positions that are wholly or partly open afterwards."""
    position_ids = dict.fromkeys(task.position_id for task in plan.tasks if task.position_id)
    calls = (result.find_call(Slot(key, day)) for day in plan.dates for key in position_ids)
    return [call.slot for call in calls if call and call.is_open_after(call.definition.starts_at)]


def _list_slots(slots: Sequence[Slot]) -> list[schemas.ImportSlotResponse]:
    return list(map(schemas.ImportSlotResponse.model_validate, slots[:MAX_LISTED_ITEM_COUNT]))


def _list_changes(
    schedule: Schedule, changes: Iterable[tuple[Slot, StoredCall]]
) -> list[schemas.ImportChangeResponse]:
    def format_time(instant: datetime | None) -> str | None:
        return f"{schedule.calendar.group.compute_local_time(instant):%H:%M}" if instant else None

    return [
        schemas.ImportChangeResponse(
            **slot._asdict(),
            previous_member_id=schedule.assignments.get(slot),
            new_member_id=call.member_id,
            covers=[
                schemas.ImportCoverResponse(
                    member_id=cover.member_id,
                    start_time=format_time(cover.starts_at),
                    end_time=format_time(cover.ends_at),
                )
                for cover in call.covers
            ],
            removed_cover_count=len(schedule.stored_calls.get(slot, StoredCall()).covers),
        )
        for slot, call in changes
    ]
