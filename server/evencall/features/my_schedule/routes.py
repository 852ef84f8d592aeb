from fastapi import APIRouter

from evencall.core.access import UserAccess
from evencall.features.my_schedule import changes, service
from evencall.features.my_schedule.schemas import MyScheduleResponse, SeenChangesInput

router = APIRouter(tags=["my schedule"])


@router.get("/me/schedule")
def get_my_schedule(access: UserAccess) -> MyScheduleResponse:
    with access.open_context() as context:
        return service.build_my_schedule(context)


@router.post("/me/schedule/seen", status_code=204)
def mark_changes_seen(access: UserAccess, body: SeenChangesInput) -> None:
    with access.open_context() as context:
        changes.delete_seen_changes(context, body.last_change_id)
