from fastapi import APIRouter

from evencall.core.access import EditScheduleAccess, ParticipateAccess, UserAccess
from evencall.core.roster.request_rounds import get_round, list_rounds
from evencall.core.stale_forms import require_unchanged
from evencall.domain.schemas import Id
from evencall.features.request_rounds import responses, service
from evencall.features.request_rounds.schemas import (
    DeadlineInput,
    RequestRoundInput,
    RequestRoundResponse,
    RoundDayResponse,
)

router = APIRouter(tags=["request_rounds"])


@router.get("/me/request-rounds")
def list_unanswered_request_rounds(access: UserAccess) -> list[RequestRoundResponse]:
    with access.open_context() as context:
        return responses.list_unanswered_rounds(context)


@router.get("/groups/{group_id}/request-rounds")
def list_request_rounds(access: ParticipateAccess) -> list[RequestRoundResponse]:
    """List the rounds whose deadline has not passed or whose first month has not begun."""
    with access.open_context() as context:
        rounds = list_rounds(context)
        current_rounds = [item for item in rounds if service.is_round_current(context, item)]
        return responses.build_round_responses([context], current_rounds)


@router.get("/groups/{group_id}/request-rounds/{round_id}/days")
def list_request_round_days(access: ParticipateAccess, round_id: Id) -> list[RoundDayResponse]:
    with access.open_context() as context:
        return responses.build_round_days(context, get_round(context, round_id))


@router.post("/groups/{group_id}/request-rounds", status_code=201)
def create_request_round(
    access: EditScheduleAccess, body: RequestRoundInput
) -> RequestRoundResponse:
    with access.open_context() as context:
        request_round = service.create_round(context, body)
        return responses.build_round_responses([context], [request_round])[0]


@router.put("/groups/{group_id}/request-rounds/{round_id}/deadline", status_code=204)
def set_request_deadline(access: EditScheduleAccess, round_id: Id, body: DeadlineInput) -> None:
    with access.open_context() as context:
        request_round = get_round(context, round_id)
        require_unchanged(body, responses.build_round_responses([context], [request_round])[0])
        service.set_deadline(context, request_round, body.deadline)


@router.post("/groups/{group_id}/request-rounds/{round_id}/answer", status_code=204)
def answer_request_round(access: ParticipateAccess, round_id: Id) -> None:
    """Record that the caller has entered all of their requests."""
    with access.open_context() as context:
        service.record_answer(context, get_round(context, round_id))


@router.delete("/groups/{group_id}/request-rounds/{round_id}", status_code=204)
def delete_request_round(access: EditScheduleAccess, round_id: Id) -> None:
    with access.open_context() as context:
        service.delete_round(context, get_round(context, round_id))
