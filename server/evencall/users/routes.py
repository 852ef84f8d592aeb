from fastapi import APIRouter

from evencall.access import UserAccess
from evencall.users.schemas import UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
def get_account(access: UserAccess) -> UserResponse:
    with access.open_context() as context:
        return UserResponse.model_validate(context.user)
