from typing import Annotated

from pydantic import AfterValidator, Field

from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.holiday_catalog import DEFAULT_HOLIDAYS, HolidayList, HolidaySchema
from evencall.domain.permissions import Role
from evencall.domain.rules import MAX_CONSECUTIVE_LIMIT, MIN_DAYS_BETWEEN_CALLS_LIMIT, WeekendBlock
from evencall.domain.schemas import ApiModel, Percent, constrain_text
from evencall.domain.time_zones import TimeZoneResponse, validate_time_zone
from evencall.models.group import SwapApproval


class GroupInput(ApiModel):
    name: Annotated[str, constrain_text(2, 60)]
    site: Annotated[str, constrain_text(0, 80)] = ""
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    max_consecutive: int = Field(default=2, ge=1, le=MAX_CONSECUTIVE_LIMIT)
    shift_start: str = Field(default="07:00", pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    holidays: HolidayList = DEFAULT_HOLIDAYS


class CreateGroupInput(GroupInput):
    # The call share of the creator, who becomes the Owner.
    call_share_percent: Percent = FULL_SHARE_PERCENT


class RulesInput(ApiModel):
    """An omitted or null field keeps its stored value. Each field names a column of Group."""

    weekend_block: WeekendBlock | None = None
    min_days_between_calls: int | None = Field(default=None, ge=0, le=MIN_DAYS_BETWEEN_CALLS_LIMIT)
    avoids_time_off_eve: bool | None = None
    uses_observed_holidays: bool | None = None
    has_holiday_cap: bool | None = None
    swap_approval: SwapApproval | None = None


class GroupOptionsResponse(ApiModel):
    time_zones: list[TimeZoneResponse]
    default_holidays: list[HolidaySchema]
    optional_holidays: list[HolidaySchema]


class GroupSummaryResponse(ApiModel):
    id: str
    name: str
    site: str
    role: Role
    is_covering: bool
