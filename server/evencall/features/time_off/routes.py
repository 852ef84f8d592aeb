from typing import Annotated

from fastapi import APIRouter, Query

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.core.roster.request_rounds import get_round
from evencall.domain.dates import get_year_range
from evencall.domain.schemas import Id, Year
from evencall.features.time_off import copies, decisions, queries, schemas, service
from evencall.features.time_off.responses import build_time_off_responses

MAX_OFFSET = 10**7

router = APIRouter(tags=["time_off"])


@router.get("/groups/{group_id}/time-off")
def list_time_off(
    access: ParticipateAccess,
    year: Year | None = None,
    round_id: Annotated[Id | None, Query(alias="roundId")] = None,
    member_id: Annotated[Id | None, Query(alias="memberId")] = None,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> schemas.TimeOffListResponse:
    """List a page of the entries that overlap a request round's months or `year`; by default,
    of those that are pending or not over.
    """
    with access.open_context() as context:
        dates = get_year_range(year) if year else None
        if round_id:
            dates = get_round(context, round_id).dates
        entries, next_offset = queries.list_entry_page(context, dates, member_id, offset)
        return schemas.TimeOffListResponse(
            entries=build_time_off_responses(context, entries), next_offset=next_offset
        )


@router.get("/groups/{group_id}/time-off/pending-count")
def count_pending_time_off(access: EditScheduleAccess) -> schemas.PendingRequestCountResponse:
    with access.open_context() as context:
        request_count = queries.count_pending_requests(context)
        return schemas.PendingRequestCountResponse(request_count=request_count)


@router.get("/groups/{group_id}/time-off/shortage")
def get_shortage(
    access: EditScheduleAccess,
    time_off_ids: Annotated[list[Id], Query(alias="id", max_length=schemas.PAGE_SIZE)],
) -> schemas.ShortageResponse:
    """List the dates on which approving these entries would leave too few members."""
    with access.open_context() as context:
        return schemas.ShortageResponse(dates=decisions.list_shortage_dates(context, time_off_ids))


@router.get("/groups/{group_id}/time-off/copyable")
def list_copyable_absences(access: ParticipateAccess) -> list[schemas.CopyableAbsenceResponse]:
    """List the caller's upcoming absences in their other groups that this group does not have."""
    with access.open_context() as context:
        entries = copies.list_copyable_absences(context)
        return [schemas.CopyableAbsenceResponse.model_validate(entry) for entry in entries]


@router.post("/groups/{group_id}/time-off", status_code=201)
def create_time_off(
    access: ParticipateAccess, body: schemas.CreateTimeOffInput
) -> schemas.TimeOffResponse:
    with access.open_context() as context:
        entry = service.create_time_off(context, body)
        return build_time_off_responses(context, [entry])[0]


@router.post("/groups/{group_id}/time-off/copies")
def copy_absences(
    access: ParticipateAccess, body: schemas.TimeOffCopiesInput
) -> schemas.TimeOffCopiesResponse:
    with access.open_context() as context:
        entry_count = service.copy_absences(context, body.time_off_ids)
        return schemas.TimeOffCopiesResponse(entry_count=entry_count)


@router.put("/groups/{group_id}/time-off/{time_off_id}")
def update_time_off(
    access: ParticipateAccess, time_off_id: Id, body: schemas.TimeOffInput
) -> schemas.TimeOffResponse:
    with access.open_context() as context:
        entry = service.update_time_off(context, time_off_id, body)
        return build_time_off_responses(context, [entry])[0]


@router.post("/groups/{group_id}/time-off/{time_off_id}/decision", status_code=204)
def decide_time_off(
    access: EditScheduleAccess, time_off_id: Id, body: schemas.TimeOffDecisionInput
) -> None:
    with access.open_context() as context:
        decisions.decide_requests(context, {time_off_id: body}, body.status)


@router.post("/groups/{group_id}/time-off/decisions", status_code=204)
def decide_several_requests(
    access: EditScheduleAccess, body: schemas.TimeOffDecisionsInput
) -> None:
    with access.open_context() as context:
        decisions.decide_requests(context, {item.id: item for item in body.entries}, body.status)


@router.delete("/groups/{group_id}/time-off/{time_off_id}", status_code=204)
def delete_time_off(access: ParticipateAccess, time_off_id: Id) -> None:
    with access.open_context() as context:
        service.delete_time_off(context, time_off_id)
