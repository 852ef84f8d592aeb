from datetime import date

from pydantic import Field

from evencall.core.group.settings_inputs import (
    MAX_ACTIVE_POSITION_COUNT,
    DatedFormInput,
    NamedPatternInput,
)
from evencall.domain.schemas import ApiModel, CalendarDate, Id

MAX_ELIGIBLE_MEMBER_COUNT = 1000


class PositionInput(NamedPatternInput, DatedFormInput):
    is_public: bool = True
    # Null means every active member for a new position, and no change for an existing one.
    eligible_member_ids: list[Id] | None = Field(
        default=None, min_length=1, max_length=MAX_ELIGIBLE_MEMBER_COUNT
    )
    # Null means the default start date for a new position, and no change for an existing one.
    start_date: CalendarDate | None = None
    # Omitted means no change. Null gives the position a tally of its own.
    tally_position_id: Id | None = None


class CreatePositionInput(PositionInput):
    # Further positions to add with the same members, start date and tally, as Night with Day.
    companions: list[NamedPatternInput] = Field(default=[], max_length=MAX_ACTIVE_POSITION_COUNT)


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
