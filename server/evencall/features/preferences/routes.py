from fastapi import APIRouter

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.domain.schemas import Id
from evencall.features.preferences import service
from evencall.features.preferences.exclusions import decide_exclusion
from evencall.features.preferences.schemas import PreferencesInput, PreferencesResponse
from evencall.features.time_off.schemas import ApprovalDecisionInput

router = APIRouter(tags=["preferences"])


@router.get("/groups/{group_id}/members/{member_id}/preferences")
def get_preferences(access: ParticipateAccess, member_id: Id) -> PreferencesResponse:
    with access.open_context() as context:
        return service.get_preferences(context, member_id)


@router.patch("/groups/{group_id}/members/{member_id}/preferences")
def update_preferences(
    access: ParticipateAccess, member_id: Id, body: PreferencesInput
) -> PreferencesResponse:
    with access.open_context() as context:
        service.update_preferences(context, member_id, body)
        return service.get_preferences(context, member_id)


@router.post("/groups/{group_id}/weekday-exclusions/{exclusion_id}/decision", status_code=204)
def decide_weekday_exclusion(
    access: EditScheduleAccess, exclusion_id: Id, body: ApprovalDecisionInput
) -> None:
    with access.open_context() as context:
        decide_exclusion(context, exclusion_id, body.status)
