from fastapi import APIRouter

from evencall.core.access import ManageGroupAccess
from evencall.core.group.limits import LimitResponse
from evencall.domain.schemas import Id
from evencall.features.limits import service
from evencall.features.limits.schemas import LimitInput

router = APIRouter(prefix="/groups/{group_id}", tags=["limits"])


@router.post("/limits", status_code=201)
def create_limit(access: ManageGroupAccess, body: LimitInput) -> LimitResponse:
    """The group's response lists its limits."""
    with access.open_context() as context:
        return LimitResponse.model_validate(service.create_limit(context, body))


@router.put("/limits/{limit_id}")
def update_limit(access: ManageGroupAccess, limit_id: Id, body: LimitInput) -> LimitResponse:
    with access.open_context() as context:
        return LimitResponse.model_validate(service.update_limit(context, limit_id, body))


@router.delete("/limits/{limit_id}", status_code=204)
def delete_limit(access: ManageGroupAccess, limit_id: Id) -> None:
    with access.open_context() as context:
        service.delete_limit(context, limit_id)
