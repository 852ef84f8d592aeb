from typing import Annotated

from fastapi import APIRouter, Query

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.domain.schemas import SerialId
from evencall.features.covers import options, service
from evencall.features.covers.schemas import (
    CoverAction,
    CoveredCallResponse,
    CoverInput,
    CoverOptionsResponse,
    CoverSelection,
)

router = APIRouter(tags=["covers"])


@router.get("/groups/{group_id}/cover-options")
def get_cover_options(
    access: ParticipateAccess, query: Annotated[CoverSelection, Query()]
) -> CoverOptionsResponse:
    with access.open_context() as context:
        return options.build_cover_options(context, query)


@router.post("/groups/{group_id}/covers", status_code=201)
def assign_cover(access: EditScheduleAccess, body: CoverInput) -> CoveredCallResponse:
    with access.open_context() as context:
        service.assign_cover(context, body)
        return options.build_covered_call(context, service.load_call(context, body.slot))


@router.post("/groups/{group_id}/covers/{cover_id}/end", status_code=204)
def end_cover(access: ParticipateAccess, cover_id: SerialId) -> None:
    with access.open_context() as context:
        service.change_cover(context, cover_id, CoverAction.END)


@router.delete("/groups/{group_id}/covers/{cover_id}", status_code=204)
def remove_cover(access: ParticipateAccess, cover_id: SerialId) -> None:
    with access.open_context() as context:
        service.change_cover(context, cover_id, CoverAction.REMOVE)
