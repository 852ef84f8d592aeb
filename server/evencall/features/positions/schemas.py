from datetime import date
from typing import Annotated

from pydantic import Field

from evencall.domain.pattern_schemas import PatternInput
from evencall.domain.schemas import ApiModel, CalendarDate, Id, constrain_text

MAX_ACTIVE_POSITION_COUNT = 12
MAX_POSITION_NAME_LENGTH = 24
MAX_ELIGIBLE_MEMBER_COUNT = 1000


class PositionInput(PatternInput):
    name: Annotated[str, constrain_text(1, MAX_POSITION_NAME_LENGTH)]
    is_public: bool = True
    # Null means every active member for a new position, and no change for an existing one.
    eligible_member_ids: list[Id] | None = Field(
        default=None, min_length=1, max_length=MAX_ELIGIBLE_MEMBER_COUNT
    )
    # Null means the default start date for a new position, and no change for an existing one.
    start_date: CalendarDate | None = None
    # Omitted means no change. Null gives the position a tally of its own.
    tally_position_id: Id | None = None
    # The date from which changed shifts, blocks and points apply. Null is the default date.
    effective_date: CalendarDate | None = None


class PositionOrderInput(ApiModel):
    # Every position that is not retired.
    position_ids: list[Id] = Field(max_length=MAX_ACTIVE_POSITION_COUNT)


class PositionDefaultsResponse(ApiModel):
    start_date: date | None


class RetirementPreviewResponse(ApiModel):
    end_date: date
    # The calls after the current shift: those up to end_date stay, later ones are removed.
    kept_call_count: int
    removed_call_count: int
