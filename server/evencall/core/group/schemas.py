"""The group response, which several features return."""

from datetime import date

from evencall.core.group.limits import LimitResponse
from evencall.core.group.upcoming_changes import UpcomingChangeResponse
from evencall.core.roster.responses import MemberResponse
from evencall.domain.holiday_catalog import HolidaySchema
from evencall.domain.pattern_schemas import BlockSchema, ShiftSchema
from evencall.domain.patterns import DayType
from evencall.domain.permissions import Permission
from evencall.domain.rules import BalancePeriod
from evencall.domain.schemas import ApiModel
from evencall.models.group import SwapApproval


class PositionResponse(ApiModel):
    id: str
    name: str
    is_public: bool
    is_retired: bool
    # The first and last active dates. Null is unbounded.
    start_date: date | None
    end_date: date | None
    eligible_member_ids: list[str]
    # The latest version of these four, which can start on a later date.
    shifts: list[ShiftSchema]
    skips_holidays: bool
    blocks: list[BlockSchema]
    points: dict[DayType, float]
    tally_position_id: str | None
    # Empty if the position has no line of its own.
    call_in_line: str
    call_in_uri: str | None


class GroupResponse(ApiModel):
    id: str
    name: str
    site: str
    time_zone: str
    max_consecutive: int
    shift_start: str
    holidays: list[HolidaySchema]
    min_rest_hours: int
    tally_start_month: int
    balance_period: BalancePeriod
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
    limits: list[LimitResponse]
    upcoming_changes: list[UpcomingChangeResponse]
