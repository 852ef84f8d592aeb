from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.holiday_catalog import DEFAULT_HOLIDAYS, HolidayList, HolidaySchema
from evencall.domain.pattern_schemas import LocalTime
from evencall.domain.permissions import Role
from evencall.domain.rules import (
    MAX_CONSECUTIVE_LIMIT,
    MIN_DAYS_BETWEEN_CALLS_LIMIT,
    MIN_REST_HOURS_LIMIT,
    BalancePeriod,
)
from evencall.domain.schemas import ApiModel, CalendarDate, Percent, constrain_text
from evencall.domain.time_zones import TimeZoneResponse, validate_time_zone
from evencall.models.group import SwapApproval


class GroupDetailsInput(ApiModel):
    name: Annotated[str, constrain_text(2, 60)]
    site: Annotated[str, constrain_text(0, 80)] = ""
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    max_consecutive: int = Field(default=2, ge=1, le=MAX_CONSECUTIVE_LIMIT)
    shift_start: LocalTime = "07:00"
    holidays: HolidayList = DEFAULT_HOLIDAYS


class GroupInput(GroupDetailsInput):
    # Null is the first shift that has not begun.
    effective_date: CalendarDate | None = None


class CreateGroupInput(GroupDetailsInput):
    # The call share of the creator, who becomes the Owner.
    call_share_percent: Percent = FULL_SHARE_PERCENT


class RulesInput(ApiModel):
    """An omitted or null field keeps its stored value."""

    model_config = ConfigDict(extra="forbid")

    # Applies to uses_observed_holidays, the only rule that is dated.
    effective_date: CalendarDate | None = None
    min_rest_hours: int | None = Field(default=None, ge=0, le=MIN_REST_HOURS_LIMIT)
    tally_start_month: int | None = Field(default=None, ge=1, le=12)
    balance_period: BalancePeriod | None = None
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
