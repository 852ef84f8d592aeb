from fastapi import APIRouter

from evencall.core.access import UserAccess
from evencall.domain.schemas import Id
from evencall.features.deleted_groups import service
from evencall.features.deleted_groups.schemas import DeletedGroupResponse

router = APIRouter(prefix="/deleted-groups", tags=["groups"])


@router.get("")
def list_deleted_groups(access: UserAccess) -> list[DeletedGroupResponse]:
    with access.open_context() as context:
        return service.list_deleted_groups(context)


@router.post("/{deleted_group_id}/restore", status_code=204)
def restore_deleted_group(access: UserAccess, deleted_group_id: Id) -> None:
    with access.open_context() as context:
        service.restore_deleted_group(context, deleted_group_id)
