from fastapi import APIRouter

from evencall.access import ManageGroupAccess, ParticipateAccess, UserAccess
from evencall.groups import service
from evencall.groups.responses import build_group_response
from evencall.groups.schemas import (
    CreateGroupInput,
    GroupInput,
    GroupResponse,
    GroupSummaryResponse,
)

router = APIRouter(tags=["groups"])


@router.get("/groups")
def list_groups(access: UserAccess) -> list[GroupSummaryResponse]:
    with access.open_context() as context:
        return service.list_groups(context)


@router.post("/groups", status_code=201)
def create_group(access: UserAccess, body: CreateGroupInput) -> GroupResponse:
    with access.open_context() as context:
        return build_group_response(service.create_group(context, body))


@router.get("/groups/{group_id}")
def get_group(access: ParticipateAccess) -> GroupResponse:
    with access.open_context() as context:
        return build_group_response(context)


@router.put("/groups/{group_id}")
def update_group(access: ManageGroupAccess, body: GroupInput) -> GroupResponse:
    with access.open_context() as context:
        service.update_group(context, body)
        return build_group_response(context)
