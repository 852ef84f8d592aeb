from typing import Annotated

from fastapi import APIRouter, Query

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.domain.schemas import SerialId
from evencall.features.history import service, undo
from evencall.features.history.schemas import (
    ChangePageResponse,
    HistoryPageResponse,
    UndoInput,
    UndoResponse,
)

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
    with access.open_context() as context:
        return undo.preview_undo(context, change_set_id)


@router.post("/groups/{group_id}/history/{change_set_id}/undo")
def undo_change_set(
    access: EditScheduleAccess, change_set_id: SerialId, body: UndoInput | None = None
) -> UndoResponse:
    with access.open_context() as context:
        return undo.undo_change_set(context, change_set_id, body.plan_hash if body else None)
