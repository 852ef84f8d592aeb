"""Previews and applies an uploaded schedule."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.creation import NewMember, create_members
from evencall.core.schedule.change_sets import record_change_set
from evencall.core.schedule.writer import write_assignments
from evencall.domain.schedule import StoredCall
from evencall.domain.slots import Slot
from evencall.features.imports.new_positions import create_new_position
from evencall.features.imports.plan import ImportPlan, build_plan
from evencall.features.imports.responses import build_preview_response
from evencall.features.imports.schemas import (
    AppliedImportResponse,
    ApplyImportInput,
    ImportChoices,
    ImportNewMemberResponse,
    ImportPreviewResponse,
)
from evencall.features.imports.time_off import create_time_off
from evencall.features.imports.uploads import get_upload, load_content
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind, ChangeSet
from evencall.models.schedule_import import ImportedMember, ImportedPosition
from evencall.workflows.settings_changes import set_position_start_date


def preview_import(
    context: MemberContext, upload_id: str, choices: ImportChoices
) -> ImportPreviewResponse:
    plan = build_plan(context, load_content(get_upload(context, upload_id)), choices)
    return build_preview_response(context, plan)


def apply_import(
    context: MemberContext, upload_id: str, body: ApplyImportInput
) -> AppliedImportResponse:
    upload = get_upload(context, upload_id)
    plan = build_plan(context, load_content(upload), body)
    if plan.compute_hash() != body.plan_hash:
        raise ConflictError("import_stale", "planHash differs from the hash of the current plan")
    if not plan.can_apply:
        raise ConflictError("import_incomplete", "plan has an unresolved name or nothing to write")

    # Members are added first, so that after an undo they accrue like any other new member.
    created_ids = _create_new_members(context, plan.new_members)
    position_records = _start_positions(context, plan)
    position_ids = {key: record.position_id for key, record in position_records.items()}
    calls = {
        Slot(position_ids.get(position_id, position_id), day): call
        for (position_id, day), call in plan.changes.writes.items()
    }
    change_set = _write_calls(context, calls, created_ids)
    for record in position_records.values():
        record.change_set_id = change_set.id
        context.session.add(record)
    time_off = [
        entry._replace(member_id=created_ids.get(entry.member_id, entry.member_id))
        for entry in plan.time_off
    ]
    create_time_off(context, time_off, change_set.id)
    context.session.add_all(
        ImportedMember(member_id=member_id, group_id=context.group.id, change_set_id=change_set.id)
        for member_id in created_ids.values()
    )
    context.session.delete(upload)
    dates = [slot.date for slot in plan.changes.writes]
    dates += (day for entry in time_off for day in (entry.start_date, entry.end_date))
    return AppliedImportResponse(
        change_set_id=change_set.id,
        write_count=len(plan.changes.writes),
        time_off_count=len(time_off),
        new_member_count=len(created_ids),
        start_date=min(dates),
        end_date=max(dates),
    )


def _start_positions(context: MemberContext, plan: ImportPlan) -> dict[str, ImportedPosition]:
    """Add positions and move first days. Return unsaved records, by the position's id in `plan`."""
    new_positions = {choice.id: choice for choice in plan.new_positions}
    records = {}
    for key in (key for key in plan.schedule.calendar.positions if key in plan.start_dates):
        record = ImportedPosition(group_id=context.group.id, start_date=plan.start_dates[key])
        if key in new_positions:
            record.position_id = create_new_position(context, new_positions[key], record.start_date)
        else:
            position = get_position(context, key)
            record.position_id, record.previous_start_date = key, position.start_date
            set_position_start_date(context, position, record.start_date)
            context.publish_change(EventType.GROUP_CHANGED)
        records[key] = record
    return records


def _write_calls(
    context: MemberContext, calls: Mapping[Slot, StoredCall], created_ids: Mapping[str, str]
) -> ChangeSet:
    """An import of only time off has a change set too, so that it can be undone."""
    updates = {
        slot: call.member_id and created_ids.get(call.member_id, call.member_id)
        for slot, call in calls.items()
    }
    covers = {
        slot: tuple(
            replace(cover, member_id=created_ids.get(cover.member_id, cover.member_id))
            for cover in call.covers
        )
        for slot, call in calls.items()
    }
    change_set = write_assignments(context, updates, ChangeKind.IMPORT, covers)
    return change_set or record_change_set(context, ChangeKind.IMPORT)


def _create_new_members(
    context: MemberContext, entries: Sequence[ImportNewMemberResponse]
) -> dict[str, str]:
    """Return the id of each created member by the id of their entry."""
    created_ids = {}
    # Past members go first: once removed, they do not count toward the member limit.
    for is_past in (True, False):
        if batch := [entry for entry in entries if entry.is_past == is_past]:
            new_members = [NewMember(entry.display_name) for entry in batch]
            members = create_members(context, new_members, position_ids=[] if is_past else None)
            for entry, member in zip(batch, members, strict=True):
                member.removed_at = context.now if is_past else None
                created_ids[entry.id] = member.id
    return created_ids
