from fastapi import APIRouter

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.domain.schemas import Id, Year
from evencall.features.time_off import approval, service
from evencall.features.time_off.responses import build_time_off_list, build_time_off_responses
from evencall.features.time_off.schemas import (
    CreateTimeOffInput,
    PendingRequestCountResponse,
    TimeOffDecisionInput,
    TimeOffInput,
    TimeOffListResponse,
    TimeOffResponse,
)

router = APIRouter(tags=["time_off"])


@router.get("/groups/{group_id}/time-off")
def list_time_off(access: ParticipateAccess, year: Year | None = None) -> TimeOffListResponse:
    """List the entries that overlap `year`; by default, those that are pending or not over."""
    with access.open_context() as context:
        return build_time_off_list(context, year)


@router.get("/groups/{group_id}/time-off/pending-count")
def count_pending_time_off(access: EditScheduleAccess) -> PendingRequestCountResponse:
    with access.open_context() as context:
        return PendingRequestCountResponse(request_count=approval.count_pending_requests(context))


@router.post("/groups/{group_id}/time-off", status_code=201)
def create_time_off(access: ParticipateAccess, body: CreateTimeOffInput) -> TimeOffResponse:
    with access.open_context() as context:
        entry = service.create_time_off(context, body)
        return build_time_off_responses(context, [entry])[0]


@router.put("/groups/{group_id}/time-off/{time_off_id}")
def update_time_off(
    access: ParticipateAccess, time_off_id: Id, body: TimeOffInput
) -> TimeOffResponse:
    with access.open_context() as context:
        entry = service.update_time_off(context, time_off_id, body)
        return build_time_off_responses(context, [entry])[0]


@router.post("/groups/{group_id}/time-off/{time_off_id}/decision", status_code=204)
def decide_time_off(
    access: EditScheduleAccess, time_off_id: Id, body: TimeOffDecisionInput
) -> None:
    with access.open_context() as context:
        service.decide_time_off(context, time_off_id, body)


@router.delete("/groups/{group_id}/time-off/{time_off_id}", status_code=204)
def delete_time_off(access: ParticipateAccess, time_off_id: Id) -> None:
    with access.open_context() as context:
        service.delete_time_off(context, time_off_id)
