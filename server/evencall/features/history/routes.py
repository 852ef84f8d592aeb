from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.core.contexts import GroupContext
from evencall.core.large_operations import run_operation
from evencall.domain.schemas import SerialId
from evencall.features.history import service, undo
from evencall.features.history.schemas import (
    ChangePageResponse,
    HistoryPageResponse,
    UndoInput,
    UndoResponse,
)
from evencall.models.history import ChangeSet

MAX_OFFSET = 1_000_000

router = APIRouter(tags=["history"])


@router.get("/groups/{group_id}/history")
def list_history(access: ParticipateAccess, before: SerialId | None = None) -> HistoryPageResponse:
    with access.open_context() as context:
        return service.load_history_page(context, before)


@router.get("/groups/{group_id}/history/{change_set_id}/changes")
def list_assignment_changes(
    access: ParticipateAccess,
    change_set_id: SerialId,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> ChangePageResponse:
    with access.open_context() as context:
        return service.load_change_page(context, change_set_id, offset)


@router.get("/groups/{group_id}/history/{change_set_id}/undo")
def preview_undo(access: EditScheduleAccess, change_set_id: SerialId) -> UndoResponse:
    preview = partial(undo.preview_undo, change_set_id=change_set_id)
    return run_operation(access, preview, partial(_count_changes, change_set_id=change_set_id))


@router.post("/groups/{group_id}/history/{change_set_id}/undo")
def undo_change_set(
    access: EditScheduleAccess, change_set_id: SerialId, body: UndoInput | None = None
) -> UndoResponse:
    plan_hash = body.plan_hash if body else None
    apply = partial(undo.undo_change_set, change_set_id=change_set_id, plan_hash=plan_hash)
    return run_operation(access, apply, partial(_count_changes, change_set_id=change_set_id))


def _count_changes(context: GroupContext, change_set_id: int) -> int:
    query = select(ChangeSet.change_count).filter_by(id=change_set_id, group_id=context.group.id)
    return context.session.scalar(query) or 0
