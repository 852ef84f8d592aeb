from datetime import datetime

from evencall.schemas import ApiModel


class UserResponse(ApiModel):
    id: str
    display_name: str
    email: str
    deletion_requested_at: datetime | None
