from fastapi import APIRouter

from evencall.core.access import UserAccess
from evencall.features.users import service
from evencall.features.users.schemas import DeletionResponse, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
def get_account(access: UserAccess) -> UserResponse:
    with access.open_context() as context:
        return UserResponse.model_validate(context.user)


@router.get("/me/deletion")
def get_deletion(access: UserAccess) -> DeletionResponse:
    with access.open_context() as context:
        return service.describe_deletion(context)


@router.post("/me/deletion")
def request_deletion(access: UserAccess) -> DeletionResponse:
    with access.open_context() as context:
        service.request_deletion(context)
        return service.describe_deletion(context)


@router.delete("/me/deletion")
def cancel_deletion(access: UserAccess) -> DeletionResponse:
    with access.open_context() as context:
        service.cancel_deletion(context)
        return service.describe_deletion(context)
