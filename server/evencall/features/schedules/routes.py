from fastapi import APIRouter, Response

from evencall.core.access import (
    EditScheduleAccess,
    ManualSaveAccess,
    ParticipateAccess,
    UnlockMonthAccess,
)
from evencall.domain.schemas import CalendarDate, Month
from evencall.features.schedules import commitments, editing, locking
from evencall.features.schedules.month_view import render_month_json
from evencall.features.schedules.open_days import build_open_days_response
from evencall.features.schedules.schemas import (
    AssignmentInput,
    AssignmentListInput,
    CommitmentResponse,
    CompletionInput,
    CompletionResponse,
    MonthResponse,
    OpenDaysResponse,
)

router = APIRouter(tags=["schedules"])


@router.get("/groups/{group_id}/assignments", response_model=MonthResponse)
def get_month(access: ParticipateAccess, month: Month) -> Response:
    with access.open_context() as context:
        body = render_month_json(context, month)
    return Response(body, media_type="application/json")


@router.put("/groups/{group_id}/assignments", status_code=204)
def update_assignment(access: ManualSaveAccess, body: AssignmentInput) -> None:
    with access.open_context() as context:
        editing.update_assignments(context, [body])


@router.patch("/groups/{group_id}/assignments", status_code=204)
def update_assignments(access: ManualSaveAccess, body: AssignmentListInput) -> None:
    with access.open_context() as context:
        editing.update_assignments(context, body.assignments)


@router.get("/groups/{group_id}/commitments")
def list_commitments(access: EditScheduleAccess, date: CalendarDate) -> list[CommitmentResponse]:
    with access.open_context() as context:
        return commitments.list_commitments(context, date)


@router.get("/groups/{group_id}/open-days")
def list_open_days(access: EditScheduleAccess) -> OpenDaysResponse:
    with access.open_context() as context:
        return build_open_days_response(context)


@router.post("/groups/{group_id}/months/complete")
def complete_months(access: EditScheduleAccess, body: CompletionInput) -> CompletionResponse:
    with access.open_context() as context:
        return locking.complete_months(context, body.months)


@router.post("/groups/{group_id}/months/{month}/complete", status_code=204)
def complete_month(access: EditScheduleAccess, month: Month) -> None:
    with access.open_context() as context:
        locking.complete_months(context, [month])


@router.post("/groups/{group_id}/months/{month}/unlock", status_code=204)
def unlock_month(access: UnlockMonthAccess, month: Month) -> None:
    with access.open_context() as context:
        locking.unlock_month(context, month)
