from fastapi import APIRouter

from evencall.core.access import ParticipateAccess
from evencall.domain.schemas import Id
from evencall.features.preferences import service
from evencall.features.preferences.schemas import PreferencesInput, PreferencesResponse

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
