"""Previews and applies an uploaded schedule."""

from collections.abc import Sequence

from evencall.core.contexts import MemberContext
from evencall.core.roster.creation import NewMember, create_members
from evencall.core.schedule.writer import write_assignments
from evencall.domain.slots import AssignmentUpdates
from evencall.features.imports.plan import build_plan
from evencall.features.imports.responses import build_preview_response
from evencall.features.imports.schemas import (
    AppliedImportResponse,
    ApplyImportInput,
    ImportChoices,
    ImportNewMemberResponse,
    ImportPreviewResponse,
)
from evencall.features.imports.uploads import get_upload
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind


def preview_import(
    context: MemberContext, upload_id: str, choices: ImportChoices
) -> ImportPreviewResponse:
    plan = build_plan(context, get_upload(context, upload_id), choices)
    return build_preview_response(context, plan)


def apply_import(
    context: MemberContext, upload_id: str, body: ApplyImportInput
) -> AppliedImportResponse:
    upload = get_upload(context, upload_id)
    plan = build_plan(context, upload, body)
    if plan.compute_hash() != body.plan_hash:
        raise ConflictError("import_stale", "planHash differs from the hash of the current plan")
    if not plan.can_apply:
        raise ConflictError("import_incomplete", "plan has an unresolved name or no slot to write")

    # Members are added first, so that after an undo they accrue like any other new member.
    created_ids = _create_new_members(context, plan.new_members)
    for position_id, start_date in plan.compute_earlier_start_dates().items():
        plan.positions_by_id[position_id].start_date = start_date
        context.publish_change(EventType.GROUP_CHANGED)
    updates: AssignmentUpdates = {
        slot: created_ids.get(member_id, member_id) for slot, member_id in plan.writes.items()
    }
    change_set = write_assignments(context, updates, ChangeKind.IMPORT)
    assert change_set, "every slot of plan.writes differs from the stored schedule"
    context.session.delete(upload)
    dates = [slot.date for slot in updates]
    return AppliedImportResponse(
        change_set_id=change_set.id,
        write_count=len(updates),
        new_member_count=len(created_ids),
        start_date=min(dates),
        end_date=max(dates),
    )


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
