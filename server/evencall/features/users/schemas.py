from datetime import datetime
from enum import StrEnum

from evencall.domain.schemas import ApiModel


class UserResponse(ApiModel):
    id: str
    display_name: str
    email: str
    deletion_requested_at: datetime | None


class DeletionOutcome(StrEnum):
    MEMBERSHIP_ENDS = "membership_ends"
    OWNERSHIP_PASSES = "ownership_passes"
    GROUP_IS_DELETED = "group_is_deleted"


class DeletionImpactResponse(ApiModel):
    group_id: str
    group_name: str
    outcome: DeletionOutcome
    # Set for outcome=ownership_passes.
    successor_name: str | None
    upcoming_call_count: int


class DeletionResponse(ApiModel):
    # The time of the erasure if it were requested now, unless it has been requested already.
    erasure_at: datetime
    is_requested: bool
    impacts: list[DeletionImpactResponse]
