from fastapi import APIRouter

from evencall.core.access import ManageGroupAccess
from evencall.core.group.limits import LimitResponse
from evencall.features.limits import service
from evencall.features.limits.schemas import LimitInput

router = APIRouter(prefix="/groups/{group_id}", tags=["limits"])


@router.post("/limits", status_code=201)
def create_limit(access: ManageGroupAccess, body: LimitInput) -> LimitResponse:
    with access.open_context() as context:
        return LimitResponse.model_validate(service.create_limit(context, body))
