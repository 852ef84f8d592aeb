from typing import Annotated, Self

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from evencall.core.group.settings_inputs import (
    MAX_ACTIVE_POSITION_COUNT,
    DatedFormInput,
    NamedPatternInput,
)
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.holiday_catalog import DEFAULT_HOLIDAYS, HolidayList, HolidaySchema
from evencall.domain.invisible_characters import require_visible_text
from evencall.domain.pattern_schemas import LocalTime, PatternInput
from evencall.domain.permissions import Role
from evencall.domain.rules import (
    MAX_CONSECUTIVE_LIMIT,
    MIN_DAYS_BETWEEN_CALLS_LIMIT,
    MIN_REST_HOURS_LIMIT,
    BalancePeriod,
)
from evencall.domain.schemas import ApiModel, CalendarDate, Id, Percent, constrain_text
from evencall.domain.time_zones import TimeZoneResponse, validate_time_zone
from evencall.models.group import SwapApproval
from evencall.workflows.settings_previews import SettingsPreview


class GroupDetailsInput(ApiModel):
    name: Annotated[str, constrain_text(2, 60), AfterValidator(require_visible_text)]
    site: Annotated[str, constrain_text(0, 80)] = ""
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    max_consecutive: int = Field(default=2, ge=1, le=MAX_CONSECUTIVE_LIMIT)
    shift_start: LocalTime = "07:00"
    holidays: HolidayList = DEFAULT_HOLIDAYS


class GroupInput(GroupDetailsInput, DatedFormInput):
    """Of its fields, timeZone, shiftStart and holidays are dated."""


class CreateGroupInput(GroupDetailsInput):
    # The call share of the creator, who becomes the Owner.
    call_share_percent: Percent = FULL_SHARE_PERCENT
    # They share one tally.
    positions: list[NamedPatternInput] = Field(
        default=[NamedPatternInput(name="Primary")],
        min_length=1,
        max_length=MAX_ACTIVE_POSITION_COUNT,
    )


class RulesInput(DatedFormInput):
    """An omitted or null field keeps its stored value. Only usesObservedHolidays is dated."""

    model_config = ConfigDict(extra="forbid")

    min_rest_hours: int | None = Field(default=None, ge=0, le=MIN_REST_HOURS_LIMIT)
    tally_start_month: int | None = Field(default=None, ge=1, le=12)
    balance_period: BalancePeriod | None = None
    min_days_between_calls: int | None = Field(default=None, ge=0, le=MIN_DAYS_BETWEEN_CALLS_LIMIT)
    avoids_time_off_eve: bool | None = None
    uses_observed_holidays: bool | None = None
    has_holiday_cap: bool | None = None
    swap_approval: SwapApproval | None = None


class SettingsPreviewInput(ApiModel):
    """Has the body that would be sent to PUT the group, its rules or the position positionId."""

    group: GroupDetailsInput | None = None
    rules: RulesInput | None = None
    position: PatternInput | None = None
    position_id: Id | None = None
    effective_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_subject(self) -> Self:
        if sum(item is not None for item in (self.group, self.rules, self.position)) != 1:
            raise ValueError("expected exactly one of group, rules and position")
        if (self.position is None) != (self.position_id is None):
            raise ValueError("expected position and positionId together")
        return self


class SettingsPreviewResponse(ApiModel):
    # Both are null if no dated setting changes.
    preview: SettingsPreview | None = None
    preview_hash: str | None = None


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
