from collections.abc import Iterable
from itertools import islice

from evencall.core.contexts import GroupContext
from evencall.domain.slots import Slot
from evencall.features.imports import schemas
from evencall.features.imports.parser import ParsedSchedule
from evencall.features.imports.plan import ImportPlan


def build_upload_response(upload_id: str, schedule: ParsedSchedule) -> schemas.ImportUploadResponse:
    dates = [assignment.date for assignment in schedule.assignments]
    return schemas.ImportUploadResponse(
        id=upload_id,
        start_date=min(dates),
        end_date=max(dates),
        row_count=len(dates),
        date_order=schedule.date_order,
        is_date_order_ambiguous=schedule.is_date_order_ambiguous,
        skipped_sheet_names=schedule.skipped_sheet_names,
    )


def build_preview_response(
    context: GroupContext, plan: ImportPlan
) -> schemas.ImportPreviewResponse:
    additions = [item for item in plan.writes.items() if item[0] not in plan.stored]
    duplicates = islice(plan.duplicates.items(), schemas.MAX_LISTED_DUPLICATE_COUNT)
    return schemas.ImportPreviewResponse(
        tasks=plan.tasks,
        names=plan.names,
        new_members=plan.new_members,
        additions=_list_changes(plan, additions, schemas.MAX_LISTED_ADDITION_COUNT),
        addition_count=len(additions),
        overwrites=_list_changes(plan, plan.overwrites.items(), schemas.MAX_LISTED_OVERWRITE_COUNT),
        overwrite_count=len(plan.overwrites),
        duplicates=[
            schemas.ImportDuplicateResponse(
                **slot._asdict(), member_ids=member_ids, chosen_member_id=chosen_id
            )
            for slot, (member_ids, chosen_id) in duplicates
        ],
        duplicate_count=len(plan.duplicates),
        unchanged_count=plan.unchanged_count,
        skips=[
            schemas.ImportSkipResponse(reason=reason, slot_count=slot_count)
            for reason, slot_count in sorted(plan.skip_counts.items())
        ],
        earlier_position_starts=[
            schemas.ImportPositionStartResponse(position_id=position_id, start_date=start_date)
            for position_id, start_date in plan.compute_earlier_start_dates().items()
        ],
        changes_current_shift=context.current_shift_date in {slot.date for slot in plan.writes},
        write_count=len(plan.writes),
        can_apply=plan.can_apply,
        plan_hash=plan.compute_hash(),
    )


def _list_changes(
    plan: ImportPlan, changes: Iterable[tuple[Slot, str]], max_count: int
) -> list[schemas.ImportChangeResponse]:
    return [
        schemas.ImportChangeResponse(
            **slot._asdict(), previous_member_id=plan.stored.get(slot), new_member_id=member_id
        )
        for slot, member_id in islice(changes, max_count)
    ]
