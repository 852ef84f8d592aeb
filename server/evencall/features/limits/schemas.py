from typing import Self

from pydantic import Field, model_validator

from evencall.core.roster.creation import MAX_MEMBER_COUNT
from evencall.core.stale_forms import FormInput
from evencall.domain.limits import LimitPeriod, LimitUnit
from evencall.domain.pattern_schemas import POINT_STEP, DayList
from evencall.domain.schemas import Id

MAX_LIMIT_AMOUNT = 3660
MAX_POSITION_COUNT = 60
MAX_LENGTH_BY_PERIOD = {LimitPeriod.DAYS: 91, LimitPeriod.WEEKS: 13}


class LimitInput(FormInput):
    max_count: float = Field(ge=0, le=MAX_LIMIT_AMOUNT, multiple_of=POINT_STEP)
    unit: LimitUnit
    period: LimitPeriod
    # Required for period=days and period=weeks.
    period_length: int | None = Field(default=None, ge=1)
    # An empty list selects every member, position or day.
    member_ids: list[Id] = Field(default=[], max_length=MAX_MEMBER_COUNT)
    position_ids: list[Id] = Field(default=[], max_length=MAX_POSITION_COUNT)
    days: DayList = Field(default=[])

    @model_validator(mode="after")
    def validate_period_length(self) -> Self:
        max_length = MAX_LENGTH_BY_PERIOD.get(self.period)
        if max_length is None:
            self.period_length = None
        elif self.period_length is None or self.period_length > max_length:
            raise ValueError(
                f"expected periodLength from 1 to {max_length} for period={self.period}"
            )
        return self

    @model_validator(mode="after")
    def validate_max_count(self) -> Self:
        if self.unit is not LimitUnit.POINTS and not self.max_count.is_integer():
            raise ValueError(f"expected a whole maxCount for unit={self.unit}")
        return self
