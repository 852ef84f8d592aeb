from datetime import date
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.holidays import resolve_holiday_date
from evencall.domain.rules import MAX_CONSECUTIVE_LIMIT, WeekendBlock
from evencall.models.group import SwapApproval
from evencall.permissions import Permission, Role
from evencall.schemas import ApiModel, Percent, constrain_text

MAX_HOLIDAY_COUNT = 40
NON_LEAP_YEAR = 2001

list_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("expected an IANA time zone name")
    return name


def validate_holiday_rule(rule: str) -> str:
    """A rule must name a date in every year, which excludes 02-29."""
    resolve_holiday_date(rule, NON_LEAP_YEAR)
    return rule


class HolidaySchema(ApiModel):
    key: Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]{1,60}$")]
    label: Annotated[str, constrain_text(1, 40)]
    rule: Annotated[str, StringConstraints(max_length=20), AfterValidator(validate_holiday_rule)]


def validate_unique_keys(holidays: list[HolidaySchema]) -> list[HolidaySchema]:
    if len({holiday.key for holiday in holidays}) < len(holidays):
        raise ValueError("expected a unique key for each holiday")
    return holidays


DEFAULT_HOLIDAYS = [
    HolidaySchema(key="new_years_day", label="New Year’s Day", rule="01-01"),
    HolidaySchema(key="memorial_day", label="Memorial Day", rule="05-MON-LAST"),
    HolidaySchema(key="independence_day", label="Independence Day", rule="07-04"),
    HolidaySchema(key="labor_day", label="Labor Day", rule="09-MON-1"),
    HolidaySchema(key="thanksgiving", label="Thanksgiving", rule="11-THU-4"),
    HolidaySchema(key="christmas", label="Christmas", rule="12-25"),
]


class GroupInput(ApiModel):
    name: Annotated[str, constrain_text(2, 60)]
    site: Annotated[str, constrain_text(0, 80)] = ""
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    max_consecutive: int = Field(default=2, ge=1, le=MAX_CONSECUTIVE_LIMIT)
    shift_start: str = Field(default="07:00", pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    holidays: Annotated[
        list[HolidaySchema],
        Field(max_length=MAX_HOLIDAY_COUNT),
        AfterValidator(validate_unique_keys),
    ] = DEFAULT_HOLIDAYS


class CreateGroupInput(GroupInput):
    # The call share of the creator, who becomes the Owner.
    call_share_percent: Percent = FULL_SHARE_PERCENT


class GroupSummaryResponse(ApiModel):
    id: str
    name: str
    site: str
    role: Role
    is_covering: bool


class CallShareResponse(ApiModel):
    start_date: date | None
    percent: int


class MemberResponse(ApiModel):
    id: str
    display_name: str
    initials: str
    color: str
    role: Role
    is_covering: bool
    has_account: bool
    is_removed: bool
    weekday_rank: list[int] | None
    # The share in force today, and all dated shares.
    call_share_percent: int
    call_shares: list[CallShareResponse]


class PositionResponse(ApiModel):
    id: str
    name: str
    is_public: bool
    is_retired: bool
    eligible_member_ids: list[str]


class GroupResponse(ApiModel):
    id: str
    name: str
    site: str
    time_zone: str
    max_consecutive: int
    shift_start: str
    holidays: list[HolidaySchema]
    weekend_block: WeekendBlock
    min_days_between_calls: int
    avoids_time_off_eve: bool
    uses_observed_holidays: bool
    has_holiday_cap: bool
    swap_approval: SwapApproval
    viewer_member_id: str
    permissions: list[Permission]
    # Both lists include removed and retired entries, which past days refer to.
    members: list[MemberResponse]
    positions: list[PositionResponse]
