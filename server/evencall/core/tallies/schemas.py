from evencall.domain.availability import TimeOffType
from evencall.domain.holiday_catalog import HolidaySchema
from evencall.domain.schemas import ApiModel


class HolidayTallyResponse(ApiModel):
    """A running tally of one holiday, up to the end of the requested year."""

    count: int
    last_year: int | None
    # The year that an editor entered for the time before the group used Evencall.
    prior_year: int | None


class TallyRowResponse(ApiModel):
    member_id: str
    call_count: int
    fair_share: float
    # call_count minus fair_share.
    excess: float
    is_above_fair_share: bool
    weekend_count: int
    weekend_fair_share: float
    holiday_count: int
    # The calls on Monday to Sunday.
    weekday_counts: list[int]
    # Keyed by holiday key.
    holidays: dict[str, HolidayTallyResponse]
    out_day_count: int
    out_day_counts_by_type: dict[TimeOffType, int]


class PositionTalliesResponse(ApiModel):
    position_id: str
    rows: list[TallyRowResponse]


class TalliesResponse(ApiModel):
    year: int
    holidays: list[HolidaySchema]
    positions: list[PositionTalliesResponse]
